import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getRecipes } from '@/services/database/repositories/recipes';
import { getField, press, renderApp, submitText, typeText, waitUntilIdle } from '@/test/render-app';
import { readProduct, seedClosedTrip } from '@/test/seed';
import { seedRecipe } from '@/test/seed-recipe';
import { createTestDatabase } from '@/test/test-database';

async function renderNewRecipe(paidLines?) {
  const storage = await createTestDatabase();
  if (paidLines) await seedClosedTrip(storage.database, paidLines);
  const app = await renderApp({ storage, url: '/recipes' });
  await press('New recipe');
  return app;
}

async function renderSavedRecipe(entries) {
  const storage = await createTestDatabase();
  await seedRecipe(storage.database, entries);
  const app = await renderApp({ storage, url: '/recipes' });
  await press(/^Pancakes/);
  return app;
}

test('saves a recipe and shows its cost on the card', async () => {
  await renderNewRecipe({ '12 Eggs': 360 });
  await typeText('Name', 'Omelette');
  await typeText('Base servings', '3');
  await submitText('Add ingredient', '6 Eggs');
  await submitText('Add ingredient', 'Chives');

  await press('Save');

  expect(screen.getByRole('button', { name: /^Omelette/ })).toHaveTextContent(
    /Serves 3.*from \$0\.60a servingfrom \$1\.80 in all/,
  );
});

test('shows the cost while ingredients are added', async () => {
  await renderNewRecipe({ '1000 g Flour': 130 });

  await submitText('Add ingredient', '200 g Flour');

  expect(screen.getByText('$0.26 in all')).toBeOnTheScreen();
});

test('sums a repeated ingredient that is not stored yet', async () => {
  await renderNewRecipe();

  await submitText('Add ingredient', '2 Tomatoes');
  await submitText('Add ingredient', 'tomato');

  expect(screen.getByRole('button', { name: /tomato/i })).toHaveTextContent(/Tomatoes3/);
});

test('keeps the typed ingredient when its sum would exceed the limit', async () => {
  await renderSavedRecipe(['90000 g Flour']);

  await submitText('Add ingredient', '90000 g Flour');

  expect(screen.getByText(/A row can hold at most/)).toBeOnTheScreen();
  expect(getField('Add ingredient')).toHaveDisplayValue('90000 g Flour');
});

test('shows an invalid name and servings beside their fields', async () => {
  await renderNewRecipe();
  await typeText('Base servings', '51');

  await press('Save');

  expect(screen.getByText('Enter a name')).toBeOnTheScreen();
  expect(screen.getByText('Enter a whole number from 1 to 50')).toBeOnTheScreen();
});

test('keeps the form and stores nothing when the write fails', async () => {
  const { driver } = await renderNewRecipe();
  await typeText('Name', 'Omelette');
  await submitText('Add ingredient', '3 Eggs');
  driver.failNextWrite(4);

  await press('Save');

  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(getField('Name')).toHaveDisplayValue('Omelette');
  expect(screen.getByRole('button', { name: /^Eggs/ })).toBeOnTheScreen();
  expect(driver.dumpTables()).toMatchObject({ recipes: [], products: [] });
});

test('creates no product when the changes are discarded', async () => {
  const { driver, getPathname } = await renderNewRecipe();
  await submitText('Add ingredient', '3 Eggs');
  await press('Back');

  await press('Discard');

  expect(getPathname()).toBe('/recipes');
  expect(driver.dumpTables().products).toEqual([]);
});

test("asks before the navigator's own back action drops a change", async () => {
  await renderSavedRecipe(['3 Eggs']);
  await typeText('Name', 'Crêpes');

  act(() => router.back());
  await waitUntilIdle();
  await press('Keep editing');

  expect(getField('Name')).toHaveDisplayValue('Crêpes');
});

test('leaves an unchanged recipe without asking', async () => {
  const { getPathname } = await renderSavedRecipe(['3 Eggs']);

  await press('Back');

  expect(getPathname()).toBe('/recipes');
});

test('stores an edited quantity and aisle on Save', async () => {
  const { database, driver } = await renderSavedRecipe(['3 Eggs']);
  await press(/^Eggs/);
  await typeText('Quantity', '4');
  await press(/Aisle/);
  await press(/Cupboard/, 'radio');
  await press('Save');

  await press('Save');

  expect(driver.dumpTables().recipe_ingredients).toMatchObject([{ quantity: 4 }]);
  expect((await readProduct(database, 'Eggs')).category).toBe('pantry');
});

test('restores a deleted row at its position', async () => {
  const { database } = await renderSavedRecipe(['Apples', '3 Pears', 'Plums']);
  await press(/^Pears/);
  await press('Remove');

  await press('Undo');
  await press('Save');

  const [recipe] = await database.read(getRecipes);
  expect(recipe.ingredients).toMatchObject([
    { name: 'Apples' },
    { name: 'Pears', quantity: 3 },
    { name: 'Plums' },
  ]);
});

test('deletes a changed recipe after one confirmation', async () => {
  await renderSavedRecipe(['3 Eggs']);
  await typeText('Name', 'Crêpes');
  await press('Delete recipe');

  await press('Delete');

  expect(screen.getByText(/dinner costs/)).toBeOnTheScreen();
});

test('shows a not-found state for a stale link', async () => {
  await renderApp({ url: '/recipes/missing' });

  expect(screen.getByText('Recipe not found')).toBeOnTheScreen();
});

test('asks before dropping an ingredient that is typed but not added', async () => {
  await renderSavedRecipe(['3 Eggs']);
  await typeText('Add ingredient', '200 g Flour');

  await press('Back');
  await press('Keep editing');

  expect(getField('Add ingredient')).toHaveDisplayValue('200 g Flour');
});

test('rewrites an ingredient in the unit that has a price', async () => {
  await renderNewRecipe({ '1 kg Flour': 130 });
  await submitText('Add ingredient', '200 g Flour');

  await press('Price as 0.2 kg');

  expect(screen.getByText('$0.26 in all')).toBeOnTheScreen();
});
