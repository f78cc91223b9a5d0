import { isPriceOutlier } from '@/lib/price-outlier';

const KNOWN_PRICE = { cents: 200, perQuantity: 1 };

test.each([
  [2000, true],
  [800, true],
  [799, false],
  [100, false],
  [51, false],
  [50, true],
  [20, true],
])('against 200 cents, %i cents gives %s', (cents, expected) => {
  expect(isPriceOutlier({ cents, perQuantity: 1 }, KNOWN_PRICE)).toBe(expected);
});

test('compares rates, not pack prices', () => {
  expect(isPriceOutlier({ cents: 2400, perQuantity: 12 }, KNOWN_PRICE)).toBe(false);
});

test('accepts a free item', () => {
  expect(isPriceOutlier({ cents: 0, perQuantity: 1 }, KNOWN_PRICE)).toBe(false);
});

test('needs both prices', () => {
  expect(isPriceOutlier(null, KNOWN_PRICE)).toBe(false);
  expect(isPriceOutlier(KNOWN_PRICE, null)).toBe(false);
});
