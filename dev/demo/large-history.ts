import type { Transaction } from '@/services/database/database';

import { DEMO_PRODUCTS } from './demo-products';
import { createRandom } from './random';
import { recordTrip, type PaidLine } from './record-trip';

const DAY_MS = 86_400_000;
const DAYS_BETWEEN_TRIPS = 3;
const PRICE_CHANGE_PROBABILITY = 0.2;

export type LargeHistorySize = { tripCount: number; productCount: number; itemsPerTrip: number };

function createProducts(productCount: number): PaidLine[] {
  const roundCount = Math.ceil(productCount / DEMO_PRODUCTS.length);
  return Array.from({ length: roundCount }, (_, roundIndex) =>
    DEMO_PRODUCTS.map(({ name, quantity, unit, cents }) => ({
      name: `${name} no. ${roundIndex + 1}`,
      quantity,
      unit,
      cents: cents + roundIndex * 7,
    })),
  )
    .flat()
    .slice(0, productCount);
}

/**
 * Closes `tripCount` repeatable trips that end the day before `transaction.now`. Each trip takes the
 * next few products in turn, so that all are bought, and fills up with a bias towards staples.
 */
export async function seedLargeHistory(
  transaction: Transaction,
  { tripCount, productCount, itemsPerTrip }: LargeHistorySize,
): Promise<void> {
  if (itemsPerTrip > productCount) {
    throw new RangeError(`itemsPerTrip ${itemsPerTrip} exceeds productCount ${productCount}`);
  }
  const random = createRandom(2027);
  const products = createProducts(productCount);
  const rotationSize = Math.min(itemsPerTrip, Math.ceil(productCount / tripCount));

  for (let tripIndex = 0; tripIndex < tripCount; tripIndex += 1) {
    const indexes = new Set<number>();
    while (indexes.size < rotationSize) {
      indexes.add((tripIndex * rotationSize + indexes.size) % productCount);
    }
    while (indexes.size < itemsPerTrip) indexes.add(Math.floor(random() ** 3 * productCount));

    const lines = [...indexes].flatMap((index) => products[index] ?? []);
    for (const line of lines) {
      if (random() < PRICE_CHANGE_PROBABILITY) {
        line.cents = Math.round(line.cents * (0.95 + random() * 0.11));
      }
    }
    const daysAgo = (tripCount - 1 - tripIndex) * DAYS_BETWEEN_TRIPS + 1;
    await recordTrip({ ...transaction, now: transaction.now - daysAgo * DAY_MS }, lines);
  }
}
