import { formatQuantity } from '@/lib/quantity';
import type { Database } from '@/services/database/database';
import { getListItems } from '@/services/database/repositories/list-items';

/** The rows of the list `listId` in their stored order, each as `2 kg Potatoes`. */
export async function readListRows(database: Database, listId: string): Promise<string[]> {
  const items = await database.read((connection) => getListItems(connection, listId));
  return items.map((item) => `${formatQuantity(item.quantity, item.unit, 'en-US')} ${item.name}`);
}
