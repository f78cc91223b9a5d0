import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '@/hooks/use-database-query';
import {
  getProductCatalog,
  getRecentProducts,
  type CatalogProduct,
} from '@/services/database/repositories/product-catalog';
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
