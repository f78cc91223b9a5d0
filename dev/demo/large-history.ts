import type { Transaction } from '@/services/database/database';

import { createCatalog } from './large-catalog';
import { createRandom } from './random';
import { recordTrip } from './record-trip';

const DAY_MS = 86_400_000;
/** 1,000 trips span ten years. */
const DAYS_BETWEEN_TRIPS = 3.65;
const PRICE_CHANGE_PROBABILITY = 0.2;

export type LargeHistorySize = { tripCount: number; productCount: number; itemsPerTrip: number };

export const SMALL_SIZE: LargeHistorySize = { tripCount: 100, productCount: 200, itemsPerTrip: 30 };
export const LARGE_SIZE: LargeHistorySize = {
  tripCount: 1000,
  productCount: 2000,
  itemsPerTrip: 30,
};

/**
 * Closes `tripCount` repeatable trips that end the day before `transaction.now`. Each trip takes the
 * next few products in turn, so that all are bought, then each staple by its `frequency`, and fills
 * up with a bias towards the start of the catalog.
 */
export async function seedLargeHistory(
  transaction: Transaction,
  { tripCount, productCount, itemsPerTrip }: LargeHistorySize,
): Promise<void> {
  if (itemsPerTrip > productCount) {
    throw new RangeError(`itemsPerTrip ${itemsPerTrip} exceeds productCount ${productCount}`);
  }
  const random = createRandom(2027);
  const products = createCatalog(productCount);
  const staples = products.filter((product) => product.frequency > 0);
  const rotationSize = Math.min(itemsPerTrip, Math.ceil(productCount / tripCount));

  for (let tripIndex = 0; tripIndex < tripCount; tripIndex += 1) {
    const indexes = new Set<number>();
    while (indexes.size < rotationSize) {
      indexes.add((tripIndex * rotationSize + indexes.size) % productCount);
    }
    for (const [index, { frequency }] of staples.entries()) {
      if (indexes.size < itemsPerTrip && random() < frequency) indexes.add(index);
    }
    while (indexes.size < itemsPerTrip) indexes.add(Math.floor(random() ** 3 * productCount));

    const lines = [...indexes].flatMap((index) => products[index] ?? []);
    for (const line of lines) {
      if (random() < PRICE_CHANGE_PROBABILITY) {
        line.cents = Math.round(line.cents * (0.95 + random() * 0.105));
      }
    }
    const daysAgo = (tripCount - 1 - tripIndex) * DAYS_BETWEEN_TRIPS + 1;
    const now = transaction.now - Math.round(daysAgo * DAY_MS);
    await recordTrip({ ...transaction, now }, lines);
  }
}
