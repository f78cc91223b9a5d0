import { MAX_EXPORT_MEGABYTES } from '@/constants/limits';
import {
  getFailureDetails,
  getFailureKind,
  type FailureKind,
} from '@/services/backup/backup-error';

export const FAILURE_MESSAGES: Record<FailureKind, string> = {
  noServer: 'No backup server is set. Enter one under Server address.',
  network: "Couldn't reach the backup server. Check your connection.",
  unexpectedResponse: "That address didn't answer like a Tillcast server. Check Server address.",
  serverUnavailable: 'The backup server is having trouble. Try again later.',
  rateLimited: 'The server has had too many backups in a short time.',
  codeMissing: "This phone doesn't have your recovery code. Enter it to carry on backing up.",
  otherCode: 'That code belongs to a different backup. Enter the one saved for this data.',
  backupMissing: 'Your backup is no longer on the server. Everything is still on this phone.',
  conflict: "The server has a backup that this phone hasn't seen. Choose which to keep.",
  uploadTooLarge: 'Your backup is larger than this server accepts. Export it to a file instead.',
  backupFull:
    'Your space on the server is full. Export to a file, or delete the backup and start a new one.',
  serverFull: 'The backup server is full. Earlier backups can still be restored.',
  wrongCode: 'This server has no backup for that code. Check the code and the server address.',
  backupEmpty: 'Nothing has been backed up with this code yet.',
  snapshotMissing: 'That backup is no longer on the server. Choose another one.',
  notAnExport: "That isn't a complete Tillcast export. Choose the .json file as it was exported.",
  damaged: "That copy is damaged and can't be restored. Try an earlier one.",
  newerFormat: 'That copy was made by a newer Tillcast. Update the app to restore it.',
  dataTooLarge: `That is more than the ${MAX_EXPORT_MEGABYTES} MB that Tillcast can restore.`,
  device: "Couldn't save. Check that the phone has free space, then try again.",
};

const MINUTE_MS = 60_000;

export function describeFailure(error: unknown): string {
  const message = FAILURE_MESSAGES[getFailureKind(error)];
  const { location, retryAfterMs } = getFailureDetails(error);
  if (location) return `${message} The first problem is in ${location}.`;
  if (!retryAfterMs) return message;
  const minuteCount = Math.ceil(retryAfterMs / MINUTE_MS);
  const delay = minuteCount > 90 ? `${Math.ceil(minuteCount / 60)} hours` : `${minuteCount} min`;
  return `${message} Try again in ${delay}.`;
}
