import { getPurchaseQuantity } from '@/lib/estimate';
import { sumSourceQuantities } from '@/lib/merging';
import { roundQuantity } from '@/lib/quantity';
import { RuleError } from '@/lib/rule-error';
import type { Amount } from '@/lib/unit-rewrite';
import type { Transaction } from '@/services/database/database';
import { getOpenTrip, requireOpenTrip } from '@/services/database/repositories/open-trip';
import {
  getProducts,
  restoreItemProduct,
  setPackageQuantity,
  setProductCategory,
} from '@/services/database/repositories/products';
import { saveOpenTripItems } from '@/services/database/repositories/trip-item-rows';
import { mergeIntoTrip } from '@/services/database/repositories/trip-items';
import type { Category, OpenTrip, Price, TripItem } from '@/types/domain';

type DeletedTripItem = { tripId: string; item: TripItem };

export type ShelfPrice = {
  typedPrice: Price | null;
  purchaseQuantity: number;
  packageQuantity: number | null;
};

async function requireOpenTripItem(
  transaction: Transaction,
  itemId: string,
): Promise<{ trip: OpenTrip; item: TripItem }> {
  const trip = await getOpenTrip(transaction);
  const item = trip?.items.find(({ id }) => id === itemId);
  if (!trip || !item) throw new RuleError('This item is no longer in your trip');
  return { trip, item };
}

/** Marks the quantity as edited only if `purchaseQuantity` differs from what `item` already gives. */
function applyPurchaseQuantity(item: TripItem, purchaseQuantity: number): TripItem {
  if (purchaseQuantity === getPurchaseQuantity(item)) return item;
  return { ...item, quantity: purchaseQuantity, isQuantityEdited: true };
}

export async function setTripItemChecked(
  transaction: Transaction,
  { itemId, checked }: { itemId: string; checked: boolean },
): Promise<void> {
  await transaction.run(
    `UPDATE trip_items SET checked = ?
     WHERE id = ? AND trip_id = (SELECT id FROM trips WHERE status = 'open')`,
    [Number(checked), itemId],
  );
}

export async function setShelfPrice(
  transaction: Transaction,
  { itemId, typedPrice, purchaseQuantity, packageQuantity }: ShelfPrice & { itemId: string },
): Promise<void> {
  const { trip, item } = await requireOpenTripItem(transaction, itemId);
  const pricedItem = { ...item, typedPrice, packageQuantity };
  await setPackageQuantity(transaction, pricedItem);
  await saveOpenTripItems(transaction, trip.id, [
    applyPurchaseQuantity(pricedItem, purchaseQuantity),
  ]);
}

/** Returns the input of `restoreTripItem`. */
export async function deleteTripItem(
  transaction: Transaction,
  itemId: string,
): Promise<DeletedTripItem> {
  const { trip, item } = await requireOpenTripItem(transaction, itemId);
  await transaction.run('DELETE FROM trip_items WHERE id = ?', [itemId]);
  return { tripId: trip.id, item };
}

/** Undoes `deleteTripItem`: `item` returns with its quantity, position, check and typed price. */
export async function restoreTripItem(
  transaction: Transaction,
  { tripId, item }: DeletedTripItem,
): Promise<void> {
  const trip = await requireOpenTrip(transaction, tripId);
  await restoreItemProduct(transaction, item);
  await mergeIntoTrip(transaction, trip, [item]);
}

/** Merges the row into the trip's row in `unit`, if any, and drops its typed price. */
async function changeTripItemUnit(
  transaction: Transaction,
  { trip, item }: { trip: OpenTrip; item: TripItem },
  { quantity, unit }: Amount,
): Promise<void> {
  await transaction.run('DELETE FROM trip_items WHERE id = ?', [item.id]);
  const [product] = await getProducts(transaction, [item.productId]);
  const sourceTotal = sumSourceQuantities(item);
  const changedItem = {
    ...item,
    quantity,
    unit,
    typedPrice: null,
    // A quantity restated in a unit that is sold in packs must still round up to them.
    isQuantityEdited: product?.packageQuantities[unit] === undefined,
    // Source quantities are in the row's unit, so each keeps its share of the new quantity.
    sources: item.sources.map((source) => ({
      ...source,
      quantity: sourceTotal > 0 ? roundQuantity((quantity * source.quantity) / sourceTotal) : 0,
    })),
  };
  await mergeIntoTrip(transaction, trip, [changedItem]);
}

export async function updateTripItem(
  transaction: Transaction,
  { itemId, category, ...amount }: Amount & { itemId: string; category: Category },
): Promise<void> {
  const { trip, item } = await requireOpenTripItem(transaction, itemId);
  await setProductCategory(transaction, { productId: item.productId, category });
  if (amount.unit === item.unit) {
    await saveOpenTripItems(transaction, trip.id, [applyPurchaseQuantity(item, amount.quantity)]);
  } else {
    await changeTripItemUnit(transaction, { trip, item }, amount);
  }
}
