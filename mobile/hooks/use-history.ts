import type { UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/contexts/services-context';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import type { MonthIndex } from '@/lib/dates';
import { getHistory, type History } from '@/services/database/repositories/history';

/** The clock is read with the query, so that a refetch follows a new month or time zone. */
export function useHistory(selectedMonthIndex: MonthIndex | null): UseQueryResult<History | null> {
  const services = useServices();
  return useDatabaseQuery(
    ['history', selectedMonthIndex],
    (connection) => getHistory(connection, { selectedMonthIndex, now: services.getTime() }),
    { keepsPreviousData: true },
  );
}
