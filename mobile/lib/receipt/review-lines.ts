import sortBy from 'lodash/sortBy';

import { categorizeProduct } from '@/lib/categorize';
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
    product: null,
    isReviewed: false,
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

/** The lines of `receipt` in printed order. `suggestions` is parallel to `receipt.items`. */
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
  const adjustmentLines = receipt.adjustments.map(({ lineNumber, label, cents }) => ({
    lineNumber,
    kind: 'adjustment' as const,
    printedName: label,
    totalCents: cents,
  }));
  const unreadLines = receipt.unreadLines.map(({ lineNumber, text }) => ({
    lineNumber,
    kind: 'unread' as const,
    printedName: text,
  }));
  return sortBy([...itemLines, ...adjustmentLines, ...unreadLines], 'lineNumber').map(
    ({ lineNumber, ...fields }, index) => createLine({ id: `${lineNumber}.${index}`, ...fields }),
  );
}
