import type { Transaction } from '@/services/database/database';

/** `table` enters the SQL text, so it must never come from user input. */
export async function deleteRows(
  transaction: Transaction,
  table: string,
  ids: string[],
): Promise<void> {
  await transaction.run(`DELETE FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`, [
    JSON.stringify(ids),
  ]);
}
