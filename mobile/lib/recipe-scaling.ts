import { MAX_QUANTITY, MAX_SERVINGS, MIN_SERVINGS } from '@/constants/limits';
import { divideRounded, normalizeNumberText } from '@/lib/decimal';
import { sumLineTotals } from '@/lib/estimate';
import { findLineTotal } from '@/lib/price';
import { toThousandths } from '@/lib/quantity';
import { RuleError } from '@/lib/rule-error';
import type { Estimate, Item, ParseFailure } from '@/types/domain';
import type { Ingredient, Recipe } from '@/types/recipe';

type CostedIngredient = Pick<Item, 'quantity' | 'estimatedPrice'>;

export function parseServings(text: string): { ok: true; servings: number } | ParseFailure {
  const digits = normalizeNumberText(text);
  const servings = Number(digits);
  return /^\d+$/.test(digits) && servings >= MIN_SERVINGS && servings <= MAX_SERVINGS
    ? { ok: true, servings }
    : { ok: false, reason: `Enter a whole number from ${MIN_SERVINGS} to ${MAX_SERVINGS}` };
}

/** `quantity` × `servings` ÷ `baseServings`, rounded half up to 2 decimals and at least 0.01. */
export function scaleQuantity(quantity: number, baseServings: number, servings: number): number {
  const hundredths = divideRounded(
    BigInt(toThousandths(quantity) * servings),
    BigInt(baseServings * 10),
  );
  return Math.max(hundredths, 1) / 100;
}

export function scaleIngredients(recipe: Recipe, servings: number): Ingredient[] {
  return recipe.ingredients.map((ingredient) => ({
    ...ingredient,
    quantity: scaleQuantity(ingredient.quantity, recipe.baseServings, servings),
  }));
}

/** The scaled ingredients that are not at home; empty while `recipe` is inactive. */
export function getNeededIngredients(recipe: Recipe): Ingredient[] {
  if (recipe.activeServings === null) return [];
  return scaleIngredients(recipe, recipe.activeServings).filter(({ atHome }) => !atHome);
}

/** Throws a `RuleError` if a needed ingredient of `recipe` scales beyond `MAX_QUANTITY`. */
export function validateScaledQuantities(recipe: Recipe): void {
  const ingredient = getNeededIngredients(recipe).find(({ quantity }) => quantity > MAX_QUANTITY);
  if (ingredient) {
    throw new RuleError(`That is too much ${ingredient.name} for one trip. Choose fewer servings`);
  }
}

/** Pro rata: an ingredient is never rounded up to packs. */
export function getIngredientCost({ quantity, estimatedPrice }: CostedIngredient): number | null {
  return findLineTotal(estimatedPrice, quantity);
}

export function estimateIngredients(ingredients: CostedIngredient[]): Estimate {
  return sumLineTotals(ingredients.map(getIngredientCost));
}

export function getCostPerServing(cost: Estimate, servings: number): Estimate {
  return { ...cost, cents: divideRounded(BigInt(cost.cents), BigInt(servings)) };
}
