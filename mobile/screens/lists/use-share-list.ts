import { useDatabase } from '@/contexts/database-context';
import { useMoneyFormat } from '@/contexts/settings-context';
import { useShareText } from '@/hooks/use-share-text';
import { formatListText } from '@/lib/list-text';
import { getList } from '@/services/database/repositories/lists';

/** Returns the function that hands a list, as plain text, to the phone's share sheet. */
export function useShareList(): (listId: string) => void {
  const format = useMoneyFormat();
  const database = useDatabase();
  const shareText = useShareText();

  async function readListText(listId: string): Promise<string> {
    const list = await database.read((connection) => getList(connection, listId));
    if (!list) throw new Error(`No list has listId ${listId}`);
    return formatListText(list, format);
  }

  return (listId) => shareText(readListText(listId));
}
