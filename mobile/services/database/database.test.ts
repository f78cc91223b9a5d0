import { insertRows } from '@/services/database/insert-rows';
import { migrateDatabase, NewerDatabaseError } from '@/services/database/migrate';
import { createList, getListSummaries } from '@/services/database/repositories/lists';
import { seedList, seedOpenTrip } from '@/test/seed';
import { createTestSqlDriver } from '@/test/sqlite-driver';
import { createTestDatabase } from '@/test/test-database';

// better-sqlite3's errors come from another realm under Jest, so they are matched by code.
const expectSqlError = (promise, code) => expect(promise).rejects.toMatchObject({ code });

describe('transactions', () => {
  test('rolls back every statement of a failed write', async () => {
    const { database, driver } = await createTestDatabase();
    const expectedTables = driver.dumpTables();
    driver.failNextWrite(3);

    await expect(seedList(database, 'Party', ['Milk'])).rejects.toThrow('Injected write failure');

    expect(driver.dumpTables()).toEqual(expectedTables);
  });

  test('runs the next write after a failed one', async () => {
    const { database, driver } = await createTestDatabase();
    driver.failNextWrite();

    await Promise.allSettled([seedList(database, 'First', []), seedList(database, 'Second', [])]);

    expect(await database.read(getListSummaries)).toMatchObject([{ name: 'Second' }]);
  });

  test('queues a read behind a running write, so that it sees no uncommitted row', async () => {
    const { database } = await createTestDatabase();
    let listsPromise;
    const write = database.write(async (transaction) => {
      await createList(transaction, { name: 'Party' });
      listsPromise = database.read(getListSummaries);
      await new Promise((resolve) => setTimeout(resolve));
      throw new Error('Aborted');
    });

    await expect(write).rejects.toThrow('Aborted');

    expect(await listsPromise).toEqual([]);
  });

  test('notifies a subscriber of commits only, until it unsubscribes', async () => {
    const { database, driver } = await createTestDatabase();
    const listener = jest.fn();
    const unsubscribe = database.subscribe(listener);

    await seedList(database, 'Committed', []);
    driver.failNextWrite();
    await seedList(database, 'Rolled back', []).catch(() => undefined);
    unsubscribe();
    await seedList(database, 'Unobserved', []);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('inserts more rows than one statement can bind', async () => {
    const { database, driver } = await createTestDatabase();
    const rows = Array.from({ length: 9000 }, (_, index) => ({
      id: String(index),
      name: 'List',
      created_at: 0,
      updated_at: 0,
    }));

    await database.write((transaction) => insertRows(transaction, 'lists', rows));

    expect(driver.dumpTables().lists).toHaveLength(9000);
  });
});

describe('constraints', () => {
  test('allows one open trip', async () => {
    const { database, driver } = await createTestDatabase();
    await seedOpenTrip(database, ['Milk']);

    await expectSqlError(
      driver.run(`INSERT INTO trips (id, status, started_at) VALUES ('second', 'open', 0)`),
      'SQLITE_CONSTRAINT_UNIQUE',
    );
  });

  test('allows one product per name key', async () => {
    const { database, driver } = await createTestDatabase();
    await seedList(database, 'Party', ['Milk', 'Bread']);

    await expectSqlError(
      driver.run(`UPDATE products SET name_key = 'milk'`),
      'SQLITE_CONSTRAINT_UNIQUE',
    );
  });

  test.each([
    `UPDATE list_items SET list_id = 'missing'`,
    `UPDATE list_items SET product_id = 'missing'`,
    'DELETE FROM products',
  ])('enforces the foreign keys against %s', async (sql) => {
    const { database, driver } = await createTestDatabase();
    await seedList(database, 'Party', ['Milk']);

    await expectSqlError(driver.run(sql), 'SQLITE_CONSTRAINT_FOREIGNKEY');
  });

  test.each(['quantity = 0', 'quantity = 100001', `unit = 'cup'`])('refuses %s', async (change) => {
    const { database, driver } = await createTestDatabase();
    await seedList(database, 'Party', ['Milk']);

    await expectSqlError(driver.run(`UPDATE list_items SET ${change}`), 'SQLITE_CONSTRAINT_CHECK');
  });
});

describe('migrations', () => {
  test('changes nothing in a current database', async () => {
    const { database, driver } = await createTestDatabase();
    await seedList(database, 'Party', ['Milk']);
    const expectedTables = driver.dumpTables();

    await migrateDatabase(driver);

    expect(driver.dumpTables()).toEqual(expectedTables);
  });

  test('rolls back a migration that fails halfway', async () => {
    const driver = createTestSqlDriver();
    await driver.executeScript('CREATE TABLE trips (id TEXT)');

    await expectSqlError(migrateDatabase(driver), 'SQLITE_ERROR');

    expect(driver.dumpTables()).toEqual({ trips: [] });
    expect(await driver.getAll('PRAGMA user_version')).toEqual([{ user_version: 0 }]);
  });

  test('refuses a newer database', async () => {
    const driver = createTestSqlDriver();
    await driver.executeScript('PRAGMA user_version = 999');

    await expect(migrateDatabase(driver)).rejects.toBeInstanceOf(NewerDatabaseError);

    expect(driver.dumpTables()).toEqual({});
  });
});
