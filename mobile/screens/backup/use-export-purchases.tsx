import { useDatabase } from '@/contexts/database-context';
import { useServices } from '@/contexts/services-context';
import { useMoneyFormat } from '@/contexts/settings-context';
import { useShowToast } from '@/contexts/toast-context';
import { formatExportFileName } from '@/screens/backup/export-file-name';
import { useAsyncAction } from '@/screens/backup/use-async-action';
import { encodeText } from '@/services/backup/compression';
import { readPurchasesCsv } from '@/services/backup/purchases-csv';
import { readConsistently } from '@/services/backup/read-consistently';

/** Returns the function that shares every purchase as a CSV file. */
export function useExportPurchases(): () => void {
  const database = useDatabase();
  const services = useServices();
  const format = useMoneyFormat();
  const showToast = useShowToast();
  const { runAction } = useAsyncAction();

  async function exportPurchases(): Promise<void> {
    const textChunks = await readConsistently(database, (connection) =>
      readPurchasesCsv(connection, format),
    );
    if (!textChunks) return showToast({ message: 'Close a trip first, then export its purchases' });
    const name = formatExportFileName('purchases', 'csv', services.getTime());
    await services.shareFile({ name, mimeType: 'text/csv', bytes: await encodeText(textChunks) });
  }

  return () =>
    runAction(exportPurchases, () =>
      showToast({ message: "Couldn't export, try again", isError: true }),
    );
}
