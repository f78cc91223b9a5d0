import fc from 'fast-check';

import {
  estimateItems,
  formatBudgetStatus,
  formatEstimate,
  getBudgetStatus,
  getItemTotal,
} from '@/lib/estimate';
import { priceArbitrary, smallQuantityArbitrary } from '@/test/arbitraries';

const USD = { locale: 'en-US', currencyCode: 'USD' };
const FLOUR = {
  quantity: 500,
  packageQuantity: 1000,
  estimatedPrice: { cents: 130, perQuantity: 1000 },
};

const itemsArbitrary = fc.array(
  fc.record({
    quantity: smallQuantityArbitrary,
    packageQuantity: fc.option(smallQuantityArbitrary),
    estimatedPrice: fc.option(priceArbitrary),
  }),
);

describe('getItemTotal', () => {
  test('charges whole packs', () => {
    expect(getItemTotal(FLOUR)).toBe(130);
  });

  test('charges an edited quantity exactly', () => {
    expect(getItemTotal({ ...FLOUR, isQuantityEdited: true })).toBe(65);
  });

  test('prefers a typed price, also a free one', () => {
    expect(getItemTotal({ ...FLOUR, typedPrice: { cents: 0, perQuantity: 1000 } })).toBe(0);
  });
});

describe('estimateItems', () => {
  test('is the sum of the known line totals', () => {
    fc.assert(
      fc.property(itemsArbitrary, (items) => {
        const expected = items.reduce((sum, item) => sum + (getItemTotal(item) ?? 0), 0);
        expect(estimateItems(items).cents).toBe(expected);
      }),
    );
  });

  test('is complete only when every item has a price', () => {
    fc.assert(
      fc.property(itemsArbitrary, (items) => {
        expect(estimateItems(items).isComplete).toBe(items.every((item) => item.estimatedPrice));
      }),
    );
  });

  test('shows as a minimum while a price is unknown', () => {
    expect(formatEstimate(estimateItems([{ ...FLOUR, estimatedPrice: null }]), USD)).toBe(
      'from $0.00',
    );
  });
});

describe('budget status', () => {
  test.each([
    [3000, true, '$10.00 over'],
    [5000, true, '$10.00 under'],
    [4000, true, 'On budget'],
    [3000, false, 'at least $10.00 over'],
    [5000, false, 'up to $10.00 under'],
  ])('a budget of %d against 4000 (complete: %s) reads %j', (budgetCents, isComplete, expected) => {
    const status = getBudgetStatus(budgetCents, { cents: 4000, isComplete });
    expect(formatBudgetStatus(status, USD)).toBe(expected);
  });

  test('accounts for the whole gap between budget and estimate', () => {
    fc.assert(
      fc.property(fc.nat(1_000_000), itemsArbitrary.map(estimateItems), (budgetCents, estimate) => {
        const { direction, cents } = getBudgetStatus(budgetCents, estimate);
        expect(budgetCents + (direction === 'over' ? cents : -cents)).toBe(estimate.cents);
      }),
    );
  });
});
