import { useMemo } from 'react';

import { ItemEditorSheet } from '@/components/item-editor-sheet';
import { useOpenOverlay } from '@/contexts/overlay-context';
import { useServices } from '@/contexts/services-context';
import { useShowToast } from '@/contexts/toast-context';
import { useDatabaseMutation } from '@/hooks/use-database-mutation';
import { useSetTripItemChecked } from '@/hooks/use-open-trip';
import { getPurchaseQuantity } from '@/lib/estimate';
import type { Amount } from '@/lib/unit-rewrite';
import { ItemSources } from '@/screens/trip/item-sources';
import { ShelfPriceSheet } from '@/screens/trip/shelf-price-sheet';
import {
  deleteTripItem,
  restoreTripItem,
  updateTripItem,
} from '@/services/database/repositories/trip-item-edits';
import type { TripItem } from '@/types/domain';

export type TripItemActions = {
  checkItem: (item: TripItem, checked: boolean) => void;
  priceItem: (item: TripItem) => void;
  editItem: (item: TripItem) => void;
  deleteItem: (item: TripItem) => void;
  rewriteItem: (item: TripItem, amount: Amount) => void;
};

/** The result is referentially stable, so that a change to one row renders no other. */
export function useTripItemActions(): TripItemActions {
  const services = useServices();
  const openOverlay = useOpenOverlay();
  const showToast = useShowToast();
  const setChecked = useSetTripItemChecked();
  const runDelete = useDatabaseMutation(deleteTripItem, { isRepeatable: true });
  const runRestore = useDatabaseMutation(restoreTripItem);
  const runUpdate = useDatabaseMutation(updateTripItem);

  return useMemo(() => {
    function checkItem(item: TripItem, checked: boolean): void {
      services.playHaptic('selection');
      setChecked(item.id, checked);
    }

    function deleteItem(item: TripItem): void {
      runDelete(item.id, {
        onSuccess: (deletedItem) =>
          showToast({
            message: `${item.name} removed`,
            action: { label: 'Undo', onPress: () => runRestore(deletedItem) },
          }),
      });
    }

    function editItem(item: TripItem): void {
      openOverlay(
        <ItemEditorSheet
          item={{ ...item, quantity: getPurchaseQuantity(item) }}
          onSave={(changes, onSuccess) => runUpdate({ itemId: item.id, ...changes }, { onSuccess })}
          onDelete={() => deleteItem(item)}
        >
          <ItemSources item={item} />
        </ItemEditorSheet>,
      );
    }

    function priceItem(item: TripItem): void {
      openOverlay(
        <ShelfPriceSheet
          item={item}
          onEdit={() => editItem(item)}
          onDelete={() => deleteItem(item)}
        />,
      );
    }

    function rewriteItem({ id, category }: TripItem, amount: Amount): void {
      runUpdate({ itemId: id, category, ...amount });
    }

    return { checkItem, priceItem, editItem, deleteItem, rewriteItem };
  }, [openOverlay, runDelete, runRestore, runUpdate, services, setChecked, showToast]);
}
