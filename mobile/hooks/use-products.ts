import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '@/hooks/use-database-query';
import type { PriceBookEntry } from '@/lib/price-book';
import type { DatedObservation } from '@/lib/price-change';
import { getPriceBook } from '@/services/database/repositories/price-book';
import type { PriceKey } from '@/services/database/repositories/prices';
import {
  getProductCatalog,
  getRecentProducts,
  type CatalogProduct,
} from '@/services/database/repositories/product-catalog';
import {
  getProductDetail,
  type ProductDetail,
} from '@/services/database/repositories/product-detail';
import {
  getPriceHistory,
  getPurchases,
  type Purchase,
} from '@/services/database/repositories/product-history';
import { getProducts, getProductsByName } from '@/services/database/repositories/products';
import type { PricedProduct } from '@/types/domain';

export function useProductCatalog(): UseQueryResult<CatalogProduct[]> {
  return useDatabaseQuery(['productCatalog'], getProductCatalog);
}

export function useRecentProducts(): UseQueryResult<{ id: string; name: string }[]> {
  return useDatabaseQuery(['recentProducts'], getRecentProducts);
}

export function useProducts(productIds: string[]): UseQueryResult<PricedProduct[]> {
  return useDatabaseQuery(
    ['products', productIds],
    (connection) => getProducts(connection, productIds),
    { keepsPreviousData: true },
  );
}

export function useProductByName(name: string): UseQueryResult<PricedProduct | null> {
  return useDatabaseQuery(['productByName', name], async (connection) => {
    const [product] = (await getProductsByName(connection, [name])).values();
    return product ?? null;
  });
}

export function usePriceBook(): UseQueryResult<PriceBookEntry[]> {
  return useDatabaseQuery(['priceBook'], getPriceBook);
}

export function useProductDetail(productId: string): UseQueryResult<ProductDetail | null> {
  return useDatabaseQuery(['productDetail', productId], (connection) =>
    getProductDetail(connection, productId),
  );
}

/** The result names its `unit`, since the previous unit's stays in view while another loads. */
export function usePriceHistory(
  key: PriceKey,
): UseQueryResult<PriceKey & { observations: DatedObservation[] }> {
  return useDatabaseQuery(
    ['priceHistory', key],
    async (connection) => ({ ...key, observations: await getPriceHistory(connection, key) }),
    { keepsPreviousData: true },
  );
}

export function usePurchases(productId: string, limit: number): UseQueryResult<Purchase[]> {
  return useDatabaseQuery(
    ['purchases', productId, limit],
    (connection) => getPurchases(connection, { productId, limit }),
    { keepsPreviousData: true },
  );
}
