import sortBy from 'lodash/sortBy';

import { divideRounded } from '@/lib/decimal';
import { formatMoney } from '@/lib/money';
import { toThousandths } from '@/lib/quantity';
import { getPriceBasis, UNIT_LABELS } from '@/lib/units';
import type { KnownPrice, MoneyFormat, Price, PriceSource, Unit } from '@/types/domain';

export const PRICE_WINDOW_SIZE = 3;

type Observation = Price & { source: PriceSource };

const toBigThousandths = (quantity: number): bigint => BigInt(toThousandths(quantity));

/** The cost of `quantity` at `price`, rounded half up to a cent. */
export function getLineTotal(price: Price, quantity: number): number {
  if (quantity === price.perQuantity) return price.cents;
  return divideRounded(
    BigInt(price.cents) * toBigThousandths(quantity),
    toBigThousandths(price.perQuantity),
  );
}

/** Like `getLineTotal`, but null for an unknown `price`. */
export function findLineTotal(price: Price | null, quantity: number): number | null {
  return price && getLineTotal(price, quantity);
}

/** The price held by a pair of nullable columns. */
export function toPrice(cents: number | null, perQuantity: number | null): Price | null {
  return cents === null || perQuantity === null ? null : { cents, perQuantity };
}

/** Unrounded cents per 1 unit, for comparing and plotting prices. Totals use `getLineTotal`. */
export function getUnitRate({ cents, perQuantity }: Price): number {
  return cents / perQuantity;
}

export function getPriceChangePct(previousPrice: Price, price: Price): number {
  return (getUnitRate(price) / getUnitRate(previousPrice) - 1) * 100;
}

function hasSameRate(first: Price, second: Price): boolean {
  return (
    BigInt(first.cents) * toBigThousandths(second.perQuantity) ===
    BigInt(second.cents) * toBigThousandths(first.perQuantity)
  );
}

function getMeanPrice(first: Price, second: Price): Price {
  const perQuantity = Math.max(first.perQuantity, second.perQuantity);
  const firstBasis = toBigThousandths(first.perQuantity);
  const secondBasis = toBigThousandths(second.perQuantity);
  const rateSum = BigInt(first.cents) * secondBasis + BigInt(second.cents) * firstBasis;
  const cents = divideRounded(
    rateSum * toBigThousandths(perQuantity),
    2n * firstBasis * secondBasis,
  );
  return { cents, perQuantity };
}

/** The median of the first `PRICE_WINDOW_SIZE` of `observations` (one unit, newest first). */
export function getCurrentPrice(observations: Observation[]): KnownPrice | null {
  const sorted = sortBy(observations.slice(0, PRICE_WINDOW_SIZE), getUnitRate);
  const lower = sorted[Math.floor((sorted.length - 1) / 2)];
  const upper = sorted[Math.floor(sorted.length / 2)];
  if (!lower || !upper) return null;

  const price = lower === upper ? lower : getMeanPrice(lower, upper);
  const isCorroborated = sorted.some(
    (observation) => observation.source !== 'inferred' && hasSameRate(observation, price),
  );
  const dependsOnInference = lower.source === 'inferred' || upper.source === 'inferred';
  return {
    cents: price.cents,
    perQuantity: price.perQuantity,
    isInferred: dependsOnInference && !isCorroborated,
  };
}

/** `price` as it is shown: each, per kg or per 100 g. */
export function getBasisCents(price: Price, unit: Unit): number {
  return getLineTotal(price, getPriceBasis(unit));
}

/** Gives `each`, `/ kg` or `/ 100 g`. */
export function formatPriceBasis(unit: Unit): string {
  if (unit === 'unit') return UNIT_LABELS.unit;
  const basis = getPriceBasis(unit);
  return basis === 1 ? `/ ${UNIT_LABELS[unit]}` : `/ ${basis} ${UNIT_LABELS[unit]}`;
}

/** Gives `$1.30 each` or `$0.90 / 100 g`. */
export function formatUnitPrice(price: Price, unit: Unit, format: MoneyFormat): string {
  return `${formatMoney(getBasisCents(price, unit), format)} ${formatPriceBasis(unit)}`;
}
