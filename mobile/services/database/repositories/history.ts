import sumBy from 'lodash/sumBy';

import { getMonthIndex, getMonthStart, type MonthIndex } from '@/lib/dates';
import {
  getChartMonths,
  getSpendingBreakdown,
  type MonthTotal,
  type PricedLine,
  type SpendingBreakdown,
} from '@/lib/spending';
import { ACCURACY_WINDOW_SIZE } from '@/lib/trust';
import type { Connection } from '@/services/database/database';
import { getRecentErrors, type TripError } from '@/services/database/repositories/trust';
import type { TripOutcome } from '@/types/domain';

export type TripSummary = {
  id: string;
  closedAt: number;
  receiptCents: number;
  adjustmentCents: number;
  estimateCents: number;
  isEstimateComplete: boolean;
  errorPct: number | null;
  outcome: TripOutcome;
  isPastReceipt: boolean;
};

export type History = {
  /** The time of the read, which day labels are relative to. */
  now: number;
  monthIndex: MonthIndex;
  currentMonthIndex: MonthIndex;
  /** The current month, or that of a later trip if the clock or time zone was set back. */
  lastMonthIndex: MonthIndex;
  firstTripMonthIndex: MonthIndex;
  lastTripMonthIndex: MonthIndex;
  totalCents: number;
  monthTotals: MonthTotal[];
  trips: TripSummary[];
  breakdown: SpendingBreakdown;
  /** Of the latest trips with a complete estimate, in any month; newest first. */
  errors: TripError[];
  /** Like `errors`, but over the estimated lines. */
  pricedErrors: TripError[];
};

type TripSummaryRow = Omit<TripSummary, 'isEstimateComplete' | 'isPastReceipt'> & {
  isEstimateComplete: number;
  isPastReceipt: number;
};

/** The half-open interval of `monthIndex` in local time. */
function getMonthBounds(monthIndex: MonthIndex): [number, number] {
  return [getMonthStart(monthIndex), getMonthStart(monthIndex + 1)];
}

function getMonthTotals(connection: Connection, months: MonthIndex[]): Promise<MonthTotal[]> {
  return connection.getAll<MonthTotal>(
    `SELECT month.value ->> 0 AS monthIndex,
            (SELECT coalesce(sum(receipt_cents), 0) FROM trips
             WHERE closed_at >= month.value ->> 1 AND closed_at < month.value ->> 2) AS cents
     FROM json_each(?) AS month ORDER BY month.key`,
    [JSON.stringify(months.map((monthIndex) => [monthIndex, ...getMonthBounds(monthIndex)]))],
  );
}

async function getMonthTrips(connection: Connection, month: MonthIndex): Promise<TripSummary[]> {
  const rows = await connection.getAll<TripSummaryRow>(
    `SELECT id, closed_at AS closedAt, receipt_cents AS receiptCents,
            adjustment_cents AS adjustmentCents, estimate_cents AS estimateCents,
            estimate_complete AS isEstimateComplete, error_pct AS errorPct, outcome,
            is_past_receipt AS isPastReceipt
     FROM trips WHERE closed_at >= ? AND closed_at < ? ORDER BY closed_at DESC, id DESC`,
    getMonthBounds(month),
  );
  return rows.map((row) => ({
    ...row,
    isEstimateComplete: row.isEstimateComplete === 1,
    isPastReceipt: row.isPastReceipt === 1,
  }));
}

function getMonthLines(connection: Connection, month: MonthIndex): Promise<PricedLine[]> {
  return connection.getAll<PricedLine>(
    `SELECT product.category, item.quantity,
            coalesce(item.typed_cents, observation.cents, item.estimated_cents) AS cents,
            coalesce(item.typed_per_quantity, observation.per_quantity,
                     item.estimated_per_quantity) AS perQuantity
     FROM trips AS trip
     JOIN trip_items AS item ON item.trip_id = trip.id
     JOIN products AS product ON product.id = item.product_id
     LEFT JOIN price_observations AS observation ON observation.trip_item_id = item.id
     WHERE trip.closed_at >= ? AND trip.closed_at < ? AND perQuantity IS NOT NULL`,
    getMonthBounds(month),
  );
}

/** The History tab for `selectedMonthIndex`, by default the month of `now`. Null with no closed trip. */
export async function getHistory(
  connection: Connection,
  { selectedMonthIndex, now }: { selectedMonthIndex: MonthIndex | null; now: number },
): Promise<History | null> {
  const [span] = await connection.getAll<{ first: number | null; last: number | null }>(
    `SELECT (SELECT min(closed_at) FROM trips) AS first, (SELECT max(closed_at) FROM trips) AS last`,
  );
  if (!span || span.first === null || span.last === null) return null;

  const currentMonthIndex = getMonthIndex(now);
  const lastTripMonthIndex = getMonthIndex(span.last);
  const lastMonthIndex = Math.max(currentMonthIndex, lastTripMonthIndex);
  const monthIndex = Math.min(selectedMonthIndex ?? currentMonthIndex, lastMonthIndex);
  const trips = await getMonthTrips(connection, monthIndex);
  return {
    now,
    monthIndex,
    currentMonthIndex,
    lastMonthIndex,
    firstTripMonthIndex: getMonthIndex(span.first),
    lastTripMonthIndex,
    totalCents: sumBy(trips, 'receiptCents'),
    monthTotals: await getMonthTotals(connection, getChartMonths(monthIndex, lastMonthIndex)),
    trips,
    breakdown: getSpendingBreakdown(trips, await getMonthLines(connection, monthIndex)),
    errors: await getRecentErrors(connection, 'error_pct', ACCURACY_WINDOW_SIZE),
    pricedErrors: await getRecentErrors(connection, 'priced_error_pct', ACCURACY_WINDOW_SIZE),
  };
}
