import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '@/hooks/use-database-query';
import type { VolatilityByItemId } from '@/lib/price-review';
import {
  getPriceVolatility,
  type ItemPriceKey,
} from '@/services/database/repositories/price-review';

/** Pass its data to `rankPricesToReview`. */
export function usePriceVolatility(items: ItemPriceKey[]): UseQueryResult<VolatilityByItemId> {
  const keys = items.map(({ id, productId, unit }) => ({ id, productId, unit }));
  return useDatabaseQuery(
    ['priceVolatility', keys],
    (connection) => getPriceVolatility(connection, keys),
    { isUncached: true, keepsPreviousData: true },
  );
}
