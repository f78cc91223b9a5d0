import { getCurrentPrice, getPriceChangePct, PRICE_WINDOW_SIZE } from '@/lib/price';
import type { Price, PriceSource } from '@/types/domain';

export type DatedObservation = Price & { source: PriceSource; observedAt: number };

/** `since` is the time of the earlier price's newest observation. */
export type PriceChange = { pct: number; since: number };

/**
 * Compares the current price with what it was up to `PRICE_WINDOW_SIZE` purchases ago.
 * `observations` are in one unit, newest first.
 */
export function getRecentChange(observations: DatedObservation[]): PriceChange | null {
  if (observations.length < 2) return null;
  const earlierObservations = observations.slice(
    Math.min(PRICE_WINDOW_SIZE, observations.length - 1),
  );
  const price = getCurrentPrice(observations);
  const earlierPrice = getCurrentPrice(earlierObservations);
  const since = earlierObservations[0]?.observedAt;
  if (!price || !earlierPrice || since === undefined) return null;
  return { pct: getPriceChangePct(earlierPrice, price), since };
}
