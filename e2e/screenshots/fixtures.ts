import path from 'node:path';

import { findHorizontalOverflow, waitUntilSettled } from './page-checks';
import { DEFAULT_VARIANT, type Variant } from './variants';
import type { DatabaseFault } from '../../dev/preview/database-faults';
import { findAxeViolations } from '../support/axe';
import { test as base, expect } from '../support/test';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const LAUNCH_TIMEOUT_MS = 120_000;

type Fixtures = {
  variant: Variant;
  /** Launches the preview with a data set of dev/demo/, at `route` or on the Lists tab. */
  openApp: (dataSetName: string, options?: { route?: string; fault?: 'open' }) => Promise<void>;
  /** Saves and checks the screen as screenshots/<variant>/<name>.png. */
  capture: (name: string) => Promise<void>;
  setDatabaseFault: (fault: DatabaseFault | null) => Promise<void>;
  /** Writes `cents` as the variant's shopper would type it. */
  formatAmount: (cents: number) => string;
};

export const test = base.extend<Fixtures>({
  variant: [DEFAULT_VARIANT, { option: true }],

  openApp: ({ page, variant }, provide) =>
    provide(async (dataSetName, { route = '/', fault } = {}) => {
      const query = new URLSearchParams({
        data: dataSetName,
        currency: variant.currencyCode,
        fontScale: String(variant.fontScale),
        ...(fault && { fault }),
      });
      await page.goto(`${route}?${query}`);
      await page.getByRole('heading').first().waitFor({ timeout: LAUNCH_TIMEOUT_MS });
    }),

  capture: ({ page, variant }, provide) => {
    let directories = Object.entries(variant.outputDirectories) as ['dark' | 'light', string][];
    return provide(async (name) => {
      for (const [colorScheme, directory] of directories) {
        await page.emulateMedia({ colorScheme });
        await waitUntilSettled(page);
        await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, directory, `${name}.png`) });
        if (variant.runsAxe) {
          expect.soft(await findAxeViolations(page), `axe: ${directory}/${name}`).toEqual([]);
        }
      }
      expect.soft(await findHorizontalOverflow(page), `Overflow: ${name}`).toEqual([]);
      // The next capture starts in the current scheme, which saves a render of the whole app.
      directories = directories.toReversed();
    });
  },

  setDatabaseFault: ({ page }, provide) =>
    provide(async (fault) => {
      await waitUntilSettled(page);
      await page.evaluate((value) => void (window.databaseFault = value), fault);
    }),

  formatAmount: ({ variant: { locale, currencyCode } }, provide) => {
    const currencyFormat = new Intl.NumberFormat(locale, {
      style: 'currency',
      currency: currencyCode,
    });
    const { maximumFractionDigits: digitCount = 2 } = currencyFormat.resolvedOptions();
    const options = { minimumFractionDigits: digitCount, useGrouping: false };
    return provide((cents) => (cents / 10 ** digitCount).toLocaleString(locale, options));
  },
});
