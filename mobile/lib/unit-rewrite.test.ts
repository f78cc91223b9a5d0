import { convertToPairedUnit, findPricedRewrite, resolveAmount } from '@/lib/unit-rewrite';

const PRICE = { cents: 189, perQuantity: 250, isInferred: false };

test.each([
  [200, 'g', { quantity: 0.2, unit: 'kg' }],
  [1.5, 'l', { quantity: 1500, unit: 'ml' }],
  [8, 'oz', { quantity: 0.5, unit: 'lb' }],
  [2, 'unit', null],
  [0.1, 'g', null],
  [101, 'kg', null],
])('convertToPairedUnit rewrites %d %s as %j', (quantity, unit, expected) => {
  expect(convertToPairedUnit({ quantity, unit })).toEqual(expected);
});

test.each([
  ['the paired unit', { kg: PRICE }, { quantity: 0.2, unit: 'kg' }],
  ['both units', { kg: PRICE, g: PRICE }, null],
  ['an unrelated unit', { lb: PRICE }, null],
])('findPricedRewrite with a price in %s', (_name, prices, expected) => {
  expect(findPricedRewrite({ quantity: 200, unit: 'g' }, prices)).toEqual(expected);
});

describe('resolveAmount', () => {
  const product = { defaultUnit: 'unit', prices: { g: PRICE } };

  test('starts a new product at a count of 1', () => {
    expect(resolveAmount({ quantity: null, unit: null }, null)).toEqual({
      quantity: 1,
      unit: 'unit',
    });
  });

  test('starts a known product in the unit and quantity that has a price', () => {
    expect(resolveAmount({ quantity: null, unit: null }, product)).toEqual({
      quantity: 250,
      unit: 'g',
    });
  });

  test('reads a bare number as a count', () => {
    expect(resolveAmount({ quantity: 2, unit: null }, product)).toEqual({
      quantity: 2,
      unit: 'unit',
    });
  });
});
