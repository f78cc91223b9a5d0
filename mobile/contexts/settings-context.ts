import { createContext } from 'react';

import { useRequiredContext } from '@/contexts/use-required-context';
import type { MoneyFormat, Settings } from '@/types/domain';

export const SettingsContext = createContext<Settings | null>(null);
export const MoneyFormatContext = createContext<MoneyFormat | null>(null);

export function useSettings(): Settings {
  return useRequiredContext(SettingsContext, 'SettingsContext');
}

/** The device's locale and the chosen currency. */
export function useMoneyFormat(): MoneyFormat {
  return useRequiredContext(MoneyFormatContext, 'MoneyFormatContext');
}
