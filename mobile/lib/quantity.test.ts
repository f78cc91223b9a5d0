import fc from 'fast-check';

import {
  addQuantities,
  formatQuantity,
  formatQuantityInput,
  parseQuantity,
  roundUpToPackages,
  toThousandths,
} from '@/lib/quantity';
import { RuleError } from '@/lib/rule-error';
import { localeArbitrary, quantityArbitrary, smallQuantityArbitrary } from '@/test/arbitraries';

describe('parseQuantity', () => {
  test.each([
    ['', 'Enter a quantity'],
    ['0', 'more than 0'],
    ['-1', 'more than 0'],
    ['two', 'Enter a number'],
    ['0.0001', 'at most 3 decimals'],
    ['100000.001', 'at most 100,000'],
  ])('rejects %j', (text, reason) => {
    expect(parseQuantity(text, { locale: 'en-US' })).toEqual({
      ok: false,
      reason: expect.stringContaining(reason),
    });
  });

  test('inverts both formats in any locale', () => {
    fc.assert(
      fc.property(quantityArbitrary, localeArbitrary, (quantity, locale) => {
        const expected = { ok: true, quantity };
        expect(parseQuantity(formatQuantityInput(quantity, locale), { locale })).toEqual(expected);
        expect(parseQuantity(formatQuantity(quantity, 'unit', locale), { locale })).toEqual(
          expected,
        );
      }),
    );
  });
});

describe('addQuantities', () => {
  test('never shows a float error', () => {
    fc.assert(
      fc.property(smallQuantityArbitrary, smallQuantityArbitrary, (first, second) => {
        expect(addQuantities(first, second)).toBe(Number((first + second).toFixed(3)));
      }),
    );
  });

  test('refuses a sum above the limit', () => {
    expect(() => addQuantities(100_000, 0.001)).toThrow(RuleError);
  });
});

test('roundUpToPackages gives the fewest whole packs that cover the quantity', () => {
  fc.assert(
    fc.property(smallQuantityArbitrary, smallQuantityArbitrary, (quantity, packageQuantity) => {
      const rounded = toThousandths(roundUpToPackages(quantity, packageQuantity));
      const surplus = rounded - toThousandths(quantity);
      expect(rounded % toThousandths(packageQuantity)).toBe(0);
      expect(surplus).toBeGreaterThanOrEqual(0);
      expect(surplus).toBeLessThan(toThousandths(packageQuantity));
    }),
  );
});

test('formatQuantity labels a measure', () => {
  expect(formatQuantity(1.5, 'l', 'de-DE')).toBe('1,5 L');
});
