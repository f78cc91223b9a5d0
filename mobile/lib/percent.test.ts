import { formatPercent, formatPriceChange, formatSignedPercent } from '@/lib/percent';

test('formatPercent shows the magnitude with the separator of the locale', () => {
  expect(formatPercent(-2.14, 'de-DE')).toBe('2,1%');
});

test.each([
  [1.66, '+1.7%'],
  [-0.4, '−0.4%'],
  [-0.04, '0.0%'],
])('formatSignedPercent shows %d as %s', (pct, expected) => {
  expect(formatSignedPercent(pct, 'en-US')).toBe(expected);
});

test.each([
  [12.2, 'up 12%'],
  [-0.5, 'down 1%'],
  [0.49, null],
])('formatPriceChange shows %d as %s', (pct, expected) => {
  expect(formatPriceChange(pct, 'en-US')).toBe(expected);
});
