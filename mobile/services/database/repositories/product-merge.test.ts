import { estimateItems } from '@/lib/estimate';
import { RuleError } from '@/lib/rule-error';
import { getClosedTrip } from '@/services/database/repositories/closed-trip';
import { createList, getList } from '@/services/database/repositories/lists';
import { getOpenTrip } from '@/services/database/repositories/open-trip';
import { deleteProduct } from '@/services/database/repositories/product-detail';
import { mergeProducts } from '@/services/database/repositories/product-merge';
import { setPackageQuantity } from '@/services/database/repositories/products';
import { getSuggestions } from '@/services/database/repositories/suggestions';
import { saveOpenTripItems } from '@/services/database/repositories/trip-item-rows';
import { addSourceToTrip } from '@/services/database/repositories/trip-items';
import { readProduct, seedClosedTrip, seedList, seedOpenTrip } from '@/test/seed';
import { createTestDatabase } from '@/test/test-database';

let database, driver, sourceId, targetId;
beforeEach(async () => {
  ({ database, driver } = await createTestDatabase());
  await seedClosedTrip(database, { Courgette: 100, Zucchini: 200 });
  sourceId = (await readProduct(database, 'Courgette')).id;
  targetId = (await readProduct(database, 'Zucchini')).id;
});

const write = (operation, input) => database.write((transaction) => operation(transaction, input));
const runMerge = () => write(mergeProducts, { sourceId, targetId });

test('the price is recomputed from the observations of both', async () => {
  await seedClosedTrip(database, { '1 kg Courgette': 300 });

  await runMerge();

  const { prices } = await readProduct(database, 'Zucchini');
  expect(prices).toMatchObject({ unit: { cents: 150 }, kg: { cents: 300 } });
});

test('closed trips keep their figures and every row', async () => {
  const { trips, trip_items: tripItems } = driver.dumpTables();

  await runMerge();

  expect(driver.dumpTables()).toMatchObject({
    trips,
    trip_items: tripItems.map((item) => ({ ...item, product_id: targetId })),
    products: [{ id: targetId }],
  });
});

test('list rows are summed within a unit only', async () => {
  const entries = ['0.1 kg Zucchini', '0.2 kg Courgette', '2 Courgette'];
  const listId = await seedList(database, 'Weekly shop', entries);

  await runMerge();

  expect((await database.read((connection) => getList(connection, listId))).items).toMatchObject([
    { name: 'Zucchini', quantity: 0.3, unit: 'kg' },
    { name: 'Zucchini', quantity: 2, unit: 'unit' },
  ]);
});

test('a summed ingredient is at home only if both were', async () => {
  await driver.run(
    `INSERT INTO recipes (id, name, base_servings, created_at) VALUES ('soup', 'Soup', 2, 0)`,
  );
  await driver.run(
    `INSERT INTO recipe_ingredients (id, recipe_id, product_id, quantity, unit, position, at_home)
     VALUES ('first', 'soup', ?, 1, 'unit', 0, 0), ('second', 'soup', ?, 2, 'unit', 1, 1)`,
    [sourceId, targetId],
  );

  await runMerge();

  expect(driver.dumpTables().recipe_ingredients).toMatchObject([
    { product_id: targetId, quantity: 3, at_home: 0 },
  ]);
});

test('open-trip rows and their sources are summed', async () => {
  await seedOpenTrip(database, ['1 Courgette']);
  await database.write((transaction) =>
    addSourceToTrip(transaction, { kind: 'recipe', refId: 'soup', name: 'Soup' }, [
      { productId: sourceId, quantity: 2, unit: 'unit' },
      { productId: targetId, quantity: 3, unit: 'unit' },
    ]),
  );

  await runMerge();

  const sources = [
    { kind: 'recipe', quantity: 5 },
    { kind: 'adhoc', quantity: 1 },
  ];
  expect((await database.read(getOpenTrip)).items).toMatchObject([{ quantity: 6, sources }]);
});

test('two typed prices keep the total of the open trip', async () => {
  const trip = await seedOpenTrip(database, ['2 Courgette', '1 Zucchini']);
  const items = trip.items.map((item, index) => ({
    ...item,
    typedPrice: { cents: [90, 250][index], perQuantity: 1 },
  }));
  await database.write((transaction) => saveOpenTripItems(transaction, trip.id, items));

  await runMerge();

  expect(estimateItems((await database.read(getOpenTrip)).items).cents).toBe(430);
});

test('pack sizes move, except where the target has its own', async () => {
  await write(setPackageQuantity, { productId: sourceId, unit: 'g', packageQuantity: 500 });
  await write(setPackageQuantity, { productId: sourceId, unit: 'unit', packageQuantity: 2 });
  await write(setPackageQuantity, { productId: targetId, unit: 'unit', packageQuantity: 3 });

  await runMerge();

  expect((await readProduct(database, 'Zucchini')).packageQuantities).toEqual({ g: 500, unit: 3 });
});

test('receipt names move', async () => {
  await driver.run(
    `INSERT INTO receipt_names (printed_key, answer, product_id) VALUES ('crgt', 'product', ?)`,
    [sourceId],
  );

  await runMerge();

  expect(driver.dumpTables().receipt_names).toMatchObject([{ product_id: targetId }]);
});

test('an archived target is restored', async () => {
  await write(deleteProduct, targetId);

  await runMerge();

  expect(driver.dumpTables().products).toMatchObject([{ is_archived: 0 }]);
});

test('a sum above the quantity limit is refused', async () => {
  await seedList(database, 'Canteen', ['60000 g Courgette', '60000 g Zucchini']);

  await expect(runMerge()).rejects.toThrow(RuleError);
});

test('a failure at any statement changes nothing', async () => {
  await seedList(database, 'Weekly shop', ['Courgette', 'Zucchini']);
  await seedOpenTrip(database, ['Courgette', 'Zucchini']);
  const expectedTables = driver.dumpTables();

  let failureCount = 0;
  for (; ; failureCount += 1) {
    driver.failNextWrite(failureCount);
    const error = await runMerge().catch((reason) => reason);
    if (!error) break;
    expect(error.message).toBe('Injected write failure');
    expect(driver.dumpTables()).toEqual(expectedTables);
  }

  expect(failureCount).toBeGreaterThan(10);
});

describe('a closed trip that holds the merged product twice', () => {
  test('counts once in the suggestions, with the summed quantity', async () => {
    await seedClosedTrip(database, { Courgette: 100, Zucchini: 200 });
    await seedClosedTrip(database, { Courgette: 100, Zucchini: 200 });

    await runMerge();

    const { items } = await database.read((connection) => getSuggestions(connection, null));
    expect(items).toMatchObject([{ name: 'Zucchini', quantity: 2, tripCount: 3 }]);
  });

  test('makes a list with one row', async () => {
    const tripId = await seedClosedTrip(database, { '2 Courgette': 200, Zucchini: 200 });
    await runMerge();
    const { items } = await write(getClosedTrip, tripId);

    const listId = await write(createList, { name: 'Again', items });

    expect((await write(getList, listId)).items).toMatchObject([{ name: 'Zucchini', quantity: 3 }]);
  });
});
