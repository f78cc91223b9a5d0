import fc from 'fast-check';

import { evaluateClosing, getErrorPct } from '@/lib/closing';
import { getLineTotal } from '@/lib/price';
import { priceArbitrary, smallQuantityArbitrary } from '@/test/arbitraries';

const createPrice = (cents) => (cents === null ? null : { cents, perQuantity: 1 });
const createItem = (id, estimatedCents, { quantity = 1, typedCents = null } = {}) => ({
  id,
  quantity,
  estimatedPrice: createPrice(estimatedCents),
  typedPrice: createPrice(typedCents),
});
const closeTrip = (items, receiptCents, options = {}) =>
  evaluateClosing({
    items,
    receiptCents,
    adjustmentCents: 0,
    toleranceCents: 0,
    isInferenceAccepted: true,
    ...options,
  });

const createItemsArbitrary = (estimatedPrice) =>
  fc
    .array(
      fc.record({
        quantity: smallQuantityArbitrary,
        estimatedPrice,
        typedPrice: fc.option(priceArbitrary, { freq: 2 }),
      }),
      { minLength: 1 },
    )
    .map((items) => items.map((item, index) => ({ ...item, id: String(index) })));
const receiptArbitrary = fc.integer({ min: 1, max: 10_000_000 });
const sumItems = (items) =>
  items.reduce(
    (sum, item) => sum + getLineTotal(item.typedPrice ?? item.estimatedPrice, item.quantity),
    0,
  );

const BREAD = createItem('bread', 200);

describe('confirmed', () => {
  test('tax does not count as an error', () => {
    const result = closeTrip([createItem('rice', 1000)], 1080, { adjustmentCents: 80 });
    expect(result).toMatchObject({ outcome: 'confirmed', errorPct: 0 });
  });

  test.each([
    [195, 'confirmed'],
    [205, 'confirmed'],
    [206, 'partial'],
  ])('with a tolerance of 5, a receipt of %d against 200 is %s', (receiptCents, outcome) => {
    expect(closeTrip([BREAD], receiptCents, { toleranceCents: 5 }).outcome).toBe(outcome);
  });

  test('a free item adds no observation', () => {
    const result = closeTrip([BREAD, createItem('milk', 150, { typedCents: 0 })], 200);
    expect(result.observations.map(({ itemId }) => itemId)).toEqual(['bread']);
  });

  test('a matching total records each price once, typed where typed', () => {
    fc.assert(
      fc.property(createItemsArbitrary(priceArbitrary), (items) => {
        const { observations } = closeTrip(items, sumItems(items));
        expect(observations).toHaveLength(items.length);
        for (const { id, typedPrice, estimatedPrice } of items) {
          const source = typedPrice ? 'typed' : 'confirmed';
          expect(observations).toContainEqual({
            itemId: id,
            price: typedPrice ?? estimatedPrice,
            source,
          });
        }
      }),
    );
  });
});

describe('inferred', () => {
  test('deposits and coupons stay out of the inferred price', () => {
    const result = closeTrip([BREAD, createItem('water', null)], 275, { adjustmentCents: 25 - 50 });
    expect(result.observations).toEqual([
      { itemId: 'water', price: createPrice(100), source: 'inferred' },
    ]);
  });

  test('the one unpriced item takes the remainder, per its quantity', () => {
    fc.assert(
      fc.property(createItemsArbitrary(priceArbitrary), priceArbitrary, (items, price) => {
        const unpricedItem = createItem('milk', null, { quantity: price.perQuantity });
        const result = closeTrip([...items, unpricedItem], sumItems(items) + price.cents);
        expect(result).toMatchObject({ outcome: 'inferred', differenceCents: 0 });
        expect(result.observations).toContainEqual({ itemId: 'milk', price, source: 'inferred' });
      }),
    );
  });
});

test.each([
  ['two unpriced items', [createItem('milk', null), createItem('eggs', null)], 1000, {}, 1000],
  ['no remainder', [BREAD, createItem('milk', null)], 200, {}, 0],
  [
    'a declined inference',
    [BREAD, createItem('milk', null)],
    500,
    { isInferenceAccepted: false },
    300,
  ],
])('%s gives a partial outcome', (_name, items, receiptCents, options, differenceCents) => {
  expect(closeTrip(items, receiptCents, options)).toMatchObject({
    outcome: 'partial',
    observations: [],
    differenceCents,
  });
});

describe('error', () => {
  test('is a share of the amount paid', () => {
    expect(getErrorPct(1000, 1100)).toBeCloseTo(-10);
  });

  test('is null when the adjustment is the whole receipt', () => {
    expect(closeTrip([BREAD], 50, { adjustmentCents: 50 }).errorPct).toBeNull();
  });

  test('is null for an incomplete estimate, even with a typed price', () => {
    expect(closeTrip([createItem('milk', null, { typedCents: 150 })], 150).errorPct).toBeNull();
  });

  test('does not depend on typed prices', () => {
    fc.assert(
      fc.property(
        createItemsArbitrary(fc.option(priceArbitrary)),
        receiptArbitrary,
        (items, receiptCents) => {
          const { estimate, errorPct } = closeTrip(
            items.map((item) => ({ ...item, typedPrice: null })),
            receiptCents,
          );
          expect(closeTrip(items, receiptCents)).toMatchObject({ estimate, errorPct });
        },
      ),
    );
  });
});
