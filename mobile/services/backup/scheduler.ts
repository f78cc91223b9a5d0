import type { BackupClient } from '@/services/backup/backup-client';
import { runBackup, UPLOAD_INTERVAL_MS } from '@/services/backup/upload';
import { getBackupState, hasShopperData } from '@/services/database/repositories/backup-state';

/** Lets a screen's transition, or a run of taps, finish before an upload starts. */
const DEBOUNCE_MS = 2000;

export type BackupScheduler = { reschedule(): void; stop(): void };

/** Milliseconds until the next automatic attempt, or null if none is needed. */
async function getAttemptDelay(client: BackupClient): Promise<number | null> {
  const state = await client.database.read(getBackupState);
  if (!state?.isEnabled) return null;
  const credentials = await client.getStoredCredentials();
  if (credentials?.fingerprint !== state.codeFingerprint) {
    // One attempt records the failure, which shows the banner.
    return state.failure === 'codeMissing' ? null : 0;
  }
  // These wait for the shopper's decision.
  if (state.failure === 'conflict' || state.failure === 'backupMissing') return null;

  const hasChanges =
    state.changeCount !== state.uploadedChangeCount && (await client.database.read(hasShopperData));
  if (!hasChanges && !state.failure) return null;

  const elapsedMs = client.services.getTime() - state.attemptedAt;
  const isClockSetBack = elapsedMs < 0;
  return isClockSetBack ? 0 : Math.max(0, state.delayMs - elapsedMs);
}

/** Runs automatic uploads until stopped. It makes no request while backup is off. */
export function startBackupScheduler(client: BackupClient): BackupScheduler {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRunning = false;
  let isRecheckNeeded = false;
  let isStopped = false;

  function scheduleCheck(delayMs: number): void {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(() => void runIfDue(), delayMs);
  }

  function reschedule(): void {
    if (isRunning) isRecheckNeeded = true;
    else scheduleCheck(DEBOUNCE_MS);
  }

  async function runIfDue(): Promise<void> {
    isRunning = true;
    isRecheckNeeded = false;
    try {
      // Queued, so that a manual backup in progress is not repeated.
      const delayMs = await client.enqueue(() => getAttemptDelay(client));
      if (delayMs === 0) await runBackup(client);
      if (isRecheckNeeded) scheduleCheck(DEBOUNCE_MS);
      else if (delayMs) scheduleCheck(Math.min(delayMs, UPLOAD_INTERVAL_MS));
    } catch {
      // The phone's storage failed, so the failure cannot be recorded either.
      scheduleCheck(UPLOAD_INTERVAL_MS);
    } finally {
      isRunning = false;
    }
  }

  const unsubscribe = client.database.subscribe(reschedule);
  reschedule();
  return {
    reschedule,
    stop() {
      isStopped = true;
      clearTimeout(timer);
      unsubscribe();
    },
  };
}
