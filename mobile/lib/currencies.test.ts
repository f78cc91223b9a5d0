import { getCurrencyChangeRefusal, searchCurrencies } from '@/lib/currencies';

const searchCodes = (queryText) => searchCurrencies(queryText).map(({ code }) => code);

test.each([
  ['eur', 'EUR'],
  ['yen', 'JPY'],
  ['Japan', 'JPY'],
  ['turkiye', 'TRY'],
])('the best match for %s is %s', (queryText, expectedCode) => {
  expect(searchCodes(queryText)[0]).toBe(expectedCode);
});

test.each(['XAU', 'XXX', 'XTS', 'XDR', 'USN', 'CLF'])('does not offer %s', (code) => {
  expect(searchCodes('')).not.toContain(code);
});

test('offers the regional currencies whose code starts with X', () => {
  expect(searchCodes('')).toEqual(expect.arrayContaining(['XAF', 'XCD', 'XOF', 'XPF']));
});

test.each([
  ['USD', 'JPY', /USD, which has 2 decimals, and JPY has none/],
  ['JPY', 'KWD', /JPY, which has no decimals, and KWD has 3/],
])('names the decimals when refusing %s to %s', (currentCode, newCode, expected) => {
  expect(getCurrencyChangeRefusal(currentCode, newCode)).toMatch(expected);
});
