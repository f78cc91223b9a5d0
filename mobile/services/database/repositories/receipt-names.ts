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

type StoredAnswer = { key: string; answer: PrintedNameAnswer['answer']; productId: string | null };

function getStoredAnswers(connection: Connection, keys: string[]): Promise<StoredAnswer[]> {
  return connection.getAll<StoredAnswer>(
    `SELECT printed_key AS key, answer, product_id AS productId FROM receipt_names
     WHERE printed_key IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(keys)],
  );
}

/** Gives the matched and the proposed product of each of `printedNames`. */
export async function getLineSuggestions(
  connection: Connection,
  { printedNames, tripProducts }: { printedNames: string[]; tripProducts: NamedProduct[] },
): Promise<LineSuggestion[]> {
  const keys = printedNames.map(getPrintedNameKey);
  const storedAnswers = await getStoredAnswers(connection, keys);
  const answersByKey = new Map(storedAnswers.map(({ key, answer }) => [key, answer]));
  const productIdsByPrintedKey = new Map(
    storedAnswers.flatMap(({ key, productId }) => (productId ? [[key, productId] as const] : [])),
  );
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
    const answer = answersByKey.get(keys[index] ?? '');
    const proposedProduct = productsByName.get(getNameKey(name)) ?? createLineProduct(name);
    return {
      match: match && product ? { product, source: match.source } : null,
      proposedProduct: name === '' ? null : proposedProduct,
      storedAnswer: answer === 'extra' || answer === 'ignored' ? answer : null,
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
    answers.flatMap(({ productName }) => productName ?? []),
  );
  const rows = answers.flatMap(({ key, answer, productName }) => {
    const productId = productName === null ? null : products.get(getNameKey(productName))?.id;
    return productId === undefined ? [] : { printed_key: key, answer, product_id: productId };
  });
  await insertRows(transaction, 'receipt_names', rows, { updatesOnConflict: true });
}
