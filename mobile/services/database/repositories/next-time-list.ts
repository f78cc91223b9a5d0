import type { Transaction } from '@/services/database/database';
import { addListItems, getListItems } from '@/services/database/repositories/list-items';
import { createList } from '@/services/database/repositories/lists';
import { formatPriceKey } from '@/services/database/repositories/prices';
import type { Item } from '@/types/domain';

export const NEXT_TIME_LIST_NAME = 'Next time';

/** Puts `items` on the list for next time, creating it if needed. Rows already there stay as they are. */
export async function saveForNextTime(transaction: Transaction, items: Item[]): Promise<void> {
  if (items.length === 0) return;
  const [list] = await transaction.getAll<{ id: string }>(
    'SELECT id FROM lists WHERE name = ? ORDER BY updated_at DESC LIMIT 1',
    [NEXT_TIME_LIST_NAME],
  );
  const listId = list?.id ?? (await createList(transaction, { name: NEXT_TIME_LIST_NAME }));
  const listedKeys = new Set((await getListItems(transaction, listId)).map(formatPriceKey));
  const newItems = items.filter((item) => !listedKeys.has(formatPriceKey(item)));
  await addListItems(transaction, { listId, items: newItems });
}
