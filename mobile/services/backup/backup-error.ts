export type FailureKind =
  // Reaching the server
  | 'noServer'
  | 'network'
  | 'unexpectedResponse'
  | 'serverUnavailable'
  | 'rateLimited'
  // Uploading
  | 'codeMissing'
  | 'otherCode'
  | 'backupMissing'
  | 'conflict'
  | 'uploadTooLarge'
  | 'backupFull'
  | 'serverFull'
  // Restoring
  | 'wrongCode'
  | 'backupEmpty'
  | 'snapshotMissing'
  | 'notAnExport'
  | 'damaged'
  | 'newerFormat'
  | 'dataTooLarge'
  // Any other error, such as a full disk
  | 'device';

type FailureDetails = {
  retryAfterMs?: number;
  /** Where an export is invalid: its table, row and column. */
  location?: string;
};

/** `message` is for developers. The shopper sees the text that the screens hold for `kind`. */
export class BackupError extends Error {
  override name = 'BackupError';

  constructor(
    readonly kind: FailureKind,
    message: string,
    readonly details: FailureDetails = {},
  ) {
    super(message);
  }
}

export function getFailureKind(error: unknown): FailureKind {
  return error instanceof BackupError ? error.kind : 'device';
}

export function getFailureDetails(error: unknown): FailureDetails {
  return error instanceof BackupError ? error.details : {};
}
