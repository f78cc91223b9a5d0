import { screen } from '@testing-library/react-native';

import { setTripItemChecked } from '@/services/database/repositories/trip-item-edits';
import { press, renderApp } from '@/test/render-app';
import { seedClosedTrip, seedOpenTrip } from '@/test/seed';
import { readTripRows, seedActivation, seedRecipe } from '@/test/seed-recipe';
import { createTestDatabase } from '@/test/test-database';

async function renderRecipes(seed?) {
  const storage = await createTestDatabase();
  await seedClosedTrip(storage.database, { '12 Eggs': 360, '1000 g Flour': 130 });
  const recipeId = await seedRecipe(storage.database, ['3 Eggs', '200 g Flour']);
  await seed?.(storage.database, recipeId);
  return renderApp({ storage, url: '/recipes' });
}

async function seedActiveRecipe(database, recipeId) {
  await seedOpenTrip(database, []);
  await seedActivation(database, recipeId, 2);
}

test('prices the scaled ingredients that are not at home', async () => {
  await renderRecipes((database) => seedOpenTrip(database, []));
  await press('Activate: Pancakes');

  await press('More servings');
  await press('More servings');
  await press('Flour', 'checkbox');

  expect(screen.getByText('400 g · at home')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add 1 item to trip · $1.80' })).toBeOnTheScreen();
});

test('offers no fewer than one serving', async () => {
  await renderRecipes();
  await press('Activate: Pancakes');

  await press('Fewer servings');

  expect(screen.getByRole('button', { name: 'Fewer servings' })).toBeDisabled();
});

test('marks the card active for the next trip', async () => {
  await renderRecipes();
  await press('Activate: Pancakes');

  await press('Add to next trip');

  expect(screen.getByText('Active')).toBeOnTheScreen();
  expect(screen.getByText('2 servings in your next trip')).toBeOnTheScreen();
});

test('remembers an at-home toggle for another recipe', async () => {
  await renderRecipes((database) => seedRecipe(database, ['500 g Flour'], { name: 'Bread' }));
  await press('Activate: Pancakes');
  await press('Flour', 'checkbox');
  await press('Add to next trip');

  await press('Activate: Bread');

  expect(screen.getByRole('checkbox', { name: 'Flour' })).toBeChecked();
});

test('updates the servings of an active recipe', async () => {
  const { database } = await renderRecipes(seedActiveRecipe);
  await press('Change: Pancakes');
  await press('Fewer servings');

  await press('Update trip · $0.58');

  expect(await readTripRows(database)).toEqual(['Eggs 1.5 unit', 'Flour 100 g']);
});

test('says which ingredient is already in the cart', async () => {
  await renderRecipes(async (database, recipeId) => {
    await seedActiveRecipe(database, recipeId);
    const [eggs] = (await seedOpenTrip(database, [])).items;
    await database.write((transaction) =>
      setTripItemChecked(transaction, { itemId: eggs.id, checked: true }),
    );
  });
  await press('Change: Pancakes');

  await press('More servings');

  expect(screen.getByText('4.5 · 3 already in the cart')).toBeOnTheScreen();
});

test('deactivates a recipe', async () => {
  const { database } = await renderRecipes(seedActiveRecipe);
  await press('Change: Pancakes');

  await press('Deactivate');

  expect(screen.queryByText('Active')).toBeNull();
  expect(await readTripRows(database)).toEqual([]);
});

test('keeps the choices when the write fails', async () => {
  const { driver } = await renderRecipes();
  await press('Activate: Pancakes');
  await press('Flour', 'checkbox');
  driver.failNextWrite();

  await press('Add to next trip');

  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Flour' })).toBeChecked();
});
