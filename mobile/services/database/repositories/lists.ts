import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';

import { estimateItems } from '@/lib/estimate';
import { requireName } from '@/lib/names';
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
import type { ItemInput, List, ListSummary } from '@/types/domain';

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

/** Returns the copy's id. */
export async function duplicateList(
  transaction: Transaction,
  { sourceListId, name }: { sourceListId: string; name: string },
): Promise<string> {
  return createList(transaction, { name, items: await getListItems(transaction, sourceListId) });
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
