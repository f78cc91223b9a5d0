import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { OverlayProvider } from '@/components/ui/overlay-provider';
import { ToastProvider } from '@/components/ui/toast-provider';
import { FONTS } from '@/constants/fonts';
import { useColors } from '@/contexts/theme-context';
import { BackupProvider } from '@/screens/shell/backup-provider';
import { DatabaseProvider } from '@/screens/shell/database-provider';
import { SettingsProvider } from '@/screens/shell/settings-provider';

void SplashScreen.preventAutoHideAsync();

function RootStack(): ReactElement {
  const colors = useColors();
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
    />
  );
}

export function RootLayout(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  if (!areFontsLoaded && !fontError) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <DatabaseProvider>
        <BackupProvider>
          <SettingsProvider>
            <ToastProvider>
              <OverlayProvider>
                <RootStack />
              </OverlayProvider>
            </ToastProvider>
          </SettingsProvider>
        </BackupProvider>
      </DatabaseProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
