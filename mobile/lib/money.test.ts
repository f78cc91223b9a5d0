import fc from 'fast-check';

import { MAX_AMOUNT_CENTS } from '@/constants/limits';
import {
  formatMoney,
  formatMoneyInput,
  getCurrencySymbol,
  parseMoney,
  parseOptionalMoney,
} from '@/lib/money';
import { localeArbitrary } from '@/test/arbitraries';

const USD = { locale: 'en-US', currencyCode: 'USD' };

const formatArbitrary = fc.record({
  locale: localeArbitrary,
  currencyCode: fc.constantFrom(
    ...'USD EUR GBP CHF CAD BRL SEK DKK PLN INR EGP IRR JPY KRW CNY VND KWD'.split(' '),
  ),
});
const centsArbitrary = fc.oneof(
  fc.integer({ min: -200_000, max: 200_000 }),
  fc.integer({ min: -MAX_AMOUNT_CENTS, max: MAX_AMOUNT_CENTS }),
);

describe('parseMoney', () => {
  test.each([
    ['de-DE', 'EUR', '12,34', 1234],
    ['de-DE', 'EUR', '12,5', 1250],
    ['de-DE', 'EUR', '1.234,56', 123456],
    ['fr-FR', 'EUR', '45.60', 4560],
    ['en-US', 'USD', '$1,204.10 ', 120410],
    ['fr-CA', 'USD', '4,50 $ US', 450],
    ['en-US', 'USD', '5', 500],
    ['en-US', 'USD', '1,000,000.00', MAX_AMOUNT_CENTS],
    ['en-US', 'JPY', '1280', 1280],
    ['en-US', 'KWD', '1.250', 1250],
  ])('in %s and %s, reads %j as %d', (locale, currencyCode, text, cents) => {
    expect(parseMoney(text, { locale, currencyCode })).toEqual({ ok: true, cents });
  });

  test.each([
    ['', 'Enter an amount'],
    ['1,2,3', 'Enter a number'],
    ['abc', 'Enter a number'],
    ['12$50', 'Enter a number'],
    ['-4', 'negative'],
    ['0', 'more than 0'],
    ['1.2345', 'at most 2 decimals'],
    ['1000000.01', 'at most $1,000,000.00'],
  ])('rejects %j', (text, reason) => {
    expect(parseMoney(text, USD)).toEqual({ ok: false, reason: expect.stringContaining(reason) });
  });

  test('accepts 0 in the non-negative range', () => {
    expect(parseMoney('0', { ...USD, range: 'nonNegative' })).toEqual({ ok: true, cents: 0 });
  });

  test('inverts formatMoneyInput in any locale and currency', () => {
    fc.assert(
      fc.property(centsArbitrary, formatArbitrary, (cents, format) => {
        const text = formatMoneyInput(cents, format);
        expect(parseMoney(text, { ...format, range: 'signed' })).toEqual({ ok: true, cents });
      }),
      { numRuns: 1000 },
    );
  });

  test('inverts formatMoney where money and numbers share their separators', () => {
    fc.assert(
      fc.property(centsArbitrary, formatArbitrary, (cents, format) => {
        fc.pre(format.locale !== 'de-AT' && format.locale !== 'fr-CH');
        const text = formatMoney(cents, format);
        expect(parseMoney(text, { ...format, range: 'signed' })).toEqual({ ok: true, cents });
      }),
      { numRuns: 1000 },
    );
  });

  test.each([
    ['de-AT', 'JPY'],
    ['fr-CH', 'KWD'],
  ])('in %s and %s, refuses 1.234 as ambiguous', (locale, currencyCode) => {
    expect(parseMoney('1.234', { locale, currencyCode })).toEqual({
      ok: false,
      reason: expect.stringContaining('two amounts'),
    });
  });
});

test('parseOptionalMoney reads blank text as null', () => {
  expect(parseOptionalMoney(' ', USD)).toEqual({ ok: true, cents: null });
});

test('formatMoney shows yen without decimals', () => {
  expect(formatMoney(1280, { locale: 'en-US', currencyCode: 'JPY' })).toBe('¥1,280');
});

test('getCurrencySymbol omits the digits', () => {
  expect(getCurrencySymbol({ locale: 'de-DE', currencyCode: 'EUR' })).toBe('€');
});

test('formats a negative amount with a minus sign', () => {
  expect(formatMoney(-30, USD)).toBe('−$0.30');
});
