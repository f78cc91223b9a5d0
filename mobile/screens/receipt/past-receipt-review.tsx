import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { DateField } from '@/components/ui/date-field';
import { Dialog } from '@/components/ui/dialog';
import { useOpenOverlay } from '@/contexts/overlay-context';
import { useServices } from '@/contexts/services-context';
import { useMoneyFormat } from '@/contexts/settings-context';
import { useDatabaseMutation } from '@/hooks/use-database-mutation';
import { EMPTY_DRAFT, type CompleteDraft } from '@/lib/closing-draft';
import { formatDay } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import type { ParsedReceipt } from '@/lib/receipt/types';
import { getPrintedTime } from '@/lib/trip-date';
import { ReceiptReview } from '@/screens/receipt/receipt-review';
import { addPastReceipt } from '@/services/database/repositories/closing';

export function PastReceiptReview({ receipt }: { receipt: ParsedReceipt }): ReactElement {
  const format = useMoneyFormat();
  const { getTime, playHaptic } = useServices();
  const openOverlay = useOpenOverlay();
  const runAddPastReceipt = useDatabaseMutation(addPastReceipt);
  const [now] = useState(getTime);
  const [pickedTime, setPickedTime] = useState<number | null>(null);
  const printedTime = getPrintedTime(receipt.date, now);
  const closedAt = pickedTime ?? printedTime ?? now;
  const initialHint =
    printedTime === null ? 'No date found. When did you shop?' : 'Date on the receipt';

  function save(draft: CompleteDraft, allowsDuplicate: boolean): void {
    runAddPastReceipt(
      { ...draft, closedAt, allowsDuplicate },
      {
        onSuccess(result) {
          if (!result.isAdded) return confirmDuplicate(draft, result.duplicateClosedAt);
          playHaptic('success');
          router.replace(`/trips/${result.tripId}`);
        },
      },
    );
  }

  function confirmDuplicate(draft: CompleteDraft, duplicateClosedAt: number): void {
    openOverlay(
      <Dialog
        title="Already added?"
        message={`You have a trip of ${formatMoney(draft.receiptCents, format)} on ${formatDay(duplicateClosedAt, now)}. Adding the same receipt again counts it twice.`}
        actions={[{ label: 'Add anyway', onPress: () => save(draft, true) }]}
      />,
    );
  }

  return (
    <ReceiptReview
      receipt={receipt}
      draft={EMPTY_DRAFT}
      isTripOpen={false}
      acceptLabel="Save receipt"
      onAccept={(draft) => save(draft, false)}
    >
      <DateField
        timestamp={closedAt}
        hint={pickedTime === null ? initialHint : undefined}
        onChange={setPickedTime}
      />
    </ReceiptReview>
  );
}
