import mean from 'lodash/mean';
import sumBy from 'lodash/sumBy';

import { evaluateClosing, getErrorPct } from '@/lib/closing';
import { estimateItems } from '@/lib/estimate';
import { rankPricesToReview } from '@/lib/price-review';
import { getLikelyRange } from '@/lib/trust';
import type { Transaction } from '@/services/database/database';
import { closeTrip } from '@/services/database/repositories/closing';
import { getOrCreateOpenTrip } from '@/services/database/repositories/open-trip';
import { getPriceVolatility } from '@/services/database/repositories/price-review';
import { addAdHocItems } from '@/services/database/repositories/trip-items';
import { getTrust } from '@/services/database/repositories/trust';
import { createTestDatabase } from '@/test/test-database';
import type { TripItem } from '@/types/domain';

import type { RecordedTrip } from './replay-csv';

export const PRICE_ENTRY_MODES = ['total', 'unknown', 'review', 'all'] as const;
export type PriceEntryMode = (typeof PRICE_ENTRY_MODES)[number];

/** Each household's first trips only teach prices, and are not measured. */
export const WARM_UP_TRIP_COUNT = 10;

export type TripMeasurement = {
  lineCount: number;
  pricedLineCount: number;
  typedPriceCount: number;
  /** Signed, over the lines that had an estimate; null if nothing was paid for those. */
  errorPct: number | null;
  /** Null if the app had no likely range to show. */
  isWithinRange: boolean | null;
};

/** A null figure had no trip to be computed from. */
export type ReplaySummary = {
  tripCount: number;
  pricedLinePct: number | null;
  pricedLineErrorPct: number | null;
  errorTripCount: number;
  typedPriceCountPerTrip: number | null;
  rangeCoveragePct: number | null;
  rangeTripCount: number;
};

type PaidItem = TripItem & { paidCents: number };

const CLOSING_OPTIONS = { adjustmentCents: 0, isInferenceAccepted: true };

function typePaidPrice(item: PaidItem): PaidItem {
  return { ...item, typedPrice: { cents: item.paidCents, perQuantity: item.quantity } };
}

/** Types the prices that the Close trip sheet offers, in order, until the total matches. */
async function reviewPrices(transaction: Transaction, items: PaidItem[]): Promise<PaidItem[]> {
  const receiptCents = sumBy(items, 'paidCents');
  const offers = rankPricesToReview(items, await getPriceVolatility(transaction, items));
  let reviewedItems = items;
  for (const offer of offers) {
    const input = { ...CLOSING_OPTIONS, items: reviewedItems, receiptCents, toleranceCents: 0 };
    if (evaluateClosing(input).outcome === 'confirmed') break;
    reviewedItems = reviewedItems.map((item) => (item === offer.item ? typePaidPrice(item) : item));
  }
  return reviewedItems;
}

async function enterPrices(
  transaction: Transaction,
  items: PaidItem[],
  mode: PriceEntryMode,
): Promise<PaidItem[]> {
  switch (mode) {
    case 'total':
      return items;
    case 'unknown':
      return items.map((item) => (item.estimatedPrice ? item : typePaidPrice(item)));
    case 'review':
      return reviewPrices(transaction, items);
    case 'all':
      return items.map(typePaidPrice);
  }
}

async function replayTrip(
  transaction: Transaction,
  { lines, receiptCents }: RecordedTrip,
  mode: PriceEntryMode,
): Promise<TripMeasurement> {
  await addAdHocItems(transaction, lines);
  const trip = await getOrCreateOpenTrip(transaction);
  const items = trip.items.map((item, index) => ({ ...item, paidCents: lines[index]?.cents ?? 0 }));

  const pricedItems = items.filter((item) => item.estimatedPrice);
  const paidCents = sumBy(pricedItems, 'paidCents');
  const range = getLikelyRange(pricedItems, (await getTrust(transaction)).marginPct);

  const enteredItems = await enterPrices(transaction, items, mode);
  await closeTrip(transaction, {
    ...CLOSING_OPTIONS,
    tripId: trip.id,
    receiptCents,
    items: enteredItems,
  });
  return {
    lineCount: items.length,
    pricedLineCount: pricedItems.length,
    typedPriceCount: enteredItems.filter((item) => item.typedPrice).length,
    errorPct: getErrorPct(paidCents, estimateItems(pricedItems).cents),
    isWithinRange: range && paidCents >= range.lowCents && paidCents <= range.highCents,
  };
}

/** Plays `trips` on a fresh database and measures those after the first `WARM_UP_TRIP_COUNT`. */
export async function replayHousehold(
  trips: RecordedTrip[],
  mode: PriceEntryMode,
): Promise<TripMeasurement[]> {
  const { database, driver, clock } = await createTestDatabase();
  const measurements: TripMeasurement[] = [];
  for (const [index, trip] of trips.entries()) {
    // The offset keeps the trips of one day in order.
    clock.setTime(Date.parse(trip.date) + index);
    measurements.push(await database.write((transaction) => replayTrip(transaction, trip, mode)));
  }
  await driver.close();
  return measurements.slice(WARM_UP_TRIP_COUNT);
}

const getMean = (values: number[]): number | null => (values.length > 0 ? mean(values) : null);

export function summarizeReplay(trips: TripMeasurement[]): ReplaySummary {
  const lineCount = sumBy(trips, 'lineCount');
  const errorPcts = trips.flatMap(({ errorPct }) => (errorPct === null ? [] : Math.abs(errorPct)));
  const coveragePcts = trips.flatMap(({ isWithinRange }) =>
    isWithinRange === null ? [] : Number(isWithinRange) * 100,
  );
  return {
    tripCount: trips.length,
    pricedLinePct: lineCount > 0 ? (sumBy(trips, 'pricedLineCount') / lineCount) * 100 : null,
    pricedLineErrorPct: getMean(errorPcts),
    errorTripCount: errorPcts.length,
    typedPriceCountPerTrip: getMean(trips.map((trip) => trip.typedPriceCount)),
    rangeCoveragePct: getMean(coveragePcts),
    rangeTripCount: coveragePcts.length,
  };
}
