import type { SearchCandidate } from '@/lib/product-search';
import type { Connection } from '@/services/database/database';

export type CatalogProduct = SearchCandidate & { id: string; name: string };

const RECENT_PRODUCT_LIMIT = 100;

/** Every product that is not archived, with what a search ranks by. */
export function getProductCatalog(connection: Connection): Promise<CatalogProduct[]> {
  return connection.getAll(
    `SELECT id, name, search_key AS searchKey,
            (SELECT count(*) FROM trip_items WHERE product_id = products.id) AS purchaseCount
     FROM products WHERE is_archived = 0`,
  );
}

/** The products last put on a trip or created, newest first. Ids sort by creation time. */
export function getRecentProducts(connection: Connection): Promise<{ id: string; name: string }[]> {
  return connection.getAll(
    `SELECT id, name FROM products WHERE is_archived = 0
     ORDER BY coalesce((SELECT max(id) FROM trip_items WHERE product_id = products.id), id) DESC
     LIMIT ${RECENT_PRODUCT_LIMIT}`,
  );
}
