import { getSearchKey } from '@/lib/names';
import { COMPOUND_KEYWORDS, KEYWORDS, type KeywordGroup } from '@/lib/receipt/keywords';
import type { LineKind } from '@/lib/receipt/types';

type KeywordMatch = { group: KeywordGroup; startIndex: number; endIndex: number };

export const SUM_KINDS: LineKind[] = ['subtotal', 'total', 'amountDue'];

const MAX_KEYWORD_WORD_COUNT = 3;
const NUMBERED_HEADING = /^\d{2}-\p{Lu}{3,}$/u;
const DECORATED_HEADING = /^[*=#>-]{2}|[*=#.-]{3}$/;
const TAX_TABLE_ROW = /% +\d/;
const UNIT_WORD = /^(?:.|kg|lbs?|oz|ml|ea|each|per|st|stk|wt)$/;
/** A lone letter, or a row of asterisks that OCR read as letters. */
const NOISE_WORD = /^(?:.|x+)$/;
const TOTAL_GROUPS: KeywordGroup[] = ['total', 'amountDue', 'filler', 'inclusive'];
const TAX_GROUPS: KeywordGroup[] = ['salesTax', 'vat'];
/** Groups that decide a label's kind wherever they occur in it, in order of precedence. */
const CHARGE_GROUPS = ['void', 'deposit', 'rounding', 'discount', 'fee'] as const;

const GROUPS_BY_KEYWORD = new Map<string, KeywordGroup[]>();
for (const group of Object.keys(KEYWORDS) as KeywordGroup[]) {
  for (const keyword of KEYWORDS[group]) {
    GROUPS_BY_KEYWORD.set(keyword, [...(GROUPS_BY_KEYWORD.get(keyword) ?? []), group]);
  }
}

/** Gives the words of `text` without case and accents, reading a 0 between letters as an o. */
export function splitWords(text: string): string[] {
  const words: string[] =
    getSearchKey(text)
      .replace(/([a-z])0(?=[a-z])/g, '$1o')
      .match(/\p{L}+/gu) ?? [];
  const isLetterSpaced = words.length > 3 && words.every((word) => word.length === 1);
  return isLetterSpaced ? [words.join('')] : words;
}

function findKeywords(words: string[]): KeywordMatch[] {
  const matches: KeywordMatch[] = [];
  words.forEach((word, startIndex) => {
    const lastIndex = Math.min(words.length, startIndex + MAX_KEYWORD_WORD_COUNT);
    for (let endIndex = startIndex + 1; endIndex <= lastIndex; endIndex++) {
      const groups = GROUPS_BY_KEYWORD.get(words.slice(startIndex, endIndex).join(' '));
      groups?.forEach((group) => matches.push({ group, startIndex, endIndex }));
    }
    for (const [pattern, group] of COMPOUND_KEYWORDS) {
      if (pattern.test(word)) matches.push({ group, startIndex, endIndex: startIndex + 1 });
    }
  });
  return matches;
}

export function hasKeyword(words: string[], group: KeywordGroup): boolean {
  return findKeywords(words).some((match) => match.group === group);
}

function classifyKeywords(words: string[], cents: number | null): LineKind {
  const matches = findKeywords(words);
  if (matches.length === 0) return 'text';

  const hasGroup = (...groups: KeywordGroup[]): boolean =>
    matches.some(({ group }) => groups.includes(group));
  const hasOnlyGroups = (...groups: KeywordGroup[]): boolean =>
    words.every(
      (word, index) =>
        NOISE_WORD.test(word) ||
        matches.some(
          ({ group, startIndex, endIndex }) =>
            groups.includes(group) && startIndex <= index && index < endIndex,
        ),
    );
  const isNegative = cents !== null && cents < 0;
  const totalKind = hasGroup('amountDue') ? 'amountDue' : 'total';
  const isTotal = hasGroup('total', 'amountDue');
  const startsWithTotal = matches.some((match) => match.group === 'total' && !match.startIndex);

  if (cents !== null && hasGroup('amountLabel') && hasOnlyGroups('amountLabel')) return 'unlabeled';
  if (hasGroup('subtotal')) return 'subtotal';
  if (cents === null && hasGroup('unpricedNote') && !hasGroup('amountDue')) return 'note';
  if (isTotal && hasOnlyGroups(...TOTAL_GROUPS)) return totalKind;
  if (isTotal && hasGroup('discount', 'savings', 'saved')) return 'discountTotal';
  if (hasGroup('saved')) return 'saving';
  if (hasGroup('savings')) return isNegative ? 'discount' : 'saving';
  if (hasGroup('loyaltyPrice')) return isNegative ? 'discount' : 'loyaltyPrice';
  if (hasGroup('regularPrice') && !isNegative) return 'regularPrice';
  if (hasGroup('note') && !isNegative) return 'note';

  const chargeKind = CHARGE_GROUPS.find((group) => hasGroup(group));
  if (chargeKind) return chargeKind;
  if (cents === null && hasGroup('heading')) {
    if (hasOnlyGroups('heading', ...TOTAL_GROUPS, ...TAX_GROUPS)) return 'heading';
  }
  if (hasGroup('amountDue')) return 'amountDue';
  if (hasGroup(...TAX_GROUPS)) {
    if (!hasGroup('inclusive')) return hasGroup('salesTax') ? 'salesTax' : 'vat';
    return startsWithTotal && !words.includes('includes') ? 'total' : 'note';
  }
  if (hasGroup('tender') && hasOnlyGroups('tender', ...TOTAL_GROUPS)) {
    return startsWithTotal ? 'total' : 'tender';
  }
  return isTotal && cents !== null ? 'possibleTotal' : 'text';
}

/** Classifies a line by its `label`, the `words` of that label and its amount. */
export function classifyLabel(label: string, words: string[], cents: number | null): LineKind {
  const kind = classifyKeywords(words, cents);
  if (kind === 'note' && words.includes('taxable') && label.includes('%')) return 'salesTax';
  if (kind !== 'text') return kind;
  if (NUMBERED_HEADING.test(label)) return cents === null ? 'heading' : 'unlabeled';
  if (cents === null && DECORATED_HEADING.test(label)) return 'heading';
  if (!words.every((word) => UNIT_WORD.test(word))) return 'text';
  return TAX_TABLE_ROW.test(label) && (cents ?? 0) >= 0 ? 'note' : 'unlabeled';
}
