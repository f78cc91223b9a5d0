import sortBy from 'lodash/sortBy';

import { categorizeProduct } from '@/lib/categorize';
import { getNameKey, getSearchKey } from '@/lib/names';
import { isSameProduct } from '@/lib/product-search';
import { addQuantities } from '@/lib/quantity';
import { resolveAmount } from '@/lib/unit-rewrite';
import type { Item, ItemInput, PricedProduct } from '@/types/domain';
import type { DraftIngredient } from '@/types/recipe';

const hasSameName = (first: { name: string }, second: { name: string }): boolean =>
  getNameKey(first.name) === getNameKey(second.name);

/** Inserts `addition` at its position, or sums it into the row of the same product and unit. */
export function mergeIngredient(
  ingredients: DraftIngredient[],
  addition: DraftIngredient,
): DraftIngredient[] {
  const duplicate = ingredients.find(
    (ingredient) => ingredient.unit === addition.unit && hasSameName(ingredient, addition),
  );
  if (!duplicate) return sortBy([addition, ...ingredients], 'position');
  const quantity = addQuantities(duplicate.quantity, addition.quantity);
  return ingredients.map((row) => (row === duplicate ? { ...row, quantity } : row));
}

/** Appends `input`. A null `product` is not stored yet, so it may repeat another unsaved row. */
export function addIngredient(
  ingredients: DraftIngredient[],
  input: ItemInput & Pick<DraftIngredient, 'id' | 'position'>,
  product: PricedProduct | null,
): DraftIngredient[] {
  const sameProductRow = ingredients.find((row) =>
    product
      ? row.product?.id === product.id
      : isSameProduct({ searchKey: getSearchKey(row.name) }, input.name),
  );
  const { name, category } = sameProductRow ??
    product ?? { name: input.name, category: categorizeProduct(input.name) };
  return mergeIngredient(ingredients, {
    id: input.id,
    position: input.position,
    name,
    category,
    product: sameProductRow?.product ?? product,
    ...resolveAmount(input, product),
  });
}

export function removeIngredient(ingredients: DraftIngredient[], id: string): DraftIngredient[] {
  return ingredients.filter((ingredient) => ingredient.id !== id);
}

/** Replaces the row with the id of `ingredient`. Its category applies to all rows of its product. */
export function replaceIngredient(
  ingredients: DraftIngredient[],
  ingredient: DraftIngredient,
): DraftIngredient[] {
  return mergeIngredient(removeIngredient(ingredients, ingredient.id), ingredient).map((row) =>
    hasSameName(row, ingredient) ? { ...row, category: ingredient.category } : row,
  );
}

/** The row to display. It has no `packageQuantity`, since a recipe's cost is pro rata. */
export function toDraftItem({ product, ...ingredient }: DraftIngredient): Item {
  return {
    ...ingredient,
    productId: product?.id ?? ingredient.id,
    packageQuantity: null,
    estimatedPrice: product?.prices[ingredient.unit] ?? null,
  };
}
