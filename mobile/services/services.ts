import type { ComponentType } from 'react';

import type { ColorScheme } from '@/constants/theme';
import type { SqlDriver } from '@/services/database/driver';

type CipherParameters = { key: Uint8Array; additionalData: Uint8Array };

/** AES-256-GCM. A sealed message is a random 12-byte nonce, the ciphertext and a 16-byte tag. */
export type Cipher = {
  encrypt(plaintext: Uint8Array, parameters: CipherParameters): Promise<Uint8Array>;
  /** Rejects if `sealedMessage` fails authentication. */
  decrypt(sealedMessage: Uint8Array, parameters: CipherParameters): Promise<Uint8Array>;
};

/** Encrypted storage that never leaves this device. */
export type SecretStore = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
};

export type PickedFile = { byteCount: number; readBytes(): Promise<Uint8Array> };

export type SharedFile = { name: string; mimeType: string; bytes: Uint8Array };

export type DatePickerProps = {
  date: Date;
  maximumDate: Date;
  colorScheme: ColorScheme;
  accentColor: string;
  onSelect: (date: Date) => void;
  onDismiss: () => void;
};

/** Everything that differs by device. The entry point passes it to `<App>`. */
export type Services = {
  openSqlDriver(): Promise<SqlDriver>;
  /** Epoch milliseconds. */
  getTime(): number;
  getLocale(): { languageTag: string; currencyCode: string | null };
  playHaptic(kind: 'selection' | 'success'): void;
  /** Open while it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
  readClipboard(): Promise<string>;
  shareText(text: string): Promise<void>;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): () => void;
  /** Resolves to null if the shopper cancels. */
  pickFile(): Promise<PickedFile | null>;
  shareFile(file: SharedFile): Promise<void>;
  secretStore: SecretStore;
  cipher: Cipher;
  /** Cryptographically secure. */
  getRandomBytes(byteCount: number): Uint8Array;
  fetch(request: Request): Promise<Response>;
  backupServer: { defaultUrl: string | null; isHttpAllowed: boolean };
};
