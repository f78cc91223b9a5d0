import { isValidQuantity, roundQuantity } from '@/lib/quantity';
import { isSmallUnit } from '@/lib/units';
import { UNITS, type PricedProduct, type PricesByUnit, type Unit } from '@/types/domain';

export type Amount = { quantity: number; unit: Unit };

const PAIRED_UNITS: Partial<Record<Unit, { unit: Unit; factor: number }>> = {
  g: { unit: 'kg', factor: 1 / 1000 },
  kg: { unit: 'g', factor: 1000 },
  ml: { unit: 'l', factor: 1 / 1000 },
  l: { unit: 'ml', factor: 1000 },
  oz: { unit: 'lb', factor: 1 / 16 },
  lb: { unit: 'oz', factor: 16 },
};

/** The same amount in the paired unit (200 g as 0.2 kg), or null if it has no valid form there. */
export function convertToPairedUnit({ quantity, unit }: Amount): Amount | null {
  const pairedUnit = PAIRED_UNITS[unit];
  if (!pairedUnit) return null;
  const convertedQuantity = roundQuantity(quantity * pairedUnit.factor);
  if (!isValidQuantity(convertedQuantity)) return null;
  return { quantity: convertedQuantity, unit: pairedUnit.unit };
}

/** The rewrite to offer for an `amount` whose unit has no price while its paired unit has one. */
export function findPricedRewrite(amount: Amount, prices: PricesByUnit): Amount | null {
  if (prices[amount.unit]) return null;
  const rewrite = convertToPairedUnit(amount);
  return rewrite && prices[rewrite.unit] ? rewrite : null;
}

function getStartingUnit({ defaultUnit, prices }: PricedProduct): Unit {
  if (prices[defaultUnit]) return defaultUnit;
  return UNITS.find((unit) => prices[unit]) ?? defaultUnit;
}

/**
 * Completes a typed amount. With nothing typed, the row starts in the unit that has a price;
 * in g or ml it starts at the quantity last priced, since 1 g is never meant.
 * A bare number is a count.
 */
export function resolveAmount(
  typed: { quantity: number | null; unit: Unit | null },
  product: PricedProduct | null,
): Amount {
  if (typed.quantity !== null) return { quantity: typed.quantity, unit: typed.unit ?? 'unit' };
  const unit = typed.unit ?? (product ? getStartingUnit(product) : 'unit');
  return { quantity: isSmallUnit(unit) ? (product?.prices[unit]?.perQuantity ?? 100) : 1, unit };
}
