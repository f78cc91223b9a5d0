import moment from 'moment';

/** Gives `Mon 11 Jan` in local time, with the year if it is not that of `now`. */
export function formatDay(timestamp: number, now: number): string {
  const day = moment(timestamp);
  return day.format(day.isSame(now, 'year') ? 'ddd D MMM' : 'ddd D MMM YYYY');
}

/** A calendar month, as year × 12 + zero-based month. It does not depend on the time zone. */
export type MonthIndex = number;

/** The month that holds `timestamp` in local time. */
export function getMonthIndex(timestamp: number): MonthIndex {
  const day = moment(timestamp);
  return day.year() * 12 + day.month();
}

/** The first instant of `monthIndex` in local time. */
export function getMonthStart(monthIndex: MonthIndex): number {
  return moment([Math.floor(monthIndex / 12), monthIndex % 12]).valueOf();
}

/** Gives `January 2027`, or `monthIndex` in another moment `pattern`. */
export function formatMonth(monthIndex: MonthIndex, pattern = 'MMMM YYYY'): string {
  return moment(getMonthStart(monthIndex)).format(pattern);
}
