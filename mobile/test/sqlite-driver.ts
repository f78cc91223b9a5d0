import SQLite from 'better-sqlite3';

import type { SqlDriver, SqlValue } from '@/services/database/driver';

export type TestSqlDriver = SqlDriver & {
  /** Makes one data-changing statement throw, after letting `skippedCount` of them through. */
  failNextWrite(skippedCount?: number): void;
  /** The rows of every table, for comparing a database before and after. */
  dumpTables(): Record<string, unknown[]>;
};

/** Real SQLite for Node: tests and development scripts. */
export function createTestSqlDriver(filename = ':memory:'): TestSqlDriver {
  const connection = new SQLite(filename);
  // better-sqlite3 turns foreign keys on by default; the phone's SQLite does not.
  connection.pragma('foreign_keys = OFF');
  let writesUntilFailure: number | null = null;

  return {
    async executeScript(sql) {
      connection.exec(sql);
    },
    async run(sql, parameters = []) {
      if (writesUntilFailure === 0) {
        writesUntilFailure = null;
        throw new Error('Injected write failure');
      }
      if (writesUntilFailure !== null) writesUntilFailure -= 1;
      connection.prepare(sql).run(parameters);
    },
    async getAll<Row>(sql: string, parameters: SqlValue[] = []) {
      return connection.prepare<SqlValue[], Row>(sql).all(...parameters);
    },
    async close() {
      connection.close();
    },
    failNextWrite(skippedCount = 0) {
      writesUntilFailure = skippedCount;
    },
    dumpTables() {
      const tables = connection
        .prepare<[], string>(`SELECT name FROM sqlite_schema WHERE type = 'table'`)
        .pluck()
        .all();
      return Object.fromEntries(
        tables.map((table) => [table, connection.prepare(`SELECT * FROM ${table}`).all()]),
      );
    },
  };
}
