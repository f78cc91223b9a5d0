import { screen } from '@testing-library/react-native';

import { getOpenTrip } from '@/services/database/repositories/open-trip';
import { press, renderApp } from '@/test/render-app';
import { seedList } from '@/test/seed';
import { readTripRows, seedActivation, seedRecipe } from '@/test/seed-recipe';
import { createTestDatabase } from '@/test/test-database';

async function renderPicker() {
  const storage = await createTestDatabase();
  await seedList(storage.database, 'Weekly shop', ['6 Eggs']);
  await seedRecipe(storage.database, ['Leeks'], { name: 'Soup' });
  await seedActivation(storage.database, await seedRecipe(storage.database, ['3 Eggs']), 2);
  return renderApp({ storage, url: '/trip' });
}

test('starts an empty trip on a fresh install', async () => {
  await renderApp({ url: '/trip' });

  await press('Start trip');

  expect(screen.getByText('Nothing to buy yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Close trip' })).toBeDisabled();
});

test('offers only active recipes, preselected', async () => {
  await renderPicker();

  expect(screen.getByRole('checkbox', { name: 'Pancakes' })).toBeChecked();
  expect(screen.queryByRole('checkbox', { name: 'Soup' })).toBeNull();
});

test('shows the list and the recipe that a merged row came from', async () => {
  await renderPicker();
  await press('Weekly shop', 'checkbox');
  await press('Start trip');

  await press(/Price of Eggs/);

  expect(screen.getByText('6 from Weekly shop · 3 for Pancakes')).toBeOnTheScreen();
});

test('starts an empty trip once everything is deselected', async () => {
  const { database } = await renderPicker();
  await press('Pancakes', 'checkbox');

  await press('Start an empty trip');

  expect(screen.getByText('Nothing to buy yet')).toBeOnTheScreen();
  expect(await readTripRows(database)).toEqual([]);
});

test('keeps the selection and starts no trip when a write fails', async () => {
  const { database, driver } = await renderPicker();
  await press('Weekly shop', 'checkbox');
  driver.failNextWrite(1);

  await press('Start trip');

  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Weekly shop' })).toBeChecked();
  expect(await database.read(getOpenTrip)).toBeNull();
});
