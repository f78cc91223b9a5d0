import moment from 'moment';

/** Moves `timestamp` to the local day of `day`, keeping its time of day, but never beyond `now`. */
export function moveToDay(timestamp: number, day: Date, now: number): number {
  const moved = moment(timestamp).set({
    year: day.getFullYear(),
    month: day.getMonth(),
    date: day.getDate(),
  });
  return Math.min(moved.valueOf(), now);
}

/** Local noon of `printedDate` (`YYYY-MM-DD`), at most `now`; null for no date or a future day. */
export function getPrintedTime(printedDate: string | null, now: number): number | null {
  if (printedDate === null) return null;
  const noon = moment(printedDate).hour(12);
  return noon.isAfter(now, 'day') ? null : Math.min(noon.valueOf(), now);
}
