import differenceBy from 'lodash/differenceBy';
import keyBy from 'lodash/keyBy';

import { evaluateClosing, type ClosingResult } from '@/lib/closing';
import type { PrintedNameAnswer } from '@/lib/closing-draft';
import { RuleError } from '@/lib/rule-error';
import { createId } from '@/services/database/create-id';
import type { Transaction } from '@/services/database/database';
import { insertRows } from '@/services/database/insert-rows';
import { findDuplicateTripTime, getClosedTrip } from '@/services/database/repositories/closed-trip';
import {
  fillCurrentPrices,
  resolveEntries,
  type BoughtItem,
  type ClosingEntry,
} from '@/services/database/repositories/closing-entries';
import { saveForNextTime } from '@/services/database/repositories/next-time-list';
import { requireOpenTrip } from '@/services/database/repositories/open-trip';
import { recomputeCurrentPrices, type PriceKey } from '@/services/database/repositories/prices';
import { savePrintedNames } from '@/services/database/repositories/receipt-names';
import { getSettings } from '@/services/database/repositories/settings';
import { toTripItemSqlRow } from '@/services/database/repositories/trip-item-rows';

type ClosingFields = {
  receiptCents: number;
  adjustmentCents: number;
  isInferenceAccepted: boolean;
  printedNames?: PrintedNameAnswer[];
  /** The items bought. The trip's other items are removed. */
  items: ClosingEntry[];
};

export type CloseTripInput = ClosingFields & { tripId: string; savesUnboughtItems?: boolean };

type PastReceiptResult =
  { isAdded: true; tripId: string } | { isAdded: false; duplicateClosedAt: number };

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
  input: Omit<ClosingFields, 'items'> & { tripId: string; closedAt: number; items: BoughtItem[] },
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
  await savePrintedNames(transaction, input.printedNames ?? []);
  return result;
}

export async function closeTrip(
  transaction: Transaction,
  input: CloseTripInput,
): Promise<ClosingResult> {
  const trip = await requireOpenTrip(transaction, input.tripId);
  const items = await fillCurrentPrices(
    transaction,
    await resolveEntries(transaction, trip.items, input.items),
  );
  if (input.savesUnboughtItems) {
    await saveForNextTime(transaction, differenceBy(trip.items, items, 'id'));
  }
  await transaction.run(
    'UPDATE recipes SET active_servings = NULL, trip_id = NULL WHERE trip_id = ?',
    [trip.id],
  );
  return saveClosedTrip(transaction, { ...input, closedAt: transaction.now, items });
}

/**
 * Like `closeTrip`, but changes nothing if a past receipt looks like this trip and `allowsDuplicate`
 * is off. Returns the time of that receipt, or null once the trip is closed.
 */
export async function closeTripUnlessDuplicate(
  transaction: Transaction,
  input: CloseTripInput & { allowsDuplicate: boolean },
): Promise<number | null> {
  // Another shopped trip with the same total is an ordinary repeat purchase.
  const duplicateClosedAt = await findDuplicateTripTime(
    transaction,
    { closedAt: transaction.now, receiptCents: input.receiptCents },
    { isPastReceiptOnly: true },
  );
  if (duplicateClosedAt !== null && !input.allowsDuplicate) return duplicateClosedAt;
  await closeTrip(transaction, input);
  return null;
}

function requirePastTime(transaction: Transaction, closedAt: number): void {
  if (closedAt > transaction.now) throw new RuleError("The date can't be in the future");
}

/** Reruns the closing rule on the estimates frozen at close. An added item has no estimate. */
export async function updateClosedTrip(
  transaction: Transaction,
  input: ClosingFields & { tripId: string; closedAt: number },
): Promise<ClosingResult> {
  const trip = await getClosedTrip(transaction, input.tripId);
  if (!trip) throw new RuleError('This trip has been deleted');
  if (input.closedAt !== trip.closedAt) requirePastTime(transaction, input.closedAt);
  const items = await resolveEntries(transaction, trip.items, input.items);
  return saveClosedTrip(transaction, { ...input, items });
}

/**
 * Adds a closed trip without estimates, which therefore records no error.
 * Changes nothing if it looks like a stored trip and `allowsDuplicate` is off.
 */
export async function addPastReceipt(
  transaction: Transaction,
  input: ClosingFields & { closedAt: number; allowsDuplicate?: boolean },
): Promise<PastReceiptResult> {
  const { closedAt } = input;
  requirePastTime(transaction, closedAt);
  const duplicateClosedAt = await findDuplicateTripTime(transaction, input);
  if (duplicateClosedAt !== null && !input.allowsDuplicate)
    return { isAdded: false, duplicateClosedAt };

  const tripId = createId(transaction.now);
  await insertRows(transaction, 'trips', [
    {
      id: tripId,
      status: 'closed',
      started_at: closedAt,
      closed_at: closedAt,
      receipt_cents: input.receiptCents,
      outcome: 'partial',
      is_past_receipt: 1,
    },
  ]);
  const items = await resolveEntries(transaction, [], input.items);
  await saveClosedTrip(transaction, { ...input, tripId, items });
  return { isAdded: true, tripId };
}

export async function deleteClosedTrip(transaction: Transaction, tripId: string): Promise<void> {
  const priceKeys = await deleteTripItems(transaction, tripId);
  await transaction.run('DELETE FROM trips WHERE id = ?', [tripId]);
  await recomputeCurrentPrices(transaction, priceKeys);
}
