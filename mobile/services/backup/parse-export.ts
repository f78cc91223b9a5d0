import isEqual from 'lodash/isEqual';
import moment from 'moment';
import { z } from 'zod/v3';

import { BackupError } from '@/services/backup/backup-error';
import { decodeText } from '@/services/backup/compression';
import {
  checkFormatVersion,
  EXPORT_TABLES,
  FORMAT_NAME,
  type ExportTable,
} from '@/services/backup/export-format';
import { scaleProgress, yieldIfDue, type ProgressListener } from '@/services/backup/time-slicing';
import type { SqlValue } from '@/services/database/driver';

const ROWS_PER_STEP = 100;

/** The values of each row are in the order of `table.columns`. */
type TableContent = { table: ExportTable; rows: SqlValue[][] };

export type ParsedExport = { exportedAt: number; tables: TableContent[] };

const headerSchema = z.object({
  format: z.literal(FORMAT_NAME),
  formatVersion: z.number().int().safe().min(1),
});
const bodySchema = z.object({
  exportedAt: z
    .string()
    .transform((text) => moment(text, moment.ISO_8601).valueOf())
    .pipe(z.number()),
  tables: z.record(z.string(), z.unknown()),
});
// The rows are left to `validateRows`, which yields to the UI.
const tableSchema = z.object({
  columns: z.array(z.string()),
  rows: z.custom<unknown[]>(Array.isArray),
});

async function parseJson(bytes: Uint8Array, onProgress: ProgressListener): Promise<unknown> {
  try {
    return JSON.parse(await decodeText(bytes, onProgress));
  } catch (error) {
    if (error instanceof BackupError) throw error;
    throw new BackupError('notAnExport', `bytes is not UTF-8 JSON: ${String(error)}`);
  }
}

function getTableRows(table: ExportTable, content: unknown): unknown[] {
  const { data } = tableSchema.safeParse(content);
  if (!data || !isEqual(data.columns, table.columns)) {
    throw new BackupError('damaged', `Table ${table.name} is missing or has unexpected columns`, {
      location: table.name,
    });
  }
  if (table.name === 'settings' && data.rows.length !== 1) {
    throw new BackupError('damaged', `Table settings has ${data.rows.length} rows, expected 1`);
  }
  return data.rows;
}

/** Most columns repeat a few values, so each distinct value is checked once. */
async function validateRows(
  table: ExportTable,
  rows: unknown[],
  onStep: (rowIndex: number) => void,
): Promise<SqlValue[][]> {
  const columns = table.columnSchemas.map((schema) => ({ schema, validValues: new Set() }));
  for (const [rowIndex, row] of rows.entries()) {
    if (!Array.isArray(row) || row.length !== columns.length) {
      const location = `${table.name}, row ${rowIndex + 1}`;
      throw new BackupError('damaged', `Expected ${columns.length} values in ${location}`, {
        location,
      });
    }
    columns.forEach(({ schema, validValues }, columnIndex) => {
      const value: unknown = row[columnIndex];
      if (validValues.has(value)) return;
      if (!schema.safeParse(value).success) {
        const location = `${table.name}, row ${rowIndex + 1}, ${table.columns[columnIndex]}`;
        throw new BackupError('damaged', `Invalid value in ${location}`, { location });
      }
      validValues.add(value);
    });
    if (rowIndex % ROWS_PER_STEP === 0) {
      onStep(rowIndex);
      await yieldIfDue();
    }
  }
  return rows as SqlValue[][];
}

/** Checks the format and every value. Constraints between values are left to SQLite. */
export async function parseExport(
  bytes: Uint8Array,
  onProgress: ProgressListener,
): Promise<ParsedExport> {
  const json = await parseJson(bytes, scaleProgress(onProgress, 0, 0.5));
  const header = headerSchema.safeParse(json).data;
  if (!header) throw new BackupError('notAnExport', 'format or formatVersion is invalid');
  checkFormatVersion(header.formatVersion);
  const body = bodySchema.safeParse(json).data;
  if (!body) throw new BackupError('damaged', 'exportedAt or tables is invalid');

  const tables: TableContent[] = [];
  for (const [index, table] of EXPORT_TABLES.entries()) {
    const rows = getTableRows(table, body.tables[table.name]);
    const reportStep = (rowIndex: number): void =>
      onProgress(0.5 + (0.5 * (index + rowIndex / rows.length)) / EXPORT_TABLES.length);
    tables.push({ table, rows: await validateRows(table, rows, reportStep) });
  }
  return { exportedAt: body.exportedAt, tables };
}
