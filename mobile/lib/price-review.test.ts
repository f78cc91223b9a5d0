import fc from 'fast-check';

import { getVolatility, rankPricesToReview } from '@/lib/price-review';
import { priceArbitrary } from '@/test/arbitraries';

const toObservations = (amounts, source = 'typed') =>
  amounts.map((cents) => ({ cents, perQuantity: 1, source }));
const createItem = (id, cents, { isInferred = false, typedPrice = null } = {}) => ({
  id,
  quantity: 1,
  packageQuantity: null,
  estimatedPrice: cents === null ? null : { cents, perQuantity: 1, isInferred },
  typedPrice,
});
const rankIds = (items, volatilityByItemId = {}) =>
  rankPricesToReview(items, volatilityByItemId).map(({ item }) => item.id);

test('volatility is the mean absolute log change, with a prior of 0.1', () => {
  const { volatility } = getVolatility(toObservations([100, 200, 100, 100]));
  expect(volatility).toBeCloseTo((2 * Math.LN2 + 0.1) / 4);
});

test('another pack size at the same rate is no change', () => {
  const observations = [...toObservations([100]), { cents: 300, perQuantity: 3, source: 'typed' }];
  expect(getVolatility(observations)).toMatchObject({ volatility: 0.05, priceChangeCount: 0 });
});

test('unpriced items come first, then inferred prices, then the largest lines', () => {
  const items = [
    createItem('small', 100),
    createItem('medium', 500),
    createItem('large', 900),
    createItem('inferred', 10, { isInferred: true }),
    createItem('unpriced', null),
  ];
  expect(rankIds(items)).toEqual(['unpriced', 'inferred', 'large', 'medium']);
});

test('a volatile cheap line outranks a stable expensive one', () => {
  const volatilityByItemId = {
    stable: getVolatility(toObservations([900, 900, 900, 900])),
    volatile: getVolatility(toObservations([200, 300, 200])),
  };
  const items = [createItem('stable', 900), createItem('volatile', 200)];
  expect(rankIds(items, volatilityByItemId)).toEqual(['volatile', 'stable']);
});

test.each([
  ['No price yet', null, false, []],
  ['Inferred last time', 100, true, toObservations([100], 'inferred')],
  [
    'Based on an inferred price',
    150,
    true,
    [...toObservations([200]), ...toObservations([100], 'inferred')],
  ],
  ['Changed twice lately', 110, false, toObservations([100, 120, 110])],
  ['Changed 3 times lately', 110, false, toObservations([100, 120, 110, 110, 100])],
  ['Changed once lately', 110, false, toObservations([100, 120])],
  ['Steady so far', 100, false, toObservations([100, 100])],
  ['Priced only once', 100, false, toObservations([100])],
])('gives the reason "%s"', (expected, cents, isInferred, observations) => {
  const [offer] = rankPricesToReview([createItem('milk', cents, { isInferred })], {
    milk: getVolatility(observations),
  });
  expect(offer.reason).toBe(expected);
});

test('offers every unpriced item, up to 3 others, and none with a typed price', () => {
  const fieldsArbitrary = fc.record({
    cents: fc.option(fc.integer({ min: 1, max: 10_000 })),
    isInferred: fc.boolean(),
    typedPrice: fc.option(priceArbitrary, { freq: 2 }),
  });
  fc.assert(
    fc.property(fc.array(fieldsArbitrary), (rows) => {
      const items = rows.map((row, index) => createItem(`item-${index}`, row.cents, row));
      const untypedItems = items.filter((item) => !item.typedPrice);
      const unpricedItems = untypedItems.filter((item) => !item.estimatedPrice);

      const offeredItems = rankPricesToReview(items, {}).map(({ item }) => item);

      expect(offeredItems.slice(0, unpricedItems.length)).toEqual(unpricedItems);
      expect(offeredItems).toHaveLength(Math.min(untypedItems.length, unpricedItems.length + 3));
      expect(untypedItems).toEqual(expect.arrayContaining(offeredItems));
    }),
  );
});
