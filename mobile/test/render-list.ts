import type { Services } from '@/services/services';
import { readListRows } from '@/test/read-list-rows';
import { renderApp } from '@/test/render-app';
import { seedClosedTrip, seedList } from '@/test/seed';
import { createTestDatabase } from '@/test/test-database';

type Options = {
  entries?: string[];
  /** Closed trips, oldest first, each as `seedClosedTrip` takes it. */
  trips?: Record<string, number>[];
  services?: Partial<Services>;
};

/** Renders the screen of a list called "Weekly shop". */
export async function renderList({ entries = [], trips = [], services }: Options = {}) {
  const storage = await createTestDatabase();
  for (const lineTotals of trips) await seedClosedTrip(storage.database, lineTotals);
  const listId = await seedList(storage.database, 'Weekly shop', entries);
  const app = await renderApp({ storage, services, url: `/lists/${listId}` });
  return { ...app, listId, readRows: () => readListRows(storage.database, listId) };
}
