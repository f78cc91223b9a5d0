import noop from 'lodash/noop';

import { createBackup } from '@/services/backup/enrollment';
import { deriveCredentials } from '@/services/backup/recovery-code';
import { importExport, undoRestore, validateExport } from '@/services/backup/restore';
import { runBackup } from '@/services/backup/upload';
import {
  createBackedUpPhone,
  createPhone,
  OTHER_TEST_CODE,
  prepareRestore,
  restorePhone,
} from '@/test/backup-phone';
import { seedList } from '@/test/seed';

let sourcePhone;
let phone;
let server;
beforeEach(async () => {
  sourcePhone = await createBackedUpPhone();
  server = sourcePhone.server;
  phone = await createPhone(server);
  await seedList(phone.database, 'Only here', ['Tea']);
});

async function expectRefusal(kind, options) {
  const expectedTables = phone.driver.dumpTables();
  await expect(restorePhone(phone, options)).rejects.toMatchObject({ kind });
  expect(phone.driver.dumpTables()).toEqual(expectedTables);
}

test('gives an empty install every table with the code alone', async () => {
  const emptyPhone = await createPhone(server);

  await restorePhone(emptyPhone);

  expect(emptyPhone.dumpData()).toEqual(sourcePhone.dumpData());
  expect(await emptyPhone.getStatus()).toMatchObject({ mode: 'enabled', hasChanges: false });
});

test('refuses a wrong code, and creates no backup for it', async () => {
  server.fetch.mockClear();

  await expectRefusal('wrongCode', { code: OTHER_TEST_CODE });

  expect(server.fetch.mock.calls.map(([request]) => request.method)).toEqual(['GET']);
});

test('refuses a backup that holds nothing yet', async () => {
  await createBackup((await createPhone(server)).client, deriveCredentials(OTHER_TEST_CODE));

  await expectRefusal('backupEmpty', { code: OTHER_TEST_CODE });
});

test.each([0, 1, 12, 100, -1])('refuses a snapshot truncated at byte %i', async (endIndex) => {
  const [snapshot] = server.getSnapshots();
  snapshot.ciphertext = snapshot.ciphertext.slice(0, endIndex);

  await expectRefusal('damaged');
});

test.each([0, 1, 100, -1])('refuses a snapshot altered at byte %i', async (index) => {
  const [{ ciphertext }] = server.getSnapshots();
  ciphertext[(index + ciphertext.length) % ciphertext.length] ^= 1;

  await expectRefusal('damaged');
});

test('refuses a snapshot of a newer format', async () => {
  server.getSnapshots()[0].ciphertext[0] = 2;

  await expectRefusal('newerFormat');
});

test('changes neither data nor code when any write fails in mid-restore', async () => {
  const restore = await prepareRestore(phone);
  const expectedTables = phone.driver.dumpTables();

  let skippedCount = 0;
  for (; ; skippedCount += 1) {
    phone.driver.failNextWrite(skippedCount);
    const error = await restore().catch((reason) => reason);
    if (!error) break;
    expect(phone.driver.dumpTables()).toEqual(expectedTables);
    expect(await phone.client.getStoredCredentials()).toBeNull();
  }

  expect(skippedCount).toBeGreaterThan(20);
  expect(phone.dumpData()).toEqual(sourcePhone.dumpData());
});

test('keeps the restored data and asks for the code if it cannot be stored', async () => {
  jest.spyOn(phone.services.secretStore, 'setItem').mockRejectedValue(new Error('Keystore error'));

  await restorePhone(phone);

  expect(phone.dumpData()).toEqual(sourcePhone.dumpData());
  expect((await phone.getStatus()).mode).toBe('codeMissing');
});

test('uploads a restored earlier snapshot, and has the server retain the one it replaces', async () => {
  const expectedData = sourcePhone.dumpData();
  await seedList(sourcePhone.database, 'Mistake', []);
  await runBackup(sourcePhone.client);

  await restorePhone(sourcePhone, { index: 1 });
  await runBackup(sourcePhone.client);

  expect(sourcePhone.dumpData()).toEqual(expectedData);
  expect(server.getSnapshots().map((snapshot) => snapshot.replaced_by_conflict)).toEqual([
    false,
    true,
    false,
  ]);
});

test('undoes a restore, and keeps later edits for a redo', async () => {
  const dataBeforeRestore = phone.dumpData();
  await restorePhone(phone);
  await seedList(phone.database, 'After restore', []);
  const dataBeforeUndo = phone.dumpData();

  await undoRestore(phone.client, noop);
  expect(phone.dumpData()).toEqual(dataBeforeRestore);

  await undoRestore(phone.client, noop);
  expect(phone.dumpData()).toEqual(dataBeforeUndo);
});

test("asks before an undone restore overwrites another phone's backup", async () => {
  await restorePhone(phone);
  await undoRestore(phone.client, noop);

  await runBackup(phone.client);

  expect((await phone.getStatus()).failure).toBe('conflict');
  expect(server.getSnapshots()).toHaveLength(1);
});

test('has the server retain the snapshot that an imported file replaces', async () => {
  const data = await validateExport(
    sourcePhone.client,
    Buffer.from(await phone.exportJson()),
    noop,
  );
  await importExport(sourcePhone.client, data, noop);

  await runBackup(sourcePhone.client);

  expect(server.getSnapshots()[1].replaced_by_conflict).toBe(true);
});

test('reports progress that only rises, up to 1', async () => {
  const data = await validateExport(
    phone.client,
    Buffer.from(await sourcePhone.exportJson()),
    noop,
  );
  const fractions = [];

  await importExport(phone.client, data, (fraction) => fractions.push(fraction));

  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});
