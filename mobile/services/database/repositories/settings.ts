import union from 'lodash/union';

import { getCurrencyChangeRefusal, isTenderCurrency } from '@/lib/currencies';
import { RuleError } from '@/lib/rule-error';
import type { Connection, Transaction } from '@/services/database/database';
import { CATEGORIES, type Category, type Settings } from '@/types/domain';

type SettingsRow = Omit<Settings, 'suggestionsEnabled' | 'aisleOrder'> & {
  suggestionsEnabled: number;
  aisleOrder: string;
};

export async function initializeSettings(
  transaction: Transaction,
  currencyCode: string,
): Promise<void> {
  await transaction.run(
    'INSERT INTO settings (id, currency_code) VALUES (1, ?) ON CONFLICT DO NOTHING',
    [currencyCode],
  );
}

export async function getSettings(connection: Connection): Promise<Settings> {
  const [row] = await connection.getAll<SettingsRow>(
    `SELECT currency_code AS currencyCode, match_tolerance_cents AS matchToleranceCents,
            suggestions_enabled AS suggestionsEnabled, theme, aisle_order AS aisleOrder
     FROM settings`,
  );
  if (!row) throw new Error('The settings table has no row');
  return {
    ...row,
    suggestionsEnabled: row.suggestionsEnabled === 1,
    aisleOrder: union(JSON.parse(row.aisleOrder) as Category[], CATEGORIES),
  };
}

/** The currency has rules of its own: see `setCurrency`. */
export async function updateSettings(
  transaction: Transaction,
  changes: Partial<Omit<Settings, 'currencyCode'>>,
): Promise<void> {
  const settings = { ...(await getSettings(transaction)), ...changes };
  await transaction.run(
    `UPDATE settings
     SET match_tolerance_cents = ?, suggestions_enabled = ?, theme = ?, aisle_order = ?`,
    [
      settings.matchToleranceCents,
      Number(settings.suggestionsEnabled),
      settings.theme,
      JSON.stringify(settings.aisleOrder),
    ],
  );
}

/** Moves `category` by `offset` positions in the aisle order, stopping at either end. */
export async function moveAisle(
  transaction: Transaction,
  { category, offset }: { category: Category; offset: number },
): Promise<void> {
  const { aisleOrder: previousOrder } = await getSettings(transaction);
  const aisleOrder = previousOrder.filter((aisle) => aisle !== category);
  aisleOrder.splice(Math.max(0, previousOrder.indexOf(category) + offset), 0, category);
  await updateSettings(transaction, { aisleOrder });
}

/** True if any receipt, budget, typed price or tolerance is stored in minor units. */
export async function hasStoredAmounts(connection: Connection): Promise<boolean> {
  const rows = await connection.getAll(
    `SELECT 1 FROM settings WHERE match_tolerance_cents > 0
       OR EXISTS (SELECT 1 FROM trips WHERE status = 'closed' OR budget_cents IS NOT NULL)
       OR EXISTS (SELECT 1 FROM trip_items WHERE typed_cents > 0)`,
  );
  return rows.length > 0;
}

/** Converts nothing. Throws a `RuleError` if stored amounts would shift their decimal point. */
export async function setCurrency(transaction: Transaction, currencyCode: string): Promise<void> {
  if (!isTenderCurrency(currencyCode)) throw new Error(`Unknown currencyCode ${currencyCode}`);
  const settings = await getSettings(transaction);
  const refusal = getCurrencyChangeRefusal(settings.currencyCode, currencyCode);
  if (refusal && (await hasStoredAmounts(transaction))) throw new RuleError(refusal);
  await transaction.run('UPDATE settings SET currency_code = ?', [currencyCode]);
}
