// fixtures/database-v1.sqlite holds the data of fixtures/export-v1.json, with backup turned on, an
// unconfirmed upload and an undo copy. It is never regenerated: a schema change is a new migration.
import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import noop from 'lodash/noop';
import omit from 'lodash/omit';

import { importExport, validateExport } from '@/services/backup/restore';
import { NewerDatabaseError } from '@/services/database/migrate';
import { INITIAL_SCHEMA } from '@/services/database/migrations/001-initial-schema';
import { getBackupState, getPendingUpload } from '@/services/database/repositories/backup-state';
import { getUndoInfo } from '@/services/database/repositories/backup-tables';
import { createPhone, INSTALLATION_TABLES } from '@/test/backup-phone';
import { openFileDatabase } from '@/test/faults/file-database';
import { createTestSqlDriver } from '@/test/sqlite-driver';

const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures');
const SCHEMA_SQL = 'SELECT name, sql FROM sqlite_schema ORDER BY name';

const directory = mkdtempSync(path.join(tmpdir(), 'tillcast-stored-'));
const databasePath = path.join(directory, 'tillcast.db');

beforeEach(() => copyFileSync(path.join(FIXTURE_DIRECTORY, 'database-v1.sqlite'), databasePath));
afterAll(() => rmSync(directory, { recursive: true }));

test('migration 001 still produces the schema of the stored version-1 database', async () => {
  const storedDriver = createTestSqlDriver(databasePath);
  const expectedSchema = await storedDriver.getAll(SCHEMA_SQL);
  await storedDriver.close();
  const driver = createTestSqlDriver();

  await driver.executeScript(INITIAL_SCHEMA);

  expect(await driver.getAll(SCHEMA_SQL)).toEqual(expectedSchema);
});

test("the stored version-1 database opens with all of the shopper's data", async () => {
  const phone = await createPhone();
  const exportBytes = readFileSync(path.join(FIXTURE_DIRECTORY, 'export-v1.json'));
  await importExport(phone.client, await validateExport(phone.client, exportBytes, noop), noop);

  const { driver } = await openFileDatabase(databasePath);
  const tables = driver.dumpTables();
  await driver.close();

  expect(omit(tables, INSTALLATION_TABLES)).toEqual(phone.dumpData());
});

test('the stored version-1 database keeps its backup state', async () => {
  const { database, driver } = await openFileDatabase(databasePath);
  const values = await Promise.all(
    [getBackupState, getPendingUpload, getUndoInfo].map(database.read),
  );
  await driver.close();

  expect(values).toMatchObject([
    { isEnabled: true, failure: 'network', parentDigest: expect.stringMatching(/^[0-9a-f]{64}$/) },
    { isDiverged: true },
    { isRedo: false },
  ]);
});

test('a newer database file is refused, and keeps every byte', async () => {
  const driver = createTestSqlDriver(databasePath);
  await driver.executeScript('PRAGMA user_version = 999');
  await driver.close();
  const expectedBytes = readFileSync(databasePath);

  await expect(openFileDatabase(databasePath)).rejects.toThrow(NewerDatabaseError);

  expect(readFileSync(databasePath).equals(expectedBytes)).toBe(true);
});
