import { RuleError } from '@/lib/rule-error';
import { getPriceBook } from '@/services/database/repositories/price-book';
import {
  deleteProduct,
  getProductDetail,
  renameProduct,
} from '@/services/database/repositories/product-detail';
import { resolveItems } from '@/services/database/repositories/products';
import { readProduct, seedClosedTrip, seedList, seedOpenTrip } from '@/test/seed';
import { createTestDatabase } from '@/test/test-database';

let database;
beforeEach(async () => ({ database } = await createTestDatabase()));

const readNames = async () => (await database.read(getPriceBook)).map(({ name }) => name);

async function readDetail(name) {
  const { id } = await readProduct(database, name);
  return database.read((connection) => getProductDetail(connection, id));
}

async function deleteByName(name) {
  const { id } = await readProduct(database, name);
  await database.write((transaction) => deleteProduct(transaction, id));
}

async function renameByName(oldName, name) {
  const { id: productId } = await readProduct(database, oldName);
  return database.write((transaction) => renameProduct(transaction, { productId, name }));
}

test('ÄPFEL and äpfel are one product', async () => {
  await seedList(database, 'First', ['äpfel']);
  await seedList(database, 'Second', ['ÄPFEL']);

  expect(await readNames()).toEqual(['äpfel']);
});

test('a rename to ÄPFEL reports äpfel and changes nothing', async () => {
  await seedList(database, 'Fruit', ['äpfel', 'Pears']);

  expect(await renameByName('Pears', 'ÄPFEL')).toMatchObject({ name: 'äpfel', isArchived: false });
  expect(await readNames()).toEqual(['äpfel', 'Pears']);
});

test('a rename may change only the case', async () => {
  await seedList(database, 'Fruit', ['äpfel']);

  await renameByName('äpfel', 'Äpfel');

  expect(await readNames()).toEqual(['Äpfel']);
});

test('a renamed product is found and sorted by its new name', async () => {
  await seedList(database, 'Fruit', ['Apples', 'Pears']);

  await renameByName('Apples', 'Quinces');

  expect(await readNames()).toEqual(['Pears', 'Quinces']);
  expect((await readProduct(database, 'QUINCES')).name).toBe('Quinces');
});

test.each([
  ['a list', () => seedList(database, 'Weekly shop', ['Milk'])],
  ['the open trip', () => seedOpenTrip(database, ['Milk'])],
])('refuses to delete a product that %s holds', async (_, seedUsage) => {
  await seedUsage();

  await expect(deleteByName('Milk')).rejects.toThrow(RuleError);
});

test('deletes a product that nothing holds', async () => {
  await database.write((transaction) =>
    resolveItems(transaction, [{ name: 'Milk', quantity: null, unit: null }]),
  );

  await deleteByName('Milk');

  await expect(readProduct(database, 'Milk')).rejects.toThrow('No product');
});

test('archives a product that only closed trips hold', async () => {
  await seedClosedTrip(database, { Milk: 150 });

  await deleteByName('Milk');

  expect(await readNames()).toEqual([]);
  expect(await readDetail('Milk')).toMatchObject({ isArchived: true, purchaseCount: 1 });
});

test('adding an archived name restores the product with its price', async () => {
  await seedClosedTrip(database, { Milk: 150 });
  await deleteByName('Milk');

  await seedList(database, 'Weekly shop', ['milk']);

  expect(await database.read(getPriceBook)).toMatchObject([{ name: 'Milk', cents: 150 }]);
});

test('the open trip is a usage and not a purchase', async () => {
  await seedClosedTrip(database, { Milk: 150 });
  await seedOpenTrip(database, ['Milk']);

  expect(await readDetail('Milk')).toMatchObject({ purchaseCount: 1, usages: [{ kind: 'trip' }] });
});

test('the price book shows the unit last bought', async () => {
  await seedClosedTrip(database, { '100 g Cheese': 120 });
  await seedClosedTrip(database, { '1 kg Cheese': 1000 });
  await seedClosedTrip(database, { '100 g Ham': 200, '1 lb Cheese': 500 });
  await seedClosedTrip(database, { '1 kg Cheese': 1000 });

  expect((await database.read(getPriceBook))[0]).toMatchObject({ unit: 'kg', cents: 1000 });
});
