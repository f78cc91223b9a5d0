import { getApi, type BackupClient } from '@/services/backup/backup-client';
import { BackupError } from '@/services/backup/backup-error';
import type { Credentials } from '@/services/backup/recovery-code';
import {
  deleteBackupState,
  deletePendingUpload,
  requireBackupState,
  resetBackupState,
  setCustomServerUrl,
  updateBackupState,
} from '@/services/database/repositories/backup-state';

// None of these uploads. Each leaves the state due, for `runBackup` or the scheduler.
const DUE_STATE = { failure: null, failureCount: 0, delayMs: 0 };

/**
 * Creates the backup if the server lacks it, and makes it this phone's. Any snapshots that it
 * already holds cause a conflict at the first upload.
 */
export function createBackup(client: BackupClient, credentials: Credentials): Promise<void> {
  return client.enqueue(async () => {
    await (await getApi(client, credentials)).createBackup();
    await client.storeCredentials(credentials);
    await client.database.write((transaction) =>
      resetBackupState(transaction, credentials.fingerprint),
    );
  });
}

/** Turning backup off keeps the code and the server's snapshots. */
export function setBackupEnabled(client: BackupClient, isEnabled: boolean): Promise<void> {
  return client.enqueue(() =>
    client.database.write((transaction) =>
      updateBackupState(transaction, { ...DUE_STATE, isEnabled }),
    ),
  );
}

/** Stores the credentials of the current backup state. Call it from a queued task. */
export async function adoptCredentials(
  client: BackupClient,
  credentials: Credentials,
): Promise<void> {
  await client.storeCredentials(credentials);
  await client.database.write((transaction) => updateBackupState(transaction, DUE_STATE));
}

/** Stores the code of a database that arrived without it. */
export function supplyMissingCode(client: BackupClient, credentials: Credentials): Promise<void> {
  return client.enqueue(async () => {
    const { codeFingerprint } = await client.database.read(requireBackupState);
    if (credentials.fingerprint !== codeFingerprint) {
      throw new BackupError('otherCode', 'credentials.fingerprint differs from codeFingerprint');
    }
    await adoptCredentials(client, credentials);
  });
}

/** Resolves a conflict in this phone's favour. The server retains the snapshot it replaces. */
export function keepPhoneData(client: BackupClient, credentials: Credentials): Promise<void> {
  return client.enqueue(async () => {
    const [newest] = await (await getApi(client, credentials)).listSnapshots();
    await client.database.write(async (transaction) => {
      await deletePendingUpload(transaction);
      await updateBackupState(transaction, {
        ...DUE_STATE,
        parentDigest: newest?.digest ?? null,
        isDiverged: true,
        uploadedChangeCount: null,
      });
    });
  });
}

export function deleteBackup(client: BackupClient, credentials: Credentials): Promise<void> {
  return client.enqueue(async () => {
    await (await getApi(client, credentials)).deleteBackup();
    await client.storeCredentials(null);
    await client.database.write(deleteBackupState);
  });
}

/**
 * The next attempt finds out whether the server at `url` holds the backup. It is queued, so that an
 * upload still on its way to the previous server is not counted as one to `url`.
 */
export function changeServerUrl(client: BackupClient, url: string | null): Promise<void> {
  return client.enqueue(() =>
    client.database.write(async (transaction) => {
      await setCustomServerUrl(transaction, url);
      await updateBackupState(transaction, { ...DUE_STATE, uploadedChangeCount: null });
    }),
  );
}
