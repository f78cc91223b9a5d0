import sumBy from 'lodash/sumBy';

import { getItemTotal } from '@/lib/estimate';
import type { Transaction } from '@/services/database/database';
import { closeTrip } from '@/services/database/repositories/closing';
import { getOrCreateOpenTrip } from '@/services/database/repositories/open-trip';
import { addAdHocItems } from '@/services/database/repositories/trip-items';
import type { Unit } from '@/types/domain';

export type PaidLine = { name: string; quantity: number; unit: Unit; cents: number };

/**
 * Shops and closes a trip of distinct `lines` at `transaction.now`, through the app's closing code.
 * The shopper types only the prices that differ from their estimate, and none if `isTotalOnly`.
 */
export async function recordTrip(
  transaction: Transaction,
  lines: PaidLine[],
  { isTotalOnly = false } = {},
): Promise<void> {
  await addAdHocItems(transaction, lines);
  const trip = await getOrCreateOpenTrip(transaction);
  await closeTrip(transaction, {
    tripId: trip.id,
    receiptCents: sumBy(lines, (line) => line.cents),
    adjustmentCents: 0,
    isInferenceAccepted: true,
    items: trip.items.map((item, index) => {
      const cents = lines[index]?.cents ?? 0;
      const isTyped = !isTotalOnly && cents !== getItemTotal(item);
      const typedPrice = isTyped ? { cents, perQuantity: item.quantity } : null;
      return { id: item.id, quantity: item.quantity, typedPrice };
    }),
  });
}
