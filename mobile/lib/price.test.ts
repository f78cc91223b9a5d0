import fc from 'fast-check';

import {
  formatUnitPrice,
  getCurrentPrice,
  getLineTotal,
  getPriceChangePct,
  getUnitRate,
} from '@/lib/price';
import { priceArbitrary, smallQuantityArbitrary } from '@/test/arbitraries';

const createObservation = (cents, perQuantity = 1, source = 'typed') => ({
  cents,
  perQuantity,
  source,
});
const observationArbitrary = priceArbitrary.map((price) => ({ ...price, source: 'typed' }));

describe('getLineTotal', () => {
  test.each([
    [189, 250, 250, 189],
    [499, 6, 12, 998],
    [600, 1, 0.345, 207],
    [130, 1000, 200, 26],
    [100, 1, 1.005, 101],
  ])('%d cents per %d, times %d, is %d cents', (cents, perQuantity, quantity, expected) => {
    expect(getLineTotal({ cents, perQuantity }, quantity)).toBe(expected);
  });

  test('is an integer within half a cent of the exact cost', () => {
    fc.assert(
      fc.property(priceArbitrary, smallQuantityArbitrary, (price, quantity) => {
        const total = getLineTotal(price, quantity);
        expect(Number.isInteger(total)).toBe(true);
        expect(Math.abs(total - getUnitRate(price) * quantity)).toBeLessThan(0.5001);
      }),
    );
  });
});

describe('getCurrentPrice', () => {
  test('is null without observations', () => {
    expect(getCurrentPrice([])).toBeNull();
  });

  test('is the mean of two, on the larger quantity', () => {
    const price = getCurrentPrice([createObservation(100, 250), createObservation(300, 500)]);
    expect(price).toEqual({ cents: 250, perQuantity: 500, isInferred: false });
  });

  test('is the median rate of the newest three', () => {
    fc.assert(
      fc.property(fc.array(observationArbitrary, { minLength: 3 }), (observations) => {
        const rates = observations
          .slice(0, 3)
          .map(getUnitRate)
          .sort((a, b) => a - b);
        expect(getUnitRate(getCurrentPrice(observations))).toBe(rates[1]);
      }),
    );
  });

  test('is marked while it rests on an inference', () => {
    const observations = [createObservation(150, 1, 'inferred'), createObservation(100)];
    expect(getCurrentPrice(observations).isInferred).toBe(true);
  });

  test.each([
    [createObservation(150, 1, 'confirmed'), createObservation(150, 1, 'inferred')],
    [createObservation(110, 1.1), createObservation(300, 3, 'inferred')],
  ])('is unmarked once another observation has the same rate (%#)', (...observations) => {
    expect(getCurrentPrice(observations).isInferred).toBe(false);
  });
});

test('getPriceChangePct compares rates across pack sizes', () => {
  expect(getPriceChangePct(createObservation(100, 250), createObservation(250, 500))).toBeCloseTo(
    25,
  );
});

test.each([
  [499, 6, 'unit', '$0.83 each'],
  [189, 250, 'g', '$0.76 / 100 g'],
  [300, 2, 'l', '$1.50 / L'],
])('formatUnitPrice shows %d cents per %d %s as %s', (cents, perQuantity, unit, expected) => {
  expect(
    formatUnitPrice({ cents, perQuantity }, unit, { locale: 'en-US', currencyCode: 'USD' }),
  ).toBe(expected);
});
