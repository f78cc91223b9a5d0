// Usage: node close-trip-process.cjs DATABASE_PATH KILL_INDEX
// Closes the open trip, and receives SIGKILL before the statement at KILL_INDEX. With a KILL_INDEX
// past the last statement it prints "committed", and receives SIGKILL before any checkpoint.
import { writeSync } from 'node:fs';

import { openDatabase } from '@/services/database/open-database';
import { closeTrip } from '@/services/database/repositories/closing';
import { getOpenTrip } from '@/services/database/repositories/open-trip';
import { interceptStatements } from '@/test/faults/intercept-statements';
import { createTestSqlDriver } from '@/test/sqlite-driver';

const killProcess = () => process.kill(process.pid, 'SIGKILL');

async function closeOpenTrip(databasePath: string, killIndex: number): Promise<void> {
  const driver = createTestSqlDriver(databasePath);
  const database = await openDatabase(driver, { getTime: Date.now, defaultCurrencyCode: 'USD' });
  // A minimal cache makes SQLite write uncommitted pages to disk.
  await driver.executeScript('PRAGMA cache_size = 1');
  const trip = await database.read(getOpenTrip);
  const items = trip.items
    .filter((item) => item.name !== 'Flour')
    .map((item) => ({ ...item, typedPrice: { cents: 200, perQuantity: item.quantity } }));

  interceptStatements(driver, (statementIndex) => statementIndex === killIndex && killProcess());
  await database.write((transaction) =>
    closeTrip(transaction, {
      tripId: trip.id,
      items,
      receiptCents: 200 * items.length,
      adjustmentCents: 0,
      isInferenceAccepted: true,
      savesUnboughtItems: true,
    }),
  );
  writeSync(process.stdout.fd, 'committed');
  killProcess();
}

void closeOpenTrip(process.argv[2], Number(process.argv[3]));
