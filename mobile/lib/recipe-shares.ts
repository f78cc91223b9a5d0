import { sumSourceQuantities } from '@/lib/merging';
import { addQuantities } from '@/lib/quantity';
import { getNeededIngredients } from '@/lib/recipe-scaling';
import type { Item, TripItem, TripItemSource } from '@/types/domain';
import type { Ingredient, Recipe } from '@/types/recipe';

/** Why a needed ingredient does not follow the recipe's servings. */
export type ShareOverride =
  | { kind: 'checked' | 'edited'; item: TripItem }
  /** The shopper removed its row from the trip. */
  | { kind: 'removed' };

type ShareChanges = { additions: Ingredient[]; updatedItems: TripItem[]; deletedItemIds: string[] };

/** A trip item that carries the recipe's `source`. `isFixed` items keep their quantity. */
type SourcedItem = RowKey & { item: TripItem; source: TripItemSource; isFixed: boolean };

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
  if (item.quantity === sumSourceQuantities(item)) return false;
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

function getTripShares(recipe: Recipe): Ingredient[] {
  return recipe.isInTrip ? getNeededIngredients(recipe) : [];
}

function getSourcedItems(
  tripItems: TripItem[],
  previousRecipe: Recipe,
  recipe: Recipe,
): SourcedItem[] {
  const knownShares = [...getTripShares(previousRecipe), ...getNeededIngredients(recipe)];
  return tripItems.flatMap((item) => {
    const source = item.sources.find(({ kind, refId }) => kind === 'recipe' && refId === recipe.id);
    if (!source) return [];
    const isUnitChanged = !findByRowKey(knownShares, item);
    const isFixed = item.checked || isUnitChanged || isEditedByHand(item, source);
    return { productId: item.productId, unit: item.unit, item, source, isFixed };
  });
}

/** By ingredient id, the needed ingredients of `recipe` whose trip row the shopper has settled. */
export function getShareOverrides(
  tripItems: TripItem[],
  previousRecipe: Recipe,
  recipe: Recipe,
): Map<string, ShareOverride> {
  const previousShares = getTripShares(previousRecipe);
  const shares = getNeededIngredients(recipe);
  const sourcedItems = getSourcedItems(tripItems, previousRecipe, recipe);
  const otherUnitItems = sourcedItems.filter((row) => row.isFixed && !findByRowKey(shares, row));

  const overrides = new Map<string, ShareOverride>();
  for (const share of shares) {
    const row =
      findByRowKey(sourcedItems, share) ??
      otherUnitItems.find(({ productId }) => productId === share.productId);
    if (row?.isFixed) {
      overrides.set(share.id, { kind: row.item.checked ? 'checked' : 'edited', item: row.item });
    } else if (!row && findByRowKey(previousShares, share)) {
      overrides.set(share.id, { kind: 'removed' });
    }
  }
  return overrides;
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
  const shares = getNeededIngredients(recipe);
  const sourcedItems = getSourcedItems(tripItems, previousRecipe, recipe);
  const overrides = getShareOverrides(tripItems, previousRecipe, recipe);

  const items = sourcedItems.map(({ item, source, isFixed }) => {
    const share = isFixed ? source : findByRowKey(shares, item);
    const newSource = share ? { ...source, name: recipe.name, quantity: share.quantity } : null;
    return replaceSource(item, source, newSource);
  });
  return {
    additions: shares.filter(
      (share) => !overrides.has(share.id) && !findByRowKey(sourcedItems, share),
    ),
    updatedItems: items.filter((item) => item.quantity > 0),
    deletedItemIds: items.filter((item) => item.quantity === 0).map((item) => item.id),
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
