import { RuleError } from '@/lib/rule-error';
import { createId } from '@/services/database/create-id';
import type { Connection, Transaction } from '@/services/database/database';
import { insertRows } from '@/services/database/insert-rows';
import { getOpenTripItems } from '@/services/database/repositories/trip-item-rows';
import type { OpenTrip } from '@/types/domain';

export async function getOpenTrip(connection: Connection): Promise<OpenTrip | null> {
  const [trip] = await connection.getAll<Omit<OpenTrip, 'items'>>(
    `SELECT id, started_at AS startedAt, budget_cents AS budgetCents
     FROM trips WHERE status = 'open'`,
  );
  return trip ? { ...trip, items: await getOpenTripItems(connection, trip.id) } : null;
}

/** Throws a `RuleError` unless `tripId` is the open trip. */
export async function requireOpenTrip(connection: Connection, tripId: string): Promise<OpenTrip> {
  const trip = await getOpenTrip(connection);
  if (trip?.id !== tripId) throw new RuleError('This trip has already ended');
  return trip;
}

export async function getOrCreateOpenTrip(transaction: Transaction): Promise<OpenTrip> {
  const openTrip = await getOpenTrip(transaction);
  if (openTrip) return openTrip;
  const { now } = transaction;
  const id = createId(now);
  await insertRows(transaction, 'trips', [{ id, status: 'open', started_at: now }]);
  return { id, startedAt: now, budgetCents: null, items: [] };
}

export async function setBudget(
  transaction: Transaction,
  budgetCents: number | null,
): Promise<void> {
  await transaction.run(`UPDATE trips SET budget_cents = ? WHERE status = 'open'`, [budgetCents]);
}

export async function discardOpenTrip(transaction: Transaction): Promise<void> {
  await transaction.run(`DELETE FROM trips WHERE status = 'open'`);
}
