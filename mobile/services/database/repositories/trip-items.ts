import { mergeTripItems } from '@/lib/merging';
import { createId } from '@/services/database/create-id';
import type { Transaction } from '@/services/database/database';
import { getNextPosition } from '@/services/database/repositories/item-sql';
import { requireList } from '@/services/database/repositories/lists';
import { getOpenTrip, getOrCreateOpenTrip } from '@/services/database/repositories/open-trip';
import { formatPriceKey } from '@/services/database/repositories/prices';
import { resolveItems, type ResolvedItem } from '@/services/database/repositories/products';
import {
  saveOpenTripItems,
  type StoredTripItem,
} from '@/services/database/repositories/trip-item-rows';
import type { ItemInput, OpenTrip, TripItemSource } from '@/types/domain';

/** Stores `additions`, merging each into the row of `trip` with the same product and unit, if any. */
export async function mergeIntoTrip(
  transaction: Transaction,
  trip: OpenTrip,
  additions: StoredTripItem[],
): Promise<void> {
  const storedItemsByKey = new Map(trip.items.map((item) => [formatPriceKey(item), item]));
  const changedItemsByKey = new Map<string, StoredTripItem>();
  for (const addition of additions) {
    const key = formatPriceKey(addition);
    const existingItem = changedItemsByKey.get(key) ?? storedItemsByKey.get(key);
    changedItemsByKey.set(key, existingItem ? mergeTripItems(existingItem, addition) : addition);
  }
  await saveOpenTripItems(transaction, trip.id, [...changedItemsByKey.values()]);
}

/** Adds `items` from `source` to the open trip, starting one if there is none. */
export async function addSourceToTrip(
  transaction: Transaction,
  source: Omit<TripItemSource, 'quantity'>,
  items: ResolvedItem[],
): Promise<void> {
  const trip = await getOrCreateOpenTrip(transaction);
  const firstPosition = getNextPosition(trip.items);
  const additions = items.map(({ productId, quantity, unit }, index) => ({
    id: createId(transaction.now),
    productId,
    quantity,
    unit,
    position: firstPosition + index,
    sources: [{ ...source, quantity }],
    checked: false,
    isQuantityEdited: false,
    typedPrice: null,
  }));
  await mergeIntoTrip(transaction, trip, additions);
}

export async function addAdHocItems(transaction: Transaction, items: ItemInput[]): Promise<void> {
  const resolvedItems = await resolveItems(transaction, items);
  await addSourceToTrip(transaction, { kind: 'adhoc', refId: null, name: null }, resolvedItems);
}

/** Returns false, changing nothing, if the trip already holds the list and `allowsRepeat` is off. */
export async function addListToTrip(
  transaction: Transaction,
  { listId, allowsRepeat = false }: { listId: string; allowsRepeat?: boolean },
): Promise<boolean> {
  const list = await requireList(transaction, listId);
  const trip = await getOpenTrip(transaction);
  const isRepeat = trip?.items.some((item) => item.sources.some(({ refId }) => refId === listId));
  if (isRepeat && !allowsRepeat) return false;

  await addSourceToTrip(transaction, { kind: 'list', refId: listId, name: list.name }, list.items);
  return true;
}
