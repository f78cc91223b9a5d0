import moment from 'moment';

import type { Transaction } from '@/services/database/database';
import { createList } from '@/services/database/repositories/lists';
import { setBudget } from '@/services/database/repositories/open-trip';
import { getProductsByName } from '@/services/database/repositories/products';
import { activateRecipe } from '@/services/database/repositories/recipe-activation';
import { saveRecipe } from '@/services/database/repositories/recipe-editing';
import { addListToTrip } from '@/services/database/repositories/trip-items';

import { DEMO_PRODUCTS } from './demo-products';
import { parseEntries } from './parse-entries';
import { createRandom } from './random';
import { recordTrip } from './record-trip';

const TRIP_COUNT = 73;
const DAYS_BETWEEN_TRIPS = 5;

/** A year of trips, in which prices drift upward and are sometimes on offer. */
async function seedHistory(transaction: Transaction): Promise<void> {
  const random = createRandom(2027);
  const products = DEMO_PRODUCTS.map((product) => ({ ...product }));
  for (let tripIndex = 0; tripIndex < TRIP_COUNT; tripIndex += 1) {
    for (const product of products) {
      if (random() < 0.05) product.cents = Math.round(product.cents * (0.96 + random() * 0.13));
    }
    const lines = products
      .filter((product) => random() < product.frequency)
      .map((line) => (random() < 0.04 ? { ...line, cents: Math.round(line.cents * 0.8) } : line));
    const daysAgo = (TRIP_COUNT - 1 - tripIndex) * DAYS_BETWEEN_TRIPS + 1;
    const now = moment(transaction.now).subtract(daysAgo, 'days').hour(17).valueOf();
    await recordTrip({ ...transaction, now }, lines, { isTotalOnly: random() < 0.25 });
  }
}

/** Three recipes. The frittata is active, with its butter at home. */
async function seedRecipes(transaction: Transaction): Promise<void> {
  const createRecipe = (name: string, baseServings: number, entries: string): Promise<string> =>
    saveRecipe(transaction, { id: null, name, baseServings, ingredients: parseEntries(entries) });

  await createRecipe('Pancakes', 2, '3 Eggs, 0.3 l Milk, 200 g Flour, 40 g Butter');
  await createRecipe(
    'Spaghetti al pomodoro',
    4,
    '400 g Spaghetti, 0.8 kg Tomatoes, 0.15 kg Onions, Fresh basil, 60 g Parmesan',
  );
  const recipeId = await createRecipe(
    'Spinach frittata',
    2,
    '6 Eggs, 150 g Spinach, 0.3 kg Potatoes, 80 g Cheddar, 20 g Butter',
  );
  const atHomeProducts = await getProductsByName(transaction, ['Butter']);
  const atHomeProductIds = [...atHomeProducts.values()].map((product) => product.id);
  await activateRecipe(transaction, { recipeId, servings: 2, atHomeProductIds });
}

export async function seedDemoData(transaction: Transaction): Promise<void> {
  await seedHistory(transaction);
  await createList(transaction, {
    name: 'Cleaning cupboard',
    items: parseEntries('Dish soap, Toilet paper, Laundry detergent'),
  });
  await createList(transaction, {
    name: 'Saturday barbecue',
    items: parseEntries(
      '12 Sausages, 1.5 kg Chicken thighs, 8 Burger buns, 1 kg Tomatoes, Ketchup',
    ),
  });
  const listId = await createList(transaction, {
    name: 'Weekly shop',
    items: parseEntries(
      '1.2 kg Bananas, 250 g Spinach, 3 Avocados, Sourdough bread, 2 l Milk, 12 Eggs, ' +
        '500 g Greek yogurt, 0.8 kg Chicken thighs, 500 g Spaghetti, Olive oil, Coffee',
    ),
  });
  await addListToTrip(transaction, { listId });
  await seedRecipes(transaction);
  await setBudget(transaction, 5000);
}
