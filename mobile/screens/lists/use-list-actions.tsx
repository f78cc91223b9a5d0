import { router } from 'expo-router';

import { NameSheet } from '@/components/name-sheet';
import { Dialog } from '@/components/ui/dialog';
import { MenuSheet } from '@/components/ui/menu-sheet';
import { useOpenOverlay } from '@/contexts/overlay-context';
import { useDatabaseMutation } from '@/hooks/use-database-mutation';
import { deleteList, renameList } from '@/services/database/repositories/lists';
import { addListToTrip } from '@/services/database/repositories/trip-items';

type NamedList = { id: string; name: string };

type ListActions = {
  addToTrip: (list: NamedList) => void;
  openMenu: (list: NamedList) => void;
};

/** The actions that a list's card and its own screen share. */
export function useListActions({ onDeleted }: { onDeleted?: () => void } = {}): ListActions {
  const openOverlay = useOpenOverlay();
  const runAddListToTrip = useDatabaseMutation(addListToTrip);
  const runRenameList = useDatabaseMutation(renameList);
  const runDeleteList = useDatabaseMutation(deleteList);

  function addToTrip(list: NamedList, allowsRepeat = false): void {
    runAddListToTrip(
      { listId: list.id, allowsRepeat },
      { onSuccess: (isAdded) => (isAdded ? showTrip() : confirmRepeat(list)) },
    );
  }

  function confirmRepeat(list: NamedList): void {
    openOverlay(
      <Dialog
        title="Add this list again?"
        message={`“${list.name}” is already in your trip. Adding it again adds its quantities a second time.`}
        actions={[{ label: 'Add again', onPress: () => addToTrip(list, true) }]}
      />,
    );
  }

  function openRenameSheet(list: NamedList): void {
    openOverlay(
      <NameSheet
        title="Rename list"
        initialName={list.name}
        submitLabel="Save"
        onSubmit={(name, onSuccess) => runRenameList({ listId: list.id, name }, { onSuccess })}
      />,
    );
  }

  function confirmDelete(list: NamedList): void {
    const onPress = (): void => runDeleteList(list.id, { onSuccess: onDeleted });
    openOverlay(
      <Dialog
        title="Delete this list?"
        message={`“${list.name}” will be deleted. Your trips and prices stay.`}
        actions={[{ label: 'Delete', variant: 'danger', onPress }]}
      />,
    );
  }

  function openMenu(list: NamedList): void {
    openOverlay(
      <MenuSheet
        title={list.name}
        actions={[
          { label: 'Rename', icon: 'pencil-outline', onPress: () => openRenameSheet(list) },
          {
            label: 'Delete list',
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => confirmDelete(list),
          },
        ]}
      />,
    );
  }

  return { addToTrip, openMenu };
}

function showTrip(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/trip');
}
