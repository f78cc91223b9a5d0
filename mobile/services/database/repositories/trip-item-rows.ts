import { toPrice } from '@/lib/price';
import type { Connection, Transaction } from '@/services/database/database';
import { insertRows, type SqlRow } from '@/services/database/insert-rows';
import {
  ITEM_COLUMNS,
  ITEM_JOINS,
  toItem,
  type ItemRow,
} from '@/services/database/repositories/item-sql';
import type { TripItem, TripItemSource } from '@/types/domain';

/** The fields of a `TripItem` that `trip_items` holds while the trip is open. */
export type StoredTripItem = Omit<
  TripItem,
  'name' | 'category' | 'packageQuantity' | 'estimatedPrice'
>;

export type TripItemRow = ItemRow & {
  sources: string;
  checked: number;
  isQuantityEdited: number;
  typedCents: number | null;
  typedPerQuantity: number | null;
};

/** The columns that a `TripItemRow` has beyond an `ItemRow`. */
export const TRIP_ITEM_COLUMNS = `
  item.sources, item.checked, item.is_quantity_edited AS isQuantityEdited,
  item.typed_cents AS typedCents, item.typed_per_quantity AS typedPerQuantity`;

export function toTripItem(row: TripItemRow): TripItem {
  return {
    ...toItem(row),
    sources: JSON.parse(row.sources) as TripItemSource[],
    checked: row.checked === 1,
    isQuantityEdited: row.isQuantityEdited === 1,
    typedPrice: toPrice(row.typedCents, row.typedPerQuantity),
  };
}

export function toTripItemSqlRow(tripId: string, item: StoredTripItem): SqlRow {
  return {
    id: item.id,
    trip_id: tripId,
    product_id: item.productId,
    quantity: item.quantity,
    unit: item.unit,
    position: item.position,
    sources: JSON.stringify(item.sources),
    checked: Number(item.checked),
    is_quantity_edited: Number(item.isQuantityEdited),
    typed_cents: item.typedPrice?.cents ?? null,
    typed_per_quantity: item.typedPrice?.perQuantity ?? null,
  };
}

/** The items of the open trip `tripId`, at current prices. */
export async function getOpenTripItems(
  connection: Connection,
  tripId: string,
): Promise<TripItem[]> {
  const rows = await connection.getAll<TripItemRow>(
    `SELECT ${ITEM_COLUMNS}, ${TRIP_ITEM_COLUMNS} FROM trip_items AS item ${ITEM_JOINS}
     WHERE item.trip_id = ? ORDER BY item.position, item.id`,
    [tripId],
  );
  return rows.map(toTripItem);
}

/** Inserts or updates `items` of the open trip `tripId`. */
export async function saveOpenTripItems(
  transaction: Transaction,
  tripId: string,
  items: StoredTripItem[],
): Promise<void> {
  const rows = items.map((item) => toTripItemSqlRow(tripId, item));
  await insertRows(transaction, 'trip_items', rows, { updatesOnConflict: true });
}
