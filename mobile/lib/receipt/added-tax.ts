import sumBy from 'lodash/sumBy';

import { hasKeyword } from '@/lib/receipt/classify-label';
import { createAdjustment, sumLedger, type Ledger } from '@/lib/receipt/ledger';
import type { ReceiptAdjustment } from '@/lib/receipt/types';

/**
 * Gives the taxes that were added to the prices. Sales tax is added unless the receipt shows that
 * it is included; VAT is included unless the printed subtotal and VAT give `totalCents`.
 */
export function findAddedTaxes(ledger: Ledger, totalCents: number | null): ReceiptAdjustment[] {
  const taxTotal = ledger.taxLines.findLast(({ words }) => hasKeyword(words, 'total'));
  const taxLines = taxTotal ? [taxTotal] : ledger.taxLines;
  const taxes = taxLines.flatMap((line) =>
    line.cents ? createAdjustment('tax', line, line.cents) : [],
  );

  const { subtotalCents } = ledger;
  if (subtotalCents !== null && subtotalCents + sumBy(taxes, 'cents') === totalCents) return taxes;

  const isIncluded =
    taxLines.every(({ kind }) => kind === 'vat') ||
    (totalCents !== null && [subtotalCents, sumLedger(ledger)].includes(totalCents));
  return isIncluded ? [] : taxes;
}
