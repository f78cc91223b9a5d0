import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { press, renderApp, waitUntilIdle } from '@/test/render-app';
import { seedClosedTrip } from '@/test/seed';
import { createTestDatabase } from '@/test/test-database';

/** Each of `trips` is `[localTime, lineTotals, receiptCents]`. The app opens on 11 January 2027. */
async function renderHistory(trips, options) {
  const storage = await createTestDatabase(options);
  const tripIds = [];
  for (const [localTime, lineTotals, receiptCents] of trips) {
    storage.clock.setTime(localTime);
    tripIds.push(await seedClosedTrip(storage.database, lineTotals, receiptCents));
  }
  storage.clock.setTime('2027-01-11T12:00');
  return { ...(await renderApp({ storage, url: '/history' })), tripIds };
}

const getMonthHeading = () => screen.getByRole('heading', { name: /20\d\d/ });

const DECEMBER_TRIP = ['2026-12-20T10:00', { Milk: 1000 }];

test.each([
  ['Start a trip', '/trip'],
  ['Add a past receipt', '/past-receipt'],
])('the empty state\'s "%s" opens %s', async (label, expected) => {
  const { getPathname } = await renderHistory([]);

  await press(label);

  expect(getPathname()).toBe(expected);
});

test('a trip row shows its date, receipt, estimate and error, and opens the trip', async () => {
  const { getPathname, tripIds } = await renderHistory([
    DECEMBER_TRIP,
    ['2027-01-08T10:00', { Milk: null }, 1250],
  ]);

  await press('Fri 8 Jan · $12.50 · Estimate $10.00 · +20.0% · Difference recorded');

  expect(getPathname()).toBe(`/trips/${tripIds[1]}`);
});

test('a trip without any known price has no estimate', async () => {
  await renderHistory([['2027-01-08T10:00', { Milk: null, Tea: null }, 540]]);

  expect(screen.getByRole('button', { name: /Fri 8 Jan/ })).toHaveTextContent(/No estimate/);
});

test('tapping a bar selects its month', async () => {
  await renderHistory([DECEMBER_TRIP]);

  await press('December 2026, $10.00', 'radio');

  expect(getMonthHeading()).toHaveTextContent('December 2026$10.00');
  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(/December/);
});

test('the arrows page the chart back as far as the first trip', async () => {
  await renderHistory([['2026-01-20T10:00', { Milk: 700 }]]);
  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();

  await press(/February 2026/, 'radio');
  await press('Previous month');

  expect(getMonthHeading()).toHaveTextContent('January 2026$7.00');
  expect(screen.getByText('$7.00 in 12 months · most in Jan')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
});

test('a month without trips offers the latest month that has some', async () => {
  await renderHistory([DECEMBER_TRIP]);

  await press('Show December 2026');

  expect(getMonthHeading()).toHaveTextContent('December 2026$10.00');
});

test('shows accuracy from 3 complete estimates, and lists their errors on tap', async () => {
  await renderHistory([
    DECEMBER_TRIP,
    ['2026-12-21T10:00', { Milk: null }, 1250],
    ['2026-12-22T10:00', { Milk: null }, 800],
    ['2026-12-23T10:00', { Milk: null }, 1000],
  ]);

  expect(screen.getByRole('button', { name: 'Accuracy' })).toHaveTextContent(/±15\.0%/);

  await press('Accuracy');

  expect(screen.getByRole('button', { name: /22 Dec/ })).toHaveTextContent(/−25\.0%/);
});

test('shows the error over the estimated lines while no estimate was complete', async () => {
  const trips = ['Tea', 'Rice', 'Jam'].map((name) => [
    '2027-01-05T10:00',
    { Milk: null, [name]: 300 },
    1550,
  ]);
  await renderHistory([DECEMBER_TRIP, ...trips]);

  expect(screen.getByText('Not enough trips yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /On priced items/ })).toHaveTextContent(/±20\.0%/);
});

test('omits the error over the estimated lines where it repeats the accuracy', async () => {
  await renderHistory([
    DECEMBER_TRIP,
    ...Array(3).fill(['2027-01-05T10:00', { Milk: null }, 1250]),
  ]);

  expect(screen.getAllByText('±20.0%')).toHaveLength(1);
});

test('shows spending by aisle, with the unexplained amount as its own row', async () => {
  await renderHistory([['2027-01-05T10:00', { Milk: 150, Tea: null, Jam: null }, 1000]]);

  for (const text of ['Dairy & eggs', '$1.50', 'Unexplained', '$8.50']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('shows yen without decimals', async () => {
  await renderHistory([['2027-01-05T10:00', { Milk: 1280 }]], { currencyCode: 'JPY' });

  expect(getMonthHeading()).toHaveTextContent('January 2027¥1,280');
  expect(screen.queryByText(/¥[\d,]+\.\d/)).toBeNull();
});

test('moves to a month that began while the app was in the background', async () => {
  AppState.addEventListener.mockClear();
  const { clock } = await renderHistory([DECEMBER_TRIP]);

  clock.setTime('2027-02-01T08:00');
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  await waitUntilIdle();

  expect(getMonthHeading()).toHaveTextContent('February 2027$0.00');
});

test('the share button exports the purchases', async () => {
  const { services } = await renderHistory([DECEMBER_TRIP]);

  await press('Export purchases');

  expect(services.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});

test('a failed read offers a retry', async () => {
  const { driver } = await renderHistory([DECEMBER_TRIP]);
  jest.spyOn(driver, 'getAll').mockRejectedValueOnce(new Error('Injected read failure'));

  await press('Previous month');
  await press(/Retry|Try again/);

  expect(getMonthHeading()).toHaveTextContent('December 2026$10.00');
});
