import memoize from 'lodash/memoize';

const getFormatter = memoize(
  (locale: string, decimalCount: number) =>
    new Intl.NumberFormat(locale, {
      minimumFractionDigits: decimalCount,
      maximumFractionDigits: decimalCount,
    }),
  (locale, decimalCount) => `${locale} ${decimalCount}`,
);

/** Formats the magnitude of `pct`: `2.1%`. */
export function formatPercent(pct: number, locale: string, decimalCount = 1): string {
  return `${getFormatter(locale, decimalCount).format(Math.abs(pct))}%`;
}

/** True if `pct` is shown as 0.0%. */
export function isZeroPercent(pct: number): boolean {
  return Math.abs(pct) < 0.05;
}

/** Gives `+1.7%`, `−0.4%` or `0.0%`. */
export function formatSignedPercent(pct: number, locale: string): string {
  if (isZeroPercent(pct)) return formatPercent(0, locale);
  return `${pct > 0 ? '+' : '−'}${formatPercent(pct, locale)}`;
}

/** Gives `up 12%` or `down 3%`, or null for a change that rounds to 0%. */
export function formatPriceChange(changePct: number, locale: string): string | null {
  if (Math.abs(changePct) < 0.5) return null;
  return `${changePct > 0 ? 'up' : 'down'} ${formatPercent(changePct, locale, 0)}`;
}
