import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';

import { MAX_QUANTITY } from '@/constants/limits';
import type { DraftItem } from '@/lib/closing-draft';
import { sumLineTotals } from '@/lib/estimate';
import { getNameKey } from '@/lib/names';
import { findLineTotal } from '@/lib/price';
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
  /** The rows summed into `item`: after a merge, a closed trip can hold one product twice. */
  itemIds: string[];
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

/** Sums `rows` of one product and unit, keeping the sum of their estimates if each has one. */
function sumRows(rows: DraftItem[]): DraftItem | null {
  const [firstRow = null] = rows;
  if (!firstRow || rows.length === 1) return firstRow;
  const quantity = Math.min(roundQuantity(sumBy(rows, 'quantity')), MAX_QUANTITY);
  const { cents, isComplete } = sumLineTotals(
    rows.map((row) => findLineTotal(row.estimatedPrice, row.quantity)),
  );
  const isInferred = rows.some((row) => row.estimatedPrice?.isInferred);
  const estimatedPrice =
    isComplete && cents > 0 ? { cents, perQuantity: quantity, isInferred } : null;
  return { ...firstRow, quantity, estimatedPrice };
}

/** Gives each group its product's rows in one unit, preferring the printed unit. */
function pairRows(groups: LineGroup[], items: DraftItem[]): Map<LineGroup, DraftItem[]> {
  const itemsByNameKey = new Map(Object.entries(groupBy(items, (item) => getNameKey(item.name))));
  const pairs = new Map<LineGroup, DraftItem[]>();
  for (const requiresSameUnit of [true, false]) {
    for (const group of groups.filter((candidate) => !pairs.has(candidate))) {
      const unpairedRows = itemsByNameKey.get(group.nameKey) ?? [];
      const unit = requiresSameUnit ? group.unit : unpairedRows[0]?.unit;
      const [rows, otherRows] = partition(unpairedRows, (row) => row.unit === unit);
      if (rows.length === 0) continue;
      itemsByNameKey.set(group.nameKey, otherRows);
      pairs.set(group, rows);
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
  const rowsByGroup = pairRows(groups, items);
  return groups.map((group) => {
    const { product, unit } = group;
    const rows = rowsByGroup.get(group) ?? [];
    const item = sumRows(rows);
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
      isRecipeAmount: item?.isRecipeAmount ?? false,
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
      itemIds: rows.map((row) => row.id),
      printedAmount,
      totalCents,
      amount: answer ?? amount,
      options,
      isAmountAnswered: answer !== undefined,
    };
  });
}
