import { createDatabase, type Database } from '@/services/database/database';
import type { SqlDriver } from '@/services/database/driver';
import { migrateDatabase } from '@/services/database/migrate';
import { initializeSettings } from '@/services/database/repositories/settings';

type Options = { getTime: () => number; defaultCurrencyCode: string };

/** Migrates and configures `driver`. On failure it is closed, and the file is never recreated. */
export async function openDatabase(driver: SqlDriver, options: Options): Promise<Database> {
  try {
    await migrateDatabase(driver);
    await driver.executeScript('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
    const database = createDatabase(driver, options.getTime);
    await database.write((transaction) =>
      initializeSettings(transaction, options.defaultCurrencyCode),
    );
    return database;
  } catch (error) {
    await driver.close();
    throw error;
  }
}
