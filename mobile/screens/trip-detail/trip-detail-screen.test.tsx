import { act, screen } from '@testing-library/react-native';

import { getClosedTrip } from '@/services/database/repositories/closed-trip';
import { openCloseSheet, readReceiptText, renderOpenTrip } from '@/test/closing-actions';
import { printReceipt } from '@/test/receipts';
import { getField, press, renderApp, typeText } from '@/test/render-app';
import { readProduct, seedClosedTrip } from '@/test/seed';
import { createTestDatabase } from '@/test/test-database';

/** Bread was estimated at 2.00 and Milk at 1.50; the receipt was 4.00. */
async function renderPartialTrip() {
  const storage = await createTestDatabase();
  await seedClosedTrip(storage.database, { Bread: 200, Milk: 150 });
  const tripId = await seedClosedTrip(storage.database, { Bread: 220, Milk: null }, 400);
  const app = await renderApp({ storage, url: `/trips/${tripId}` });
  return {
    ...app,
    readTrip: () => storage.database.read((connection) => getClosedTrip(connection, tripId)),
  };
}

async function pickDay(services, day) {
  await press(/^Date:/);
  act(() => services.DatePicker.mock.lastCall[0].onSelect(new Date(day)));
}

test('shows paid against estimated, and the difference', async () => {
  await renderPartialTrip();

  expect(screen.getByRole('button', { name: /Bread/ })).toHaveTextContent(/\$2\.20↑ est\. \$2\.00/);
  expect(screen.getByText(/\$0\.30 is unexplained/)).toBeOnTheScreen();
});

test('links an item to its product', async () => {
  const { database, getPathname } = await renderPartialTrip();

  await press(/Bread/);

  expect(getPathname()).toBe(`/products/${(await readProduct(database, 'Bread')).id}`);
});

test('recomputes prices when the trip is deleted', async () => {
  const { database } = await renderPartialTrip();

  await press('Trip options');
  await press('Delete trip');
  await press('Delete');

  expect((await readProduct(database, 'Bread')).prices.unit.cents).toBe(200);
});

test('makes a list from the trip', async () => {
  const { driver, getPathname } = await renderPartialTrip();

  await press('Trip options');
  await press('Make a list from this trip');
  await press('Create list');

  expect(getPathname()).toMatch(/^\/lists\//);
  expect(driver.dumpTables().list_items).toHaveLength(2);
});

test('shows a not-found state for a stale link', async () => {
  await renderApp({ url: '/trips/missing' });

  expect(screen.getByText('Trip not found')).toBeOnTheScreen();
});

describe('editing', () => {
  test('reruns the closing rule on the frozen estimates', async () => {
    const { readTrip } = await renderPartialTrip();
    await press('Edit or add prices');

    await typeText('Receipt total', '3.70');
    await press('Save changes');

    expect(await readTrip()).toMatchObject({ outcome: 'confirmed', estimate: { cents: 350 } });
  });

  test('changes the date', async () => {
    const { services } = await renderPartialTrip();
    await press('Edit or add prices');

    await pickDay(services, '2027-01-04T00:00');
    await press('Save changes');

    expect(screen.getByRole('heading', { name: 'Mon 4 Jan' })).toBeOnTheScreen();
  });

  test('keeps an inferred price left out', async () => {
    const { services, readTrip } = await renderOpenTrip(['Bread', 'Milk'], { Bread: 200 });
    await openCloseSheet();
    await typeText('Receipt total', '5');
    await press('Leave it out');
    await press('Close trip');

    await press('Edit or add prices');
    await pickDay(services, '2027-01-04T00:00');
    await press('Save changes');

    expect(await readTrip()).toMatchObject({ outcome: 'partial', differenceCents: 300 });
  });

  test('takes the receipt later', async () => {
    const { readTrip } = await renderPartialTrip();
    await press('Edit or add prices');
    await press('Paste receipt');

    await readReceiptText(printReceipt(['BREAD  2.20', 'MILK  1.80'], '4.00'));
    await press('Use these prices');
    await press('Save changes');

    expect(await readTrip()).toMatchObject({
      outcome: 'confirmed',
      errorPct: 12.5,
      items: [{}, { paidPrice: { cents: 180 }, estimatedPrice: { cents: 150 } }],
    });
  });

  test('refuses an invalid total', async () => {
    await renderPartialTrip();
    await press('Edit or add prices');

    await typeText('Receipt total', '0');
    await press('Save changes');

    expect(screen.getByText('This must be more than 0')).toBeOnTheScreen();
  });

  test('rolls back a failed write and keeps the form', async () => {
    const { driver } = await renderPartialTrip();
    const expectedTables = driver.dumpTables();
    await press('Edit or add prices');
    await typeText('Receipt total', '3.70');
    driver.failNextWrite(2);

    await press('Save changes');

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(getField('Receipt total')).toHaveDisplayValue('3.70');
    expect(driver.dumpTables()).toEqual(expectedTables);
  });

  test('removes the failure message when a retry succeeds', async () => {
    const { driver } = await renderPartialTrip();
    await press('Edit or add prices');
    driver.failNextWrite(2);
    await press('Save changes');
    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();

    await press('Save changes');

    expect(screen.queryByText("Couldn't save, try again")).toBeNull();
  });
});
