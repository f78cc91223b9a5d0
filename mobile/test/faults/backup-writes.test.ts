import noop from 'lodash/noop';

import * as enrollment from '@/services/backup/enrollment';
import { deriveCredentials } from '@/services/backup/recovery-code';
import { importExport, undoRestore, validateExport } from '@/services/backup/restore';
import { runBackup } from '@/services/backup/upload';
import {
  createBackedUpPhone,
  createPhone,
  prepareRestore,
  restorePhone,
  TEST_CODE,
} from '@/test/backup-phone';
import { runWithFailure } from '@/test/faults/intercept-statements';
import { seedList } from '@/test/seed';

const credentials = deriveCredentials(TEST_CODE);

/** A phone with an undo copy, and a change that is not uploaded yet. */
async function createChangedPhone() {
  const phone = await createBackedUpPhone();
  await restorePhone(phone);
  await seedList(phone.database, 'Party', ['Crisps']);
  return phone;
}

async function readBackedUpData(server) {
  const newPhone = await createPhone(server);
  await restorePhone(newPhone);
  return newPhone.dumpData();
}

async function prepareImport(phone) {
  const json = await (await createBackedUpPhone()).exportJson();
  const data = await validateExport(phone.client, Buffer.from(json), noop);
  return () => importExport(phone.client, data, noop);
}

const bindClient =
  (operation, argument) =>
  async ({ client }) =>
  () =>
    operation(client, argument);

test.each([
  ['createBackup', bindClient(enrollment.createBackup, credentials)],
  ['setBackupEnabled', bindClient(enrollment.setBackupEnabled, false)],
  ['supplyMissingCode', bindClient(enrollment.supplyMissingCode, credentials)],
  ['keepPhoneData', bindClient(enrollment.keepPhoneData, credentials)],
  ['deleteBackup', bindClient(enrollment.deleteBackup, credentials)],
  ['changeServerUrl', bindClient(enrollment.changeServerUrl, 'https://home.test')],
  ['undoRestore', bindClient(undoRestore, noop)],
  ['importExport', prepareImport],
  ['restoreSnapshot', prepareRestore],
])('%s changes no table when any of its statements fails', async (_, prepare) => {
  const phone = await createChangedPhone();
  const operation = await prepare(phone);
  const initialTables = phone.driver.dumpTables();

  const failedStatements = [];
  for (;;) {
    const result = await runWithFailure(phone.driver, failedStatements.length, operation);
    if (!result.isRejected) break;
    failedStatements.push(result.failedSql);
    expect(phone.driver.dumpTables()).toEqual(initialTables);
  }

  expect(failedStatements.at(-1)).toBe('COMMIT');
});

test('the upload after one with any failed statement succeeds without a conflict', async () => {
  const failedStatements = [];
  for (;;) {
    const phone = await createBackedUpPhone();
    await seedList(phone.database, 'Party', ['Crisps']);
    const expectedData = phone.dumpData();
    const upload = () => runBackup(phone.client);
    const { failedSql } = await runWithFailure(phone.driver, failedStatements.length, upload);
    if (failedSql === null) break;
    failedStatements.push(failedSql);

    await upload();

    expect(await phone.getStatus()).toMatchObject({ failure: null, hasChanges: false });
    expect(phone.dumpData()).toEqual(expectedData);
    expect(await readBackedUpData(phone.server)).toEqual(expectedData);
  }

  expect(failedStatements.at(-1)).toBe('COMMIT');
});
