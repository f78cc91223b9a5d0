import memoize from 'lodash/memoize';

const YEAR_FIRST_DATE = /(?<![\d.,/-])(20\d\d)([./-])(\d\d?)\2(\d\d?)(?![.,/-]?\d)/;
const YEAR_LAST_DATE = /(?<![\d.,/-])(\d\d?)([./-])(\d\d?)\2(20\d\d|\d\d)(?![.,/-]?\d)/;

const isMonthFirstLocale = memoize((locale: string): boolean => {
  const sample = new Intl.DateTimeFormat(locale).format(new Date(2000, 10, 22));
  return sample.indexOf('11') < sample.indexOf('22');
});

function formatValidDate(year: number, month: number, day: number): string | null {
  const date = new Date(Date.UTC(year, month - 1, day));
  const isValid = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return isValid ? date.toISOString().slice(0, 10) : null;
}

function parseDate(text: string, locale: string): string | null {
  const yearFirst = YEAR_FIRST_DATE.exec(text);
  if (yearFirst) {
    return formatValidDate(Number(yearFirst[1]), Number(yearFirst[3]), Number(yearFirst[4]));
  }
  const yearLast = YEAR_LAST_DATE.exec(text);
  if (!yearLast) return null;

  const year = 2000 + (Number(yearLast[4]) % 100);
  const dayFirstDate = formatValidDate(year, Number(yearLast[3]), Number(yearLast[1]));
  const monthFirstDate = formatValidDate(year, Number(yearLast[1]), Number(yearLast[3]));
  const prefersMonthFirst = yearLast[2] !== '.' && isMonthFirstLocale(locale);
  return prefersMonthFirst ? (monthFirstDate ?? dayFirstDate) : (dayFirstDate ?? monthFirstDate);
}

export function containsDate(text: string): boolean {
  return YEAR_FIRST_DATE.test(text) || YEAR_LAST_DATE.test(text);
}

/**
 * Gives the first numeric date in `lines` as `YYYY-MM-DD`, preferring one beside a time of day.
 * `locale` decides only where both orders of day and month are valid.
 */
export function findPrintedDate(lines: string[], locale: string): string | null {
  const datedLines = lines.filter((line) => parseDate(line, locale) !== null);
  const line = datedLines.find((candidate) => /\d:\d\d/.test(candidate)) ?? datedLines[0];
  return line === undefined ? null : parseDate(line, locale);
}
