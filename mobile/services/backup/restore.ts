import noop from 'lodash/noop';

import type { SnapshotMetadata } from '@/services/backup/api';
import { getApi, type BackupClient } from '@/services/backup/backup-client';
import { BackupError, getFailureKind } from '@/services/backup/backup-error';
import { adoptCredentials } from '@/services/backup/enrollment';
import { parseExport, type ParsedExport } from '@/services/backup/parse-export';
import type { Credentials } from '@/services/backup/recovery-code';
import { checkConstraints } from '@/services/backup/replace-data';
import { decryptSnapshot } from '@/services/backup/snapshot';
import { scaleProgress, type ProgressListener } from '@/services/backup/time-slicing';
import { replaceWithUndo, swapData } from '@/services/backup/undo-copy';
import type { Transaction } from '@/services/database/database';
import {
  deletePendingUpload,
  getBackupState,
  hasShopperData,
  resetBackupState,
  updateBackupState,
} from '@/services/database/repositories/backup-state';
import { getUndoCopy } from '@/services/database/repositories/backup-tables';

export type SnapshotSource = { credentials: Credentials; snapshot: SnapshotMetadata };

/** False while the data has to ask before it replaces the backup; see `markDiverged`. */
async function isDescendedFromBackup(transaction: Transaction): Promise<boolean> {
  const state = await getBackupState(transaction);
  return !state || state.parentDigest !== null;
}

/** Marks local data as replaced. Unrelated or empty data must ask before it replaces the backup. */
async function markDiverged(transaction: Transaction, descendsFromBackup: boolean): Promise<void> {
  await updateBackupState(transaction, { isDiverged: true });
  if (descendsFromBackup && (await hasShopperData(transaction))) return;
  await deletePendingUpload(transaction);
  await updateBackupState(transaction, { parentDigest: null });
}

/** Validates an export completely, and changes nothing. */
export async function validateExport(
  { database }: BackupClient,
  bytes: Uint8Array,
  onProgress: ProgressListener,
): Promise<ParsedExport> {
  const data = await parseExport(bytes, scaleProgress(onProgress, 0, 0.6));
  await checkConstraints(database, data, scaleProgress(onProgress, 0.6, 1));
  return data;
}

/** Newest first, and never empty. */
export async function listRestorableSnapshots(
  client: BackupClient,
  credentials: Credentials,
): Promise<SnapshotMetadata[]> {
  const api = await getApi(client, credentials);
  const snapshots = await api.listSnapshots().catch((error: unknown) => {
    if (getFailureKind(error) !== 'backupMissing') throw error;
    throw new BackupError('wrongCode', 'The server has no backup for credentials.authToken');
  });
  if (snapshots.length === 0) throw new BackupError('backupEmpty', 'The backup has no snapshot');
  return snapshots;
}

/** Downloads, decrypts and validates a snapshot, and changes nothing. */
export async function loadSnapshot(
  client: BackupClient,
  { credentials, snapshot }: SnapshotSource,
  onProgress: ProgressListener,
): Promise<ParsedExport> {
  const ciphertext = await (await getApi(client, credentials)).downloadSnapshot(snapshot.revision);
  const { cipher } = client.services;
  const compressedJson = await decryptSnapshot(cipher, credentials.encryptionKey, ciphertext);
  return validateExport(client, compressedJson, onProgress);
}

/** Replaces the phone's data with a loaded snapshot, and turns backup on with its code. */
export function restoreSnapshot(
  client: BackupClient,
  { credentials, snapshot, data }: SnapshotSource & { data: ParsedExport },
  onProgress: ProgressListener,
): Promise<void> {
  return client.enqueue(async () => {
    const [newest = snapshot] = await listRestorableSnapshots(client, credentials);
    const isNewest = newest.digest === snapshot.digest;
    await client.database.write(async (transaction) => {
      const descendsFromBackup =
        (await getBackupState(transaction))?.parentDigest === newest.digest;
      await replaceWithUndo(transaction, data, { descendsFromBackup }, onProgress);
      await resetBackupState(transaction, credentials.fingerprint);
      await updateBackupState(transaction, {
        parentDigest: newest.digest,
        isDiverged: !isNewest,
        uploadedChangeCount: isNewest ? 0 : null,
        succeededAt: Date.parse(newest.created_at),
      });
    });
    // After the commit, so that a failed restore keeps the previous code. A failure here leaves the
    // data restored, and the app asks for the code again.
    await adoptCredentials(client, credentials).catch(noop);
  });
}

export function importExport(
  client: BackupClient,
  data: ParsedExport,
  onProgress: ProgressListener,
): Promise<void> {
  return client.enqueue(() =>
    client.database.write(async (transaction) => {
      const descendsFromBackup = await isDescendedFromBackup(transaction);
      await replaceWithUndo(transaction, data, { descendsFromBackup }, onProgress);
      await markDiverged(transaction, true);
    }),
  );
}

/** Swaps the data with the undo copy, so that calling it again redoes the restore. */
export function undoRestore(client: BackupClient, onProgress: ProgressListener): Promise<void> {
  return client.enqueue(async () => {
    const copy = await client.database.read(getUndoCopy);
    if (!copy) throw new Error('The undo_copy table has no row');
    const data = await parseExport(copy.compressedJson, scaleProgress(onProgress, 0, 0.3));
    await client.database.write(async (transaction) => {
      const descendsFromBackup = await isDescendedFromBackup(transaction);
      const copyFlags = { isRedo: !copy.isRedo, descendsFromBackup, isRetained: false };
      await swapData(transaction, data, copyFlags, scaleProgress(onProgress, 0.3, 1));
      await markDiverged(transaction, copy.descendsFromBackup);
    });
  });
}
