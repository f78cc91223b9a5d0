import chunk from 'lodash/chunk';

import type { Transaction } from '@/services/database/database';
import type { SqlValue } from '@/services/database/driver';

export type SqlRow = Record<string, SqlValue>;

/** Keeps a statement below SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 500;

/**
 * Inserts `rows` with one statement per chunk, since each statement is a native call on the phone.
 * `table` and the keys of `rows` enter the SQL text, so they must never come from user input.
 */
export async function insertRows(
  transaction: Transaction,
  table: string,
  rows: SqlRow[],
  { updatesOnConflict = false } = {},
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const rowPlaceholder = `(${columns.map(() => '?').join(', ')})`;
  const conflictClause = updatesOnConflict
    ? `ON CONFLICT DO UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`).join(', ')}`
    : '';

  for (const rowChunk of chunk(rows, ROWS_PER_STATEMENT)) {
    await transaction.run(
      `INSERT INTO ${table} (${columns.join(', ')})
       VALUES ${rowChunk.map(() => rowPlaceholder).join(', ')} ${conflictClause}`,
      rowChunk.flatMap((row) => columns.map((column) => row[column] ?? null)),
    );
  }
}
