import currencies from 'currency-codes';
import escapeRegExp from 'lodash/escapeRegExp';
import memoize from 'lodash/memoize';

import { MAX_AMOUNT_CENTS } from '@/constants/limits';
import { getSeparators, normalizeNumberText, NOT_POSITIVE, parseDecimal } from '@/lib/decimal';
import type { MoneyFormat, ParseFailure } from '@/types/domain';

export type MoneyRange = 'positive' | 'nonNegative' | 'signed';
export type MoneyResult = { ok: true; cents: number } | ParseFailure;

export const UNKNOWN_PRICE_LABEL = '—';

const MAX_INPUT_LENGTH = 40;
const CURRENCY_SYMBOL = /[A-Z]{0,2}\p{Sc}|円|元|원/u;
/** Removing the symbol from `12€50` would join its digits into another amount. */
const TEXT_BETWEEN_DIGITS = /\d.*[^\d.,' ].*\d/;

/** ISO 4217 minor-unit digits. `Intl` is not asked, since its answer varies between devices. */
export const getCurrencyDecimalCount = memoize(
  (currencyCode: string): number => currencies.code(currencyCode)?.digits ?? 2,
);

const getCurrencyFormatter = memoize(
  ({ locale, currencyCode }: MoneyFormat): Intl.NumberFormat => {
    const decimalCount = getCurrencyDecimalCount(currencyCode);
    return new Intl.NumberFormat(locale, {
      style: 'currency',
      currency: currencyCode,
      minimumFractionDigits: decimalCount,
      maximumFractionDigits: decimalCount,
    });
  },
  ({ locale, currencyCode }) => `${locale} ${currencyCode}`,
);

export function formatMoney(cents: number, format: MoneyFormat): string {
  const amount = cents / 10 ** getCurrencyDecimalCount(format.currencyCode);
  // Most locales use a hyphen, which is shorter than the minus sign of a percentage beside it.
  return getCurrencyFormatter(format).format(amount).replace('-', '−');
}

/** Formats `cents` as editable text: no symbol and no grouping. */
export function formatMoneyInput(cents: number, { locale, currencyCode }: MoneyFormat): string {
  const decimalCount = getCurrencyDecimalCount(currencyCode);
  return (cents / 10 ** decimalCount)
    .toFixed(decimalCount)
    .replace('.', getSeparators(locale).decimal);
}

/** Like `formatMoneyInput`, but null gives blank text. */
export function formatOptionalMoneyInput(cents: number | null, format: MoneyFormat): string {
  return cents === null ? '' : formatMoneyInput(cents, format);
}

export function getCurrencySymbol(format: MoneyFormat): string {
  return normalizeNumberText(formatMoney(0, format))
    .replace(/0[.,]?0*/, '')
    .trim();
}

function removeCurrency(text: string, format: MoneyFormat): string {
  const localSymbol = escapeRegExp(getCurrencySymbol(format).toUpperCase());
  const currency = new RegExp(
    `${format.currencyCode}|${localSymbol}|${CURRENCY_SYMBOL.source}`,
    'gu',
  );
  return text.toUpperCase().replace(currency, '').trim();
}

/** Parses an amount as typed or pasted. `range` defaults to `positive`, as for a receipt total. */
export function parseMoney(
  text: string,
  { range = 'positive', ...format }: MoneyFormat & { range?: MoneyRange },
): MoneyResult {
  const decimalCount = getCurrencyDecimalCount(format.currencyCode);
  const example = formatMoneyInput(1250, format);
  const malformed: ParseFailure = { ok: false, reason: `Enter a number, like ${example}` };
  if (text.trim() === '') return { ok: false, reason: 'Enter an amount' };
  if (text.trim().length > MAX_INPUT_LENGTH) return malformed;

  const normalizedText = normalizeNumberText(text);
  if (TEXT_BETWEEN_DIGITS.test(normalizedText)) return malformed;

  const signedText = removeCurrency(normalizedText, format);
  const isNegative = signedText.startsWith('-');
  const result = parseDecimal(signedText.replace(/^[-+]\s*/, ''), { ...format, decimalCount });
  if (!result.ok) {
    if (result.error === 'malformed') return malformed;
    if (result.error === 'ambiguous') {
      return { ok: false, reason: `That could mean two amounts. Write it like ${example}` };
    }
    const reason =
      decimalCount === 0 ? 'Enter a whole amount' : `Use at most ${decimalCount} decimals`;
    return { ok: false, reason };
  }

  const cents = result.scaledValue;
  if (isNegative && range !== 'signed') return { ok: false, reason: "This can't be negative" };
  if (cents === 0 && range === 'positive') return NOT_POSITIVE;
  if (cents > MAX_AMOUNT_CENTS) {
    return { ok: false, reason: `Enter at most ${formatMoney(MAX_AMOUNT_CENTS, format)}` };
  }
  return { ok: true, cents: isNegative && cents > 0 ? -cents : cents };
}

/** Like `parseMoney`, but blank text is valid and gives null. */
export function parseOptionalMoney(
  text: string,
  options: MoneyFormat & { range?: MoneyRange },
): MoneyResult | { ok: true; cents: null } {
  return text.trim() === '' ? { ok: true, cents: null } : parseMoney(text, options);
}
