import { resolveLocale } from '@/lib/device-locale';
import { parseQuantity } from '@/lib/quantity';

const AMERICAN_LOCALE = {
  languageTag: 'en-US',
  languageCode: 'en',
  regionCode: 'US',
  decimalSeparator: '.',
  currencyCode: 'USD',
};

test.each([
  ['en-GB', 'GB', '.', 'en-GB'],
  ['de-DE', 'DE', ',', 'de-DE'],
  ['ar-EG', 'EG', '٫', 'ar-EG'],
  ['en-US-u-fw-mon', 'US', '.', 'en-US-u-fw-mon'],
  ['en-US', 'SE', ',', 'en-SE'],
  ['en-US', 'US', ',', 'en-DE'],
  ['en_GB@rg=gbzzzz', 'GB', '.', 'en-GB'],
  ['', '', '.', 'en-US'],
])(
  'resolves tag "%s" in region "%s" with separator "%s" to %s',
  (languageTag, regionCode, decimalSeparator, expectedTag) => {
    const locale = { ...AMERICAN_LOCALE, languageTag, regionCode, decimalSeparator };
    expect(resolveLocale(locale).languageTag).toBe(expectedTag);
  },
);

test("reads a quantity with the number pad's decimal comma under an American language tag", () => {
  const { languageTag } = resolveLocale({ ...AMERICAN_LOCALE, decimalSeparator: ',' });
  expect(parseQuantity('1,250', { locale: languageTag })).toEqual({ ok: true, quantity: 1.25 });
});

test.each([
  ['JPY', 'JPY'],
  ['XXX', null],
  ['', null],
  [null, null],
])('resolves currencyCode "%s" to %s', (currencyCode, expectedCode) => {
  expect(resolveLocale({ ...AMERICAN_LOCALE, currencyCode }).currencyCode).toBe(expectedCode);
});
