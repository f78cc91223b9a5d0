import { NOT_POSITIVE } from '@/lib/decimal';
import { findMeasure, getContainerForm, isUnsupportedMeasure } from '@/lib/measure-words';
import { NUMBER_WORD_PATTERN, NUMERAL_PATTERN, parseNumberText } from '@/lib/number-text';
import { roundQuantity, validateQuantity } from '@/lib/quantity';
import type { ParseFailure, Unit } from '@/types/domain';

export type AmountResult = { ok: true; quantity: number; unit: Unit | null } | ParseFailure;

export type AmountMatch = {
  amount: AmountResult;
  /** The text after the amount. */
  rest: string;
  /** True for a number with no unit or multiplication sign, which may be part of a name. */
  isBareNumber: boolean;
};

const NUMBER = new RegExp(`^([-−–]?)(${NUMERAL_PATTERN}|${NUMBER_WORD_PATTERN})`, 'iu');
const RANGE_END = new RegExp(`^(?: ?[-–] ?| to | or )${NUMERAL_PATTERN}`, 'iu');
const PREFIXED_COUNT = new RegExp(`^[x×] ?(${NUMERAL_PATTERN})(?: |$)`, 'iu');
const MULTIPLICATION_SIGN = /^ ?(?:[×*]|x(?![\p{L}-])) ?/iu;
const WORD = /^[ -]?((?:fl\.? ?|fluid )?\p{L}+)\.?(?:[,)]? |\)?$|(?=\/))/iu;
const SPOON_QUALIFIER = /^ (?:heaped|heaping|level|rounded|scant)(?= )/i;
const EQUIVALENT_OPENER = /^[/(] ?/;
const PARTITIVE = /^(?:[oO]f |de |d['’])/;

function scaleAmount(amount: AmountResult, factor: number, unit: Unit | null): AmountResult {
  return amount.ok ? { ok: true, quantity: amount.quantity * factor, unit } : amount;
}

function splitWord(text: string): { word: string; rest: string } {
  const [match = '', word = ''] = WORD.exec(text) ?? [];
  return { word, rest: text.slice(match.length) };
}

/** Removes `cans of` from `cans of soup`. A singular goes only before `of` or after a single item. */
function removeContainer(text: string, isSingleItem: boolean): string {
  const { word, rest } = splitWord(text);
  const form = getContainerForm(word);
  const isContainer = form === 'plural' || (form && (isSingleItem || PARTITIVE.test(rest)));
  return isContainer && rest !== '' ? rest.replace(PARTITIVE, '') : text;
}

function matchNumber(text: string, locale: string): { amount: AmountResult; rest: string } | null {
  const [match, sign, numberText] = NUMBER.exec(text) ?? [];
  if (match === undefined || numberText === undefined) return null;
  const rest = text.slice(match.length);
  if (RANGE_END.test(rest)) {
    const reason = 'Choose one quantity instead of a range';
    return { amount: { ok: false, reason }, rest: rest.replace(RANGE_END, '') };
  }
  if (sign) return { amount: NOT_POSITIVE, rest };
  const result = parseNumberText(numberText, locale);
  return { amount: result.ok ? { ...result, unit: null } : result, rest };
}

/** Matches a number with a measure word, such as `2 kg` or `1 cup`. */
function matchMeasuredAmount(text: string, locale: string): AmountMatch | null {
  const number = matchNumber(text, locale);
  if (!number) return null;
  const { word, rest: textAfterWord } = splitWord(number.rest.replace(SPOON_QUALIFIER, ''));
  const rest = removeContainer(textAfterWord.replace(PARTITIVE, ''), true);

  const measure = findMeasure(word);
  if (measure) {
    const amount = scaleAmount(number.amount, measure.factor, measure.unit);
    return { amount, rest, isBareNumber: false };
  }
  if (!isUnsupportedMeasure(word)) return null;
  const reason = `Tillcast doesn't measure in “${word}”. Use a count, g, kg, ml, L, oz or lb`;
  return { amount: { ok: false, reason }, rest, isBareNumber: false };
}

/** Removes the same amount in another unit: the `/7oz` of `200g/7oz flour`, or `(2 cups)`. */
function removeEquivalentAmount(text: string, locale: string): string {
  if (!EQUIVALENT_OPENER.test(text)) return text;
  return matchMeasuredAmount(text.replace(EQUIVALENT_OPENER, ''), locale)?.rest ?? text;
}

/** Matches a count, which multiplies a following pack size: `2`, `2x`, `x2`, `2 x 500 g`. */
function matchCount(text: string, locale: string): AmountMatch | null {
  const countText = text.replace(PREFIXED_COUNT, '$1× ').trim();
  const count = matchNumber(countText, locale);
  if (!count) return null;
  const hasSign = MULTIPLICATION_SIGN.test(count.rest);
  const rest = count.rest.replace(MULTIPLICATION_SIGN, '').trim();
  const isSeparated = /^$|^ ?[×*]|^x?(?: |$)/i.test(count.rest);

  const packSize = matchMeasuredAmount(rest.replace(/^\(/, ''), locale);
  if (packSize && (hasSign || isSeparated)) {
    if (!count.amount.ok) return { ...packSize, amount: count.amount };
    const unit = packSize.amount.ok ? packSize.amount.unit : null;
    return { ...packSize, amount: scaleAmount(packSize.amount, count.amount.quantity, unit) };
  }
  if (!isSeparated) return null;
  const name = removeContainer(rest, count.amount.ok && count.amount.quantity <= 1);
  return { amount: count.amount, rest: name, isBareNumber: !hasSign && name === rest };
}

function validateAmount(amount: AmountResult, locale: string): AmountResult {
  if (!amount.ok) return amount;
  const result = validateQuantity(roundQuantity(amount.quantity), locale);
  return result.ok ? { ...result, unit: amount.unit } : result;
}

/** Matches the amount at the start of `text`, whose whitespace must be single spaces. */
export function matchAmount(text: string, locale: string): AmountMatch | null {
  const measuredAmount = matchMeasuredAmount(text, locale);
  if (measuredAmount?.amount.ok && matchMeasuredAmount(measuredAmount.rest, locale)) {
    const reason = 'Give the quantity in one unit';
    return { ...measuredAmount, amount: { ok: false, reason } };
  }
  const match = measuredAmount
    ? { ...measuredAmount, rest: removeEquivalentAmount(measuredAmount.rest, locale) }
    : matchCount(text, locale);
  return match && { ...match, amount: validateAmount(match.amount, locale) };
}
