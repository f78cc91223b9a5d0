import range from 'lodash/range';

import { formatMoney, getCurrencyDecimalCount } from '@/lib/money';
import type { MoneyFormat } from '@/types/domain';

const STEP_MULTIPLIERS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8];

/** `ticks` are evenly spaced integers, ascending from `min` to `max`. */
export type AxisScale = { min: number; max: number; ticks: number[] };

/**
 * The tightest axis of `intervalCount` (at least 2) round steps that holds `minValue` to `maxValue`.
 * Both are non-negative cents, and may be equal.
 */
export function getAxisScale(minValue: number, maxValue: number, intervalCount = 2): AxisScale {
  for (let magnitude = 1; ; magnitude *= 10) {
    const steps = STEP_MULTIPLIERS.map((multiplier) => multiplier * magnitude);
    for (const step of steps.filter(Number.isInteger)) {
      const min = Math.floor(minValue / step) * step;
      const max = min + step * intervalCount;
      if (max >= maxValue) return { min, max, ticks: range(min, max + 1, step) };
    }
    if (magnitude > Number.MAX_SAFE_INTEGER) {
      throw new RangeError(`No axis holds minValue ${minValue} and maxValue ${maxValue}`);
    }
  }
}

/** The position of `value` on the axis: 0 at `min`, 1 at `max`. */
export function getAxisFraction({ min, max }: AxisScale, value: number): number {
  return (value - min) / (max - min);
}

/** Labels `ticks` as money, without decimals if all are whole amounts: `$150`, but `$1.45`. */
export function formatMoneyTicks(ticks: number[], format: MoneyFormat): string[] {
  const centsPerUnit = 10 ** getCurrencyDecimalCount(format.currencyCode);
  if (ticks.some((cents) => cents % centsPerUnit !== 0)) {
    return ticks.map((cents) => formatMoney(cents, format));
  }
  const formatter = new Intl.NumberFormat(format.locale, {
    style: 'currency',
    currency: format.currencyCode,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  });
  return ticks.map((cents) => formatter.format(cents / centsPerUnit));
}
