import uniqBy from 'lodash/uniqBy';

import { getVolatility, VOLATILITY_WINDOW_SIZE, type VolatilityByItemId } from '@/lib/price-review';
import type { Connection } from '@/services/database/database';
import { formatPriceKey, getRecentObservations } from '@/services/database/repositories/prices';
import type { Item } from '@/types/domain';

export type ItemPriceKey = Pick<Item, 'id' | 'productId' | 'unit'>;

/** Reads at most `VOLATILITY_WINDOW_SIZE` observations for each of `items`. */
export async function getPriceVolatility(
  connection: Connection,
  items: ItemPriceKey[],
): Promise<VolatilityByItemId> {
  const keys = uniqBy(items, formatPriceKey);
  const observationsByKey = await getRecentObservations(connection, keys, VOLATILITY_WINDOW_SIZE);
  const volatilityByItemId: VolatilityByItemId = {};
  for (const item of items) {
    const observations = observationsByKey[formatPriceKey(item)];
    if (observations) volatilityByItemId[item.id] = getVolatility(observations);
  }
  return volatilityByItemId;
}
