import fc from 'fast-check';

import { parseItemEntry } from '@/lib/item-entry';
import {
  estimateIngredients,
  getCostPerServing,
  parseServings,
  scaleQuantity,
} from '@/lib/recipe-scaling';
import { quantityArbitrary } from '@/test/arbitraries';

const servingsArbitrary = fc.integer({ min: 1, max: 50 });

describe('scaleQuantity', () => {
  test.each([
    ['1 1/2 kg rice', 2, 3],
    ['1/3 l milk', 3, 1],
  ])('scales %s by %i to %d', (entry, factor, expected) => {
    const { quantity } = parseItemEntry(entry, { locale: 'en-US' });

    expect(scaleQuantity(quantity, 2, 2 * factor)).toBe(expected);
  });

  test('rounds half up where float arithmetic would round down', () => {
    expect(scaleQuantity(2.01, 2, 1)).toBe(1.01);
  });

  test('never rounds below 0.01', () => {
    expect(scaleQuantity(0.001, 50, 1)).toBe(0.01);
  });

  test('gives the nearest positive multiple of 0.01', () => {
    fc.assert(
      fc.property(
        quantityArbitrary,
        servingsArbitrary,
        servingsArbitrary,
        (quantity, base, servings) => {
          const scaled = scaleQuantity(quantity, base, servings);
          const exact = Math.max((quantity * servings) / base, 0.01);

          expect(String(scaled)).toMatch(/^\d+(\.\d{1,2})?$/);
          expect(Math.abs(scaled - exact)).toBeLessThan(0.005001);
        },
      ),
    );
  });

  test('never decreases when servings increase', () => {
    fc.assert(
      fc.property(
        quantityArbitrary,
        servingsArbitrary,
        servingsArbitrary,
        (quantity, base, servings) => {
          expect(scaleQuantity(quantity, base, servings + 1)).toBeGreaterThanOrEqual(
            scaleQuantity(quantity, base, servings),
          );
        },
      ),
    );
  });
});

describe('recipe cost', () => {
  const price = { cents: 201, perQuantity: 1, isInferred: false };

  test('is a minimum while an ingredient has no price', () => {
    const cost = estimateIngredients([
      { quantity: 2, estimatedPrice: price },
      { quantity: 1, estimatedPrice: null },
    ]);

    expect(cost).toEqual({ cents: 402, isComplete: false, unpricedCount: 1 });
  });

  test('per serving is rounded half up to a cent', () => {
    const cost = estimateIngredients([{ quantity: 1, estimatedPrice: price }]);

    expect(getCostPerServing(cost, 2).cents).toBe(101);
  });
});

describe('parseServings', () => {
  test.each([
    ['1', 1],
    [' 50 ', 50],
    ['٤', 4],
  ])('accepts %p', (text, servings) => {
    expect(parseServings(text)).toEqual({ ok: true, servings });
  });

  test.each(['', '0', '51', '2.5', '-2', '1e1', 'two'])('rejects %p', (text) => {
    expect(parseServings(text)).toEqual({ ok: false, reason: 'Enter a whole number from 1 to 50' });
  });
});
