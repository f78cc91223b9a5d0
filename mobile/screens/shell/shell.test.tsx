import { screen } from '@testing-library/react-native';

import * as listCounts from '@/screens/lists/list-counts';
import { press, renderApp } from '@/test/render-app';
import { seedList } from '@/test/seed';
import { createTestDatabase } from '@/test/test-database';

/** Its driver ignores `close`, so that the in-memory data outlives a failed open as a file does. */
async function createStorage() {
  const storage = await createTestDatabase();
  await seedList(storage.database, 'Party', ['Milk']);
  jest.spyOn(storage.driver, 'close').mockResolvedValue();
  return storage;
}

test('offers Retry when the database will not open, and then shows the same data', async () => {
  const storage = await createStorage();
  const openSqlDriver = jest
    .fn(async () => storage.driver)
    .mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));
  await renderApp({ storage, services: { openSqlDriver } });
  expect(screen.getByText("Couldn't open your data")).toBeOnTheScreen();

  await press('Retry');

  expect(screen.getByText('Party')).toBeOnTheScreen();
});

test('never recreates a database that will not migrate', async () => {
  const storage = await createStorage();
  // The first migration then fails on the tables that already exist.
  await storage.driver.executeScript('PRAGMA user_version = 0');
  const expectedTables = storage.driver.dumpTables();
  await renderApp({ storage });

  await press('Retry');

  expect(screen.getByText(/Nothing has been deleted/)).toBeOnTheScreen();
  expect(storage.driver.dumpTables()).toEqual(expectedTables);
});

test('refuses a database from a newer version and leaves it untouched', async () => {
  const storage = await createStorage();
  await storage.driver.executeScript('PRAGMA user_version = 999');
  const expectedTables = storage.driver.dumpTables();

  await renderApp({ storage });

  expect(screen.getByText(/saved by a newer Tillcast/)).toBeOnTheScreen();
  expect(storage.driver.dumpTables()).toEqual(expectedTables);
  expect(await storage.driver.getAll('PRAGMA user_version')).toEqual([{ user_version: 999 }]);
});

test('shows the recovery screen after a render error, and recovers on Retry', async () => {
  const storage = await createStorage();
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const formatListCounts = jest.spyOn(listCounts, 'formatListCounts').mockImplementation(() => {
    throw new Error('Injected render failure');
  });
  await renderApp({ storage });
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  formatListCounts.mockRestore();

  await press('Retry');

  expect(screen.getByText('Party')).toBeOnTheScreen();
});

test('shows a not-found screen for an unknown link', async () => {
  await renderApp({ url: '/no/such/page' });

  expect(screen.getByText('Page not found')).toBeOnTheScreen();
});
