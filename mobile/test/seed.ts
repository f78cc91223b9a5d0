import { parseItemEntry } from '@/lib/item-entry';
import type { Database } from '@/services/database/database';
import { closeTrip } from '@/services/database/repositories/closing';
import { createList } from '@/services/database/repositories/lists';
import { getOrCreateOpenTrip } from '@/services/database/repositories/open-trip';
import { getProductsByName } from '@/services/database/repositories/products';
import { addAdHocItems } from '@/services/database/repositories/trip-items';
import type { OpenTrip, PricedProduct } from '@/types/domain';

// Items are written as a shopper types them: '2 kg Potatoes'.
const parseEntries = (entries: string[]) =>
  entries.map((entry) => parseItemEntry(entry, { locale: 'en-US' }));

export function seedList(database: Database, name: string, entries: string[]): Promise<string> {
  return database.write((transaction) =>
    createList(transaction, { name, items: parseEntries(entries) }),
  );
}

export function seedOpenTrip(database: Database, entries: string[]): Promise<OpenTrip> {
  return database.write(async (transaction) => {
    await addAdHocItems(transaction, parseEntries(entries));
    return getOrCreateOpenTrip(transaction);
  });
}

/**
 * Closes a trip at the clock's time and returns its id. `lineTotals` maps each entry to its typed
 * line total in cents, or to null. `receiptCents` defaults to their sum.
 */
export async function seedClosedTrip(
  database: Database,
  lineTotals: Record<string, number | null>,
  receiptCents?: number,
): Promise<string> {
  const trip = await seedOpenTrip(database, Object.keys(lineTotals));
  const totals = Object.values(lineTotals);
  await database.write((transaction) =>
    closeTrip(transaction, {
      tripId: trip.id,
      receiptCents: receiptCents ?? totals.reduce<number>((sum, cents) => sum + (cents ?? 0), 0),
      adjustmentCents: 0,
      isInferenceAccepted: true,
      items: trip.items.map(({ id, quantity }, index) => {
        const cents = totals[index] ?? null;
        return {
          id,
          quantity,
          typedPrice: cents === null ? null : { cents, perQuantity: quantity },
        };
      }),
    }),
  );
  return trip.id;
}

export async function readProduct(database: Database, name: string): Promise<PricedProduct> {
  const products = await database.read((connection) => getProductsByName(connection, [name]));
  const [product] = products.values();
  if (!product) throw new Error(`No product has name ${name}`);
  return product;
}
