import { yieldIfDue } from '@/services/backup/time-slicing';
import type { Connection, Database } from '@/services/database/database';
import type { SqlValue } from '@/services/database/driver';

class ConcurrentWriteError extends Error {}

/**
 * Runs a long `operation` without holding the database: each of its statements is queued on its
 * own, and a commit between two of them restarts it, so that the result reflects a single state.
 */
export async function readConsistently<Result>(
  database: Database,
  operation: (connection: Connection) => Promise<Result>,
): Promise<Result> {
  let hasCommitted = false;
  const unsubscribe = database.subscribe(() => {
    hasCommitted = true;
  });

  async function getAll<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
    await yieldIfDue();
    const rows = await database.read((connection) => connection.getAll<Row>(sql, parameters));
    if (hasCommitted) throw new ConcurrentWriteError();
    return rows;
  }

  try {
    return await operation({ getAll });
  } catch (error) {
    if (!(error instanceof ConcurrentWriteError)) throw error;
  } finally {
    unsubscribe();
  }
  return readConsistently(database, operation);
}
