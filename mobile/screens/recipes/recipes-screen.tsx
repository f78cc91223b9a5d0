import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '@/components/ui/floating-button';
import { QueryView } from '@/components/ui/query-view';
import { Screen, SCREEN_CONTENT_STYLE } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';
import { VirtualList } from '@/components/ui/virtual-list';
import { useRecipeSummaries } from '@/hooks/use-recipes';
import { PotIllustration } from '@/screens/recipes/pot-illustration';
import { RecipeCard } from '@/screens/recipes/recipe-card';
import type { Recipe } from '@/types/recipe';

function openNewRecipe(): void {
  router.navigate('/recipes/new');
}

const RecipesContent = memo(function RecipesContent({
  recipes,
}: {
  recipes: Recipe[];
}): ReactElement {
  if (recipes.length === 0) {
    return (
      <EmptyState
        illustration={<PotIllustration />}
        title={'Know what\ndinner costs'}
        message="Save the recipes you cook. Tillcast prices each serving from what you pay, and adds what you need to your trip."
      >
        <Button label="New recipe" icon="add" onPress={openNewRecipe} />
      </EmptyState>
    );
  }
  return (
    <>
      <VirtualList
        data={recipes}
        keyExtractor={(recipe) => recipe.id}
        renderItem={({ item }) => <RecipeCard recipe={item} />}
        contentContainerStyle={styles.content}
      />
      <FloatingButton label="New recipe" onPress={openNewRecipe} />
    </>
  );
});

export function RecipesScreen(): ReactElement {
  const recipesQuery = useRecipeSummaries();
  return (
    <Screen isTab>
      <TabHeader eyebrow="What you cook" title="Recipes" />
      <QueryView query={recipesQuery}>
        {(recipes) => <RecipesContent recipes={recipes} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...SCREEN_CONTENT_STYLE, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
