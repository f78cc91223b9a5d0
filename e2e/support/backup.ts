import { expect, type Page } from '@playwright/test';
import SQLite from 'better-sqlite3';

import { getButton, getField } from './actions';

const INSTALLATION_TABLES = ['backup_server', 'backup_state', 'pending_upload', 'undo_copy'];

/** Starts on the Backup screen, waits for the first upload and returns the recovery code. */
export async function turnOnBackup(page: Page): Promise<string> {
  await getButton(page, 'Turn on backup').click();
  const code = await page.getByRole('img', { name: /^Recovery code/ }).innerText();
  await getButton(page, "I've saved it").click();
  await getField(page, 'Recovery code').fill(code);
  await getButton(page, 'Confirm and turn on').click();
  await expect(page.getByText('All backed up')).toBeVisible();
  return code;
}

/** Opens a fresh install, and submits `code` for a restore. */
export async function enterRecoveryCode(page: Page, code: string): Promise<void> {
  await page.goto('/');
  await getButton(page, 'Restore a backup').click();
  await getButton(page, 'Restore with a code').click();
  await getField(page, 'Recovery code').fill(code);
  await getButton(page, 'Continue').click();
}

/** The shopper's tables, read from the SQLite file that the preview keeps in IndexedDB. */
export async function readTables(page: Page): Promise<Record<string, unknown[]>> {
  const base64Bytes = await page.evaluate(async () => {
    const waitForResult = <Result>(request: IDBRequest<Result>): Promise<Result> =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const store = await waitForResult(indexedDB.open('keyval-store'));
    const request = store.transaction('keyval').objectStore('keyval').get('tillcast.db');
    const bytes = await waitForResult(request as IDBRequest<Uint8Array>);
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  });
  // SQLite opens a buffer only if its header, at these offsets, does not select WAL mode.
  const connection = new SQLite(Buffer.from(base64Bytes, 'base64').fill(1, 18, 20));
  const tableNames = connection
    .prepare<[], string>(`SELECT name FROM sqlite_schema WHERE type = 'table'`)
    .pluck()
    .all()
    .filter((name) => !INSTALLATION_TABLES.includes(name));
  return Object.fromEntries(
    tableNames.map((name) => [name, connection.prepare(`SELECT * FROM ${name}`).all()]),
  );
}
