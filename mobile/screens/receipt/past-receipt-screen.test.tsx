import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { getOpenTrip } from '@/services/database/repositories/open-trip';
import { printReceipt } from '@/test/receipts';
import { press, renderApp, waitUntilIdle } from '@/test/render-app';
import { readProduct, seedClosedTrip, seedOpenTrip } from '@/test/seed';
import { createTestDatabase } from '@/test/test-database';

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
  ['text that is no receipt', 'See you at six', /doesn't look like a receipt/],
  ['text over 100 KB', 'MILK  1.50\n'.repeat(10_000), /too much text/],
])('refuses %s', async (_name, text, message) => {
  await pasteReceipt(text);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('keeps the answers when a refresh on return to the app fails', async () => {
  const subscribe = jest.spyOn(AppState, 'addEventListener').mockClear();
  const { driver } = await pasteReceipt(RECEIPT);
  await press(/BREAD/);
  await press('Ignore this line');
  jest.spyOn(driver, 'getAll').mockRejectedValue(new Error('disk I/O error'));

  act(() => subscribe.mock.calls.forEach(([, listener]) => listener('active')));
  await waitUntilIdle();

  expect(screen.getByRole('button', { name: /BREAD/ })).toHaveTextContent(/Not counted/);
});

test("closes the review on the screen reader's escape gesture", async () => {
  await pasteReceipt(RECEIPT);

  fireEvent(screen.getByLabelText('Review receipt'), 'accessibilityEscape');

  expect(screen.queryByText('Save receipt')).toBeNull();
});
