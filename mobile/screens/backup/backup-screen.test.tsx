import { act, screen } from '@testing-library/react-native';

import { runBackup } from '@/services/backup/upload';
import {
  createBackedUpPhone,
  createPhone,
  createUsedPhone,
  restorePhone,
  TEST_CODE,
} from '@/test/backup-phone';
import { createErrorResponse } from '@/test/backup-server';
import { getField, press, submitText } from '@/test/render-app';
import { expectText, renderPhone } from '@/test/render-phone';
import { seedList } from '@/test/seed';

// Frozen timers would stall the seeding, which yields between steps.
beforeEach(() => jest.useRealTimers());

async function startSetUp(phone) {
  await renderPhone(phone);
  await press('Turn on backup');
  await press('Save a copy');
  await press("I've saved it");
  return phone.services.shareText.mock.calls[0][0];
}

describe('turning on', () => {
  test('uploads once the code is confirmed, and not before', async () => {
    const phone = await createUsedPhone();
    const code = await startSetUp(phone);
    expect(phone.server.fetch).not.toHaveBeenCalled();

    await submitText('Recovery code', code);

    await expectText('All backed up');
    expect(phone.server.getSnapshots()).toHaveLength(1);
  });

  test('refuses any other code', async () => {
    await startSetUp(await createUsedPhone());

    await submitText('Recovery code', TEST_CODE);

    await expectText("That isn't the code you were just shown");
  });

  test('keeps the typed code when the server is unreachable', async () => {
    const phone = await createUsedPhone();
    const code = await startSetUp(phone);
    phone.server.fetch.mockRejectedValueOnce(new TypeError('Network request failed'));

    await submitText('Recovery code', code);

    await expectText(/Couldn't reach the backup server/);
    expect(getField('Recovery code')).toHaveDisplayValue(code);
  });

  test('can be retried after a failed write', async () => {
    const phone = await createUsedPhone();
    const code = await startSetUp(phone);
    phone.driver.failNextWrite();
    await submitText('Recovery code', code);
    await expectText(/Couldn't save/);

    await press('Confirm and turn on');

    await expectText('All backed up');
  });

  test('first asks for an address in a build without a server', async () => {
    const phone = await createUsedPhone();
    phone.services.backupServer.defaultUrl = null;
    await renderPhone(phone);
    await press('Turn on backup');

    await submitText('Server address', 'home.test');

    await expectText('Your recovery code');
  });
});

describe('the server address', () => {
  async function editAddress(phone) {
    await renderPhone(phone);
    await press(/Server address/);
  }

  test('must use HTTPS', async () => {
    await editAddress(await createPhone());

    await submitText('Server address', 'http://home.test');

    await expectText('The address must start with https://');
  });

  test('stays in its field when the write fails', async () => {
    const phone = await createPhone();
    await editAddress(phone);
    phone.driver.failNextWrite();

    await submitText('Server address', 'home.test');

    await expectText("Couldn't save, try again");
    expect(getField('Server address')).toHaveDisplayValue('home.test');
  });

  test('is used by the next request', async () => {
    const phone = await createBackedUpPhone();
    await editAddress(phone);
    await submitText('Server address', 'home.test');

    await press('Back up now');

    await expectText('All backed up');
    expect(phone.server.fetch.mock.lastCall[0].url).toMatch(/^https:\/\/home\.test\/v1\//);
  });
});

describe('failures', () => {
  test.each([
    [413, '', /larger than this server accepts/],
    [429, 'rate_limited', /Next try: Today, 1:00/],
    [503, 'service_unavailable', /server is having trouble/],
    [507, 'backup_quota_exceeded', /Your space on the server is full/],
    [507, 'total_quota_exceeded', /The backup server is full/],
  ])('explains status %i %s', async (status, code, expectedText) => {
    const phone = await createBackedUpPhone();
    await seedList(phone.database, 'Party', []);
    phone.server.interceptNextUpload(async () =>
      createErrorResponse(status, code, { 'Retry-After': '3600' }),
    );
    await renderPhone(phone);

    await press('Back up now');

    await expectText(expectedText);
  });

  test.each([
    [2, 0],
    [3, 1],
  ])(
    'after %i failed attempts the Lists tab shows %i banners',
    async (attemptCount, bannerCount) => {
      const phone = await createBackedUpPhone();
      phone.server.fetch.mockRejectedValue(new TypeError('Network request failed'));
      for (let index = 0; index < attemptCount; index += 1) await runBackup(phone.client);

      await renderPhone(phone, '/');

      expect(screen.queryAllByText('Backup needs attention')).toHaveLength(bannerCount);
    },
  );

  test('says that the server was wiped, and backs up again', async () => {
    const phone = await createBackedUpPhone();
    phone.server.wipe();
    await renderPhone(phone);
    await press('Back up now');
    await expectText(/no longer on the server/);

    await press('Back up again');

    await expectText('All backed up');
  });

  test('asks for the code of data that came without it', async () => {
    const phone = await createBackedUpPhone();
    await phone.client.storeCredentials(null);
    await renderPhone(phone, '/');
    await act(() => jest.advanceTimersByTimeAsync(3000));
    await press(/Backup needs attention/);
    await press('Enter recovery code');

    await submitText('Recovery code', TEST_CODE);

    await expectText('All backed up');
  });

  test.each([
    [["Keep this phone's data"], 1],
    [['Use the backup', 'Restore'], 2],
  ])('resolves a conflict by %j', async (buttonNames, expectedListCount) => {
    const phone = await createBackedUpPhone();
    const otherPhone = await createPhone(phone.server);
    await restorePhone(otherPhone);
    await seedList(otherPhone.database, 'Other phone', []);
    await runBackup(otherPhone.client);
    await renderPhone(phone);
    await press('Back up now');
    await press('Choose which to keep');

    for (const name of buttonNames) await press(name);

    await expectText('All backed up');
    expect(phone.dumpData().lists).toHaveLength(expectedListCount);
  });
});

test('turning off keeps the backup on the server', async () => {
  const phone = await createBackedUpPhone();
  await renderPhone(phone);

  await press(/Turn off backup/);

  await expectText('Backup is off');
  expect(phone.server.getSnapshots()).toHaveLength(1);
});

test("deleting from the server keeps the phone's data", async () => {
  const phone = await createBackedUpPhone();
  const expectedData = phone.dumpData();
  await renderPhone(phone);

  await press(/Delete from the server/);
  await press('Delete');

  await expectText('Backup deleted from the server');
  expect(phone.server.getSnapshots()).toEqual([]);
  expect(phone.dumpData()).toEqual(expectedData);
});
