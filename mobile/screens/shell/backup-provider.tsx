import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { BackupClientContext } from '@/contexts/backup-context';
import { useDatabase } from '@/contexts/database-context';
import { useServices } from '@/contexts/services-context';
import { createBackupClient } from '@/services/backup/backup-client';
import { startBackupScheduler } from '@/services/backup/scheduler';

/** Provides the backup client, and runs automatic uploads while mounted. */
export function BackupProvider({ children }: { children: ReactNode }): ReactElement {
  const database = useDatabase();
  const services = useServices();
  const [client] = useState(() => createBackupClient(database, services));

  useEffect(() => {
    const scheduler = startBackupScheduler(client);
    // Timers do not run in the background.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') scheduler.reschedule();
    });
    return () => {
      scheduler.stop();
      subscription.remove();
    };
  }, [client]);

  return <BackupClientContext value={client}>{children}</BackupClientContext>;
}
