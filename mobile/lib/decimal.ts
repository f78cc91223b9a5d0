import memoize from 'lodash/memoize';

import type { ParseFailure } from '@/types/domain';

export type DecimalResult =
  | { ok: true; scaledValue: number }
  | { ok: false; error: 'malformed' | 'ambiguous' | 'tooPrecise' };

export const NOT_POSITIVE: ParseFailure = { ok: false, reason: 'This must be more than 0' };

/** Code points of zero in the Arabic-Indic, Persian, Devanagari, Bengali and Myanmar digit blocks. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0x1040];
const NON_ASCII_DIGIT = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef\u1040-\u1049]/g;
const DIRECTION_MARK = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
/** Groups of three, or the Indian grouping (1,23,456), with one separator throughout. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([., '])(?:\d{2,3}\1)*\d{3}$/;

function convertDigitToAscii(digit: string): string {
  const codePoint = digit.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.findLast((candidate) => candidate <= codePoint) ?? codePoint;
  return String(codePoint - zero);
}

/** Rewrites digits, separators, signs and spaces of any keyboard as their ASCII forms. */
export function normalizeNumberText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(DIRECTION_MARK, '')
    .replace(NON_ASCII_DIGIT, convertDigitToAscii)
    .replace(/\u066b/g, '.')
    .replace(/\u066c/g, ',')
    .replace(/\u2019/g, "'")
    .replace(/[\u2212\u2013]/g, '-')
    .trim();
}

export const getSeparators = memoize((locale: string): { decimal: string; group: string } => {
  const sample = normalizeNumberText(new Intl.NumberFormat(locale).format(10_000.5));
  return { decimal: sample.charAt(sample.length - 2), group: sample.charAt(2) };
});

/**
 * Parses unsigned, normalised `text` into an integer scaled by 10^`decimalCount`.
 * Either `.` or `,` is accepted as the decimal separator; `locale` decides only where the text
 * could also be a grouped integer, as in `1.234`.
 */
export function parseDecimal(
  text: string,
  { locale, decimalCount }: { locale: string; decimalCount: number },
): DecimalResult {
  const { decimal, group } = getSeparators(locale);
  const punctuation = text.match(/[.,]/g) ?? [];
  const isGroupedInteger = GROUPED_INTEGER.test(text);
  const isLocaleDependent = isGroupedInteger && punctuation.length === 1;
  if (isLocaleDependent && punctuation[0] !== decimal && punctuation[0] !== group) {
    return { ok: false, error: 'ambiguous' };
  }

  const isInteger = isLocaleDependent ? punctuation[0] === group : isGroupedInteger;
  const separatorIndex = isInteger ? -1 : Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const integerText = separatorIndex < 0 ? text : text.slice(0, separatorIndex);
  const fractionText = separatorIndex < 0 ? '' : text.slice(separatorIndex + 1);

  const isIntegerValid = /^\d*$/.test(integerText) || GROUPED_INTEGER.test(integerText);
  const repeatsSeparator = separatorIndex >= 0 && integerText.includes(text.charAt(separatorIndex));
  if (!/\d/.test(text) || !isIntegerValid || repeatsSeparator || !/^\d*$/.test(fractionText)) {
    return { ok: false, error: 'malformed' };
  }

  // `1.000` with the locale's decimal separator could be a mistyped thousand, so it is not trimmed.
  const significantFraction = isLocaleDependent ? fractionText : fractionText.replace(/0+$/, '');
  if (significantFraction.length > decimalCount) return { ok: false, error: 'tooPrecise' };

  const digits = integerText.replace(/\D/g, '') + significantFraction.padEnd(decimalCount, '0');
  return { ok: true, scaledValue: Number(digits) };
}

/** Divides non-negative integers, rounding half up. */
export function divideRounded(dividend: bigint, divisor: bigint): number {
  return Number((2n * dividend + divisor) / (2n * divisor));
}
