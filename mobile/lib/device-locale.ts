import attempt from 'lodash/attempt';
import isError from 'lodash/isError';

import { isTenderCurrency } from '@/lib/currencies';
import { getSeparators } from '@/lib/decimal';

type DeviceLocale = {
  languageTag: string;
  languageCode: string | null;
  regionCode: string | null;
  decimalSeparator: string | null;
  currencyCode: string | null;
};

const DECIMAL_POINT_TAG = 'en-US';
const DECIMAL_COMMA_TAG = 'en-DE';

/** False for a tag that makes `Intl` throw, such as `en_US`. */
function isValidTag(languageTag: string): boolean {
  return !isError(attempt(getSeparators, languageTag));
}

/**
 * Gives a valid `languageTag` whose decimal separator is that of the device's number pad. iOS sets
 * the separator apart from the language, so `1,250` kg could otherwise be read as 1250 kg.
 * `currencyCode` is null unless it is legal tender.
 */
export function resolveLocale({
  languageTag,
  languageCode,
  regionCode,
  decimalSeparator,
  currencyCode,
}: DeviceLocale): { languageTag: string; currencyCode: string | null } {
  // Any other separator is the Arabic one, which `getSeparators` reports as a point.
  const isDecimalComma = decimalSeparator === ',';
  const matchingTag = [languageTag, `${languageCode ?? 'en'}-${regionCode ?? 'US'}`].find(
    (tag) => isValidTag(tag) && (getSeparators(tag).decimal === ',') === isDecimalComma,
  );
  return {
    languageTag: matchingTag ?? (isDecimalComma ? DECIMAL_COMMA_TAG : DECIMAL_POINT_TAG),
    currencyCode: currencyCode !== null && isTenderCurrency(currencyCode) ? currencyCode : null,
  };
}
