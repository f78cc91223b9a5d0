import type { FailureKind } from '@/services/backup/backup-error';
import type { Connection, Transaction } from '@/services/database/database';
import { insertRows } from '@/services/database/insert-rows';

export type BackupState = {
  codeFingerprint: string;
  isEnabled: boolean;
  /** The digest of the server's snapshot that this phone last uploaded or restored over. */
  parentDigest: string | null;
  /** True if the data does not descend from `parentDigest`, which the server must then retain. */
  isDiverged: boolean;
  /** Counted by triggers. */
  changeCount: number;
  uploadedChangeCount: number | null;
  succeededAt: number | null;
  attemptedAt: number;
  /** From `attemptedAt` to the next automatic attempt. A trigger clears it when a trip closes. */
  delayMs: number;
  failure: FailureKind | null;
  failureCount: number;
};

export type PendingUpload = { changeCount: number; isDiverged: boolean; ciphertext: Uint8Array };

const STATE_COLUMNS: Record<keyof BackupState, string> = {
  codeFingerprint: 'code_fingerprint',
  isEnabled: 'is_enabled',
  parentDigest: 'parent_digest',
  isDiverged: 'is_diverged',
  changeCount: 'change_count',
  uploadedChangeCount: 'uploaded_change_count',
  succeededAt: 'succeeded_at',
  attemptedAt: 'attempted_at',
  delayMs: 'delay_ms',
  failure: 'failure',
  failureCount: 'failure_count',
};

/** Null until backup is first turned on. */
export async function getBackupState(connection: Connection): Promise<BackupState | null> {
  const columns = Object.entries(STATE_COLUMNS).map(([field, column]) => `${column} AS ${field}`);
  const [row] = await connection.getAll<BackupState>(
    `SELECT ${columns.join(', ')} FROM backup_state`,
  );
  if (!row) return null;
  return { ...row, isEnabled: Boolean(row.isEnabled), isDiverged: Boolean(row.isDiverged) };
}

export async function requireBackupState(connection: Connection): Promise<BackupState> {
  const state = await getBackupState(connection);
  if (!state) throw new Error('The backup_state table has no row');
  return state;
}

export async function updateBackupState(
  transaction: Transaction,
  changes: Partial<BackupState>,
): Promise<void> {
  const fields = Object.keys(changes) as (keyof BackupState)[];
  await transaction.run(
    `UPDATE backup_state SET ${fields.map((field) => `${STATE_COLUMNS[field]} = ?`).join(', ')}`,
    Object.values(changes).map((value) => (typeof value === 'boolean' ? Number(value) : value)),
  );
}

/** Also deletes the pending upload. */
export async function deleteBackupState(transaction: Transaction): Promise<void> {
  await transaction.run('DELETE FROM backup_state');
}

/** Starts an enabled state, in which the data counts as not uploaded. */
export async function resetBackupState(
  transaction: Transaction,
  codeFingerprint: string,
): Promise<void> {
  await deleteBackupState(transaction);
  await insertRows(transaction, 'backup_state', [{ id: 1, code_fingerprint: codeFingerprint }]);
}

export async function getPendingUpload(connection: Connection): Promise<PendingUpload | null> {
  const [row] = await connection.getAll<PendingUpload>(
    'SELECT change_count AS changeCount, is_diverged AS isDiverged, ciphertext FROM pending_upload',
  );
  return row ? { ...row, isDiverged: Boolean(row.isDiverged) } : null;
}

export async function savePendingUpload(
  transaction: Transaction,
  { changeCount, isDiverged, ciphertext }: PendingUpload,
): Promise<void> {
  await insertRows(transaction, 'pending_upload', [
    { id: 1, change_count: changeCount, is_diverged: Number(isDiverged), ciphertext },
  ]);
}

export async function deletePendingUpload(transaction: Transaction): Promise<void> {
  await transaction.run('DELETE FROM pending_upload');
}

/** Null while the build's default address applies. */
export async function getCustomServerUrl(connection: Connection): Promise<string | null> {
  const [row] = await connection.getAll<{ url: string }>('SELECT url FROM backup_server');
  return row?.url ?? null;
}

export async function setCustomServerUrl(
  transaction: Transaction,
  url: string | null,
): Promise<void> {
  await transaction.run('DELETE FROM backup_server');
  if (url !== null) await insertRows(transaction, 'backup_server', [{ id: 1, url }]);
}

/** False on a fresh install: settings alone are not worth a backup. */
export async function hasShopperData(connection: Connection): Promise<boolean> {
  const rows = await connection.getAll(
    `SELECT 1 FROM products UNION ALL SELECT 1 FROM lists UNION ALL SELECT 1 FROM recipes LIMIT 1`,
  );
  return rows.length > 0;
}
