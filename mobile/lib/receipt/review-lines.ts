import sortBy from 'lodash/sortBy';

import { categorizeProduct } from '@/lib/categorize';
import type { NonProductAnswer } from '@/lib/closing-draft';
import type { ParsedReceipt } from '@/lib/receipt/types';
import type { Amount } from '@/lib/unit-rewrite';
import type { PricedProduct } from '@/types/domain';

/** `id` is null for a product that saving the receipt creates. */
export type LineProduct = Pick<
  PricedProduct,
  'name' | 'category' | 'prices' | 'packageQuantities'
> & { id: string | null };

/** What is known about the printed name of one receipt item. */
export type LineSuggestion = {
  match: { product: LineProduct; source: 'stored' | 'fuzzy' } | null;
  /** The product that "add as a new item" gives, or null for a line without a readable name. */
  proposedProduct: LineProduct | null;
  storedAnswer: NonProductAnswer | null;
};

export type ReviewLine = LineSuggestion & {
  id: string;
  kind: 'item' | 'adjustment' | 'unread' | 'manual';
  printedName: string;
  printedAmount: Amount;
  /** Null for an unread line, until the shopper gives it an amount. */
  totalCents: number | null;
  isPairingUncertain: boolean;
  /** Null for an extra, which counts in the adjustment. */
  product: LineProduct | null;
  /** True once the shopper confirmed or changed the line. */
  isReviewed: boolean;
  /** True for a line without a product that counts in no sum. */
  isIgnored: boolean;
};

export function createLineProduct(name: string): LineProduct {
  return { id: null, name, category: categorizeProduct(name), prices: {}, packageQuantities: {} };
}

export function createLine(
  fields: Pick<ReviewLine, 'id' | 'kind'> & Partial<ReviewLine>,
): ReviewLine {
  return {
    printedName: '',
    printedAmount: { quantity: 1, unit: 'unit' },
    totalCents: null,
    isPairingUncertain: false,
    match: null,
    proposedProduct: null,
    storedAnswer: null,
    product: null,
    isReviewed: false,
    isIgnored: false,
    ...fields,
  };
}

/** True for an item line that nothing matched and that the shopper has not answered. */
export function isUnmatched(line: ReviewLine): boolean {
  return line.kind === 'item' && !line.product && !line.isReviewed && (line.totalCents ?? 0) >= 0;
}

/** Gives every unmatched line its proposed product. */
export function addUnmatchedLines(lines: ReviewLine[]): ReviewLine[] {
  return lines.map((line) =>
    isUnmatched(line) ? { ...line, product: line.proposedProduct } : line,
  );
}

/** A receipt that adds up with a line's amount proves that it is a charge, whatever was answered. */
function applyStoredAnswer(line: ReviewLine, isReconciled: boolean): ReviewLine {
  const isIgnored = line.storedAnswer === 'ignored' && (!isReconciled || line.totalCents === 0);
  if (!isIgnored && line.storedAnswer !== 'extra') return line;
  return { ...line, product: null, isReviewed: true, isIgnored };
}

/** The names of the items of `receipt`, then those of its adjustments. */
export function listPrintedNames({ items, adjustments }: ParsedReceipt): string[] {
  return [...items.map(({ name }) => name), ...adjustments.map(({ label }) => label)];
}

/** The lines of `receipt` in printed order. `suggestions` is parallel to `listPrintedNames`. */
export function createReviewLines(
  receipt: ParsedReceipt,
  suggestions: LineSuggestion[],
): ReviewLine[] {
  const itemLines = receipt.items.map((item, index) => ({
    lineNumber: item.lineNumber,
    kind: 'item' as const,
    printedName: item.name,
    printedAmount: { quantity: item.quantity, unit: item.unit },
    totalCents: item.totalCents,
    isPairingUncertain: item.isPairingUncertain,
    ...suggestions[index],
    // A refund has no price to learn.
    product: item.totalCents < 0 ? null : (suggestions[index]?.match?.product ?? null),
  }));
  const adjustmentLines = receipt.adjustments.map(({ lineNumber, label, cents }, index) => ({
    lineNumber,
    kind: 'adjustment' as const,
    printedName: label,
    totalCents: cents,
    storedAnswer: suggestions[receipt.items.length + index]?.storedAnswer ?? null,
  }));
  const unreadLines = receipt.unreadLines.map(({ lineNumber, text }) => ({
    lineNumber,
    kind: 'unread' as const,
    printedName: text,
  }));
  return sortBy([...itemLines, ...adjustmentLines, ...unreadLines], 'lineNumber').map(
    ({ lineNumber, ...fields }, index) =>
      applyStoredAnswer(
        createLine({ id: `${lineNumber}.${index}`, ...fields }),
        receipt.isReconciled,
      ),
  );
}
