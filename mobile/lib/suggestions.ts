import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import orderBy from 'lodash/orderBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';

import { MAX_QUANTITY } from '@/constants/limits';
import { roundQuantity } from '@/lib/quantity';
import type { Amount } from '@/lib/unit-rewrite';

export const SUGGESTION_WINDOW_SIZE = 5;
export const MIN_SUGGESTION_TRIP_COUNT = 3;

type Purchase = Amount & { tripId: string; productId: string; name: string };

/** After a merge, a closed trip can hold one product twice in one unit. */
function sumByTrip<T extends Purchase>(purchases: T[]): T[] {
  return uniqBy(purchases, 'tripId').map((purchase) => {
    const tripPurchases = purchases.filter(({ tripId }) => tripId === purchase.tripId);
    const quantity = roundQuantity(sumBy(tripPurchases, 'quantity'));
    return { ...purchase, quantity: Math.min(quantity, MAX_QUANTITY) };
  });
}

/** The purchase with the lower median quantity among those in the most frequent unit. */
function findUsualPurchase<T extends Purchase>(purchases: T[]): T | undefined {
  const purchasesInUnit =
    maxBy(Object.values(groupBy(purchases, 'unit')).map(sumByTrip), 'length') ?? [];
  return sortBy(purchasesInUnit, 'quantity')[Math.floor((purchasesInUnit.length - 1) / 2)];
}

/**
 * The usual purchase of each product that is in at least `MIN_SUGGESTION_TRIP_COUNT` trips, the
 * most frequent first. `purchases` are newest first, so a tie between units goes to the newest.
 */
export function findHabitualPurchases<T extends Purchase>(
  purchases: T[],
): (T & { tripCount: number })[] {
  const habitualPurchases = Object.values(groupBy(purchases, 'productId')).flatMap((group) => {
    const tripCount = uniqBy(group, 'tripId').length;
    const purchase = tripCount >= MIN_SUGGESTION_TRIP_COUNT && findUsualPurchase(group);
    return purchase ? [{ ...purchase, tripCount }] : [];
  });
  return orderBy(
    habitualPurchases,
    ['tripCount', (purchase) => purchase.name.toLowerCase()],
    ['desc', 'asc'],
  );
}
