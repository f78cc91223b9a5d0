import uniq from 'lodash/uniq';

import { getNameKey, getSearchKey } from '@/lib/names';
import { matchProductNames, SHARED_PREFIX_LENGTH } from '@/lib/product-matching';
import type { SearchCandidate } from '@/lib/product-search';
import type { Connection } from '@/services/database/database';
import { getProductsByName } from '@/services/database/repositories/products';
import { selectJsonRows } from '@/services/database/select-json-rows';
import type { PricedProduct } from '@/types/domain';

export type CatalogProduct = SearchCandidate & { id: string; name: string };

/** `product` is null if `name` would create one. */
export type ProductMatch = { name: string; product: PricedProduct | null };

const RECENT_PRODUCT_LIMIT = 100;

const CATALOG_COLUMNS: (keyof CatalogProduct)[] = ['id', 'name', 'searchKey', 'purchaseCount'];

const CATALOG_QUERY = `
  SELECT id, name, search_key AS searchKey,
         (SELECT count(*) FROM trip_items WHERE product_id = products.id) AS purchaseCount
  FROM products WHERE is_archived = 0`;

/** Every product that is not archived, with what a search ranks by. */
export function getProductCatalog(connection: Connection): Promise<CatalogProduct[]> {
  return selectJsonRows<CatalogProduct>(connection, {
    columns: CATALOG_COLUMNS,
    sql: CATALOG_QUERY,
  });
}

/** The product that each of `names` means, apart from case, accents and plural, in order. */
export async function matchProducts(
  connection: Connection,
  names: string[],
): Promise<ProductMatch[]> {
  const prefixes = names.map((name) =>
    [...getSearchKey(name)].slice(0, SHARED_PREFIX_LENGTH).join(''),
  );
  const candidates = await selectJsonRows<CatalogProduct>(connection, {
    columns: CATALOG_COLUMNS,
    sql: `${CATALOG_QUERY}
     AND substr(search_key, 1, ${SHARED_PREFIX_LENGTH}) IN (SELECT value FROM json_each(?))`,
    parameters: [JSON.stringify(uniq(prefixes))],
  });
  const matchedNames = matchProductNames(candidates, names);
  const productsByKey = await getProductsByName(connection, matchedNames);
  return matchedNames.map((name) => ({
    name,
    product: productsByKey.get(getNameKey(name)) ?? null,
  }));
}

/** The products last put on a trip or created, newest first. Ids sort by creation time. */
export function getRecentProducts(connection: Connection): Promise<{ id: string; name: string }[]> {
  return connection.getAll(
    `SELECT id, name FROM products WHERE is_archived = 0
     ORDER BY coalesce((SELECT max(id) FROM trip_items WHERE product_id = products.id), id) DESC
     LIMIT ${RECENT_PRODUCT_LIMIT}`,
  );
}
