import { getPrintedTime, moveToDay } from '@/lib/trip-date';

const toTime = (text) => new Date(text).getTime();
const NOW = toTime('2027-03-11T09:00');

test('moves to a shorter month and keeps the time of day', () => {
  expect(moveToDay(toTime('2027-01-31T18:30'), new Date('2027-02-28T00:00'), NOW)).toBe(
    toTime('2027-02-28T18:30'),
  );
});

test('never moves beyond now', () => {
  expect(moveToDay(toTime('2027-01-31T18:30'), new Date('2027-03-11T00:00'), NOW)).toBe(NOW);
});

test.each([
  ['2027-03-04', toTime('2027-03-04T12:00')],
  ['2027-03-11', NOW],
  ['2027-03-12', null],
  [null, null],
])('gives the time of the printed date %s', (printedDate, expectedTime) => {
  expect(getPrintedTime(printedDate, NOW)).toBe(expectedTime);
});
