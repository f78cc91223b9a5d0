import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '@/hooks/use-database-query';
import { hasStoredAmounts } from '@/services/database/repositories/settings';

export function useHasStoredAmounts(): UseQueryResult<boolean> {
  return useDatabaseQuery(['hasStoredAmounts'], hasStoredAmounts);
}
