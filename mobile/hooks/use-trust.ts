import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '@/hooks/use-database-query';
import type { Trust } from '@/lib/trust';
import { getTrust } from '@/services/database/repositories/trust';

/** Pass its `marginPct` to `getLikelyRange` for a trip's range. */
export function useTrust(): UseQueryResult<Trust> {
  return useDatabaseQuery(['trust'], getTrust);
}
