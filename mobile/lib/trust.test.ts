import fc from 'fast-check';
import range from 'lodash/range';

import { getErrorPct } from '@/lib/closing';
import { getAccuracyPct, getLikelyRange, getMarginPct, getNewItemCents } from '@/lib/trust';

const toPrice = (cents) => (cents === null ? null : { cents, perQuantity: 1 });
const createItem = (estimatedCents, typedCents = null) => ({
  quantity: 1,
  packageQuantity: null,
  estimatedPrice: toPrice(estimatedCents),
  typedPrice: toPrice(typedCents),
});
const centsArbitrary = fc.integer({ min: 1, max: 1_000_000 });

test('accuracy needs 3 trips', () => {
  expect(getAccuracyPct([1, 2])).toBeNull();
});

test('accuracy is the mean absolute error of the latest 10 trips', () => {
  expect(getAccuracyPct([...Array(5).fill(-2), ...Array(5).fill(4), 90])).toBe(3);
});

test.each([
  [4, null],
  [5, 5],
  [9, 8],
  [14, 12],
  [20, 17],
  [30, 17],
])('the margin of the errors 1 to %d is %s', (tripCount, expected) => {
  expect(getMarginPct(range(1, tripCount + 1))).toBe(expected);
});

test('the margin holds at least 80% of the errors that it is computed from', () => {
  const errorArbitrary = fc.double({ min: -500, max: 100, noNaN: true });
  fc.assert(
    fc.property(fc.array(errorArbitrary, { minLength: 5, maxLength: 20 }), (errorPcts) => {
      const marginPct = getMarginPct(errorPcts);
      const heldErrors = errorPcts.filter((errorPct) => Math.abs(errorPct) <= marginPct);
      expect(heldErrors.length / errorPcts.length).toBeGreaterThanOrEqual(0.8);
    }),
  );
});

test('the range treats the margin as a share of what is paid', () => {
  expect(getLikelyRange([createItem(1200)], 20)).toEqual({ lowCents: 1000, highCents: 1500 });
});

test('the range adds typed lines exactly, and nothing for unpriced lines', () => {
  const items = [createItem(1200), createItem(900, 500), createItem(null)];
  expect(getLikelyRange(items, 20)).toEqual({ lowCents: 1500, highCents: 2000 });
});

test.each([
  ['no margin', [createItem(1200)], null],
  ['a margin of 100%', [createItem(1200)], 100],
  ['no estimated line', [createItem(900, 500), createItem(null)], 20],
])('there is no range with %s', (_, items, marginPct) => {
  expect(getLikelyRange(items, marginPct)).toBeNull();
});

test('a paid amount whose error equals the margin is a bound of the range', () => {
  fc.assert(
    fc.property(centsArbitrary, centsArbitrary, (paidCents, estimateCents) => {
      const marginPct = Math.abs(getErrorPct(paidCents, estimateCents));
      fc.pre(marginPct < 100);
      const { lowCents, highCents } = getLikelyRange([createItem(estimateCents)], marginPct);
      expect(paidCents < estimateCents ? lowCents : highCents).toBe(paidCents);
    }),
  );
});

test('the cost of new items needs 5 of them', () => {
  expect(getNewItemCents([100, 200, 300, 400])).toBeNull();
  expect(getNewItemCents([100, 200, 300, 400, 1001])).toBe(400);
});
