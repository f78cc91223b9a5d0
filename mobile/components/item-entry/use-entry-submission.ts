import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useDatabase } from '@/contexts/database-context';
import { useServices } from '@/contexts/services-context';
import { useMoneyFormat } from '@/contexts/settings-context';
import { useShowToast } from '@/contexts/toast-context';
import { SAVE_FAILED_MESSAGE } from '@/hooks/use-database-mutation';
import { formatQuantity } from '@/lib/quantity';
import { formatCount, joinDetails } from '@/lib/text';
import { resolveAmount } from '@/lib/unit-rewrite';
import { matchProducts, type ProductMatch } from '@/services/database/repositories/product-catalog';
import type { ItemInput } from '@/types/domain';

type EntrySubmission = {
  submitEntries: (entries: ItemInput[], onFailure: () => void) => void;
  /** Names what was just added, for a few seconds. */
  confirmation: string | null;
};

const CONFIRMATION_DURATION_MS = 4000;

function formatConfirmation(entries: ItemInput[], matches: ProductMatch[], locale: string): string {
  const [entry] = entries;
  const [match] = matches;
  if (!entry || !match || entries.length > 1) return `Added ${formatCount(entries.length, 'item')}`;
  const { quantity, unit } = resolveAmount(entry, match.product);
  const isSingle = quantity === 1 && unit === 'unit';
  return joinDetails(`Added ${match.name}`, !isSingle && formatQuantity(quantity, unit, locale));
}

/**
 * Passes entries to `onAdd` under the names of the products that they mean. The names are read from
 * the database, after any pending write, since a cached catalog may be missing or outdated.
 */
export function useEntrySubmission(
  onAdd: (items: ItemInput[], onFailure: () => void) => void,
): EntrySubmission {
  const { locale } = useMoneyFormat();
  const database = useDatabase();
  const services = useServices();
  const showToast = useShowToast();
  // An object, so that the same message restarts the timer.
  const [confirmation, setConfirmation] = useState<{ message: string } | null>(null);

  useEffect(() => {
    if (!confirmation) return undefined;
    AccessibilityInfo.announceForAccessibility(confirmation.message);
    const timer = setTimeout(() => setConfirmation(null), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [confirmation]);

  function submitEntries(entries: ItemInput[], onFailure: () => void): void {
    function addMatches(matches: ProductMatch[]): void {
      services.playHaptic('selection');
      setConfirmation({ message: formatConfirmation(entries, matches, locale) });
      onAdd(
        entries.map((entry, index) => ({ ...entry, name: matches[index]?.name ?? entry.name })),
        () => {
          setConfirmation(null);
          onFailure();
        },
      );
    }

    function reportReadFailure(): void {
      showToast({ message: SAVE_FAILED_MESSAGE, isError: true });
      onFailure();
    }

    const names = entries.map((entry) => entry.name);
    void database
      .read((connection) => matchProducts(connection, names))
      .then(addMatches, reportReadFailure);
  }

  return { submitEntries, confirmation: confirmation?.message ?? null };
}
