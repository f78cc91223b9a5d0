import { createContext } from 'react';

import { useRequiredContext } from '@/contexts/use-required-context';
import type { Database } from '@/services/database/database';

export const DatabaseContext = createContext<Database | null>(null);

export function useDatabase(): Database {
  return useRequiredContext(DatabaseContext, 'DatabaseContext');
}
