import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Appearance } from 'react-native';

import { COLORS } from '@/constants/theme';
import { ColorSchemeContext, useSystemColorScheme } from '@/contexts/theme-context';
import type { ThemePreference } from '@/types/domain';

type Props = { theme: ThemePreference; children: ReactNode };

/** Applies `theme` to `children` and the system bars, and ends the splash screen. */
export function ThemedRoot({ theme, children }: Props): ReactElement {
  const systemColorScheme = useSystemColorScheme();
  const colorScheme = theme === 'system' ? systemColorScheme : theme;

  // Native dialogs, the share sheet and the selection menu take their colours from this.
  useEffect(() => {
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  }, [theme]);

  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(COLORS[colorScheme].background);
    SplashScreen.hide();
  }, [colorScheme]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}
