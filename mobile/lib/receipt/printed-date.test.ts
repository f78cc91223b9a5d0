import { findPrintedDate } from '@/lib/receipt/printed-date';

it.each([
  ['03/04/2026', 'en-US', '2026-03-04'],
  ['03/04/2026', 'en-GB', '2026-04-03'],
  ['25/04/26', 'en-US', '2026-04-25'],
  ['03.04.26', 'en-US', '2026-04-03'],
  ['2026-04-03', 'de-DE', '2026-04-03'],
  ['Sep 21, 2026', 'en-GB', '2026-09-21'],
  ['3. März 2026', 'de-DE', '2026-03-03'],
  ['31/02/2026', 'en-GB', null],
  ['Tel 01.23.45.67.89', 'fr-FR', null],
])('reads %s in %s', (line, locale, expected) => {
  expect(findPrintedDate([line], locale)).toBe(expected);
});

it('prefers the date beside a time of day', () => {
  expect(findPrintedDate(['Offer ends 2026-05-01', '2026-04-03 18:02'], 'en-GB')).toBe(
    '2026-04-03',
  );
});
