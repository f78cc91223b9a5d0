import fc from 'fast-check';

import { getItemTotal, getPurchaseQuantity } from '@/lib/estimate';
import { discardOpenTrip, getOpenTrip } from '@/services/database/repositories/open-trip';
import {
  deleteTripItem,
  restoreTripItem,
  setShelfPrice,
  setTripItemChecked,
  updateTripItem,
} from '@/services/database/repositories/trip-item-edits';
import { priceArbitrary, smallQuantityArbitrary } from '@/test/arbitraries';
import { seedOpenTrip } from '@/test/seed';
import { createTestDatabase } from '@/test/test-database';

async function createTrip(entries) {
  const { database, driver } = await createTestDatabase();
  const { items } = await seedOpenTrip(database, entries);
  return {
    database,
    driver,
    items,
    write: (operation, input) => database.write((transaction) => operation(transaction, input)),
    readItems: async () => (await database.read(getOpenTrip)).items,
  };
}

const BAG_PRICE = {
  typedPrice: { cents: 130, perQuantity: 1000 },
  purchaseQuantity: 1000,
  packageQuantity: 1000,
};

test('leaves a quantity that only follows the pack size unedited', async () => {
  const { items, write, readItems } = await createTrip(['200 g Flour']);

  await write(setShelfPrice, { itemId: items[0].id, ...BAG_PRICE });

  expect(await readItems()).toMatchObject([{ quantity: 200, isQuantityEdited: false }]);
});

test('stores any purchase quantity exactly, whatever the pack size', async () => {
  const { items, write, readItems } = await createTrip(['2 kg Flour']);
  const shelfPriceArbitrary = fc.record({
    typedPrice: priceArbitrary,
    purchaseQuantity: smallQuantityArbitrary,
    packageQuantity: fc.option(smallQuantityArbitrary),
  });

  await fc.assert(
    fc.asyncProperty(shelfPriceArbitrary, async (shelfPrice) => {
      await write(setShelfPrice, { itemId: items[0].id, ...shelfPrice });
      const [item] = await readItems();
      expect(getPurchaseQuantity(item)).toBe(shelfPrice.purchaseQuantity);
    }),
  );
});

test('rolls back the pack size when the price cannot be stored', async () => {
  const { items, write, driver } = await createTrip(['200 g Flour']);
  const expectedTables = driver.dumpTables();
  driver.failNextWrite(2);

  await expect(write(setShelfPrice, { itemId: items[0].id, ...BAG_PRICE })).rejects.toThrow();

  expect(driver.dumpTables()).toEqual(expectedTables);
});

test('keeps the typed price and the pack rounding when only the aisle changes', async () => {
  const { items, write, readItems } = await createTrip(['200 g Flour']);
  const itemId = items[0].id;
  await write(setShelfPrice, { itemId, ...BAG_PRICE });

  await write(updateTripItem, { itemId, quantity: 1000, unit: 'g', category: 'bakery' });

  expect(await readItems()).toMatchObject([
    { category: 'bakery', quantity: 200, isQuantityEdited: false, typedPrice: { cents: 130 } },
  ]);
});

test('drops the typed price when the unit changes', async () => {
  const { items, write, readItems } = await createTrip(['200 g Flour']);
  const itemId = items[0].id;
  await write(setShelfPrice, { itemId, ...BAG_PRICE });

  await write(updateTripItem, { itemId, quantity: 1, unit: 'kg', category: 'pantry' });

  expect(await readItems()).toMatchObject([{ id: itemId, unit: 'kg', typedPrice: null }]);
});

test('merges a row into the row of its new unit, restating its sources', async () => {
  const { items, write, readItems } = await createTrip(['0.1 kg Cheese', '200 g Cheese']);

  await write(updateTripItem, {
    itemId: items[1].id,
    quantity: 0.2,
    unit: 'kg',
    category: 'dairy',
  });

  expect(await readItems()).toMatchObject([
    { id: items[0].id, quantity: 0.3, sources: [{ quantity: 0.3 }] },
  ]);
});

test('rounds up to the packs of the new unit', async () => {
  const { items, write, readItems } = await createTrip(['1 kg Flour', '200 g Flour']);
  const shelfPrice = { typedPrice: null, purchaseQuantity: 1, packageQuantity: 1 };
  await write(setShelfPrice, { itemId: items[0].id, ...shelfPrice });
  await write(deleteTripItem, items[0].id);

  await write(updateTripItem, {
    itemId: items[1].id,
    quantity: 0.2,
    unit: 'kg',
    category: 'other',
  });

  expect((await readItems()).map(getPurchaseQuantity)).toEqual([1]);
});

test('unchecks a row, and keeps its price, when more of it is added', async () => {
  const { database, items, write, readItems } = await createTrip(['200 g Flour']);
  await write(setShelfPrice, { itemId: items[0].id, ...BAG_PRICE });
  await write(setTripItemChecked, { itemId: items[0].id, checked: true });

  await seedOpenTrip(database, ['900 g Flour']);

  const [item] = await readItems();
  expect(item.checked).toBe(false);
  expect(getItemTotal(item)).toBe(260);
});

test('merges a restored row into the same product added since', async () => {
  const { database, items, write, readItems } = await createTrip(['2 Eggs']);
  const deletedItem = await write(deleteTripItem, items[0].id);
  await seedOpenTrip(database, ['3 Eggs']);

  await write(restoreTripItem, deletedItem);

  expect(await readItems()).toMatchObject([{ quantity: 5 }]);
});

test('refuses to restore a row into a later trip', async () => {
  const { database, items, write } = await createTrip(['Eggs']);
  const deletedItem = await write(deleteTripItem, items[0].id);
  await write(discardOpenTrip, undefined);
  await seedOpenTrip(database, ['Milk']);

  await expect(write(restoreTripItem, deletedItem)).rejects.toThrow('This trip has already ended');
});
