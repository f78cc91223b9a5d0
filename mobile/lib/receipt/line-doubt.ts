import { getSearchKey } from '@/lib/names';
import type { ReceiptPurchase } from '@/lib/receipt/purchases';
import { isUnmatched, type ReviewLine } from '@/lib/receipt/review-lines';

export type LineDoubt = 'unread' | 'unmatched' | 'amount' | 'pairing' | 'fuzzy';

/** A purchase's question is asked once, on its first line. */
export function asksAmount(line: ReviewLine, purchase: ReceiptPurchase | undefined): boolean {
  return purchase !== undefined && purchase.options.length > 0 && purchase.lineIds[0] === line.id;
}

function isInexactMatch({ product, match, printedName }: ReviewLine): boolean {
  if (!product || match?.source !== 'fuzzy') return false;
  return getSearchKey(printedName) !== getSearchKey(product.name);
}

/** What the shopper should check about `line`, the most important first. */
export function getLineDoubts(
  line: ReviewLine,
  purchase: ReceiptPurchase | undefined,
): LineDoubt[] {
  if (line.isIgnored) return [];
  if (line.totalCents === null) return ['unread'];
  const doubts: LineDoubt[] = [];
  if (isUnmatched(line)) doubts.push('unmatched');
  if (asksAmount(line, purchase) && !purchase?.isAmountAnswered) doubts.push('amount');
  if (!line.isReviewed && line.isPairingUncertain) doubts.push('pairing');
  if (!line.isReviewed && isInexactMatch(line)) doubts.push('fuzzy');
  return doubts;
}
