import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';

import { MAX_QUANTITY } from '@/constants/limits';
import type { DraftItem } from '@/lib/closing-draft';
import { getNameKey } from '@/lib/names';
import { roundQuantity } from '@/lib/quantity';
import { proposeAmount, type AmountProposal } from '@/lib/receipt/purchase-amount';
import type { LineProduct, ReviewLine } from '@/lib/receipt/review-lines';
import type { Amount } from '@/lib/unit-rewrite';

/** The lines that print one product in one unit, summed. */
export type ReceiptPurchase = AmountProposal & {
  /** Changes with the product and the lines, so that an answer never outlives its question. */
  key: string;
  lineIds: string[];
  product: LineProduct;
  /** The trip's row, or null for a product that the receipt adds. */
  item: DraftItem | null;
  printedAmount: Amount;
  totalCents: number;
  isAmountAnswered: boolean;
};

/** The shopper's amounts, by `ReceiptPurchase.key`. */
export type AmountAnswers = Record<string, Amount>;

type LineGroup = {
  product: LineProduct;
  nameKey: string;
  unit: Amount['unit'];
  lines: ReviewLine[];
};

function groupLines(lines: ReviewLine[]): LineGroup[] {
  const groups = new Map<string, LineGroup>();
  for (const line of lines) {
    if (!line.product) continue;
    const nameKey = getNameKey(line.product.name);
    const { unit } = line.printedAmount;
    const group = groups.get(`${unit} ${nameKey}`) ?? {
      product: line.product,
      nameKey,
      unit,
      lines: [],
    };
    group.lines.push(line);
    groups.set(`${unit} ${nameKey}`, group);
  }
  return [...groups.values()];
}

/** Gives each group a different row of its product, preferring the row in the printed unit. */
function pairItems(groups: LineGroup[], items: DraftItem[]): Map<LineGroup, DraftItem> {
  const itemsByNameKey = new Map(Object.entries(groupBy(items, (item) => getNameKey(item.name))));
  const unpairedItems = new Set(items);
  const pairs = new Map<LineGroup, DraftItem>();
  for (const requiresSameUnit of [true, false]) {
    for (const group of groups.filter((candidate) => !pairs.has(candidate))) {
      const item = itemsByNameKey
        .get(group.nameKey)
        ?.find((row) => unpairedItems.has(row) && (!requiresSameUnit || row.unit === group.unit));
      if (!item) continue;
      unpairedItems.delete(item);
      pairs.set(group, item);
    }
  }
  return pairs;
}

export function getPurchases(
  lines: ReviewLine[],
  items: DraftItem[],
  amountAnswers: AmountAnswers,
): ReceiptPurchase[] {
  const groups = groupLines(lines);
  const itemsByGroup = pairItems(groups, items);
  return groups.map((group) => {
    const { product, unit } = group;
    const item = itemsByGroup.get(group) ?? null;
    const lineIds = group.lines.map((line) => line.id);
    const key = `${lineIds.join()} ${group.nameKey}`;
    const quantity = roundQuantity(sumBy(group.lines, (line) => line.printedAmount.quantity));
    const printedAmount = { quantity: Math.min(quantity, MAX_QUANTITY), unit };
    const totalCents = sumBy(group.lines, (line) => line.totalCents ?? 0);
    const { amount, options } = proposeAmount({
      printedName: group.lines[0]?.printedName ?? '',
      printedAmount,
      totalCents,
      listedAmount: item && { quantity: item.quantity, unit: item.unit },
      product,
      isRemembered: group.lines.every(
        ({ match }) => match?.source === 'stored' && match.product.id === product.id,
      ),
    });
    const answer = amountAnswers[key];
    return {
      key,
      lineIds,
      product,
      item,
      printedAmount,
      totalCents,
      amount: answer ?? amount,
      options,
      isAmountAnswered: answer !== undefined,
    };
  });
}
