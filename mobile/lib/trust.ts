import mean from 'lodash/mean';
import meanBy from 'lodash/meanBy';
import sortBy from 'lodash/sortBy';

import { estimateItems, type CostedItem } from '@/lib/estimate';

export const ACCURACY_WINDOW_SIZE = 10;
export const MIN_ACCURACY_TRIP_COUNT = 3;
export const MARGIN_WINDOW_SIZE = 20;

const MIN_MARGIN_TRIP_COUNT = 5;
const MARGIN_COVERAGE_PCT = 80;
const MIN_NEW_ITEM_COUNT = 5;

export type Trust = {
  /** The error that 4 in 5 trips stay within, as a share of what was paid; null with too few. */
  marginPct: number | null;
  /** The mean line total lately typed for unpriced items. Never a price, nor part of a total. */
  newItemCents: number | null;
  /** True if a recent trip had an adjustment: the estimate is then "before tax & extras". */
  recordsAdjustments: boolean;
};

export type LikelyRange = { lowCents: number; highCents: number };

/** The mean absolute error of the latest trips, or null with too few. `errorPcts` is newest first. */
export function getAccuracyPct(errorPcts: number[]): number | null {
  if (errorPcts.length < MIN_ACCURACY_TRIP_COUNT) return null;
  return meanBy(errorPcts.slice(0, ACCURACY_WINDOW_SIZE), Math.abs);
}

/** The ⌈0.8(n+1)⌉-th smallest absolute error of the latest n. `pricedErrorPcts` is newest first. */
export function getMarginPct(pricedErrorPcts: number[]): number | null {
  const errors = sortBy(pricedErrorPcts.slice(0, MARGIN_WINDOW_SIZE).map(Math.abs));
  if (errors.length < MIN_MARGIN_TRIP_COUNT) return null;
  const rank = Math.ceil((MARGIN_COVERAGE_PCT * (errors.length + 1)) / 100);
  return errors[rank - 1] ?? null;
}

export function getNewItemCents(lineTotals: number[]): number | null {
  return lineTotals.length < MIN_NEW_ITEM_COUNT ? null : Math.round(mean(lineTotals));
}

/**
 * The likely cost of the priced `items`: typed lines are exact, and `marginPct` applies to the lines
 * still estimated. The error is a share of what is paid, so the bounds are estimate ÷ (1 ± margin).
 * Null if no line is estimated, or if the margin is unknown or, from 100%, has no upper bound.
 */
export function getLikelyRange(items: CostedItem[], marginPct: number | null): LikelyRange | null {
  const typedCents = estimateItems(items.filter((item) => item.typedPrice)).cents;
  const estimatedCents = estimateItems(items.filter((item) => !item.typedPrice)).cents;
  if (marginPct === null || marginPct >= 100 || estimatedCents === 0) return null;
  const margin = marginPct / 100;
  return {
    lowCents: typedCents + Math.round(estimatedCents / (1 + margin)),
    highCents: typedCents + Math.round(estimatedCents / (1 - margin)),
  };
}
