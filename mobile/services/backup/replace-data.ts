import chunk from 'lodash/chunk';
import sumBy from 'lodash/sumBy';

import { getNameKey, getSearchKey } from '@/lib/names';
import { BackupError } from '@/services/backup/backup-error';
import type { ExportTable } from '@/services/backup/export-format';
import type { ParsedExport } from '@/services/backup/parse-export';
import { yieldIfDue, type ProgressListener } from '@/services/backup/time-slicing';
import type { Database, Transaction } from '@/services/database/database';
import type { SqlValue } from '@/services/database/driver';
import { insertRows, type SqlRow } from '@/services/database/insert-rows';
import { clearTable, getObservedPriceKeys } from '@/services/database/repositories/backup-tables';
import { recomputeCurrentPrices } from '@/services/database/repositories/prices';

const ROWS_PER_STEP = 200;
const PRICES_PER_STEP = 50;

class TrialRollback extends Error {}

function toSqlRow(table: ExportTable, values: SqlValue[]): SqlRow {
  const row: SqlRow = {};
  table.columns.forEach((column, index) => {
    row[column] = values[index] ?? null;
  });
  if (table.name !== 'products') return row;
  const name = String(row.name);
  return { ...row, name_key: getNameKey(name), search_key: getSearchKey(name) };
}

async function replaceRows(
  transaction: Transaction,
  { tables }: ParsedExport,
  onProgress: ProgressListener,
): Promise<void> {
  for (const { table } of [...tables].reverse()) {
    await clearTable(transaction, table);
    await yieldIfDue();
  }

  const totalRowCount = sumBy(tables, ({ rows }) => rows.length);
  let insertedRowCount = 0;
  for (const { table, rows } of tables) {
    for (const stepRows of chunk(rows, ROWS_PER_STEP)) {
      const sqlRows = stepRows.map((values) => toSqlRow(table, values));
      await insertRows(transaction, table.name, sqlRows);
      insertedRowCount += stepRows.length;
      onProgress(insertedRowCount / totalRowCount);
      await yieldIfDue();
    }
  }
}

/** Replaces all of the shopper's data, and recomputes what is derived from it. */
export async function replaceData(
  transaction: Transaction,
  data: ParsedExport,
  onProgress: ProgressListener,
): Promise<void> {
  await replaceRows(transaction, data, onProgress);
  for (const keys of chunk(await getObservedPriceKeys(transaction), PRICES_PER_STEP)) {
    await recomputeCurrentPrices(transaction, keys);
    await yieldIfDue();
  }
}

/** Has SQLite check the keys and constraints of `data`, in a transaction that always rolls back. */
export async function checkConstraints(
  database: Database,
  data: ParsedExport,
  onProgress: ProgressListener,
): Promise<void> {
  try {
    await database.write(async (transaction) => {
      await replaceRows(transaction, data, onProgress);
      throw new TrialRollback();
    });
  } catch (error) {
    if (error instanceof TrialRollback) return;
    // SQLite words every violation as "… constraint failed", and each driver passes that on.
    const isViolation = String(error).includes('constraint failed');
    throw isViolation ? new BackupError('damaged', String(error)) : error;
  }
}
