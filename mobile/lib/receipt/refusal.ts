import type { ParsedReceipt } from '@/lib/receipt/types';

export const MAX_RECEIPT_BYTES = 100 * 1024;

/** Tests whether `text` exceeds `MAX_RECEIPT_BYTES` in UTF-8. */
export function isOversized(text: string): boolean {
  return (
    text.length > MAX_RECEIPT_BYTES || new TextEncoder().encode(text).length > MAX_RECEIPT_BYTES
  );
}

/** Gives the message for `text` that cannot be reviewed, or null. `receipt` is its parse result. */
export function getReceiptRefusal(text: string, receipt: ParsedReceipt): string | null {
  if (isOversized(text)) return "That's too much text for one receipt. Copy only the receipt.";
  if (text.trim() === '') return "There's nothing to read. Copy your receipt's text first.";

  const namedCount = receipt.items.filter(({ name }) => name !== '').length;
  if (namedCount >= (receipt.totalCents === null ? 2 : 1)) return null;
  return receipt.totalCents === null
    ? "That doesn't look like a receipt. Copy its items, their prices and the total."
    : "There's a total, but no items with prices. Copy the whole receipt.";
}
