import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '@/hooks/use-database-query';
import {
  getListDetail,
  getListSummaries,
  type ListDetail,
} from '@/services/database/repositories/lists';
import type { ListSummary } from '@/types/domain';

export function useListSummaries(): UseQueryResult<ListSummary[]> {
  return useDatabaseQuery(['lists'], getListSummaries);
}

export function useList(listId: string): UseQueryResult<ListDetail | null> {
  return useDatabaseQuery(['list', listId], (connection) => getListDetail(connection, listId));
}
