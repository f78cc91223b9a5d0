import { screen } from '@testing-library/react-native';

import { getField, press, renderApp, submitText, typeText } from '@/test/render-app';
import { seedClosedTrip, seedList } from '@/test/seed';
import { createTestDatabase } from '@/test/test-database';

async function renderList(entries, paidLines) {
  const storage = await createTestDatabase();
  if (paidLines) await seedClosedTrip(storage.database, paidLines);
  const listId = await seedList(storage.database, 'Weekly shop', entries);
  return renderApp({ storage, url: `/lists/${listId}` });
}

test('previews a known product at its price while its name is typed', async () => {
  await renderList([], { '1 kg Potatoes': 120 });

  await typeText('Add item', '2 kg pot');

  expect(screen.getByRole('button', { name: 'Add Potatoes' })).toHaveTextContent(/\$2\.40/);
});

test('adds a singular name to the existing plural product', async () => {
  await renderList(['2 Tomatoes']);

  await submitText('Add item', 'tomato');

  expect(screen.getByRole('button', { name: /Tomatoes/ })).toHaveTextContent(/Tomatoes3/);
});

test('keeps the typed item when the write fails', async () => {
  const { driver } = await renderList([]);
  driver.failNextWrite();

  await submitText('Add item', 'Milk x2');

  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(getField('Add item')).toHaveDisplayValue('Milk x2');
});

test('shows an invalid quantity beside its field', async () => {
  await renderList(['Milk']);
  await press(/Milk/);

  await submitText('Quantity', '0');

  expect(screen.getByText('This must be more than 0')).toBeOnTheScreen();
});

test('rewrites a row into the unit that has a price', async () => {
  await renderList(['200 g Cheese'], { '1 kg Cheese': 1000 });
  await press(/Cheese/);

  await press('Use 0.2 kg, which has a price');

  expect(screen.getByRole('button', { name: /Cheese/ })).toHaveTextContent(/0\.2 kg.*\$2\.00/);
});

test('restores a deleted row with its quantity and position', async () => {
  const { driver } = await renderList(['Apples', '3 Pears', 'Plums']);
  const expectedRows = driver.dumpTables().list_items;
  await press(/Pears/);
  await press('Remove');

  await press('Undo');

  expect(driver.dumpTables().list_items).toEqual(expectedRows);
});

test('shows a not-found state for a stale link', async () => {
  await renderApp({ url: '/lists/missing' });

  expect(screen.getByText('List not found')).toBeOnTheScreen();
});
