import { concatBytes } from '@noble/hashes/utils.js';

import { BackupError } from '@/services/backup/backup-error';
import { checkFormatVersion, FORMAT_VERSION } from '@/services/backup/export-format';
import type { Cipher } from '@/services/services';

/** Gives one byte of `formatVersion`, authenticated but not encrypted, then the sealed message. */
export async function encryptSnapshot(
  cipher: Cipher,
  key: Uint8Array,
  compressedJson: Uint8Array,
): Promise<Uint8Array> {
  const header = Uint8Array.of(FORMAT_VERSION);
  return concatBytes(header, await cipher.encrypt(compressedJson, { key, additionalData: header }));
}

export async function decryptSnapshot(
  cipher: Cipher,
  key: Uint8Array,
  snapshot: Uint8Array,
): Promise<Uint8Array> {
  checkFormatVersion(snapshot[0] ?? FORMAT_VERSION);
  try {
    return await cipher.decrypt(snapshot.slice(1), { key, additionalData: snapshot.slice(0, 1) });
  } catch (error) {
    throw new BackupError('damaged', `snapshot failed authentication: ${String(error)}`);
  }
}
