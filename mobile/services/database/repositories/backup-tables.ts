import type { Connection, Transaction } from '@/services/database/database';
import { insertRows, type SqlRow } from '@/services/database/insert-rows';
import type { PriceKey } from '@/services/database/repositories/prices';

const ROWS_PER_PAGE = 200;

/** Its names enter the SQL text, so they must come from the app's code and never from a file. */
export type TableDefinition = { name: string; columns: string[]; keyColumns: string[] };

export type UndoInfo = { createdAt: number; isRedo: boolean };

export type UndoCopy = UndoInfo & {
  /** False if the server's backup holds data that this copy never had. */
  descendsFromBackup: boolean;
  /** True if a further restore keeps this copy. Triggers clear it when the data changes. */
  isRetained: boolean;
  compressedJson: Uint8Array;
};

/** The rows after `previousRow`, in primary-key order. */
export function getRowPage(
  connection: Connection,
  { name, columns, keyColumns }: TableDefinition,
  previousRow: SqlRow | undefined,
): Promise<SqlRow[]> {
  const key = keyColumns.join(', ');
  const condition = `WHERE (${key}) > (${keyColumns.map(() => '?').join(', ')})`;
  return connection.getAll<SqlRow>(
    `SELECT ${columns.join(', ')} FROM ${name} ${previousRow ? condition : ''}
     ORDER BY ${key} LIMIT ${ROWS_PER_PAGE}`,
    previousRow ? keyColumns.map((column) => previousRow[column] ?? null) : [],
  );
}

export async function clearTable(transaction: Transaction, table: TableDefinition): Promise<void> {
  await transaction.run(`DELETE FROM ${table.name}`);
}

export function getObservedPriceKeys(connection: Connection): Promise<PriceKey[]> {
  return connection.getAll<PriceKey>(
    'SELECT DISTINCT product_id AS productId, unit FROM price_observations',
  );
}

export async function getUndoInfo(connection: Connection): Promise<UndoInfo | null> {
  const [row] = await connection.getAll<UndoInfo>(
    'SELECT created_at AS createdAt, is_redo AS isRedo FROM undo_copy',
  );
  return row ? { ...row, isRedo: Boolean(row.isRedo) } : null;
}

export async function getUndoCopy(connection: Connection): Promise<UndoCopy | null> {
  const [row] = await connection.getAll<UndoCopy>(
    `SELECT created_at AS createdAt, is_redo AS isRedo, compressed_json AS compressedJson,
            descends_from_backup AS descendsFromBackup, is_retained AS isRetained
     FROM undo_copy`,
  );
  if (!row) return null;
  return {
    ...row,
    isRedo: Boolean(row.isRedo),
    descendsFromBackup: Boolean(row.descendsFromBackup),
    isRetained: Boolean(row.isRetained),
  };
}

export async function saveUndoCopy(transaction: Transaction, copy: UndoCopy): Promise<void> {
  const row = {
    id: 1,
    created_at: copy.createdAt,
    is_redo: Number(copy.isRedo),
    descends_from_backup: Number(copy.descendsFromBackup),
    is_retained: Number(copy.isRetained),
    compressed_json: copy.compressedJson,
  };
  await insertRows(transaction, 'undo_copy', [row], { updatesOnConflict: true });
}
