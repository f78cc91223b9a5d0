import { clear, getMany, set, setMany } from 'idb-keyval';

import type { SqlValue } from '@/services/database/driver';

/** A statement without `parameters` is a script. */
export type Statement = { sql: string; parameters?: SqlValue[] };

/** The database is `image` after the committed statements of `journal`. */
type StoredDatabase = { image: Uint8Array | undefined; journal: Statement[] };

const IMAGE_KEY = 'tillcast.db';
const JOURNAL_KEY = 'tillcast.journal';
/** Identifies the page load that stored the image. Another tab's journal would not apply to it. */
const IMAGE_OWNER_KEY = 'tillcast.imageOwner';
const MAX_JOURNAL_SIZE = 250_000;

export async function readStoredDatabase(): Promise<StoredDatabase> {
  const [image, journal] = await getMany<unknown>([IMAGE_KEY, JOURNAL_KEY]);
  return { image: image as Uint8Array | undefined, journal: (journal ?? []) as Statement[] };
}

export function deleteStoredDatabase(): Promise<void> {
  return clear();
}

/** The approximate size of `statements` in bytes. */
function getJournalSize(statements: Statement[]): number {
  return statements
    .flatMap(({ sql, parameters = [] }) => [sql, ...parameters])
    .reduce<number>(
      (size, value) => size + (value === null || typeof value === 'number' ? 8 : value.length),
      0,
    );
}

/**
 * Returns the function that stores one committed transaction in IndexedDB. It appends to the
 * journal, since the cost of `exportImage` grows with the database and a phone's commit does not.
 */
export function createCommitWriter(
  exportImage: () => Uint8Array,
): (statements: Statement[]) => Promise<void> {
  const ownerId = String(Math.random());
  let journal: Statement[] = [];

  return async (statements) => {
    journal = journal.concat(statements);
    const isImageOwner = localStorage.getItem(IMAGE_OWNER_KEY) === ownerId;
    if (isImageOwner && getJournalSize(journal) <= MAX_JOURNAL_SIZE) {
      await set(JOURNAL_KEY, journal);
      return;
    }
    await setMany([
      [IMAGE_KEY, exportImage()],
      [JOURNAL_KEY, []],
    ]);
    journal = [];
    localStorage.setItem(IMAGE_OWNER_KEY, ownerId);
  };
}
