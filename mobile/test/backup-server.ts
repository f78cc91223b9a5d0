import { createHash } from 'node:crypto';

import type { SnapshotMetadata } from '@/services/backup/api';

type StoredSnapshot = SnapshotMetadata & { ciphertext: Uint8Array };
type Handler = (request: Request) => Promise<Response>;

/** Replaces one request's handling. `handle` is the server's normal behaviour. */
type Interceptor = (request: Request, handle: Handler) => Promise<Response>;

export function createErrorResponse(status: number, code: string, headers = {}): Response {
  return Response.json({ code, detail: '' }, { status, headers });
}

const toMetadata = ({ ciphertext, ...metadata }: StoredSnapshot): SnapshotMetadata => metadata;

async function storeUpload(request: Request, snapshots: StoredSnapshot[]): Promise<Response> {
  const ciphertext = new Uint8Array(await request.arrayBuffer());
  const digest = createHash('sha256').update(ciphertext).digest('hex');
  const retriedSnapshot = snapshots.find((snapshot) => snapshot.digest === digest);
  if (retriedSnapshot) return Response.json(toMetadata(retriedSnapshot));

  const [newest] = snapshots;
  if (request.headers.get('If-Match') !== (newest ? `"${newest.digest}"` : null)) {
    return createErrorResponse(412, 'stale_parent');
  }
  if (newest) newest.replaced_by_conflict = request.url.includes('resolves_conflict=true');
  const snapshot = {
    revision: snapshots.length + 1,
    digest,
    size: ciphertext.length,
    created_at: new Date(2027, 0, 11, 9, snapshots.length).toISOString(),
    replaced_by_conflict: false,
    ciphertext,
  };
  snapshots.unshift(snapshot);
  return Response.json(toMetadata(snapshot), { status: 201 });
}

/** An in-memory stand-in for server/openapi.json. e2e/backup.spec.ts runs against the real server. */
export function createTestBackupServer() {
  /** Each token's snapshots, newest first. */
  const backups = new Map<string | null, StoredSnapshot[]>();
  let uploadInterceptor: Interceptor | null = null;

  async function handle(request: Request): Promise<Response> {
    const token = request.headers.get('Authorization');
    if (request.method === 'DELETE') {
      backups.delete(token);
      return new Response(null, { status: 204 });
    }
    if (request.method === 'PUT' && !backups.has(token)) backups.set(token, []);
    const snapshots = backups.get(token);
    if (!snapshots) return createErrorResponse(404, 'backup_not_found');
    if (request.method === 'POST') return storeUpload(request, snapshots);

    const revision = /snapshots\/(\d+)$/.exec(request.url)?.[1];
    if (!revision) return Response.json({ snapshots: snapshots.map(toMetadata) });
    const snapshot = snapshots.find((candidate) => candidate.revision === Number(revision));
    if (!snapshot) return createErrorResponse(404, 'snapshot_not_found');
    return new Response(snapshot.ciphertext);
  }

  return {
    fetch: jest.fn((request: Request) => {
      const interceptor = request.method === 'POST' ? uploadInterceptor : null;
      if (!interceptor) return handle(request);
      uploadInterceptor = null;
      return interceptor(request, handle);
    }),
    interceptNextUpload(interceptor: Interceptor) {
      uploadInterceptor = interceptor;
    },
    getSnapshots: () => [...backups.values()].flat(),
    wipe: () => backups.clear(),
  };
}
