import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import mapValues from 'lodash/mapValues';
import round from 'lodash/round';

import { parseHousehold, type RecordedTrip } from './replay-csv';
import {
  PRICE_ENTRY_MODES,
  replayHousehold,
  summarizeReplay,
  WARM_UP_TRIP_COUNT,
  type TripMeasurement,
} from './replay-household';

const USAGE = `Usage: npm run replay -- --price-entry-mode ${PRICE_ENTRY_MODES.join('|')} [--json] FILE...`;

const getMessage = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);

function readHousehold(file: string): RecordedTrip[] {
  try {
    return parseHousehold(new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(file)));
  } catch (error) {
    throw new Error(`${file}: ${getMessage(error)}`, { cause: error });
  }
}

async function runCommand(): Promise<void> {
  const { values, positionals: files } = parseArgs({
    allowPositionals: true,
    options: { 'price-entry-mode': { type: 'string' }, json: { type: 'boolean', default: false } },
  });
  const mode = PRICE_ENTRY_MODES.find((candidate) => candidate === values['price-entry-mode']);
  if (!mode || files.length === 0) throw new Error(USAGE);

  const measurements: TripMeasurement[] = [];
  for (const trips of files.map(readHousehold)) {
    measurements.push(...(await replayHousehold(trips, mode)));
  }
  if (measurements.length === 0) {
    console.error(`No trip was measured: each file's first ${WARM_UP_TRIP_COUNT} are warm-up`);
  }
  const result = {
    priceEntryMode: mode,
    householdCount: files.length,
    ...mapValues(summarizeReplay(measurements), (value) => value && round(value, 2)),
  };
  if (values.json) return console.log(JSON.stringify(result, null, 2));
  for (const [name, value] of Object.entries(result)) console.log(`${name}: ${value ?? 'n/a'}`);
}

runCommand().catch((error: unknown) => {
  console.error(getMessage(error));
  process.exitCode = 1;
});
