import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';

import type {
  ClosingDraft,
  CompleteDraft,
  DraftItem,
  PrintedNameAnswer,
} from '@/lib/closing-draft';
import { roundQuantity } from '@/lib/quantity';
import { getPrintedNameKey } from '@/lib/receipt/name-words';
import type { ReceiptPurchase } from '@/lib/receipt/purchases';
import type { ReviewLine } from '@/lib/receipt/review-lines';
import type { Price } from '@/types/domain';

export type AcceptedReview = {
  lines: ReviewLine[];
  purchases: ReceiptPurchase[];
  receiptCents: number;
  /** The trip's items that the receipt lacks and that still count as bought. */
  keptItemIds: string[];
  /** True for a trip that is still open, whose rows follow the current prices. */
  usesCurrentPrices: boolean;
};

/** The sum of the lines that belong to no product and are not ignored. */
export function sumExtras(lines: ReviewLine[]): number {
  return sumBy(lines, (line) => (line.product || line.isIgnored ? 0 : (line.totalCents ?? 0)));
}

/** The price of one printed piece where that is exact, so that the next receipt knows its size. */
function getPaidPrice({ totalCents, amount, printedAmount }: ReceiptPurchase): Price {
  const count = printedAmount.unit === 'unit' ? printedAmount.quantity : 1;
  const price = { cents: totalCents / count, perQuantity: amount.quantity / count };
  const isExact =
    Number.isInteger(price.cents) && price.perQuantity === roundQuantity(price.perQuantity);
  return isExact ? price : { cents: totalCents, perQuantity: amount.quantity };
}

/** The size of one printed piece, where it exceeds what recipes need, so that later trips round up. */
function findPackageQuantity({ item, amount, printedAmount }: ReceiptPurchase): number | undefined {
  if (!item?.isRecipeAmount || item.unit !== amount.unit || printedAmount.unit !== 'unit') {
    return undefined;
  }
  const packageQuantity = roundQuantity(amount.quantity / printedAmount.quantity);
  const isLoose = amount.unit === 'unit' && packageQuantity <= 1;
  return amount.quantity > item.quantity && !isLoose ? packageQuantity || undefined : undefined;
}

function toDraftItem(purchase: ReceiptPurchase, usesCurrentPrices: boolean): DraftItem {
  const { item, product, amount } = purchase;
  const currentPrice = usesCurrentPrices ? (product.prices[amount.unit] ?? null) : null;
  return {
    id: item?.id ?? purchase.key,
    productId: product.id,
    name: product.name,
    category: product.category,
    ...amount,
    estimatedPrice: item?.unit === amount.unit ? item.estimatedPrice : currentPrice,
    typedPrice: getPaidPrice(purchase),
    packageQuantity: null,
    newPackageQuantity:
      findPackageQuantity(purchase) ??
      (item?.unit === amount.unit ? item.newPackageQuantity : undefined),
    isBought: true,
  };
}

/** `lines` print one name. If they have several products, it identifies none of them. */
function getPrintedNameAnswer(key: string, lines: ReviewLine[]): PrintedNameAnswer | null {
  const [productName, ...otherNames] = new Set(lines.flatMap((line) => line.product?.name ?? []));
  if (key === '' || otherNames.length > 0) return null;
  if (productName !== undefined) return { key, answer: 'product', productName };
  if (!lines.every((line) => line.isReviewed)) return null;
  const answer = lines.every((line) => line.isIgnored) ? 'ignored' : 'extra';
  return { key, answer, productName: null };
}

/** A refund or an unread line may print a product's name, so it must not replace that answer. */
function getPrintedNameAnswers(lines: ReviewLine[]): PrintedNameAnswer[] {
  const namedLines = lines.filter(
    ({ kind, totalCents }) => kind === 'adjustment' || (kind === 'item' && (totalCents ?? 0) >= 0),
  );
  return Object.entries(groupBy(namedLines, (line) => getPrintedNameKey(line.printedName))).flatMap(
    ([key, sameLines]) => getPrintedNameAnswer(key, sameLines) ?? [],
  );
}

/** Replaces the total, the adjustment and the matched rows of `draft` with those of `review`. */
export function applyReview(draft: ClosingDraft, review: AcceptedReview): CompleteDraft {
  const paidItemsById = new Map(
    review.purchases
      .map((purchase) => toDraftItem(purchase, review.usesCurrentPrices))
      .map((item) => [item.id, item]),
  );
  const tripItemIds = new Set(draft.items.map((item) => item.id));
  const tripItems = draft.items.map(
    (item) =>
      paidItemsById.get(item.id) ?? { ...item, isBought: review.keptItemIds.includes(item.id) },
  );
  return {
    ...draft,
    items: [...tripItems, ...[...paidItemsById.values()].filter(({ id }) => !tripItemIds.has(id))],
    receiptCents: review.receiptCents,
    adjustmentCents: sumExtras(review.lines),
    printedNames: getPrintedNameAnswers(review.lines),
  };
}
