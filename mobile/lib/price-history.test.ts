import fc from 'fast-check';

import {
  findNearestIndex,
  formatRecentChange,
  formatSeriesSummary,
  formatTimeTicks,
  getPriceSeries,
} from '@/lib/price-history';

const NOW = new Date('2027-01-11T12:00').getTime();
const USD = { locale: 'en-US', currencyCode: 'USD' };

const getTime = (day) => new Date(`${day}T12:00`).getTime();
const createObservation = (day, cents = 150, perQuantity = 1) => ({
  cents,
  perQuantity,
  source: 'typed',
  observedAt: getTime(day),
});
const createSeries = (...days) =>
  getPriceSeries(
    days.map((day) => createObservation(day)),
    'unit',
  );

test('has no series without observations', () => {
  expect(getPriceSeries([], 'kg')).toBeNull();
});

test('centres a single point', () => {
  expect(createSeries('2027-01-08').points).toMatchObject([{ x: 0.5, y: 0.5 }]);
});

test('spaces points by time and draws equal prices level', () => {
  const { points } = createSeries('2027-01-01', '2027-01-02', '2027-01-05');

  expect(points.map(({ x, y }) => [x, y])).toEqual([
    [0, 0.5],
    [0.25, 0.5],
    [1, 0.5],
  ]);
});

test('plots grams per 100 g, whatever the pack', () => {
  const observations = [
    createObservation('2027-01-01', 189, 250),
    createObservation('2027-01-02', 700, 1000),
  ];

  expect(getPriceSeries(observations, 'g')).toMatchObject({ lowestCents: 70, highestCents: 76 });
});

test('keeps every point of up to 500 inside the plot', () => {
  const amountsArbitrary = fc.array(fc.integer({ min: 1, max: 100_000_000 }), {
    minLength: 1,
    maxLength: 500,
    size: 'max',
  });
  fc.assert(
    fc.property(amountsArbitrary, fc.constantFrom('unit', 'g'), (amounts, unit) => {
      const observations = amounts.map((cents, index) => ({
        ...createObservation('2027-01-01', cents, 1000),
        observedAt: index,
      }));
      const { points } = getPriceSeries(observations, unit);
      expect(points.filter(({ x, y }) => x >= 0 && x <= 1 && y >= 0 && y <= 1)).toHaveLength(
        amounts.length,
      );
    }),
  );
});

test.each([
  [-1, 0],
  [0.3, 1],
  [0.7, 2],
])('a touch at %d selects index %i', (x, expectedIndex) => {
  const { points } = createSeries('2027-01-01', '2027-01-02', '2027-01-05');

  expect(findNearestIndex(points, x)).toBe(expectedIndex);
});

test.each([
  ['2027-01-08', ['8 Jan']],
  ['2027-01-07', ['7 Jan', '8 Jan']],
  ['2026-12-29', ['29 Dec', '3 Jan', '8 Jan']],
  ['2026-10-05', ['Oct', 'Nov', 'Dec', 'Jan']],
  ['2025-01-08', ['Jan 2025', 'Jan 2026', 'Jan 2027']],
])('labels the time from %s to 8 January', (startDay, expectedLabels) => {
  expect(formatTimeTicks(createSeries(startDay, '2027-01-08'), NOW)).toEqual(expectedLabels);
});

test.each([
  [11.2, '2026-10-05', 'up 11% since Oct'],
  [-4, '2026-12-28', 'down 4% since 28 Dec'],
  [20, '2026-01-05', 'up 20% since Jan 2026'],
  [0.2, '2026-10-05', null],
])('words a change of %d%% since %s', (pct, day, expected) => {
  expect(formatRecentChange({ pct, since: getTime(day) }, 'en-US', NOW)).toBe(expected);
});

test.each([
  [['2027-01-08'], '1 price so far: $1.50 on 8 Jan'],
  [['2027-01-02', '2027-01-08'], '2 prices since 2 Jan, always $1.50'],
])('summarises the prices of %j', (days, expected) => {
  expect(formatSeriesSummary(createSeries(...days), USD, NOW)).toBe(expected);
});
