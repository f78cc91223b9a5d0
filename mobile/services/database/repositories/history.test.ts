import fc from 'fast-check';
import sumBy from 'lodash/sumBy';

import { formatMonth, getMonthIndex } from '@/lib/dates';
import { closeTrip } from '@/services/database/repositories/closing';
import { getHistory } from '@/services/database/repositories/history';
import { getPriceVolatility } from '@/services/database/repositories/price-review';
import { getTrust } from '@/services/database/repositories/trust';
import { seedClosedTrip, seedOpenTrip } from '@/test/seed';
import { createTestDatabase } from '@/test/test-database';

const toTime = (localTime) => new Date(localTime).getTime();

function readHistory({ database, clock }, selectedDay = null) {
  const selectedMonthIndex = selectedDay && getMonthIndex(toTime(selectedDay));
  return database.read((connection) =>
    getHistory(connection, { selectedMonthIndex, now: clock.getTime() }),
  );
}

async function closeWithAdjustment(database, entries, receiptCents, adjustmentCents) {
  const { id: tripId, items } = await seedOpenTrip(database, entries);
  await database.write((transaction) =>
    closeTrip(transaction, {
      tripId,
      items,
      receiptCents,
      adjustmentCents,
      isInferenceAccepted: true,
    }),
  );
}

describe('getHistory', () => {
  test('is null while the only trip is open', async () => {
    const storage = await createTestDatabase();
    await seedOpenTrip(storage.database, ['Milk']);

    expect(await readHistory(storage)).toBeNull();
  });

  test('splits months at local midnight', async () => {
    const storage = await createTestDatabase();
    storage.clock.setTime(toTime('2027-04-01T00:00') - 100);
    await seedClosedTrip(storage.database, { Milk: 100 });
    storage.clock.setTime('2027-04-01T00:00');
    await seedClosedTrip(storage.database, { Milk: 200 });

    const { monthTotals } = await readHistory(storage);

    expect(monthTotals.slice(-3).map((month) => month.cents)).toEqual([0, 100, 200]);
  });

  test('charts an earlier 12 months for a month over a year ago', async () => {
    const storage = await createTestDatabase();
    await seedClosedTrip(storage.database, { Milk: 100 });

    const { monthTotals } = await readHistory(storage, '2025-06-15');

    expect(monthTotals).toHaveLength(12);
    expect(formatMonth(monthTotals[11].monthIndex)).toBe('January 2026');
  });

  test('reaches a trip that is dated after the clock', async () => {
    const storage = await createTestDatabase();
    await seedClosedTrip(storage.database, { Milk: 100 });
    storage.clock.setTime('2026-11-15');

    expect(await readHistory(storage, '2027-01-15')).toMatchObject({ totalCents: 100 });
  });

  test('breaks a month down into typed, inferred and estimated lines and the rest', async () => {
    const storage = await createTestDatabase();
    await seedClosedTrip(storage.database, { Milk: 150, Bread: null }, 350);
    await closeWithAdjustment(storage.database, ['2 Milk', 'Apples', 'Rice'], 1000, 80);

    expect((await readHistory(storage)).breakdown).toEqual({
      aisles: [
        { category: 'dairy', cents: 450 },
        { category: 'bakery', cents: 200 },
      ],
      adjustmentCents: 80,
      unexplainedCents: 620,
    });
  });

  test('the breakdown and the bar both sum to the month total', async () => {
    const tripArbitrary = fc.record({
      entries: fc.subarray(['3 Milk', '0.345 kg Apples', 'Bread'], { minLength: 1 }),
      receiptCents: fc.integer({ min: 1, max: 2000 }),
      adjustmentCents: fc.integer({ min: -200, max: 200 }),
    });
    const tripsArbitrary = fc.array(tripArbitrary, { minLength: 1, maxLength: 6 });
    const property = fc.asyncProperty(tripsArbitrary, async (trips) => {
      const storage = await createTestDatabase();
      for (const { entries, receiptCents, adjustmentCents } of trips) {
        await closeWithAdjustment(storage.database, entries, receiptCents, adjustmentCents);
      }

      const { breakdown, monthTotals } = await readHistory(storage);

      const { aisles, adjustmentCents, unexplainedCents } = breakdown;
      const expected = sumBy(trips, 'receiptCents');
      expect(sumBy(aisles, 'cents') + adjustmentCents + unexplainedCents).toBe(expected);
      expect(monthTotals[11].cents).toBe(expected);
    });
    await fc.assert(property, { numRuns: 25 });
  });

  test('a past receipt counts in spending and never in accuracy', async () => {
    const storage = await createTestDatabase();
    for (let index = 0; index < 6; index += 1) {
      await seedClosedTrip(storage.database, { Milk: 100 });
    }
    await storage.driver.run('UPDATE trips SET is_past_receipt = 1');

    const expected = { totalCents: 600, errors: [], pricedErrors: [] };
    expect(await readHistory(storage)).toMatchObject(expected);
    expect((await storage.database.read(getTrust)).marginPct).toBeNull();
  });
});

describe('getTrust', () => {
  test('knows nothing on a fresh install', async () => {
    const { database } = await createTestDatabase();

    const expected = { marginPct: null, newItemCents: null, recordsAdjustments: false };
    expect(await database.read(getTrust)).toEqual(expected);
  });

  test('learns the margin and the cost of new items from trips whose new items were typed', async () => {
    const { database } = await createTestDatabase();
    await seedClosedTrip(database, { Milk: 90 }, 90);
    for (const name of ['Tea', 'Rice', 'Salt', 'Oil', 'Jam']) {
      await seedClosedTrip(database, { Milk: null, [name]: 330 }, 430);
    }

    expect(await database.read(getTrust)).toMatchObject({ marginPct: 10, newItemCents: 290 });
  });

  test('notices an adjustment until 5 later trips have none', async () => {
    const { database } = await createTestDatabase();
    await closeWithAdjustment(database, ['Milk'], 108, 8);
    const flags = [];
    for (let index = 0; index < 5; index += 1) {
      await seedClosedTrip(database, { Milk: 100 });
      flags.push((await database.read(getTrust)).recordsAdjustments);
    }

    expect(flags).toEqual([true, true, true, true, false]);
  });
});

test('getPriceVolatility reads the latest 10 observations in the unit of each item', async () => {
  const { database } = await createTestDatabase();
  for (const cents of [900, 50, ...Array(9).fill(100), 120]) {
    await seedClosedTrip(database, { '1 l Milk': cents });
  }
  const { items } = await seedOpenTrip(database, ['1 l Milk', '200 ml Milk']);

  const volatilityByItemId = await database.read((connection) =>
    getPriceVolatility(connection, items),
  );

  expect(volatilityByItemId).toEqual({
    [items[0].id]: expect.objectContaining({ observationCount: 10, priceChangeCount: 1 }),
  });
});
