import type { Database } from '@/services/database/database';
import { openDatabase } from '@/services/database/open-database';
import { createTestSqlDriver, type TestSqlDriver } from '@/test/sqlite-driver';

export type TestClock = { getTime(): number; setTime(time: string | number): void };

export type TestDatabase = { database: Database; driver: TestSqlDriver; clock: TestClock };

/** Starts at noon on 11 January 2027, local time, and advances 1 ms per reading. */
export function createTestClock(): TestClock {
  let now = new Date('2027-01-11T12:00').getTime();
  return {
    getTime: () => (now += 1),
    setTime(time) {
      now = new Date(time).getTime();
    },
  };
}

export async function createTestDatabase({ currencyCode = 'USD' } = {}): Promise<TestDatabase> {
  const driver = createTestSqlDriver();
  const clock = createTestClock();
  const database = await openDatabase(driver, {
    getTime: clock.getTime,
    defaultCurrencyCode: currencyCode,
  });
  return { database, driver, clock };
}
