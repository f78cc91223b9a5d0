import type { SqlDriver } from '@/services/database/driver';
import { openDatabase } from '@/services/database/open-database';

import { injectDatabaseFaults, throwIfFaultIsSet } from './database-faults';
import { deleteStoredDatabase } from './database-storage';
import { LAUNCH_OPTIONS } from './launch-options';
import { openSqlJsDriver } from './sql-js-driver';
import { DATA_SETS } from '../demo/data-sets';

/** `?data=NAME` first replaces the stored database with that entry of `DATA_SETS`. */
async function openSeededDriver(): Promise<SqlDriver> {
  const { dataSetName, currencyCode } = LAUNCH_OPTIONS;
  const seedData = dataSetName ? DATA_SETS[dataSetName] : undefined;
  if (!seedData) return openSqlJsDriver();

  await deleteStoredDatabase();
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
