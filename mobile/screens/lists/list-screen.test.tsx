import { act, fireEvent, screen } from '@testing-library/react-native';

import { getField, press, renderApp, submitText, typeText, waitUntilIdle } from '@/test/render-app';
import { renderList } from '@/test/render-list';

const SAVE_FAILED = "Couldn't save, try again";
const getRow = (name) => screen.getByRole('button', { name: new RegExp(`^${name}`) });

/** Submits `text` without waiting for its write. */
function submitImmediately(text) {
  fireEvent.changeText(getField('Add item'), text);
  fireEvent(getField('Add item'), 'submitEditing');
}

describe('adding', () => {
  test('previews a known product at its price while its name is typed', async () => {
    await renderList({ trips: [{ '1 kg Potatoes': 120 }] });

    await typeText('Add item', '2 kg pot');

    expect(screen.getByRole('button', { name: 'Add Potatoes' })).toHaveTextContent(/\$2\.40/);
  });

  test.each([
    ['250 g Butter', 189, '250 g butter', /\$1\.89$/],
    ['6 Butter', 499, 'butter x12', /\$9\.98$/],
    ['1 kg Butter', 600, '0.345 kg butter', /\$2\.07$/],
  ])('prices a row from %s bought for %i cents: %s', async (bought, cents, entry, expected) => {
    await renderList({ trips: [{ [bought]: cents }] });

    await submitText('Add item', entry);

    expect(getRow('Butter')).toHaveTextContent(expected);
  });

  test('adds a recent product with one tap and confirms it', async () => {
    const { readRows } = await renderList({ trips: [{ '250 g Butter': 189 }] });

    await press('Add Butter');

    expect(await readRows()).toEqual(['250 g Butter']);
    expect(screen.getByText('Added Butter · 250 g')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add Butter' })).toBeNull();
  });

  test('joins the plural product when submitted before the catalog has loaded', async () => {
    const { readRows } = await renderList({ entries: ['2 Tomatoes'] });

    submitImmediately('tomato');
    await waitUntilIdle();

    expect(await readRows()).toEqual(['3 Tomatoes']);
  });

  test('keeps a bare number as a count and offers it in the unit that has a price', async () => {
    const { readRows } = await renderList({ trips: [{ '1 kg Potatoes': 120 }] });
    await submitText('Add item', '2 potatoes');
    await typeText('Add item', '2 potatoes');

    await press('Add Potatoes, 2 kg');

    expect(await readRows()).toEqual(['2 Potatoes', '2 kg Potatoes']);
  });

  test('does not reload the catalog after an add', async () => {
    const { driver } = await renderList({ trips: [{ Milk: 150 }] });
    const getAll = jest.spyOn(driver, 'getAll');

    await press('Add Milk');

    const statements = getAll.mock.calls.map(([sql]) => sql.trim());
    expect(statements.length).toBeGreaterThan(0);
    expect(statements.filter((sql) => sql.endsWith('WHERE is_archived = 0'))).toEqual([]);
  });

  test('shows an invalid entry beside the field and keeps its text', async () => {
    await renderList();

    await submitText('Add item', '2 cups flour');

    expect(screen.getByText(/doesn't measure in “cups”/)).toBeOnTheScreen();
    expect(getField('Add item')).toHaveDisplayValue('2 cups flour');
  });

  test('keeps the typed item when the write fails', async () => {
    const { driver } = await renderList();
    driver.failNextWrite();

    await submitText('Add item', 'Milk x2');

    expect(screen.getByText(SAVE_FAILED)).toBeOnTheScreen();
    expect(screen.queryByText(/^Added/)).toBeNull();
    expect(getField('Add item')).toHaveDisplayValue('Milk x2');
  });

  test('keeps newer text when the write fails, and retries the failed item', async () => {
    const { driver, readRows } = await renderList();
    driver.failNextWrite();
    submitImmediately('Milk x2');
    await typeText('Add item', 'Bre');
    expect(screen.getByText('Not added: Milk')).toBeOnTheScreen();

    await press('Retry');

    expect(getField('Add item')).toHaveDisplayValue('Bre');
    expect(await readRows()).toEqual(['2 Milk']);
  });
});

describe('editing', () => {
  test('saves a new quantity', async () => {
    const { readRows } = await renderList({ entries: ['Milk'] });
    await press(/^Milk/);

    await submitText('Quantity', '3');

    expect(await readRows()).toEqual(['3 Milk']);
  });

  test('shows an invalid quantity beside its field', async () => {
    await renderList({ entries: ['Milk'] });
    await press(/^Milk/);

    await submitText('Quantity', '0');

    expect(screen.getByText('This must be more than 0')).toBeOnTheScreen();
  });

  test('keeps the form and the row when the write fails halfway', async () => {
    const { driver, readRows } = await renderList({ entries: ['Milk'] });
    await press(/^Milk/);
    driver.failNextWrite(2);

    await submitText('Quantity', '3');

    expect(screen.getByText(SAVE_FAILED)).toBeOnTheScreen();
    expect(getField('Quantity')).toHaveDisplayValue('3');
    expect(await readRows()).toEqual(['1 Milk']);
  });

  test('rewrites a row into the unit that has a price with one tap', async () => {
    await renderList({ entries: ['200 g Cheese'], trips: [{ '1 kg Cheese': 1000 }] });
    expect(getRow('Cheese')).toHaveTextContent(/—$/);

    await press('Price as 0.2 kg');

    expect(getRow('Cheese')).toHaveTextContent(/0\.2 kg.*\$2\.00/);
  });

  test('offers the rewrite in the row editor too', async () => {
    await renderList({ entries: ['200 g Cheese'], trips: [{ '1 kg Cheese': 1000 }] });
    await press(/^Cheese/);

    await press('Use 0.2 kg, which has a price');

    expect(getRow('Cheese')).toHaveTextContent(/0\.2 kg.*\$2\.00/);
  });

  test('restores a deleted row with its quantity and position', async () => {
    const { driver } = await renderList({ entries: ['Apples', '3 Pears', 'Plums'] });
    const expectedRows = driver.dumpTables().list_items;
    await press(/^Pears/);
    await press('Remove');

    await press('Undo');

    expect(driver.dumpTables().list_items).toEqual(expectedRows);
  });
});

describe('suggestions', () => {
  const TRIPS = [
    { '2 l Milk': 300, Bread: 200, Caviar: 900 },
    { '2 l Milk': 300, Bread: 200 },
    { '1 l Milk': 150, Bread: 200 },
    { '2 l Milk': 300 },
    { Caviar: 900 },
  ];

  test('gives the reason and adds the usual quantity', async () => {
    const { readRows } = await renderList({ trips: TRIPS });
    await press('Suggestions');
    expect(screen.getByText('2 L · In 4 of your last 5 trips')).toBeOnTheScreen();

    await press('Add Milk');

    expect(await readRows()).toEqual(['2 L Milk']);
    expect(screen.queryByRole('button', { name: 'Add Milk' })).toBeNull();
  });

  test('adds all, after which nothing is missing', async () => {
    const { readRows } = await renderList({ trips: TRIPS });
    await press('Suggestions');

    await press('Add all');
    await press('Suggestions');

    expect(await readRows()).toEqual(['2 L Milk', '1 Bread']);
    expect(screen.getByText('Nothing missing')).toBeOnTheScreen();
  });

  test('stays open when the write fails', async () => {
    const { driver } = await renderList({ trips: TRIPS });
    await press('Suggestions');
    driver.failNextWrite();

    await press('Add all');

    expect(screen.getByText(SAVE_FAILED)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add all' })).toBeOnTheScreen();
  });

  test('needs three closed trips', async () => {
    await renderList({ trips: TRIPS.slice(0, 2) });

    await press('Suggestions');

    expect(screen.getByText('Suggestions need more history')).toBeOnTheScreen();
    expect(screen.getByText(/Close 1 more trip /)).toBeOnTheScreen();
  });

  test('has no button while the setting is off', async () => {
    const { driver, unmount, storage, listId } = await renderList({ trips: TRIPS });
    unmount();
    await act(() => driver.run('UPDATE settings SET suggestions_enabled = 0'));

    await renderApp({ storage, url: `/lists/${listId}` });

    expect(screen.getByRole('button', { name: 'Paste items' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Suggestions' })).toBeNull();
  });
});

test('shows a not-found state for a stale link', async () => {
  await renderApp({ url: '/lists/missing' });

  expect(screen.getByText('List not found')).toBeOnTheScreen();
});
