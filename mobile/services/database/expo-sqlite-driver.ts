import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDriver, SqlValue } from '@/services/database/driver';

export async function openExpoSqliteDriver(): Promise<SqlDriver> {
  const connection = await openDatabaseAsync('tillcast.db');
  return {
    executeScript: (sql) => connection.execAsync(sql),
    async run(sql, parameters = []) {
      await connection.runAsync(sql, parameters);
    },
    getAll: <Row>(sql: string, parameters: SqlValue[] = []) =>
      connection.getAllAsync<Row>(sql, parameters),
    close: () => connection.closeAsync(),
  };
}
