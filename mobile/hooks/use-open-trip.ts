import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useDatabaseMutation } from '@/hooks/use-database-mutation';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { getOpenTrip } from '@/services/database/repositories/open-trip';
import { setTripItemChecked } from '@/services/database/repositories/trip-item-edits';
import type { OpenTrip } from '@/types/domain';

const OPEN_TRIP_KEY = ['openTrip'];

export function useOpenTrip(): UseQueryResult<OpenTrip | null> {
  return useDatabaseQuery(OPEN_TRIP_KEY, getOpenTrip);
}

/** Returns a stable function that updates the cached trip at once, and reverts if the write fails. */
export function useSetTripItemChecked(): (itemId: string, checked: boolean) => void {
  const queryClient = useQueryClient();
  const runSetChecked = useDatabaseMutation(setTripItemChecked, { isRepeatable: true });

  return useCallback(
    (itemId, checked) => {
      const filters = { queryKey: OPEN_TRIP_KEY };
      // A read queued before this write would overwrite the optimistic value.
      void queryClient.cancelQueries(filters);
      queryClient.setQueryData<OpenTrip | null>(
        OPEN_TRIP_KEY,
        (trip) =>
          trip && {
            ...trip,
            items: trip.items.map((item) => (item.id === itemId ? { ...item, checked } : item)),
          },
      );
      runSetChecked(
        { itemId, checked },
        { onFailure: () => void queryClient.invalidateQueries(filters) },
      );
    },
    [queryClient, runSetChecked],
  );
}
