import * as Clipboard from 'expo-clipboard';
import { getRandomValues } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import noop from 'lodash/noop';
import { Share } from 'react-native';

import { resolveLocale } from '@/lib/device-locale';
import { openExpoSqliteDriver } from '@/services/database/expo-sqlite-driver';
import { DeviceDatePicker } from '@/services/device-date-picker';
import { pickDeviceFile, shareDeviceFile } from '@/services/device-files';
import { deviceCipher, deviceSecretStore } from '@/services/device-secrets';
import type { Services } from '@/services/services';

const KEEP_AWAKE_TAG = 'trip';

// Haptics and keep-awake are conveniences, so their failures are ignored.
export const deviceServices: Services = {
  openSqlDriver: openExpoSqliteDriver,
  getTime: () => Date.now(),
  getLocale: () => resolveLocale(getLocales()[0]),
  playHaptic(kind) {
    const feedback =
      kind === 'success'
        ? Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)
        : Haptics.selectionAsync();
    feedback.catch(noop);
  },
  DatePicker: DeviceDatePicker,
  readClipboard: () => Clipboard.getStringAsync(),
  async shareText(text) {
    await Share.share({ message: text });
  },
  keepScreenAwake() {
    activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(noop);
    return () => void deactivateKeepAwake(KEEP_AWAKE_TAG).catch(noop);
  },
  pickFile: pickDeviceFile,
  shareFile: shareDeviceFile,
  secretStore: deviceSecretStore,
  cipher: deviceCipher,
  // expo-crypto's getRandomBytes can fall back to Math.random in development.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  fetch: (request) => fetch(request),
  backupServer: { defaultUrl: process.env.EXPO_PUBLIC_API_URL || null, isHttpAllowed: __DEV__ },
};
