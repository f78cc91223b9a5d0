import type { PriceBookEntry } from '@/lib/price-book';
import type { Connection } from '@/services/database/database';

/** Every product that is not archived, by name without case or accents. */
export function getPriceBook(connection: Connection): Promise<PriceBookEntry[]> {
  // With max(), SQLite takes the other price columns from the row that holds the maximum.
  return connection.getAll(
    `SELECT id, name, search_key AS searchKey, category, unit, cents, per_quantity AS perQuantity,
            is_inferred AS isInferred, max(last_observed_at) AS lastObservedAt,
            change_pct AS changePct, change_since AS changeSince
     FROM products LEFT JOIN current_prices ON product_id = id
     WHERE is_archived = 0 GROUP BY id ORDER BY search_key`,
  );
}
