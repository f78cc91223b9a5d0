import { Fragment, useState, type ReactElement, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { MoneyField } from '@/components/ui/money-field';
import { Sheet } from '@/components/ui/sheet';
import { SignedMoneyField } from '@/components/ui/signed-money-field';
import { FieldError } from '@/components/ui/text-field';
import { usePriceCheck } from '@/components/use-price-check';
import { useOpenOverlay } from '@/contexts/overlay-context';
import { useMoneyFormat, useSettings } from '@/contexts/settings-context';
import { usePriceVolatility } from '@/hooks/use-price-review';
import { evaluateClosing } from '@/lib/closing';
import {
  completeDraft,
  getBoughtItems,
  getRepricedItems,
  type ClosingDraft,
  type CompleteDraft,
  type DraftItem,
} from '@/lib/closing-draft';
import { describeExpectation } from '@/lib/closing-text';
import { rankPricesToReview, type PriceToReview } from '@/lib/price-review';
import { ClosingOutcome } from '@/screens/closing/closing-outcome';
import { PriceInputs, usePriceFocus } from '@/screens/closing/price-inputs';
import { useClosingForm } from '@/screens/closing/use-closing-form';
import { PasteReceiptSheet } from '@/screens/receipt/paste-receipt-sheet';

type Props = {
  title: string;
  submitLabel: string;
  /** Must keep its identity between renders. */
  initialDraft: ClosingDraft;
  isTripOpen: boolean;
  /** True if the caller's own fields hold an edit. */
  hasOtherChanges?: boolean;
  onSubmit: (draft: CompleteDraft) => void;
  /** The caller's own fields. */
  renderFields: (draft: ClosingDraft) => ReactNode;
};

/** More rows than this would push the chips out of view, so the chips then come first. */
const MAX_ROWS_ABOVE_CHIPS = 4;

/** Ranks `baseDraft`, which typing does not change, so that no row moves under the thumb. */
function usePricesToReview(baseDraft: ClosingDraft): PriceToReview<DraftItem>[] {
  const items = getBoughtItems(baseDraft);
  const { data: volatility, isPending } = usePriceVolatility(
    items.flatMap(({ id, productId, unit }) => (productId ? { id, productId, unit } : [])),
  );
  return isPending ? [] : rankPricesToReview(items, volatility ?? {});
}

/** The form that closes a trip or edits a closed one. */
export function ClosingSheet({
  title,
  submitLabel,
  initialDraft,
  isTripOpen,
  hasOtherChanges = false,
  onSubmit,
  renderFields,
}: Props): ReactElement {
  const format = useMoneyFormat();
  const { matchToleranceCents } = useSettings();
  const openOverlay = useOpenOverlay();
  const checkPrices = usePriceCheck();
  const form = useClosingForm(initialDraft);
  const focus = usePriceFocus();
  const [showsAllPrices, setShowsAllPrices] = useState(false);
  const [isAdjustmentRequested, setIsAdjustmentRequested] = useState(false);
  const { draft, baseDraft } = form;

  const input = completeDraft(draft);
  const result = input && evaluateClosing({ ...input, toleranceCents: matchToleranceCents });
  const pricesToReview = usePricesToReview(baseDraft);
  const needsReview = result !== null && result.outcome !== 'confirmed';
  const showsReview = needsReview || showsAllPrices || Object.keys(form.priceTexts).length > 0;
  const reviewRows = showsReview ? pricesToReview : [];
  const reviewedIds = new Set(pricesToReview.map(({ item }) => item.id));
  const otherRows = getBoughtItems(baseDraft).flatMap((item) =>
    reviewedIds.has(item.id) ? [] : { item },
  );
  const firstReviewedId = reviewRows[0]?.item.id;
  const showsAdjustment = isAdjustmentRequested || baseDraft.adjustmentCents !== 0;
  const areChipsFirst = showsAllPrices || pricesToReview.length > MAX_ROWS_ABOVE_CHIPS;

  function submit(): void {
    const validDraft = form.validate();
    if (validDraft)
      checkPrices(getRepricedItems(validDraft, baseDraft), () => onSubmit(validDraft));
  }

  function openPasteSheet(): void {
    openOverlay(
      <PasteReceiptSheet draft={draft} isTripOpen={isTripOpen} onAccept={form.replaceDraft} />,
    );
  }

  const prices = (
    <PriceInputs
      key="prices"
      rows={showsAllPrices ? [...reviewRows, ...otherRows] : reviewRows}
      form={form}
      focus={focus}
    />
  );
  const options = (
    <Fragment key="options">
      <ChipGroup>
        <Chip icon="clipboard-outline" label="Paste receipt" onPress={openPasteSheet} />
        {!showsAllPrices && <Chip label="All prices" onPress={() => setShowsAllPrices(true)} />}
        {!showsAdjustment && (
          <Chip label="Tax & extras" onPress={() => setIsAdjustmentRequested(true)} />
        )}
      </ChipGroup>
      {showsAdjustment && (
        <SignedMoneyField
          label="Tax & extras"
          hint="Tax, deposits and coupons"
          autoFocus={isAdjustmentRequested}
          {...form.adjustmentField.inputProps}
        />
      )}
    </Fragment>
  );

  return (
    <Sheet
      title={title}
      subtitle={describeExpectation(draft, format)}
      hasUnsavedChanges={form.isDirty || hasOtherChanges}
      footer={
        <>
          {areChipsFirst && form.hasErrors && (
            <FieldError message="Correct the marked amount first" />
          )}
          <Button label={submitLabel} onPress={submit} />
        </>
      }
    >
      <MoneyField
        label="Receipt total"
        variant="title"
        autoFocus={isTripOpen}
        returnKeyType={firstReviewedId ? 'next' : 'done'}
        submitBehavior={firstReviewedId ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={() => firstReviewedId && focus.focusInput(firstReviewedId)}
        {...form.totalField.inputProps}
      />
      {result && (
        <ClosingOutcome
          draft={draft}
          result={result}
          onCorrect={focus.focusInput}
          onInferenceChange={form.setInferenceAccepted}
        />
      )}
      {renderFields(draft)}
      {areChipsFirst ? [options, prices] : [prices, options]}
    </Sheet>
  );
}
