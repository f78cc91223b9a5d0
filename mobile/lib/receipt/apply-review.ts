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

/** The sum of the lines that belong to no product. */
export function sumExtras(lines: ReviewLine[]): number {
  return sumBy(lines, (line) => (line.product ? 0 : (line.totalCents ?? 0)));
}

/** The price of one printed piece where that is exact, so that the next receipt knows its size. */
function getPaidPrice({ totalCents, amount, printedAmount }: ReceiptPurchase): Price {
  const count = printedAmount.unit === 'unit' ? printedAmount.quantity : 1;
  const price = { cents: totalCents / count, perQuantity: amount.quantity / count };
  const isExact =
    Number.isInteger(price.cents) && price.perQuantity === roundQuantity(price.perQuantity);
  return isExact ? price : { cents: totalCents, perQuantity: amount.quantity };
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
    isBought: true,
  };
}

/** A printed name that the receipt gives to several products identifies none of them. */
function getPrintedNameAnswers(lines: ReviewLine[]): PrintedNameAnswer[] {
  const namedLines = lines.filter(
    ({ kind, totalCents }) => kind === 'item' && (totalCents ?? 0) >= 0,
  );
  const linesByKey = groupBy(namedLines, (line) => getPrintedNameKey(line.printedName));
  return Object.entries(linesByKey).flatMap(([key, sameLines]): PrintedNameAnswer[] => {
    const [productName, ...otherNames] = new Set(
      sameLines.flatMap((line) => line.product?.name ?? []),
    );
    if (key === '' || otherNames.length > 0) return [];
    if (productName !== undefined) return [{ key, productName, isRejected: false }];
    const rejectedName = sameLines[0]?.match?.product.name;
    return rejectedName === undefined ? [] : [{ key, productName: rejectedName, isRejected: true }];
  });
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
