import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '@/hooks/use-database-query';
import { getRecipeDraft } from '@/services/database/repositories/recipe-editing';
import { getRecipes } from '@/services/database/repositories/recipes';
import type { Recipe, RecipeDraft } from '@/types/recipe';

export function useRecipeSummaries(): UseQueryResult<Recipe[]> {
  return useDatabaseQuery(['recipes'], getRecipes);
}

export function useRecipeDraft(recipeId: string): UseQueryResult<RecipeDraft | null> {
  return useDatabaseQuery(
    ['recipeDraft', recipeId],
    (connection) => getRecipeDraft(connection, recipeId),
    { isUncached: true },
  );
}
