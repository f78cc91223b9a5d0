import { RuleError } from '@/lib/rule-error';
import {
  addListItems,
  addMissingListItems,
  getListItems,
  updateListItem,
} from '@/services/database/repositories/list-items';
import {
  deleteList,
  duplicateList,
  getListDetail,
  getListSummaries,
  renameList,
} from '@/services/database/repositories/lists';
import { getOpenTrip } from '@/services/database/repositories/open-trip';
import { addListToTrip } from '@/services/database/repositories/trip-items';
import { readListRows } from '@/test/read-list-rows';
import { seedClosedTrip, seedList } from '@/test/seed';
import { createTestDatabase } from '@/test/test-database';

async function createListFixture(entries) {
  const { database, driver } = await createTestDatabase();
  const listId = await seedList(database, 'Party', entries);
  return {
    database,
    driver,
    listId,
    items: await database.read((connection) => getListItems(connection, listId)),
    write: (operation, input) => database.write((transaction) => operation(transaction, input)),
    readRows: () => readListRows(database, listId),
  };
}

test('sums a product in the same unit and keeps other units apart', async () => {
  const { readRows } = await createListFixture(['0.1 kg Rice', '200 g rice', '0.2 kg RICE']);

  expect(await readRows()).toEqual(['0.3 kg Rice', '200 g Rice']);
});

test('treats names that differ in case outside ASCII as one product', async () => {
  const { readRows } = await createListFixture(['äpfel', 'ÄPFEL']);

  expect(await readRows()).toEqual(['2 äpfel']);
});

test('appends a new row, keeps a summed row in position, and returns both ids', async () => {
  const { write, listId, items, readRows } = await createListFixture(['Milk', 'Bread']);
  const additions = ['Eggs', 'Milk'].map((name) => ({ name, quantity: 2, unit: null }));

  const itemIds = await write(addListItems, { listId, items: additions });

  expect(await readRows()).toEqual(['3 Milk', '1 Bread', '2 Eggs']);
  expect(itemIds).toEqual([expect.any(String), items[0].id]);
});

test('refuses a sum above the quantity limit', async () => {
  const { write, listId, items } = await createListFixture(['100000 g Rice']);

  await expect(write(addListItems, { listId, items })).rejects.toBeInstanceOf(RuleError);
});

test('adds missing items once', async () => {
  const { database, write, items } = await createListFixture(['2 Milk', 'Bread']);
  const listId = await seedList(database, 'Other', ['1 l Milk']);

  await write(addMissingListItems, { listId, items });
  await write(addMissingListItems, { listId, items });

  expect(await readListRows(database, listId)).toEqual(['1 L Milk', '1 Bread']);
});

test('merges a row whose unit changes into the row with that unit', async () => {
  const { write, listId, items, readRows } = await createListFixture(['1 kg Rice', '200 g Rice']);
  const changes = { quantity: 0.2, unit: 'kg', category: 'pantry' };

  await write(updateListItem, { listId, item: items[1], ...changes });

  expect(await readRows()).toEqual(['1.2 kg Rice']);
});

test('offers a rewrite only for a row whose paired unit has a price', async () => {
  const { database, listId, items } = await createListFixture(['200 g Rice', '2 Rice', '5 g Tea']);
  await seedClosedTrip(database, { '1 kg Rice': 200 });

  const list = await database.read((connection) => getListDetail(connection, listId));

  expect(list.rewritesByItemId).toEqual({ [items[0].id]: { quantity: 0.2, unit: 'kg' } });
});

test('numbers the names of further copies, newest list first', async () => {
  const { database, write, listId } = await createListFixture(['Milk']);

  const copyId = await write(duplicateList, { sourceListId: listId });
  await write(duplicateList, { sourceListId: copyId });

  const lists = await database.read(getListSummaries);
  expect(lists.map((list) => list.name)).toEqual(['Party copy 2', 'Party copy', 'Party']);
});

test('shortens the longest name to fit the copy suffix', async () => {
  const { database, write, listId } = await createListFixture([]);
  await write(renameList, { listId, name: '🍎'.repeat(60) });

  await write(duplicateList, { sourceListId: listId });

  const [copy] = await database.read(getListSummaries);
  expect(copy.name).toBe(`${'🍎'.repeat(55)} copy`);
});

test('refuses to duplicate a deleted list', async () => {
  const { write } = await createListFixture([]);

  await expect(write(duplicateList, { sourceListId: 'missing' })).rejects.toBeInstanceOf(RuleError);
});

test('deletes a list with its rows and leaves the trip whole', async () => {
  const { database, driver, write, listId } = await createListFixture(['2 Milk']);
  await write(addListToTrip, { listId });
  const expectedTrip = await database.read(getOpenTrip);

  await write(deleteList, listId);

  expect(driver.dumpTables().list_items).toEqual([]);
  expect(await database.read(getOpenTrip)).toEqual(expectedTrip);
});

test('refuses to add a deleted list to a trip', async () => {
  const { write } = await createListFixture([]);

  await expect(write(addListToTrip, { listId: 'missing' })).rejects.toBeInstanceOf(RuleError);
});
