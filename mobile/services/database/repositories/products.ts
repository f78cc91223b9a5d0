import { categorizeProduct } from '@/lib/categorize';
import { getNameKey, getSearchKey, requireName } from '@/lib/names';
import { RuleError } from '@/lib/rule-error';
import { resolveAmount } from '@/lib/unit-rewrite';
import { createId } from '@/services/database/create-id';
import type { Connection, Transaction } from '@/services/database/database';
import { insertRows } from '@/services/database/insert-rows';
import { getCurrentPrices, type PriceKey } from '@/services/database/repositories/prices';
import type { Category, ItemInput, PricedProduct, Product } from '@/types/domain';

/** An `ItemInput` with its product, quantity and unit settled. */
export type ResolvedItem = PriceKey & { quantity: number };

type ProductRow = Omit<Product, 'atHome'> & { atHome: number; packageQuantities: string };

async function getProductsBy(
  connection: Connection,
  column: 'id' | 'name_key',
  values: string[],
): Promise<PricedProduct[]> {
  const rows = await connection.getAll<ProductRow>(
    `SELECT product.id, name, category, default_unit AS defaultUnit, at_home AS atHome,
            (SELECT json_group_object(unit, quantity) FROM product_packages
             WHERE product_id = product.id) AS packageQuantities
     FROM json_each(?) AS requested JOIN products AS product ON product.${column} = requested.value
     ORDER BY requested.key`,
    [JSON.stringify(values)],
  );
  const pricesByProductId = await getCurrentPrices(
    connection,
    rows.map((row) => row.id),
  );
  return rows.map((row) => ({
    ...row,
    atHome: row.atHome === 1,
    prices: pricesByProductId.get(row.id) ?? {},
    packageQuantities: JSON.parse(row.packageQuantities) as PricedProduct['packageQuantities'],
  }));
}

/** The products with `productIds`, archived ones included, in that order. */
export function getProducts(
  connection: Connection,
  productIds: string[],
): Promise<PricedProduct[]> {
  return getProductsBy(connection, 'id', productIds);
}

/** The products called `names`, archived ones included, by `getNameKey`. */
export async function getProductsByName(
  connection: Connection,
  names: string[],
): Promise<Map<string, PricedProduct>> {
  const products = await getProductsBy(connection, 'name_key', names.map(getNameKey));
  return new Map(products.map((product) => [getNameKey(product.name), product]));
}

/** Resolves each of `inputs`, in order. A new name creates a product; an archived one returns. */
export async function resolveItems(
  transaction: Transaction,
  inputs: ItemInput[],
): Promise<ResolvedItem[]> {
  const productsByKey = await getProductsByName(
    transaction,
    inputs.map((input) => input.name),
  );
  const newProducts: PricedProduct[] = [];

  const items = inputs.map((input) => {
    let product = productsByKey.get(getNameKey(input.name));
    if (!product) {
      const name = requireName(input.name);
      product = {
        id: createId(transaction.now),
        name,
        category: categorizeProduct(name),
        defaultUnit: input.unit ?? 'unit',
        atHome: false,
        prices: {},
        packageQuantities: {},
      };
      productsByKey.set(getNameKey(name), product);
      newProducts.push(product);
    }
    return { productId: product.id, ...resolveAmount(input, product) };
  });

  await insertRows(
    transaction,
    'products',
    newProducts.map((product) => ({
      id: product.id,
      name: product.name,
      name_key: getNameKey(product.name),
      search_key: getSearchKey(product.name),
      category: product.category,
      default_unit: product.defaultUnit,
      created_at: transaction.now,
    })),
  );
  await unarchiveProducts(transaction, items);
  return items;
}

/** Restores the archived products among `items`, which are about to be used again. */
export async function unarchiveProducts(
  transaction: Transaction,
  items: { productId: string }[],
): Promise<void> {
  await transaction.run(
    `UPDATE products SET is_archived = 0
     WHERE is_archived = 1 AND id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(items.map((item) => item.productId))],
  );
}

/** Prepares the product of a deleted `item` for its Undo. Throws a `RuleError` if it is gone. */
export async function restoreItemProduct(
  transaction: Transaction,
  item: { productId: string; name: string },
): Promise<void> {
  const [product] = await getProducts(transaction, [item.productId]);
  if (!product) throw new RuleError(`“${item.name}” has been deleted or merged`);
  await unarchiveProducts(transaction, [item]);
}

export async function setProductCategory(
  transaction: Transaction,
  { productId, category }: { productId: string; category: Category },
): Promise<void> {
  await transaction.run('UPDATE products SET category = ? WHERE id = ?', [category, productId]);
}

/** A null `packageQuantity` means that the product is sold loose in `unit`. */
export async function setPackageQuantity(
  transaction: Transaction,
  { productId, unit, packageQuantity }: PriceKey & { packageQuantity: number | null },
): Promise<void> {
  await transaction.run('DELETE FROM product_packages WHERE product_id = ? AND unit = ?', [
    productId,
    unit,
  ]);
  if (packageQuantity === null) return;
  await insertRows(transaction, 'product_packages', [
    { product_id: productId, unit, quantity: packageQuantity },
  ]);
}
