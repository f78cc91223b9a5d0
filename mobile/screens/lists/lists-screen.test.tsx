import { screen } from '@testing-library/react-native';

import { getOpenTrip } from '@/services/database/repositories/open-trip';
import { readListRows } from '@/test/read-list-rows';
import { getField, press, renderApp, submitText, typeText } from '@/test/render-app';
import { renderList } from '@/test/render-list';
import { seedClosedTrip, seedList } from '@/test/seed';
import { createTestDatabase } from '@/test/test-database';

const SAVE_FAILED = "Couldn't save, try again";

async function renderLists(services = {}) {
  const storage = await createTestDatabase();
  await seedClosedTrip(storage.database, { Milk: 150 });
  await seedList(storage.database, 'Party', ['2 Milk', '500 g Crisps']);
  return renderApp({ storage, services });
}

const readShownRows = ({ database, getPathname }) =>
  readListRows(database, getPathname().replace('/lists/', ''));

async function selectMenuAction(label) {
  await press('Options for Party');
  await press(label);
}

test('shows a card with its count and a minimum total', async () => {
  await renderLists();

  expect(screen.getByRole('button', { name: /^Party/ })).toHaveTextContent(
    /2 items · 1 without a price.*from \$3\.00/,
  );
});

test('offers to restore a backup on a fresh install', async () => {
  await renderApp();

  expect(screen.getByRole('button', { name: 'Restore a backup' })).toBeOnTheScreen();
});

describe('new list', () => {
  test('opens the created list', async () => {
    await renderApp();
    await press('New list');

    await submitText('Name', '  Weekend ');

    expect(screen.getByRole('heading', { name: 'Weekend' })).toBeOnTheScreen();
  });

  test.each([
    ['   ', 'Enter a name'],
    ['x'.repeat(61), 'Use at most 60 characters'],
  ])('refuses the name "%s"', async (name, expectedMessage) => {
    await renderApp();
    await press('New list');

    await submitText('Name', name);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('keeps the name when the write fails', async () => {
    const { driver } = await renderApp();
    await press('New list');
    driver.failNextWrite();

    await submitText('Name', 'Weekend');

    expect(screen.getByText(SAVE_FAILED)).toBeOnTheScreen();
    expect(getField('Name')).toHaveDisplayValue('Weekend');
  });

  test('duplicates a list without a typed name', async () => {
    const app = await renderLists();
    await press('New list');

    await press('Duplicate…', 'radio');
    await press('Create list');

    expect(screen.getByRole('heading', { name: 'Party copy' })).toBeOnTheScreen();
    expect(await readShownRows(app)).toEqual(['2 Milk', '500 g Crisps']);
  });

  test('keeps a typed name when the source changes', async () => {
    await renderLists();
    await press('New list');
    await typeText('Name', 'Picnic');

    await press('Duplicate…', 'radio');

    expect(getField('Name')).toHaveDisplayValue('Picnic');
  });

  test('starts from the ticked suggestions', async () => {
    const storage = await createTestDatabase();
    for (let index = 0; index < 3; index += 1) {
      await seedClosedTrip(storage.database, { '2 l Milk': 300, Bread: 200 });
    }
    const app = await renderApp({ storage });
    await press('New list');

    await press('From suggestions', 'radio');
    await press('Bread', 'checkbox');
    await press('Create list');

    expect(await readShownRows(app)).toEqual(['2 L Milk']);
  });

  test('says that suggestions need more history', async () => {
    await renderLists();
    await press('New list');

    await press('From suggestions', 'radio');

    expect(screen.getByText('Suggestions need more history')).toBeOnTheScreen();
  });

  test('shows no source chips when Blank is the only source', async () => {
    const storage = await createTestDatabase();
    await storage.driver.run('UPDATE settings SET suggestions_enabled = 0');
    await renderApp({ storage });

    await press('New list');

    expect(getField('Name')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });
});

describe('menu', () => {
  test('renames a list', async () => {
    await renderLists();
    await selectMenuAction('Rename');

    await submitText('Name', 'Picnic');

    expect(screen.getByRole('button', { name: /^Picnic/ })).toBeOnTheScreen();
  });

  test('refuses an empty new name', async () => {
    await renderLists();
    await selectMenuAction('Rename');

    await submitText('Name', '');

    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
  });

  test('keeps the new name when the write fails', async () => {
    const { driver } = await renderLists();
    await selectMenuAction('Rename');
    driver.failNextWrite();

    await submitText('Name', 'Picnic');

    expect(screen.getByText(SAVE_FAILED)).toBeOnTheScreen();
    expect(getField('Name')).toHaveDisplayValue('Picnic');
  });

  test('duplicates a list and opens the copy', async () => {
    const app = await renderLists();

    await selectMenuAction('Duplicate');

    expect(screen.getByRole('heading', { name: 'Party copy' })).toBeOnTheScreen();
    expect(await readShownRows(app)).toEqual(['2 Milk', '500 g Crisps']);
  });

  test('keeps a list whose deletion is cancelled', async () => {
    const { driver } = await renderLists();
    await selectMenuAction('Delete list');

    await press('Cancel');

    expect(driver.dumpTables().lists).toHaveLength(1);
  });

  test('returns to the Lists tab after deleting the open list', async () => {
    const { driver, getPathname } = await renderList({ entries: ['Milk'] });
    await press('List options');
    await press('Delete list');

    await press('Delete');

    expect(getPathname()).toBe('/');
    expect(driver.dumpTables().lists).toEqual([]);
  });

  test('shares a list as text without prices', async () => {
    const { services } = await renderLists();

    await selectMenuAction('Share');

    expect(services.shareText).toHaveBeenCalledWith('# Party\n- 2 × Milk\n- 500 g Crisps');
  });

  test('reports a failed share', async () => {
    await renderLists({ shareText: () => Promise.reject(new Error('No share target')) });

    await selectMenuAction('Share');

    expect(screen.getByText("Couldn't share, try again")).toBeOnTheScreen();
  });
});

describe('add to trip', () => {
  const readMilkQuantity = async (database) =>
    (await database.read(getOpenTrip)).items.find((item) => item.name === 'Milk').quantity;

  test('starts a trip from the list screen and shows it', async () => {
    const { database, getPathname } = await renderList({ entries: ['2 Milk'] });

    await press('Add to trip');

    expect(getPathname()).toBe('/trip');
    expect(await readMilkQuantity(database)).toBe(2);
  });

  test('asks before adding the same list again', async () => {
    const { database } = await renderLists();
    await press('Add to trip: Party');
    await press('Lists', 'tab');

    await press('Add to trip: Party');
    expect(await readMilkQuantity(database)).toBe(2);
    await press('Add again');

    expect(await readMilkQuantity(database)).toBe(4);
  });

  test('starts no trip when the write fails', async () => {
    const { database, driver } = await renderLists();
    driver.failNextWrite(1);

    await press('Add to trip: Party');

    expect(screen.getByText(SAVE_FAILED)).toBeOnTheScreen();
    expect(await database.read(getOpenTrip)).toBeNull();
  });
});
