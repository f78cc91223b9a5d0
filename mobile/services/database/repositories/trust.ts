import { getLineTotal } from '@/lib/price';
import { getMarginPct, getNewItemCents, MARGIN_WINDOW_SIZE, type Trust } from '@/lib/trust';
import type { Connection } from '@/services/database/database';
import type { Price } from '@/types/domain';

const NEW_ITEM_TRIP_COUNT = 10;
const ADJUSTMENT_TRIP_COUNT = 5;

export type TripError = { tripId: string; closedAt: number; errorPct: number };

/** The latest `limit` trips with a value in `column`, newest first, without past receipts. */
export function getRecentErrors(
  connection: Connection,
  column: 'error_pct' | 'priced_error_pct',
  limit: number,
): Promise<TripError[]> {
  return connection.getAll<TripError>(
    `SELECT id AS tripId, closed_at AS closedAt, ${column} AS errorPct FROM trips
     WHERE closed_at IS NOT NULL AND is_past_receipt = 0 AND ${column} IS NOT NULL
     ORDER BY closed_at DESC, id DESC LIMIT ?`,
    [limit],
  );
}

async function getNewItemLineTotals(connection: Connection): Promise<number[]> {
  const rows = await connection.getAll<Price & { quantity: number }>(
    `SELECT typed_cents AS cents, typed_per_quantity AS perQuantity, quantity FROM trip_items
     WHERE estimated_cents IS NULL AND typed_cents IS NOT NULL AND trip_id IN (
       SELECT id FROM trips WHERE closed_at IS NOT NULL AND is_past_receipt = 0
       ORDER BY closed_at DESC, id DESC LIMIT ${NEW_ITEM_TRIP_COUNT})`,
  );
  return rows.map((row) => getLineTotal(row, row.quantity));
}

async function hasRecentAdjustment(connection: Connection): Promise<boolean> {
  const rows = await connection.getAll<{ adjustmentCents: number }>(
    `SELECT adjustment_cents AS adjustmentCents FROM trips WHERE closed_at IS NOT NULL
     ORDER BY closed_at DESC, id DESC LIMIT ${ADJUSTMENT_TRIP_COUNT}`,
  );
  return rows.some((row) => row.adjustmentCents !== 0);
}

export async function getTrust(connection: Connection): Promise<Trust> {
  const errors = await getRecentErrors(connection, 'priced_error_pct', MARGIN_WINDOW_SIZE);
  return {
    marginPct: getMarginPct(errors.map((error) => error.errorPct)),
    newItemCents: getNewItemCents(await getNewItemLineTotals(connection)),
    recordsAdjustments: await hasRecentAdjustment(connection),
  };
}
