import { screen, within } from '@testing-library/react-native';

import { COLORS } from '@/constants/theme';
import { press, renderApp, submitText } from '@/test/render-app';
import { seedClosedTrip, seedOpenTrip } from '@/test/seed';
import { createTestDatabase } from '@/test/test-database';

test('2. Unknown prices: both items show a dash and the estimate is "from 0.00"', async () => {
  await renderApp();
  await press('New list');
  await submitText('Name', 'Weekly shop');
  await submitText('Add item', 'Milk x2');
  await submitText('Add item', 'Bread');
  await press('Back');

  await press('Trip', 'tab');
  await press('Weekly shop', 'checkbox');
  await press('Start trip');

  expect(screen.getByRole('button', { name: /Price of Milk/ })).toHaveTextContent('—');
  expect(screen.getByRole('button', { name: /Price of Bread/ })).toHaveTextContent('—');
  expect(within(screen.getByTestId('estimate-panel')).getByText('from $0.00')).toBeOnTheScreen();
});

test('9. Budget over/under: shows "10.00 over" in the warning colour', async () => {
  const storage = await createTestDatabase();
  await seedClosedTrip(storage.database, { Ham: 4000 });
  await seedOpenTrip(storage.database, ['Ham']);
  await renderApp({ storage, url: '/trip' });

  await press('Set a budget');
  await submitText('Budget', '30.00');

  expect(within(screen.getByTestId('estimate-panel')).getByText('$10.00 over')).toHaveStyle({
    color: COLORS.light.warning,
  });
});
