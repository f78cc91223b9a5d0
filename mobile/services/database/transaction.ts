import type { SqlDriver } from '@/services/database/driver';

export async function runInTransaction<Result>(
  driver: SqlDriver,
  operation: () => Promise<Result>,
): Promise<Result> {
  await driver.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await driver.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After a full disk or an I/O error SQLite has already rolled back, and ROLLBACK itself fails.
    await driver.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
