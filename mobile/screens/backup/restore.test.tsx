import { deriveCredentials } from '@/services/backup/recovery-code';
import { runBackup } from '@/services/backup/upload';
import {
  createBackedUpPhone,
  createPhone,
  createUsedPhone,
  OTHER_TEST_CODE,
  TEST_CODE,
} from '@/test/backup-phone';
import { press, submitText } from '@/test/render-app';
import { expectText, renderPhone } from '@/test/render-phone';
import { seedList } from '@/test/seed';

// Frozen timers would stall the seeding, which yields between steps.
beforeEach(() => jest.useRealTimers());

function offerFile(phone, text, byteCount = text.length) {
  const readBytes = jest.fn(async () => new Uint8Array(Buffer.from(text)));
  phone.services.pickFile.mockResolvedValue({ byteCount, readBytes });
  return readBytes;
}

describe('restoring', () => {
  test('is offered on a fresh install, and shows what the backup holds first', async () => {
    const oldPhone = await createBackedUpPhone();
    const phone = await createPhone(oldPhone.server);
    await renderPhone(phone, '/');
    await press('Restore a backup');
    await press('Restore with a code');
    await submitText('Recovery code', TEST_CODE);
    await expectText('3 products · Last trip Mon 11 Jan');
    expect(phone.dumpData().products).toEqual([]);

    await press('Restore');

    await expectText('Backup restored');
    expect(phone.dumpData()).toEqual(oldPhone.dumpData());
  });

  test('needs no typing when the code outlived a reinstall', async () => {
    const oldPhone = await createBackedUpPhone();
    const phone = await createPhone(oldPhone.server);
    await phone.client.storeCredentials(deriveCredentials(TEST_CODE));
    await renderPhone(phone);

    await press('Restore my backup');
    await press('Restore');

    await expectText('Backup restored');
    expect(phone.dumpData()).toEqual(oldPhone.dumpData());
  });

  test('explains a code that has no backup', async () => {
    await renderPhone(await createPhone());
    await press('Restore with a code');

    await submitText('Recovery code', OTHER_TEST_CODE);

    await expectText(/no backup for that code/);
  });

  test('takes an earlier backup, and can be undone', async () => {
    const phone = await createBackedUpPhone();
    await seedList(phone.database, 'Party', []);
    await runBackup(phone.client);
    await renderPhone(phone);
    await press(/Restore a backup/);
    await press(/9:00/);
    await press('Restore');
    await expectText('Backup restored');
    expect(phone.dumpData().lists).toHaveLength(1);

    await press(/Undo restore/);
    await press('Undo');

    await expectText('Restore undone');
    expect(phone.dumpData().lists).toHaveLength(2);
  });

  test('says that nothing changed when a write fails', async () => {
    const phone = await createBackedUpPhone();
    await renderPhone(phone);
    await press(/Restore a backup/);
    await expectText('Restore this backup?');
    phone.driver.failNextWrite(15);

    await press('Restore');

    await expectText(/Couldn't save.*haven't changed/s);
  });
});

describe('files', () => {
  test('exports everything without a request', async () => {
    const phone = await createUsedPhone();
    await renderPhone(phone);

    await press(/Export everything/);

    const [{ name, bytes }] = phone.services.shareFile.mock.lastCall;
    expect(name).toBe('tillcast-export-2027-01-11.json');
    expect(JSON.parse(Buffer.from(bytes).toString()).tables.trip_items.rows).toHaveLength(2);
    expect(phone.server.fetch).not.toHaveBeenCalled();
  });

  test('names the invalid value in a file', async () => {
    const phone = await createUsedPhone();
    offerFile(phone, (await phone.exportJson()).replace('"dairy"', '"cows"'));
    await renderPhone(phone);

    await press(/Import a file/);

    await expectText(/The first problem is in products, row 1, category/);
  });

  test('refuses an oversized file without reading it', async () => {
    const phone = await createPhone();
    const readBytes = offerFile(phone, '', 50_000_001);
    await renderPhone(phone);

    await press(/Import a file/);

    await expectText(/more than the 50 MB/);
    expect(readBytes).not.toHaveBeenCalled();
  });

  test('reports a failure to share purchases', async () => {
    const phone = await createUsedPhone();
    phone.services.shareFile.mockRejectedValue(new Error('No space left'));
    await renderPhone(phone);

    await press(/Export purchases/);

    await expectText("Couldn't export, try again");
  });
});
