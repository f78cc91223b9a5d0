import { getNameKey, getSearchKey } from '@/lib/names';
import { findSameProduct, type SearchCandidate } from '@/lib/product-search';

type NamedCandidate = SearchCandidate & { name: string };

/** A singular and its plural share at least this many leading characters. */
export const SHARED_PREFIX_LENGTH = 2;

const WORD_TAIL = new RegExp(`([^ ]{${SHARED_PREFIX_LENGTH}})[^ ]+`, 'g');

/** The prefix of each word, which is much cheaper to compute than its stem. */
function getBucketKey(searchKey: string): string {
  return searchKey.replace(WORD_TAIL, '$1');
}

/** The candidate called exactly `name`, else the one that differs only in accents or plural. */
export function findNamedProduct<T extends NamedCandidate>(
  candidates: readonly T[],
  name: string,
): T | null {
  const searchKey = getSearchKey(name);
  const exactMatch = candidates.find(
    (candidate) =>
      candidate.searchKey === searchKey &&
      (candidate.name === name || getNameKey(candidate.name) === getNameKey(name)),
  );
  return exactMatch ?? findSameProduct(candidates, name);
}

/**
 * Replaces each of `names` with the name of the product that it means. A name without a product
 * becomes a candidate for the later ones, so that one call never yields a singular and its plural.
 */
export function matchProductNames(
  candidates: readonly NamedCandidate[],
  names: readonly string[],
): string[] {
  const bucketsByKey = new Map<string, NamedCandidate[]>();
  function getBucket(searchKey: string): NamedCandidate[] {
    const bucketKey = getBucketKey(searchKey);
    const bucket = bucketsByKey.get(bucketKey) ?? [];
    bucketsByKey.set(bucketKey, bucket);
    return bucket;
  }
  for (const candidate of candidates) getBucket(candidate.searchKey).push(candidate);

  return names.map((name) => {
    const searchKey = getSearchKey(name);
    const bucket = getBucket(searchKey);
    const product = findNamedProduct(bucket, name);
    if (!product) bucket.push({ name, searchKey, purchaseCount: 0 });
    return product?.name ?? name;
  });
}
