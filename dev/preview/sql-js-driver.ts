import { Asset } from 'expo-asset';
import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmAsset from 'sql.js/dist/sql-wasm-browser.wasm';

import type { SqlDriver, SqlValue } from '@/services/database/driver';

export const DATABASE_STORAGE_KEY = 'tillcast.db';

/** SQLite in WebAssembly. Each commit is copied to IndexedDB, so that a reload keeps the data. */
export async function openSqlJsDriver(): Promise<SqlDriver> {
  const sqlite = await initSqlJs({ locateFile: () => Asset.fromModule(wasmAsset).uri });
  const connection = new sqlite.Database(await get<Uint8Array>(DATABASE_STORAGE_KEY));

  async function persistDatabase(): Promise<void> {
    const bytes = connection.export();
    // export() reopens the connection, which resets its pragmas.
    connection.exec('PRAGMA foreign_keys = ON');
    await set(DATABASE_STORAGE_KEY, bytes);
  }

  return {
    async executeScript(sql) {
      connection.exec(sql);
      if (sql === 'COMMIT') await persistDatabase();
    },
    async run(sql, parameters = []) {
      connection.run(sql, parameters);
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
