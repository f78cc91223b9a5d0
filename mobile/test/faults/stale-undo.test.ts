import { RuleError } from '@/lib/rule-error';
import {
  deleteListItem,
  getListItems,
  restoreListItem,
} from '@/services/database/repositories/list-items';
import { deleteList } from '@/services/database/repositories/lists';
import { deleteProduct } from '@/services/database/repositories/product-detail';
import { deleteTripItem, restoreTripItem } from '@/services/database/repositories/trip-item-edits';
import { seedList, seedOpenTrip } from '@/test/seed';
import { createTestDatabase } from '@/test/test-database';

let database;
const write = (mutate, input) => database.write((transaction) => mutate(transaction, input));

beforeEach(async () => {
  ({ database } = await createTestDatabase());
});

async function deleteOnlyListItem() {
  const listId = await seedList(database, 'Party', ['Milk']);
  const [item] = await database.read((connection) => getListItems(connection, listId));
  await write(deleteListItem, { listId, item });
  return { listId, item };
}

test('refuses to restore a row of a deleted list', async () => {
  const reference = await deleteOnlyListItem();
  await write(deleteList, reference.listId);

  await expect(write(restoreListItem, reference)).rejects.toStrictEqual(
    new RuleError('This list has been deleted'),
  );
});

test('refuses to restore a list row of a deleted product', async () => {
  const reference = await deleteOnlyListItem();
  await write(deleteProduct, reference.item.productId);

  await expect(write(restoreListItem, reference)).rejects.toThrow('“Milk” has been deleted');
});

test('refuses to restore a trip row of a deleted product', async () => {
  const [item] = (await seedOpenTrip(database, ['Milk'])).items;
  const deletedItem = await write(deleteTripItem, item.id);
  await write(deleteProduct, item.productId);

  await expect(write(restoreTripItem, deletedItem)).rejects.toThrow('“Milk” has been deleted');
});
