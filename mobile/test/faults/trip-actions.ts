import clamp from 'lodash/clamp';
import sumBy from 'lodash/sumBy';

import { MAX_AMOUNT_CENTS } from '@/constants/limits';
import { getItemTotal, getPurchaseQuantity } from '@/lib/estimate';
import { getClosedTrip } from '@/services/database/repositories/closed-trip';
import * as closing from '@/services/database/repositories/closing';
import { discardOpenTrip, getOpenTrip } from '@/services/database/repositories/open-trip';
import { updateSettings } from '@/services/database/repositories/settings';
import * as tripItemEdits from '@/services/database/repositories/trip-item-edits';
import { addAdHocItems } from '@/services/database/repositories/trip-items';
import { addListOrStartTrip } from '@/services/database/repositories/trip-start';
import type { TestPhone } from '@/test/backup-phone';
import type { Action } from '@/test/faults/action-context';

const DAY_MS = 86_400_000;

/** Always midnight, so that trips share a date. */
function getPastTime({ clock }: TestPhone, dayCount: number): number {
  return (Math.floor(clock.getTime() / DAY_MS) - dayCount) * DAY_MS;
}

function createClosingInput(tripItems, { lines, addedItems, receiptCents, ...receipt }) {
  const keptItems = tripItems.flatMap((item, index) => {
    const { isBought, typedPrice } = lines[index % lines.length];
    const quantity = getPurchaseQuantity(item);
    return isBought ? { ...item, quantity, typedPrice: typedPrice ?? item.typedPrice } : [];
  });
  const newItems = addedItems.map((item, index) => ({ ...item, id: `new-${index}` }));
  const items = [...keptItems, ...newItems];
  const lineSum = sumBy(items, (item) => getItemTotal({ ...item, isQuantityEdited: true }) ?? 0);
  return {
    ...receipt,
    items,
    receiptCents: receiptCents ?? clamp(lineSum + receipt.adjustmentCents, 1, MAX_AMOUNT_CENTS),
  };
}

/** The actions on the open trip and on closed ones. */
export const TRIP_ACTIONS: Record<string, Action> = {
  addAdHocItems: {
    fields: ['items'],
    weight: 5,
    run: ({ write }, { items }) => write(addAdHocItems, items),
  },
  addListToTrip: {
    source: 'list',
    run: ({ write, row }) => write(addListOrStartTrip, { listId: row.id, allowsRepeat: true }),
  },
  checkTripItem: {
    source: 'openTripItem',
    run: ({ write, row }) =>
      write(tripItemEdits.setTripItemChecked, { itemId: row.id, checked: !row.checked }),
  },
  setShelfPrice: {
    source: 'openTripItem',
    fields: ['typedPrice', 'quantity', 'packageQuantity'],
    run: ({ write, row }, { quantity, ...input }) =>
      write(tripItemEdits.setShelfPrice, { ...input, itemId: row.id, purchaseQuantity: quantity }),
  },
  updateTripItem: {
    source: 'openTripItem',
    fields: ['quantity', 'unit'],
    run: ({ write, row }, amount) =>
      write(tripItemEdits.updateTripItem, { ...amount, itemId: row.id, category: 'baby' }),
  },
  deleteTripItem: {
    source: 'openTripItem',
    async run({ write, row, model }) {
      const deletedItem = await write(tripItemEdits.deleteTripItem, row.id);
      model.undoDeletion = () => write(tripItemEdits.restoreTripItem, deletedItem);
    },
  },
  discardOpenTrip: { source: 'openTripItem', run: ({ write }) => write(discardOpenTrip) },
  setTolerance: {
    fields: ['cents'],
    run: ({ write }, { cents }) => write(updateSettings, { matchToleranceCents: cents }),
  },
  closeTrip: {
    source: 'openTripItem',
    fields: ['receipt', 'flag'],
    weight: 5,
    async run({ write, phone }, { receipt, flag }) {
      const trip = await phone.database.read(getOpenTrip);
      const input = createClosingInput(trip.items, receipt);
      await write(closing.closeTrip, { ...input, tripId: trip.id, savesUnboughtItems: flag });
    },
  },
  addPastReceipt: {
    fields: ['receipt', 'dayCount'],
    weight: 2,
    run: ({ write, phone }, { receipt, dayCount }) =>
      write(closing.addPastReceipt, {
        ...createClosingInput([], receipt),
        closedAt: getPastTime(phone, dayCount),
        allowsDuplicate: true,
      }),
  },
  updateClosedTrip: {
    source: 'closedTrip',
    fields: ['receipt', 'dayCount', 'flag'],
    weight: 2,
    async run({ write, phone, row }, { receipt, dayCount, flag }) {
      const trip = await phone.database.read((connection) => getClosedTrip(connection, row.id));
      await write(closing.updateClosedTrip, {
        ...createClosingInput(trip.items, receipt),
        tripId: trip.id,
        closedAt: flag ? trip.closedAt : getPastTime(phone, dayCount),
      });
    },
  },
  deleteClosedTrip: {
    source: 'closedTrip',
    run: ({ write, row }) => write(closing.deleteClosedTrip, row.id),
  },
};
