import { compressText } from '@/services/backup/compression';
import type { ParsedExport } from '@/services/backup/parse-export';
import { readExportJson } from '@/services/backup/read-export';
import { replaceData } from '@/services/backup/replace-data';
import { scaleProgress, type ProgressListener } from '@/services/backup/time-slicing';
import type { Transaction } from '@/services/database/database';
import { hasShopperData } from '@/services/database/repositories/backup-state';
import {
  getUndoCopy,
  saveUndoCopy,
  type UndoCopy,
} from '@/services/database/repositories/backup-tables';

const COPY_PROGRESS_SHARE = 0.6;

/** Saves the current data as the undo copy, and replaces it with `data`. */
export async function swapData(
  transaction: Transaction,
  data: ParsedExport,
  copyFlags: Pick<UndoCopy, 'isRedo' | 'descendsFromBackup' | 'isRetained'>,
  onProgress: ProgressListener,
): Promise<void> {
  const textChunks = await readExportJson(transaction, transaction.now);
  // The share of the progress bar follows the amount of work: none on a fresh install.
  const copyShare = (await hasShopperData(transaction)) ? COPY_PROGRESS_SHARE : 0;
  const compressedJson = await compressText(textChunks, scaleProgress(onProgress, 0, copyShare));
  await replaceData(transaction, data, scaleProgress(onProgress, copyShare, 1));
  // Last, since the triggers of the replacement clear `isRetained`.
  await saveUndoCopy(transaction, { ...copyFlags, createdAt: transaction.now, compressedJson });
}

/**
 * Replaces the data for a restore or import. Trying one backup after another keeps the first undo
 * copy: it may be the only copy of the shopper's own data, whereas unedited data has its source.
 */
export async function replaceWithUndo(
  transaction: Transaction,
  data: ParsedExport,
  { descendsFromBackup }: Pick<UndoCopy, 'descendsFromBackup'>,
  onProgress: ProgressListener,
): Promise<void> {
  const copy = await getUndoCopy(transaction);
  if (!copy?.isRetained) {
    const isRetained = await hasShopperData(transaction);
    return swapData(
      transaction,
      data,
      { isRedo: false, descendsFromBackup, isRetained },
      onProgress,
    );
  }
  await replaceData(transaction, data, onProgress);
  await saveUndoCopy(transaction, {
    ...copy,
    descendsFromBackup: copy.descendsFromBackup && descendsFromBackup,
  });
}
