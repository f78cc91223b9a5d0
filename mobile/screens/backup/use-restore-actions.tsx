import { Dialog } from '@/components/ui/dialog';
import { useBackupClient } from '@/contexts/backup-context';
import { useOpenOverlay } from '@/contexts/overlay-context';
import { useServices } from '@/contexts/services-context';
import { useShowToast } from '@/contexts/toast-context';
import { AskForCodeSheet } from '@/screens/backup/ask-for-code-sheet';
import { ChooseBackupSheet } from '@/screens/backup/choose-backup-sheet';
import { ConfirmRestoreSheet } from '@/screens/backup/confirm-restore-sheet';
import { TaskDialog } from '@/screens/backup/task-dialog';
import type { SnapshotMetadata } from '@/services/backup/api';
import { checkExportSize } from '@/services/backup/export-format';
import type { ParsedExport } from '@/services/backup/parse-export';
import type { Credentials } from '@/services/backup/recovery-code';
import {
  importExport,
  listRestorableSnapshots,
  loadSnapshot,
  restoreSnapshot,
  undoRestore,
  validateExport,
  type SnapshotSource,
} from '@/services/backup/restore';
import type { BackupStatus } from '@/services/backup/status';
import type { ProgressListener } from '@/services/backup/time-slicing';
import type { PickedFile } from '@/services/services';

export type RestoreActions = {
  /** `isLatestOnly` skips the choice of an earlier backup. */
  restoreFromServer: (credentials: Credentials, options?: { isLatestOnly: boolean }) => void;
  restoreWithCode: () => void;
  importFile: () => void;
  confirmUndo: () => void;
};

const REPLACE_MESSAGE = 'This replaces everything on this phone. You can undo it afterwards.';

function describeRestore(status: BackupStatus, { code }: Credentials): string {
  const isCodeReplaced = status.credentials && status.credentials.code !== code;
  const sentences = [
    status.hasData && REPLACE_MESSAGE,
    (isCodeReplaced || status.mode !== 'enabled') && 'This phone will then back up with this code.',
    isCodeReplaced && 'It will forget its present code, so keep your copy of that.',
  ];
  return sentences.filter(Boolean).join(' ');
}

export function useRestoreActions(status: BackupStatus): RestoreActions {
  const client = useBackupClient();
  const services = useServices();
  const openOverlay = useOpenOverlay();
  const showToast = useShowToast();

  function replaceData(
    task: (onProgress: ProgressListener) => Promise<void>,
    message: string,
  ): void {
    const onSuccess = (): void => {
      services.playHaptic('success');
      showToast({ message });
    };
    openOverlay(
      <TaskDialog title="Restoring…" failureTitle="Couldn't restore" {...{ task, onSuccess }} />,
    );
  }

  function openSnapshot(source: SnapshotSource): void {
    const confirmRestore = (data: ParsedExport): void =>
      openOverlay(
        <ConfirmRestoreSheet
          title="Restore this backup?"
          data={data}
          message={describeRestore(status, source.credentials)}
          confirmLabel="Restore"
          onConfirm={() =>
            replaceData(
              (onProgress) => restoreSnapshot(client, { ...source, data }, onProgress),
              'Backup restored',
            )
          }
        />,
      );
    openOverlay(
      <TaskDialog
        title="Opening backup…"
        failureTitle="Couldn't open the backup"
        isCancellable
        task={(onProgress) => loadSnapshot(client, source, onProgress)}
        onSuccess={confirmRestore}
      />,
    );
  }

  function chooseSnapshot(credentials: Credentials, snapshots: SnapshotMetadata[]): void {
    const onChoose = (snapshot: SnapshotMetadata): void => openSnapshot({ credentials, snapshot });
    const [newest, ...earlier] = snapshots;
    if (newest && earlier.length === 0) onChoose(newest);
    else openOverlay(<ChooseBackupSheet snapshots={snapshots} onChoose={onChoose} />);
  }

  function openFile(file: PickedFile): void {
    const confirmImport = (data: ParsedExport): void =>
      openOverlay(
        <ConfirmRestoreSheet
          title="Import this file?"
          data={data}
          message={status.hasData ? REPLACE_MESSAGE : 'It will all be copied to this phone.'}
          confirmLabel="Import"
          onConfirm={() =>
            replaceData((onProgress) => importExport(client, data, onProgress), 'File imported')
          }
        />,
      );
    openOverlay(
      <TaskDialog
        title="Opening file…"
        failureTitle="Couldn't open the file"
        isCancellable
        task={async (onProgress) => {
          checkExportSize(file.byteCount);
          return validateExport(client, await file.readBytes(), onProgress);
        }}
        onSuccess={confirmImport}
      />,
    );
  }

  return {
    restoreFromServer: (credentials, options) =>
      openOverlay(
        <TaskDialog
          title="Finding backups…"
          failureTitle="Couldn't find a backup"
          isCancellable
          task={() => listRestorableSnapshots(client, credentials)}
          onSuccess={(snapshots) =>
            chooseSnapshot(credentials, options?.isLatestOnly ? snapshots.slice(0, 1) : snapshots)
          }
        />,
      ),
    restoreWithCode: () =>
      openOverlay(
        <AskForCodeSheet
          checkCode={(credentials) => listRestorableSnapshots(client, credentials)}
          onAccepted={chooseSnapshot}
        />,
      ),
    importFile() {
      services.pickFile().then(
        (file) => file && openFile(file),
        () => showToast({ message: "Couldn't open the file, try again", isError: true }),
      );
    },
    confirmUndo() {
      const [verb, message] = status.undo?.isRedo
        ? ['Redo', 'Restore redone']
        : ['Undo', 'Restore undone'];
      const onPress = (): void =>
        replaceData((onProgress) => undoRestore(client, onProgress), message);
      openOverlay(
        <Dialog
          title={`${verb} the restore?`}
          message="What is on this phone now is set aside, so you can switch back to it."
          actions={[{ label: verb, onPress }]}
        />,
      );
    },
  };
}
