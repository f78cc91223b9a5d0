import type { PriceBookEntry } from '@/lib/price-book';
import type { Connection } from '@/services/database/database';
import { selectJsonRows } from '@/services/database/select-json-rows';

const COLUMNS: (keyof PriceBookEntry)[] = [
  'id',
  'name',
  'searchKey',
  'category',
  'unit',
  'cents',
  'perQuantity',
  'isInferred',
  'lastObservedAt',
  'changePct',
  'changeSince',
];

/** Every product that is not archived, by name without case or accents. */
export function getPriceBook(connection: Connection): Promise<PriceBookEntry[]> {
  // With max(), SQLite takes the other price columns from the row that holds the maximum.
  return selectJsonRows<PriceBookEntry>(connection, {
    columns: COLUMNS,
    sql: `SELECT id, name, search_key AS searchKey, category, unit, cents, per_quantity AS perQuantity,
            is_inferred AS isInferred, max(last_observed_at) AS lastObservedAt,
            change_pct AS changePct, change_since AS changeSince
     FROM products LEFT JOIN current_prices ON product_id = id
     WHERE is_archived = 0 GROUP BY id ORDER BY search_key`,
  });
}
