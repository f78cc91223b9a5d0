import { fireEvent, screen } from '@testing-library/react-native';

import { SAVE_FAILED_MESSAGE } from '@/hooks/use-database-mutation';
import { getOpenTrip } from '@/services/database/repositories/open-trip';
import { renderOpenTrip } from '@/test/closing-actions';
import { getField, press, renderApp, submitText, waitUntilIdle } from '@/test/render-app';
import { seedClosedTrip, seedList, seedOpenTrip } from '@/test/seed';
import { createTestDatabase } from '@/test/test-database';

const mockRenderedTitles = [];
jest.mock('@/components/ui/checkbox-row', () => {
  const { CheckboxRow } = jest.requireActual('@/components/ui/checkbox-row');
  return {
    CheckboxRow(props) {
      mockRenderedTitles.push(props.title);
      return <CheckboxRow {...props} />;
    },
  };
});

const TEN_ITEMS = 'Apples Pears Plums Bread Milk Eggs Rice Pasta Coffee Soap'.split(' ');

const getRow = (name) => screen.getByRole('checkbox', { name });
const getPanel = () => screen.getByTestId('estimate-panel');
const getRowNames = () =>
  screen.getAllByRole('checkbox').map((row) => row.props.accessibilityLabel);

describe('checking', () => {
  test('checks a row with a haptic and moves no row', async () => {
    const { services } = await renderOpenTrip(TEN_ITEMS);
    const expectedNames = getRowNames();

    await press('Pears', 'checkbox');

    expect(getRow('Pears')).toBeChecked();
    expect(services.playHaptic).toHaveBeenCalledWith('selection');
    expect(expectedNames).toHaveLength(10);
    expect(getRowNames()).toEqual(expectedNames);
  });

  test('renders only the checked row, once', async () => {
    await renderOpenTrip(TEN_ITEMS);
    mockRenderedTitles.length = 0;

    await press('Pears', 'checkbox');

    expect(mockRenderedTitles).toEqual(['Pears']);
  });

  test('shows the check before the write has finished', async () => {
    const { driver } = await renderOpenTrip(['Pears']);
    jest.spyOn(driver, 'run').mockReturnValue(new Promise(() => undefined));

    await press('Pears', 'checkbox');

    expect(getRow('Pears')).toBeChecked();
  });

  test('reverts the check when the write fails', async () => {
    const { driver } = await renderOpenTrip(['Pears']);
    driver.failNextWrite();

    await press('Pears', 'checkbox');

    expect(getRow('Pears')).not.toBeChecked();
    expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
  });

  test('updates the aisle count and the cart subtotal', async () => {
    await renderOpenTrip(['Apples', 'Pears', 'Plums'], { Apples: 100, Pears: 250, Plums: 300 });

    await press('Pears', 'checkbox');

    expect(screen.getByText('1 of 3 · $6.50')).toBeOnTheScreen();
    expect(getPanel()).toHaveTextContent(/In the cart \$2\.50/);
  });

  test('keeps three rapid checks after a restart', async () => {
    const { storage, unmount } = await renderOpenTrip(TEN_ITEMS);
    for (const name of ['Apples', 'Milk', 'Soap']) fireEvent.press(getRow(name));
    await waitUntilIdle();

    unmount();
    await renderApp({ storage, url: '/trip' });

    const checkedRows = screen.getAllByRole('checkbox', { checked: true });
    expect(checkedRows.map((row) => row.props.accessibilityLabel)).toEqual([
      'Apples',
      'Milk',
      'Soap',
    ]);
  });
});

describe('rows', () => {
  test('renders only part of a 300-item trip', async () => {
    await renderOpenTrip(Array.from({ length: 300 }, (_, index) => `Item${index}a`));

    expect(getRowNames().length).toBeLessThan(60);
  });

  test('marks an inferred price', async () => {
    const storage = await createTestDatabase();
    await seedClosedTrip(storage.database, { Milk: null }, 150);
    await seedOpenTrip(storage.database, ['Milk']);

    await renderApp({ storage, url: '/trip' });

    expect(getRow('Milk')).toHaveTextContent(/\$1\.50 each · inferred/);
  });

  test('restores a removed row with its quantity, position and check', async () => {
    const { driver } = await renderOpenTrip(['Apples', '3 Pears', 'Plums']);
    await press('Pears', 'checkbox');
    const expectedRows = driver.dumpTables().trip_items;
    await press(/Price of Pears/);
    await press('Remove');
    expect(getRowNames()).toEqual(['Apples', 'Plums']);

    await press('Undo');

    expect(driver.dumpTables().trip_items).toEqual(expectedRows);
  });

  test('edits a row after a long press', async () => {
    await renderOpenTrip(['Pears'], { Pears: 50 });
    fireEvent(getRow('Pears'), 'longPress');
    await waitUntilIdle();

    await submitText('Quantity', '4');

    expect(screen.getByRole('button', { name: 'Price of Pears: $2.00' })).toBeOnTheScreen();
  });

  test('adds an ad-hoc item at its known price', async () => {
    await renderOpenTrip([], { Milk: 150 });
    await press('Add item');

    await submitText('Add item', 'milk x2');

    expect(screen.getByRole('button', { name: 'Price of Milk: $3.00' })).toBeOnTheScreen();
  });

  test('keeps an ad-hoc entry when the write fails', async () => {
    const { driver } = await renderOpenTrip([]);
    await press('Add item');
    driver.failNextWrite();

    await submitText('Add item', 'Milk x2');

    expect(getField('Add item')).toHaveDisplayValue('Milk x2');
  });
});

describe('trip options', () => {
  test('adds another list, merging its rows', async () => {
    const { database } = await renderOpenTrip(['2 Eggs']);
    await seedList(database, 'Baking', ['3 Eggs']);
    await press('Trip options');
    await press('Add a list');

    await press('Add Baking');

    expect(getRow('Eggs')).toHaveTextContent(/5 · no price · 2 sources/);
  });

  test('shares the unchecked items without prices', async () => {
    const { services } = await renderOpenTrip(['2 Eggs', '1 kg Rice'], { '1 kg Rice': 200 });
    await press('Eggs', 'checkbox');
    await press('Trip options');

    await press("Share what's left");

    expect(services.shareText).toHaveBeenCalledWith('# Shopping trip\n- 1 kg Rice');
  });

  test('discards the trip only after confirmation', async () => {
    const { database } = await renderOpenTrip(['Eggs']);
    await press('Trip options');
    await press('Discard trip');
    expect(await database.read(getOpenTrip)).not.toBeNull();

    await press('Discard');

    expect(screen.getByText('No trip in progress')).toBeOnTheScreen();
  });

  test('keeps the screen awake only while the trip is in view', async () => {
    const { services } = await renderOpenTrip(['Eggs']);
    const releaseWakeLock = services.keepScreenAwake.mock.results.at(-1).value;
    expect(releaseWakeLock).not.toHaveBeenCalled();

    await press('Lists', 'tab');

    expect(releaseWakeLock).toHaveBeenCalledTimes(1);
  });
});

test("rewrites a row in the unit that has a price, merging it into that unit's row", async () => {
  await renderOpenTrip(['1 kg Flour', '200 g Flour'], { '1 kg Flour': 130 });

  await press('Price as 0.2 kg');

  expect(getRowNames()).toEqual(['Flour']);
  expect(screen.getByRole('button', { name: 'Price of Flour: $1.56' })).toBeOnTheScreen();
});

test('hides a toast when a sheet opens', async () => {
  await renderOpenTrip(['Bread', 'Milk']);
  await press(/^Price of Milk/);
  await press(/^Remove/);
  expect(screen.getByText('Milk removed')).toBeOnTheScreen();

  await press(/^Price of Bread/);

  expect(screen.queryByText('Milk removed')).toBeNull();
});
