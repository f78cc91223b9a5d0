import { readFile } from 'node:fs/promises';

import type { Page, Route } from '@playwright/test';

import { test } from './fixtures';
import { pressButtons, scrollDown } from './scene-actions';
import { getButton, getField } from '../support/actions';
import { turnOnBackup } from '../support/backup';

const BACKUP_ROUTE = '/settings/backup';
const API_URL = /\/v1\/backup/;

const refuse =
  (status: number, code: string) =>
  (route: Route): Promise<void> =>
    route.fulfill({ status, json: { code } });

async function importFile(page: Page, buffer: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButtons(page, /Import a file/);
  await (await fileChooser).setFiles({ name: 'export.json', mimeType: 'application/json', buffer });
}

test('backup on a fresh install', async ({ page, openApp, capture }) => {
  await openApp('empty', { route: BACKUP_ROUTE });
  await capture('backup-empty');
  await pressButtons(page, /Server address/);
  await capture('backup-server');
  await getField(page, 'Server address').fill('my server');
  await pressButtons(page, 'Save');
  await capture('backup-server-invalid');
  await pressButtons(page, 'Dismiss', 'Discard', 'Restore with a code');
  await capture('backup-enter-code');
  await getField(page, 'Recovery code').fill('62WW 80X7 50FD 76Q4 QC3J J7AZ ES4M ZX9U');
  await pressButtons(page, 'Continue');
  await page.getByText(/no backup for that code/).waitFor();
  await capture('backup-enter-code-unknown');
});

test('backup set-up', async ({ page, openApp, capture }) => {
  await openApp('extreme', { route: BACKUP_ROUTE });
  await capture('backup-off');
  await pressButtons(page, 'Turn on backup');
  await capture('backup-set-up-code');
  const code = await page.getByRole('img', { name: /^Recovery code/ }).innerText();
  await pressButtons(page, /^I.ve saved it/);
  await getField(page, 'Recovery code').fill('62WW 80X7');
  await pressButtons(page, 'Confirm and turn on');
  await capture('backup-set-up-invalid');
  await getField(page, 'Recovery code').fill(code.replace(/\s+/g, ' '));
  await capture('backup-set-up-confirm');
  await pressButtons(page, 'Confirm and turn on');
  await page.getByText('All backed up').waitFor();
  await capture('backup-on');
  await scrollDown(page, 10_000);
  await capture('backup-on-server');
  await pressButtons(page, /Delete from the server/);
  await capture('backup-delete');
  await pressButtons(page, 'Cancel', /Turn off backup/);
  await page.getByText('Nothing is being sent').waitFor();
  await scrollDown(page, -10_000);
  await capture('backup-turned-off');
});

test('backup restore', async ({ page, openApp, capture }) => {
  await openApp('demo', { route: BACKUP_ROUTE });
  await turnOnBackup(page);
  await pressButtons(page, 'Back', 'Settings');
  await page.getByRole('switch', { name: 'Suggestions' }).click();
  await pressButtons(page, /Back up, export or restore/);
  await capture('backup-changes-waiting');
  await pressButtons(page, 'Back up now');
  await page.getByText('All backed up').waitFor();

  // The request stays unanswered.
  await page.route(API_URL, () => undefined, { times: 1 });
  await pressButtons(page, /Restore a backup/);
  await capture('backup-progress');
  await pressButtons(page, 'Cancel');
  await page.route(API_URL, (route) => route.abort(), { times: 1 });
  await pressButtons(page, /Restore a backup/);
  await page.getByText(/Check your connection/).waitFor();
  await capture('backup-restore-error');
  await pressButtons(page, 'OK');

  await pressButtons(page, /Restore a backup/);
  await page.getByText('Choose a backup').waitFor();
  await capture('backup-restore-choose');
  await pressButtons(page, /Latest/);
  await page.getByText('Restore this backup?').waitFor();
  await capture('backup-restore-confirm');
  await pressButtons(page, 'Restore');
  await page.getByText('Backup restored').waitFor();
  await capture('backup-restored');
  await pressButtons(page, /Undo restore/);
  await capture('backup-undo');
});

test('backup failures', async ({ page, openApp, capture }) => {
  await openApp('extreme', { route: BACKUP_ROUTE });
  await turnOnBackup(page);
  const failures = [
    ['offline', (route: Route) => route.abort(), /Check your connection/],
    ['rate-limited', refuse(429, 'rate_limited'), /Next try/],
    ['full', refuse(507, 'backup_quota_exceeded'), /space on the server is full/],
    ['missing', refuse(404, 'backup_not_found'), /Back up again/],
  ] as const;
  for (const [name, handler, expectedText] of failures) {
    await page.route(API_URL, handler);
    await pressButtons(page, 'Back up now');
    await page.getByText(expectedText).first().waitFor();
    await capture(`backup-failure-${name}`);
  }

  // The server still holds the first backup, which this phone has now forgotten.
  await page.unroute(API_URL);
  await pressButtons(page, 'Back up again');
  await getButton(page, 'Choose which to keep').waitFor();
  await capture('backup-failure-conflict');
  await pressButtons(page, 'Choose which to keep');
  await capture('backup-conflict');
  await pressButtons(page, 'Cancel', 'Back');
  await capture('backup-failure-banner');
});

test('backup after a change of phone or a reinstall', async ({ page, openApp, capture }) => {
  await openApp('extreme', { route: BACKUP_ROUTE });
  await turnOnBackup(page);
  const storedSecrets = await page.evaluate(() => Object.entries<string>(localStorage));
  await page.evaluate(() => localStorage.clear());
  await openApp('', { route: BACKUP_ROUTE });
  await page.getByText('Enter recovery code').waitFor();
  await capture('backup-code-missing');

  await page.evaluate(
    (entries) => entries.forEach(([key, value]) => localStorage.setItem(key, value)),
    storedSecrets,
  );
  await openApp('empty', { route: BACKUP_ROUTE });
  await capture('backup-code-found');
  await pressButtons(page, /Start a new backup/);
  await capture('backup-start-new');
});

test('backup files', async ({ page, openApp, capture }) => {
  await openApp('demo', { route: BACKUP_ROUTE });
  await importFile(page, Buffer.from('Milk, eggs, bread'));
  await page.getByText(/complete Tillcast export/).waitFor();
  await capture('backup-import-invalid');
  await pressButtons(page, 'OK');
  const download = page.waitForEvent('download');
  await pressButtons(page, /Export everything/);
  await importFile(page, await readFile(await (await download).path()));
  await page.getByText('Import this file?').waitFor();
  await capture('backup-import-confirm');
});
