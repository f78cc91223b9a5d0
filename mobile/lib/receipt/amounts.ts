import memoize from 'lodash/memoize';

import { MAX_AMOUNT_CENTS } from '@/constants/limits';
import { getCurrencyDecimalCount } from '@/lib/money';

export type AmountSyntax = {
  /** The source of a pattern for one unsigned amount, with no capturing group. */
  source: string;
  pattern: RegExp;
  /** Cents per unit of the last printed digit. */
  scale: number;
};

export type ExtractedAmount = { cents: number | null; remainingText: string };

/** Currencies that have a minor unit in ISO 4217 but are printed without it. */
const WHOLE_AMOUNT_CURRENCIES = ['HUF', 'IDR', 'COP', 'TWD'];
const CURRENCY_WORD =
  'EUR|Eur|EURO|USD|CAD|AUD|NZD|GBP|CHF|SEK|NOK|DKK|PLN|CZK|HUF|RON|kr\\.?|Kr\\.?|zł|Kč|Ft|lei|円';
const CURRENCY_WORD_PATTERN = new RegExp(`(?<![A-Za-z])(?:${CURRENCY_WORD})(?!\\p{L})`, 'gu');
/** What may follow a line's amount: tax letters, a tax rate or code, and marks. */
const AMOUNT_SUFFIX =
  /^[\s*#|)]*(?:(?:[A-Z]{1,3}\d?|[a-z]|\d{1,2}(?:[.,]\d\d?)? ?%|\(?\d{1,2}\)?)(?:[\s*#|]+|$)){0,2}(?:\([^()]{1,20}\))?$/;
/** An amount in which OCR may have read a digit as a letter. */
const MISREAD_AMOUNT = /(?<=^|[\s-])(?=[^\s]{0,5}\d)[\dOolI]{1,4}[.,][\dOo][\dOoI](?=\s|$)/g;
/** Marks the number before it as a size, a rate or a factor. */
const MEASURE_SUFFIX = /^(?: ?(?:%|\/|(?:kg|g|lbs?|oz|ltr?|ml|cl|l)(?!\p{L})))/iu;

export const getAmountSyntax = memoize((currencyCode: string): AmountSyntax => {
  const decimalCount = getCurrencyDecimalCount(currencyCode);
  const printedCount = WHOLE_AMOUNT_CURRENCIES.includes(currencyCode) ? 0 : decimalCount;
  const integer = "(?:\\d{1,3}(?:[.,']\\d{3}){1,2}|\\d{1,6})";
  const source = printedCount === 0 ? integer : `${integer}?[.,]\\d{${printedCount}}`;
  return {
    source,
    pattern: new RegExp(`(-|\\()?(?<!\\d[.,:]?)(${source})(?![.,:]?\\d)( ?-(?!\\d)|\\))?`, 'g'),
    scale: 10 ** (decimalCount - printedCount),
  };
});

export function convertToCents(amountText: string, { scale }: AmountSyntax): number {
  return Number(amountText.replace(/\D/g, '')) * scale;
}

/** Removes currency marks from `text` and rewrites its amounts in the form `-1234.50`. */
export function normalizeAmounts(text: string): string {
  return text
    .replace(/(\d)€(\d\d)(?!\d)/g, '$1,$2')
    .replace(/(\d)\p{Sc} ?(?=\d)/gu, '$1 ')
    .replace(/\p{Sc} ?(?=\d)|\p{Sc}/gu, '')
    .replace(CURRENCY_WORD_PATTERN, '')
    .replace(/(^| {2})- (?=\d+[.,]\d)/g, '$1-')
    .replace(/(^| {2}-?)(\d{1,3}) (?=\d{3}(?:[.,]\d\d(?!\d)\D*| *)$)/, '$1$2')
    .replace(/(^| -?)(\d{1,3}) ?([.,]) ?(\d\d)(?=\D{0,4}$)/, '$1$2$3$4')
    .replace(/(\d)[.,:]-(?=\s|$)/g, '$1,00')
    .replace(MISREAD_AMOUNT, (amount) => amount.replace(/[Oo]/g, '0').replace(/[lI]/g, '1'));
}

/** Removes the amount that ends `text`, or failing that the one that starts it. */
export function extractAmount(text: string, syntax: AmountSyntax): ExtractedAmount {
  const match = [...text.matchAll(syntax.pattern)].at(-1);
  const notFound = { cents: null, remainingText: text };
  if (!match) return notFound;

  const [matchedText, opening, amountText = '', closing] = match;
  const prefix = text.slice(0, match.index);
  const suffix = text.slice(match.index + matchedText.length);
  const magnitude = convertToCents(amountText, syntax);
  if (magnitude > MAX_AMOUNT_CENTS || MEASURE_SUFFIX.test(suffix)) return notFound;

  const isLastCell = AMOUNT_SUFFIX.test(suffix.replace(/\s+/g, ' ')) && !/^ x$/.test(suffix);
  const isFirstCell = prefix.trim() === '' && /^\s+\p{Lu}/u.test(suffix);
  if (!isLastCell && !isFirstCell) return notFound;

  const isNegative =
    (opening === '-' && !prefix.endsWith('--')) ||
    closing?.endsWith('-') ||
    (opening === '(' && closing === ')');
  return {
    cents: isNegative && magnitude > 0 ? -magnitude : magnitude,
    remainingText: isLastCell ? prefix : suffix,
  };
}
