import { validateScaledQuantities } from '@/lib/recipe-scaling';
import { applyActivation, getShareChanges } from '@/lib/recipe-shares';
import type { Transaction } from '@/services/database/database';
import { deleteRows } from '@/services/database/delete-rows';
import { getOpenTrip, getOrCreateOpenTrip } from '@/services/database/repositories/open-trip';
import { getPendingRecipes, requireRecipe } from '@/services/database/repositories/recipes';
import { saveOpenTripItems } from '@/services/database/repositories/trip-item-rows';
import { addSourceToTrip } from '@/services/database/repositories/trip-items';
import type { Recipe } from '@/types/recipe';

export type ActivationInput = { recipeId: string; servings: number; atHomeProductIds: string[] };

/** Replaces the open trip's share of `previousRecipe` by that of `recipe`, if a trip is open. */
export async function replaceRecipeShare(
  transaction: Transaction,
  previousRecipe: Recipe,
  recipe: Recipe,
): Promise<void> {
  const trip = await getOpenTrip(transaction);
  if (!trip) return;
  const changes = getShareChanges(trip.items, previousRecipe, recipe);
  await deleteRows(transaction, 'trip_items', changes.deletedItemIds);
  await saveOpenTripItems(transaction, trip.id, changes.updatedItems);
  if (changes.additions.length > 0) {
    const source = { kind: 'recipe', refId: recipe.id, name: recipe.name } as const;
    await addSourceToTrip(transaction, source, changes.additions);
  }
  await transaction.run('UPDATE recipes SET trip_id = ? WHERE id = ?', [
    recipe.activeServings === null ? null : trip.id,
    recipe.id,
  ]);
}

/** Activates the recipe, or updates its activation. An open trip follows at once. */
export async function activateRecipe(
  transaction: Transaction,
  input: ActivationInput,
): Promise<void> {
  const previousRecipe = await requireRecipe(transaction, input.recipeId);
  const recipe = applyActivation(previousRecipe, input);
  validateScaledQuantities(recipe);

  // An untouched toggle of an active recipe may be older than the product's pantry flag.
  const toggledProductIds = previousRecipe.ingredients
    .filter(({ productId, atHome }) => atHome !== input.atHomeProductIds.includes(productId))
    .map(({ productId }) => productId);
  const atHomeJson = JSON.stringify(input.atHomeProductIds);
  await transaction.run(
    `UPDATE products SET at_home = id IN (SELECT value FROM json_each(?))
     WHERE id IN (SELECT value FROM json_each(?))`,
    [atHomeJson, JSON.stringify(toggledProductIds)],
  );
  await transaction.run(
    `UPDATE recipe_ingredients SET at_home = product_id IN (SELECT value FROM json_each(?))
     WHERE recipe_id = ?`,
    [atHomeJson, recipe.id],
  );
  await transaction.run('UPDATE recipes SET active_servings = ? WHERE id = ?', [
    input.servings,
    recipe.id,
  ]);
  await replaceRecipeShare(transaction, previousRecipe, recipe);
}

export async function deactivateRecipe(transaction: Transaction, recipeId: string): Promise<void> {
  const recipe = await requireRecipe(transaction, recipeId);
  await transaction.run('UPDATE recipes SET active_servings = NULL WHERE id = ?', [recipeId]);
  await replaceRecipeShare(transaction, recipe, { ...recipe, activeServings: null });
}

/**
 * Adds the active recipes that the trip does not hold yet: those among `recipeIds`, or else all.
 * Starts a trip if there is one to add and none is open.
 */
export async function addActiveRecipesToTrip(
  transaction: Transaction,
  recipeIds?: string[],
): Promise<void> {
  const pendingRecipes = await getPendingRecipes(transaction);
  const recipes = pendingRecipes.filter((recipe) => recipeIds?.includes(recipe.id) ?? true);
  if (recipes.length > 0) await getOrCreateOpenTrip(transaction);
  for (const recipe of recipes) await replaceRecipeShare(transaction, recipe, recipe);
}
