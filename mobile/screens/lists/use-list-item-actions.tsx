import { useCallback } from 'react';

import { ItemEditorSheet } from '@/components/item-editor-sheet';
import { useOpenOverlay } from '@/contexts/overlay-context';
import { useShowToast } from '@/contexts/toast-context';
import { useDatabaseMutation } from '@/hooks/use-database-mutation';
import type { Amount } from '@/lib/unit-rewrite';
import {
  addListItems,
  deleteListItem,
  restoreListItem,
  updateListItem,
} from '@/services/database/repositories/list-items';
import type { Item, ItemInput } from '@/types/domain';

type ListItemActions = {
  addItems: (items: ItemInput[], onFailure?: () => void) => void;
  editItem: (item: Item) => void;
  deleteItem: (item: Item) => void;
  rewriteItem: (item: Item, amount: Amount) => void;
};

/** `onAdded` receives the ids of the rows that an add created or increased. */
export function useListItemActions(
  listId: string,
  onAdded: (itemIds: string[]) => void,
): ListItemActions {
  const openOverlay = useOpenOverlay();
  const showToast = useShowToast();
  const runAdd = useDatabaseMutation(addListItems, { isRepeatable: true });
  const runDelete = useDatabaseMutation(deleteListItem, { isRepeatable: true });
  const runRestore = useDatabaseMutation(restoreListItem);
  const runUpdate = useDatabaseMutation(updateListItem);

  const deleteItem = useCallback(
    (item: Item) => {
      const action = { label: 'Undo', onPress: () => runRestore({ listId, item }) };
      runDelete(
        { listId, item },
        { onSuccess: () => showToast({ message: `${item.name} removed`, action }) },
      );
    },
    [listId, runDelete, runRestore, showToast],
  );

  const editItem = useCallback(
    (item: Item) =>
      openOverlay(
        <ItemEditorSheet
          item={item}
          onSave={(changes, onSuccess) => runUpdate({ listId, item, ...changes }, { onSuccess })}
          onDelete={() => deleteItem(item)}
        />,
      ),
    [deleteItem, listId, openOverlay, runUpdate],
  );

  const rewriteItem = useCallback(
    (item: Item, amount: Amount) => runUpdate({ listId, item, category: item.category, ...amount }),
    [listId, runUpdate],
  );

  return {
    addItems: (items, onFailure) => runAdd({ listId, items }, { onSuccess: onAdded, onFailure }),
    editItem,
    deleteItem,
    rewriteItem,
  };
}
