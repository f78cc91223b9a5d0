import range from 'lodash/range';

import type { Transaction } from '@/services/database/database';
import { createList } from '@/services/database/repositories/lists';
import { saveRecipe } from '@/services/database/repositories/recipe-editing';
import { addListToTrip } from '@/services/database/repositories/trip-items';
import type { ItemInput, Unit } from '@/types/domain';

import { createCatalog } from './large-catalog';
import { seedLargeHistory, type LargeHistorySize } from './large-history';

export const WEEKLY_LIST_NAME = 'Weekly shop';
export const LONG_LIST_NAME = 'Stock-up';
export const LONG_LIST_ROW_COUNT = 500;

const RECIPE_COUNT = 20;
const INGREDIENT_COUNT = 8;
const REPEAT_UNITS: Unit[] = ['lb', 'oz'];

/** `count` distinct rows. Beyond `productCount`, the products repeat in another unit. */
export function createItemInputs(productCount: number, count: number): ItemInput[] {
  const products = createCatalog(productCount).map(({ name, quantity, unit }) => ({
    name,
    quantity,
    unit,
  }));
  const repeats = REPEAT_UNITS.flatMap((unit) => products.map((product) => ({ ...product, unit })));
  return [...products, ...repeats].slice(0, count);
}

/** A history of `size`, with five lists, `RECIPE_COUNT` recipes and an open trip of the weekly list. */
export async function seedBenchmarkData(
  transaction: Transaction,
  size: LargeHistorySize,
): Promise<void> {
  await seedLargeHistory(transaction, size);
  const items = createItemInputs(size.productCount, LONG_LIST_ROW_COUNT);

  for (const index of range(RECIPE_COUNT)) {
    const ingredients = items.slice(index * 4, index * 4 + INGREDIENT_COUNT);
    await saveRecipe(transaction, {
      id: null,
      name: `Dinner ${index + 1}`,
      baseServings: 4,
      ingredients,
    });
  }
  for (const [index, name] of ['Barbecue', 'Birthday', 'Camping'].entries()) {
    await createList(transaction, { name, items: items.slice(index * 20, index * 20 + 15) });
  }
  await createList(transaction, { name: LONG_LIST_NAME, items });
  const listId = await createList(transaction, {
    name: WEEKLY_LIST_NAME,
    items: items.slice(0, size.itemsPerTrip),
  });
  await addListToTrip(transaction, { listId });
}
