import type { BackupApi } from '@/services/backup/api';
import { getApi, requireCredentials, type BackupClient } from '@/services/backup/backup-client';
import {
  BackupError,
  getFailureDetails,
  getFailureKind,
  type FailureKind,
} from '@/services/backup/backup-error';
import { compressText } from '@/services/backup/compression';
import { readConsistently } from '@/services/backup/read-consistently';
import { readExportJson } from '@/services/backup/read-export';
import type { Credentials } from '@/services/backup/recovery-code';
import { encryptSnapshot } from '@/services/backup/snapshot';
import type { Transaction } from '@/services/database/database';
import {
  deletePendingUpload,
  getBackupState,
  getPendingUpload,
  hasShopperData,
  requireBackupState,
  savePendingUpload,
  updateBackupState,
  type PendingUpload,
} from '@/services/database/repositories/backup-state';

export const UPLOAD_INTERVAL_MS = 15 * 60_000;

/** After these the server certainly lacks the pending upload, and would refuse it again. */
const REFUSALS: FailureKind[] = [
  'conflict',
  'backupMissing',
  'uploadTooLarge',
  'backupFull',
  'serverFull',
];

async function createPendingUpload(
  { database, services }: BackupClient,
  { encryptionKey }: Credentials,
): Promise<PendingUpload> {
  const { state, textChunks } = await readConsistently(database, async (connection) => ({
    state: await requireBackupState(connection),
    textChunks: await readExportJson(connection, services.getTime()),
  }));
  const compressedJson = await compressText(textChunks);
  const ciphertext = await encryptSnapshot(services.cipher, encryptionKey, compressedJson);
  const upload = { changeCount: state.changeCount, isDiverged: state.isDiverged, ciphertext };
  await database.write(async (transaction) => {
    await savePendingUpload(transaction, upload);
    await updateBackupState(transaction, { isDiverged: false });
  });
  return upload;
}

async function sendPendingUpload(
  { database }: BackupClient,
  api: BackupApi,
  upload: PendingUpload,
): Promise<void> {
  const { parentDigest } = await database.read(requireBackupState);
  const options = { parentDigest, resolvesConflict: upload.isDiverged };
  const { digest } = await api.uploadSnapshot(upload.ciphertext, options);
  await database.write(async (transaction) => {
    await deletePendingUpload(transaction);
    await updateBackupState(transaction, {
      parentDigest: digest,
      uploadedChangeCount: upload.changeCount,
      succeededAt: transaction.now,
    });
  });
}

/** Uploads any changes; with none, checks that the server still holds this phone's snapshot. */
async function synchronizeBackup(client: BackupClient, credentials: Credentials): Promise<void> {
  const { database } = client;
  const api = await getApi(client, credentials);
  // The server may already hold an unconfirmed upload, so the identical bytes go first.
  const unconfirmedUpload = await database.read(getPendingUpload);
  if (unconfirmedUpload) await sendPendingUpload(client, api, unconfirmedUpload);

  const state = await database.read(requireBackupState);
  const hasData = await database.read(hasShopperData);
  if (hasData && state.changeCount !== state.uploadedChangeCount) {
    return sendPendingUpload(client, api, await createPendingUpload(client, credentials));
  }

  const [newest] = await api.listSnapshots();
  if ((newest?.digest ?? null) !== state.parentDigest) {
    const kind = newest ? 'conflict' : 'backupMissing';
    throw new BackupError(kind, `The newest digest is not parentDigest ${state.parentDigest}`);
  }
  if (!hasData) return;
  await database.write((transaction) =>
    updateBackupState(transaction, { succeededAt: transaction.now }),
  );
}

async function recordFailure(transaction: Transaction, error: unknown): Promise<void> {
  const failure = getFailureKind(error);
  const { failureCount } = await requireBackupState(transaction);
  await updateBackupState(transaction, { failure, failureCount: failureCount + 1 });
  const { retryAfterMs } = getFailureDetails(error);
  if (retryAfterMs) {
    await updateBackupState(transaction, {
      attemptedAt: transaction.now,
      delayMs: retryAfterMs,
    });
  }
  if (!REFUSALS.includes(failure)) return;
  const refusedUpload = await getPendingUpload(transaction);
  if (refusedUpload?.isDiverged) await updateBackupState(transaction, { isDiverged: true });
  await deletePendingUpload(transaction);
}

/**
 * Makes one attempt, unless backup is off, and records its outcome in the backup state. Rejects only
 * if that cannot be written.
 */
export function runBackup(client: BackupClient): Promise<void> {
  const { database } = client;
  return client.enqueue(async () => {
    const state = await database.read(getBackupState);
    if (!state?.isEnabled) return;
    await database.write((transaction) =>
      updateBackupState(transaction, { attemptedAt: transaction.now, delayMs: UPLOAD_INTERVAL_MS }),
    );
    try {
      await synchronizeBackup(client, await requireCredentials(client, state.codeFingerprint));
    } catch (error) {
      return database.write((transaction) => recordFailure(transaction, error));
    }
    await database.write((transaction) =>
      updateBackupState(transaction, { failure: null, failureCount: 0 }),
    );
  });
}
