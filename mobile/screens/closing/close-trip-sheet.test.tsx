import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { getListSummaries } from '@/services/database/repositories/lists';
import { closeWithTotal, openCloseSheet, renderOpenTrip } from '@/test/closing-actions';
import { getField, press, submitText, typeText, waitUntilIdle } from '@/test/render-app';
import { readProduct } from '@/test/seed';
import { createTestDatabase } from '@/test/test-database';

const BASKET = { Salt: 50, Coffee: 900, Bread: 200, Cheese: 600, Milk: 150 };

const getPriceLabels = () =>
  screen.queryAllByLabelText(/^Paid for/).map((field) => field.props['aria-label']);

describe('unbought items', () => {
  async function removeUnboughtMilk() {
    const app = await renderOpenTrip(['Bread', '2 Milk'], { Bread: 200 });
    await press('Bread', 'checkbox');
    await press('Close trip');
    await press('Remove');
    return app;
  }

  test('do not count once removed', async () => {
    const { readTrip } = await removeUnboughtMilk();

    await typeText('Receipt total', '2');
    await press('Close trip');

    expect(await readTrip()).toMatchObject({ outcome: 'confirmed', items: [{ name: 'Bread' }] });
  });

  test('stay on the trip when the sheet is dismissed', async () => {
    await removeUnboughtMilk();

    await press('Dismiss');

    expect(screen.getByRole('checkbox', { name: 'Milk' })).toBeOnTheScreen();
  });

  test('can be saved for next time', async () => {
    const { database } = await removeUnboughtMilk();

    await press('Save 1 unbought item', 'checkbox');
    await typeText('Receipt total', '2');
    await press('Close trip');

    expect(await database.read(getListSummaries)).toMatchObject([
      { name: 'Next time', itemCount: 1 },
    ]);
  });

  test('cannot all be removed', async () => {
    await renderOpenTrip(['Bread']);
    await press('Close trip');

    await press('Remove');

    expect(screen.getByText(/Tick at least one item/)).toBeOnTheScreen();
  });
});

test('names the cause of an invalid total and keeps its text', async () => {
  await renderOpenTrip(['Bread']);
  await openCloseSheet();

  for (const [text, message] of [
    ['', 'Enter an amount'],
    ['1,2,3', /Enter a number/],
    ['abc', /Enter a number/],
    ['-4', "This can't be negative"],
    ['0', 'This must be more than 0'],
  ]) {
    await typeText('Receipt total', text);
    await press('Close trip');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getField('Receipt total')).toHaveDisplayValue(text);
  }
});

test('refuses an invalid item price', async () => {
  const { readTrip } = await renderOpenTrip(['Bread']);
  await openCloseSheet();
  await typeText('Receipt total', '2');

  await typeText('Paid for Bread', '1.2.3');
  await press('Close trip');

  expect(screen.getByText(/Enter a number/)).toBeOnTheScreen();
  expect(await readTrip()).toBeNull();
});

test('rolls back a failed write and keeps the form', async () => {
  const { driver } = await renderOpenTrip(['Bread']);
  const expectedTables = driver.dumpTables();
  driver.failNextWrite(3);

  await closeWithTotal('2.00');

  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(getField('Receipt total')).toHaveDisplayValue('2.00');
  expect(driver.dumpTables()).toEqual(expectedTables);
});

test('closes once on a double tap', async () => {
  const { services } = await renderOpenTrip(['Bread']);
  await openCloseSheet();
  await typeText('Receipt total', '2');

  const button = screen.getByRole('button', { name: 'Close trip' });
  fireEvent.press(button);
  fireEvent.press(button);
  await waitUntilIdle();

  expect(services.playHaptic.mock.calls).toEqual([['success']]);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('goes back from the closed trip to History', async () => {
  const { getPathname } = await renderOpenTrip(['Bread']);
  await closeWithTotal('2');

  await press('Back');

  expect(getPathname()).toBe('/history');
});

test.each([
  ['de-DE', 'EUR', '1.234,56', 123456],
  ['ja-JP', 'JPY', '1280', 1280],
])('reads a total in %s', async (locale, currencyCode, text, expectedCents) => {
  const storage = await createTestDatabase({ currencyCode });
  const { readTrip } = await renderOpenTrip(['Bread'], undefined, { storage, locale });

  await closeWithTotal(text);

  expect(await readTrip()).toMatchObject({ receiptCents: expectedCents });
});

test('confirms an estimate of 10.00 with a receipt of 10.80 and tax of 0.80', async () => {
  const { readTrip } = await renderOpenTrip(['Coffee'], { Coffee: 1000 });
  await openCloseSheet();
  await typeText('Receipt total', '10.80');

  await press('Tax & extras');
  await typeText('Tax & extras', '0.80');
  await press('Close trip');

  expect(await readTrip()).toMatchObject({ outcome: 'confirmed', errorPct: 0 });
});

test('infers water at 1.00 beside a net coupon entered without a minus key', async () => {
  const { database } = await renderOpenTrip(['Bread', 'Water'], { Bread: 200 });
  await openCloseSheet();
  await typeText('Receipt total', '2.75');

  await press('Tax & extras');
  await press('Taken off', 'radio');
  await typeText('Tax & extras', '0.25');
  await press('Close trip');

  expect((await readProduct(database, 'Water')).prices.unit.cents).toBe(100);
});

describe('an inferred price', () => {
  async function inferMilk() {
    const app = await renderOpenTrip(['Bread', '2 Milk'], { Bread: 200 });
    await openCloseSheet();
    await typeText('Receipt total', '5');
    return app;
  }

  test('is named before it is saved', async () => {
    await inferMilk();

    expect(screen.getByText(/\$3\.00 for Milk \(\$1\.50 each\)/)).toBeOnTheScreen();
  });

  test('can be left out', async () => {
    const { readTrip } = await inferMilk();

    await press('Leave it out');
    await press('Close trip');

    expect(await readTrip()).toMatchObject({ outcome: 'partial', differenceCents: 300 });
  });

  test('can be corrected', async () => {
    const { database } = await inferMilk();

    await typeText('Paid for Milk', '2.60');
    await press('Close trip');

    expect((await readProduct(database, 'Milk')).prices.unit).toEqual({
      cents: 260,
      perQuantity: 2,
      isInferred: false,
    });
  });
});

describe('the price review', () => {
  async function openReview() {
    const app = await renderOpenTrip([...Object.keys(BASKET), 'Jam'], BASKET);
    await openCloseSheet();
    await typeText('Receipt total', '23');
    return app;
  }

  test('offers the unpriced item and then three prices', async () => {
    await openReview();

    expect(getPriceLabels()).toEqual(
      ['Jam', 'Coffee', 'Cheese', 'Bread'].map((name) => `Paid for ${name}`),
    );
  });

  test('keeps its rows in place while the outcome updates', async () => {
    await openReview();
    const expectedLabels = getPriceLabels();

    await typeText('Paid for Jam', '3');
    expect(screen.getByText(/\$1\.00 more than expected/)).toBeOnTheScreen();
    await typeText('Paid for Coffee', '10');

    expect(screen.getByText('All prices confirmed')).toBeOnTheScreen();
    expect(getPriceLabels()).toEqual(expectedLabels);
  });

  test('moves to the next field without closing the keyboard', async () => {
    await openReview();

    await submitText('Paid for Jam', '3');

    expect(getField('Paid for Jam')).toHaveProp('submitBehavior', 'submit');
    expect(TextInput.prototype.focus.mock.contexts.at(-1).props['aria-label']).toBe(
      'Paid for Coffee',
    );
  });

  test('expands to all prices', async () => {
    await openReview();

    await press('All prices');

    expect(getPriceLabels()).toHaveLength(6);
  });

  test('queries a slipped decimal before saving', async () => {
    const { readTrip } = await openReview();

    await typeText('Paid for Bread', '20');
    await press('Close trip');

    expect(screen.getByText(/Bread is \$20\.00 each/)).toBeOnTheScreen();
    expect(await readTrip()).toBeNull();
  });
});
