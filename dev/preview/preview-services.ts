import type { Services } from '@/services/services';
import noop from 'lodash/noop';

import { openPreviewDriver } from './open-preview-driver';

const searchParameters = new URLSearchParams(window.location.search);

/** Browser stand-ins for the phone. `?currency=EUR` sets a fresh install's currency. */
export const previewServices: Services = {
  openSqlDriver: openPreviewDriver,
  getTime: () => Date.now(),
  getLocale: () => ({
    languageTag: navigator.language,
    currencyCode: searchParameters.get('currency'),
  }),
  playHaptic: noop,
  readClipboard: () => navigator.clipboard.readText(),
  shareText: (text) => navigator.clipboard.writeText(text),
  keepScreenAwake: () => noop,
};
