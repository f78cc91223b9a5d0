import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useDatabase } from '@/contexts/database-context';
import type { Connection } from '@/services/database/database';

type Options = {
  /** Shows the previous `queryKey`'s data while the new one loads, as a search needs. */
  keepsPreviousData?: boolean;
  /** Drops the data on unmount, so that a form is never seeded from an outdated copy. */
  isUncached?: boolean;
};

/**
 * Reads through a repository function. Every commit marks all queries stale; only those of the
 * focused screen refetch at once, and the others when their screen is next shown.
 */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  read: (connection: Connection) => Promise<Data>,
  { keepsPreviousData = false, isUncached = false }: Options = {},
): UseQueryResult<Data> {
  const database = useDatabase();
  const isFocused = useIsFocused();
  return useQuery<Data>({
    queryKey,
    queryFn: () => database.read(read),
    subscribed: isFocused || isUncached,
    ...(keepsPreviousData && { placeholderData: (previousData) => previousData }),
    ...(isUncached && { gcTime: 0 }),
  });
}
