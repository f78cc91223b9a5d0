import { getNameWords } from '@/lib/receipt/name-words';
import {
  compareWords,
  getConsonants,
  MIN_COMPOUND_PART_LENGTH,
} from '@/lib/receipt/word-similarity';

export type NamedProduct = { id: string; name: string };

export type IndexedProduct = { id: string; words: string[]; isOnTrip: boolean };

export type ProductIndex = {
  /** Gives the similarity of `printedWord` to each word of a product name that resembles it. */
  findSimilarWords: (printedWord: string) => Map<string, number>;
  productsByWord: Map<string, IndexedProduct[]>;
};

function appendValue<Value>(map: Map<string, Value[]>, key: string, value: Value): void {
  const values = map.get(key);
  if (values) values.push(value);
  else map.set(key, [value]);
}

/** Truncation and dropped vowels both keep a word's first two consonants. */
function getBucketKey(word: string): string {
  return getConsonants(word).slice(0, 2);
}

/** Indexes products by their words, so that a printed word is compared with only a few. */
export function indexProducts(
  tripProducts: NamedProduct[],
  otherProducts: NamedProduct[],
): ProductIndex {
  const productsByWord = new Map<string, IndexedProduct[]>();
  const wordsByBucket = new Map<string, string[]>();
  const tripWordsByInitial = new Map<string, string[]>();
  const indexedIds = new Set<string>();

  [...tripProducts, ...otherProducts].forEach(({ id, name }, index) => {
    if (indexedIds.has(id)) return;
    indexedIds.add(id);
    const product = { id, words: getNameWords(name), isOnTrip: index < tripProducts.length };
    for (const word of product.words) {
      const products = productsByWord.get(word);
      if (products) {
        products.push(product);
        continue;
      }
      productsByWord.set(word, [product]);
      appendValue(wordsByBucket, getBucketKey(word), word);
      if (product.isOnTrip) appendValue(tripWordsByInitial, word.charAt(0), word);
    }
  });

  const listCandidates = (printedWord: string): string[] => {
    const candidates = [
      ...(wordsByBucket.get(getBucketKey(printedWord)) ?? []),
      ...(tripWordsByInitial.get(printedWord.charAt(0)) ?? []),
    ];
    for (let index = MIN_COMPOUND_PART_LENGTH; index < printedWord.length; index++) {
      const suffix = printedWord.slice(index);
      if (productsByWord.has(suffix)) candidates.push(suffix);
    }
    return candidates;
  };

  const cache = new Map<string, Map<string, number>>();
  const findSimilarWords = (printedWord: string): Map<string, number> => {
    const cachedWords = cache.get(printedWord);
    if (cachedWords) return cachedWords;

    const similarWords = new Map<string, number>();
    for (const word of listCandidates(printedWord)) {
      const similarity = compareWords(printedWord, word);
      if (similarity > 0) similarWords.set(word, similarity);
    }
    cache.set(printedWord, similarWords);
    return similarWords;
  };
  return { findSimilarWords, productsByWord };
}
