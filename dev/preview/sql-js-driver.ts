import { Asset } from 'expo-asset';
import initSqlJs from 'sql.js';
import wasmAsset from 'sql.js/dist/sql-wasm-browser.wasm';

import type { SqlDriver, SqlValue } from '@/services/database/driver';

import { createCommitWriter, readStoredDatabase, type Statement } from './database-storage';

/** SQLite in WebAssembly. Each commit is stored in IndexedDB, so that a reload keeps the data. */
export async function openSqlJsDriver(): Promise<SqlDriver> {
  const sqlite = await initSqlJs({ locateFile: () => Asset.fromModule(wasmAsset).uri });
  const { image, journal } = await readStoredDatabase();
  const connection = new sqlite.Database(image);
  const enableForeignKeys = (): unknown => connection.exec('PRAGMA foreign_keys = ON');
  enableForeignKeys();
  for (const { sql, parameters } of journal) connection.run(sql, parameters);

  const storeCommit = createCommitWriter(() => {
    const bytes = connection.export();
    // export() reopens the connection, which resets its pragmas.
    enableForeignKeys();
    return bytes;
  });
  let transactionStatements: Statement[] = [];

  return {
    async executeScript(sql) {
      connection.exec(sql);
      if (sql.startsWith('BEGIN')) transactionStatements = [];
      transactionStatements.push({ sql });
      if (sql === 'COMMIT') await storeCommit(transactionStatements);
    },
    async run(sql, parameters = []) {
      connection.run(sql, parameters);
      transactionStatements.push({ sql, parameters });
    },
    async getAll<Row>(sql: string, parameters: SqlValue[] = []) {
      const statement = connection.prepare(sql, parameters);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      statement.free();
      return rows;
    },
    async close() {
      connection.close();
    },
  };
}
