import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { CheckboxRow } from '@/components/ui/checkbox-row';
import { Dialog } from '@/components/ui/dialog';
import { RowGroup } from '@/components/ui/row-group';
import { useOpenOverlay } from '@/contexts/overlay-context';
import { useServices } from '@/contexts/services-context';
import { useMoneyFormat } from '@/contexts/settings-context';
import { useDatabaseMutation } from '@/hooks/use-database-mutation';
import { createOpenTripDraft, type ClosingDraft, type CompleteDraft } from '@/lib/closing-draft';
import { formatDay } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { formatCount } from '@/lib/text';
import { ClosingSheet } from '@/screens/closing/closing-sheet';
import { closeTripUnlessDuplicate } from '@/services/database/repositories/closing';
import { NEXT_TIME_LIST_NAME } from '@/services/database/repositories/next-time-list';
import type { OpenTrip } from '@/types/domain';

type Props = { trip: OpenTrip; removesUnbought: boolean };

export function CloseTripSheet({ trip, removesUnbought }: Props): ReactElement {
  const format = useMoneyFormat();
  const { getTime, playHaptic } = useServices();
  const openOverlay = useOpenOverlay();
  const runCloseTrip = useDatabaseMutation(closeTripUnlessDuplicate);
  const [initialDraft] = useState(() => createOpenTripDraft(trip.items, removesUnbought));
  const [savesUnboughtItems, setSavesUnboughtItems] = useState(false);

  function submitDraft(draft: CompleteDraft, allowsDuplicate: boolean): void {
    runCloseTrip(
      { ...draft, tripId: trip.id, savesUnboughtItems, allowsDuplicate },
      {
        onSuccess(duplicateClosedAt) {
          if (duplicateClosedAt !== null) return confirmDuplicate(draft, duplicateClosedAt);
          playHaptic('success');
          router.navigate('/history');
          router.push(`/trips/${trip.id}`);
        },
      },
    );
  }

  function confirmDuplicate(draft: CompleteDraft, duplicateClosedAt: number): void {
    openOverlay(
      <Dialog
        title="Already added?"
        message={`You have a past receipt of ${formatMoney(draft.receiptCents, format)} on ${formatDay(duplicateClosedAt, getTime())}. If it's for this trip, closing counts it twice: discard the trip, or first delete that receipt in History.`}
        actions={[{ label: 'Close anyway', onPress: () => submitDraft(draft, true) }]}
      />,
    );
  }

  function renderUnboughtOption(draft: ClosingDraft): ReactElement | null {
    const unboughtCount = trip.items.filter(({ id }) =>
      draft.items.some((item) => item.id === id && !item.isBought),
    ).length;
    if (unboughtCount === 0) return null;
    return (
      <RowGroup>
        <CheckboxRow
          title={`Save ${formatCount(unboughtCount, 'unbought item')}`}
          subtitle={`To your “${NEXT_TIME_LIST_NAME}” list`}
          isChecked={savesUnboughtItems}
          onChange={setSavesUnboughtItems}
        />
      </RowGroup>
    );
  }

  return (
    <ClosingSheet
      title="Close trip"
      submitLabel="Close trip"
      initialDraft={initialDraft}
      isTripOpen
      renderFields={renderUnboughtOption}
      onSubmit={(draft) => submitDraft(draft, false)}
    />
  );
}
