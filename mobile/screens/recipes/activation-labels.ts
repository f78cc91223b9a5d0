import { formatEstimate, getPurchaseQuantity } from '@/lib/estimate';
import { formatQuantity } from '@/lib/quantity';
import { estimateIngredients } from '@/lib/recipe-scaling';
import type { ShareOverride } from '@/lib/recipe-shares';
import { formatCount, joinDetails } from '@/lib/text';
import type { MoneyFormat } from '@/types/domain';
import type { Ingredient } from '@/types/recipe';

function formatOverride(override: ShareOverride, locale: string): string {
  if (override.kind === 'removed') return 'you removed it from the trip';
  const { item } = override;
  const amount = formatQuantity(getPurchaseQuantity(item), item.unit, locale);
  return override.kind === 'checked' ? `${amount} already in the cart` : `trip keeps ${amount}`;
}

/** Gives `400 g · at home`, `400 g · sold in packs of 1,000 g` or `6 · 4 already in the cart`. */
export function formatIngredientCaption(
  ingredient: Ingredient,
  override: ShareOverride | undefined,
  locale: string,
): string {
  const { quantity, unit, packageQuantity } = ingredient;
  const amount = formatQuantity(quantity, unit, locale);
  if (ingredient.atHome) return joinDetails(amount, 'at home');
  if (override) return joinDetails(amount, formatOverride(override, locale));
  return joinDetails(
    // A bare count would read as a stray number.
    unit === 'unit' ? `${amount} needed` : amount,
    packageQuantity !== null && `sold in packs of ${formatQuantity(packageQuantity, unit, locale)}`,
    ingredient.estimatedPrice?.isInferred && 'inferred',
  );
}

export function formatSubmitLabel(
  neededIngredients: Ingredient[],
  { isTripOpen, isInTrip }: { isTripOpen: boolean; isInTrip: boolean },
  format: MoneyFormat,
): string {
  if (!isTripOpen) return 'Add to next trip';
  if (neededIngredients.length === 0) return isInTrip ? 'Update trip' : 'Activate · nothing to buy';
  return joinDetails(
    isInTrip ? 'Update trip' : `Add ${formatCount(neededIngredients.length, 'item')} to trip`,
    formatEstimate(estimateIngredients(neededIngredients), format),
  );
}
