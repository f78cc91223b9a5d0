import type { Connection } from '@/services/database/database';
import {
  toTripItem,
  TRIP_ITEM_COLUMNS,
  type TripItemRow,
} from '@/services/database/repositories/trip-item-rows';
import type { Price, PriceSource, TripItem, TripOutcome } from '@/types/domain';

/** `estimatedPrice` is frozen. `paidPrice` is null where the trip taught no price. */
export type ClosedTripItem = TripItem & { paidPrice: (Price & { source: PriceSource }) | null };

export type ClosedTrip = {
  id: string;
  closedAt: number;
  receiptCents: number;
  adjustmentCents: number;
  differenceCents: number;
  estimate: { cents: number; isComplete: boolean };
  outcome: TripOutcome;
  errorPct: number | null;
  pricedErrorPct: number | null;
  isPastReceipt: boolean;
  items: ClosedTripItem[];
};

type TripRow = Omit<ClosedTrip, 'estimate' | 'isPastReceipt' | 'items'> & {
  estimateCents: number;
  isEstimateComplete: number;
  isPastReceipt: number;
};

type ClosedItemRow = TripItemRow & {
  paidCents: number | null;
  paidPerQuantity: number | null;
  source: PriceSource | null;
};

function toClosedTripItem(row: ClosedItemRow): ClosedTripItem {
  const item = toTripItem(row);
  const { paidCents: cents, paidPerQuantity: perQuantity, source } = row;
  // A free item has a typed price and no observation.
  if (item.typedPrice) return { ...item, paidPrice: { ...item.typedPrice, source: 'typed' } };
  return {
    ...item,
    paidPrice: cents && perQuantity && source ? { cents, perQuantity, source } : null,
  };
}

export async function getClosedTrip(
  connection: Connection,
  tripId: string,
): Promise<ClosedTrip | null> {
  const [row] = await connection.getAll<TripRow>(
    `SELECT id, closed_at AS closedAt, receipt_cents AS receiptCents,
            adjustment_cents AS adjustmentCents, difference_cents AS differenceCents,
            estimate_cents AS estimateCents, estimate_complete AS isEstimateComplete, outcome,
            error_pct AS errorPct, priced_error_pct AS pricedErrorPct,
            is_past_receipt AS isPastReceipt
     FROM trips WHERE id = ? AND status = 'closed'`,
    [tripId],
  );
  if (!row) return null;
  const itemRows = await connection.getAll<ClosedItemRow>(
    `SELECT item.id, item.product_id AS productId, product.name, product.category, item.quantity,
            item.unit, item.position, NULL AS packageQuantity, item.estimated_cents AS priceCents,
            item.estimated_per_quantity AS pricePerQuantity,
            item.is_estimate_inferred AS isPriceInferred, ${TRIP_ITEM_COLUMNS},
            paid.cents AS paidCents, paid.per_quantity AS paidPerQuantity, paid.source
     FROM trip_items AS item
     JOIN products AS product ON product.id = item.product_id
     LEFT JOIN price_observations AS paid ON paid.trip_item_id = item.id
     WHERE item.trip_id = ? ORDER BY item.position, item.id`,
    [tripId],
  );
  const { estimateCents, isEstimateComplete, ...trip } = row;
  return {
    ...trip,
    estimate: { cents: estimateCents, isComplete: isEstimateComplete === 1 },
    isPastReceipt: row.isPastReceipt === 1,
    items: itemRows.map(toClosedTripItem),
  };
}

/** A receipt is often entered, or its trip closed, a few days after the purchase. */
const DUPLICATE_WINDOW_MS = 3 * 24 * 60 * 60 * 1000;

/** The time of a closed trip with the same `receiptCents` near `closedAt`, or null. */
export async function findDuplicateTripTime(
  connection: Connection,
  { closedAt, receiptCents }: { closedAt: number; receiptCents: number },
  { isPastReceiptOnly = false } = {},
): Promise<number | null> {
  const [row] = await connection.getAll<{ closedAt: number }>(
    `SELECT closed_at AS closedAt FROM trips
     WHERE closed_at BETWEEN ? AND ? AND receipt_cents = ?
       ${isPastReceiptOnly ? 'AND is_past_receipt = 1' : ''}
     LIMIT 1`,
    [closedAt - DUPLICATE_WINDOW_MS, closedAt + DUPLICATE_WINDOW_MS, receiptCents],
  );
  return row?.closedAt ?? null;
}
