import { useMemo, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/contexts/services-context';
import { MoneyFormatContext, SettingsContext } from '@/contexts/settings-context';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { DatabaseErrorScreen } from '@/screens/shell/recovery-screen';
import { ThemedRoot } from '@/screens/shell/themed-root';
import { getSettings } from '@/services/database/repositories/settings';

/** Android keeps the app running while the shopper changes the language. */
function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

export function SettingsProvider({ children }: { children: ReactNode }): ReactElement | null {
  const services = useServices();
  const locale = useSyncExternalStore(subscribeToAppState, () => services.getLocale().languageTag);
  const { data: settings, error, refetch } = useDatabaseQuery(['settings'], getSettings);
  const currencyCode = settings?.currencyCode;
  const moneyFormat = useMemo(
    () => (currencyCode ? { locale, currencyCode } : null),
    [locale, currencyCode],
  );

  if (!settings) {
    return error ? <DatabaseErrorScreen error={error} onRetry={() => void refetch()} /> : null;
  }
  return (
    <SettingsContext value={settings}>
      <MoneyFormatContext value={moneyFormat}>
        <ThemedRoot theme={settings.theme}>{children}</ThemedRoot>
      </MoneyFormatContext>
    </SettingsContext>
  );
}
