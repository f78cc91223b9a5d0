import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '@/hooks/use-database-query';
import { getOpenTrip } from '@/services/database/repositories/open-trip';
import type { OpenTrip } from '@/types/domain';

const OPEN_TRIP_KEY = ['openTrip'];

export function useOpenTrip(): UseQueryResult<OpenTrip | null> {
  return useDatabaseQuery(OPEN_TRIP_KEY, getOpenTrip);
}
