import type { SqlDriver } from '@/services/database/driver';

/** Everything that differs by device. The entry point passes it to `<App>`. */
export type Services = {
  openSqlDriver(): Promise<SqlDriver>;
  /** Epoch milliseconds. */
  getTime(): number;
  getLocale(): { languageTag: string; currencyCode: string | null };
  playHaptic(kind: 'selection' | 'success'): void;
  readClipboard(): Promise<string>;
  shareText(text: string): Promise<void>;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): () => void;
};
