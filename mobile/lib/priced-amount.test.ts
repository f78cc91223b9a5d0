import { findPricedAmount } from '@/lib/priced-amount';

const createProduct = (unit, perQuantity) => ({
  defaultUnit: unit,
  prices: { [unit]: { cents: 100, perQuantity, isInferred: false } },
  packageQuantities: {},
});

test.each([
  [2, null, 'kg', 1, { quantity: 2, unit: 'kg' }],
  [500, null, 'kg', 1, { quantity: 0.5, unit: 'kg' }],
  [500, null, 'g', 250, { quantity: 500, unit: 'g' }],
  [2, null, 'g', 250, { quantity: 500, unit: 'g' }],
  [200, 'g', 'kg', 1, { quantity: 0.2, unit: 'kg' }],
  [2, 'l', 'kg', 1, null],
  [2, 'unit', 'kg', 1, null],
  [2, null, 'unit', 1, null],
  [null, null, 'kg', 1, null],
])(
  'reads %s %s of a product priced in %s per %s',
  (quantity, unit, pricedUnit, basis, expected) => {
    const product = createProduct(pricedUnit, basis);

    expect(findPricedAmount({ name: 'Rice', quantity, unit }, product)).toEqual(expected);
  },
);

test('offers nothing for a product without a price', () => {
  const product = { ...createProduct('kg', 1), prices: {} };

  expect(findPricedAmount({ name: 'Rice', quantity: 2, unit: null }, product)).toBeNull();
});
