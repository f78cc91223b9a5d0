import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '@/hooks/use-database-query';
import { getSuggestions, type Suggestions } from '@/services/database/repositories/suggestions';

/** Uncached, since an outdated copy would offer products that the list now holds. */
export function useSuggestions(listId: string | null): UseQueryResult<Suggestions> {
  return useDatabaseQuery(
    ['suggestions', listId],
    (connection) => getSuggestions(connection, listId),
    { isUncached: true },
  );
}
