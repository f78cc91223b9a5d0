import { screen } from '@testing-library/react-native';

import { press, renderApp } from '@/test/render-app';
import { seedList } from '@/test/seed';
import { createTestDatabase } from '@/test/test-database';

const getBackButton = () => screen.getByRole('button', { name: 'Back' });

test('names the tab that a screen was opened from', async () => {
  await renderApp();
  await press('Recipes', 'tab');

  await press('New recipe');

  expect(getBackButton()).toHaveTextContent(/Recipes/);
});

test('names the stack screen that a screen was opened from', async () => {
  const storage = await createTestDatabase();
  await seedList(storage.database, 'Party', ['Milk']);
  await renderApp({ storage });
  await press('Price book');

  await press(/Milk/);

  expect(getBackButton()).toHaveTextContent(/Price book/);
});

test('names Lists on a screen that a link opened', async () => {
  await renderApp({ url: '/settings/currency' });

  expect(getBackButton()).toHaveTextContent(/Lists/);
});
