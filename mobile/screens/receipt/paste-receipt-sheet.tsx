import type { ReactElement } from 'react';

import { Sheet } from '@/components/ui/sheet';
import { useCloseOverlay, useOpenOverlay } from '@/contexts/overlay-context';
import type { ClosingDraft } from '@/lib/closing-draft';
import type { ParsedReceipt } from '@/lib/receipt/types';
import { ReceiptReview } from '@/screens/receipt/receipt-review';
import { useReceiptPasteForm } from '@/screens/receipt/use-receipt-paste-form';

type Props = { draft: ClosingDraft; isTripOpen: boolean; onAccept: (draft: ClosingDraft) => void };

function TripReceiptReview({
  onAccept,
  ...props
}: Props & { receipt: ParsedReceipt }): ReactElement {
  const closeReview = useCloseOverlay();
  return (
    <ReceiptReview
      {...props}
      acceptLabel="Use these prices"
      onAccept={(draft) => {
        closeReview();
        onAccept(draft);
      }}
    />
  );
}

/** Reads a trip's receipt, and passes `draft` with the reviewed receipt applied to `onAccept`. */
export function PasteReceiptSheet({ onAccept, ...props }: Props): ReactElement {
  const openOverlay = useOpenOverlay();
  const closeSheet = useCloseOverlay();

  function accept(draft: ClosingDraft): void {
    closeSheet();
    onAccept(draft);
  }

  const { fields, button, hasText } = useReceiptPasteForm((receipt) =>
    openOverlay(<TripReceiptReview {...props} receipt={receipt} onAccept={accept} />),
  );

  return (
    <Sheet
      title="Paste receipt"
      subtitle="Every price at once, read on your phone"
      hasUnsavedChanges={hasText}
      footer={button}
    >
      {fields}
    </Sheet>
  );
}
