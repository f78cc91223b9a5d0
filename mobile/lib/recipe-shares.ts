import sumBy from 'lodash/sumBy';

import { addQuantities, roundQuantity } from '@/lib/quantity';
import { getNeededIngredients } from '@/lib/recipe-scaling';
import type { Item, TripItem, TripItemSource } from '@/types/domain';
import type { Ingredient, Recipe } from '@/types/recipe';

/** Why a needed ingredient does not follow the recipe's servings. */
export type ShareOverride =
  | { kind: 'checked' | 'edited'; item: TripItem }
  /** The shopper removed its row from the trip. */
  | { kind: 'removed' };

export type ShareChanges = {
  additions: Ingredient[];
  updatedItems: TripItem[];
  deletedItemIds: string[];
  overridesByIngredientId: Map<string, ShareOverride>;
};

type RowKey = Pick<Item, 'productId' | 'unit'>;

function findByRowKey<Row extends RowKey>(rows: Row[], key: RowKey): Row | undefined {
  return rows.find((row) => row.productId === key.productId && row.unit === key.unit);
}

/**
 * Merging more into an edited row clears `isQuantityEdited`, but leaves its quantity different from
 * the sum of its sources. Then only a `source` merged after the edit can still be subtracted.
 */
function isEditedByHand(item: TripItem, source: TripItemSource): boolean {
  if (item.isQuantityEdited) return true;
  if (item.quantity === roundQuantity(sumBy(item.sources, 'quantity'))) return false;
  return source !== item.sources.at(-1) || item.quantity <= source.quantity;
}

/** Replaces `source` in `item` by `newSource`. The quantity is 0 if nothing is left. */
function replaceSource(
  item: TripItem,
  source: TripItemSource,
  newSource: TripItemSource | null,
): TripItem {
  return {
    ...item,
    quantity: addQuantities(item.quantity - source.quantity, newSource?.quantity ?? 0),
    sources: item.sources.flatMap((other) => (other === source ? (newSource ?? []) : other)),
  };
}

/**
 * The changes to `tripItems` that replace the share of `previousRecipe` by that of `recipe`.
 * A row that the shopper checked, edited, gave another unit or removed stays as they left it.
 */
export function getShareChanges(
  tripItems: TripItem[],
  previousRecipe: Recipe,
  recipe: Recipe,
): ShareChanges {
  const previousShares = previousRecipe.isInTrip ? getNeededIngredients(previousRecipe) : [];
  const shares = getNeededIngredients(recipe);
  const replacedItems: TripItem[] = [];
  const fixedItems: TripItem[] = [];
  const updatedItems: TripItem[] = [];

  for (const item of tripItems) {
    const source = item.sources.find(({ kind, refId }) => kind === 'recipe' && refId === recipe.id);
    if (!source) continue;
    const share = findByRowKey(shares, item);
    const isUnitChanged = !share && !findByRowKey(previousShares, item);
    const namedSource = { ...source, name: recipe.name };
    if (item.checked || isUnitChanged || isEditedByHand(item, source)) {
      fixedItems.push(item);
      updatedItems.push(replaceSource(item, source, namedSource));
    } else {
      const newSource = share ? { ...namedSource, quantity: share.quantity } : null;
      replacedItems.push(replaceSource(item, source, newSource));
    }
  }

  const otherUnitItems = fixedItems.filter((item) => !findByRowKey(shares, item));
  const additions: Ingredient[] = [];
  const overridesByIngredientId = new Map<string, ShareOverride>();
  for (const share of shares.filter((candidate) => !findByRowKey(replacedItems, candidate))) {
    const item =
      findByRowKey(fixedItems, share) ??
      otherUnitItems.find(({ productId }) => productId === share.productId);
    if (item) {
      overridesByIngredientId.set(share.id, { kind: item.checked ? 'checked' : 'edited', item });
    } else if (findByRowKey(previousShares, share)) {
      overridesByIngredientId.set(share.id, { kind: 'removed' });
    } else {
      additions.push(share);
    }
  }

  return {
    additions,
    updatedItems: [...updatedItems, ...replacedItems.filter((item) => item.quantity > 0)],
    deletedItemIds: replacedItems.filter((item) => item.quantity === 0).map((item) => item.id),
    overridesByIngredientId,
  };
}

/** `recipe` as it is stored after activation for `servings`. */
export function applyActivation(
  recipe: Recipe,
  { servings, atHomeProductIds }: { servings: number; atHomeProductIds: string[] },
): Recipe {
  return {
    ...recipe,
    activeServings: servings,
    ingredients: recipe.ingredients.map((ingredient) => ({
      ...ingredient,
      atHome: atHomeProductIds.includes(ingredient.productId),
    })),
  };
}
