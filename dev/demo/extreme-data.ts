import moment from 'moment';

import type { Transaction } from '@/services/database/database';
import { createList } from '@/services/database/repositories/lists';
import { setBudget } from '@/services/database/repositories/open-trip';
import { activateRecipe } from '@/services/database/repositories/recipe-activation';
import { saveRecipe } from '@/services/database/repositories/recipe-editing';
import { addListToTrip } from '@/services/database/repositories/trip-items';

import { parseEntries } from './parse-entries';
import { recordTrip, type PaidLine } from './record-trip';

const TRIP_COUNT = 12;
const DAYS_BETWEEN_TRIPS = 5;

const HAM = 'Acorn-fed Iberian ham on the bone cured for forty-two months';
const CHEESE = 'Cave-aged Parmigiano Reggiano cheese from red cows (a wheel)';
const UNBROKEN_NAME = 'Schwarzwälderkirschtortenverzierungsschokoladenraspelpackung';
const UNPRICED_NAME = 'Hand-picked first-flush Darjeeling tea in a presentation tin';

const PAID_LINES: PaidLine[] = [
  { name: HAM, quantity: 1250.125, unit: 'kg', cents: 61_234_567 },
  { name: CHEESE, quantity: 99_999, unit: 'g', cents: 28_765_432 },
  { name: UNBROKEN_NAME, quantity: 12_000, unit: 'unit', cents: 8_888_888 },
  { name: 'Milk', quantity: 2, unit: 'l', cents: 300 },
];

/** Names of the maximum length and seven-figure totals, on every screen. */
export async function seedExtremeData(transaction: Transaction): Promise<void> {
  for (let tripIndex = 0; tripIndex < TRIP_COUNT; tripIndex += 1) {
    const daysAgo = (TRIP_COUNT - 1 - tripIndex) * DAYS_BETWEEN_TRIPS + 1;
    const priceFactor = 1 - (daysAgo - 1) / 200;
    await recordTrip(
      { ...transaction, now: moment(transaction.now).subtract(daysAgo, 'days').valueOf() },
      PAID_LINES.map((line) => ({ ...line, cents: Math.round(line.cents * priceFactor) })),
    );
  }
  const listId = await createList(transaction, {
    name: 'Everything for the golden wedding anniversary weekend in May',
    items: parseEntries(
      `2100.125 kg ${HAM}, 50000 g ${CHEESE}, 12000 ${UNBROKEN_NAME}, ${UNPRICED_NAME}, 2 l Milk`,
    ),
  });
  await addListToTrip(transaction, { listId });
  const recipe = { id: null, baseServings: 50 };
  await saveRecipe(transaction, {
    ...recipe,
    name: 'Slow-roasted ham with honey and cloves for the whole village',
    ingredients: parseEntries(`2500 kg ${HAM}, 25000 g ${CHEESE}, ${UNPRICED_NAME}`),
  });
  const recipeId = await saveRecipe(transaction, {
    ...recipe,
    name: "Grandmother's twice-baked cheese souffle with a walnut salad",
    ingredients: parseEntries(`25000 g ${CHEESE}, 20 l Milk`),
  });
  await activateRecipe(transaction, { recipeId, servings: 50, atHomeProductIds: [] });
  await setBudget(transaction, 100_000_000);
}
