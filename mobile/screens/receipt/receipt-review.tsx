import { useState, type ReactElement, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { FullScreenOverlay } from '@/components/ui/full-screen-overlay';
import { QueryView } from '@/components/ui/query-view';
import { ScreenFooter } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { FieldError } from '@/components/ui/text-field';
import { usePriceCheck } from '@/components/use-price-check';
import { useOpenOverlay } from '@/contexts/overlay-context';
import { useLineSuggestions } from '@/hooks/use-line-suggestions';
import { getBoughtItems, type ClosingDraft, type CompleteDraft } from '@/lib/closing-draft';
import { applyReview } from '@/lib/receipt/apply-review';
import {
  addUnmatchedLines,
  createReviewLines,
  isUnmatched,
  type LineSuggestion,
} from '@/lib/receipt/review-lines';
import type { ParsedReceipt } from '@/lib/receipt/types';
import { formatCount } from '@/lib/text';
import { ReviewList } from '@/screens/receipt/review-list';
import { UnansweredAmountsDialog } from '@/screens/receipt/unanswered-amounts-dialog';
import { UnmatchedLinesDialog } from '@/screens/receipt/unmatched-lines-dialog';
import { useReceiptReview } from '@/screens/receipt/use-receipt-review';

type Props = {
  receipt: ParsedReceipt;
  /** The trip that the receipt is for. Without items, every unmatched line starts as a new item. */
  draft: ClosingDraft;
  isTripOpen: boolean;
  acceptLabel: string;
  onAccept: (draft: CompleteDraft) => void;
  /** The caller's own fields. */
  children?: ReactNode;
};

const HEADER_PROPS = { eyebrow: 'Nothing is saved yet', title: 'Review receipt' };

function ReviewForm({
  receipt,
  draft,
  suggestions,
  ...props
}: Props & { suggestions: LineSuggestion[] }): ReactElement {
  const openOverlay = useOpenOverlay();
  const checkPrices = usePriceCheck();
  const [initialLines] = useState(() => {
    const lines = createReviewLines(receipt, suggestions);
    return draft.items.length === 0 ? addUnmatchedLines(lines) : lines;
  });
  const review = useReceiptReview(draft, initialLines, receipt.totalCents);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { lines, purchases, missingItems } = review;
  const removedCount = missingItems.filter(({ item, isKept }) => item.isBought && !isKept).length;

  function checkAmounts(onConfirm: () => void): void {
    const unansweredPurchases = purchases.filter(
      ({ options, isAmountAnswered, totalCents }) =>
        options.length > 0 && !isAmountAnswered && totalCents > 0,
    );
    if (unansweredPurchases.length === 0) return onConfirm();
    openOverlay(<UnansweredAmountsDialog purchases={unansweredPurchases} onConfirm={onConfirm} />);
  }

  function accept(): void {
    setWasSubmitted(true);
    const total = review.totalField.validate();
    if (!total || purchases.length === 0) return;
    const keptItemIds = missingItems.flatMap(({ item, isKept }) => (isKept ? item.id : []));
    const acceptedDraft = applyReview(draft, {
      lines,
      purchases,
      keptItemIds,
      receiptCents: total.cents,
      usesCurrentPrices: props.isTripOpen,
    });
    const submit = (): void =>
      checkAmounts(() =>
        checkPrices(getBoughtItems(acceptedDraft), () => props.onAccept(acceptedDraft)),
      );
    const unmatchedLines = lines.filter((line) => isUnmatched(line) && line.totalCents !== 0);
    if (unmatchedLines.length === 0) return submit();
    openOverlay(
      <UnmatchedLinesDialog
        lines={unmatchedLines}
        onAddItems={review.addUnmatched}
        onLeaveAsExtras={submit}
      />,
    );
  }

  return (
    <FullScreenOverlay {...HEADER_PROPS} hasUnsavedChanges={review.isDirty}>
      <ReviewList review={review} fields={props.children} />
      <ScreenFooter>
        {wasSubmitted && purchases.length === 0 && (
          <FieldError message="Give at least one line an item" />
        )}
        {wasSubmitted && !review.totalField.value && (
          <FieldError message="Check the total at the top" />
        )}
        {removedCount > 0 && (
          <Text variant="caption" color="textSecondary">
            {`${formatCount(removedCount, 'item')} not on the receipt will come off the trip.`}
          </Text>
        )}
        <Button label={props.acceptLabel} onPress={accept} />
      </ScreenFooter>
    </FullScreenOverlay>
  );
}

/** A full-screen overlay, so that the form it was opened from stays mounted beneath it. */
export function ReceiptReview(props: Props): ReactElement {
  const suggestionsQuery = useLineSuggestions(props.receipt, props.draft.items);

  // Checked before the error state, so that a failed refresh cannot unmount unsaved answers.
  if (suggestionsQuery.data) return <ReviewForm {...props} suggestions={suggestionsQuery.data} />;
  return (
    <FullScreenOverlay {...HEADER_PROPS}>
      <QueryView query={suggestionsQuery}>{() => null}</QueryView>
    </FullScreenOverlay>
  );
}
