import { setBackupEnabled } from '@/services/backup/enrollment';
import { startBackupScheduler } from '@/services/backup/scheduler';
import { createBackedUpPhone, createUsedPhone } from '@/test/backup-phone';
import { createErrorResponse } from '@/test/backup-server';
import { seedClosedTrip, seedList } from '@/test/seed';

const MINUTE_MS = 60_000;

let phone;
let scheduler;

async function startPhone(createPhone = createBackedUpPhone) {
  phone = await createPhone();
  phone.server.fetch.mockClear();
  jest.useFakeTimers({ doNotFake: ['performance'] });
  scheduler = startBackupScheduler(phone.client);
}

afterEach(() => {
  scheduler.stop();
  jest.useRealTimers();
});

async function advanceMinutes(minuteCount) {
  for (let index = 0; index < minuteCount; index += 1) {
    phone.clock.setTime(phone.clock.getTime() + MINUTE_MS);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
  }
}

const editList = () => seedList(phone.database, 'Party', ['Crisps']);
const closeTrip = () => seedClosedTrip(phone.database, { Milk: 100 });

test('makes no request while backup has never been on', async () => {
  await startPhone(createUsedPhone);

  await closeTrip();
  await advanceMinutes(60);

  expect(phone.server.fetch).not.toHaveBeenCalled();
});

test('makes no request after backup is turned off', async () => {
  await startPhone();
  await setBackupEnabled(phone.client, false);

  await closeTrip();
  await advanceMinutes(60);

  expect(phone.server.fetch).not.toHaveBeenCalled();
});

test('makes no request while nothing changes', async () => {
  await startPhone();

  await advanceMinutes(60);

  expect(phone.server.fetch).not.toHaveBeenCalled();
});

test('uploads as soon as a trip closes', async () => {
  await startPhone();

  await closeTrip();
  await advanceMinutes(1);

  expect(phone.server.getSnapshots()).toHaveLength(2);
});

test('uploads a burst of 100 edits once, after 15 minutes', async () => {
  await startPhone();
  for (let index = 0; index < 100; index += 1) await editList();

  await advanceMinutes(13);
  expect(phone.server.fetch).not.toHaveBeenCalled();

  await advanceMinutes(60);
  expect(phone.server.fetch).toHaveBeenCalledTimes(1);
});

test('retries a failed upload after 15 minutes', async () => {
  await startPhone();
  phone.server.interceptNextUpload(async () => createErrorResponse(503, 'service_unavailable'));

  await closeTrip();
  await advanceMinutes(13);
  expect(phone.server.fetch).toHaveBeenCalledTimes(1);

  await advanceMinutes(5);
  expect(await phone.getStatus()).toMatchObject({ failure: null, hasChanges: false });
});

test('waits out Retry-After, even when another trip closes', async () => {
  await startPhone();
  phone.server.interceptNextUpload(async () =>
    createErrorResponse(429, 'rate_limited', { 'Retry-After': '2400' }),
  );
  await closeTrip();
  await advanceMinutes(1);

  await closeTrip();
  await advanceMinutes(37);
  expect(phone.server.fetch).toHaveBeenCalledTimes(1);

  await advanceMinutes(5);
  expect(await phone.getStatus()).toMatchObject({ failure: null, hasChanges: false });
});

test('stops retrying once the shopper has to decide', async () => {
  await startPhone();
  phone.server.wipe();

  await closeTrip();
  await advanceMinutes(60);

  expect(phone.server.fetch).toHaveBeenCalledTimes(1);
});

test('uploads after the clock is set back', async () => {
  await startPhone();
  phone.clock.setTime('2026-01-01T12:00');

  await editList();
  await advanceMinutes(1);

  expect(phone.server.getSnapshots()).toHaveLength(2);
});
