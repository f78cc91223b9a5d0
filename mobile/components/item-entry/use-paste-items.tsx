import { PasteReviewOverlay } from '@/components/item-entry/paste-review-overlay';
import { PasteTextSheet, type PastedItems } from '@/components/item-entry/paste-text-sheet';
import { useOpenOverlay } from '@/contexts/overlay-context';
import { useServices } from '@/contexts/services-context';
import { useMoneyFormat } from '@/contexts/settings-context';
import { createPasteReviewLines, type PasteReview } from '@/lib/paste-review';
import { parsePastedItems } from '@/lib/pasted-items';
import type { ItemInput } from '@/types/domain';

type PasteActions = {
  pasteClipboard: () => void;
  reviewText: (text: string, options?: { hasUnsavedChanges?: boolean }) => void;
};

/** Leads pasted text through its review to `onAdd`. A failed write reopens the review as it was. */
export function usePasteItems(
  onAdd: (entries: ItemInput[], onFailure: () => void) => void,
): PasteActions {
  const format = useMoneyFormat();
  const services = useServices();
  const openOverlay = useOpenOverlay();

  function openReview(review: PasteReview, hasUnsavedChanges: boolean): void {
    openOverlay(
      <PasteReviewOverlay
        review={review}
        hasUnsavedChanges={hasUnsavedChanges}
        onAdd={(entries, finalReview) => onAdd(entries, () => openReview(finalReview, true))}
      />,
    );
  }

  function startReview({ lines, headings }: PastedItems, hasUnsavedChanges: boolean): void {
    openReview({ lines: createPasteReviewLines(lines), headings }, hasUnsavedChanges);
  }

  function reviewText(text: string, { hasUnsavedChanges = false } = {}): void {
    const result = parsePastedItems(text, format);
    if (result.ok) {
      startReview(result, hasUnsavedChanges);
      return;
    }
    openOverlay(
      <PasteTextSheet
        initialText={text}
        initialError={text.trim() === '' ? null : result.reason}
        onReview={(pastedItems) => startReview(pastedItems, true)}
      />,
    );
  }

  function pasteClipboard(): void {
    void services.readClipboard().then(reviewText, () => reviewText(''));
  }

  return { pasteClipboard, reviewText };
}
