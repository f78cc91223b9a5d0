import { createBackupApi, type BackupApi } from '@/services/backup/api';
import { BackupError } from '@/services/backup/backup-error';
import { deriveCredentials, type Credentials } from '@/services/backup/recovery-code';
import { parseServerUrl } from '@/services/backup/server-url';
import type { Connection, Database } from '@/services/database/database';
import { getCustomServerUrl } from '@/services/database/repositories/backup-state';
import type { Services } from '@/services/services';
import { createTaskQueue, type EnqueueTask } from '@/services/task-queue';

const CODE_STORAGE_KEY = 'recovery-code';

type BackupServices = Pick<
  Services,
  'getTime' | 'secretStore' | 'cipher' | 'fetch' | 'backupServer'
>;

/** What every backup operation needs. There is one for each database. */
export type BackupClient = {
  database: Database;
  services: BackupServices;
  /** Keeps uploads, restores and changes of enrollment from overlapping. */
  enqueue: EnqueueTask;
  getStoredCredentials(): Promise<Credentials | null>;
  /** Null deletes the stored code. */
  storeCredentials(credentials: Credentials | null): Promise<void>;
};

export function createBackupClient(database: Database, services: BackupServices): BackupClient {
  let cachedCredentials: Credentials | null | undefined;
  return {
    database,
    services,
    enqueue: createTaskQueue(),
    async getStoredCredentials() {
      if (cachedCredentials === undefined) {
        const code = await services.secretStore.getItem(CODE_STORAGE_KEY);
        cachedCredentials ??= code === null ? null : deriveCredentials(code);
      }
      return cachedCredentials;
    },
    async storeCredentials(credentials) {
      if (credentials) await services.secretStore.setItem(CODE_STORAGE_KEY, credentials.code);
      else await services.secretStore.deleteItem(CODE_STORAGE_KEY);
      cachedCredentials = credentials;
    },
  };
}

/** Null if there is no address, or if it uses HTTP outside development. */
export async function getServerUrl(
  { services }: BackupClient,
  connection: Connection,
): Promise<string | null> {
  const { defaultUrl, isHttpAllowed } = services.backupServer;
  const url = (await getCustomServerUrl(connection)) ?? defaultUrl ?? '';
  const result = parseServerUrl(url, isHttpAllowed);
  return result.ok ? result.url : null;
}

export async function getApi(client: BackupClient, credentials: Credentials): Promise<BackupApi> {
  const url = await client.database.read((connection) => getServerUrl(client, connection));
  if (url === null) throw new BackupError('noServer', 'No valid server URL is configured');
  return createBackupApi(client.services.fetch, url, credentials.authToken);
}

/** The stored credentials, if they are those of the database's backup. */
export async function requireCredentials(
  client: BackupClient,
  codeFingerprint: string,
): Promise<Credentials> {
  const credentials = await client.getStoredCredentials();
  if (credentials?.fingerprint === codeFingerprint) return credentials;
  throw new BackupError('codeMissing', 'No stored code matches codeFingerprint');
}
