import * as closing from '@/services/database/repositories/closing';
import * as listItems from '@/services/database/repositories/list-items';
import * as lists from '@/services/database/repositories/lists';
import * as openTrip from '@/services/database/repositories/open-trip';
import * as productDetail from '@/services/database/repositories/product-detail';
import * as productMerge from '@/services/database/repositories/product-merge';
import * as products from '@/services/database/repositories/products';
import * as recipeActivation from '@/services/database/repositories/recipe-activation';
import * as recipeEditing from '@/services/database/repositories/recipe-editing';
import * as settings from '@/services/database/repositories/settings';
import * as tripItemEdits from '@/services/database/repositories/trip-item-edits';
import * as tripItems from '@/services/database/repositories/trip-items';
import * as tripStart from '@/services/database/repositories/trip-start';
import { createBackedUpPhone } from '@/test/backup-phone';
import { runWithFailure } from '@/test/faults/intercept-statements';
import { readProduct, seedClosedTrip, seedList, seedOpenTrip } from '@/test/seed';
import { seedActivation, seedRecipe } from '@/test/seed-recipe';

const NEW_ITEMS = [
  { name: 'Milk', quantity: 1, unit: 'l' },
  { name: 'Saffron', quantity: 2, unit: 'g' },
];
const PRICE = { cents: 199, perQuantity: 1 };
const RECEIPT = {
  receiptCents: 999,
  adjustmentCents: 50,
  isInferenceAccepted: true,
  printedNames: [{ key: 'saffr', answer: 'product', productName: 'Saffron' }],
  items: NEW_ITEMS.map((item) => ({ ...item, id: item.name, typedPrice: PRICE })),
};

/** Milk and Oat milk share a list, a recipe, a closed trip and the open trip. Backup is on. */
async function createFixture() {
  const { database, driver, clock } = await createBackedUpPhone();
  const entries = ['1 l Milk', '2 l Oat milk'];
  const closedTripId = await seedClosedTrip(database, { '1 l Milk': 120, '2 l Oat milk': 400 });
  await seedClosedTrip(database, { Tea: 300 });
  const listId = await seedList(database, 'Party', entries);
  const recipeId = await seedRecipe(database, [...entries, '200 g Flour']);
  await seedOpenTrip(database, entries);
  await seedActivation(database, recipeId, 4);

  const getProductId = async (name) => (await readProduct(database, name)).id;
  const teaId = await getProductId('Tea');
  await database.write((transaction) => productDetail.deleteProduct(transaction, teaId));
  const trip = await database.read(openTrip.getOpenTrip);
  const [item] = await database.read((connection) => listItems.getListItems(connection, listId));
  return {
    ...{ database, driver, closedTripId, listId, recipeId, teaId, trip, item },
    now: clock.getTime(),
    itemId: trip.items[0].id,
    productId: await getProductId('Milk'),
    oatMilkId: await getProductId('Oat milk'),
    spinachId: await getProductId('Spinach'),
  };
}

/** Each function that a screen passes to `useDatabaseMutation`, with an input that changes data. */
const MUTATIONS = [
  [lists.createList, () => ({ name: 'Picnic', items: NEW_ITEMS })],
  [lists.duplicateList, ({ listId }) => ({ sourceListId: listId })],
  [lists.renameList, ({ listId }) => ({ listId, name: 'Picnic' })],
  [lists.deleteList, ({ listId }) => listId],
  [listItems.addListItems, ({ listId }) => ({ listId, items: NEW_ITEMS })],
  [
    listItems.addMissingListItems,
    ({ listId, spinachId }) => ({
      listId,
      items: [{ productId: spinachId, quantity: 250, unit: 'g' }],
    }),
  ],
  [listItems.deleteListItem, ({ listId, item }) => ({ listId, item })],
  [listItems.restoreListItem, ({ listId, item }) => ({ listId, item })],
  [
    listItems.updateListItem,
    ({ listId, item }) => ({ listId, item, quantity: 500, unit: 'ml', category: 'drinks' }),
  ],
  [
    recipeEditing.saveRecipe,
    ({ recipeId }) => ({ id: recipeId, name: 'Crêpes', baseServings: 3, ingredients: NEW_ITEMS }),
  ],
  [recipeEditing.deleteRecipe, ({ recipeId }) => recipeId],
  [
    recipeActivation.activateRecipe,
    ({ recipeId, productId }) => ({ recipeId, servings: 6, atHomeProductIds: [productId] }),
  ],
  [recipeActivation.deactivateRecipe, ({ recipeId }) => recipeId],
  [
    tripStart.startTrip,
    ({ listId, recipeId }) => ({ listIds: [listId], recipeIds: [recipeId] }),
    openTrip.discardOpenTrip,
  ],
  [tripStart.addListOrStartTrip, ({ listId }) => ({ listId }), openTrip.discardOpenTrip],
  [tripItems.addAdHocItems, () => NEW_ITEMS],
  [openTrip.setBudget, () => 5000],
  [openTrip.discardOpenTrip, () => undefined],
  [tripItemEdits.setTripItemChecked, ({ itemId }) => ({ itemId, checked: true })],
  [
    tripItemEdits.setShelfPrice,
    ({ itemId }) => ({ itemId, typedPrice: PRICE, purchaseQuantity: 6, packageQuantity: 2 }),
  ],
  [tripItemEdits.deleteTripItem, ({ itemId }) => itemId],
  [tripItemEdits.restoreTripItem, ({ trip }) => ({ tripId: trip.id, item: trip.items[0] })],
  [
    tripItemEdits.updateTripItem,
    ({ itemId }) => ({ itemId, quantity: 500, unit: 'ml', category: 'drinks' }),
  ],
  [
    closing.closeTrip,
    ({ trip }) => ({
      ...RECEIPT,
      tripId: trip.id,
      items: [trip.items[0], ...RECEIPT.items],
      savesUnboughtItems: true,
    }),
  ],
  [
    closing.updateClosedTrip,
    ({ closedTripId, now }) => ({ ...RECEIPT, tripId: closedTripId, closedAt: now }),
  ],
  [closing.addPastReceipt, ({ now }) => ({ ...RECEIPT, closedAt: now })],
  [closing.deleteClosedTrip, ({ closedTripId }) => closedTripId],
  [productDetail.renameProduct, ({ productId }) => ({ productId, name: 'Whole milk' })],
  [productDetail.setDefaultUnit, ({ productId }) => ({ productId, unit: 'ml' })],
  [productDetail.setProductAtHome, ({ productId }) => ({ productId, atHome: true })],
  [productDetail.deleteProduct, ({ spinachId }) => spinachId],
  [products.setProductCategory, ({ productId }) => ({ productId, category: 'drinks' })],
  [products.unarchiveProducts, ({ teaId }) => [{ productId: teaId }]],
  [
    productMerge.mergeProducts,
    ({ productId, oatMilkId }) => ({ sourceId: oatMilkId, targetId: productId }),
  ],
  [settings.updateSettings, () => ({ theme: 'dark' })],
  [settings.moveAisle, () => ({ category: 'dairy', offset: 1 })],
  [settings.setCurrency, () => 'EUR'],
].map(([mutate, getInput, prepare]) => ({ name: mutate.name, mutate, getInput, prepare }));

test.each(MUTATIONS)(
  '$name changes nothing when any of its statements fails, and succeeds on retry',
  async ({ mutate, getInput, prepare }) => {
    const fixture = await createFixture();
    const { database, driver } = fixture;
    if (prepare) await database.write(prepare);
    const write = () => database.write((transaction) => mutate(transaction, getInput(fixture)));
    const initialTables = driver.dumpTables();

    const failedStatements = [];
    for (;;) {
      const result = await runWithFailure(driver, failedStatements.length, write);
      if (result.failedSql === null) break;
      failedStatements.push(result.failedSql);
      expect(result.isRejected).toBe(true);
      expect(driver.dumpTables()).toEqual(initialTables);
    }

    expect(failedStatements.indexOf('COMMIT')).toBe(failedStatements.length - 1);
    expect(driver.dumpTables()).not.toEqual(initialTables);
  },
);

test('a full disk changes nothing, and the write succeeds once there is space', async () => {
  const { database, driver } = await createFixture();
  const entries = Array.from({ length: 400 }, (_, index) => `Product number${index}`);
  const initialTables = driver.dumpTables();
  // SQLite raises a lower limit to the current page count.
  await driver.executeScript('PRAGMA max_page_count = 1');

  const error = await seedList(database, 'Long', entries).catch((reason) => reason);

  expect(error.code).toBe('SQLITE_FULL');
  expect(driver.dumpTables()).toEqual(initialTables);
  await driver.executeScript('PRAGMA max_page_count = 100000');
  await expect(seedList(database, 'Long', entries)).resolves.toEqual(expect.any(String));
});
