import { Dialog } from '@/components/ui/dialog';
import { MenuSheet, type MenuAction } from '@/components/ui/menu-sheet';
import { useOpenOverlay } from '@/contexts/overlay-context';
import { useMoneyFormat } from '@/contexts/settings-context';
import { useDatabaseMutation } from '@/hooks/use-database-mutation';
import { useShareText } from '@/hooks/use-share-text';
import { getPurchaseQuantity } from '@/lib/estimate';
import { formatListText } from '@/lib/list-text';
import { useListActions } from '@/screens/lists/use-list-actions';
import { AddListSheet } from '@/screens/trip/add-list-sheet';
import { discardOpenTrip } from '@/services/database/repositories/open-trip';
import type { OpenTrip, TripItem } from '@/types/domain';

/** Returns the function that opens the menu of the open trip. */
export function useTripMenu(): (trip: OpenTrip) => void {
  const format = useMoneyFormat();
  const openOverlay = useOpenOverlay();
  const shareText = useShareText();
  const { addToTrip } = useListActions();
  const runDiscard = useDatabaseMutation(discardOpenTrip);

  function shareItems(tripItems: TripItem[]): void {
    const items = tripItems.map((item) => ({ ...item, quantity: getPurchaseQuantity(item) }));
    shareText(formatListText({ name: 'Shopping trip', items }, format));
  }

  function confirmDiscard(): void {
    openOverlay(
      <Dialog
        title="Discard this trip?"
        message="Its ticks and the prices you entered will be lost. Your lists and recipes stay as they are."
        actions={[{ label: 'Discard', variant: 'danger', onPress: () => runDiscard(undefined) }]}
      />,
    );
  }

  return (trip) => {
    const uncheckedItems = trip.items.filter((item) => !item.checked);
    const isPartlyChecked = uncheckedItems.length > 0 && uncheckedItems.length < trip.items.length;
    const actions: (MenuAction | false)[] = [
      {
        label: 'Add a list',
        icon: 'list-outline',
        onPress: () => openOverlay(<AddListSheet onSelect={(list) => addToTrip(list)} />),
      },
      trip.items.length > 0 && {
        label: 'Share as text',
        description: 'Every item, without prices',
        icon: 'share-outline',
        onPress: () => shareItems(trip.items),
      },
      isPartlyChecked && {
        label: "Share what's left",
        description: 'Only the items not yet in the cart',
        icon: 'share-outline',
        onPress: () => shareItems(uncheckedItems),
      },
      {
        label: 'Discard trip',
        icon: 'trash-outline',
        isDestructive: true,
        onPress: confirmDiscard,
      },
    ];
    openOverlay(<MenuSheet title="Trip" actions={actions.filter((action) => action !== false)} />);
  };
}
