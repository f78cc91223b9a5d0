import type { PrintedNameAnswer } from '@/lib/closing-draft';
import { getNameKey } from '@/lib/names';
import { matchReceiptLines } from '@/lib/receipt/match-lines';
import { getPrintedNameKey } from '@/lib/receipt/name-words';
import type { NamedProduct } from '@/lib/receipt/product-index';
import { proposeProductName } from '@/lib/receipt/propose-name';
import { createLineProduct, type LineSuggestion } from '@/lib/receipt/review-lines';
import type { Connection, Transaction } from '@/services/database/database';
import { insertRows } from '@/services/database/insert-rows';
import { getProducts, getProductsByName } from '@/services/database/repositories/products';
import { selectJsonRows } from '@/services/database/select-json-rows';

/** The key of a match that the shopper rejected. Other keys hold only letters and digits. */
const getRejectionKey = (key: string): string => `!${key}`;

async function getProductIdsByKey(
  connection: Connection,
  keys: string[],
): Promise<Map<string, string>> {
  const rows = await connection.getAll<{ key: string; productId: string }>(
    `SELECT printed_key AS key, product_id AS productId FROM receipt_names
     WHERE printed_key IN (SELECT value FROM json_each(?))`,
    [JSON.stringify([...keys, ...keys.map(getRejectionKey)])],
  );
  return new Map(rows.map(({ key, productId }) => [key, productId]));
}

/** Gives the matched and the proposed product of each of `printedNames`. */
export async function getLineSuggestions(
  connection: Connection,
  { printedNames, tripProducts }: { printedNames: string[]; tripProducts: NamedProduct[] },
): Promise<LineSuggestion[]> {
  const keys = printedNames.map(getPrintedNameKey);
  const productIdsByPrintedKey = await getProductIdsByKey(connection, keys);
  const otherProducts = await selectJsonRows<NamedProduct>(connection, {
    columns: ['id', 'name'],
    sql: `SELECT id, name FROM products
     WHERE is_archived = 0 AND id NOT IN (SELECT value FROM json_each(?))`,
    parameters: [JSON.stringify(tripProducts.map(({ id }) => id))],
  });
  const matches = matchReceiptLines(printedNames, {
    tripProducts,
    otherProducts,
    productIdsByPrintedKey,
  });
  const matchedProducts = await getProducts(
    connection,
    matches.flatMap((match) => match?.productId ?? []),
  );
  const productsById = new Map(matchedProducts.map((product) => [product.id, product]));
  const proposedNames = printedNames.map(proposeProductName);
  const productsByName = await getProductsByName(connection, proposedNames);

  return proposedNames.map((name, index) => {
    const match = matches[index];
    const product = productsById.get(match?.productId ?? '');
    const rejectedId = productIdsByPrintedKey.get(getRejectionKey(keys[index] ?? ''));
    const proposedProduct = productsByName.get(getNameKey(name)) ?? createLineProduct(name);
    return {
      match:
        match && product && product.id !== rejectedId ? { product, source: match.source } : null,
      proposedProduct: name === '' || proposedProduct.id === rejectedId ? null : proposedProduct,
    };
  });
}

/** Stores `answers`, each in place of any earlier answer for its printed name. */
export async function savePrintedNames(
  transaction: Transaction,
  answers: PrintedNameAnswer[],
): Promise<void> {
  if (answers.length === 0) return;
  const products = await getProductsByName(
    transaction,
    answers.map(({ productName }) => productName),
  );
  await transaction.run(
    'DELETE FROM receipt_names WHERE printed_key IN (SELECT value FROM json_each(?))',
    [JSON.stringify(answers.flatMap(({ key }) => [key, getRejectionKey(key)]))],
  );
  const rows = answers.flatMap(({ key, productName, isRejected }) => {
    const product = products.get(getNameKey(productName));
    return product
      ? { printed_key: isRejected ? getRejectionKey(key) : key, product_id: product.id }
      : [];
  });
  await insertRows(transaction, 'receipt_names', rows);
}
