import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '@/hooks/use-database-query';
import { getClosedTrip, type ClosedTrip } from '@/services/database/repositories/closed-trip';

export function useClosedTrip(tripId: string): UseQueryResult<ClosedTrip | null> {
  return useDatabaseQuery(['closedTrip', tripId], (connection) =>
    getClosedTrip(connection, tripId),
  );
}
