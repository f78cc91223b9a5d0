import moment from 'moment';

/** Gives `tillcast-purchases-2027-01-11.csv`. */
export function formatExportFileName(content: string, extension: string, now: number): string {
  return `tillcast-${content}-${moment(now).format('YYYY-MM-DD')}.${extension}`;
}
