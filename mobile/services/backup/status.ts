import { getServerUrl, type BackupClient } from '@/services/backup/backup-client';
import type { FailureKind } from '@/services/backup/backup-error';
import type { Credentials } from '@/services/backup/recovery-code';
import type { Connection } from '@/services/database/database';
import {
  getBackupState,
  hasShopperData,
  type BackupState,
} from '@/services/database/repositories/backup-state';
import { getUndoInfo, type UndoInfo } from '@/services/database/repositories/backup-tables';

/**
 * `codeMissing`: the database came from another phone, which keeps its code.
 * `codeFound`: the code outlived a reinstall, which the database did not.
 */
type Enrollment =
  | { mode: 'unenrolled' | 'codeMissing'; credentials: null }
  | { mode: 'enabled' | 'disabled' | 'codeFound'; credentials: Credentials };

export type BackupStatus = Enrollment & {
  serverUrl: string | null;
  hasData: boolean;
  hasChanges: boolean;
  succeededAt: number | null;
  failure: FailureKind | null;
  nextAttemptAt: number;
  undo: UndoInfo | null;
};

function getEnrollment(state: BackupState | null, credentials: Credentials | null): Enrollment {
  if (credentials && credentials.fingerprint === state?.codeFingerprint) {
    return { mode: state.isEnabled ? 'enabled' : 'disabled', credentials };
  }
  if (state?.isEnabled) return { mode: 'codeMissing', credentials: null };
  return credentials ? { mode: 'codeFound', credentials } : { mode: 'unenrolled', credentials };
}

export async function getBackupStatus(
  client: BackupClient,
  connection: Connection,
): Promise<BackupStatus> {
  const state = await getBackupState(connection);
  return {
    ...getEnrollment(state, await client.getStoredCredentials()),
    serverUrl: await getServerUrl(client, connection),
    hasData: await hasShopperData(connection),
    hasChanges: state?.changeCount !== state?.uploadedChangeCount,
    succeededAt: state?.succeededAt ?? null,
    failure: state?.failure ?? null,
    nextAttemptAt: state ? state.attemptedAt + state.delayMs : 0,
    undo: await getUndoInfo(connection),
  };
}
