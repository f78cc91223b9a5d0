import max from 'lodash/max';

import type { ParsedExport } from '@/services/backup/parse-export';
import type { SqlValue } from '@/services/database/driver';

export type ExportSummary = {
  tripCount: number;
  productCount: number;
  listCount: number;
  recipeCount: number;
  lastTripAt: number | null;
};

function getColumnValues(data: ParsedExport, tableName: string, column: string): SqlValue[] {
  const content = data.tables.find(({ table }) => table.name === tableName);
  if (!content) return [];
  const columnIndex = content.table.columns.indexOf(column);
  return content.rows.map((row) => row[columnIndex] ?? null);
}

/** Counts closed trips, and products that are not archived. */
export function summarizeExport(data: ParsedExport): ExportSummary {
  const closingTimes = getColumnValues(data, 'trips', 'closed_at').filter(
    (value) => typeof value === 'number',
  );
  const archivedFlags = getColumnValues(data, 'products', 'is_archived');
  return {
    tripCount: closingTimes.length,
    productCount: archivedFlags.filter((flag) => flag === 0).length,
    listCount: getColumnValues(data, 'lists', 'id').length,
    recipeCount: getColumnValues(data, 'recipes', 'id').length,
    lastTripAt: max(closingTimes) ?? null,
  };
}
