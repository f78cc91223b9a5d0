import currencies, { type CurrencyCodeRecord } from 'currency-codes';
import sortBy from 'lodash/sortBy';

import { getCurrencyDecimalCount } from '@/lib/money';
import { getSearchKey } from '@/lib/names';

export type Currency = { code: string; name: string };

/** ISO 4217 codes that no shop charges in: funds, units of account, metals and reserved codes. */
const NON_TENDER_CODES = new Set([
  ...['BOV', 'CHE', 'CHW', 'CLF', 'COU', 'MXV', 'USN', 'UYI', 'UYW'],
  ...['XBA', 'XBB', 'XBC', 'XBD', 'XDR', 'XSU', 'XUA'],
  ...['XAG', 'XAU', 'XPD', 'XPT'],
  ...['XTS', 'XXX'],
]);

const TENDER_RECORDS = currencies.data.filter(({ code }) => !NON_TENDER_CODES.has(code));

export function isTenderCurrency(currencyCode: string): boolean {
  return TENDER_RECORDS.some(({ code }) => code === currencyCode);
}

export function getCurrencyName(currencyCode: string): string {
  return currencies.code(currencyCode)?.currency ?? currencyCode;
}

/** 0 for a match of the code, 1 of the name, 2 of a country, and -1 for no match. */
function getMatchRank({ code, currency, countries }: CurrencyCodeRecord, queryKey: string): number {
  return [code, currency, countries.join(', ')].findIndex((text) =>
    getSearchKey(text).includes(queryKey),
  );
}

/** The currencies whose code, name or country contains `queryText`, by match and then by name. */
export function searchCurrencies(queryText: string): Currency[] {
  const queryKey = getSearchKey(queryText);
  const matches = TENDER_RECORDS.map((record) => ({
    code: record.code,
    name: record.currency,
    rank: getMatchRank(record, queryKey),
  })).filter(({ rank }) => rank >= 0);
  return sortBy(matches, ['rank', 'name']).map(({ code, name }) => ({ code, name }));
}

/** Why amounts stored in `currentCode` cannot be read as `newCode`, or null if they can. */
export function getCurrencyChangeRefusal(currentCode: string, newCode: string): string | null {
  const currentCount = getCurrencyDecimalCount(currentCode);
  const newCount = getCurrencyDecimalCount(newCode);
  if (currentCount === newCount) return null;
  return (
    `Your amounts are saved in ${currentCode}, which has ${currentCount || 'no'} decimals, and ` +
    `${newCode} has ${newCount || 'none'}. Nothing is converted, so your prices, totals, budget ` +
    `and match tolerance would all be wrong.`
  );
}
