import { fireEvent, screen } from '@testing-library/react-native';

import { COLORS } from '@/constants/theme';
import { getSettings } from '@/services/database/repositories/settings';
import { getField, press, renderApp, submitText, typeText, waitUntilIdle } from '@/test/render-app';
import { seedClosedTrip } from '@/test/seed';
import { createTestDatabase } from '@/test/test-database';

async function renderSettings({ hasHistory = false, currencyCode = 'USD' } = {}) {
  const storage = await createTestDatabase({ currencyCode });
  if (hasHistory) await seedClosedTrip(storage.database, { Milk: 150 });
  const app = await renderApp({ storage, url: '/settings' });
  return { ...app, readSettings: () => storage.database.read(getSettings) };
}

async function selectCurrency(queryText, name) {
  await press(/^Currency/);
  await typeText('Search currencies', queryText);
  await press(name, 'radio');
}

test('switches to yen on a fresh install', async () => {
  await renderSettings();
  await selectCurrency('japan', /^Yen/);
  expect(screen.getByText('Nothing is converted. Amounts will look like ¥25.')).toBeOnTheScreen();

  await press('Use JPY');

  expect(screen.getByText('Yen · JPY')).toBeOnTheScreen();
});

test('says that stored amounts are not converted', async () => {
  await renderSettings({ hasHistory: true });

  await selectCurrency('eur', /^Euro/);

  expect(
    screen.getByText('Nothing is converted. A saved $25.00 will read €25.00.'),
  ).toBeOnTheScreen();
});

test('refuses a currency with other decimals once amounts are stored', async () => {
  await renderSettings({ hasHistory: true });

  await selectCurrency('jpy', /^Yen/);

  expect(screen.getByText(/USD, which has 2 decimals, and JPY has none/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Use JPY' })).toBeNull();
});

test('stays on the currencies when the write fails', async () => {
  const { driver } = await renderSettings();
  await selectCurrency('eur', /^Euro/);
  driver.failNextWrite();

  await press('Use EUR');

  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(getField('Search currencies')).toHaveDisplayValue('eur');
});

test('finds no currency for gold', async () => {
  await renderApp({ url: '/settings/currency' });

  await typeText('Search currencies', 'xau');

  expect(screen.getByText('No match')).toBeOnTheScreen();
});

test.each([
  ['USD', '0.05', 'Within $0.05 confirms prices'],
  ['JPY', '1280', 'Within ¥1,280 confirms prices'],
  ['USD', '-1', "This can't be negative"],
  ['JPY', '0.5', 'Enter a whole amount'],
])('in %s, the tolerance %s gives "%s"', async (currencyCode, text, expectedText) => {
  await renderSettings({ currencyCode });
  await press(/^Match tolerance/);

  await submitText('Allowed difference', text);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('keeps the typed tolerance when the write fails', async () => {
  const { driver } = await renderSettings();
  await press(/^Match tolerance/);
  driver.failNextWrite();

  await submitText('Allowed difference', '0.05');

  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(getField('Allowed difference')).toHaveDisplayValue('0.05');
});

test('turns suggestions off', async () => {
  const { readSettings } = await renderSettings();

  fireEvent(screen.getByLabelText('Suggestions'), 'valueChange', false);
  await waitUntilIdle();

  expect((await readSettings()).suggestionsEnabled).toBe(false);
});

test('applies the dark theme at once', async () => {
  await renderSettings();

  await press('Dark', 'radio');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: COLORS.dark.text,
  });
});

test('moves an aisle by tapping', async () => {
  const { readSettings } = await renderSettings();
  await press(/^Aisle order/);

  await press('Move Dairy & eggs up');
  await press('Move Dairy & eggs up');

  expect((await readSettings()).aisleOrder.slice(0, 3)).toEqual(['dairy', 'produce', 'bakery']);
});

test('undoes a reset of the aisle order', async () => {
  const { readSettings } = await renderSettings();
  await press(/^Aisle order/);
  await press('Move Bakery up');
  await press('Reset order');
  expect((await readSettings()).aisleOrder[0]).toBe('produce');

  await press('Undo');

  expect((await readSettings()).aisleOrder[0]).toBe('bakery');
});

test('leads to Backup', async () => {
  const { getPathname } = await renderSettings();

  await press(/^Backup/);

  expect(getPathname()).toBe('/settings/backup');
});
