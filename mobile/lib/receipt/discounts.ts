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
/** The items before the last that a "3 for 2" offer can cover. */
const MULTI_BUY_LOOKBACK_COUNT = 2;
/** A discount above this share of a price is too deep to be taken for that item's own. */
const DEEP_DISCOUNT_SHARE = 0.6;
const LAST_TWO_AMOUNTS = /(?:^|\s)\p{Sc}?(\d{1,4})[.,](\d\d) +\p{Sc}?\d{1,4}[.,]\d\d\D*$/u;

function namesPurchase(discount: ScannedLine, { line }: Purchase): boolean {
  if (line.itemCode !== null && line.itemCode.length > 3) {
    if (discount.text.includes(line.itemCode)) return true;
  }
  if (line.words.length > 1 && discount.words.includes(line.words.join(''))) return true;
  const nameWords = line.words.filter((word) => word.length >= MIN_WORD_LENGTH).slice(0, 2);
  return nameWords.length > 0 && nameWords.every((word) => discount.words.includes(word));
}

function exceedsPercentage({ text }: ScannedLine, cents: number, purchase: Purchase): boolean {
  const percentage = Number(/(?<![\d.,])(\d{1,2}) ?%/.exec(text)?.[1]);
  return cents - (purchase.totalCents * percentage) / 100 > 1;
}

/** Tests whether the line of `purchase` prints a regular price that is `cents` above its amount. */
export function isAlreadyDeducted(purchase: Purchase | undefined, cents: number): boolean {
  if (!purchase || purchase.line.printedQuantity?.unitCents) return false;
  const [, wholePart, fraction] = LAST_TWO_AMOUNTS.exec(purchase.line.text) ?? [];
  return Number(`${wholePart}${fraction}`) === purchase.totalCents + cents;
}

/** A "cheapest free" offer prints after the last item of its group, which may be a dearer one. */
function findFreePurchase(purchases: Purchase[], cents: number): Purchase | undefined {
  const lastCents = purchases.at(-1)?.totalCents ?? 0;
  if (cents >= lastCents || cents <= lastCents * DEEP_DISCOUNT_SHARE) return undefined;
  return purchases
    .slice(-1 - MULTI_BUY_LOOKBACK_COUNT, -1)
    .findLast(({ totalCents }) => totalCents === cents);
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
  const purchase = findFreePurchase(purchases, cents) ?? lastPurchase;
  if (trailingDiscounts.length === 0) return purchase;

  const isBasketDiscount =
    trailingDiscounts[0] !== discount ||
    trailingDiscounts[1]?.label === discount.label ||
    hasKeyword(discount.words, 'basket') ||
    exceedsPercentage(discount, cents, lastPurchase);
  return isBasketDiscount ? undefined : purchase;
}

/** Gives the purchase that `line` cancels in full. */
export function findVoidedPurchase(line: ScannedLine, purchases: Purchase[]): Purchase | undefined {
  const candidates = purchases
    .slice(-MAX_LOOKBACK_COUNT)
    .filter((purchase) => purchase.line.cents === Math.abs(line.cents ?? 0));
  if (line.kind !== 'void')
    return candidates.findLast((purchase) => purchase.line.label === line.label);
  return candidates.findLast((purchase) => namesPurchase(line, purchase)) ?? candidates.at(-1);
}

/** Takes the pieces that `line` cancels off a purchase of several. Gives false if there is none. */
export function voidPieces(line: ScannedLine, purchases: Purchase[]): boolean {
  const cents = Math.abs(line.cents ?? 0);
  const purchase = purchases
    .slice(-MAX_LOOKBACK_COUNT)
    .findLast((candidate) => candidate.line.label === line.label);
  const printedQuantity = purchase?.line.printedQuantity;
  if (!purchase || !printedQuantity?.unitCents || purchase.totalCents <= cents) return false;

  const pieceCount = cents / printedQuantity.unitCents;
  if (!Number.isInteger(pieceCount) || printedQuantity.unit !== 'unit') return false;
  if (pieceCount >= printedQuantity.quantity) return false;

  purchase.totalCents -= cents;
  purchase.line = {
    ...purchase.line,
    cents: (purchase.line.cents ?? 0) - cents,
    printedQuantity: { ...printedQuantity, quantity: printedQuantity.quantity - pieceCount },
  };
  return true;
}
