import groupBy from 'lodash/groupBy';

import type { Connection } from '@/services/database/database';
import type { Category, PriceSource, Unit } from '@/types/domain';

const TRIPS_PER_PAGE = 4;

/** The price is the one learned or typed at close, else the estimate, else null. */
export type ExportedPurchase = {
  name: string;
  category: Category;
  quantity: number;
  unit: Unit;
  cents: number | null;
  perQuantity: number | null;
  source: PriceSource | 'estimated' | null;
};

type TripRow = { id: string; closedAt: number; receiptCents: number; adjustmentCents: number };

export type ExportedTrip = TripRow & { purchases: ExportedPurchase[] };

/** The next few closed trips after `previousTrip`, oldest first. */
export async function getExportedTripPage(
  connection: Connection,
  previousTrip: ExportedTrip | undefined,
): Promise<ExportedTrip[]> {
  const trips = await connection.getAll<TripRow>(
    `SELECT id, closed_at AS closedAt, receipt_cents AS receiptCents,
            adjustment_cents AS adjustmentCents
     FROM trips WHERE (closed_at, id) > (?, ?) ORDER BY closed_at, id LIMIT ${TRIPS_PER_PAGE}`,
    [previousTrip?.closedAt ?? Number.MIN_SAFE_INTEGER, previousTrip?.id ?? ''],
  );
  const purchases = await connection.getAll<ExportedPurchase & { tripId: string }>(
    `SELECT trip_id AS tripId, name, category, quantity, item.unit,
            coalesce(cents, typed_cents, estimated_cents) AS cents,
            coalesce(per_quantity, typed_per_quantity, estimated_per_quantity) AS perQuantity,
            CASE WHEN source IS NOT NULL THEN source
                 WHEN typed_cents IS NOT NULL THEN 'typed'
                 WHEN estimated_cents IS NOT NULL THEN 'estimated' END AS source
     FROM trip_items AS item
     JOIN products ON products.id = item.product_id
     LEFT JOIN price_observations ON trip_item_id = item.id
     WHERE trip_id IN (SELECT value FROM json_each(?)) ORDER BY position, item.id`,
    [JSON.stringify(trips.map((trip) => trip.id))],
  );
  const purchasesByTripId = groupBy(purchases, 'tripId');
  return trips.map((trip) => ({ ...trip, purchases: purchasesByTripId[trip.id] ?? [] }));
}
