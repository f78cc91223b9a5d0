export type FailureKind =
  // Reaching the server
  | 'noServer'
  | 'network'
  | 'unexpectedResponse'
  | 'serverUnavailable'
  | 'rateLimited'
  // Uploading
  | 'codeMissing'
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

/** `message` is for developers. The shopper sees the text that the screens hold for `kind`. */
export class BackupError extends Error {
  override name = 'BackupError';

  constructor(
    readonly kind: FailureKind,
    message: string,
    readonly retryAfterMs: number | null = null,
  ) {
    super(message);
  }
}

export function getFailureKind(error: unknown): FailureKind {
  return error instanceof BackupError ? error.kind : 'device';
}
