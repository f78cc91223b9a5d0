import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '@/hooks/use-database-query';
import { getRecipes } from '@/services/database/repositories/recipes';
import type { Recipe } from '@/types/recipe';

export function useRecipeSummaries(): UseQueryResult<Recipe[]> {
  return useDatabaseQuery(['recipes'], getRecipes);
}
