import { MAX_NAME_LENGTH } from '@/constants/limits';
import { matchAmount, type AmountResult } from '@/lib/amount-text';
import { cleanName, parseName } from '@/lib/names';
import type { ItemInput, ParseFailure } from '@/types/domain';

export type ItemEntryResult = { ok: true; entry: ItemInput } | ParseFailure;

type EntryParts = { name: string; amount: AmountResult | null };

/** Longer text cannot hold a valid name, so it is not searched for an amount. */
const MAX_ENTRY_LENGTH = 4 * MAX_NAME_LENGTH;

const QUOTED_NAME = /^["“„](.+)["”“]$/;
const AMOUNT_SEPARATOR = /(?:[,:]| [-–—=])? \(?|[:(]|(?=×)/g;
/** A measure word that implies a quantity of one: `dozen eggs`, `pinch of salt`. */
const IMPLIED_SINGLE = /^(?:dozen |(?:kilo|litre|liter|pound|pinch|dash|handful|knob|splash) of )/i;

/** Text whose leading number describes the product instead of counting it. */
const NAME_WITH_LEADING_NUMBER = [
  /^0\d+ /,
  /^\S+ (?:%|(?:up|spice|pack|percent|inch|ply|islands?|musketeers|minute|hour|year|mg|mm|cm|watt)\b)/i,
  /^\S+ (?:in (?:\d|one)|a day\b)/i,
  /^(?:[3-9]|\d\d|three|four|five|six|seven) (?:bean|cheese|grain|seed) .*[^s]$/i,
  /^(?:an? (?:few|bit|lot|little|couple|\d)|half (?:and|&|fat|cream))\b/i,
];

/** A word whose following number is a grade or a size: `omega 3`, `size 4`. */
const NUMBER_LABEL =
  /(?:^| )(?:omega|size|sz|no\.?|nr\.?|n°|#|number|type?|tipo|stage|step|grade|spf|factor|strength|age|größe|taille|talla|heinz|vitamin [bdk])$/i;
/** A flour grade with leading zeros, or a year. */
const NAME_SUFFIX_NUMBER = /^(?:0\d+|1[6-9]\d\d|20[1-9]\d)$/;

function splitLeadingAmount(text: string, locale: string): EntryParts | null {
  const match = matchAmount(IMPLIED_SINGLE.test(text) ? `1 ${text}` : text, locale);
  if (!match) return null;
  if (match.isBareNumber && NAME_WITH_LEADING_NUMBER.some((form) => form.test(text))) return null;
  return { name: match.rest, amount: match.amount };
}

function splitTrailingAmount(text: string, locale: string): EntryParts | null {
  for (const separator of text.matchAll(AMOUNT_SEPARATOR)) {
    const name = text.slice(0, separator.index);
    const suffix = text.slice(separator.index + separator[0].length);
    const amountText = separator[0].endsWith('(') ? suffix.replace(/\)$/, '') : suffix;
    const match = matchAmount(amountText, locale);
    if (name === '' || match?.rest !== '') continue;

    const isAdjacentNumber = match.isBareNumber && separator[0] === ' ';
    if (isAdjacentNumber && (NUMBER_LABEL.test(name) || NAME_SUFFIX_NUMBER.test(suffix))) continue;
    return { name, amount: match.amount };
  }
  return null;
}

function splitEntry(text: string, locale: string): EntryParts {
  const wholeName: EntryParts = { name: text, amount: null };
  if (text.length > MAX_ENTRY_LENGTH) return wholeName;
  const { name, amount } =
    splitLeadingAmount(text, locale) ?? splitTrailingAmount(text, locale) ?? wholeName;
  return { name: name.replace(QUOTED_NAME, '$1').trim(), amount };
}

/**
 * Splits one typed line into a name and the amount at its start or end. A name in double quotes is
 * taken literally. Text with an invalid amount is returned whole as the name.
 */
export function parseItemEntry(text: string, { locale }: { locale: string }): ItemInput {
  const cleanText = cleanName(text);
  const { name, amount } = splitEntry(cleanText, locale);
  if (amount?.ok) return { name, quantity: amount.quantity, unit: amount.unit };
  return { name: amount ? cleanText : name, quantity: null, unit: null };
}

/** Like `parseItemEntry`, but an invalid amount or name gives the reason to show. */
export function validateItemEntry(text: string, { locale }: { locale: string }): ItemEntryResult {
  const { name, amount } = splitEntry(cleanName(text), locale);
  if (amount && !amount.ok) return amount;
  const nameResult = parseName(name);
  if (!nameResult.ok) return nameResult;
  const entry = {
    name: nameResult.name,
    quantity: amount?.quantity ?? null,
    unit: amount?.unit ?? null,
  };
  return { ok: true, entry };
}
