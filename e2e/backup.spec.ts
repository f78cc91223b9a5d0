import { createHash, randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';

import { createList, getButton, openTab } from './support/actions';
import { enterRecoveryCode, readTables, turnOnBackup } from './support/backup';
import { expect, test as base } from './support/test';
import { generateRecoveryCode } from '../mobile/services/backup/recovery-code';

const DEMO_BACKUP_URL = '/settings/backup?data=demo';

const test = base.extend({
  /** A second install, with storage of its own. */
  otherPage: async ({ browser }, runTest) => {
    const context = await browser.newContext();
    const page = await context.newPage();
    await page.routeWebSocket(/\/(hot|message)/, () => undefined);
    await runTest(page);
    await context.close();
  },
});

const waitForUpload = (page) =>
  page.waitForResponse((response) => response.request().method() === 'POST');

async function restoreWithCode(page, code) {
  await enterRecoveryCode(page, code);
  await getButton(page, 'Restore').click();
  await expect(page.getByText('Backup restored')).toBeVisible();
}

async function addListAndBackUp(page, listName) {
  await page.goto('/');
  await createList(page, listName, ['Crisps']);
  await page.goto('/settings/backup');
  await getButton(page, 'Back up now').click();
}

async function downloadFile(page, buttonName) {
  const download = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  return (await download).path();
}

test('a second, empty install restores every table with the code alone', async ({
  page,
  otherPage,
}) => {
  await page.goto(DEMO_BACKUP_URL);
  const code = await turnOnBackup(page);

  await restoreWithCode(otherPage, code.toLowerCase());

  const expectedTables = await readTables(page);
  expect(expectedTables.price_observations.length).toBeGreaterThan(500);
  expect(await readTables(otherPage)).toEqual(expectedTables);
});

test('the server stores no readable product name or amount', async ({ page, request }) => {
  await page.goto(DEMO_BACKUP_URL);
  const uploadPromise = waitForUpload(page);
  const code = await turnOnBackup(page);
  const upload = await uploadPromise;
  const { revision, digest } = await upload.json();
  const headers = await upload.request().allHeaders();

  const response = await request.get(`${upload.url().split('?')[0]}/${revision}`, {
    headers: { Authorization: headers.authorization },
  });

  const storedBytes = await response.body();
  expect(createHash('sha256').update(storedBytes).digest('hex')).toBe(digest);
  const { products, trips } = await readTables(page);
  // Shorter strings would turn up in random bytes by chance.
  const secrets = [
    ...products.map(({ name }) => `"${name}"`),
    ...trips.map((trip) => `,${trip.receipt_cents},`),
    code.replace(/\s/g, '').toLowerCase(),
  ].filter((text) => text.length >= 6);
  const visibleText = storedBytes.toString('latin1') + JSON.stringify(headers) + upload.url();
  expect(secrets.length).toBeGreaterThan(50);
  expect(secrets.filter((text) => visibleText.includes(text))).toEqual([]);
  for (let offset = 0; offset < 32; offset += 1) {
    expect(() => gunzipSync(storedBytes.subarray(offset))).toThrow();
  }
});

test("one code cannot reach another's backup", async ({ page, otherPage }) => {
  await page.goto(DEMO_BACKUP_URL);
  await turnOnBackup(page);

  await enterRecoveryCode(otherPage, generateRecoveryCode(randomBytes));

  await expect(otherPage.getByText(/no backup for that code/)).toBeVisible();
});

test('with backup off, no request leaves the app', async ({ page, baseURL }) => {
  const urls = [];
  page.on('request', (request) => urls.push(request.url()));
  await page.clock.install();
  await page.goto('/?data=demo');
  await createList(page, 'Party', ['Crisps']);
  await page.clock.fastForward('20:00');
  await page.goto('/settings/backup');
  await downloadFile(page, /^Export everything/);
  await page.clock.fastForward('20:00');
  await getButton(page, 'Back').click();
  await openTab(page, 'History');

  expect(urls.filter((url) => !url.includes(baseURL) || url.includes('/v1/'))).toEqual([]);
});

test('an upload whose response is lost is stored once', async ({ page }) => {
  await page.goto(DEMO_BACKUP_URL);
  await turnOnBackup(page);
  await page.route(
    '**/v1/backup/snapshots?*',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await addListAndBackUp(page, 'Party');
  await expect(page.getByText(/Couldn't reach the backup server/).last()).toBeVisible();

  const retry = waitForUpload(page);
  await getButton(page, 'Back up now').click();

  expect((await retry).status()).toBe(200);
  await expect(page.getByText('All backed up')).toBeVisible();
});

test('a stale phone asks which to keep, and the other stays restorable', async ({
  page,
  otherPage,
}) => {
  await page.goto(DEMO_BACKUP_URL);
  await restoreWithCode(otherPage, await turnOnBackup(page));
  await addListAndBackUp(otherPage, 'On the new phone');
  await expect(otherPage.getByText('All backed up')).toBeVisible();
  await addListAndBackUp(page, 'On the old phone');

  await getButton(page, 'Choose which to keep').click();
  await getButton(page, "Keep this phone's data").click();
  await expect(page.getByText('All backed up')).toBeVisible();

  await getButton(page, /^Restore a backup/).click();
  await getButton(page, /Replaced by/).click();
  await getButton(page, 'Restore').click();
  await expect(page.getByText('Backup restored')).toBeVisible();
  expect(await readTables(page)).toEqual(await readTables(otherPage));
});

test('a phone whose backup was deleted says so, and backs up again', async ({
  page,
  otherPage,
}) => {
  await page.goto(DEMO_BACKUP_URL);
  await restoreWithCode(otherPage, await turnOnBackup(page));
  await getButton(otherPage, /^Delete from the server/).click();
  await getButton(otherPage, 'Delete').click();
  await expect(otherPage.getByText('Backup deleted from the server')).toBeVisible();

  await getButton(page, 'Back up now').click();
  await expect(page.getByText(/no longer on the server/).last()).toBeVisible();
  await getButton(page, 'Back up again').click();

  await expect(page.getByText('All backed up')).toBeVisible();
});

test('an exported file imports into another install, and the import can be undone', async ({
  page,
  otherPage,
}) => {
  await page.goto(DEMO_BACKUP_URL);
  const filePath = await downloadFile(page, /^Export everything/);
  await otherPage.goto('/settings/backup');
  const fileChooser = otherPage.waitForEvent('filechooser');
  await getButton(otherPage, /^Import a file/).click();
  const emptyTables = await readTables(otherPage);

  await (await fileChooser).setFiles(filePath);
  await getButton(otherPage, 'Import').click();
  await expect(otherPage.getByText('File imported')).toBeVisible();
  expect(await readTables(otherPage)).toEqual(await readTables(page));

  await getButton(otherPage, /^Undo restore/).click();
  await getButton(otherPage, 'Undo').click();
  await expect(otherPage.getByText('Restore undone')).toBeVisible();
  expect(await readTables(otherPage)).toEqual(emptyTables);
});

test('purchases download as CSV', async ({ page }) => {
  await page.goto(DEMO_BACKUP_URL);

  const csv = await readFile(await downloadFile(page, /^Export purchases/), 'utf8');

  expect(csv).toMatch(/^\ufeffDate,Product,.*\r\n\d{4}-\d\d-\d\d \d\d:\d\d,/);
});
