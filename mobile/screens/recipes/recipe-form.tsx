import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ItemEntryBar } from '@/components/item-entry/item-entry-bar';
import { ItemRow } from '@/components/item-row';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Dialog } from '@/components/ui/dialog';
import { IconButton } from '@/components/ui/icon-button';
import { SCREEN_CONTENT_STYLE, ScreenFooter } from '@/components/ui/screen';
import { BackBar } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { VirtualList } from '@/components/ui/virtual-list';
import { useLeaveGuard } from '@/components/use-leave-guard';
import { SPACING } from '@/constants/theme';
import { useOpenOverlay } from '@/contexts/overlay-context';
import { useDatabaseMutation } from '@/hooks/use-database-mutation';
import { useField } from '@/hooks/use-field';
import { getGroupEdges } from '@/lib/aisles';
import { parseName } from '@/lib/names';
import { toDraftItem } from '@/lib/recipe-draft';
import { parseServings } from '@/lib/recipe-scaling';
import { findPricedRewrite } from '@/lib/unit-rewrite';
import { RecipeFields } from '@/screens/recipes/recipe-fields';
import { useDraftIngredients } from '@/screens/recipes/use-draft-ingredients';
import { deleteRecipe, saveRecipe } from '@/services/database/repositories/recipe-editing';
import type { DraftIngredient, RecipeDraft } from '@/types/recipe';

function IngredientsHint(): ReactElement {
  return (
    <Card style={styles.hint}>
      <Text variant="card">What goes in?</Text>
      <Text color="textSecondary">
        Type an ingredient below, like “200&nbsp;g&nbsp;flour”, or paste a whole recipe. Prices you
        have paid come along.
      </Text>
    </Card>
  );
}

export function RecipeForm({ recipe }: { recipe: RecipeDraft }): ReactElement {
  const openOverlay = useOpenOverlay();
  const runSave = useDatabaseMutation(saveRecipe);
  const runDelete = useDatabaseMutation(deleteRecipe);
  const listRef = useRef<FlashListRef<DraftIngredient>>(null);
  const nameField = useField(recipe.name, parseName);
  const servingsField = useField(String(recipe.baseServings), parseServings);
  const { ingredients, isDirty, addItems, editIngredient, deleteIngredient, rewriteIngredient } =
    useDraftIngredients(recipe.ingredients);
  const [isEntryDirty, setIsEntryDirty] = useState(false);
  const leave = useLeaveGuard(
    nameField.isDirty || servingsField.isDirty || isDirty || isEntryDirty,
  );
  const isSavedRef = useRef(false);
  const { id: recipeId } = recipe;

  // Keeps the row just added above the keyboard.
  const rowCountRef = useRef(ingredients.length);
  useEffect(() => {
    if (ingredients.length > rowCountRef.current) listRef.current?.scrollToEnd();
    rowCountRef.current = ingredients.length;
  }, [ingredients.length]);

  function save(): void {
    // The button can still be tapped while the screen slides away.
    if (isSavedRef.current) return;
    const name = nameField.validate()?.name;
    const baseServings = servingsField.validate()?.servings;
    if (!name || !baseServings) {
      listRef.current?.scrollToTop();
      return;
    }
    const onSuccess = (): void => {
      isSavedRef.current = true;
      leave();
    };
    runSave({ id: recipeId, name, baseServings, ingredients }, { onSuccess });
  }

  function confirmDelete(id: string): void {
    const onPress = (): void => runDelete(id, { onSuccess: leave });
    openOverlay(
      <Dialog
        title="Delete this recipe?"
        message={`“${recipe.name}” will be deleted. Your trips and prices stay.`}
        actions={[{ label: 'Delete', variant: 'danger', onPress }]}
      />,
    );
  }

  return (
    <>
      <BackBar>
        {recipeId !== null && (
          <IconButton
            icon="trash-outline"
            label="Delete recipe"
            onPress={() => confirmDelete(recipeId)}
          />
        )}
      </BackBar>
      <VirtualList
        ref={listRef}
        data={ingredients}
        keyExtractor={(ingredient) => ingredient.id}
        renderItem={({ item: ingredient, index }) => (
          <ItemRow
            item={toDraftItem(ingredient)}
            {...getGroupEdges(index, ingredients.length)}
            rewrite={findPricedRewrite(ingredient, ingredient.product?.prices ?? {}) ?? undefined}
            onRewrite={(_item, amount) => rewriteIngredient(ingredient, amount)}
            onPress={() => editIngredient(ingredient)}
            onDelete={() => deleteIngredient(ingredient)}
          />
        )}
        ListHeaderComponent={
          <RecipeFields
            isNew={recipeId === null}
            nameField={nameField}
            servingsField={servingsField}
            items={ingredients.map(toDraftItem)}
          />
        }
        ListEmptyComponent={IngredientsHint}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={SCREEN_CONTENT_STYLE}
      />
      <ScreenFooter>
        <ItemEntryBar
          label="Add ingredient"
          presentProductIds={ingredients.flatMap(({ product }) => product?.id ?? [])}
          onAdd={addItems}
          onDirtyChange={setIsEntryDirty}
        >
          <Button label="Save" onPress={save} />
        </ItemEntryBar>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({ hint: { gap: SPACING.xs } });
