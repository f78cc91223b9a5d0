import { router } from 'expo-router';

import { NameSheet } from '@/components/name-sheet';
import { Dialog } from '@/components/ui/dialog';
import { MenuSheet, type MenuAction } from '@/components/ui/menu-sheet';
import { useOpenOverlay } from '@/contexts/overlay-context';
import { useDatabaseMutation } from '@/hooks/use-database-mutation';
import { useShareList } from '@/screens/lists/use-share-list';
import { deleteList, duplicateList, renameList } from '@/services/database/repositories/lists';
import { addListOrStartTrip } from '@/services/database/repositories/trip-start';

type NamedList = { id: string; name: string };

type ListActions = {
  addToTrip: (list: NamedList) => void;
  openMenu: (list: NamedList & { itemCount: number }) => void;
};

/** The actions that a list's card and its own screen share. */
export function useListActions({ onDeleted }: { onDeleted?: () => void } = {}): ListActions {
  const openOverlay = useOpenOverlay();
  const runAddListToTrip = useDatabaseMutation(addListOrStartTrip);
  const shareList = useShareList();
  const runDuplicateList = useDatabaseMutation(duplicateList);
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

  function openMenu(list: NamedList & { itemCount: number }): void {
    const shareAction: MenuAction = {
      label: 'Share',
      description: 'As plain text, without prices',
      icon: 'share-outline',
      onPress: () => shareList(list.id),
    };
    openOverlay(
      <MenuSheet
        title={list.name}
        actions={[
          ...(list.itemCount > 0 ? [shareAction] : []),
          {
            label: 'Duplicate',
            icon: 'copy-outline',
            onPress: () => runDuplicateList({ sourceListId: list.id }, { onSuccess: showList }),
          },
          { label: 'Rename', icon: 'create-outline', onPress: () => openRenameSheet(list) },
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

export function showList(listId: string): void {
  router.push(`/lists/${listId}`);
}

function showTrip(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/trip');
}
