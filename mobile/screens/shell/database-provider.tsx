import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { DatabaseContext } from '@/contexts/database-context';
import { useServices } from '@/contexts/services-context';
import { DatabaseErrorScreen } from '@/screens/shell/recovery-screen';
import type { Database } from '@/services/database/database';
import { openDatabase } from '@/services/database/open-database';
import type { Services } from '@/services/services';

type OpenResult = { database: Database } | { error: unknown };

const FALLBACK_CURRENCY_CODE = 'USD';

/** One connection per `Services`, so that a remount never opens a second transaction queue. */
const databasePromises = new WeakMap<Services, Promise<Database>>();

async function connectDatabase(services: Services): Promise<Database> {
  return openDatabase(await services.openSqlDriver(), {
    getTime: services.getTime,
    defaultCurrencyCode: services.getLocale().currencyCode ?? FALLBACK_CURRENCY_CODE,
  });
}

async function getDatabase(services: Services): Promise<OpenResult> {
  const promise = databasePromises.get(services) ?? connectDatabase(services);
  databasePromises.set(services, promise);
  try {
    return { database: await promise };
  } catch (error) {
    databasePromises.delete(services);
    return { error };
  }
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, retry: false } },
  });
}

export function DatabaseProvider({ children }: { children: ReactNode }): ReactElement | null {
  const services = useServices();
  const [queryClient] = useState(createQueryClient);
  const [result, setResult] = useState<OpenResult | null>(null);
  const database = result && 'database' in result ? result.database : null;

  useEffect(() => {
    void getDatabase(services).then(setResult);
  }, [services]);

  useEffect(() => {
    if (!database) return undefined;
    const refreshQueries = (): void => void queryClient.invalidateQueries();
    const unsubscribe = database.subscribe(refreshQueries);
    // The month or time zone may have changed in the background.
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') refreshQueries();
    });
    return () => {
      unsubscribe();
      appStateSubscription.remove();
    };
  }, [database, queryClient]);

  if (!result) return null;
  if ('error' in result) {
    const retry = (): void => void getDatabase(services).then(setResult);
    return <DatabaseErrorScreen error={result.error} onRetry={retry} />;
  }
  return (
    <DatabaseContext value={result.database}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </DatabaseContext>
  );
}
