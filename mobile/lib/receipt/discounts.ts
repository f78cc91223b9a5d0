import { hasKeyword } from '@/lib/receipt/classify-label';
import type { ScannedLine } from '@/lib/receipt/types';

/** An item's line and what is left to pay for it. */
export type Purchase = { line: ScannedLine; totalCents: number };

export type DiscountContext = {
  /** The purchases printed before the discount. */
  purchases: Purchase[];
  isAfterSubtotal: boolean;
  /** The discounts between the last item and the next sum, if the discount is one of them. */
  trailingDiscounts: ScannedLine[];
};

const MAX_LOOKBACK_COUNT = 200;
const MIN_WORD_LENGTH = 4;

function namesPurchase(discount: ScannedLine, { line }: Purchase): boolean {
  if (line.itemCode !== null && line.itemCode.length > 3) {
    if (discount.text.includes(line.itemCode)) return true;
  }
  const nameWords = line.words.filter((word) => word.length >= MIN_WORD_LENGTH).slice(0, 2);
  return nameWords.length > 0 && nameWords.every((word) => discount.words.includes(word));
}

function contradictsPercentage({ text }: ScannedLine, cents: number, purchase: Purchase): boolean {
  const percentage = Number(/(?<![\d.,])(\d{1,2}) ?%/.exec(text)?.[1]);
  return Math.abs((purchase.totalCents * percentage) / 100 - cents) > 1;
}

/** Gives the purchase that a discount of `cents` belongs to, or undefined for the whole basket. */
export function findDiscountedPurchase(
  discount: ScannedLine,
  cents: number,
  { purchases, isAfterSubtotal, trailingDiscounts }: DiscountContext,
): Purchase | undefined {
  const namedPurchase = purchases
    .slice(-MAX_LOOKBACK_COUNT)
    .findLast((purchase) => purchase.totalCents >= cents && namesPurchase(discount, purchase));
  if (namedPurchase) return namedPurchase;

  const lastPurchase = purchases.at(-1);
  if (!lastPurchase || isAfterSubtotal || lastPurchase.totalCents < cents) return undefined;
  if (trailingDiscounts.length === 0) return lastPurchase;

  const isBasketDiscount =
    trailingDiscounts[0] !== discount ||
    trailingDiscounts[1]?.label === discount.label ||
    hasKeyword(discount.words, 'basket') ||
    contradictsPercentage(discount, cents, lastPurchase);
  return isBasketDiscount ? undefined : lastPurchase;
}

/** Gives the index of the purchase that `line` cancels, or -1. */
export function findVoidedIndex(line: ScannedLine, purchases: Purchase[]): number {
  const cents = Math.abs(line.cents ?? 0);
  const namedIndex = purchases.findLastIndex(
    (purchase) =>
      purchase.line.cents === cents &&
      (purchase.line.label === line.label ||
        (line.kind === 'void' && namesPurchase(line, purchase))),
  );
  if (namedIndex >= 0 || line.kind !== 'void') return namedIndex;
  return purchases.findLastIndex((purchase) => purchase.line.cents === cents);
}
