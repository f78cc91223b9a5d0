import { screen } from '@testing-library/react-native';

import { press, renderApp } from '@/test/render-app';
import { seedClosedTrip } from '@/test/seed';
import { createTestDatabase } from '@/test/test-database';

test('1. Empty start: each tab shows an empty state, and no sample data exists', async () => {
  const { driver } = await renderApp();
  const createButtonsByTab = {
    Lists: 'New list',
    Recipes: 'New recipe',
    Trip: 'Start trip',
    History: 'Add a past receipt',
  };

  for (const [tabName, buttonName] of Object.entries(createButtonsByTab)) {
    await press(tabName, 'tab');
    expect(screen.getByRole('button', { name: buttonName })).toBeOnTheScreen();
    expect(screen.queryByText(/\$\d/)).toBeNull();
  }

  const filledTables = Object.entries(driver.dumpTables()).filter(([, rows]) => rows.length > 0);
  expect(filledTables.map(([name]) => name)).toEqual(['settings']);
});

test('10. Monthly and accuracy figures: March totals 50.00, with not enough trips', async () => {
  const storage = await createTestDatabase();
  storage.clock.setTime('2027-03-05T10:00');
  await seedClosedTrip(storage.database, { Milk: null }, 2000);
  storage.clock.setTime('2027-03-26T18:00');
  await seedClosedTrip(storage.database, { Milk: null }, 3000);
  storage.clock.setTime('2027-04-10T12:00');
  await renderApp({ storage });

  await press('History', 'tab');
  await press('Previous month');

  expect(screen.getByRole('heading', { name: /March 2027/ })).toHaveTextContent(/\$50\.00/);
  expect(screen.getByText('Not enough trips yet')).toBeOnTheScreen();
});
