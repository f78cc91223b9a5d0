import memoize from 'lodash/memoize';

import { getPrintedNameKey, getPrintedWords } from '@/lib/receipt/name-words';
import { isImpliedForm, isProductForm } from '@/lib/receipt/product-forms';
import {
  indexProducts,
  type IndexedProduct,
  type NamedProduct,
  type ProductIndex,
} from '@/lib/receipt/product-index';
import { SIMILARITY } from '@/lib/receipt/word-similarity';

export type MatchCandidates = {
  /** The products of the trip's items. `id` is the product's. */
  tripProducts: NamedProduct[];
  otherProducts: NamedProduct[];
  /** Product ids by `getPrintedNameKey` of the names that the shopper matched before. */
  productIdsByPrintedKey: ReadonlyMap<string, string>;
};

export type LineMatch = { productId: string; isOnTrip: boolean; source: 'stored' | 'fuzzy' };

type PrintedWord = { word: string; similarWords: Map<string, number> };
type ScoredProduct = { product: IndexedProduct; score: number };

const MAX_WORD_COUNT = 12;
const MIN_TRIP_SCORE = 0.62;
const MIN_OTHER_SCORE = 0.72;
const TRIP_BONUS = 0.12;
const MIN_SCORE_MARGIN = 0.06;
/** The share of a score that depends on how many printed words the product explains. */
const COVERAGE_WEIGHT = 0.25;
/** Applied when a till that ran out of room printed only some of the product's words. */
const MISSING_WORD_FACTOR = 0.75;

/** Pairs each word of `product` with a different printed word, in any order. */
function pairWords(printedWords: PrintedWord[], product: IndexedProduct): Map<PrintedWord, number> {
  const pairs = new Map<PrintedWord, number>();
  for (const word of product.words) {
    let bestWord: PrintedWord | undefined;
    let bestSimilarity = 0;
    for (const printedWord of printedWords) {
      const similarity = printedWord.similarWords.get(word) ?? 0;
      if (similarity <= bestSimilarity || pairs.has(printedWord)) continue;
      bestWord = printedWord;
      bestSimilarity = similarity;
    }
    if (bestWord) pairs.set(bestWord, bestSimilarity);
  }
  return pairs;
}

function scoreProduct(printedWords: PrintedWord[], product: IndexedProduct): number {
  const pairs = pairWords(printedWords, product);
  const unpairedWords = printedWords.filter((printedWord) => !pairs.has(printedWord));
  const isOtherForm = unpairedWords.some(
    ({ word }) => isProductForm(word) && !isImpliedForm(word, product.words),
  );
  if (isOtherForm && (pairs.size < 2 || !product.words.some(isProductForm))) return 0;

  const missingCount = product.words.length - pairs.size;
  if (missingCount > 0 && (unpairedWords.length > 0 || pairs.size < 2)) return 0;

  let similaritySum = 0;
  for (const similarity of pairs.values()) similaritySum += similarity;
  const coverage = pairs.size / printedWords.length;
  const coverageFactor = 1 - COVERAGE_WEIGHT * (1 - coverage);
  return (similaritySum / pairs.size) * coverageFactor * MISSING_WORD_FACTOR ** missingCount;
}

/** Gives the products that have all their words, or at least two, among `printedWords`. */
function shortlistProducts(printedWords: PrintedWord[], index: ProductIndex): IndexedProduct[] {
  const hitCounts = new Map<IndexedProduct, number>();
  const shortlist: IndexedProduct[] = [];
  for (const { similarWords } of printedWords) {
    for (const word of similarWords.keys()) {
      for (const product of index.productsByWord.get(word) ?? []) {
        const hitCount = (hitCounts.get(product) ?? 0) + 1;
        hitCounts.set(product, hitCount);
        if (hitCount === Math.min(2, product.words.length)) shortlist.push(product);
      }
    }
  }
  return shortlist;
}

/** Splits a word such as "cornflakes" where the products write it as two, and the reverse. */
function alignSpacing(words: string[], { productsByWord }: ProductIndex): string[] {
  const alignedWords: string[] = [];
  for (const word of words) {
    const joinedWord = `${alignedWords.at(-1)}${word}`;
    const isPair = productsByWord.has(word) && productsByWord.has(alignedWords.at(-1) ?? '');
    if (!isPair && productsByWord.has(joinedWord)) alignedWords.splice(-1, 1, joinedWord);
    else alignedWords.push(word);
  }
  return alignedWords.flatMap((word) => {
    for (let index = 3; !productsByWord.has(word) && index <= word.length - 3; index++) {
      const [first, second] = [word.slice(0, index), word.slice(index)];
      if (productsByWord.get(first)?.some(({ words }) => words.includes(second))) {
        return [first, second];
      }
    }
    return word;
  });
}

/** A printed word that is itself a product's word is no abbreviation: "corn" is not "cornflakes". */
function lookUpWord(word: string, index: ProductIndex): PrintedWord {
  const similarWords = index.findSimilarWords(word);
  if (!similarWords.has(word)) return { word, similarWords };
  const sameWords = [...similarWords].filter(([, value]) => value >= SIMILARITY.inflected);
  return { word, similarWords: new Map(sameWords) };
}

function findFuzzyMatch(printedName: string, index: ProductIndex): LineMatch | null {
  const words = getPrintedWords(printedName).slice(0, MAX_WORD_COUNT);
  const printedWords = alignSpacing(words, index).map((word) => lookUpWord(word, index));
  const [best, secondBest] = shortlistProducts(printedWords, index)
    .flatMap((product): ScoredProduct[] => {
      const score = scoreProduct(printedWords, product);
      if (score < (product.isOnTrip ? MIN_TRIP_SCORE : MIN_OTHER_SCORE)) return [];
      return [{ product, score: product.isOnTrip ? score + TRIP_BONUS : score }];
    })
    .sort((first, second) => second.score - first.score);
  if (!best) return null;

  const { id: productId, isOnTrip } = best.product;

  const isAmbiguous = secondBest && best.score - secondBest.score < MIN_SCORE_MARGIN;
  return isAmbiguous ? null : { productId, isOnTrip, source: 'fuzzy' };
}

/**
 * Gives the product of each of `printedNames`, or null where none is clearly the best.
 * Several names may give one product. A stored name whose product is not a candidate is ignored.
 */
export function matchReceiptLines(
  printedNames: string[],
  { tripProducts, otherProducts, productIdsByPrintedKey }: MatchCandidates,
): (LineMatch | null)[] {
  const tripIds = new Set(tripProducts.map(({ id }) => id));
  const otherIds = new Set(otherProducts.map(({ id }) => id));
  const index = indexProducts(tripProducts, otherProducts);

  const matchName = memoize((printedName: string): LineMatch | null => {
    const key = getPrintedNameKey(printedName);
    const productId = key === '' ? undefined : productIdsByPrintedKey.get(key);
    if (productId !== undefined && (tripIds.has(productId) || otherIds.has(productId))) {
      return { productId, isOnTrip: tripIds.has(productId), source: 'stored' };
    }
    return findFuzzyMatch(printedName, index);
  });
  return printedNames.map((printedName) => matchName(printedName));
}
