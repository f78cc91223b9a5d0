import fc from 'fast-check';

import { getNameKey, getSearchKey, parseName, requireName } from '@/lib/names';
import { RuleError } from '@/lib/rule-error';

describe('parseName', () => {
  test('trims and collapses whitespace', () => {
    expect(parseName(' Oat\u00a0\n milk ')).toEqual({ ok: true, name: 'Oat milk' });
  });

  test.each(['', ' \t', '\u200b'])('rejects the blank name %j', (text) => {
    expect(parseName(text)).toEqual({ ok: false, reason: 'Enter a name' });
  });

  test('limits the length in code points', () => {
    expect([60, 61].map((length) => parseName('🍎'.repeat(length)).ok)).toEqual([true, false]);
  });

  test('leaves a parsed name unchanged', () => {
    const character = fc.constantFrom('e', ' ', '\n', '\u0301', '\u200b', '\u00ad');
    fc.assert(
      fc.property(fc.string({ unit: character }), (text) => {
        const name = requireName(`a${text}`);
        expect(requireName(name)).toBe(name);
      }),
    );
  });
});

test('requireName throws a RuleError for an invalid name', () => {
  expect(() => requireName('')).toThrow(RuleError);
});

test.each([
  ['ÄPFEL', 'äpfel'],
  ['A\u0308pfel', 'Äpfel'],
  ['WEISSBROT', 'Weißbrot'],
  ['МОЛОКО', 'молоко'],
  ['ΚΑΦΈΣ', 'καφές'],
  ['Ben’s  rice', "ben's rice"],
])('%j and %j have one name key', (first, second) => {
  expect(getNameKey(first)).toBe(getNameKey(second));
});

test('accents distinguish name keys', () => {
  expect(getNameKey('pâté')).not.toBe(getNameKey('pâte'));
});

test('search keys ignore accents', () => {
  expect(getSearchKey('Crème fraîche')).toBe('creme fraiche');
});

test('gives an ASCII name the keys of its form with a trailing no-break space', () => {
  fc.assert(
    fc.property(fc.string(), (name) => {
      expect(getNameKey(name)).toBe(getNameKey(`${name}\u00a0`));
      expect(getSearchKey(name)).toBe(getSearchKey(`${name}\u00a0`));
    }),
  );
});
