import { addQuantities } from '@/lib/quantity';
import { RuleError } from '@/lib/rule-error';
import type { Amount } from '@/lib/unit-rewrite';
import { createId } from '@/services/database/create-id';
import type { Connection, Transaction } from '@/services/database/database';
import { insertRows } from '@/services/database/insert-rows';
import {
  getNextPosition,
  ITEM_COLUMNS,
  ITEM_JOINS,
  toItem,
  type ItemRow,
} from '@/services/database/repositories/item-sql';
import { formatPriceKey } from '@/services/database/repositories/prices';
import {
  resolveItems,
  restoreItemProduct,
  setProductCategory,
  type ResolvedItem,
} from '@/services/database/repositories/products';
import type { Category, Item, ItemInput } from '@/types/domain';

type StoredListItem = ResolvedItem & { id: string; position: number };
type ListItemReference = { listId: string; item: Item };

export async function getListItems(connection: Connection, listId: string): Promise<Item[]> {
  const rows = await connection.getAll<ItemRow>(
    `SELECT ${ITEM_COLUMNS} FROM list_items AS item ${ITEM_JOINS}
     WHERE item.list_id = ? ORDER BY item.position, item.id`,
    [listId],
  );
  return rows.map(toItem);
}

async function markListUpdated(transaction: Transaction, listId: string): Promise<void> {
  await transaction.run('UPDATE lists SET updated_at = ? WHERE id = ?', [transaction.now, listId]);
}

/**
 * Stores `additions`, summing each into the list's row of the same product and unit, if any.
 * Returns the ids of the rows written.
 */
async function mergeIntoList(
  transaction: Transaction,
  listId: string,
  additions: (ResolvedItem & Partial<StoredListItem>)[],
): Promise<string[]> {
  const storedItems = await transaction.getAll<StoredListItem>(
    `SELECT id, product_id AS productId, unit, quantity, position FROM list_items
     WHERE list_id = ? AND product_id IN (SELECT value FROM json_each(?))`,
    [listId, JSON.stringify(additions.map((addition) => addition.productId))],
  );
  const lastItems = await transaction.getAll<{ position: number }>(
    'SELECT position FROM list_items WHERE list_id = ? ORDER BY position DESC LIMIT 1',
    [listId],
  );
  const storedItemsByKey = new Map(storedItems.map((item) => [formatPriceKey(item), item]));
  const changedItemsByKey = new Map<string, StoredListItem>();
  const firstPosition = getNextPosition(lastItems);

  for (const [index, addition] of additions.entries()) {
    const key = formatPriceKey(addition);
    const existingItem = changedItemsByKey.get(key) ?? storedItemsByKey.get(key);
    const item = existingItem
      ? { ...existingItem, quantity: addQuantities(existingItem.quantity, addition.quantity) }
      : { id: createId(transaction.now), position: firstPosition + index, ...addition };
    changedItemsByKey.set(key, item);
  }

  const rows = [...changedItemsByKey.values()].map((item) => ({
    id: item.id,
    list_id: listId,
    product_id: item.productId,
    quantity: item.quantity,
    unit: item.unit,
    position: item.position,
  }));
  await insertRows(transaction, 'list_items', rows, { updatesOnConflict: true });
  await markListUpdated(transaction, listId);
  return rows.map((row) => row.id);
}

/** Returns the ids of the rows written. */
export async function addListItems(
  transaction: Transaction,
  { listId, items }: { listId: string; items: ItemInput[] },
): Promise<string[]> {
  return mergeIntoList(transaction, listId, await resolveItems(transaction, items));
}

/** Adds those of `items` whose product the list lacks, so that a repeated call changes nothing. */
export async function addMissingListItems(
  transaction: Transaction,
  { listId, items }: { listId: string; items: ResolvedItem[] },
): Promise<void> {
  const rows = await transaction.getAll<{ productId: string }>(
    'SELECT product_id AS productId FROM list_items WHERE list_id = ?',
    [listId],
  );
  const presentProductIds = new Set(rows.map((row) => row.productId));
  const additions = items
    .filter((item) => !presentProductIds.has(item.productId))
    .map(({ productId, quantity, unit }) => ({ productId, quantity, unit }));
  await mergeIntoList(transaction, listId, additions);
}

export async function deleteListItem(
  transaction: Transaction,
  { listId, item }: ListItemReference,
): Promise<void> {
  await transaction.run('DELETE FROM list_items WHERE id = ?', [item.id]);
  await markListUpdated(transaction, listId);
}

/** Undoes `deleteListItem`: `item` returns with its quantity and position. */
export async function restoreListItem(
  transaction: Transaction,
  { listId, item }: ListItemReference,
): Promise<void> {
  const lists = await transaction.getAll('SELECT 1 FROM lists WHERE id = ?', [listId]);
  if (lists.length === 0) throw new RuleError('This list has been deleted');
  await restoreItemProduct(transaction, item);
  await mergeIntoList(transaction, listId, [item]);
}

/** A change of unit merges `item` into the list's row in that unit, if there is one. */
export async function updateListItem(
  transaction: Transaction,
  { listId, item, ...changes }: ListItemReference & Amount & { category: Category },
): Promise<void> {
  await deleteListItem(transaction, { listId, item });
  await mergeIntoList(transaction, listId, [{ ...item, ...changes }]);
  await setProductCategory(transaction, { productId: item.productId, category: changes.category });
}
