import { getSearchKey } from '@/lib/names';
import { getWordStem } from '@/lib/plurals';

/** `searchKey` is `getSearchKey` of the product's name. */
export type SearchCandidate = { searchKey: string; purchaseCount: number };

/** Indexes into a name, `end` exclusive. */
export type TextRange = { start: number; end: number };

type QueryWord = { text: string; stem: string; root: string };
type Query = { key: string; words: QueryWord[] };

/** Match qualities, best first. */
const RANK = { exact: 0, plural: 1, prefix: 2, wordPrefix: 3, allWords: 4, substring: 5, typo: 6 };

const WORD_SEPARATORS = " -/('";
const MIN_TYPO_QUERY_LENGTH = 4;
const MAX_PLURAL_SUFFIX_LENGTH = 2;
const DEFAULT_RESULT_LIMIT = 8;

function parseQuery(queryText: string): Query {
  const key = getSearchKey(queryText);
  const words = key.split(' ').map((text) => {
    const stem = getWordStem(text);
    // `root` is the prefix that the singular and the plural have in common.
    return { text, stem, root: stem.replace(/(..)(?:i|fe?)$/, '$1') };
  });
  return { key, words };
}

function isWordStart(key: string, index: number): boolean {
  return index === 0 || WORD_SEPARATORS.includes(key.charAt(index - 1));
}

function findWordPrefix(key: string, prefix: string): number {
  let index = key.indexOf(prefix);
  while (index > 0 && !isWordStart(key, index)) index = key.indexOf(prefix, index + 1);
  return index;
}

function findWordEnd(key: string, index: number): number {
  const spaceIndex = key.indexOf(' ', index);
  return spaceIndex < 0 ? key.length : spaceIndex;
}

/** Finds `word` in `key` as the prefix of a word, or as a whole word in its other number. */
function findQueryWord(key: string, word: QueryWord): TextRange | null {
  const start = findWordPrefix(key, word.root);
  if (start < 0) return null;
  const prefixStart = findWordPrefix(key, word.text);
  if (prefixStart >= 0) return { start: prefixStart, end: prefixStart + word.text.length };
  const end = findWordEnd(key, start);
  return getWordStem(key.slice(start, end)) === word.stem ? { start, end } : null;
}

function hasSameStems(key: string, { key: queryKey, words }: Query): boolean {
  const maxLengthDifference = words.length * MAX_PLURAL_SUFFIX_LENGTH;
  if (Math.abs(key.length - queryKey.length) > maxLengthDifference) return false;
  const keyWords = key.split(' ');
  return (
    keyWords.length === words.length &&
    words.every(({ root, stem }, index) => {
      const keyWord = keyWords[index] ?? '';
      return keyWord.startsWith(root) && getWordStem(keyWord) === stem;
    })
  );
}

/**
 * The end of the text at `start` of `key` that is at most one substitution, insertion, deletion or
 * transposition away from `queryKey`, or -1.
 */
function findTypoEnd(key: string, start: number, queryKey: string): number {
  let offset = 0;
  while (offset < queryKey.length && key[start + offset] === queryKey[offset]) offset += 1;
  const index = start + offset;
  const end = start + queryKey.length;
  const isTransposed = key[index] === queryKey[offset + 1] && key[index + 1] === queryKey[offset];
  if (isTransposed && key.startsWith(queryKey.slice(offset + 2), index + 2)) return end;

  const tail = queryKey.slice(offset + 1);
  if (key.startsWith(tail, index + 1)) return Math.min(end, key.length);
  if (key.startsWith(tail, index)) return end - 1;
  return key.startsWith(queryKey.slice(offset), index + 1) ? end + 1 : -1;
}

function findTypoRange(key: string, queryKey: string): TextRange | null {
  if (queryKey.length < MIN_TYPO_QUERY_LENGTH) return null;
  let start = 0;
  do {
    // One edit moves the query's first or second character by at most one position.
    const first = key[start];
    const second = key[start + 1];
    const isPlausible =
      first === queryKey[0] ||
      first === queryKey[1] ||
      second === queryKey[0] ||
      second === queryKey[1];
    const end = isPlausible ? findTypoEnd(key, start, queryKey) : -1;
    if (end >= 0) return { start, end };
    start = key.indexOf(' ', start) + 1;
  } while (start > 0);
  return null;
}

function getMatchRank(key: string, query: Query): number | null {
  const firstRoot = query.words[0]?.root ?? '';
  const rootIndex = key.indexOf(firstRoot);
  if (rootIndex >= 0) {
    if (key === query.key) return RANK.exact;
    if (rootIndex === 0 && hasSameStems(key, query)) return RANK.plural;
    const prefixIndex = findWordPrefix(key, query.key);
    if (prefixIndex >= 0) return prefixIndex === 0 ? RANK.prefix : RANK.wordPrefix;
    const isInflected = firstRoot !== query.key;
    if (isInflected && query.words.every((word) => findQueryWord(key, word))) return RANK.allWords;
    if (key.includes(query.key)) return RANK.substring;
  }
  return findTypoRange(key, query.key) ? RANK.typo : null;
}

/**
 * The first `limit` of the `candidates` that match `queryText`: by match quality, then by
 * `purchaseCount`, then in their given order. A blank query matches nothing.
 */
export function searchProducts<T extends SearchCandidate>(
  candidates: readonly T[],
  queryText: string,
  limit = DEFAULT_RESULT_LIMIT,
): T[] {
  const query = parseQuery(queryText);
  if (query.key === '') return [];

  const matchesByRank = Object.values(RANK).map((): T[] => []);
  for (const candidate of candidates) {
    const rank = getMatchRank(candidate.searchKey, query);
    if (rank !== null) matchesByRank[rank]?.push(candidate);
  }

  let results: T[] = [];
  for (const matches of matchesByRank) {
    if (results.length >= limit) break;
    results = results.concat(matches.sort((a, b) => b.purchaseCount - a.purchaseCount));
  }
  return results.slice(0, limit);
}

/** True if `queryText` names the candidate apart from case, accents and plural. Typos do not count. */
export function isSameProduct(
  { searchKey }: Pick<SearchCandidate, 'searchKey'>,
  queryText: string,
): boolean {
  return hasSameStems(searchKey, parseQuery(queryText));
}

/** The best of the `candidates` for which `isSameProduct` holds, or null. */
export function findSameProduct<T extends SearchCandidate>(
  candidates: readonly T[],
  queryText: string,
): T | null {
  const [bestMatch] = searchProducts(candidates, queryText, 1);
  return bestMatch && isSameProduct(bestMatch, queryText) ? bestMatch : null;
}

function findKeyRange(key: string, query: Query): TextRange | null {
  const prefixIndex = findWordPrefix(key, query.key);
  const start = prefixIndex >= 0 ? prefixIndex : key.indexOf(query.key);
  if (start >= 0) return { start, end: start + query.key.length };

  const wordRanges = query.words.flatMap((word) => findQueryWord(key, word) ?? []);
  if (wordRanges.length < query.words.length) return findTypoRange(key, query.key);
  return {
    start: Math.min(...wordRanges.map((range) => range.start)),
    end: Math.max(...wordRanges.map((range) => range.end)),
  };
}

/** The range of `name` that `queryText` matches, or null. */
export function findHighlightRange(name: string, queryText: string): TextRange | null {
  const query = parseQuery(queryText);
  if (query.key === '') return null;

  // Folding changes lengths (ß gives ss), so each key index records its range in `name`.
  let key = '';
  const sourceRanges: TextRange[] = [];
  for (const { 0: character, index: start } of name.matchAll(/\P{M}\p{M}*/gu)) {
    key +=
      character <= '~' && character.length === 1
        ? character.toLowerCase()
        : getSearchKey(character);
    const end = start + character.length;
    while (sourceRanges.length < key.length) sourceRanges.push({ start, end });
  }

  const keyRange = findKeyRange(key, query);
  const first = keyRange && sourceRanges[keyRange.start];
  const last = keyRange && sourceRanges[keyRange.end - 1];
  return first && last ? { start: first.start, end: last.end } : null;
}
