import type { SqlDriver } from '@/services/database/driver';

/**
 * Calls `listener` before each statement of `driver`, BEGIN and COMMIT included. If `listener`
 * throws, the statement fails. Returns the function that removes the interception.
 */
export function interceptStatements(
  driver: SqlDriver,
  listener: (statementIndex: number, sql: string) => void,
): () => void {
  const { executeScript, run, getAll } = driver;
  const methods = { executeScript, run, getAll };
  let statementCount = 0;
  for (const [name, method] of Object.entries(methods)) {
    driver[name] = async (sql, parameters) => {
      listener(statementCount++, sql);
      return method(sql, parameters);
    };
  }
  return () => void Object.assign(driver, methods);
}

/** Runs `operation`, failing its statement at `failingIndex`. `failedSql` is null if it has none. */
export async function runWithFailure(
  driver: SqlDriver,
  failingIndex: number,
  operation: () => Promise<unknown>,
): Promise<{ failedSql: string | null; isRejected: boolean }> {
  let failedSql: string | null = null;
  const removeInterception = interceptStatements(driver, (statementIndex, sql) => {
    if (statementIndex !== failingIndex) return;
    failedSql = sql;
    throw new Error(`Injected failure of statement ${failingIndex}`);
  });
  try {
    await operation();
    return { failedSql, isRejected: false };
  } catch (error) {
    if (failedSql === null) throw error;
    return { failedSql, isRejected: true };
  } finally {
    removeInterception();
  }
}
