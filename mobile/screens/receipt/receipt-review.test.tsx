import { screen } from '@testing-library/react-native';

import { openCloseSheet, readReceiptText, renderOpenTrip } from '@/test/closing-actions';
import { printReceipt } from '@/test/receipts';
import { press, typeText } from '@/test/render-app';
import { seedClosedTrip } from '@/test/seed';
import { createTestDatabase } from '@/test/test-database';

async function reviewReceipt(entries, lines, total, options?) {
  const app = await renderOpenTrip(entries, undefined, options);
  await openCloseSheet();
  await press('Paste receipt');
  await readReceiptText(printReceipt(lines, total));
  return app;
}

async function acceptAndClose() {
  await press('Use these prices');
  await press('Close trip');
}

describe("a trip's receipt", () => {
  test('prices every item, with tax as the adjustment', async () => {
    const { readTrip } = await reviewReceipt(
      ['Bread', 'Cheddar'],
      ['BREAD  2.00', 'CHDDR  4.00', 'SUBTOTAL  6.00', 'TAX  0.48'],
      '6.48',
    );

    await acceptAndClose();

    expect(await readTrip()).toMatchObject({
      outcome: 'confirmed',
      receiptCents: 648,
      adjustmentCents: 48,
      items: [{ paidPrice: { cents: 200 } }, { paidPrice: { cents: 400 } }],
    });
  });

  test('saves nothing before the trip closes', async () => {
    const { driver } = await reviewReceipt(['Bread'], ['BREAD  2.00', 'KIWI GOLD  1.00'], '3.00');
    const expectedTables = driver.dumpTables();

    await press('New item: Kiwi gold');
    await press('Use these prices');

    expect(driver.dumpTables()).toEqual(expectedTables);
  });

  test('marks a fuzzy match', async () => {
    await reviewReceipt(['Cheddar'], ['CHDDR  4.00'], '4.00');

    expect(screen.getByRole('button', { name: /CHDDR/ })).toHaveTextContent(/Cheddar.*Best guess/s);
  });

  test('rematches a line to an item that the receipt lacked', async () => {
    const { readTrip } = await reviewReceipt(
      ['Bread', 'Coffee'],
      ['BREAD  2.00', 'LAVAZZA ORO  7.00'],
      '9.00',
    );

    await press('Choose item for LAVAZZA ORO');
    await press('Coffee', 'radio');
    await press('Use item');
    await acceptAndClose();

    expect((await readTrip()).items[1]).toMatchObject({
      name: 'Coffee',
      paidPrice: { cents: 700 },
    });
  });

  test('adds one unmatched line as an item and leaves another as an extra', async () => {
    const { readTrip } = await reviewReceipt(
      ['Bread'],
      ['BREAD  2.00', 'KIWI GOLD  1.00', 'MAGAZINE  5.00'],
      '8.00',
    );

    await press('New item: Kiwi gold');
    await press('Use these prices');
    await press('Leave as extras');
    await press('Close trip');

    expect(await readTrip()).toMatchObject({
      adjustmentCents: 500,
      items: [{ name: 'Bread' }, { name: 'Kiwi gold' }],
    });
  });

  test('offers to add the unmatched lines before they become extras', async () => {
    const { readTrip } = await reviewReceipt(['Bread'], ['BREAD  2.00', 'KIWI  1.00'], '3.00');

    await press('Use these prices');
    await press('Add as new items');
    await acceptAndClose();

    expect(await readTrip()).toMatchObject({
      adjustmentCents: 0,
      items: [{ name: 'Bread' }, { name: 'Kiwi' }],
    });
  });

  test('remembers that a guess was wrong', async () => {
    const lines = ['BREAD  2.00', 'CHDDR  4.00'];
    const { storage, unmount } = await reviewReceipt(['Bread', 'Cheddar'], lines, '6.00');
    await press(/CHDDR/);
    await press('Leave as extra');
    await acceptAndClose();
    unmount();

    await reviewReceipt(['Bread', 'Cheddar'], lines, '6.00', { storage });

    expect(screen.getByRole('button', { name: /CHDDR/ })).toHaveTextContent(/Tax & extras/);
  });

  test('asks about a weight in another unit', async () => {
    const { readTrip } = await reviewReceipt(
      ['3 Bananas'],
      ['BANANAS  1.57', '1.035 kg @ 1.52/kg'],
      '1.57',
    );

    await press('Bananas: 1.035 kg', 'radio');
    await acceptAndClose();

    expect((await readTrip()).items).toMatchObject([{ quantity: 1.035, unit: 'kg' }]);
  });

  test('removes an item that a balanced receipt lacks, unless it is ticked', async () => {
    const { readTrip } = await reviewReceipt(['Bread', 'Jam', 'Tea'], ['BREAD  2.00'], '2.00');

    await press('Tea', 'checkbox');
    await acceptAndClose();

    expect((await readTrip()).items.map((item) => item.name)).toEqual(['Bread', 'Tea']);
  });

  test('balances once a misread amount is corrected', async () => {
    await reviewReceipt(['Bread', 'Jam'], ['BREAD  2.00', 'JAM  3.00'], '5.80');
    expect(screen.getByText('$0.80 unexplained')).toBeOnTheScreen();

    await press(/JAM/);
    await typeText('Paid', '3.80');
    await press('Use item');

    expect(screen.getByText('Everything adds up')).toBeOnTheScreen();
  });

  test('takes an amount for a line that it could not read', async () => {
    await reviewReceipt(['Bread', 'Jam'], ['BREAD  2.00', 'TEA  1.00', 'JAM  ?.8?'], '6.80');

    await press(/JAM/);
    await press('Jam', 'radio');
    await typeText('Paid', '3.80');
    await press('Use item');

    expect(screen.getByText('Everything adds up')).toBeOnTheScreen();
  });

  test('shows invalid corrections beside their fields', async () => {
    await reviewReceipt(['Bread'], ['BREAD  2.00'], '2.00');
    await press(/BREAD/);

    await typeText('Item', ' ');
    await typeText('Paid', 'abc');
    await typeText('Quantity', '0');
    await press('Use item');

    for (const message of ['Enter a name', /Enter a number/, 'This must be more than 0']) {
      expect(screen.getByText(message)).toBeOnTheScreen();
    }
  });

  test('queries a price far from the known one once, in the review', async () => {
    const storage = await createTestDatabase();
    await seedClosedTrip(storage.database, { Bread: 200 });
    const { readTrip } = await reviewReceipt(['Bread'], ['BREAD  20.00'], '20.00', { storage });

    await press('Use these prices');
    await press('Yes, save');
    await press('Close trip');

    expect(await readTrip()).toMatchObject({ receiptCents: 2000 });
  });

  test('needs at least one item', async () => {
    await reviewReceipt(['Bread'], ['MAGAZINE  5.00'], '5.00');

    await press('Use these prices');

    expect(screen.getByText('Give at least one line an item')).toBeOnTheScreen();
  });
});
