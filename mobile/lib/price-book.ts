import partition from 'lodash/partition';

import { searchProducts } from '@/lib/product-search';
import type { Category, Unit } from '@/types/domain';

/** A product with its price in the unit last bought. The price fields are null if it has none. */
export type PriceBookEntry = {
  id: string;
  name: string;
  searchKey: string;
  category: Category;
  unit: Unit | null;
  cents: number | null;
  perQuantity: number | null;
  isInferred: 0 | 1 | null;
  lastObservedAt: number | null;
  changePct: number | null;
  changeSince: number | null;
};

export const PRICE_BOOK_ORDERS = ['name', 'rise', 'fall'] as const;
export type PriceBookOrder = (typeof PRICE_BOOK_ORDERS)[number];

/** The `entries` that match `queryText`, best match first. A blank `queryText` matches all. */
export function searchPriceBook(entries: PriceBookEntry[], queryText: string): PriceBookEntry[] {
  if (queryText.trim() === '') return entries;
  // An equal `purchaseCount` keeps the order of `entries` within a match quality.
  const candidates = entries.map((entry) => ({
    entry,
    searchKey: entry.searchKey,
    purchaseCount: 0,
  }));
  return searchProducts(candidates, queryText, entries.length).map(({ entry }) => entry);
}

/** Moves the changes in the direction of `order` to the front, largest first. */
export function sortPriceBook(entries: PriceBookEntry[], order: PriceBookOrder): PriceBookEntry[] {
  if (order === 'name') return entries;
  const sign = order === 'rise' ? 1 : -1;
  const getMagnitude = (entry: PriceBookEntry): number => sign * (entry.changePct ?? 0);
  const [changedEntries, otherEntries] = partition(entries, (entry) => getMagnitude(entry) > 0);
  return [...changedEntries.sort((a, b) => getMagnitude(b) - getMagnitude(a)), ...otherEntries];
}
