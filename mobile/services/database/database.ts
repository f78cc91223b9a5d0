import type { SqlDriver } from '@/services/database/driver';
import { runInTransaction } from '@/services/database/transaction';
import { createTaskQueue } from '@/services/task-queue';

export type Connection = Pick<SqlDriver, 'getAll'>;

/** `now` is the transaction's start, in epoch milliseconds. */
export type Transaction = Pick<SqlDriver, 'getAll' | 'run'> & { now: number };

/**
 * Runs repository functions one at a time on a single connection, so that a read never sees a
 * half-finished write. Calling `read` or `write` from inside an `operation` deadlocks.
 */
export type Database = {
  read<Result>(operation: (connection: Connection) => Promise<Result>): Promise<Result>;
  /** Runs `operation` in one transaction, which is rolled back if it throws. */
  write<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Calls `listener` after each commit. Returns the function that unsubscribes it. */
  subscribe(listener: () => void): () => void;
};

export function createDatabase(driver: SqlDriver, getTime: () => number): Database {
  const listeners = new Set<() => void>();
  const enqueue = createTaskQueue();

  return {
    read: (operation) => enqueue(() => operation(driver)),
    async write(operation) {
      const result = await enqueue(() =>
        runInTransaction(driver, () =>
          operation({ getAll: driver.getAll, run: driver.run, now: getTime() }),
        ),
      );
      listeners.forEach((listener) => listener());
      return result;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
