import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

import type { MonthIndex } from '@/lib/dates';
import { getLineTotal } from '@/lib/price';
import { CATEGORIES, type Category, type Price } from '@/types/domain';

const CHART_MONTH_COUNT = 12;

export type MonthTotal = { monthIndex: MonthIndex; cents: number };

/** A bought line at the price it was closed with: typed, inferred or estimated. */
export type PricedLine = Price & { category: Category; quantity: number };

/** The three parts sum exactly to the receipts. `aisles` is ordered by amount, largest first. */
export type SpendingBreakdown = {
  aisles: { category: Category; cents: number }[];
  adjustmentCents: number;
  /** Negative if the receipts came to less than their lines. */
  unexplainedCents: number;
};

/** The months charted with `monthIndex`, oldest first. Pages are counted back from `lastMonthIndex`. */
export function getChartMonths(monthIndex: MonthIndex, lastMonthIndex: MonthIndex): MonthIndex[] {
  const pageIndex = Math.floor((lastMonthIndex - monthIndex) / CHART_MONTH_COUNT);
  const endMonthIndex = lastMonthIndex + 1 - pageIndex * CHART_MONTH_COUNT;
  return range(endMonthIndex - CHART_MONTH_COUNT, endMonthIndex);
}

export function getSpendingBreakdown(
  trips: { receiptCents: number; adjustmentCents: number }[],
  lines: PricedLine[],
): SpendingBreakdown {
  const linesByCategory = groupBy(lines, 'category');
  const aisles = CATEGORIES.map((category) => ({
    category,
    cents: sumBy(linesByCategory[category], (line) => getLineTotal(line, line.quantity)),
  })).filter((aisle) => aisle.cents > 0);
  const adjustmentCents = sumBy(trips, 'adjustmentCents');
  return {
    aisles: orderBy(aisles, 'cents', 'desc'),
    adjustmentCents,
    unexplainedCents: sumBy(trips, 'receiptCents') - adjustmentCents - sumBy(aisles, 'cents'),
  };
}
