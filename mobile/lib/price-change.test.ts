import fc from 'fast-check';

import { getRecentChange } from '@/lib/price-change';

/** `amounts` are newest first; the oldest is observed at time 1. */
const createObservations = (amounts) =>
  amounts.map((cents, index) => ({
    cents,
    perQuantity: 1,
    source: 'typed',
    observedAt: amounts.length - index,
  }));

test.each([[[]], [[150]]])('has no change for the observations %j', (amounts) => {
  expect(getRecentChange(createObservations(amounts))).toBeNull();
});

test('compares the mean of two observations with the first', () => {
  expect(getRecentChange(createObservations([200, 100]))).toEqual({ pct: 50, since: 1 });
});

test('compares the median of the last three with that of the three before', () => {
  const change = getRecentChange(createObservations([150, 150, 160, 200, 190, 210, 999]));

  expect(change).toEqual({ pct: -25, since: 4 });
});

test('ignores a single offer', () => {
  expect(getRecentChange(createObservations([50, 100, 100, 100, 100, 100])).pct).toBe(0);
});

test('compares rates, not pack prices', () => {
  const [newer, older] = createObservations([400, 200]);

  expect(getRecentChange([{ ...newer, perQuantity: 2 }, older]).pct).toBe(0);
});

test('never reports a fall for prices that only rose', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 100_000 }), { minLength: 2 }), (amounts) => {
      const observations = createObservations(amounts.sort((a, b) => b - a));
      expect(getRecentChange(observations).pct).toBeGreaterThanOrEqual(0);
    }),
  );
});
