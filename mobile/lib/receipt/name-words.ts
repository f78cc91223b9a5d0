import { getSearchKey } from '@/lib/names';

/** A size or a pack count, such as "500g", "2 x 1,5 L" or "12 pk". */
const SIZE_PATTERN =
  /(?<![\p{L}\d])(?:\d{1,3} ?x ?)?\d{1,5}(?:[.,]\d{1,3})? ?(?:k?gr?|[mcd]?l|ltr?|lbs?|(?:fl )?oz|gal|pk|pack|ct|pcs?|stk?|szt|uds?|s)(?![\p{L}\d])\.?/giu;

const ITEM_CODE = /\d{5,}/g;
const PROMOTION_MARK = /\((?:sale|promo|aktion|offer)\)/gi;
/** Articles, prepositions and conjunctions, which a till prints or drops at will. */
const STOP_WORDS = new Set(
  'of the and with in mit und de du des la le les au aux et el con en di da al van met med och og'.split(
    ' ',
  ),
);

/** Removes item codes and promotion marks, and reads a 0 among letters as an O. */
export function cleanPrintedName(printedName: string): string {
  return printedName
    .replace(ITEM_CODE, ' ')
    .replace(PROMOTION_MARK, ' ')
    .replace(/(\p{L})0(?=\p{L})|(\p{L}{3})0(?![\d\p{L}%.,])/gu, '$1$2O');
}

/**
 * The key under which a printed name is remembered. It ignores case, accents, spacing, punctuation
 * and item codes, but keeps sizes. It is empty for a name that identifies nothing.
 */
export function getPrintedNameKey(printedName: string): string {
  const key = getSearchKey(cleanPrintedName(printedName)).replace(/[^\p{L}\p{N}]/gu, '');
  return key === '' ? printedName.replace(/\D/g, '') : key;
}

/** Gives the words that say what `name` is. "ü", "ue" and "u" are one letter, as are the like. */
export function getNameWords(name: string): string[] {
  const searchKey = getSearchKey(name);
  const text = /\d/.test(searchKey) ? searchKey.replace(SIZE_PATTERN, ' ') : searchKey;
  const words = text.replace(/([aou])e|(a)a|['’]/g, '$1$2').match(/\p{L}{2,}/gu) ?? [];
  return words.filter((word) => !STOP_WORDS.has(word));
}

/** Like `getNameWords`, for a printed name, whose words may run together as in "CocaCola". */
export function getPrintedWords(printedName: string): string[] {
  return getNameWords(cleanPrintedName(printedName.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')));
}
