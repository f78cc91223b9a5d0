import { deleteClosedTrip } from '@/services/database/repositories/closing';
import { getPriceHistory, getPurchases } from '@/services/database/repositories/product-history';
import { readProduct, seedClosedTrip, seedOpenTrip } from '@/test/seed';
import { createTestDatabase } from '@/test/test-database';

/** Closes one trip with Milk per entry of `centsByDay`, in the order given. */
async function seedMilkPurchases(centsByDay) {
  const storage = await createTestDatabase();
  const tripIds = [];
  for (const [day, cents] of Object.entries(centsByDay)) {
    storage.clock.setTime(`${day}T12:00`);
    tripIds.push(await seedClosedTrip(storage.database, { Milk: cents }));
  }
  const { id: productId } = await readProduct(storage.database, 'Milk');
  return { ...storage, tripIds, productId };
}

const readMilkPrices = async (database) => (await readProduct(database, 'Milk')).prices;

test('the current price is the median of the last three observations', async () => {
  const { database } = await seedMilkPurchases({
    '2027-01-01': 900,
    '2027-01-02': 100,
    '2027-01-03': 300,
    '2027-01-04': 120,
  });

  expect((await readMilkPrices(database)).unit.cents).toBe(120);
});

test('an older trip that is entered later does not move the current price', async () => {
  const { database } = await seedMilkPurchases({
    '2027-01-02': 100,
    '2027-01-03': 110,
    '2027-01-04': 120,
    '2026-06-01': 900,
  });

  expect((await readMilkPrices(database)).unit.cents).toBe(110);
});

test('the history is ordered by trip date, not by entry', async () => {
  const { database, productId } = await seedMilkPurchases({ '2027-01-02': 100, '2026-06-01': 90 });

  const history = await database.read((connection) =>
    getPriceHistory(connection, { productId, unit: 'unit' }),
  );

  expect(history.map(({ cents }) => cents)).toEqual([90, 100]);
});

test('each unit has its own price', async () => {
  const { database } = await seedMilkPurchases({ '2027-01-02': 100 });

  await seedClosedTrip(database, { '2 l Milk': 300 });

  expect(await readMilkPrices(database)).toEqual({
    unit: { cents: 100, perQuantity: 1, isInferred: false },
    l: { cents: 300, perQuantity: 2, isInferred: false },
  });
});

test('deleting a trip recomputes the price and its recent change', async () => {
  const { database, driver, tripIds } = await seedMilkPurchases({
    '2027-01-01': 100,
    '2027-01-02': 200,
    '2027-01-03': 400,
  });

  await database.write((transaction) => deleteClosedTrip(transaction, tripIds[2]));

  expect(driver.dumpTables().current_prices).toMatchObject([{ cents: 150, change_pct: 50 }]);
});

test('deleting the only trip makes the price unknown', async () => {
  const { database, tripIds } = await seedMilkPurchases({ '2027-01-01': 100 });

  await database.write((transaction) => deleteClosedTrip(transaction, tripIds[0]));

  expect(await readMilkPrices(database)).toEqual({});
});

test('purchases include free and unpriced ones, newest first, and not the open trip', async () => {
  const { database, productId } = await seedMilkPurchases({ '2027-01-01': 100 });
  await seedClosedTrip(database, { Milk: 0, Bread: 200 });
  await seedClosedTrip(database, { Milk: null }, 130);
  await seedOpenTrip(database, ['Milk']);

  const purchases = await database.read((connection) =>
    getPurchases(connection, { productId, limit: 10 }),
  );

  expect(purchases).toMatchObject([
    { paidPrice: null, source: null, estimatedPrice: { cents: 100 } },
    { paidPrice: { cents: 0 }, source: 'typed' },
    { paidPrice: { cents: 100 }, source: 'typed', estimatedPrice: null },
  ]);
});
