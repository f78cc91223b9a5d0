import { encodeText } from '@/services/backup/compression';
import { FORMAT_NAME, FORMAT_VERSION, EXPORT_TABLES } from '@/services/backup/export-format';
import { readConsistently } from '@/services/backup/read-consistently';
import { yieldIfDue } from '@/services/backup/time-slicing';
import type { Connection, Database } from '@/services/database/database';
import { getRowPage, type TableDefinition } from '@/services/database/repositories/backup-tables';

async function readTableJson(connection: Connection, table: TableDefinition): Promise<string[]> {
  const textChunks = [`"${table.name}":{"columns":${JSON.stringify(table.columns)},"rows":[`];
  let rows = await getRowPage(connection, table, undefined);
  while (rows.length > 0) {
    const lines = rows.map((row) => JSON.stringify(table.columns.map((column) => row[column])));
    textChunks.push(`${textChunks.length === 1 ? '' : ','}\n${lines.join(',\n')}`);
    await yieldIfDue();
    rows = await getRowPage(connection, table, rows.at(-1));
  }
  return [...textChunks, ']}'];
}

/** All of the shopper's data as JSON text, in chunks, with one table row on each line. */
export async function readExportJson(connection: Connection, now: number): Promise<string[]> {
  const exportedAt = new Date(now).toISOString();
  const textChunks = [
    `{"format":"${FORMAT_NAME}","formatVersion":${FORMAT_VERSION},"exportedAt":"${exportedAt}","tables":{`,
  ];
  for (const [index, table] of EXPORT_TABLES.entries()) {
    textChunks.push(index === 0 ? '\n' : ',\n', ...(await readTableJson(connection, table)));
  }
  return [...textChunks, '\n}}\n'];
}

/** The export file's content, read without holding `database`. */
export async function createExportFile(database: Database, now: number): Promise<Uint8Array> {
  return encodeText(
    await readConsistently(database, (connection) => readExportJson(connection, now)),
  );
}
