import { getClosedTrip } from '@/services/database/repositories/closed-trip';
import {
  addPastReceipt,
  closeTrip,
  updateClosedTrip,
} from '@/services/database/repositories/closing';
import { getList } from '@/services/database/repositories/lists';
import { readProduct, seedClosedTrip, seedList, seedOpenTrip } from '@/test/seed';
import { createTestDatabase } from '@/test/test-database';

const DAY_MS = 86_400_000;
const FIELDS = { receiptCents: 500, adjustmentCents: 0, isInferenceAccepted: true };
const MILK_ENTRY = {
  id: 'new',
  name: 'Milk',
  quantity: 1,
  unit: 'unit',
  typedPrice: { cents: 500, perQuantity: 1 },
};

let database;
let clock;
beforeEach(async () => {
  ({ database, clock } = await createTestDatabase());
});

const write = (operation, input) =>
  database.write((transaction) => operation(transaction, { ...FIELDS, ...input }));
const readTrip = (tripId) => database.read((connection) => getClosedTrip(connection, tripId));

test('an item added at closing is estimated at its current price', async () => {
  await seedClosedTrip(database, { Milk: 400 });
  const trip = await seedOpenTrip(database, ['Bread']);

  await write(closeTrip, { tripId: trip.id, items: [MILK_ENTRY] });

  expect(await readTrip(trip.id)).toMatchObject({ estimate: { cents: 400 }, errorPct: 20 });
});

test('an item added to a closed trip has no estimate', async () => {
  await seedClosedTrip(database, { Milk: 400 });
  const trip = await readTrip(await seedClosedTrip(database, { Bread: 200 }));

  await write(updateClosedTrip, { tripId: trip.id, closedAt: trip.closedAt, items: [MILK_ENTRY] });

  expect(await readTrip(trip.id)).toMatchObject({
    errorPct: null,
    items: [{ estimatedPrice: null }],
  });
});

test('a receipt older than the last three purchases leaves the current price', async () => {
  for (const cents of [100, 110, 120]) await seedClosedTrip(database, { Milk: cents });

  await write(addPastReceipt, { closedAt: clock.getTime() - 30 * DAY_MS, items: [MILK_ENTRY] });

  expect((await readProduct(database, 'Milk')).prices.unit.cents).toBe(110);
});

test.each([addPastReceipt, updateClosedTrip])('%p refuses a future date', async (operation) => {
  const tripId = await seedClosedTrip(database, { Bread: 200 });

  const result = write(operation, {
    tripId,
    closedAt: clock.getTime() + DAY_MS,
    items: [MILK_ENTRY],
  });

  await expect(result).rejects.toThrow("The date can't be in the future");
});

test('an unbought item already saved for next time is not doubled', async () => {
  const listId = await seedList(database, 'Next time', ['2 Jam']);
  const trip = await seedOpenTrip(database, ['Bread', '2 Jam', '3 Tea']);

  await write(closeTrip, {
    tripId: trip.id,
    items: trip.items.slice(0, 1),
    savesUnboughtItems: true,
  });

  expect((await database.read((connection) => getList(connection, listId))).items).toMatchObject([
    { name: 'Jam', quantity: 2 },
    { name: 'Tea', quantity: 3 },
  ]);
});
