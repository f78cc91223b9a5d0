import type { Services } from '@/services/services';
import { createMemorySecretStore, getNodeRandomBytes, nodeCipher } from '@/test/node-secrets';
import type { TestDatabase } from '@/test/test-database';

export function createTestServices(
  { driver, clock }: TestDatabase,
  languageTag: string,
): jest.Mocked<Services> {
  return {
    openSqlDriver: jest.fn(async () => driver),
    getTime: jest.fn(clock.getTime),
    getLocale: jest.fn(() => ({ languageTag, currencyCode: 'USD' })),
    playHaptic: jest.fn(),
    DatePicker: jest.fn(() => null),
    readClipboard: jest.fn(async () => ''),
    shareText: jest.fn(async () => undefined),
    keepScreenAwake: jest.fn(() => jest.fn()),
    pickFile: jest.fn(async () => null),
    shareFile: jest.fn(async () => undefined),
    secretStore: createMemorySecretStore(),
    cipher: nodeCipher,
    getRandomBytes: jest.fn(getNodeRandomBytes),
    fetch: jest.fn(() => Promise.reject(new TypeError('Network request failed'))),
    backupServer: { defaultUrl: 'https://backup.test', isHttpAllowed: false },
  };
}
