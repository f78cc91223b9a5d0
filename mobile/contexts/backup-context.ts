import { createContext } from 'react';

import { useRequiredContext } from '@/contexts/use-required-context';
import type { BackupClient } from '@/services/backup/backup-client';

export const BackupClientContext = createContext<BackupClient | null>(null);

export function useBackupClient(): BackupClient {
  return useRequiredContext(BackupClientContext, 'BackupClientContext');
}
