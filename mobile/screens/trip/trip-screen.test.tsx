import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { getOpenTrip } from '@/services/database/repositories/open-trip';
import { getField, press, renderApp, submitText, typeText, waitUntilIdle } from '@/test/render-app';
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
const SAVE_FAILED_MESSAGE = "Couldn't save, try again";

async function renderTrip(entries, paidLines = null, databaseOptions = {}) {
  const storage = await createTestDatabase(databaseOptions);
  if (paidLines) await seedClosedTrip(storage.database, paidLines);
  await seedOpenTrip(storage.database, entries);
  return renderApp({ storage, url: '/trip' });
}

const getRow = (name) => screen.getByRole('checkbox', { name });
const getPanel = () => screen.getByTestId('estimate-panel');
const getRowNames = () =>
  screen.getAllByRole('checkbox').map((row) => row.props.accessibilityLabel);

describe('checking', () => {
  test('checks a row with a haptic and moves no row', async () => {
    const { services } = await renderTrip(TEN_ITEMS);
    const expectedNames = getRowNames();

    await press('Pears', 'checkbox');

    expect(getRow('Pears')).toBeChecked();
    expect(services.playHaptic).toHaveBeenCalledWith('selection');
    expect(expectedNames).toHaveLength(10);
    expect(getRowNames()).toEqual(expectedNames);
  });

  test('renders only the checked row, once', async () => {
    await renderTrip(TEN_ITEMS);
    mockRenderedTitles.length = 0;

    await press('Pears', 'checkbox');

    expect(mockRenderedTitles).toEqual(['Pears']);
  });

  test('shows the check before the write has finished', async () => {
    const { driver } = await renderTrip(['Pears']);
    jest.spyOn(driver, 'run').mockReturnValue(new Promise(() => undefined));

    await press('Pears', 'checkbox');

    expect(getRow('Pears')).toBeChecked();
  });

  test('reverts the check when the write fails', async () => {
    const { driver } = await renderTrip(['Pears']);
    driver.failNextWrite();

    await press('Pears', 'checkbox');

    expect(getRow('Pears')).not.toBeChecked();
    expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
  });

  test('updates the aisle count and the cart subtotal', async () => {
    await renderTrip(['Apples', 'Pears', 'Plums'], { Apples: 100, Pears: 250, Plums: 300 });

    await press('Pears', 'checkbox');

    expect(screen.getByText('1 of 3 · $6.50')).toBeOnTheScreen();
    expect(getPanel()).toHaveTextContent(/In the cart \$2\.50/);
  });

  test('keeps three rapid checks after a restart', async () => {
    const { storage, unmount } = await renderTrip(TEN_ITEMS);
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
    await renderTrip(Array.from({ length: 300 }, (_, index) => `Item${index}a`));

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
    const { driver } = await renderTrip(['Apples', '3 Pears', 'Plums']);
    await press('Pears', 'checkbox');
    const expectedRows = driver.dumpTables().trip_items;
    await press(/Price of Pears/);
    await press('Remove');
    expect(getRowNames()).toEqual(['Apples', 'Plums']);

    await press('Undo');

    expect(driver.dumpTables().trip_items).toEqual(expectedRows);
  });

  test('edits a row after a long press', async () => {
    await renderTrip(['Pears'], { Pears: 50 });
    fireEvent(getRow('Pears'), 'longPress');
    await waitUntilIdle();

    await submitText('Quantity', '4');

    expect(screen.getByRole('button', { name: 'Price of Pears: $2.00' })).toBeOnTheScreen();
  });

  test('adds an ad-hoc item at its known price', async () => {
    await renderTrip([], { Milk: 150 });
    await press('Add item');

    await submitText('Add item', 'milk x2');

    expect(screen.getByRole('button', { name: 'Price of Milk: $3.00' })).toBeOnTheScreen();
  });

  test('keeps an ad-hoc entry when the write fails', async () => {
    const { driver } = await renderTrip([]);
    await press('Add item');
    driver.failNextWrite();

    await submitText('Add item', 'Milk x2');

    expect(getField('Add item')).toHaveDisplayValue('Milk x2');
  });
});

describe('estimate', () => {
  test.each([
    ['30', 'at least $10.00 over'],
    ['50', 'up to $10.00 under'],
  ])('compares a budget of %s with a minimum while it is typed', async (text, expectedLabel) => {
    await renderTrip(['Ham', 'Saffron'], { Ham: 4000 });
    await press('Set a budget');

    await typeText('Budget', text);

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  test('shows an invalid budget beside its field', async () => {
    await renderTrip(['Ham']);
    await press('Set a budget');

    await submitText('Budget', '0');

    expect(screen.getByText('This must be more than 0')).toBeOnTheScreen();
  });

  test('keeps the budget when the write fails', async () => {
    const { driver } = await renderTrip(['Ham']);
    await press('Set a budget');
    driver.failNextWrite();

    await submitText('Budget', '30');

    expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
    expect(getField('Budget')).toHaveDisplayValue('30');
  });

  test('removes the budget', async () => {
    await renderTrip(['Ham']);
    await press('Set a budget');
    await submitText('Budget', '30');
    await press('Budget: $30.00');

    await press('No budget');

    expect(getPanel()).toHaveTextContent(/Set a budget/);
  });

  test('labels the estimate for a shopper who records adjustments', async () => {
    const storage = await createTestDatabase();
    await seedClosedTrip(storage.database, { Ham: 1000 });
    await storage.driver.run('UPDATE trips SET adjustment_cents = 80');
    await seedOpenTrip(storage.database, ['Ham']);

    await renderApp({ storage, url: '/trip' });

    expect(getPanel()).toHaveTextContent(/before tax & extras/);
  });

  test('shows yen without decimals', async () => {
    await renderTrip(['Rice'], null, { currencyCode: 'JPY' });
    await press(/Price of Rice/);

    await submitText('Shelf price', '1280');

    expect(screen.getByRole('button', { name: 'Price of Rice: ¥1,280' })).toBeOnTheScreen();
    expect(within(getPanel()).getByText('¥1,280')).toBeOnTheScreen();
  });

  test('leaves only the one-line estimate above the rows while the keyboard is up', async () => {
    await renderTrip(['Ham'], { Ham: 4000 });
    await press('Add item');

    const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
    await act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates: { height: 260 } }));

    expect(screen.getByTestId('estimate-bar')).toHaveTextContent(/\$40\.00/);
    expect(screen.queryByTestId('estimate-panel')).toBeNull();
    expect(screen.queryByRole('heading', { name: 'Trip' })).toBeNull();
  });
});

describe('trip options', () => {
  test('adds another list, merging its rows', async () => {
    const { database } = await renderTrip(['2 Eggs']);
    await seedList(database, 'Baking', ['3 Eggs']);
    await press('Trip options');
    await press('Add a list');

    await press('Add Baking');

    expect(getRow('Eggs')).toHaveTextContent(/5 · no price · 2 sources/);
  });

  test('shares the unchecked items without prices', async () => {
    const { services } = await renderTrip(['2 Eggs', '1 kg Rice'], { '1 kg Rice': 200 });
    await press('Eggs', 'checkbox');
    await press('Trip options');

    await press('Share what’s left');

    expect(services.shareText).toHaveBeenCalledWith('# Shopping trip\n- 1 kg Rice');
  });

  test('discards the trip only after confirmation', async () => {
    const { database } = await renderTrip(['Eggs']);
    await press('Trip options');
    await press('Discard trip');
    expect(await database.read(getOpenTrip)).not.toBeNull();

    await press('Discard');

    expect(screen.getByText('No trip in progress')).toBeOnTheScreen();
  });

  test('keeps the screen awake only while the trip is in view', async () => {
    const { services } = await renderTrip(['Eggs']);
    const releaseWakeLock = services.keepScreenAwake.mock.results.at(-1).value;
    expect(releaseWakeLock).not.toHaveBeenCalled();

    await press('Lists', 'tab');

    expect(releaseWakeLock).toHaveBeenCalledTimes(1);
  });
});

test('rewrites a row in the unit that has a price, merging it into that unit’s row', async () => {
  await renderTrip(['1 kg Flour', '200 g Flour'], { '1 kg Flour': 130 });

  await press('Price as 0.2 kg');

  expect(getRowNames()).toEqual(['Flour']);
  expect(screen.getByRole('button', { name: 'Price of Flour: $1.56' })).toBeOnTheScreen();
});

test('hides a toast when a sheet opens', async () => {
  await renderTrip(['Bread', 'Milk']);
  await press(/^Price of Milk/);
  await press(/^Remove/);
  expect(screen.getByText('Milk removed')).toBeOnTheScreen();

  await press(/^Price of Bread/);

  expect(screen.queryByText('Milk removed')).toBeNull();
});
