import noop from 'lodash/noop';

import { changeServerUrl, keepPhoneData } from '@/services/backup/enrollment';
import { deriveCredentials } from '@/services/backup/recovery-code';
import { importExport, undoRestore, validateExport } from '@/services/backup/restore';
import { runBackup } from '@/services/backup/upload';
import { addPastReceipt } from '@/services/database/repositories/closing';
import {
  createBackedUpPhone,
  createPhone,
  createUsedPhone,
  restorePhone,
  TEST_CODE,
} from '@/test/backup-phone';
import { seedList } from '@/test/seed';

async function importFrom(sourcePhone, { client }) {
  const data = await validateExport(client, Buffer.from(await sourcePhone.exportJson()), noop);
  await importExport(client, data, noop);
}

/** A phone with data of its own and backup off, and another phone whose backup it can restore. */
async function createTwoPhones() {
  const otherPhone = await createBackedUpPhone();
  return { phone: await createUsedPhone(otherPhone.server), otherPhone };
}

describe('undo after two replacements', () => {
  test('returns the data that the first replaced, if nothing changed in between', async () => {
    const { phone } = await createTwoPhones();
    const expectedData = phone.dumpData();
    await importFrom(await createPhone(), phone);
    await restorePhone(phone);

    await undoRestore(phone.client, noop);

    expect(phone.dumpData()).toEqual(expectedData);
  });

  test('returns the changes made in between', async () => {
    const { phone } = await createTwoPhones();
    await restorePhone(phone);
    await seedList(phone.database, 'Party', []);
    const expectedData = phone.dumpData();
    await restorePhone(phone);

    await undoRestore(phone.client, noop);

    expect(phone.dumpData()).toEqual(expectedData);
  });

  test("returns the first one's data on a phone that was empty", async () => {
    const otherPhone = await createBackedUpPhone();
    const phone = await createPhone(otherPhone.server);
    await restorePhone(phone);
    await importFrom(await createUsedPhone(), phone);

    await undoRestore(phone.client, noop);

    expect(phone.dumpData()).toEqual(otherPhone.dumpData());
  });

  test('returns the changes that a redo brought back', async () => {
    const { phone } = await createTwoPhones();
    await restorePhone(phone);
    await seedList(phone.database, 'Party', []);
    const expectedData = phone.dumpData();
    await undoRestore(phone.client, noop);
    await undoRestore(phone.client, noop);
    await restorePhone(phone);

    await undoRestore(phone.client, noop);

    expect(phone.dumpData()).toEqual(expectedData);
  });
});

describe('data that never belonged to the backup is not uploaded without a question', () => {
  async function expectConflictAfterUndo({ client, getStatus }) {
    await undoRestore(client, noop);
    await runBackup(client);
    expect((await getStatus()).failure).toBe('conflict');
  }

  test('after an import and then a restore', async () => {
    const { phone } = await createTwoPhones();
    await importFrom(await createUsedPhone(), phone);
    await restorePhone(phone);

    await expectConflictAfterUndo(phone);
  });

  test('after an undo, a redo and a resolved conflict', async () => {
    const { phone } = await createTwoPhones();
    await restorePhone(phone);
    await undoRestore(phone.client, noop);
    await undoRestore(phone.client, noop);
    await keepPhoneData(phone.client, deriveCredentials(TEST_CODE));
    await runBackup(phone.client);

    await expectConflictAfterUndo(phone);
  });
});

test('an upload to the old server does not count for a new address', async () => {
  const phone = await createBackedUpPhone();
  await seedList(phone.database, 'Party', []);
  let addressChange;
  phone.server.interceptNextUpload((request, handle) => {
    addressChange = changeServerUrl(phone.client, 'https://home.test');
    return handle(request);
  });

  await runBackup(phone.client);
  await addressChange;

  expect(await phone.getStatus()).toMatchObject({
    serverUrl: 'https://home.test',
    hasChanges: true,
  });
});

test('the largest price times the largest quantity leaves the data restorable', async () => {
  const [phone, newPhone] = [await createPhone(), await createPhone()];
  const typedPrice = { cents: 100_000_000, perQuantity: 0.001 };
  await phone.database.write((transaction) =>
    addPastReceipt(transaction, {
      closedAt: transaction.now,
      receiptCents: 100,
      adjustmentCents: 0,
      isInferenceAccepted: true,
      items: [{ id: 'new', name: 'Saffron', quantity: 100_000, typedPrice }],
    }),
  );

  await importFrom(phone, newPhone);

  expect(newPhone.dumpData()).toEqual(phone.dumpData());
});
