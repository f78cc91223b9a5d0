import { getNameKey, getSearchKey, requireName } from '@/lib/names';
import type { PriceChange } from '@/lib/price-change';
import { RuleError } from '@/lib/rule-error';
import type { Connection, Transaction } from '@/services/database/database';
import { getProducts } from '@/services/database/repositories/products';
import type { KnownPrice, PricedProduct, Unit } from '@/types/domain';

/** A list, a recipe or the open trip that holds a product. The open trip has no `name`. */
export type ProductUsage = { kind: 'list' | 'recipe' | 'trip'; id: string; name: string | null };

export type CurrentPrice = { unit: Unit; price: KnownPrice; change: PriceChange | null };

export type ProductDetail = Omit<PricedProduct, 'prices'> & {
  isArchived: boolean;
  purchaseCount: number;
  /** One per unit that has a price, the most recently observed first. */
  currentPrices: CurrentPrice[];
  usages: ProductUsage[];
};

export type ProductReference = { id: string; name: string; isArchived: boolean };

function getProductUsages(connection: Connection, productId: string): Promise<ProductUsage[]> {
  return connection.getAll(
    `SELECT 'list' AS kind, id, name FROM lists
     WHERE id IN (SELECT list_id FROM list_items WHERE product_id = ?)
     UNION ALL
     SELECT 'recipe', id, name FROM recipes
     WHERE id IN (SELECT recipe_id FROM recipe_ingredients WHERE product_id = ?)
     UNION ALL
     SELECT 'trip', id, NULL FROM trips
     WHERE status = 'open' AND ? IN (SELECT product_id FROM trip_items WHERE trip_id = trips.id)
     ORDER BY kind, name`,
    [productId, productId, productId],
  );
}

export async function getProductDetail(
  connection: Connection,
  productId: string,
): Promise<ProductDetail | null> {
  const [product] = await getProducts(connection, [productId]);
  const [status] = await connection.getAll<{ isArchived: number; purchaseCount: number }>(
    `SELECT is_archived AS isArchived,
            (SELECT count(*) FROM trip_items WHERE product_id = products.id) -
            (SELECT count(*) FROM trip_items INDEXED BY trip_items_by_trip
             WHERE trip_id = (SELECT id FROM trips WHERE status = 'open')
               AND product_id = products.id) AS purchaseCount
     FROM products WHERE id = ?`,
    [productId],
  );
  if (!product || !status) return null;

  const changes = await connection.getAll<{ unit: Unit; pct: number | null; since: number | null }>(
    `SELECT unit, change_pct AS pct, change_since AS since FROM current_prices
     WHERE product_id = ? ORDER BY last_observed_at DESC, unit`,
    [productId],
  );
  const { prices, ...attributes } = product;
  return {
    ...attributes,
    isArchived: status.isArchived === 1,
    purchaseCount: status.purchaseCount,
    currentPrices: changes.flatMap(({ unit, pct, since }) => {
      const price = prices[unit];
      const change = pct === null || since === null ? null : { pct, since };
      return price ? { unit, price, change } : [];
    }),
    usages: await getProductUsages(connection, productId),
  };
}

/** Returns the other product that has `name`, changing nothing, or null once renamed. */
export async function renameProduct(
  transaction: Transaction,
  input: { productId: string; name: string },
): Promise<ProductReference | null> {
  const name = requireName(input.name);
  const [conflict] = await transaction.getAll<{ id: string; name: string; isArchived: number }>(
    'SELECT id, name, is_archived AS isArchived FROM products WHERE name_key = ? AND id <> ?',
    [getNameKey(name), input.productId],
  );
  if (conflict) return { ...conflict, isArchived: conflict.isArchived === 1 };

  await transaction.run('UPDATE products SET name = ?, name_key = ?, search_key = ? WHERE id = ?', [
    name,
    getNameKey(name),
    getSearchKey(name),
    input.productId,
  ]);
  return null;
}

export async function setDefaultUnit(
  transaction: Transaction,
  { productId, unit }: { productId: string; unit: Unit },
): Promise<void> {
  await transaction.run('UPDATE products SET default_unit = ? WHERE id = ?', [unit, productId]);
}

export async function setProductAtHome(
  transaction: Transaction,
  { productId, atHome }: { productId: string; atHome: boolean },
): Promise<void> {
  await transaction.run('UPDATE products SET at_home = ? WHERE id = ?', [
    Number(atHome),
    productId,
  ]);
}

/** Archives the product if closed trips hold it. Throws a `RuleError` while it has usages. */
export async function deleteProduct(transaction: Transaction, productId: string): Promise<void> {
  const product = await getProductDetail(transaction, productId);
  if (!product) return;
  if (product.usages.length > 0) {
    throw new RuleError(`“${product.name}” is still on a list, a recipe or your trip`);
  }
  await transaction.run(
    product.purchaseCount > 0
      ? 'UPDATE products SET is_archived = 1 WHERE id = ?'
      : 'DELETE FROM products WHERE id = ?',
    [productId],
  );
}
