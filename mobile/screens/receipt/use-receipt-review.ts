import sumBy from 'lodash/sumBy';
import { useMemo, useState } from 'react';

import { useMoneyFormat } from '@/contexts/settings-context';
import { useField, type Field } from '@/hooks/use-field';
import type { ClosingDraft, DraftItem } from '@/lib/closing-draft';
import { formatOptionalMoneyInput, parseMoney } from '@/lib/money';
import { getPurchases, type AmountAnswers, type ReceiptPurchase } from '@/lib/receipt/purchases';
import { addUnmatchedLines, type ReviewLine } from '@/lib/receipt/review-lines';
import type { Amount } from '@/lib/unit-rewrite';

export type ReceiptReviewState = {
  lines: ReviewLine[];
  purchases: ReceiptPurchase[];
  totalField: Field<{ ok: true; cents: number }>;
  /** The total minus all lines, or null without a valid total. */
  unexplainedCents: number | null;
  /** The trip's items that no line pays for. */
  missingItems: { item: DraftItem; isKept: boolean }[];
  isDirty: boolean;
  /** The purchase that `line` would be part of once saved. */
  previewPurchase: (line: ReviewLine) => ReceiptPurchase | undefined;
  /** Adds or replaces `line`. `amount` answers for its whole purchase. */
  saveLine: (line: ReviewLine, amount?: Amount) => void;
  ignoreLine: (line: ReviewLine) => void;
  addUnmatched: () => void;
  setItemKept: (itemId: string, isKept: boolean) => void;
};

function upsertLine(lines: ReviewLine[], line: ReviewLine): ReviewLine[] {
  const index = lines.findIndex(({ id }) => id === line.id);
  return index < 0 ? [...lines, line] : lines.map((old) => (old.id === line.id ? line : old));
}

export function useReceiptReview(
  draft: ClosingDraft,
  initialLines: ReviewLine[],
  printedTotalCents: number | null,
): ReceiptReviewState {
  const format = useMoneyFormat();
  const [editedLines, setLines] = useState<ReviewLine[] | null>(null);
  const [amountAnswers, setAmountAnswers] = useState<AmountAnswers>({});
  const [keptAnswers, setKeptAnswers] = useState<Record<string, boolean>>({});
  const initialCents = printedTotalCents ?? draft.receiptCents;
  const totalField = useField(formatOptionalMoneyInput(initialCents, format), (text) =>
    parseMoney(text, format),
  );

  const lines = editedLines ?? initialLines;
  const purchases = useMemo(
    () => getPurchases(lines, draft.items, amountAnswers),
    [lines, draft.items, amountAnswers],
  );
  const lineSumCents = sumBy(lines, (line) => (line.isIgnored ? 0 : (line.totalCents ?? 0)));
  const unexplainedCents = totalField.value && totalField.value.cents - lineSumCents;
  const paidItemIds = new Set(purchases.flatMap((purchase) => purchase.itemIds));
  // Once the lines explain the whole total, no money is left for an item without a line.
  const missingItems = draft.items
    .filter((item) => !paidItemIds.has(item.id))
    .map((item) => ({
      item,
      isKept: keptAnswers[item.id] ?? (item.isBought && unexplainedCents !== 0),
    }));

  function previewPurchase(line: ReviewLine): ReceiptPurchase | undefined {
    return getPurchases(upsertLine(lines, line), draft.items, amountAnswers).find(({ lineIds }) =>
      lineIds.includes(line.id),
    );
  }

  function saveLine(line: ReviewLine, amount?: Amount): void {
    setLines(upsertLine(lines, { ...line, isReviewed: true, isIgnored: false }));
    const purchase = amount && previewPurchase(line);
    if (purchase) setAmountAnswers({ ...amountAnswers, [purchase.key]: amount });
  }

  return {
    lines,
    purchases,
    totalField,
    unexplainedCents,
    missingItems,
    isDirty: editedLines !== null || totalField.isDirty || Object.keys(keptAnswers).length > 0,
    previewPurchase,
    saveLine,
    ignoreLine: (line) =>
      setLines(upsertLine(lines, { ...line, product: null, isReviewed: true, isIgnored: true })),
    addUnmatched: () => setLines(addUnmatchedLines(lines)),
    setItemKept: (itemId, isKept) => setKeptAnswers({ ...keptAnswers, [itemId]: isKept }),
  };
}
