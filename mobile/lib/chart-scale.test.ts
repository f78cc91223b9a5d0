import fc from 'fast-check';

import { formatMoneyTicks, getAxisFraction, getAxisScale } from '@/lib/chart-scale';

test.each([
  [0, 29_800, [0, 15_000, 30_000]],
  [0, 30_001, [0, 20_000, 40_000]],
  [135, 155, [135, 150, 165]],
  [150, 150, [150, 151, 152]],
])('values from %d to %d get the ticks %j', (minValue, maxValue, expected) => {
  expect(getAxisScale(minValue, maxValue).ticks).toEqual(expected);
});

test('an axis holds its values, on integer ticks', () => {
  const valueArbitrary = fc.double({ min: 0, max: 1e12, noNaN: true });
  fc.assert(
    fc.property(valueArbitrary, valueArbitrary, (first, second) => {
      const scale = getAxisScale(Math.min(first, second), Math.max(first, second));
      expect(scale.ticks.filter(Number.isInteger)).toHaveLength(3);
      expect(getAxisFraction(scale, first)).toBeGreaterThanOrEqual(0);
      expect(getAxisFraction(scale, first)).toBeLessThanOrEqual(1);
    }),
  );
});

test.each([
  ['USD', [0, 15_000], ['$0', '$150']],
  ['USD', [100, 150], ['$1.00', '$1.50']],
  ['JPY', [0, 1500], ['¥0', '¥1,500']],
])('%s ticks %j are labelled %j', (currencyCode, ticks, expected) => {
  expect(formatMoneyTicks(ticks, { locale: 'en-US', currencyCode })).toEqual(expected);
});
