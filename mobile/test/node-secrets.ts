import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import type { Cipher, SecretStore } from '@/services/services';

const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

export function getNodeRandomBytes(byteCount: number): Uint8Array {
  return new Uint8Array(randomBytes(byteCount));
}

export const nodeCipher: Cipher = {
  async encrypt(plaintext, { key, additionalData }) {
    const nonce = randomBytes(NONCE_BYTE_COUNT);
    const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(additionalData);
    const parts = [nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()];
    return new Uint8Array(Buffer.concat(parts));
  },
  async decrypt(sealedMessage, { key, additionalData }) {
    const decipher = createDecipheriv('aes-256-gcm', key, sealedMessage.slice(0, NONCE_BYTE_COUNT))
      .setAAD(additionalData)
      .setAuthTag(sealedMessage.slice(-TAG_BYTE_COUNT));
    const ciphertext = sealedMessage.slice(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT);
    return new Uint8Array(Buffer.concat([decipher.update(ciphertext), decipher.final()]));
  },
};

export function createMemorySecretStore(): SecretStore {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    deleteItem: async (key) => void values.delete(key),
  };
}
