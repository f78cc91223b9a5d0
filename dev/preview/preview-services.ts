import noop from 'lodash/noop';

import type { Services } from '@/services/services';

import { downloadFile, pickBrowserFile } from './browser-files';
import { LAUNCH_OPTIONS } from './launch-options';
import { openPreviewDriver } from './open-preview-driver';
import { PreviewDatePicker } from './preview-date-picker';
import { webCipher } from './web-cipher';

/** Browser stand-ins for the phone. */
export const previewServices: Services = {
  openSqlDriver: openPreviewDriver,
  getTime: () => Date.now(),
  getLocale: () => ({
    languageTag: navigator.language,
    currencyCode: LAUNCH_OPTIONS.currencyCode,
  }),
  playHaptic: noop,
  DatePicker: PreviewDatePicker,
  readClipboard: () => navigator.clipboard.readText(),
  shareText: (text) => navigator.clipboard.writeText(text),
  keepScreenAwake: () => noop,
  pickFile: pickBrowserFile,
  shareFile: downloadFile,
  secretStore: {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    deleteItem: async (key) => localStorage.removeItem(key),
  },
  cipher: webCipher,
  getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
  fetch: (request) => fetch(request),
  backupServer: {
    defaultUrl: process.env.EXPO_PUBLIC_API_URL || 'http://localhost:8000',
    isHttpAllowed: true,
  },
};
