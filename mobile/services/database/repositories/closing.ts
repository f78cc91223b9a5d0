import keyBy from 'lodash/keyBy';

import { evaluateClosing, type ClosingResult } from '@/lib/closing';
import { RuleError } from '@/lib/rule-error';
import type { Transaction } from '@/services/database/database';
import { insertRows } from '@/services/database/insert-rows';
import { requireOpenTrip } from '@/services/database/repositories/open-trip';
import { recomputeCurrentPrices, type PriceKey } from '@/services/database/repositories/prices';
import { getSettings } from '@/services/database/repositories/settings';
import {
  toTripItemSqlRow,
  type StoredTripItem,
} from '@/services/database/repositories/trip-item-rows';
import type { KnownPrice, Price } from '@/types/domain';

type ReceiptInput = {
  tripId: string;
  receiptCents: number;
  adjustmentCents: number;
  isInferenceAccepted: boolean;
};

export type CloseTripInput = ReceiptInput & {
  /** The items bought, with the quantity paid for. The trip's other items are removed. */
  items: { id: string; quantity: number; typedPrice: Price | null }[];
};

type BoughtItem = StoredTripItem & { estimatedPrice: KnownPrice | null };

/** Deletes the items of `tripId`, and with them its observations. Returns the prices affected. */
async function deleteTripItems(transaction: Transaction, tripId: string): Promise<PriceKey[]> {
  const priceKeys = await transaction.getAll<PriceKey>(
    'SELECT product_id AS productId, unit FROM trip_items WHERE trip_id = ?',
    [tripId],
  );
  await transaction.run('DELETE FROM trip_items WHERE trip_id = ?', [tripId]);
  return priceKeys;
}

/** Applies the closing rule to `input.items`, replacing the trip's items and observations. */
async function saveClosedTrip(
  transaction: Transaction,
  input: ReceiptInput & { closedAt: number; items: BoughtItem[] },
): Promise<ClosingResult> {
  const { tripId, closedAt, items } = input;
  if (items.length === 0) throw new RuleError('A trip needs at least one item to close');
  const { matchToleranceCents } = await getSettings(transaction);
  const result = evaluateClosing({ ...input, toleranceCents: matchToleranceCents });

  const previousPriceKeys = await deleteTripItems(transaction, tripId);
  const itemRows = items.map((item) => ({
    ...toTripItemSqlRow(tripId, { ...item, checked: true }),
    estimated_cents: item.estimatedPrice?.cents ?? null,
    estimated_per_quantity: item.estimatedPrice?.perQuantity ?? null,
    is_estimate_inferred: Number(item.estimatedPrice?.isInferred ?? false),
  }));
  await insertRows(transaction, 'trip_items', itemRows);

  const observationsByItemId = keyBy(result.observations, (observation) => observation.itemId);
  const observationRows = items.flatMap((item) => {
    const observation = observationsByItemId[item.id];
    if (!observation) return [];
    return {
      trip_item_id: item.id,
      product_id: item.productId,
      unit: item.unit,
      cents: observation.price.cents,
      per_quantity: observation.price.perQuantity,
      source: observation.source,
      observed_at: closedAt,
    };
  });
  await insertRows(transaction, 'price_observations', observationRows);

  await transaction.run(
    `UPDATE trips SET status = 'closed', closed_at = ?, receipt_cents = ?, adjustment_cents = ?,
       difference_cents = ?, estimate_cents = ?, estimate_complete = ?, outcome = ?, error_pct = ?,
       priced_error_pct = ?
     WHERE id = ?`,
    [
      closedAt,
      input.receiptCents,
      input.adjustmentCents,
      result.differenceCents,
      result.estimate.cents,
      Number(result.estimate.isComplete),
      result.outcome,
      result.errorPct,
      result.pricedErrorPct,
      tripId,
    ],
  );
  await recomputeCurrentPrices(transaction, [...previousPriceKeys, ...items]);
  return result;
}

export async function closeTrip(
  transaction: Transaction,
  input: CloseTripInput,
): Promise<ClosingResult> {
  const trip = await requireOpenTrip(transaction, input.tripId);
  const entriesById = keyBy(input.items, (entry) => entry.id);
  const items = trip.items.flatMap((item) => {
    const entry = entriesById[item.id];
    return entry ? { ...item, quantity: entry.quantity, typedPrice: entry.typedPrice } : [];
  });
  await transaction.run(
    'UPDATE recipes SET active_servings = NULL, trip_id = NULL WHERE trip_id = ?',
    [trip.id],
  );
  return saveClosedTrip(transaction, { ...input, closedAt: transaction.now, items });
}

export async function deleteClosedTrip(transaction: Transaction, tripId: string): Promise<void> {
  const priceKeys = await deleteTripItems(transaction, tripId);
  await transaction.run('DELETE FROM trips WHERE id = ?', [tripId]);
  await recomputeCurrentPrices(transaction, priceKeys);
}
