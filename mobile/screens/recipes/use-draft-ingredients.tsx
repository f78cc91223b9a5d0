import isEqual from 'lodash/isEqual';
import uniqueId from 'lodash/uniqueId';
import { useEffect, useRef, useState } from 'react';

import { ItemEditorSheet } from '@/components/item-editor-sheet';
import { useDatabase } from '@/contexts/database-context';
import { useOpenOverlay } from '@/contexts/overlay-context';
import { useShowToast } from '@/contexts/toast-context';
import { getNameKey } from '@/lib/names';
import {
  addIngredient,
  mergeIngredient,
  removeIngredient,
  replaceIngredient,
} from '@/lib/recipe-draft';
import { RuleError } from '@/lib/rule-error';
import type { Amount } from '@/lib/unit-rewrite';
import { getNextPosition } from '@/services/database/repositories/item-sql';
import { getProductsByName } from '@/services/database/repositories/products';
import type { ItemInput } from '@/types/domain';
import type { DraftIngredient } from '@/types/recipe';

type DraftIngredients = {
  ingredients: DraftIngredient[];
  isDirty: boolean;
  addItems: (items: ItemInput[], onFailure?: () => void) => void;
  editIngredient: (ingredient: DraftIngredient) => void;
  deleteIngredient: (ingredient: DraftIngredient) => void;
  rewriteIngredient: (ingredient: DraftIngredient, amount: Amount) => void;
};

/** The editor's rows, held in memory until Save. They follow `savedIngredients` until edited. */
export function useDraftIngredients(savedIngredients: DraftIngredient[]): DraftIngredients {
  const database = useDatabase();
  const openOverlay = useOpenOverlay();
  const showToast = useShowToast();
  const [editedIngredients, setEditedIngredients] = useState<DraftIngredient[] | null>(null);
  // Sheets, toasts and pending reads call back later, and must change the latest rows.
  const editedIngredientsRef = useRef(editedIngredients);
  const ingredients = editedIngredients ?? savedIngredients;

  // Undo cannot apply once the draft is saved or discarded.
  useEffect(() => () => showToast(null), [showToast]);

  function showError(error: unknown): void {
    const message = error instanceof RuleError ? error.message : "Couldn't add that, try again";
    showToast({ message, isError: true });
  }

  /** Returns false, having shown the reason, if `change` throws. */
  function applyChange(change: (rows: DraftIngredient[]) => DraftIngredient[]): boolean {
    try {
      editedIngredientsRef.current = change(editedIngredientsRef.current ?? savedIngredients);
    } catch (error) {
      showError(error);
      return false;
    }
    setEditedIngredients(editedIngredientsRef.current);
    return true;
  }

  function addItems(items: ItemInput[], onFailure?: () => void): void {
    const names = items.map((item) => item.name);
    database
      .read((connection) => getProductsByName(connection, names))
      .then((productsByKey) => {
        const addItem = (rows: DraftIngredient[], item: ItemInput): DraftIngredient[] =>
          addIngredient(
            rows,
            { ...item, id: uniqueId('draft-'), position: getNextPosition(rows) },
            productsByKey.get(getNameKey(item.name)) ?? null,
          );
        if (!applyChange((rows) => items.reduce(addItem, rows))) onFailure?.();
      })
      .catch((error: unknown) => {
        showError(error);
        onFailure?.();
      });
  }

  function deleteIngredient(ingredient: DraftIngredient): void {
    applyChange((rows) => removeIngredient(rows, ingredient.id));
    showToast({
      message: `${ingredient.name} removed`,
      action: {
        label: 'Undo',
        onPress: () => applyChange((rows) => mergeIngredient(rows, ingredient)),
      },
    });
  }

  function editIngredient(ingredient: DraftIngredient): void {
    openOverlay(
      <ItemEditorSheet
        item={ingredient}
        onSave={(changes, onSaved) => {
          const editedIngredient = { ...ingredient, ...changes };
          if (applyChange((rows) => replaceIngredient(rows, editedIngredient))) onSaved();
        }}
        onDelete={() => deleteIngredient(ingredient)}
      />,
    );
  }

  return {
    ingredients,
    isDirty: !isEqual(ingredients, savedIngredients),
    addItems,
    editIngredient,
    deleteIngredient,
    rewriteIngredient: (ingredient, amount) =>
      applyChange((rows) => replaceIngredient(rows, { ...ingredient, ...amount })),
  };
}
