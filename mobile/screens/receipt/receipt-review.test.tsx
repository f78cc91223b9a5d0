import { screen } from '@testing-library/react-native';

import { getOpenTrip } from '@/services/database/repositories/open-trip';
import { openCloseSheet, readReceiptText, renderOpenTrip } from '@/test/closing-actions';
import { printReceipt } from '@/test/receipts';
import { press, renderApp, typeText } from '@/test/render-app';
import { readProduct, seedClosedTrip, seedOpenTrip } from '@/test/seed';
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

describe('a trip’s receipt', () => {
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

describe('a past receipt', () => {
  const RECEIPT = printReceipt(['2027-01-04 10:15', 'WHL MLK  1.50', 'BREAD  2.00'], '3.50');

  async function pasteReceipt(text, storage?) {
    const app = await renderApp({
      storage,
      url: '/past-receipt',
      services: { readClipboard: async () => text },
    });
    await press('Paste what I copied');
    return app;
  }

  test('teaches prices under readable names, on its printed date', async () => {
    const { database } = await pasteReceipt(RECEIPT);

    await press('Save receipt');

    expect(screen.getByRole('heading', { name: 'Mon 4 Jan' })).toBeOnTheScreen();
    expect((await readProduct(database, 'Whole milk')).prices.unit.cents).toBe(150);
  });

  test('records no estimate or error, even for known products', async () => {
    const storage = await createTestDatabase();
    await seedClosedTrip(storage.database, { 'Whole milk': 140, Bread: 200 });
    await pasteReceipt(RECEIPT, storage);

    await press('Save receipt');

    expect(storage.driver.dumpTables().trips.at(-1)).toMatchObject({
      is_past_receipt: 1,
      estimate_complete: 0,
      error_pct: null,
      priced_error_pct: null,
    });
  });

  test('leaves an open trip open, with the new prices', async () => {
    const storage = await createTestDatabase();
    await seedOpenTrip(storage.database, ['Bread']);
    await pasteReceipt(RECEIPT, storage);

    await press('Save receipt');

    expect((await storage.database.read(getOpenTrip)).items).toMatchObject([
      { estimatedPrice: { cents: 200 } },
    ]);
  });

  describe('after a line was answered on an earlier receipt', () => {
    const LINES = ['BREAD  2.00', 'MAGAZINE  5.00'];

    async function pasteSecondReceipt(answer, firstTotal, secondTotal) {
      const { storage, unmount } = await pasteReceipt(printReceipt(LINES, firstTotal));
      await press(/MAGAZINE/);
      await press(answer);
      await press('Save receipt');
      unmount();
      await pasteReceipt(printReceipt(LINES, secondTotal), storage);
    }
    const getLine = () => screen.getByRole('button', { name: /MAGAZINE/ });

    test('leaves it as an extra again', async () => {
      await pasteSecondReceipt('Leave as extra', '7.00', '7.00');

      expect(getLine()).toHaveTextContent(/Tax & extras/);
    });

    test('ignores it again, in view', async () => {
      await pasteSecondReceipt('Ignore this line', '2.00', '2.00');

      expect(getLine()).toHaveTextContent(/Not counted/);
      expect(screen.getByText('Everything adds up')).toBeOnTheScreen();
    });

    test('counts an ignored line that the total includes', async () => {
      await pasteSecondReceipt('Ignore this line', '2.00', '7.00');

      expect(getLine()).toHaveTextContent(/New item/);
    });

    test('takes an ignored line back', async () => {
      await pasteSecondReceipt('Ignore this line', '2.00', '7.50');

      await press(/MAGAZINE/);
      await press('Use item');

      expect(screen.getByText('$0.50 unexplained')).toBeOnTheScreen();
    });
  });

  test('warns of a duplicate before adding it', async () => {
    const { storage, driver, unmount } = await pasteReceipt(RECEIPT);
    await press('Save receipt');
    unmount();
    await pasteReceipt(RECEIPT, storage);

    await press('Save receipt');
    expect(driver.dumpTables().trips).toHaveLength(1);
    await press('Add anyway');

    expect(driver.dumpTables().trips).toHaveLength(2);
  });

  test('rolls back a failed write and keeps the review', async () => {
    const { driver } = await pasteReceipt(RECEIPT);
    const expectedTables = driver.dumpTables();
    driver.failNextWrite(4);

    await press('Save receipt');

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(screen.getByText('Whole milk')).toBeOnTheScreen();
    expect(driver.dumpTables()).toEqual(expectedTables);
  });

  test('renders only the visible part of 200 lines', async () => {
    const lines = Array.from({ length: 200 }, (_, index) => `SOUP NO${index}X  1.00`);

    await pasteReceipt(printReceipt(lines, '200.00'));

    expect(screen.getByText(/^200 lines/)).toBeOnTheScreen();
    expect(screen.getAllByText(/SOUP/).length).toBeLessThan(60);
  });

  test.each([
    ['an empty clipboard', '', /nothing to read/],
    ['text that is no receipt', 'See you at six', /doesn’t look like a receipt/],
    ['text over 100 KB', 'MILK  1.50\n'.repeat(10_000), /too much text/],
  ])('refuses %s', async (_name, text, message) => {
    await pasteReceipt(text);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});
