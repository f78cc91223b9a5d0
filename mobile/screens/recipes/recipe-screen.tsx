import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundState } from '@/components/ui/not-found-state';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { BackBar } from '@/components/ui/screen-header';
import { useRecipeDraft } from '@/hooks/use-recipes';
import { RecipeForm } from '@/screens/recipes/recipe-form';
import type { RecipeDraft } from '@/types/recipe';

const NEW_RECIPE: RecipeDraft = { id: null, name: '', baseServings: 2, ingredients: [] };

function SavedRecipe({ recipeId }: { recipeId: string }): ReactElement {
  const recipeQuery = useRecipeDraft(recipeId);
  // Checked before the error state, so that a failed refresh cannot unmount unsaved changes.
  if (recipeQuery.data) return <RecipeForm recipe={recipeQuery.data} />;
  return (
    <>
      <BackBar />
      <QueryView query={recipeQuery}>{() => <NotFoundState title="Recipe not found" />}</QueryView>
    </>
  );
}

export function RecipeScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen>
      {id === 'new' ? <RecipeForm recipe={NEW_RECIPE} /> : <SavedRecipe key={id} recipeId={id} />}
    </Screen>
  );
}
