import { Dialog } from '@/components/ui/dialog';
import { useBackupClient } from '@/contexts/backup-context';
import { useOpenOverlay } from '@/contexts/overlay-context';
import { useServices } from '@/contexts/services-context';
import { useShowToast } from '@/contexts/toast-context';
import { AskForCodeSheet } from '@/screens/backup/ask-for-code-sheet';
import { formatExportFileName } from '@/screens/backup/export-file-name';
import { describeFailure } from '@/screens/backup/failure-text';
import { RecoveryCodeSheet } from '@/screens/backup/recovery-code-sheet';
import { ServerAddressSheet } from '@/screens/backup/server-address-sheet';
import { SetUpSheet } from '@/screens/backup/set-up-sheet';
import { TaskDialog } from '@/screens/backup/task-dialog';
import { useAsyncAction } from '@/screens/backup/use-async-action';
import { useRestoreActions, type RestoreActions } from '@/screens/backup/use-restore-actions';
import {
  createBackup,
  deleteBackup,
  keepPhoneData,
  setBackupEnabled,
  supplyMissingCode,
} from '@/services/backup/enrollment';
import { createExportFile } from '@/services/backup/read-export';
import type { Credentials } from '@/services/backup/recovery-code';
import type { BackupStatus } from '@/services/backup/status';
import { runBackup } from '@/services/backup/upload';

export type BackupActions = RestoreActions & {
  isBackingUp: boolean;
  setUp: () => void;
  turnOn: () => void;
  turnOff: () => void;
  backUpNow: () => void;
  enterMissingCode: () => void;
  changeServer: () => void;
  exportFile: () => void;
  showCode: (credentials: Credentials) => void;
  recreateBackup: (credentials: Credentials) => void;
  resolveConflict: (credentials: Credentials) => void;
  confirmDelete: (credentials: Credentials) => void;
};

export function useBackupActions(status: BackupStatus): BackupActions {
  const client = useBackupClient();
  const services = useServices();
  const openOverlay = useOpenOverlay();
  const showToast = useShowToast();
  const restoreActions = useRestoreActions(status);
  const { isRunning: isBackingUp, runAction } = useAsyncAction();

  const showFailure = (error: unknown): void =>
    showToast({ message: describeFailure(error), isError: true });

  function backUpNow(prepare?: () => Promise<void>): void {
    runAction(async () => {
      await prepare?.();
      await runBackup(client);
    }, showFailure);
  }

  /** A build without a default server asks for an address first. */
  function requireServer(action: () => void): void {
    if (status.serverUrl) action();
    else openOverlay(<ServerAddressSheet initialUrl={null} onSaved={action} />);
  }

  function setUp(): void {
    const openSetUp = (): void =>
      requireServer(() => openOverlay(<SetUpSheet onEnabled={() => backUpNow()} />));
    if (!status.credentials) return openSetUp();
    openOverlay(
      <Dialog
        title="Start a new backup?"
        message="This phone will forget its earlier recovery code. That backup stays on the server, and only your own copy of the code can open it."
        actions={[{ label: 'Get a new code', onPress: openSetUp }]}
      />,
    );
  }

  async function shareExport(): Promise<void> {
    const now = services.getTime();
    const bytes = await createExportFile(client.database, now);
    const name = formatExportFileName('export', 'json', now);
    await services.shareFile({ name, mimeType: 'application/json', bytes });
  }

  return {
    ...restoreActions,
    isBackingUp,
    setUp,
    restoreWithCode: () => requireServer(restoreActions.restoreWithCode),
    turnOn: () => backUpNow(() => setBackupEnabled(client, true)),
    backUpNow: () => backUpNow(),
    recreateBackup: (credentials) => backUpNow(() => createBackup(client, credentials)),
    showCode: ({ code }) => openOverlay(<RecoveryCodeSheet code={code} />),
    changeServer: () => openOverlay(<ServerAddressSheet initialUrl={status.serverUrl} />),
    exportFile: () =>
      openOverlay(
        <TaskDialog title="Exporting…" failureTitle="Couldn't export" task={shareExport} />,
      ),
    turnOff: () =>
      openOverlay(
        <TaskDialog
          title="Turning off…"
          failureTitle="Couldn't turn backup off"
          task={() => setBackupEnabled(client, false)}
        />,
      ),
    enterMissingCode: () =>
      openOverlay(
        <AskForCodeSheet
          checkCode={(credentials) => supplyMissingCode(client, credentials)}
          onAccepted={() => backUpNow()}
        />,
      ),
    resolveConflict: (credentials) =>
      openOverlay(
        <Dialog
          title="Which do you want to keep?"
          message="They aren't merged. If you keep this phone's data, the other backup can be restored for 30 days. If you use the backup, you can undo that."
          actions={[
            {
              label: "Keep this phone's data",
              onPress: () => backUpNow(() => keepPhoneData(client, credentials)),
            },
            {
              label: 'Use the backup',
              onPress: () => restoreActions.restoreFromServer(credentials, { isLatestOnly: true }),
            },
          ]}
        />,
      ),
    confirmDelete(credentials) {
      const onPress = (): void =>
        openOverlay(
          <TaskDialog
            title="Deleting…"
            failureTitle="Couldn't delete the backup"
            task={() => deleteBackup(client, credentials)}
            onSuccess={() => showToast({ message: 'Backup deleted from the server' })}
          />,
        );
      openOverlay(
        <Dialog
          title="Delete your backup?"
          message="Every copy on the server is deleted for good, and backup turns off. Everything on this phone stays."
          actions={[{ label: 'Delete', variant: 'danger', onPress }]}
        />,
      );
    },
  };
}
