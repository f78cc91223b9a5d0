import memoize from 'lodash/memoize';

import { MAX_QUANTITY, QUANTITY_DECIMAL_COUNT } from '@/constants/limits';
import { getSeparators, normalizeNumberText, NOT_POSITIVE, parseDecimal } from '@/lib/decimal';
import { RuleError } from '@/lib/rule-error';
import { UNIT_LABELS } from '@/lib/units';
import type { ParseFailure, Unit } from '@/types/domain';

export type QuantityResult = { ok: true; quantity: number } | ParseFailure;

const QUANTITY_SCALE = 10 ** QUANTITY_DECIMAL_COUNT;

/** Quantity arithmetic runs on integer thousandths, so that no float error is visible. */
export function toThousandths(quantity: number): number {
  return Math.round(quantity * QUANTITY_SCALE);
}

export function roundQuantity(quantity: number): number {
  return toThousandths(quantity) / QUANTITY_SCALE;
}

export function isValidQuantity(quantity: number): boolean {
  return quantity > 0 && quantity <= MAX_QUANTITY;
}

/** Throws a `RuleError` if the sum exceeds `MAX_QUANTITY`. */
export function addQuantities(first: number, second: number): number {
  const sum = roundQuantity(first + second);
  if (sum > MAX_QUANTITY) throw new RuleError(`A row can hold at most ${MAX_QUANTITY}`);
  return sum;
}

export function roundUpToPackages(quantity: number, packageQuantity: number | null): number {
  if (packageQuantity === null) return quantity;
  const packageCount = Math.ceil(toThousandths(quantity) / toThousandths(packageQuantity));
  const roundedQuantity = roundQuantity(packageCount * packageQuantity);
  return roundedQuantity > MAX_QUANTITY ? quantity : roundedQuantity;
}

const getQuantityFormatter = memoize(
  (locale: string) =>
    new Intl.NumberFormat(locale, { maximumFractionDigits: QUANTITY_DECIMAL_COUNT }),
);

/** Gives `3` for a count and `1.2 kg` for a measure. */
export function formatQuantity(quantity: number, unit: Unit, locale: string): string {
  const numberText = getQuantityFormatter(locale).format(quantity);
  return unit === 'unit' ? numberText : `${numberText} ${UNIT_LABELS[unit]}`;
}

/** Formats `quantity` as editable text: no unit and no grouping. */
export function formatQuantityInput(quantity: number, locale: string): string {
  return String(quantity).replace('.', getSeparators(locale).decimal);
}

/** Gives the reason to show if `quantity`, already rounded, is outside its limits. */
export function validateQuantity(quantity: number, locale: string): QuantityResult {
  if (quantity <= 0) return NOT_POSITIVE;
  if (quantity > MAX_QUANTITY) {
    return { ok: false, reason: `Enter at most ${formatQuantity(MAX_QUANTITY, 'unit', locale)}` };
  }
  return { ok: true, quantity };
}

export function parseQuantity(text: string, { locale }: { locale: string }): QuantityResult {
  const normalizedText = normalizeNumberText(text);
  if (normalizedText === '') return { ok: false, reason: 'Enter a quantity' };
  if (normalizedText.startsWith('-')) return NOT_POSITIVE;

  const result = parseDecimal(normalizedText, { locale, decimalCount: QUANTITY_DECIMAL_COUNT });
  if (!result.ok) {
    const example = formatQuantityInput(1.5, locale);
    const reasons = {
      malformed: `Enter a number, like 2 or ${example}`,
      ambiguous: `That could mean two quantities. Write it like 1500 or ${example}`,
      tooPrecise: `Use at most ${QUANTITY_DECIMAL_COUNT} decimals`,
    };
    return { ok: false, reason: reasons[result.error] };
  }

  return validateQuantity(result.scaledValue / QUANTITY_SCALE, locale);
}

/** Like `parseQuantity`, but blank text is valid and gives null. */
export function parseOptionalQuantity(
  text: string,
  format: { locale: string },
): QuantityResult | { ok: true; quantity: null } {
  return text.trim() === '' ? { ok: true, quantity: null } : parseQuantity(text, format);
}
