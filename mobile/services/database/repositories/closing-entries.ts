import { createId } from '@/services/database/create-id';
import type { Transaction } from '@/services/database/database';
import { getNextPosition } from '@/services/database/repositories/item-sql';
import { getCurrentPrices } from '@/services/database/repositories/prices';
import { resolveItems, setPackageQuantity } from '@/services/database/repositories/products';
import type { StoredTripItem } from '@/services/database/repositories/trip-item-rows';
import type { KnownPrice, Price, TripItem, Unit } from '@/types/domain';

/**
 * An item bought, with the quantity paid for. `unit` defaults to that of the trip's row.
 * An `id` that the trip lacks adds the product called `name`.
 */
export type ClosingEntry = {
  id: string;
  quantity: number;
  typedPrice: Price | null;
  unit?: Unit;
  name?: string;
  /** A pack size to store with the product of the trip's row. */
  newPackageQuantity?: number;
};

export type BoughtItem = StoredTripItem & { estimatedPrice: KnownPrice | null };

/** Applies `entries` to `tripItems`. A row that is new or changes its unit has no estimated price. */
export async function resolveEntries(
  transaction: Transaction,
  tripItems: TripItem[],
  entries: ClosingEntry[],
): Promise<BoughtItem[]> {
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  const keptItems = tripItems.flatMap((item) => {
    const entry = entriesById.get(item.id);
    if (!entry) return [];
    const { quantity, typedPrice, unit = item.unit } = entry;
    const estimatedPrice = unit === item.unit ? item.estimatedPrice : null;
    return { ...item, quantity, unit, typedPrice, estimatedPrice };
  });
  for (const { id, productId, unit } of keptItems) {
    const packageQuantity = entriesById.get(id)?.newPackageQuantity;
    if (packageQuantity)
      await setPackageQuantity(transaction, { productId, unit, packageQuantity });
  }

  const tripItemIds = new Set(tripItems.map((item) => item.id));
  const newEntries = entries.filter((entry) => !tripItemIds.has(entry.id));
  if (newEntries.length === 0) return keptItems;
  const resolvedItems = await resolveItems(
    transaction,
    newEntries.map(({ name = '', quantity, unit = 'unit' }) => ({ name, quantity, unit })),
  );
  const firstPosition = getNextPosition(tripItems);
  const newItems = resolvedItems.map((item, index): BoughtItem => ({
    ...item,
    id: createId(transaction.now),
    position: firstPosition + index,
    sources: [{ kind: 'adhoc', refId: null, name: null, quantity: item.quantity }],
    checked: true,
    isQuantityEdited: true,
    typedPrice: newEntries[index]?.typedPrice ?? null,
    estimatedPrice: null,
  }));
  return [...keptItems, ...newItems];
}

/** Gives the `items` without an estimated price their current price, if they have one. */
export async function fillCurrentPrices(
  transaction: Transaction,
  items: BoughtItem[],
): Promise<BoughtItem[]> {
  const productIds = items.flatMap((item) => (item.estimatedPrice ? [] : item.productId));
  const prices = await getCurrentPrices(transaction, productIds);
  return items.map((item) => ({
    ...item,
    estimatedPrice: item.estimatedPrice ?? prices.get(item.productId)?.[item.unit] ?? null,
  }));
}
