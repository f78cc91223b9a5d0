import moment from 'moment';

/** Gives `Mon 11 Jan` in local time, with the year if it is not that of `now`. */
export function formatDay(timestamp: number, now: number): string {
  const day = moment(timestamp);
  return day.format(day.isSame(now, 'year') ? 'ddd D MMM' : 'ddd D MMM YYYY');
}
