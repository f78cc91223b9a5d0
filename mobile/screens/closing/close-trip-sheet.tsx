import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { CheckboxRow } from '@/components/ui/checkbox-row';
import { RowGroup } from '@/components/ui/row-group';
import { useServices } from '@/contexts/services-context';
import { useDatabaseMutation } from '@/hooks/use-database-mutation';
import { createOpenTripDraft, type ClosingDraft } from '@/lib/closing-draft';
import { formatCount } from '@/lib/text';
import { ClosingSheet } from '@/screens/closing/closing-sheet';
import { closeTrip } from '@/services/database/repositories/closing';
import { NEXT_TIME_LIST_NAME } from '@/services/database/repositories/next-time-list';
import type { OpenTrip } from '@/types/domain';

type Props = { trip: OpenTrip; removesUnbought: boolean };

export function CloseTripSheet({ trip, removesUnbought }: Props): ReactElement {
  const { playHaptic } = useServices();
  const runCloseTrip = useDatabaseMutation(closeTrip);
  const [initialDraft] = useState(() => createOpenTripDraft(trip.items, removesUnbought));
  const [savesUnboughtItems, setSavesUnboughtItems] = useState(false);

  function showClosedTrip(): void {
    playHaptic('success');
    router.navigate('/history');
    router.push(`/trips/${trip.id}`);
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
      onSubmit={(draft) =>
        runCloseTrip(
          { ...draft, tripId: trip.id, savesUnboughtItems },
          { onSuccess: showClosedTrip },
        )
      }
    />
  );
}
