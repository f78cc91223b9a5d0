import { screen } from '@testing-library/react-native';

import { closeWithTotal, renderOpenTrip } from '@/test/closing-actions';
import { readProduct } from '@/test/seed';

test('3. Inferred price: the one unknown price is inferred from the total', async () => {
  const { database } = await renderOpenTrip(['Bread', '2 Milk'], { Bread: 200 });

  await closeWithTotal('5.00');

  expect(screen.getByText('1 price inferred')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Milk/ })).toHaveTextContent(/\$1\.50 each · inferred/);
  expect((await readProduct(database, 'Milk')).prices.unit).toEqual({
    cents: 300,
    perQuantity: 2,
    isInferred: true,
  });
});

test('4. Full confirmation: a matching total confirms every price', async () => {
  const { readTrip } = await renderOpenTrip(['Bread', '2 Milk'], { Bread: 200, Milk: 150 });

  await closeWithTotal('5.00');

  expect(screen.getByText('All prices confirmed')).toBeOnTheScreen();
  expect(await readTrip()).toMatchObject({
    errorPct: 0,
    items: [
      { paidPrice: { cents: 200, source: 'confirmed' } },
      { paidPrice: { cents: 150, source: 'confirmed' } },
    ],
  });
});

test('5. Partial close: two unknown prices close as partial and teach nothing', async () => {
  const { driver } = await renderOpenTrip(['Bread', 'Milk']);

  await closeWithTotal('10.00');

  expect(screen.getByText('Difference recorded')).toBeOnTheScreen();
  expect(driver.dumpTables()).toMatchObject({
    trips: [{ outcome: 'partial', difference_cents: 1000 }],
    price_observations: [],
  });
});

test('12. Offline use: a trip closes offline', async () => {
  const fetch = jest.fn(() => Promise.reject(new TypeError('Network request failed')));
  const { getPathname, tripId } = await renderOpenTrip(['Bread'], undefined, {
    services: { fetch },
  });

  await closeWithTotal('2.00');

  expect(getPathname()).toBe(`/trips/${tripId}`);
  expect(fetch).not.toHaveBeenCalled();
});
