import { del } from 'idb-keyval';

import type { SqlDriver } from '@/services/database/driver';
import { openDatabase } from '@/services/database/open-database';

import { injectDatabaseFaults, throwIfFaultIsSet } from './database-faults';
import { LAUNCH_OPTIONS } from './launch-options';
import { DATABASE_STORAGE_KEY, openSqlJsDriver } from './sql-js-driver';
import { DATA_SETS } from '../demo/data-sets';

/** `?data=NAME` first replaces the stored database with that entry of `DATA_SETS`. */
async function openSeededDriver(): Promise<SqlDriver> {
  const { dataSetName, currencyCode } = LAUNCH_OPTIONS;
  const seedData = dataSetName ? DATA_SETS[dataSetName] : undefined;
  if (!seedData) return openSqlJsDriver();

  await del(DATABASE_STORAGE_KEY);
  const driver = await openSqlJsDriver();
  const database = await openDatabase(driver, {
    getTime: Date.now,
    defaultCurrencyCode: currencyCode,
  });
  await database.write(seedData);
  return driver;
}

export async function openPreviewDriver(): Promise<SqlDriver> {
  throwIfFaultIsSet('open');
  return injectDatabaseFaults(await openSeededDriver());
}
