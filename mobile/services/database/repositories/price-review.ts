import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';

import { getVolatility, VOLATILITY_WINDOW_SIZE, type VolatilityByItemId } from '@/lib/price-review';
import type { Connection } from '@/services/database/database';
import type { Item, Price, PriceSource } from '@/types/domain';

export type ItemPriceKey = Pick<Item, 'id' | 'productId' | 'unit'>;

/** Reads at most `VOLATILITY_WINDOW_SIZE` observations for each of `items`. */
export async function getPriceVolatility(
  connection: Connection,
  items: ItemPriceKey[],
): Promise<VolatilityByItemId> {
  const observations = await connection.getAll<Price & { itemId: string; source: PriceSource }>(
    `SELECT item.value ->> 0 AS itemId, cents, per_quantity AS perQuantity, source
     FROM json_each(?) AS item
     JOIN price_observations ON trip_item_id IN (
       SELECT trip_item_id FROM price_observations
       WHERE product_id = item.value ->> 1 AND unit = item.value ->> 2
       ORDER BY observed_at DESC, trip_item_id DESC LIMIT ${VOLATILITY_WINDOW_SIZE})
     ORDER BY observed_at DESC, trip_item_id DESC`,
    [JSON.stringify(items.map(({ id, productId, unit }) => [id, productId, unit]))],
  );
  return mapValues(groupBy(observations, 'itemId'), getVolatility);
}
