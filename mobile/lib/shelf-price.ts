import { getPurchaseQuantity } from '@/lib/estimate';
import { getLineTotal } from '@/lib/price';
import { getPriceBasis } from '@/lib/units';
import type { TripItem, Unit } from '@/types/domain';

/** The quantity that a typed amount pays for. */
export type PriceScope = 'line' | 'unit' | 'package';

type Purchase = { unit: Unit; purchaseQuantity: number; packageQuantity: number | null };

export function getScopeQuantity(
  scope: PriceScope,
  { unit, purchaseQuantity, packageQuantity }: Purchase,
): number {
  if (scope === 'unit') return getPriceBasis(unit);
  return scope === 'package' ? (packageQuantity ?? purchaseQuantity) : purchaseQuantity;
}

/** The scope that `typedPrice` was entered in; `line` if there is none. */
export function getTypedScope({ typedPrice, unit, packageQuantity }: TripItem): PriceScope {
  if (typedPrice?.perQuantity === packageQuantity) return 'package';
  return typedPrice?.perQuantity === getPriceBasis(unit) ? 'unit' : 'line';
}

/** The typed amount of `item` in the scope that `getTypedScope` gives, or null. */
export function getTypedCents(item: TripItem): number | null {
  if (!item.typedPrice) return null;
  return getTypedScope(item) === 'line'
    ? getLineTotal(item.typedPrice, getPurchaseQuantity(item))
    : item.typedPrice.cents;
}
