import union from 'lodash/union';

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
