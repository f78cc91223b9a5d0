import type { Connection } from '@/services/database/database';
import type { SqlValue } from '@/services/database/driver';

type Query<Row> = { columns: (keyof Row & string)[]; sql: string; parameters?: SqlValue[] };

/**
 * The `columns` of each row of `sql`, in its order. They cross to JavaScript as one JSON text,
 * which for thousands of rows is faster than one native conversion per cell.
 */
export async function selectJsonRows<Row>(
  connection: Connection,
  { columns, sql, parameters }: Query<Row>,
): Promise<Row[]> {
  const fields = columns.map((column) => `'${column}', ${column}`).join(', ');
  const [result] = await connection.getAll<{ json: string }>(
    `SELECT json_group_array(json_object(${fields})) AS json FROM (${sql})`,
    parameters,
  );
  return JSON.parse(result?.json ?? '[]') as Row[];
}
