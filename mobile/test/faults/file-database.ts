import { openDatabase } from '@/services/database/open-database';
import { createTestSqlDriver } from '@/test/sqlite-driver';
import { createTestClock } from '@/test/test-database';

/** Opens the file at `databasePath` as the app does at launch. */
export async function openFileDatabase(databasePath: string) {
  const driver = createTestSqlDriver(databasePath);
  const { getTime } = createTestClock();
  return { driver, database: await openDatabase(driver, { getTime, defaultCurrencyCode: 'USD' }) };
}
