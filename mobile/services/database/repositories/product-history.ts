import { toPrice } from '@/lib/price';
import type { DatedObservation } from '@/lib/price-change';
import type { Connection } from '@/services/database/database';
import type { PriceKey } from '@/services/database/repositories/prices';
import { selectJsonRows } from '@/services/database/select-json-rows';
import type { KnownPrice, Price, PriceSource, Unit } from '@/types/domain';

/** A product's row on a closed trip. `paidPrice` and `source` are null if no price was learned. */
export type Purchase = {
  id: string;
  tripId: string;
  closedAt: number;
  unit: Unit;
  paidPrice: Price | null;
  estimatedPrice: KnownPrice | null;
  source: PriceSource | null;
};

type PurchaseRow = Omit<Purchase, 'paidPrice' | 'estimatedPrice'> & {
  paidCents: number | null;
  paidPerQuantity: number | null;
  estimatedCents: number | null;
  estimatedPerQuantity: number | null;
  isEstimateInferred: number;
};

/** The observations of one product in one unit, oldest first. Reads only a covering index. */
export function getPriceHistory(
  connection: Connection,
  { productId, unit }: PriceKey,
): Promise<DatedObservation[]> {
  return selectJsonRows<DatedObservation>(connection, {
    columns: ['cents', 'perQuantity', 'source', 'observedAt'],
    sql: `SELECT cents, per_quantity AS perQuantity, source, observed_at AS observedAt
     FROM price_observations WHERE product_id = ? AND unit = ?
     ORDER BY observed_at, trip_item_id`,
    parameters: [productId, unit],
  });
}

/** The newest `limit` purchases of `productId`, newest first. */
export async function getPurchases(
  connection: Connection,
  { productId, limit }: { productId: string; limit: number },
): Promise<Purchase[]> {
  // A free item has a typed price and no observation.
  const rows = await connection.getAll<PurchaseRow>(
    `SELECT id, trip_id AS tripId, closed_at AS closedAt, item.unit,
            estimated_cents AS estimatedCents, estimated_per_quantity AS estimatedPerQuantity,
            is_estimate_inferred AS isEstimateInferred,
            coalesce(cents, typed_cents) AS paidCents,
            coalesce(per_quantity, typed_per_quantity) AS paidPerQuantity,
            coalesce(source, iif(typed_cents IS NULL, NULL, 'typed')) AS source
     FROM (
       SELECT trip_items.id, closed_at FROM trip_items CROSS JOIN trips ON trips.id = trip_id
       WHERE product_id = ? AND status = 'closed'
       ORDER BY closed_at DESC, trip_items.id DESC LIMIT ?
     ) CROSS JOIN trip_items AS item USING (id)
     LEFT JOIN price_observations ON trip_item_id = id
     ORDER BY closed_at DESC, id DESC`,
    [productId, limit],
  );
  return rows.map(({ id, tripId, closedAt, unit, source, ...row }) => {
    const estimatedPrice = toPrice(row.estimatedCents, row.estimatedPerQuantity);
    return {
      id,
      tripId,
      closedAt,
      unit,
      source,
      paidPrice: toPrice(row.paidCents, row.paidPerQuantity),
      estimatedPrice: estimatedPrice && {
        ...estimatedPrice,
        isInferred: row.isEstimateInferred === 1,
      },
    };
  });
}
