import orderBy from 'lodash/orderBy';
import sum from 'lodash/sum';

import { getItemTotal, type CostedItem } from '@/lib/estimate';
import { getUnitRate } from '@/lib/price';
import type { KnownPrice, Price, PriceSource } from '@/types/domain';

/** The number of a product's latest observations that its volatility is computed from. */
export const VOLATILITY_WINDOW_SIZE = 10;

const REVIEWED_PRICE_COUNT = 3;
/** The log change assumed before any is observed, so that a price seen once still ranks. */
const PRIOR_LOG_CHANGE = 0.1;
/** A smaller log change is rounding, and is not reported as a change. */
const MIN_REPORTED_LOG_CHANGE = 0.005;

export type PriceVolatility = {
  volatility: number;
  observationCount: number;
  /** The number of consecutive observations whose prices differ. */
  priceChangeCount: number;
  isLatestInferred: boolean;
};

/** Items without an observation have no entry. */
export type VolatilityByItemId = Record<string, PriceVolatility>;

type ReviewableItem = CostedItem & { id: string; estimatedPrice: KnownPrice | null };

/** `reason` is shown to the shopper. */
export type PriceToReview<Item> = { item: Item; reason: string };

/** `observations` are of one product in one unit, newest first. */
export function getVolatility(observations: (Price & { source: PriceSource })[]): PriceVolatility {
  const logChanges = observations.flatMap((observation, index) => {
    const previous = observations[index + 1];
    return previous ? Math.abs(Math.log(getUnitRate(observation) / getUnitRate(previous))) : [];
  });
  return {
    volatility: (sum(logChanges) + PRIOR_LOG_CHANGE) / (logChanges.length + 1),
    observationCount: observations.length,
    priceChangeCount: logChanges.filter((change) => change >= MIN_REPORTED_LOG_CHANGE).length,
    isLatestInferred: observations[0]?.source === 'inferred',
  };
}

function formatReason(estimatedPrice: KnownPrice | null, history: PriceVolatility): string {
  if (!estimatedPrice) return 'No price yet';
  if (estimatedPrice.isInferred) {
    return history.isLatestInferred ? 'Inferred last time' : 'Based on an inferred price';
  }
  if (history.priceChangeCount > 2) return `Changed ${history.priceChangeCount} times lately`;
  if (history.priceChangeCount === 2) return 'Changed twice lately';
  if (history.priceChangeCount === 1) return 'Changed once lately';
  return history.observationCount > 1 ? 'Steady so far' : 'Priced only once';
}

/**
 * Every unpriced item, then the `REVIEWED_PRICE_COUNT` estimates likeliest to be wrong: inferred
 * ones first, then by volatility × line total. Items with a typed price are left out.
 */
export function rankPricesToReview<Item extends ReviewableItem>(
  items: Item[],
  volatilityByItemId: VolatilityByItemId,
): PriceToReview<Item>[] {
  const getHistory = (item: Item): PriceVolatility =>
    volatilityByItemId[item.id] ?? getVolatility([]);
  const untypedItems = items.filter((item) => !item.typedPrice);
  const estimatedItems = orderBy(
    untypedItems.filter((item) => item.estimatedPrice),
    [
      (item) => item.estimatedPrice?.isInferred,
      (item) => getHistory(item).volatility * (getItemTotal(item) ?? 0),
    ],
    ['desc', 'desc'],
  );
  return [
    ...untypedItems.filter((item) => !item.estimatedPrice),
    ...estimatedItems.slice(0, REVIEWED_PRICE_COUNT),
  ].map((item) => ({ item, reason: formatReason(item.estimatedPrice, getHistory(item)) }));
}
