import type { DatedObservation } from '@/lib/price-change';
import type { Connection } from '@/services/database/database';
import type { PriceKey } from '@/services/database/repositories/prices';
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
  return connection.getAll(
    `SELECT cents, per_quantity AS perQuantity, source, observed_at AS observedAt
     FROM price_observations WHERE product_id = ? AND unit = ?
     ORDER BY observed_at, trip_item_id`,
    [productId, unit],
  );
}

function toPrice(cents: number | null, perQuantity: number | null): Price | null {
  return cents === null || perQuantity === null ? null : { cents, perQuantity };
}

/** The newest `limit` purchases of `productId`, newest first. */
export async function getPurchases(
  connection: Connection,
  { productId, limit }: { productId: string; limit: number },
): Promise<Purchase[]> {
  // A free item has a typed price and no observation.
  const rows = await connection.getAll<PurchaseRow>(
    `SELECT purchase.*,
            coalesce(observation.cents, typedCents) AS paidCents,
            coalesce(observation.per_quantity, typedPerQuantity) AS paidPerQuantity,
            coalesce(observation.source, iif(typedCents IS NULL, NULL, 'typed')) AS source
     FROM (
       SELECT item.id, trip.id AS tripId, trip.closed_at AS closedAt, item.unit,
              typed_cents AS typedCents, typed_per_quantity AS typedPerQuantity,
              estimated_cents AS estimatedCents, estimated_per_quantity AS estimatedPerQuantity,
              is_estimate_inferred AS isEstimateInferred
       FROM trip_items AS item CROSS JOIN trips AS trip ON trip.id = item.trip_id
       WHERE item.product_id = ? AND trip.status = 'closed'
       ORDER BY trip.closed_at DESC, item.id DESC LIMIT ?
     ) AS purchase
     LEFT JOIN price_observations AS observation ON observation.trip_item_id = purchase.id
     ORDER BY closedAt DESC, purchase.id DESC`,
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
