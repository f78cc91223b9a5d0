import createClient from 'openapi-fetch';
import { z } from 'zod/v3';

import { BackupError, type FailureKind } from '@/services/backup/backup-error';
import type { Services } from '@/services/services';
import type { components, paths } from '@/types/api.generated';

const METADATA_TIMEOUT_MS = 20_000;
const TRANSFER_TIMEOUT_MS = 120_000;
const DEFAULT_RETRY_AFTER_SECONDS = 3600;

export type SnapshotMetadata = components['schemas']['SnapshotMetadata'];

type UploadOptions = { parentDigest: string | null; resolvesConflict: boolean };

/** Each method rejects with a `BackupError`. */
export type BackupApi = {
  createBackup(): Promise<void>;
  /** Newest first. */
  listSnapshots(): Promise<SnapshotMetadata[]>;
  deleteBackup(): Promise<void>;
  uploadSnapshot(ciphertext: Uint8Array, options: UploadOptions): Promise<SnapshotMetadata>;
  downloadSnapshot(revision: number): Promise<Uint8Array>;
};

type ApiResult = { data?: unknown; error?: unknown; response: Response };

// A wrong address or a captive portal can answer 200 with anything.
const snapshotSchema = z.object({
  revision: z.number().int().safe(),
  digest: z.string().regex(/^[0-9a-f]{64}$/),
  size: z.number().int().safe(),
  created_at: z.string().datetime({ offset: true }),
  replaced_by_conflict: z.boolean(),
}) satisfies z.ZodType<SnapshotMetadata>;
const backupSchema = z.object({ snapshots: z.array(snapshotSchema) });
const errorSchema = z.object({ code: z.string() });

const FAILURES_BY_CODE = new Map<string | undefined, FailureKind>([
  ['backup_not_found', 'backupMissing'],
  ['snapshot_not_found', 'snapshotMissing'],
  ['stale_parent', 'conflict'],
  ['backup_quota_exceeded', 'backupFull'],
  ['total_quota_exceeded', 'serverFull'],
] satisfies [components['schemas']['ErrorCode'], FailureKind][]);

function createResponseError({ response, error }: ApiResult): BackupError {
  const code = errorSchema.safeParse(error).data?.code;
  const message = `Status ${response.status}, code ${code}`;
  if (response.status === 413) return new BackupError('uploadTooLarge', message);
  if (response.status === 429) {
    const seconds = Number(response.headers.get('Retry-After')) || DEFAULT_RETRY_AFTER_SECONDS;
    return new BackupError('rateLimited', message, { retryAfterMs: Math.ceil(seconds * 1000) });
  }
  const defaultKind = response.status >= 500 ? 'serverUnavailable' : 'unexpectedResponse';
  return new BackupError(FAILURES_BY_CODE.get(code) ?? defaultKind, message);
}

/** `timeoutMs` covers the response's body too. */
async function sendRequest<Data>(
  send: (signal: AbortSignal) => Promise<ApiResult>,
  dataSchema: z.ZodType<Data>,
  timeoutMs = METADATA_TIMEOUT_MS,
): Promise<Data> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  const result = await send(controller.signal)
    .catch((error: unknown) => {
      const isJsonError = String(error).startsWith('SyntaxError');
      throw new BackupError(isJsonError ? 'unexpectedResponse' : 'network', String(error));
    })
    .finally(() => clearTimeout(timer));
  if (!result.response.ok) throw createResponseError(result);

  const parsed = dataSchema.safeParse(result.data);
  if (!parsed.success) throw new BackupError('unexpectedResponse', parsed.error.message);
  return parsed.data;
}

export function createBackupApi(
  fetch: Services['fetch'],
  baseUrl: string,
  authToken: string,
): BackupApi {
  const headers = { Authorization: `Bearer ${authToken}` };
  const client = createClient<paths>({ baseUrl, fetch, headers, credentials: 'omit' });

  return {
    async createBackup() {
      await sendRequest((signal) => client.PUT('/v1/backup', { signal }), backupSchema);
    },
    async listSnapshots() {
      const send = (signal: AbortSignal): Promise<ApiResult> =>
        client.GET('/v1/backup', { signal });
      return (await sendRequest(send, backupSchema)).snapshots;
    },
    deleteBackup: () =>
      sendRequest((signal) => client.DELETE('/v1/backup', { signal }), z.undefined()),
    uploadSnapshot(ciphertext, { parentDigest, resolvesConflict }) {
      const send = (signal: AbortSignal): Promise<ApiResult> =>
        client.POST('/v1/backup/snapshots', {
          params: {
            header: { 'If-Match': parentDigest && `"${parentDigest}"` },
            query: { resolves_conflict: resolvesConflict },
          },
          headers: { 'Content-Type': 'application/octet-stream' },
          // The generated type of a binary body is string, so the serializer supplies the bytes.
          body: '',
          bodySerializer: () => ciphertext,
          signal,
        });
      return sendRequest(send, snapshotSchema, TRANSFER_TIMEOUT_MS);
    },
    async downloadSnapshot(revision) {
      const send = (signal: AbortSignal): Promise<ApiResult> =>
        client.GET('/v1/backup/snapshots/{revision}', {
          params: { path: { revision } },
          parseAs: 'arrayBuffer',
          signal,
        });
      // Any content passes here, since decryption authenticates it.
      return new Uint8Array(await sendRequest(send, z.custom<ArrayBuffer>(), TRANSFER_TIMEOUT_MS));
    },
  };
}
