import { estimateItems } from '@/lib/estimate';
import { getOpenTrip } from '@/services/database/repositories/open-trip';
import { setPackageQuantity } from '@/services/database/repositories/products';
import { addListOrStartTrip, startTrip } from '@/services/database/repositories/trip-start';
import { readProduct, seedClosedTrip, seedList } from '@/test/seed';
import { readTripRows, seedActivation, seedRecipe } from '@/test/seed-recipe';
import { createTestDatabase } from '@/test/test-database';

async function seedActiveRecipe(database, entries) {
  const recipeId = await seedRecipe(database, entries);
  await seedActivation(database, recipeId, 2);
  return recipeId;
}

const writeTripStart = (database, sourceIds) =>
  database.write((transaction) =>
    startTrip(transaction, { listIds: [], recipeIds: [], ...sourceIds }),
  );

const writeListAddition = (database, listId) =>
  database.write((transaction) => addListOrStartTrip(transaction, { listId }));

test('merges three sources into one row per product and unit', async () => {
  const { database } = await createTestDatabase();
  const listIds = [
    await seedList(database, 'Weekly', ['2 Eggs', '0.1 kg Ham']),
    await seedList(database, 'Party', ['3 Eggs', '0.2 kg Ham', '50 g Ham']),
  ];
  const recipeIds = [await seedActiveRecipe(database, ['6 Eggs'])];

  await writeTripStart(database, { listIds, recipeIds });

  expect(await readTripRows(database)).toEqual(['Eggs 11 unit', 'Ham 0.3 kg', 'Ham 50 g']);
});

test('rounds two recipes up to one pack after merging', async () => {
  const { database } = await createTestDatabase();
  await seedClosedTrip(database, { '1000 g Flour': 130 });
  const { id: productId } = await readProduct(database, 'Flour');
  await database.write((transaction) =>
    setPackageQuantity(transaction, { productId, unit: 'g', packageQuantity: 1000 }),
  );
  const recipeIds = [
    await seedActiveRecipe(database, ['200 g Flour']),
    await seedActiveRecipe(database, ['300 g Flour']),
  ];

  await writeTripStart(database, { recipeIds });

  const { items } = await database.read(getOpenTrip);
  expect(items).toHaveLength(1);
  expect(estimateItems(items).cents).toBe(130);
});

test('brings in the active recipes when adding a list starts the trip', async () => {
  const { database } = await createTestDatabase();
  await seedActiveRecipe(database, ['6 Eggs']);

  await writeListAddition(database, await seedList(database, 'Weekly', ['Milk']));

  expect(await readTripRows(database)).toEqual(['Milk 1 unit', 'Eggs 6 unit']);
});

test('leaves out a deselected recipe when a list is added later', async () => {
  const { database } = await createTestDatabase();
  await seedActiveRecipe(database, ['6 Eggs']);
  await writeTripStart(database, {});

  await writeListAddition(database, await seedList(database, 'Weekly', ['Milk']));

  expect(await readTripRows(database)).toEqual(['Milk 1 unit']);
});

test('adds nothing for a list that the trip already holds', async () => {
  const { database } = await createTestDatabase();
  const listId = await seedList(database, 'Weekly', ['Milk']);
  await writeTripStart(database, { listIds: [listId] });

  expect(await writeListAddition(database, listId)).toBe(false);
  expect(await readTripRows(database)).toEqual(['Milk 1 unit']);
});
