import once from 'lodash/once';

import { CATEGORY_KEYWORDS, CATEGORY_MODIFIERS } from '@/constants/category-keywords';
import { getSearchKey } from '@/lib/names';
import { getWordStem } from '@/lib/plurals';
import { CATEGORIES, type Category } from '@/types/domain';

type KeywordIndex = Map<string, Category>;

const MAX_KEYWORD_WORD_COUNT = 4;
const MIN_COMPOUND_HEAD_LENGTH = 4;
const MIN_COMPOUND_PREFIX_LENGTH = 3;
/** The head noun precedes these words: `tuna in oil`, `jus d'orange`, `zumo de naranja`. */
const PREPOSITIONS = new Set('in with for mit de d du au aux con'.split(' '));

function splitWords(text: string): string[] {
  return text.match(/[\p{L}\p{N}]+/gu) ?? [];
}

function getStemKey(words: string[]): string {
  return words.map(getWordStem).join(' ');
}

/** Indexes each keyword by its spelling and its stems. A spelling wins: `pepper` is not `peppers`. */
function buildIndex(table: Partial<Record<Category, string>>): KeywordIndex {
  const entries = CATEGORIES.flatMap((category) =>
    (table[category]?.split(/,\s+/) ?? []).map((keyword) => [keyword, category] as const),
  );
  const stemEntries = entries.map(
    ([keyword, category]) => [getStemKey(keyword.split(' ')), category] as const,
  );
  return new Map([...stemEntries, ...entries]);
}

const getKeywordIndex = once(() => buildIndex(CATEGORY_KEYWORDS));
const getModifierIndex = once(() => buildIndex(CATEGORY_MODIFIERS));

function lookUpPhrase(index: KeywordIndex, words: string[]): Category | undefined {
  return index.get(words.join(' ')) ?? index.get(getStemKey(words));
}

/** The category of the last keyword in `words`, and of the longest among those that end there. */
function findHeadCategory(words: string[]): Category | undefined {
  for (let end = words.length; end > 0; end -= 1) {
    const firstStart = Math.max(0, end - MAX_KEYWORD_WORD_COUNT);
    for (let start = firstStart; start < end; start += 1) {
      const category = lookUpPhrase(getKeywordIndex(), words.slice(start, end));
      if (category) return category;
    }
  }
  return undefined;
}

/** The category of the longest keyword that ends a compound `word`: `Orangensaft`, `gooseberry`. */
function findCompoundCategory(word: string): Category | undefined {
  const lastStart = word.length - MIN_COMPOUND_HEAD_LENGTH;
  for (let start = MIN_COMPOUND_PREFIX_LENGTH; start <= lastStart; start += 1) {
    const category = lookUpPhrase(getKeywordIndex(), [word.slice(start)]);
    if (category) return category;
  }
  return undefined;
}

function findModifierCategory(words: string[]): Category | undefined {
  return words
    .filter((word, index) => !(words[index - 1] === 'hot' && getWordStem(word) === 'dog'))
    .map((word) => lookUpPhrase(getModifierIndex(), [word]))
    .find(Boolean);
}

/** The aisle that the bundled keywords give for the product `name`, else `other`. */
export function categorizeProduct(name: string): Category {
  const key = getSearchKey(name);
  const words = splitWords(key);
  const clauseWords = splitWords(key.replace(/[,(].*/, ''));
  const prepositionIndex = clauseWords.findIndex((word) => PREPOSITIONS.has(word));
  const headWords = prepositionIndex < 0 ? clauseWords : clauseWords.slice(0, prepositionIndex);
  return (
    lookUpPhrase(getKeywordIndex(), words) ??
    findModifierCategory(words) ??
    findHeadCategory(headWords) ??
    findHeadCategory(words) ??
    headWords.map(findCompoundCategory).findLast(Boolean) ??
    'other'
  );
}
