import deburr from 'lodash/deburr';
import memoize from 'lodash/memoize';

const YEAR_FIRST_DATE = /(?<![\d.,/-])(20\d\d)([./-])(\d\d?)\2(\d\d?)(?![.,/-]?\d)/;
const YEAR_LAST_DATE = /(?<![\d.,/-])(\d\d?)([./-])(\d\d?)\2(20\d\d|\d\d)(?![.,/-]?\d)/;

const DAY_FIRST_NAMED_DATE =
  /\b(?<day>\d\d?)(?:st|nd|rd|th|\.)?[ -](?:de )?(?<month>[a-z]{3,9})\.?,?[ -](?:de )?(?<year>20\d\d)\b/;
const MONTH_FIRST_NAMED_DATE =
  /\b(?<month>[a-z]{3,9})\.? (?<day>\d\d?)(?:st|nd|rd|th)?,? (?<year>20\d\d)\b/;
/** How the months' names start in the major European languages. */
const MONTH_PATTERNS = [
  /^(?:jan|ene|gen)/,
  /^fe[bv]/,
  /^(?:ma+r|mrt)/,
  /^a[pvb]r/,
  /^(?:ma[yijg]|mei)/,
  /^(?:jun|juin|giu)/,
  /^(?:jul|juil|lug)/,
  /^(?:aug|aou|ago)/,
  /^se[pt]/,
  /^o[cktu]t/,
  /^nov/,
  /^(?:de[cz]|dic)/,
];

const isMonthFirstLocale = memoize((locale: string): boolean => {
  const sample = new Intl.DateTimeFormat(locale).format(new Date(2000, 10, 22));
  return sample.indexOf('11') < sample.indexOf('22');
});

function formatValidDate(year: number, month: number, day: number): string | null {
  const date = new Date(Date.UTC(year, month - 1, day));
  const isValid = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return isValid ? date.toISOString().slice(0, 10) : null;
}

function parseNamedDate(text: string): string | null {
  if (!/20\d\d/.test(text)) return null;

  const plainText = deburr(text).toLowerCase();
  const match = DAY_FIRST_NAMED_DATE.exec(plainText) ?? MONTH_FIRST_NAMED_DATE.exec(plainText);
  const { year, month = '', day } = match?.groups ?? {};
  const monthIndex = MONTH_PATTERNS.findIndex((pattern) => pattern.test(month));
  return monthIndex < 0 ? null : formatValidDate(Number(year), monthIndex + 1, Number(day));
}

function parseDate(text: string, locale: string): string | null {
  const yearFirst = YEAR_FIRST_DATE.exec(text);
  if (yearFirst) {
    return formatValidDate(Number(yearFirst[1]), Number(yearFirst[3]), Number(yearFirst[4]));
  }
  const yearLast = YEAR_LAST_DATE.exec(text);
  if (!yearLast) return parseNamedDate(text);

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
 * Gives the first date in `lines` as `YYYY-MM-DD`, preferring one beside a time of day.
 * `locale` decides only where both orders of day and month are valid.
 */
export function findPrintedDate(lines: string[], locale: string): string | null {
  const datedLines = lines.filter((line) => parseDate(line, locale) !== null);
  const line = datedLines.find((candidate) => /\d:\d\d/.test(candidate)) ?? datedLines[0];
  return line === undefined ? null : parseDate(line, locale);
}
