import fc from 'fast-check';

import { formatDay, formatMonth, getMonthIndex, getMonthStart } from '@/lib/dates';

const NOW = new Date(2027, 5, 15).getTime();

test('formatDay omits the current year', () => {
  expect(formatDay(new Date(2027, 0, 1, 0, 10).getTime(), NOW)).toBe('Fri 1 Jan');
});

test('formatDay shows another year', () => {
  expect(formatDay(new Date(2026, 11, 31, 23, 50).getTime(), NOW)).toBe('Thu 31 Dec 2026');
});

test('formatMonth names the month before January as December of the year before', () => {
  const january = getMonthIndex(new Date(2027, 0, 31).getTime());
  expect(formatMonth(january - 1)).toBe('December 2026');
});

test('every instant lies within the bounds of its month', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: Date.UTC(2100, 0) }), (timestamp) => {
      const monthIndex = getMonthIndex(timestamp);
      expect(getMonthStart(monthIndex)).toBeLessThanOrEqual(timestamp);
      expect(getMonthStart(monthIndex + 1)).toBeGreaterThan(timestamp);
    }),
  );
});
