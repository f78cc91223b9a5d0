import { screen } from '@testing-library/react-native';

import { press, renderApp } from '@/test/render-app';
import { seedClosedTrip } from '@/test/seed';
import { createTestDatabase } from '@/test/test-database';

test('11. Product history: 3 observations give 3 points and a table of paid against estimated', async () => {
  const storage = await createTestDatabase();
  storage.clock.setTime('2027-01-02T12:00');
  await seedClosedTrip(storage.database, { Milk: 140 });
  storage.clock.setTime('2027-01-05T12:00');
  await seedClosedTrip(storage.database, { Milk: 160 });
  storage.clock.setTime('2027-01-08T12:00');
  await seedClosedTrip(storage.database, { Milk: null }, 150);
  await renderApp({ storage });

  await press('Price book');
  await press(/^Milk/);

  expect(screen.getAllByTestId('price-point')).toHaveLength(3);
  expect(screen.getByRole('button', { name: /^8 Jan/ })).toHaveTextContent(
    /\$1\.50.*\$1\.50.*Confirmed/,
  );
  expect(screen.getByRole('button', { name: /^5 Jan/ })).toHaveTextContent(
    /\$1\.60.*\$1\.40.*Typed/,
  );
  expect(screen.getByRole('button', { name: /^2 Jan/ })).toHaveTextContent(/\$1\.40.*—.*Typed/);
});
