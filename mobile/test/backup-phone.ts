import noop from 'lodash/noop';
import omit from 'lodash/omit';

import { createBackupClient } from '@/services/backup/backup-client';
import { createBackup } from '@/services/backup/enrollment';
import { createExportFile } from '@/services/backup/read-export';
import { deriveCredentials, generateRecoveryCode } from '@/services/backup/recovery-code';
import { listRestorableSnapshots, loadSnapshot, restoreSnapshot } from '@/services/backup/restore';
import { getBackupStatus } from '@/services/backup/status';
import { runBackup } from '@/services/backup/upload';
import { createTestBackupServer } from '@/test/backup-server';
import { seedClosedTrip, seedList } from '@/test/seed';
import { createTestDatabase } from '@/test/test-database';
import { createTestServices } from '@/test/test-services';

/** The tables that describe an installation rather than the shopper's data. */
export const INSTALLATION_TABLES = ['backup_server', 'backup_state', 'pending_upload', 'undo_copy'];

/** The secret of fixtures/snapshot-v1.bin. */
export const TEST_SECRET = Uint8Array.from({ length: 16 }, (_, index) => index);
export const TEST_CODE = generateRecoveryCode(() => TEST_SECRET);
export const OTHER_TEST_CODE = generateRecoveryCode((byteCount) => new Uint8Array(byteCount));

/** A fresh install that talks to `server`. */
export async function createPhone(server = createTestBackupServer()) {
  const storage = await createTestDatabase();
  const services = { ...createTestServices(storage, 'en-US'), fetch: server.fetch };
  const client = createBackupClient(storage.database, services);
  return {
    ...storage,
    storage,
    server,
    services,
    client,
    dumpData: () => omit(storage.driver.dumpTables(), INSTALLATION_TABLES),
    getStatus: () => storage.database.read((connection) => getBackupStatus(client, connection)),
    exportJson: async () =>
      Buffer.from(await createExportFile(storage.database, storage.clock.getTime())).toString(),
  };
}

export type TestPhone = Awaited<ReturnType<typeof createPhone>>;

/** A phone with a list and a closed trip, and backup off. */
export async function createUsedPhone(server = createTestBackupServer()): Promise<TestPhone> {
  const phone = await createPhone(server);
  await seedList(phone.database, 'Weekly shop', ['2 l Milk', 'Crème fraîche']);
  await seedClosedTrip(phone.database, { '2 l Milk': 249, '250 g Spinach': 189 });
  return phone;
}

/** A used phone that has uploaded once under `TEST_CODE`. */
export async function createBackedUpPhone(server = createTestBackupServer()): Promise<TestPhone> {
  const phone = await createUsedPhone(server);
  await createBackup(phone.client, deriveCredentials(TEST_CODE));
  await runBackup(phone.client);
  return phone;
}

/** Loads the snapshot at `index`, counted from the newest, and returns the step that restores it. */
export async function prepareRestore({ client }: TestPhone, { code = TEST_CODE, index = 0 } = {}) {
  const credentials = deriveCredentials(code);
  const snapshot = (await listRestorableSnapshots(client, credentials))[index];
  const data = await loadSnapshot(client, { credentials, snapshot }, noop);
  return () => restoreSnapshot(client, { credentials, snapshot, data }, noop);
}

export async function restorePhone(phone: TestPhone, options = {}): Promise<void> {
  const restore = await prepareRestore(phone, options);
  await restore();
}
