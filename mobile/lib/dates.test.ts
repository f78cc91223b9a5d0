import { formatDay } from '@/lib/dates';

const NOW = new Date(2027, 5, 15).getTime();

test('formatDay omits the current year', () => {
  expect(formatDay(new Date(2027, 0, 1, 0, 10).getTime(), NOW)).toBe('Fri 1 Jan');
});

test('formatDay shows another year', () => {
  expect(formatDay(new Date(2026, 11, 31, 23, 50).getTime(), NOW)).toBe('Thu 31 Dec 2026');
});
