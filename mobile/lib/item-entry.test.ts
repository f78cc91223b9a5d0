import fc from 'fast-check';

import { parseItemEntry, validateItemEntry } from '@/lib/item-entry';

const US = { locale: 'en-US' };

describe('parseItemEntry', () => {
  test.each([
    ['milk', 'milk', null, null],
    ['2 kg potatoes', 'potatoes', 2, 'kg'],
    ['  2\u00a0KG\tPotatoes ', 'Potatoes', 2, 'kg'],
    ['potatoes 2kg', 'potatoes', 2, 'kg'],
    ['potatoes (2 kg)', 'potatoes', 2, 'kg'],
    ['potatoes - 2 kilos', 'potatoes', 2, 'kg'],
    ['500g flour', 'flour', 500, 'g'],
    ['500 g de farine', 'farine', 500, 'g'],
    ['1,5 l juice', 'juice', 1.5, 'l'],
    ['.5 l cream', 'cream', 0.5, 'l'],
    ['75cl wine', 'wine', 750, 'ml'],
    ['1 1/2 kg rice', 'rice', 1.5, 'kg'],
    ['rice 1 1/2 kg', 'rice', 1.5, 'kg'],
    ['1½ lb. beef', 'beef', 1.5, 'lb'],
    ['½ kg plums', 'plums', 0.5, 'kg'],
    ['1/3 l milk', 'milk', 0.333, 'l'],
    ['3 x 1/3 l milk', 'milk', 1, 'l'],
    ['2 lbs of beef', 'beef', 2, 'lb'],
    ['half a kilo of mince', 'mince', 0.5, 'kg'],
    ['200g/7oz flour', 'flour', 200, 'g'],
    ['500 ml (2 cups) milk', 'milk', 500, 'ml'],
    ['milk x2', 'milk', 2, null],
    ['milk x 2', 'milk', 2, null],
    ['milk ×2', 'milk', 2, null],
    ['milk×2', 'milk', 2, null],
    ['milk 2x', 'milk', 2, null],
    ['milk: 2', 'milk', 2, null],
    ['2x milk', 'milk', 2, null],
    ['x2 milk', 'milk', 2, null],
    ['eggs 12', 'eggs', 12, null],
    ['Twix 2', 'Twix', 2, null],
    ['6 XL eggs', 'XL eggs', 6, null],
    ['2 lemons', 'lemons', 2, null],
    ['two lemons', 'lemons', 2, null],
    ['٣ تفاح', 'تفاح', 3, null],
    ['3 pcs ginger', 'ginger', 3, 'unit'],
    ['a dozen eggs', 'eggs', 12, null],
    ['dozen eggs', 'eggs', 12, null],
    ['half a dozen eggs', 'eggs', 6, null],
    ['2 bottles of wine', 'wine', 2, null],
    ['2 bottle openers', 'bottle openers', 2, null],
    ['2 x 500g pasta', 'pasta', 1000, 'g'],
    ['pasta 2x500g', 'pasta', 1000, 'g'],
    ['2 (14 oz) cans tomatoes', 'tomatoes', 28, 'oz'],
    ['2 7up', '7up', 2, null],
    ['7 up x2', '7 up', 2, null],
    ['2 100% juice', '100% juice', 2, null],
    ['2 l 2% milk', '2% milk', 2, 'l'],
    ['1 kg 00 flour', '00 flour', 1, 'kg'],
    ['omega 3 x2', 'omega 3', 2, null],
    ['2 bean burgers', 'bean burgers', 2, null],
    ['"eggs 12"', 'eggs 12', null, null],
    ['2 × "4 oz steak"', '4 oz steak', 2, null],
  ])('reads %j', (text, name, quantity, unit) => {
    expect(parseItemEntry(text, US)).toStrictEqual({ name, quantity, unit });
  });

  test.each([
    '7up',
    '7 up',
    '2% milk',
    '2 % milk',
    'milk 3.5%',
    'vitamin B12',
    'vitamin C 500 mg',
    '00 flour',
    'flour 00',
    'omega 3',
    '5 spice',
    'five spice powder',
    '3 bean salad',
    '6 pack beer',
    '2-in-1 shampoo',
    '2 in 1 shampoo',
    'half and half',
    'nappies size 4',
    'Kronenbourg 1664',
    'WD-40',
    'A1 sauce',
    'cup noodles',
  ])('keeps the name %j whole', (name) => {
    expect(parseItemEntry(name, US)).toStrictEqual({ name, quantity: null, unit: null });
  });

  test.each([
    ['en-US', '1,500 g flour', 1500],
    ['de-DE', '1.500 g Mehl', 1500],
    ['de-DE', '1,500 kg Mehl', 1.5],
    ['fr-FR', '1 500 g farine', 1500],
  ])('reads the separators of %s in %j', (locale, text, quantity) => {
    expect(parseItemEntry(text, { locale }).quantity).toBe(quantity);
  });

  test('returns text with an unsupported measure whole', () => {
    const expected = { name: '2 cups flour', quantity: null, unit: null };
    expect(parseItemEntry('2 cups flour', US)).toStrictEqual(expected);
  });
});

describe('validateItemEntry', () => {
  test.each([
    ['', 'Enter a name'],
    ['2 kg', 'Enter a name'],
    ['a'.repeat(61), 'at most 60 characters'],
    ['0 milk', 'more than 0'],
    ['milk x0', 'more than 0'],
    ['-2 kg rice', 'more than 0'],
    ['milk -2', 'more than 0'],
    ['100001 g rice', 'at most 100,000'],
    ['500 x 500 g rice', 'at most 100,000'],
    ['1/0 kg rice', 'fraction'],
    ['0.0001 kg rice', 'at most 3 decimals'],
    ['2-3 apples', 'range'],
    ['2 500g pasta', '2500 or 2 × 500'],
    ['1 lb 4 oz beef', 'one unit'],
    ['2 cups flour', '“cups”'],
    ['flour 2 cups', '“cups”'],
    ['1 heaped tbsp sugar', '“tbsp”'],
    ['8 fl oz milk', '“fl oz”'],
    ['3 cloves garlic', '“cloves”'],
    ['pinch of salt', '“pinch”'],
  ])('rejects %j', (text, reason) => {
    expect(validateItemEntry(text, US)).toEqual({
      ok: false,
      reason: expect.stringContaining(reason),
    });
  });

  test('rejects a separator that the locale does not use', () => {
    expect(validateItemEntry('1.500 kg farine', { locale: 'fr-FR' })).toEqual({
      ok: false,
      reason: expect.stringContaining('two quantities'),
    });
  });

  test('accepts only what parseItemEntry returns, with a quantity in range', () => {
    const token = fc.constantFrom(...'2|0|1/3|½|1,5|x|kg|cup|milk|(|)|-| | | |"|a'.split('|'));
    fc.assert(
      fc.property(fc.string({ unit: token }), (text) => {
        const result = validateItemEntry(text, US);
        fc.pre(result.ok);
        expect(result.entry).toEqual(parseItemEntry(text, US));
        expect(result.entry.quantity ?? 1).toBeGreaterThan(0);
        expect(result.entry.quantity ?? 1).toBeLessThanOrEqual(100_000);
      }),
    );
  });
});
