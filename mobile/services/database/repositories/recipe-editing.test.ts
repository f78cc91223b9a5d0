import { getOpenTrip } from '@/services/database/repositories/open-trip';
import {
  deleteRecipe,
  getRecipeDraft,
  saveRecipe,
} from '@/services/database/repositories/recipe-editing';
import { getRecipe } from '@/services/database/repositories/recipes';
import { seedClosedTrip, seedOpenTrip } from '@/test/seed';
import { readTripRows, seedActivation, seedRecipe } from '@/test/seed-recipe';
import { createTestDatabase } from '@/test/test-database';

/** A recipe for 2, activated for 4 with its salt at home, in a trip that also holds 6 eggs. */
async function createFixture() {
  const { database, driver } = await createTestDatabase();
  const id = await seedRecipe(database, ['3 Eggs', '200 g Flour', 'Salt']);
  await seedOpenTrip(database, ['6 Eggs']);
  await seedActivation(database, id, 4, ['Salt']);
  return { database, driver, id };
}

test('sums duplicate ingredients', async () => {
  const { database } = await createTestDatabase();

  const id = await seedRecipe(database, ['0.1 kg Rice', '0.2 kg rice']);

  const recipe = await database.read((connection) => getRecipe(connection, id));
  expect(recipe.ingredients).toMatchObject([{ name: 'Rice', quantity: 0.3 }]);
});

test('the open trip follows changed, removed and added ingredients', async () => {
  const { database, id } = await createFixture();

  await seedRecipe(database, ['2 Eggs', '0.3 l Milk', 'Salt'], { id });

  expect(await readTripRows(database)).toEqual(['Eggs 10 unit', 'Milk 0.6 l']);
});

test('the open trip follows a changed unit and base servings', async () => {
  const { database, id } = await createFixture();

  await seedRecipe(database, ['3 Eggs', '0.2 kg Flour'], { id, baseServings: 4 });

  expect(await readTripRows(database)).toEqual(['Eggs 9 unit', 'Flour 0.2 kg']);
});

test("the open trip's sources follow a new name", async () => {
  const { database, id } = await createFixture();

  await seedRecipe(database, ['3 Eggs'], { id, name: 'Crêpes' });

  const { items } = await database.read(getOpenTrip);
  expect(items[0].sources).toMatchObject([{ kind: 'adhoc' }, { name: 'Crêpes' }]);
});

test('saving does not add an active recipe that was left out of the trip', async () => {
  const { database } = await createTestDatabase();
  const id = await seedRecipe(database, ['3 Eggs']);
  await seedActivation(database, id, 2);
  await seedOpenTrip(database, ['Bread']);

  await seedRecipe(database, ['4 Eggs'], { id });

  expect(await readTripRows(database)).toEqual(['Bread 1 unit']);
});

test('saving keeps a product that was renamed after the draft was read', async () => {
  const { database, driver, id } = await createFixture();
  const draft = await database.read((connection) => getRecipeDraft(connection, id));
  await driver.run(`UPDATE products SET name = 'Spelt', name_key = 'spelt' WHERE name = 'Flour'`);

  await database.write((transaction) => saveRecipe(transaction, draft));

  expect(await readTripRows(database)).toEqual(['Eggs 12 unit', 'Spelt 400 g']);
});

test('deleting a recipe leaves the open trip and history whole', async () => {
  const { database, driver, id } = await createFixture();
  await seedClosedTrip(database, {}, 500);
  await seedOpenTrip(database, []);
  await seedActivation(database, id, 2);
  const tables = driver.dumpTables();

  await database.write((transaction) => deleteRecipe(transaction, id));

  expect(driver.dumpTables()).toEqual({ ...tables, recipes: [], recipe_ingredients: [] });
});
