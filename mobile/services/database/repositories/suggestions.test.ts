import { getSuggestions } from '@/services/database/repositories/suggestions';
import { seedClosedTrip, seedList, seedOpenTrip } from '@/test/seed';
import { createTestDatabase } from '@/test/test-database';

/** `trips` holds the entries of each closed trip, oldest first. */
async function createHistory(trips) {
  const storage = await createTestDatabase();
  for (const entries of trips) {
    await seedClosedTrip(storage.database, Object.fromEntries(entries.map((text) => [text, 100])));
  }
  const readSuggestions = async (listId = null) =>
    (await storage.database.read((connection) => getSuggestions(connection, listId))).items;
  return { ...storage, readSuggestions };
}

const MILK_TRIPS = [['Milk'], ['Milk'], ['Milk']];

test('suggests the products in at least 3 of the last 5 trips, most frequent first', async () => {
  const { readSuggestions } = await createHistory([
    ['Tea'],
    ['Tea', 'Milk'],
    ['Tea', 'Milk', 'Bread'],
    ['Milk', 'Bread'],
    ['Milk', 'Bread'],
    ['Jam'],
  ]);

  expect(await readSuggestions()).toMatchObject([
    { name: 'Milk', tripCount: 4 },
    { name: 'Bread', tripCount: 3 },
  ]);
});

test('counts a trip once when it holds a product in two units', async () => {
  const { readSuggestions } = await createHistory([['Milk', '1 l Milk'], ['Milk'], ['Tea']]);

  expect(await readSuggestions()).toEqual([]);
});

test('does not count the open trip', async () => {
  const { database, readSuggestions } = await createHistory([['Milk'], ['Milk'], ['Tea']]);
  await seedOpenTrip(database, ['Milk']);

  expect(await readSuggestions()).toEqual([]);
});

test('orders trips by their date and not by their entry', async () => {
  const { database, clock, readSuggestions } = await createHistory(Array(5).fill(['Tea']));
  clock.setTime('2026-01-01T12:00');
  for (let index = 0; index < 3; index += 1) await seedClosedTrip(database, { Milk: 100 });

  expect(await readSuggestions()).toMatchObject([{ name: 'Tea', tripCount: 5 }]);
});

test('takes the median quantity in the most frequent unit', async () => {
  const trips = [['1 l Milk'], ['9 l Milk'], ['2 l Milk'], ['500 ml Milk']];
  const { readSuggestions } = await createHistory(trips);

  expect(await readSuggestions()).toMatchObject([{ quantity: 2, unit: 'l' }]);
});

test('omits a product that the list holds in any unit', async () => {
  const { database, readSuggestions } = await createHistory(MILK_TRIPS);
  const listId = await seedList(database, 'Party', ['2 l Milk']);

  expect(await readSuggestions(listId)).toEqual([]);
  expect(await readSuggestions()).toHaveLength(1);
});

test('omits an archived product', async () => {
  const { driver, readSuggestions } = await createHistory(MILK_TRIPS);
  await driver.run('UPDATE products SET is_archived = 1');

  expect(await readSuggestions()).toEqual([]);
});
