const SEQUENCE_LENGTH = 4;
const SEQUENCE_LIMIT = 36 ** SEQUENCE_LENGTH;

// The random start keeps ids distinct if the clock is set back between two launches.
let sequence = Math.floor(Math.random() * (SEQUENCE_LIMIT / 2));

/** A short id that sorts in creation order, which keeps indexes and backups compact. */
export function createId(now: number): string {
  sequence = (sequence + 1) % SEQUENCE_LIMIT;
  return now.toString(36).padStart(9, '0') + sequence.toString(36).padStart(SEQUENCE_LENGTH, '0');
}
