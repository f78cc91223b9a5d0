import { getClosedTrip } from '@/services/database/repositories/closed-trip';
import { press, renderApp, typeText } from '@/test/render-app';
import { seedClosedTrip, seedOpenTrip } from '@/test/seed';
import { createTestDatabase } from '@/test/test-database';

/** Renders the Trip tab with `entries` open, after a trip that paid `paidLines`. */
export async function renderOpenTrip(
  entries: string[],
  paidLines?: Record<string, number>,
  options: Parameters<typeof renderApp>[0] = {},
) {
  const storage = options.storage ?? (await createTestDatabase());
  if (paidLines) await seedClosedTrip(storage.database, paidLines);
  const trip = await seedOpenTrip(storage.database, entries);
  const app = await renderApp({ ...options, storage, url: '/trip' });
  const readTrip = () => storage.database.read((connection) => getClosedTrip(connection, trip.id));
  return { ...app, tripId: trip.id, readTrip };
}

/** Opens the Close trip sheet of a trip with nothing ticked. */
export async function openCloseSheet(): Promise<void> {
  await press('Close trip');
  await press('Keep as bought');
}

export async function closeWithTotal(total: string): Promise<void> {
  await openCloseSheet();
  await typeText('Receipt total', total);
  await press('Close trip');
}

export async function readReceiptText(text: string): Promise<void> {
  await typeText('Receipt text', text);
  await press('Read receipt');
}
