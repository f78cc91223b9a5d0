import { getNameKey, getSearchKey } from '@/lib/names';
import { getWordStem } from '@/lib/plurals';
import { findSameProduct, type SearchCandidate } from '@/lib/product-search';

type NamedCandidate = SearchCandidate & { name: string };

function getStemKey(searchKey: string): string {
  return searchKey.split(' ').map(getWordStem).join(' ');
}

/** The candidate called exactly `name`, else the one that differs only in accents or plural. */
export function findNamedProduct<T extends NamedCandidate>(
  candidates: readonly T[],
  name: string,
): T | null {
  const nameKey = getNameKey(name);
  const exactMatch = candidates.find((candidate) => getNameKey(candidate.name) === nameKey);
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
  const candidatesByStemKey = new Map<string, NamedCandidate[]>();
  function getBucket(searchKey: string): NamedCandidate[] {
    const stemKey = getStemKey(searchKey);
    const bucket = candidatesByStemKey.get(stemKey) ?? [];
    candidatesByStemKey.set(stemKey, bucket);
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
