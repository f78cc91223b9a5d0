import { RuleError } from '@/lib/rule-error';
import { setBudget } from '@/services/database/repositories/open-trip';
import {
  getSettings,
  moveAisle,
  setCurrency,
  updateSettings,
} from '@/services/database/repositories/settings';
import { seedClosedTrip, seedOpenTrip } from '@/test/seed';
import { createTestDatabase } from '@/test/test-database';
import { CATEGORIES } from '@/types/domain';

let database;
beforeEach(async () => ({ database } = await createTestDatabase()));

const write = (operation, input) => database.write((transaction) => operation(transaction, input));

async function seedBudget() {
  await seedOpenTrip(database, ['Milk']);
  await write(setBudget, 3000);
}

async function seedTypedPrice() {
  await seedOpenTrip(database, ['Milk']);
  await database.write(({ run }) =>
    run('UPDATE trip_items SET typed_cents = 150, typed_per_quantity = 1'),
  );
}

test.each([
  ['receipt', () => seedClosedTrip(database, { Milk: 150 })],
  ['budget', seedBudget],
  ['typed price', seedTypedPrice],
  ['tolerance', () => write(updateSettings, { matchToleranceCents: 5 })],
])('a stored %s blocks a currency with other decimals', async (_, seedAmount) => {
  await seedAmount();

  await expect(write(setCurrency, 'JPY')).rejects.toThrow(RuleError);
});

test('an open trip without amounts allows any currency', async () => {
  await seedOpenTrip(database, ['Milk']);

  await write(setCurrency, 'KWD');

  expect((await database.read(getSettings)).currencyCode).toBe('KWD');
});

test('a change of currency converts nothing', async () => {
  await seedClosedTrip(database, { Milk: 150 });

  await write(setCurrency, 'EUR');

  expect(await database.read(({ getAll }) => getAll('SELECT cents FROM current_prices'))).toEqual([
    { cents: 150 },
  ]);
});

test.each([
  [CATEGORIES[0], -1],
  [CATEGORIES.at(-1), 1],
])('the aisle %s stays at its end when moved by %i', async (category, offset) => {
  await write(moveAisle, { category, offset });

  expect((await database.read(getSettings)).aisleOrder).toEqual(CATEGORIES);
});
