import keyBy from 'lodash/keyBy';

import { categorizeProduct } from '@/lib/categorize';
import { requireName } from '@/lib/names';
import { addQuantities } from '@/lib/quantity';
import { validateScaledQuantities } from '@/lib/recipe-scaling';
import { createId } from '@/services/database/create-id';
import type { Connection, Transaction } from '@/services/database/database';
import { insertRows } from '@/services/database/insert-rows';
import { formatPriceKey } from '@/services/database/repositories/prices';
import {
  getProducts,
  resolveItems,
  setProductCategory,
  type ResolvedItem,
} from '@/services/database/repositories/products';
import { replaceRecipeShare } from '@/services/database/repositories/recipe-activation';
import { getRecipe, requireRecipe } from '@/services/database/repositories/recipes';
import type { ItemInput, PricedProduct } from '@/types/domain';
import type { DraftIngredient, Recipe, RecipeDraft } from '@/types/recipe';

type IngredientInput = ItemInput & Partial<Pick<DraftIngredient, 'category' | 'product'>>;

type RecipeInput = Omit<RecipeDraft, 'ingredients'> & { ingredients: IngredientInput[] };

async function getProductsById(
  connection: Connection,
  productIds: string[],
): Promise<Record<string, PricedProduct>> {
  return keyBy(await getProducts(connection, productIds), (product) => product.id);
}

export async function getRecipeDraft(
  connection: Connection,
  recipeId: string,
): Promise<RecipeDraft | null> {
  const recipe = await getRecipe(connection, recipeId);
  if (!recipe) return null;
  const productsById = await getProductsById(
    connection,
    recipe.ingredients.map(({ productId }) => productId),
  );
  const ingredients = recipe.ingredients.map((ingredient) => {
    const { id, position, name, category, quantity, unit, productId } = ingredient;
    const product = productsById[productId] ?? null;
    return { id, position, name, category, quantity, unit, product };
  });
  return { id: recipe.id, name: recipe.name, baseServings: recipe.baseServings, ingredients };
}

/** Creates the new products of `inputs`, stores corrected categories and sums duplicate rows. */
async function resolveIngredients(
  transaction: Transaction,
  inputs: IngredientInput[],
): Promise<ResolvedItem[]> {
  // A product can be renamed from its own screen while the editor is open.
  const productsById = await getProductsById(
    transaction,
    inputs.flatMap(({ product }) => product?.id ?? []),
  );
  const items = await resolveItems(
    transaction,
    inputs.map((input) => ({
      ...input,
      name: (input.product && productsById[input.product.id]?.name) ?? input.name,
    })),
  );

  const itemsByKey = new Map<string, ResolvedItem>();
  for (const [index, item] of items.entries()) {
    const key = formatPriceKey(item);
    const quantity = addQuantities(itemsByKey.get(key)?.quantity ?? 0, item.quantity);
    itemsByKey.set(key, { ...item, quantity });

    const input = inputs[index];
    if (!input?.category) continue;
    if (input.category !== (input.product?.category ?? categorizeProduct(input.name))) {
      await setProductCategory(transaction, { ...item, category: input.category });
    }
  }
  return [...itemsByKey.values()];
}

/** An ingredient keeps its at-home choice from `previousRecipe`; a new one takes the pantry flag. */
async function replaceIngredients(
  transaction: Transaction,
  previousRecipe: Recipe,
  items: ResolvedItem[],
): Promise<void> {
  const previousByProductId = keyBy(previousRecipe.ingredients, ({ productId }) => productId);
  const productsById = await getProductsById(
    transaction,
    items.map(({ productId }) => productId),
  );
  await transaction.run('DELETE FROM recipe_ingredients WHERE recipe_id = ?', [previousRecipe.id]);
  const rows = items.map(({ productId, quantity, unit }, position) => ({
    id: createId(transaction.now),
    recipe_id: previousRecipe.id,
    product_id: productId,
    quantity,
    unit,
    position,
    at_home: Number((previousByProductId[productId] ?? productsById[productId])?.atHome ?? false),
  }));
  await insertRows(transaction, 'recipe_ingredients', rows);
}

/** Creates or updates the recipe and returns its id. An open trip that holds it follows. */
export async function saveRecipe(transaction: Transaction, input: RecipeInput): Promise<string> {
  const { now } = transaction;
  const recipeId = input.id ?? createId(now);
  const name = requireName(input.name);
  if (input.id === null) {
    await insertRows(transaction, 'recipes', [
      { id: recipeId, name, base_servings: input.baseServings, created_at: now },
    ]);
  }
  const previousRecipe = await requireRecipe(transaction, recipeId);
  await transaction.run('UPDATE recipes SET name = ?, base_servings = ? WHERE id = ?', [
    name,
    input.baseServings,
    recipeId,
  ]);
  const items = await resolveIngredients(transaction, input.ingredients);
  await replaceIngredients(transaction, previousRecipe, items);

  const recipe = await requireRecipe(transaction, recipeId);
  validateScaledQuantities(recipe);
  if (recipe.isInTrip) await replaceRecipeShare(transaction, previousRecipe, recipe);
  return recipeId;
}

/** Trip rows stay, since their sources carry the recipe's name. */
export async function deleteRecipe(transaction: Transaction, recipeId: string): Promise<void> {
  await transaction.run('DELETE FROM recipes WHERE id = ?', [recipeId]);
}
