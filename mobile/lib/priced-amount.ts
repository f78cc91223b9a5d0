import { isValidQuantity, roundQuantity } from '@/lib/quantity';
import { findPricedRewrite, resolveAmount, type Amount } from '@/lib/unit-rewrite';
import type { ItemInput, PricedProduct, Unit } from '@/types/domain';

/** From this value on, a bare number is read as g or ml and not as kg, L or packs. */
const MIN_SMALL_UNIT_QUANTITY = 50;

const SMALL_UNITS: Partial<Record<Unit, Unit>> = { kg: 'g', l: 'ml' };

function readBareNumber(quantity: number, product: PricedProduct): Amount | null {
  const { unit, quantity: startingQuantity } = resolveAmount(
    { quantity: null, unit: null },
    product,
  );
  if (!product.prices[unit]) return null;

  if (quantity >= MIN_SMALL_UNIT_QUANTITY) {
    const smallUnit = SMALL_UNITS[unit];
    if (!smallUnit) return { quantity, unit };
    return findPricedRewrite({ quantity, unit: smallUnit }, product.prices);
  }
  const total = roundQuantity(quantity * (product.packageQuantities[unit] ?? startingQuantity));
  return isValidQuantity(total) ? { quantity: total, unit } : null;
}

/**
 * An amount with a price to offer beside an `entry` that has none: `200 g` as 0.2 kg, or the `2` of
 * `2 potatoes` as 2 kg. It is never applied unless the shopper selects it.
 */
export function findPricedAmount(entry: ItemInput, product: PricedProduct): Amount | null {
  const amount = resolveAmount(entry, product);
  if (product.prices[amount.unit]) return null;
  return entry.quantity !== null && entry.unit === null
    ? readBareNumber(entry.quantity, product)
    : findPricedRewrite(amount, product.prices);
}
