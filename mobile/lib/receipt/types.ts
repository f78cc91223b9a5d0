import type { Unit } from '@/types/domain';

export type ReceiptItem = {
  /** The printed name, without item codes and tax letters. Empty if only an amount was printed. */
  name: string;
  quantity: number;
  unit: Unit;
  /** The amount paid, after the item's own discounts. */
  totalCents: number;
  /** The sum of the item's own discounts, as a non-negative number. */
  discountCents: number;
  /** False if `quantity` and `unit` are the defaults, 1 and `unit`. */
  isQuantityPrinted: boolean;
  /** True if the name and the amount were paired across misaligned columns. */
  isPairingUncertain: boolean;
  /** The 1-based line of the name in the parsed text. */
  lineNumber: number;
};

export type AdjustmentKind = 'tax' | 'deposit' | 'discount' | 'fee' | 'rounding';

export type ReceiptAdjustment = {
  kind: AdjustmentKind;
  label: string;
  cents: number;
  lineNumber: number;
};

export type UnreadLine = { text: string; lineNumber: number };

export type ParsedReceipt = {
  items: ReceiptItem[];
  adjustments: ReceiptAdjustment[];
  /** The sum of `adjustments`. */
  adjustmentCents: number;
  /** The printed total, or null if none was found. */
  totalCents: number | null;
  /** True if `items` is not empty and `unexplainedCents` is 0. */
  isReconciled: boolean;
  /** `totalCents` minus the items and the adjustment, or null without a total. */
  unexplainedCents: number | null;
  /** Lines among the items that were neither used nor recognised as carrying no charge. */
  unreadLines: UnreadLine[];
  /** The printed date as `YYYY-MM-DD`, or null. */
  date: string | null;
};

export type LineKind =
  /** A product name, or any text with no keyword. */
  | 'text'
  /** No label: only an amount, a quantity, a code or a tax letter. */
  | 'unlabeled'
  | 'heading'
  /** Carries no charge, whatever amount it shows. */
  | 'note'
  | 'subtotal'
  | 'total'
  | 'amountDue'
  /** Holds a total keyword, but may be a product or a section's sum. */
  | 'possibleTotal'
  | 'tender'
  | 'salesTax'
  | 'vat'
  | 'deposit'
  | 'fee'
  | 'rounding'
  | 'discount'
  /** A reduction that is usually already in the price, such as "you saved". */
  | 'saving'
  | 'discountTotal'
  | 'loyaltyPrice'
  | 'regularPrice'
  | 'void';

export type PrintedQuantity = {
  quantity: number;
  unit: Unit;
  /** The price of one `unit`, unrounded, or null if none was printed. */
  unitCents: number | null;
};

export type ScannedLine = {
  lineNumber: number;
  /** The line as printed, including its indentation. */
  text: string;
  kind: LineKind;
  label: string;
  /** The words of `label`, in lower case and without accents. */
  words: string[];
  itemCode: string | null;
  cents: number | null;
  printedQuantity: PrintedQuantity | null;
  isPairingUncertain: boolean;
};
