import { screen, within } from '@testing-library/react-native';

import { SAVE_FAILED_MESSAGE } from '@/hooks/use-database-mutation';
import { renderOpenTrip } from '@/test/closing-actions';
import { showKeyboard } from '@/test/native-events';
import { getField, press, renderApp, submitText, typeText } from '@/test/render-app';
import { seedClosedTrip, seedOpenTrip } from '@/test/seed';
import { createTestDatabase } from '@/test/test-database';

const getPanel = () => screen.getByTestId('estimate-panel');

test.each([
  ['30', 'at least $10.00 over'],
  ['50', 'up to $10.00 under'],
])('compares a budget of %s with a minimum while it is typed', async (text, expectedLabel) => {
  await renderOpenTrip(['Ham', 'Saffron'], { Ham: 4000 });
  await press('Set a budget');

  await typeText('Budget', text);

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

test('shows an invalid budget beside its field', async () => {
  await renderOpenTrip(['Ham']);
  await press('Set a budget');

  await submitText('Budget', '0');

  expect(screen.getByText('This must be more than 0')).toBeOnTheScreen();
});

test('keeps the budget when the write fails', async () => {
  const { driver } = await renderOpenTrip(['Ham']);
  await press('Set a budget');
  driver.failNextWrite();

  await submitText('Budget', '30');

  expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
  expect(getField('Budget')).toHaveDisplayValue('30');
});

test('removes the budget', async () => {
  await renderOpenTrip(['Ham']);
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
  const storage = await createTestDatabase({ currencyCode: 'JPY' });
  await renderOpenTrip(['Rice'], undefined, { storage });
  await press(/Price of Rice/);

  await submitText('Shelf price', '1280');

  expect(screen.getByRole('button', { name: 'Price of Rice: ¥1,280' })).toBeOnTheScreen();
  expect(within(getPanel()).getByText('¥1,280')).toBeOnTheScreen();
});

test('leaves only the one-line estimate above the rows while the keyboard is up', async () => {
  await renderOpenTrip(['Ham'], { Ham: 4000 });
  await press('Add item');

  await showKeyboard(260);

  expect(screen.getByTestId('estimate-bar')).toHaveTextContent(/\$40\.00/);
  expect(screen.queryByTestId('estimate-panel')).toBeNull();
  expect(screen.queryByRole('heading', { name: 'Trip' })).toBeNull();
});
