import { router } from 'expo-router';

import { NameSheet } from '@/components/name-sheet';
import { Dialog } from '@/components/ui/dialog';
import { MenuSheet } from '@/components/ui/menu-sheet';
import { goBack } from '@/components/ui/screen-header';
import { useOpenOverlay } from '@/contexts/overlay-context';
import { useServices } from '@/contexts/services-context';
import { useDatabaseMutation } from '@/hooks/use-database-mutation';
import { formatDay } from '@/lib/dates';
import type { ClosedTrip } from '@/services/database/repositories/closed-trip';
import { deleteClosedTrip } from '@/services/database/repositories/closing';
import { createList } from '@/services/database/repositories/lists';

/** Returns the function that opens a closed trip's menu. */
export function useClosedTripMenu(): (trip: ClosedTrip) => void {
  const { getTime } = useServices();
  const openOverlay = useOpenOverlay();
  const runCreateList = useDatabaseMutation(createList);
  const runDeleteClosedTrip = useDatabaseMutation(deleteClosedTrip);

  function openNewListSheet({ items }: ClosedTrip, day: string): void {
    openOverlay(
      <NameSheet
        title="Make a list from this trip"
        initialName={`Shop of ${day}`}
        submitLabel="Create list"
        onSubmit={(name) =>
          runCreateList({ name, items }, { onSuccess: (listId) => router.push(`/lists/${listId}`) })
        }
      />,
    );
  }

  function confirmDelete(trip: ClosedTrip): void {
    const onPress = (): void => runDeleteClosedTrip(trip.id, { onSuccess: goBack });
    openOverlay(
      <Dialog
        title="Delete this trip?"
        message="Your spending and prices are worked out again without it. This can't be undone."
        actions={[{ label: 'Delete', variant: 'danger', onPress }]}
      />,
    );
  }

  return (trip) => {
    const day = formatDay(trip.closedAt, getTime());
    openOverlay(
      <MenuSheet
        title={day}
        actions={[
          {
            label: 'Make a list from this trip',
            icon: 'list-outline',
            onPress: () => openNewListSheet(trip, day),
          },
          {
            label: 'Delete trip',
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => confirmDelete(trip),
          },
        ]}
      />,
    );
  };
}
