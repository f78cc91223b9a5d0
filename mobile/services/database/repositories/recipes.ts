import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import { getSearchKey } from '@/lib/names';
import { RuleError } from '@/lib/rule-error';
import type { Connection } from '@/services/database/database';
import {
  ITEM_COLUMNS,
  ITEM_JOINS,
  toItem,
  type ItemRow,
} from '@/services/database/repositories/item-sql';
import type { Recipe } from '@/types/recipe';

type RecipeRow = Omit<Recipe, 'isInTrip' | 'ingredients'> & { tripId: string | null };
type IngredientRow = ItemRow & { recipeId: string; atHome: number };

/** `condition` is SQL over the table alias `recipe`. */
async function getRecipesWhere(
  connection: Connection,
  condition: string,
  parameters: string[] = [],
): Promise<Recipe[]> {
  const recipeRows = await connection.getAll<RecipeRow>(
    `SELECT id, name, base_servings AS baseServings, active_servings AS activeServings,
            trip_id AS tripId
     FROM recipes AS recipe WHERE ${condition}`,
    parameters,
  );
  const ingredientRows = await connection.getAll<IngredientRow>(
    `SELECT recipe.id AS recipeId, ${ITEM_COLUMNS},
            iif(recipe.active_servings IS NULL, product.at_home, item.at_home) AS atHome
     FROM recipes AS recipe JOIN recipe_ingredients AS item ON item.recipe_id = recipe.id
     ${ITEM_JOINS} WHERE ${condition} ORDER BY item.position, item.id`,
    parameters,
  );
  const rowsByRecipeId = groupBy(ingredientRows, (row) => row.recipeId);
  const recipes = recipeRows.map(({ tripId, ...recipe }) => ({
    ...recipe,
    isInTrip: tripId !== null,
    ingredients: (rowsByRecipeId[recipe.id] ?? []).map((row) =>
      Object.assign(toItem(row), { atHome: row.atHome === 1 }),
    ),
  }));
  return sortBy(recipes, (recipe) => getSearchKey(recipe.name));
}

/** All recipes, by name. */
export function getRecipes(connection: Connection): Promise<Recipe[]> {
  return getRecipesWhere(connection, 'TRUE');
}

/** The active recipes that no trip holds yet, by name. */
export function getPendingRecipes(connection: Connection): Promise<Recipe[]> {
  return getRecipesWhere(
    connection,
    'recipe.active_servings IS NOT NULL AND recipe.trip_id IS NULL',
  );
}

export async function getRecipe(connection: Connection, recipeId: string): Promise<Recipe | null> {
  const [recipe] = await getRecipesWhere(connection, 'recipe.id = ?', [recipeId]);
  return recipe ?? null;
}

/** Like `getRecipe`, but throws a `RuleError`. */
export async function requireRecipe(connection: Connection, recipeId: string): Promise<Recipe> {
  const recipe = await getRecipe(connection, recipeId);
  if (!recipe) throw new RuleError('This recipe has been deleted');
  return recipe;
}
