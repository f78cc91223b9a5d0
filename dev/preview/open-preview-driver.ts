import type { SqlDriver } from '@/services/database/driver';
import { openDatabase } from '@/services/database/open-database';
import { del } from 'idb-keyval';

import { DATABASE_STORAGE_KEY, openSqlJsDriver } from './sql-js-driver';
import { DATA_SETS } from '../demo/data-sets';

const url = new URL(window.location.href);
const dataSetName = url.searchParams.get('data');
const currencyCode = url.searchParams.get('currency') ?? 'USD';

// Removed before the router reads the address, so that a reload keeps the data.
url.searchParams.delete('data');
window.history.replaceState(null, '', url);

/** `?data=NAME` first replaces the stored database with that entry of `DATA_SETS`. */
export async function openPreviewDriver(): Promise<SqlDriver> {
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
