import { useState, type ReactElement } from 'react';

import { DateField } from '@/components/ui/date-field';
import { useCloseOverlay } from '@/contexts/overlay-context';
import { useDatabaseMutation } from '@/hooks/use-database-mutation';
import { createClosedTripDraft } from '@/lib/closing-draft';
import { ClosingSheet } from '@/screens/closing/closing-sheet';
import type { ClosedTrip } from '@/services/database/repositories/closed-trip';
import { updateClosedTrip } from '@/services/database/repositories/closing';

export function EditTripSheet({ trip }: { trip: ClosedTrip }): ReactElement {
  const closeOverlay = useCloseOverlay();
  const runUpdateClosedTrip = useDatabaseMutation(updateClosedTrip);
  const [initialDraft] = useState(() => createClosedTripDraft(trip));
  const [closedAt, setClosedAt] = useState(trip.closedAt);
  return (
    <ClosingSheet
      title="Edit trip"
      submitLabel="Save changes"
      initialDraft={initialDraft}
      isTripOpen={false}
      hasOtherChanges={closedAt !== trip.closedAt}
      renderFields={() => <DateField timestamp={closedAt} onChange={setClosedAt} />}
      onSubmit={(draft) =>
        runUpdateClosedTrip({ ...draft, tripId: trip.id, closedAt }, { onSuccess: closeOverlay })
      }
    />
  );
}
