import { screen } from '@testing-library/react-native';

import { press, renderApp, submitText } from '@/test/render-app';
import { seedClosedTrip } from '@/test/seed';
import { createTestDatabase } from '@/test/test-database';

test('6. Price carry-over: milk bought at 1.50 shows 1.50 on a new list', async () => {
  const storage = await createTestDatabase();
  await seedClosedTrip(storage.database, { Milk: 150 });
  await renderApp({ storage });
  await press('New list');
  await submitText('Name', 'Next week');

  await submitText('Add item', 'milk');

  expect(screen.getByRole('button', { name: /^Milk/ })).toHaveTextContent(/\$1\.50 each\$1\.50$/);
});
