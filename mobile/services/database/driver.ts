export type SqlValue = string | number | Uint8Array | null;

/** One SQLite connection. Implemented over expo-sqlite on the phone. */
export type SqlDriver = {
  executeScript(sql: string): Promise<void>;
  run(sql: string, parameters?: SqlValue[]): Promise<void>;
  getAll<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
};
