import { expect, type Page } from '@playwright/test';
import SQLite from 'better-sqlite3';

import { getButton, getField } from './actions';
import type { Statement } from '../../dev/preview/database-storage';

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

/** The shopper's tables, from the SQLite image and journal that the preview keeps in IndexedDB. */
export async function readTables(page: Page): Promise<Record<string, unknown[]>> {
  const [image, journal] = await page.evaluate(async () => {
    const waitForResult = <Result>(request: IDBRequest<Result>): Promise<Result> =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const storage = await waitForResult(indexedDB.open('keyval-store'));
    const store = storage.transaction('keyval').objectStore('keyval');
    return Promise.all([
      waitForResult(store.get('tillcast.db') as IDBRequest<Uint8Array>),
      waitForResult(store.get('tillcast.journal') as IDBRequest<Statement[]>),
    ]);
  });
  // SQLite opens a buffer only if its header, at these offsets, does not select WAL mode.
  const connection = new SQLite(Buffer.from(image).fill(1, 18, 20));
  for (const { sql, parameters } of journal) {
    if (parameters) connection.prepare(sql).run(parameters);
    else connection.exec(sql);
  }
  const tableNames = connection
    .prepare<[], string>(`SELECT name FROM sqlite_schema WHERE type = 'table'`)
    .pluck()
    .all()
    .filter((name) => !INSTALLATION_TABLES.includes(name));
  return Object.fromEntries(
    tableNames.map((name) => [name, connection.prepare(`SELECT * FROM ${name}`).all()]),
  );
}
