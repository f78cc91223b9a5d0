import {
  getProductCatalog,
  getRecentProducts,
  matchProducts,
} from '@/services/database/repositories/product-catalog';
import { seedClosedTrip, seedList } from '@/test/seed';
import { createTestDatabase } from '@/test/test-database';

async function matchNames(productNames, names) {
  const { database } = await createTestDatabase();
  await seedList(database, 'Party', productNames);
  const matches = await database.read((connection) => matchProducts(connection, names));
  return matches.map((match) => match.name);
}

test.each([
  ['Tomatoes', 'tomato'],
  ['Berry', 'berries'],
  ['Loaves', 'loaf'],
  ['Crème fraîche', 'creme fraiche'],
  ['Äpfel', 'ÄPFEL'],
  ['🍎 Apples', '🍎 apple'],
  ['米', '米'],
])('matches the product %s by %s', async (productName, name) => {
  expect(await matchNames([productName], [name])).toEqual([productName]);
});

test('matches neither a prefix nor a typo', async () => {
  expect(await matchNames(['Cornflakes', 'Butter'], ['Corn', 'Batter'])).toEqual([
    'Corn',
    'Batter',
  ]);
});

test('prefers the exact name to one that differs in accents or plural', async () => {
  const names = ['Pâté', 'Pate', 'Pepper', 'Peppers'];

  expect(await matchNames(names, names)).toEqual(names);
});

test('joins a new singular and its plural within one call', async () => {
  expect(await matchNames([], ['Limes', 'lime'])).toEqual(['Limes', 'Limes']);
});

test('lists the last bought products first', async () => {
  const { database } = await createTestDatabase();
  await seedClosedTrip(database, { Milk: 100, Bread: 100 });
  await seedClosedTrip(database, { Milk: 100 });

  expect(await database.read(getRecentProducts)).toMatchObject([
    { name: 'Milk' },
    { name: 'Bread' },
  ]);
});

test('leaves archived products out of the catalog and the recent products', async () => {
  const { database, driver } = await createTestDatabase();
  await seedClosedTrip(database, { Milk: 100, Bread: 100 });
  await driver.run(`UPDATE products SET is_archived = 1 WHERE name = 'Milk'`);

  expect(await database.read(getProductCatalog)).toMatchObject([
    { name: 'Bread', purchaseCount: 1 },
  ]);
  expect(await database.read(getRecentProducts)).toMatchObject([{ name: 'Bread' }]);
});
