import { spawnSync } from 'node:child_process';
import { copyFileSync, mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildSync } from 'esbuild';

import { openFileDatabase } from '@/test/faults/file-database';
import { seedClosedTrip, seedOpenTrip } from '@/test/seed';
import { seedActivation, seedRecipe } from '@/test/seed-recipe';

const ENTRIES = Array.from({ length: 30 }, (_, index) => `Product number${index}`);

const directory = mkdtempSync(path.join(tmpdir(), 'tillcast-kill-'));
const scriptPath = path.join(directory, 'close-trip-process.cjs');
const seedPath = path.join(directory, 'seed.db');
let openTables;

beforeAll(async () => {
  buildSync({
    entryPoints: [path.join(__dirname, 'close-trip-process.ts')],
    outfile: scriptPath,
    bundle: true,
    platform: 'node',
    alias: { 'better-sqlite3': require.resolve('better-sqlite3') },
    external: [require.resolve('better-sqlite3')],
  });
  const { database, driver } = await openFileDatabase(seedPath);
  await seedClosedTrip(database, { [ENTRIES[0]]: 100 });
  await seedOpenTrip(database, ENTRIES);
  await seedActivation(database, await seedRecipe(database, ['200 g Flour']), 2);
  openTables = driver.dumpTables();
  await driver.close();
});

afterAll(() => rmSync(directory, { recursive: true }));

/** Kills a process that is closing the trip in a copy of the seed, then opens that copy. */
async function reopenAfterKill(killIndex) {
  const databasePath = path.join(directory, `killed-${killIndex}.db`);
  copyFileSync(seedPath, databasePath);
  const child = spawnSync(process.execPath, [scriptPath, databasePath, String(killIndex)], {
    encoding: 'utf8',
  });
  expect(child).toMatchObject({ signal: 'SIGKILL', stderr: '' });
  const walByteCount = statSync(`${databasePath}-wal`).size;

  const { driver } = await openFileDatabase(databasePath);
  expect(await driver.getAll('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  const tables = driver.dumpTables();
  await driver.close();
  return { tables, walByteCount, isCommitted: child.stdout === 'committed' };
}

test('a kill before any statement of a close leaves the trip wholly open', async () => {
  const walByteCounts = [];
  for (;;) {
    const { tables, walByteCount, isCommitted } = await reopenAfterKill(walByteCounts.length);
    if (isCommitted) break;
    expect(tables).toEqual(openTables);
    walByteCounts.push(walByteCount);
  }

  // The last kill, before COMMIT, left uncommitted pages for the recovery to discard.
  expect(walByteCounts.at(-1)).toBeGreaterThan(walByteCounts[0]);
});

test('a kill straight after COMMIT leaves the trip wholly closed', async () => {
  const { tables } = await reopenAfterKill(Infinity);

  expect(tables.trips).toMatchObject([
    { status: 'closed' },
    { status: 'closed', receipt_cents: 6000, outcome: 'confirmed' },
  ]);
  expect(tables.price_observations).toHaveLength(31);
  expect(tables.current_prices.map((price) => price.cents).sort()).toEqual([
    150,
    ...Array(29).fill(200),
  ]);
  expect(tables.recipes).toMatchObject([{ active_servings: null, trip_id: null }]);
  expect(tables.list_items).toMatchObject([{ quantity: 200, unit: 'g' }]);
});
