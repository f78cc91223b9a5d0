import { proposeProductName } from '@/lib/receipt/propose-name';

it.each([
  ['BNLS CHKN BRST', 'Boneless chicken breast'],
  ['(SALE) *RED LENTILS 500G 0123456789', 'Red lentils 500g'],
  ['GERÄUCH.FORELLE', 'Geräuch forelle'],
  ['BBQ SAUCE', 'BBQ sauce'],
  ['T0MATO PUREE', 'Tomato puree'],
  ['MILK 1.5%', 'Milk 1.5%'],
  ['4011', ''],
])('proposes a name for %s', (printedName, expected) => {
  expect(proposeProductName(printedName)).toBe(expected);
});

it('shortens a long name at a word boundary', () => {
  expect(proposeProductName('ROASTED '.repeat(12))).toBe(`Roasted${' roasted'.repeat(6)}`);
});
