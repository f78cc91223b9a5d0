import { findHabitualPurchases, SUGGESTION_WINDOW_SIZE } from '@/lib/suggestions';
import type { Connection } from '@/services/database/database';
import {
  ITEM_COLUMNS,
  ITEM_JOINS,
  toItem,
  type ItemRow,
} from '@/services/database/repositories/item-sql';
import type { Item } from '@/types/domain';

/** A product in its usual amount. `tripCount` of the recent trips held it. */
export type Suggestion = Item & { tripCount: number };

/** `recentTripCount` is the number of closed trips considered. */
export type Suggestions = { recentTripCount: number; items: Suggestion[] };

/** The habitual products missing from the list `listId`; with null, all of them. */
export async function getSuggestions(
  connection: Connection,
  listId: string | null,
): Promise<Suggestions> {
  const trips = await connection.getAll<{ id: string }>(
    `SELECT id FROM trips WHERE closed_at IS NOT NULL
     ORDER BY closed_at DESC, id DESC LIMIT ${SUGGESTION_WINDOW_SIZE}`,
  );
  const rows = await connection.getAll<ItemRow & { tripId: string }>(
    `SELECT item.trip_id AS tripId, ${ITEM_COLUMNS}
     FROM json_each(?) AS trip CROSS JOIN trip_items AS item ON item.trip_id = trip.value
     ${ITEM_JOINS}
     WHERE product.is_archived = 0 AND NOT EXISTS (
       SELECT 1 FROM list_items WHERE list_id = ? AND product_id = item.product_id)
     ORDER BY trip.key`,
    [JSON.stringify(trips.map((trip) => trip.id)), listId],
  );
  return {
    recentTripCount: trips.length,
    items: findHabitualPurchases(rows).map((row) => ({ ...toItem(row), tripCount: row.tripCount })),
  };
}
