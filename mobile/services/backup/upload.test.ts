import { createBackupClient } from '@/services/backup/backup-client';
import {
  createBackup,
  deleteBackup,
  keepPhoneData,
  setBackupEnabled,
  supplyMissingCode,
} from '@/services/backup/enrollment';
import { deriveCredentials } from '@/services/backup/recovery-code';
import { runBackup } from '@/services/backup/upload';
import {
  createBackedUpPhone,
  createPhone,
  createUsedPhone,
  OTHER_TEST_CODE,
  restorePhone,
  TEST_CODE,
} from '@/test/backup-phone';
import { createErrorResponse } from '@/test/backup-server';
import { seedList } from '@/test/seed';

const credentials = deriveCredentials(TEST_CODE);

let phone;
let server;
beforeEach(async () => {
  phone = await createBackedUpPhone();
  server = phone.server;
});
afterEach(() => jest.useRealTimers());

async function changeAndBackUp(target = phone, listName = 'Party') {
  await seedList(target.database, listName, ['Crisps']);
  await runBackup(target.client);
  return (await target.getStatus()).failure;
}

async function readServerData(options) {
  const reader = await createPhone(server);
  await restorePhone(reader, options);
  return reader.dumpData();
}

test('uploads nothing when nothing changed', async () => {
  await runBackup(phone.client);

  expect(server.getSnapshots()).toHaveLength(1);
  expect(await phone.getStatus()).toMatchObject({ hasChanges: false, failure: null });
});

test('counts a change made during an upload as not yet uploaded', async () => {
  server.interceptNextUpload(async (request, handle) => {
    await seedList(phone.database, 'Late', []);
    return handle(request);
  });

  await changeAndBackUp();

  expect((await phone.getStatus()).hasChanges).toBe(true);
});

test('retries an upload that was cut short with identical bytes, also after a restart', async () => {
  let firstBody;
  server.interceptNextUpload(async (request) => {
    firstBody = new Uint8Array(await request.arrayBuffer());
    throw new TypeError('Network request failed');
  });
  expect(await changeAndBackUp()).toBe('network');

  await runBackup(createBackupClient(phone.database, phone.services));

  expect(server.getSnapshots()[0].ciphertext).toEqual(firstBody);
  expect((await phone.getStatus()).failure).toBeNull();
});

test('sees no conflict after a lost response followed by more changes', async () => {
  server.interceptNextUpload(async (request, handle) => {
    await handle(request);
    throw new TypeError('Network request failed');
  });
  await changeAndBackUp();

  expect(await changeAndBackUp(phone, 'Picnic')).toBeNull();

  expect(server.getSnapshots()).toHaveLength(3);
  expect(await readServerData()).toEqual(phone.dumpData());
});

test('times out a request that gets no response', async () => {
  jest.useFakeTimers({ doNotFake: ['performance'] });
  server.interceptNextUpload(
    (request) => new Promise((_, reject) => request.signal.addEventListener('abort', reject)),
  );

  const failure = changeAndBackUp();
  await jest.advanceTimersByTimeAsync(121_000);

  expect(await failure).toBe('network');
});

test.each([
  ['uploadTooLarge', () => new Response('Content Too Large', { status: 413 })],
  ['rateLimited', () => createErrorResponse(429, 'rate_limited', { 'Retry-After': '60' })],
  ['serverUnavailable', () => createErrorResponse(503, 'service_unavailable')],
  ['serverUnavailable', () => new Response('<h1>Bad Gateway</h1>', { status: 502 })],
  ['backupFull', () => createErrorResponse(507, 'backup_quota_exceeded')],
  ['serverFull', () => createErrorResponse(507, 'total_quota_exceeded')],
  ['unexpectedResponse', () => new Response('Not Found', { status: 404 })],
  ['unexpectedResponse', () => new Response('<h1>Sign in to Wi-Fi</h1>')],
  ['unexpectedResponse', () => Response.json({ ok: true })],
])('records %s, and loses nothing by the next attempt', async (expectedFailure, createResponse) => {
  server.interceptNextUpload(async () => createResponse());

  expect(await changeAndBackUp()).toBe(expectedFailure);
  await runBackup(phone.client);

  expect(await readServerData()).toEqual(phone.dumpData());
});

test('reports a wiped server, and recreates the backup only when asked', async () => {
  server.wipe();

  expect(await changeAndBackUp()).toBe('backupMissing');
  expect(server.getSnapshots()).toEqual([]);

  await createBackup(phone.client, credentials);
  await runBackup(phone.client);
  expect(await readServerData()).toEqual(phone.dumpData());
});

test('notices a wiped server with nothing to upload', async () => {
  server.wipe();

  await runBackup(phone.client);

  expect((await phone.getStatus()).failure).toBe('backupMissing');
});

describe('a stale phone', () => {
  let otherPhone;
  beforeEach(async () => {
    otherPhone = await createPhone(server);
    await restorePhone(otherPhone);
    await changeAndBackUp(otherPhone, 'Other phone');
  });

  test('cannot overwrite a newer backup', async () => {
    expect(await changeAndBackUp()).toBe('conflict');

    expect(await readServerData()).toEqual(otherPhone.dumpData());
  });

  test('can keep its data, and the other stays restorable', async () => {
    await changeAndBackUp();

    await keepPhoneData(phone.client, credentials);
    await runBackup(phone.client);

    expect(await readServerData()).toEqual(phone.dumpData());
    expect(await readServerData({ index: 1 })).toEqual(otherPhone.dumpData());
    expect(server.getSnapshots()[1].replaced_by_conflict).toBe(true);
  });

  test('can take the backup and carry on', async () => {
    await changeAndBackUp();

    await restorePhone(phone);

    expect(phone.dumpData()).toEqual(otherPhone.dumpData());
    expect(await changeAndBackUp()).toBeNull();
  });
});

test('never uploads from an empty phone', async () => {
  const emptyPhone = await createPhone(server);
  await createBackup(emptyPhone.client, credentials);

  await keepPhoneData(emptyPhone.client, credentials);
  await runBackup(emptyPhone.client);

  expect(server.getSnapshots()).toHaveLength(1);
});

test('makes no request with a code that outlived its data', async () => {
  const reinstalledPhone = await createUsedPhone();
  await reinstalledPhone.client.storeCredentials(credentials);

  await runBackup(reinstalledPhone.client);

  expect((await reinstalledPhone.getStatus()).mode).toBe('codeFound');
  expect(reinstalledPhone.server.fetch).not.toHaveBeenCalled();
});

test("accepts only the data's own code when it is missing", async () => {
  await phone.client.storeCredentials(null);
  expect(await changeAndBackUp()).toBe('codeMissing');

  const result = supplyMissingCode(phone.client, deriveCredentials(OTHER_TEST_CODE));

  await expect(result).rejects.toMatchObject({ kind: 'otherCode' });
  expect((await phone.getStatus()).mode).toBe('codeMissing');
});

test('uploads what changed while backup was off once it is on again', async () => {
  await setBackupEnabled(phone.client, false);
  await changeAndBackUp();
  expect(server.getSnapshots()).toHaveLength(1);

  await setBackupEnabled(phone.client, true);
  await runBackup(phone.client);

  expect(await readServerData()).toEqual(phone.dumpData());
});

test('keeps the code if the server could not delete the backup', async () => {
  server.fetch.mockRejectedValueOnce(new TypeError('Network request failed'));

  await expect(deleteBackup(phone.client, credentials)).rejects.toMatchObject({ kind: 'network' });

  expect((await phone.getStatus()).mode).toBe('enabled');
});

test("sends nothing to a build's HTTP address outside development", async () => {
  phone.services.backupServer.defaultUrl = 'http://backup.test';
  server.fetch.mockClear();

  expect(await changeAndBackUp()).toBe('noServer');
  expect(server.fetch).not.toHaveBeenCalled();
});
