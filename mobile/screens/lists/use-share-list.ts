import { useDatabase } from '@/contexts/database-context';
import { useServices } from '@/contexts/services-context';
import { useMoneyFormat } from '@/contexts/settings-context';
import { useShowToast } from '@/contexts/toast-context';
import { formatListText } from '@/lib/list-text';
import { getList } from '@/services/database/repositories/lists';

/** Returns the function that hands a list, as plain text, to the phone's share sheet. */
export function useShareList(): (listId: string) => void {
  const format = useMoneyFormat();
  const database = useDatabase();
  const services = useServices();
  const showToast = useShowToast();

  async function shareList(listId: string): Promise<void> {
    const list = await database.read((connection) => getList(connection, listId));
    if (!list) throw new Error(`No list has listId ${listId}`);
    await services.shareText(formatListText(list, format));
  }

  return (listId) => {
    shareList(listId).catch(() =>
      showToast({ message: "Couldn't share, try again", isError: true }),
    );
  };
}
