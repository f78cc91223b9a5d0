import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';

import { getCopyName } from '@/lib/copy-name';
import { estimateItems } from '@/lib/estimate';
import { requireName } from '@/lib/names';
import { RuleError } from '@/lib/rule-error';
import { findPricedRewrite, type Amount } from '@/lib/unit-rewrite';
import { createId } from '@/services/database/create-id';
import type { Connection, Transaction } from '@/services/database/database';
import { insertRows } from '@/services/database/insert-rows';
import {
  ITEM_COLUMNS,
  ITEM_JOINS,
  toItem,
  type ItemRow,
} from '@/services/database/repositories/item-sql';
import { addListItems, getListItems } from '@/services/database/repositories/list-items';
import { getCurrentPrices } from '@/services/database/repositories/prices';
import type { ItemInput, List, ListSummary } from '@/types/domain';

/** `rewritesByItemId` holds the rows that have a price only in their paired unit. */
export type ListDetail = List & { rewritesByItemId: Record<string, Amount> };

type ListRow = { id: string; name: string };

/** All lists, the most recently changed first. */
export async function getListSummaries(connection: Connection): Promise<ListSummary[]> {
  const lists = await connection.getAll<ListRow>(
    'SELECT id, name FROM lists ORDER BY updated_at DESC, id DESC',
  );
  const rows = await connection.getAll<ItemRow & { listId: string }>(
    `SELECT item.list_id AS listId, ${ITEM_COLUMNS} FROM list_items AS item ${ITEM_JOINS}`,
  );
  const rowsByListId = groupBy(rows, (row) => row.listId);
  return lists.map(({ id, name }) => {
    const items = (rowsByListId[id] ?? []).map(toItem);
    return {
      id,
      name,
      itemCount: items.length,
      estimate: estimateItems(items),
      categories: uniq(items.map((item) => item.category)),
    };
  });
}

export async function getList(connection: Connection, listId: string): Promise<List | null> {
  const [list] = await connection.getAll<ListRow>('SELECT id, name FROM lists WHERE id = ?', [
    listId,
  ]);
  return list ? { ...list, items: await getListItems(connection, listId) } : null;
}

/** Like `getList`, but throws a `RuleError`. */
export async function requireList(connection: Connection, listId: string): Promise<List> {
  const list = await getList(connection, listId);
  if (!list) throw new RuleError('This list has been deleted');
  return list;
}

export async function getListDetail(
  connection: Connection,
  listId: string,
): Promise<ListDetail | null> {
  const list = await getList(connection, listId);
  if (!list) return null;
  const unpricedItems = list.items.filter((item) => !item.estimatedPrice && item.unit !== 'unit');
  const pricesByProductId = await getCurrentPrices(
    connection,
    unpricedItems.map((item) => item.productId),
  );
  const rewritesByItemId: Record<string, Amount> = {};
  for (const item of unpricedItems) {
    const rewrite = findPricedRewrite(item, pricesByProductId.get(item.productId) ?? {});
    if (rewrite) rewritesByItemId[item.id] = rewrite;
  }
  return { ...list, rewritesByItemId };
}

/** Returns the new list's id. */
export async function createList(
  transaction: Transaction,
  { name, items = [] }: { name: string; items?: ItemInput[] },
): Promise<string> {
  const { now } = transaction;
  const listId = createId(now);
  await insertRows(transaction, 'lists', [
    { id: listId, name: requireName(name), created_at: now, updated_at: now },
  ]);
  if (items.length > 0) await addListItems(transaction, { listId, items });
  return listId;
}

/** Returns the copy's id. Without a `name`, the copy is named after its source. */
export async function duplicateList(
  transaction: Transaction,
  { sourceListId, name }: { sourceListId: string; name?: string },
): Promise<string> {
  const source = await requireList(transaction, sourceListId);
  const lists = await transaction.getAll<{ name: string }>('SELECT name FROM lists');
  const existingNames = lists.map((list) => list.name);
  return createList(transaction, {
    name: name ?? getCopyName(source.name, existingNames),
    items: source.items,
  });
}

export async function renameList(
  transaction: Transaction,
  { listId, name }: { listId: string; name: string },
): Promise<void> {
  await transaction.run('UPDATE lists SET name = ?, updated_at = ? WHERE id = ?', [
    requireName(name),
    transaction.now,
    listId,
  ]);
}

export async function deleteList(transaction: Transaction, listId: string): Promise<void> {
  await transaction.run('DELETE FROM lists WHERE id = ?', [listId]);
}
