import type { Cipher } from '@/services/services';

const NONCE_BYTE_COUNT = 12;

function importKey(key: Uint8Array): Promise<CryptoKey> {
  return crypto.subtle.importKey('raw', key.slice(), 'AES-GCM', false, ['encrypt', 'decrypt']);
}

export const webCipher: Cipher = {
  async encrypt(plaintext, { key, additionalData }) {
    const iv = crypto.getRandomValues(new Uint8Array(NONCE_BYTE_COUNT));
    const algorithm = { name: 'AES-GCM', iv, additionalData: additionalData.slice() };
    const ciphertext = await crypto.subtle.encrypt(
      algorithm,
      await importKey(key),
      plaintext.slice(),
    );
    const sealedMessage = new Uint8Array(iv.length + ciphertext.byteLength);
    sealedMessage.set(iv);
    sealedMessage.set(new Uint8Array(ciphertext), iv.length);
    return sealedMessage;
  },
  async decrypt(sealedMessage, { key, additionalData }) {
    const iv = sealedMessage.slice(0, NONCE_BYTE_COUNT);
    const algorithm = { name: 'AES-GCM', iv, additionalData: additionalData.slice() };
    const ciphertext = sealedMessage.slice(NONCE_BYTE_COUNT);
    return new Uint8Array(await crypto.subtle.decrypt(algorithm, await importKey(key), ciphertext));
  },
};
