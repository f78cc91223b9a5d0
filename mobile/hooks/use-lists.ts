import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '@/hooks/use-database-query';
import { getList, getListSummaries } from '@/services/database/repositories/lists';
import type { List, ListSummary } from '@/types/domain';

export function useListSummaries(): UseQueryResult<ListSummary[]> {
  return useDatabaseQuery(['lists'], getListSummaries);
}

export function useList(listId: string): UseQueryResult<List | null> {
  return useDatabaseQuery(['list', listId], (connection) => getList(connection, listId));
}
