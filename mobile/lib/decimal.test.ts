import { divideRounded, getSeparators, normalizeNumberText, parseDecimal } from '@/lib/decimal';

test.each([
  ['en-US', '.', ','],
  ['de-DE', ',', '.'],
  ['fr-FR', ',', ' '],
  ['de-CH', '.', "'"],
  ['ar-EG', '.', ','],
])('getSeparators reads %s', (locale, decimal, group) => {
  expect(getSeparators(locale)).toEqual({ decimal, group });
});

test.each(['١٢٫٥', '۱۲٫۵', '１２．５', '१२.५', '\u200f12.5\u00a0'])(
  'normalizeNumberText rewrites %j',
  (text) => {
    expect(normalizeNumberText(text)).toBe('12.5');
  },
);

describe('parseDecimal', () => {
  test.each([
    ['en-US', '1,234', 123400],
    ['de-DE', '1.234', 123400],
    ['en-US', '1.234,5', 123450],
    ['en-IN', '1,23,456.78', 12345678],
    ['en-US', '.5', 50],
    ['en-US', '5.', 500],
  ])('in %s, scales %j to %d', (locale, text, scaledValue) => {
    expect(parseDecimal(text, { locale, decimalCount: 2 })).toEqual({ ok: true, scaledValue });
  });

  test.each([
    ['en-US', '.', 'malformed'],
    ['en-US', '1e3', 'malformed'],
    ['en-US', '1,234,5', 'malformed'],
    ['en-US', '1.000', 'tooPrecise'],
    ['fr-FR', '1.234', 'ambiguous'],
  ])('in %s, rejects %j as %s', (locale, text, error) => {
    expect(parseDecimal(text, { locale, decimalCount: 2 })).toEqual({ ok: false, error });
  });
});

test('divideRounded rounds half up', () => {
  expect([14n, 15n, 25n].map((dividend) => divideRounded(dividend, 10n))).toEqual([1, 2, 3]);
});
