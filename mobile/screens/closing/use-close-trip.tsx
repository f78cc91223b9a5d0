import { Dialog } from '@/components/ui/dialog';
import { useOpenOverlay } from '@/contexts/overlay-context';
import { useShowToast } from '@/contexts/toast-context';
import { formatCount } from '@/lib/text';
import { CloseTripSheet } from '@/screens/closing/close-trip-sheet';
import type { OpenTrip, TripItem } from '@/types/domain';

const NAMED_ITEM_LIMIT = 3;

function describeUnboughtItems(items: TripItem[]): string {
  const names = items.slice(0, NAMED_ITEM_LIMIT).map((item) => item.name);
  const otherCount = items.length - names.length;
  const ending = otherCount > 0 ? ` and ${otherCount} more` : '';
  return `${formatCount(items.length, "item isn't", "items aren't")} ticked: ${names.join(', ')}${ending}.`;
}

/** Returns the function that asks about unbought items and then opens the Close trip sheet. */
export function useCloseTrip(): (trip: OpenTrip) => void {
  const openOverlay = useOpenOverlay();
  const showToast = useShowToast();

  return (trip) => {
    const openSheet = (removesUnbought: boolean): void =>
      openOverlay(<CloseTripSheet trip={trip} removesUnbought={removesUnbought} />);
    const refuseEmptyTrip = (): void =>
      showToast({ message: 'Tick at least one item to close, or discard the trip', isError: true });
    const unboughtItems = trip.items.filter((item) => !item.checked);
    const hasBoughtItems = unboughtItems.length < trip.items.length;

    if (unboughtItems.length === 0) return hasBoughtItems ? openSheet(false) : refuseEmptyTrip();
    openOverlay(
      <Dialog
        title="Remove unbought items?"
        message={describeUnboughtItems(unboughtItems)}
        actions={[
          {
            label: 'Remove',
            variant: hasBoughtItems ? 'primary' : 'secondary',
            onPress: hasBoughtItems ? () => openSheet(true) : refuseEmptyTrip,
          },
          {
            label: 'Keep as bought',
            variant: hasBoughtItems ? 'secondary' : 'primary',
            onPress: () => openSheet(false),
          },
        ]}
      />,
    );
  };
}
