import groupBy from 'lodash/groupBy';
import uniqBy from 'lodash/uniqBy';

import { getCurrentPrice, PRICE_WINDOW_SIZE } from '@/lib/price';
import { getRecentChange, type DatedObservation } from '@/lib/price-change';
import type { Connection, Transaction } from '@/services/database/database';
import { insertRows } from '@/services/database/insert-rows';
import type { Price, PricesByUnit, Unit } from '@/types/domain';

export type PriceKey = { productId: string; unit: Unit };

export const formatPriceKey = ({ productId, unit }: PriceKey): string => `${productId} ${unit}`;

/** The current prices of each of `productIds` that has any. */
export async function getCurrentPrices(
  connection: Connection,
  productIds: string[],
): Promise<Map<string, PricesByUnit>> {
  const rows = await connection.getAll<PriceKey & Price & { isInferred: number }>(
    `SELECT product_id AS productId, unit, cents, per_quantity AS perQuantity,
            is_inferred AS isInferred
     FROM current_prices WHERE product_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(productIds)],
  );
  const pricesByProductId = new Map<string, PricesByUnit>();
  for (const { productId, unit, cents, perQuantity, isInferred } of rows) {
    const prices = pricesByProductId.get(productId) ?? {};
    prices[unit] = { cents, perQuantity, isInferred: isInferred === 1 };
    pricesByProductId.set(productId, prices);
  }
  return pricesByProductId;
}

function serializePriceKeys(keys: PriceKey[]): string {
  return JSON.stringify(keys.map(({ productId, unit }) => [productId, unit]));
}

/** The newest `limit` observations of each of the distinct `keys`, newest first, by `formatPriceKey`. */
export async function getRecentObservations(
  connection: Connection,
  keys: PriceKey[],
  limit: number,
): Promise<Record<string, DatedObservation[]>> {
  const observations = await connection.getAll<PriceKey & DatedObservation>(
    `SELECT product_id AS productId, unit, cents, per_quantity AS perQuantity, source,
            observed_at AS observedAt
     FROM json_each(?) AS price_key
     JOIN price_observations ON trip_item_id IN (
       SELECT trip_item_id FROM price_observations
       WHERE product_id = price_key.value ->> 0 AND unit = price_key.value ->> 1
       ORDER BY observed_at DESC, trip_item_id DESC LIMIT ${limit})
     ORDER BY observed_at DESC, trip_item_id DESC`,
    [serializePriceKeys(keys)],
  );
  return groupBy(observations, formatPriceKey);
}

/** Rebuilds `current_prices` for `keys`. Call it in each transaction that changes observations. */
export async function recomputeCurrentPrices(
  transaction: Transaction,
  keys: PriceKey[],
): Promise<void> {
  const uniqueKeys = uniqBy(keys, formatPriceKey);

  // `getRecentChange` compares the current window with the one before it.
  const observationsByKey = await getRecentObservations(
    transaction,
    uniqueKeys,
    2 * PRICE_WINDOW_SIZE,
  );

  await transaction.run(
    `DELETE FROM current_prices
     WHERE (product_id, unit) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))`,
    [serializePriceKeys(uniqueKeys)],
  );
  const rows = uniqueKeys.flatMap((key) => {
    const history = observationsByKey[formatPriceKey(key)] ?? [];
    const price = getCurrentPrice(history);
    if (!price) return [];
    const change = getRecentChange(history);
    return {
      product_id: key.productId,
      unit: key.unit,
      cents: price.cents,
      per_quantity: price.perQuantity,
      is_inferred: Number(price.isInferred),
      last_observed_at: history[0]?.observedAt ?? null,
      change_pct: change?.pct ?? null,
      change_since: change?.since ?? null,
    };
  });
  await insertRows(transaction, 'current_prices', rows);
}
