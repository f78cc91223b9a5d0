import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { bech32m } from '@scure/base';

import type { Services } from '@/services/services';
import type { ParseFailure } from '@/types/domain';

const SECRET_BYTE_COUNT = 16;
const KEY_BYTE_COUNT = 32;
const CODE_LENGTH = 32;
/** Bech32m's prefix and separator. They enter the checksum, but are not shown. */
const PREFIX = 'tillcast';
const HIDDEN_PART = `${PREFIX}1`;
/** The alphabet lacks these characters, so each can only be its look-alike. */
const LOOK_ALIKES: Record<string, string> = { o: '0', i: 'l', '1': 'l', b: '8' };

export type Credentials = {
  /** Lower case, without spaces. */
  code: string;
  authToken: string;
  encryptionKey: Uint8Array;
  /** Ties the database to its code without revealing the token or the key. */
  fingerprint: string;
};

export function generateRecoveryCode(getRandomBytes: Services['getRandomBytes']): string {
  const words = bech32m.toWords(getRandomBytes(SECRET_BYTE_COUNT));
  return bech32m.encode(PREFIX, words).slice(HIDDEN_PART.length);
}

/** Upper-case groups of four. */
export function getCodeGroups(code: string): string[] {
  return code.toUpperCase().match(/.{4}/g) ?? [];
}

function decodeSecret(code: string): Uint8Array | undefined {
  const decoded = bech32m.decodeUnsafe(HIDDEN_PART + code);
  return (decoded && bech32m.fromWordsUnsafe(decoded.words)) || undefined;
}

/** Accepts any case, spacing and punctuation. */
export function parseRecoveryCode(text: string): { ok: true; code: string } | ParseFailure {
  const code = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\d]/gu, '')
    .replace(/[oi1b]/g, (character) => LOOK_ALIKES[character] ?? character);
  if (code === '') return { ok: false, reason: 'Enter your recovery code' };
  if (code.length !== CODE_LENGTH) {
    return { ok: false, reason: `A code has ${CODE_LENGTH} characters. This has ${code.length}` };
  }
  if (!decodeSecret(code)) return { ok: false, reason: 'There is a typo. Check each group' };
  return { ok: true, code };
}

export function deriveCredentials(code: string): Credentials {
  const secret = decodeSecret(code);
  if (!secret) throw new Error('code has an invalid checksum');
  const deriveKey = (label: string): Uint8Array =>
    hkdf(sha256, secret, undefined, utf8ToBytes(label), KEY_BYTE_COUNT);
  const tokenBytes = deriveKey('tillcast/v1/auth-token');
  return {
    code,
    authToken: bytesToHex(tokenBytes),
    encryptionKey: deriveKey('tillcast/v1/encryption-key'),
    fingerprint: bytesToHex(sha256(tokenBytes)),
  };
}
