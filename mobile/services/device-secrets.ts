import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';

import type { Cipher, SecretStore } from '@/services/services';

const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceSecretStore: SecretStore = {
  getItem: (key) => SecureStore.getItemAsync(key, STORE_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, STORE_OPTIONS),
  deleteItem: (key) => SecureStore.deleteItemAsync(key, STORE_OPTIONS),
};

/** expo-crypto defaults to a random 12-byte nonce and a 16-byte tag. */
export const deviceCipher: Cipher = {
  async encrypt(plaintext, { key, additionalData }) {
    const aesKey = await AESEncryptionKey.import(key);
    const sealedData = await aesEncryptAsync(plaintext, aesKey, { additionalData });
    return sealedData.combined();
  },
  async decrypt(sealedMessage, { key, additionalData }) {
    const aesKey = await AESEncryptionKey.import(key);
    return aesDecryptAsync(AESSealedData.fromCombined(sealedMessage), aesKey, { additionalData });
  },
};
