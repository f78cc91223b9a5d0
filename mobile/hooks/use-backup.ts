import type { UseQueryResult } from '@tanstack/react-query';

import { useBackupClient } from '@/contexts/backup-context';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { getBackupStatus, type BackupStatus } from '@/services/backup/status';
import {
  getBackupState,
  hasShopperData,
  type BackupState,
} from '@/services/database/repositories/backup-state';

export function useBackupStatus(): UseQueryResult<BackupStatus> {
  const client = useBackupClient();
  return useDatabaseQuery(['backupStatus'], (connection) => getBackupStatus(client, connection));
}

export function useBackupState(): UseQueryResult<BackupState | null> {
  return useDatabaseQuery(['backupState'], getBackupState);
}

export function useHasShopperData(): UseQueryResult<boolean> {
  return useDatabaseQuery(['hasShopperData'], hasShopperData);
}
