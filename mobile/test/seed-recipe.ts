import { parseItemEntry } from '@/lib/item-entry';
import type { Database } from '@/services/database/database';
import { getOpenTrip } from '@/services/database/repositories/open-trip';
import { activateRecipe } from '@/services/database/repositories/recipe-activation';
import { saveRecipe } from '@/services/database/repositories/recipe-editing';
import { readProduct } from '@/test/seed';

/** Creates a recipe, or overwrites the one with `id`. Entries are typed lines: '200 g Flour'. */
export function seedRecipe(
  database: Database,
  entries: string[],
  { id = null as string | null, name = 'Pancakes', baseServings = 2 } = {},
): Promise<string> {
  const ingredients = entries.map((entry) => parseItemEntry(entry, { locale: 'en-US' }));
  return database.write((transaction) =>
    saveRecipe(transaction, { id, name, baseServings, ingredients }),
  );
}

export async function seedActivation(
  database: Database,
  recipeId: string,
  servings: number,
  atHomeNames: string[] = [],
): Promise<void> {
  const products = await Promise.all(atHomeNames.map((name) => readProduct(database, name)));
  const atHomeProductIds = products.map((product) => product.id);
  await database.write((transaction) =>
    activateRecipe(transaction, { recipeId, servings, atHomeProductIds }),
  );
}

/** The open trip's rows in order, each as 'Flour 200 g'. */
export async function readTripRows(database: Database): Promise<string[]> {
  const trip = await database.read(getOpenTrip);
  return (trip?.items ?? []).map(({ name, quantity, unit }) => `${name} ${quantity} ${unit}`);
}
