import type { SqlDriver } from '@/services/database/driver';
import { INITIAL_SCHEMA } from '@/services/database/migrations/001-initial-schema';
import { runInTransaction } from '@/services/database/transaction';

/** Schema version N is the result of the first N entries. A released entry is never edited. */
const MIGRATIONS = [INITIAL_SCHEMA];

export class NewerDatabaseError extends Error {
  override name = 'NewerDatabaseError';
}

/** Applies each pending migration in its own transaction. A newer database is left untouched. */
export async function migrateDatabase(driver: SqlDriver): Promise<void> {
  const [row] = await driver.getAll<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    throw new NewerDatabaseError(
      `user_version ${storedVersion} is newer than supported version ${MIGRATIONS.length}`,
    );
  }

  for (const [index, sql] of MIGRATIONS.entries()) {
    if (index < storedVersion) continue;
    await runInTransaction(driver, () =>
      driver.executeScript(`${sql}; PRAGMA user_version = ${index + 1}`),
    );
  }
}
