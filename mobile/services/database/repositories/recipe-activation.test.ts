import fc from 'fast-check';

import { estimateItems } from '@/lib/estimate';
import { estimateIngredients } from '@/lib/recipe-scaling';
import { discardOpenTrip, getOpenTrip } from '@/services/database/repositories/open-trip';
import { setPackageQuantity } from '@/services/database/repositories/products';
import {
  addActiveRecipesToTrip,
  deactivateRecipe,
} from '@/services/database/repositories/recipe-activation';
import { getRecipe } from '@/services/database/repositories/recipes';
import {
  deleteTripItem,
  setTripItemChecked,
  updateTripItem,
} from '@/services/database/repositories/trip-item-edits';
import { addListToTrip } from '@/services/database/repositories/trip-items';
import { readProduct, seedClosedTrip, seedList, seedOpenTrip } from '@/test/seed';
import { readTripRows, seedActivation, seedRecipe } from '@/test/seed-recipe';
import { createTestDatabase } from '@/test/test-database';

/** A recipe for 2 servings, and an open trip of `tripEntries` unless that is null. */
async function createFixture(recipeEntries, tripEntries = []) {
  const { database, driver } = await createTestDatabase();
  const recipeId = await seedRecipe(database, recipeEntries);
  if (tripEntries) await seedOpenTrip(database, tripEntries);
  const getFirstItem = async () => (await database.read(getOpenTrip)).items[0];
  const writeFirstItem = async (write) => {
    const item = await getFirstItem();
    await database.write((transaction) => write(transaction, { ...item, itemId: item.id }));
  };
  return {
    database,
    driver,
    getFirstItem,
    activate: (servings, atHomeNames?) => seedActivation(database, recipeId, servings, atHomeNames),
    deactivate: () => database.write((transaction) => deactivateRecipe(transaction, recipeId)),
    readRecipe: () => database.read((connection) => getRecipe(connection, recipeId)),
    readRows: () => readTripRows(database),
    checkFirstItem: () =>
      writeFirstItem((transaction, item) =>
        setTripItemChecked(transaction, { ...item, checked: true }),
      ),
    editFirstItem: (changes) =>
      writeFirstItem((transaction, item) => updateTripItem(transaction, { ...item, ...changes })),
    deleteFirstItem: () =>
      writeFirstItem((transaction, item) => deleteTripItem(transaction, item.id)),
  };
}

describe('with a trip open', () => {
  test("changing servings replaces the recipe's share", async () => {
    const { activate, readRows } = await createFixture(['3 Eggs', '0.3 l Milk'], ['6 Eggs']);
    await activate(4);

    await activate(2);

    expect(await readRows()).toEqual(['Eggs 9 unit', 'Milk 0.3 l']);
  });

  test("deactivating removes the recipe's share", async () => {
    const { activate, deactivate, readRows } = await createFixture(['3 Eggs', 'Milk'], ['6 Eggs']);
    await activate(4);

    await deactivate();

    expect(await readRows()).toEqual(['Eggs 6 unit']);
  });

  test('eggs from three sources make one row of 11', async () => {
    const { database, activate, readRows } = await createFixture(['3 Eggs'], ['2 Eggs']);
    const listId = await seedList(database, 'Weekly shop', ['6 Eggs']);
    await database.write((transaction) => addListToTrip(transaction, { listId }));

    await activate(2);

    expect(await readRows()).toEqual(['Eggs 11 unit']);
  });

  test('two recipes share one pack of flour, while the first costs 0.26', async () => {
    const { database, activate, readRecipe } = await createFixture(['200 g Flour'], null);
    await seedClosedTrip(database, { '1000 g Flour': 130 });
    const { id: productId } = await readProduct(database, 'Flour');
    await database.write((transaction) =>
      setPackageQuantity(transaction, { productId, unit: 'g', packageQuantity: 1000 }),
    );
    await seedOpenTrip(database, []);

    await activate(2);
    await seedActivation(database, await seedRecipe(database, ['300 g Flour']), 2);

    const { items } = await database.read(getOpenTrip);
    expect(items).toMatchObject([{ quantity: 500 }]);
    expect(estimateItems(items).cents).toBe(130);
    expect(estimateIngredients((await readRecipe()).ingredients).cents).toBe(26);
  });

  test('a first activation unchecks the row that it adds to', async () => {
    const { activate, checkFirstItem, getFirstItem } = await createFixture(['3 Eggs'], ['6 Eggs']);
    await checkFirstItem();

    await activate(2);

    expect(await getFirstItem()).toMatchObject({ quantity: 9, checked: false });
  });

  test('a quantity beyond the limit is refused and changes nothing', async () => {
    const { activate, driver } = await createFixture(['5000 g Flour']);
    const expectedTables = driver.dumpTables();

    await expect(activate(50)).rejects.toThrow('too much Flour');

    expect(driver.dumpTables()).toEqual(expectedTables);
  });

  test('any sequence of activations equals the last one alone', async () => {
    const recipeEntries = ['3 Eggs', '1/3 l Milk', '200 g Flour', '0.05 kg Flour'];
    const stepArbitrary = fc.option(
      fc.tuple(fc.integer({ min: 1, max: 50 }), fc.subarray(['Eggs', 'Milk', 'Flour'])),
    );
    async function applySteps(steps) {
      const fixture = await createFixture(recipeEntries, ['6 Eggs', '0.1 l Milk']);
      for (const step of steps) await (step ? fixture.activate(...step) : fixture.deactivate());
      const { items } = await fixture.database.read(getOpenTrip);
      return items
        .map(({ name, unit, quantity, sources }) =>
          [name, unit, quantity, ...sources.map((source) => source.quantity)].join(' '),
        )
        .sort();
    }

    await fc.assert(
      fc.asyncProperty(fc.array(stepArbitrary, { minLength: 2, maxLength: 6 }), async (steps) => {
        expect(await applySteps(steps)).toEqual(await applySteps(steps.slice(-1)));
      }),
      { numRuns: 40 },
    );
  });
});

describe.each([
  ['checked', (fixture) => fixture.checkFirstItem(), 'Flour 200 g'],
  ['edited', (fixture) => fixture.editFirstItem({ quantity: 50 }), 'Flour 50 g'],
  [
    'given another unit',
    (fixture) => fixture.editFirstItem({ quantity: 0.2, unit: 'kg' }),
    'Flour 0.2 kg',
  ],
  [
    'edited and then added to',
    async (fixture) => {
      await fixture.editFirstItem({ quantity: 50 });
      await seedOpenTrip(fixture.database, ['20 g Flour']);
    },
    'Flour 70 g',
  ],
])('a row that was %s', (_description, changeRow, expectedRow) => {
  async function createChangedFixture() {
    const fixture = await createFixture(['200 g Flour', '3 Eggs']);
    await fixture.activate(2);
    await changeRow(fixture);
    return fixture;
  }

  test('keeps its quantity when servings change', async () => {
    const { activate, readRows } = await createChangedFixture();

    await activate(4);

    expect(await readRows()).toEqual([expectedRow, 'Eggs 6 unit']);
  });

  test('stays when the recipe is deactivated', async () => {
    const { deactivate, readRows } = await createChangedFixture();

    await deactivate();

    expect(await readRows()).toEqual([expectedRow]);
  });

  test('is not added twice when the recipe is activated again', async () => {
    const { activate, deactivate, readRows } = await createChangedFixture();
    await deactivate();

    await activate(2);

    expect(await readRows()).toEqual([expectedRow, 'Eggs 3 unit']);
  });
});

test('a removed row stays removed when servings change', async () => {
  const { activate, deleteFirstItem, readRows } = await createFixture(['Milk', '3 Eggs']);
  await activate(2);
  await deleteFirstItem();

  await activate(4);

  expect(await readRows()).toEqual(['Eggs 6 unit']);
});

test('deactivating returns a row to the quantity typed before the activation', async () => {
  const fixture = await createFixture(['3 Eggs'], ['6 Eggs']);
  await fixture.editFirstItem({ quantity: 10 });
  await fixture.activate(2);

  await fixture.deactivate();

  expect(await fixture.readRows()).toEqual(['Eggs 10 unit']);
});

describe('across trips', () => {
  test('activation starts no trip', async () => {
    const { database, activate } = await createFixture(['3 Eggs'], null);

    await activate(4);

    expect(await database.read(getOpenTrip)).toBeNull();
  });

  test('adding the active recipes twice adds them once', async () => {
    const { database, activate, readRows } = await createFixture(['3 Eggs', 'Salt'], null);
    await activate(4, ['Salt']);

    await database.write(addActiveRecipesToTrip);
    await database.write(addActiveRecipesToTrip);

    expect(await readRows()).toEqual(['Eggs 6 unit']);
  });

  test('closing the trip deactivates its recipes', async () => {
    const { database, activate, readRecipe } = await createFixture(['3 Eggs']);
    await activate(4);

    await seedClosedTrip(database, {}, 500);

    expect(await readRecipe()).toMatchObject({ activeServings: null, isInTrip: false });
  });

  test('a discarded trip leaves its recipes active for the next one', async () => {
    const { database, activate, readRows } = await createFixture(['3 Eggs']);
    await activate(4);
    await database.write(discardOpenTrip);

    await database.write(addActiveRecipesToTrip);

    expect(await readRows()).toEqual(['Eggs 6 unit']);
  });
});

test('updating servings leaves a pantry flag that was set later', async () => {
  const { database, activate } = await createFixture(['200 g Flour']);
  await activate(2);
  await seedActivation(database, await seedRecipe(database, ['500 g Flour']), 2, ['Flour']);

  await activate(4);

  expect((await readProduct(database, 'Flour')).atHome).toBe(true);
});
