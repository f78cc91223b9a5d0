import { getUnitRate } from '@/lib/price';
import type { Price } from '@/types/domain';

/** A slipped decimal is a factor of 10; offers and rises rarely reach this one. */
const OUTLIER_FACTOR = 4;

/** True if `typedPrice` is so far from `knownPrice` that it may be mistyped. Free is deliberate. */
export function isPriceOutlier(typedPrice: Price | null, knownPrice: Price | null): boolean {
  if (!typedPrice || !knownPrice || typedPrice.cents === 0) return false;
  const ratio = getUnitRate(typedPrice) / getUnitRate(knownPrice);
  return ratio >= OUTLIER_FACTOR || ratio <= 1 / OUTLIER_FACTOR;
}
