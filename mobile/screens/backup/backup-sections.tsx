import type { ReactElement } from 'react';

import { ActionRow } from '@/components/ui/action-row';
import { RowGroup } from '@/components/ui/row-group';
import { SectionHeader } from '@/components/ui/section-header';
import { MAX_EXPORT_MEGABYTES } from '@/constants/limits';
import type { BackupActions } from '@/screens/backup/use-backup-actions';
import { useExportPurchases } from '@/screens/backup/use-export-purchases';
import { useFormatTime } from '@/screens/backup/use-format-time';
import type { BackupStatus } from '@/services/backup/status';

type Props = { status: BackupStatus; actions: BackupActions };

/** Holds what the screen's main button does not offer in the current mode. */
export function RecoverySection({ status, actions }: Props): ReactElement {
  const formatTime = useFormatTime();
  const { mode, credentials, hasData, undo } = status;
  const isFreshInstall = mode === 'unenrolled' && !hasData;
  return (
    <>
      <SectionHeader title="Recovery" />
      <RowGroup>
        {undo && (
          <ActionRow
            icon={undo.isRedo ? 'arrow-redo-outline' : 'arrow-undo-outline'}
            title={undo.isRedo ? 'Redo restore' : 'Undo restore'}
            subtitle={`Back to ${formatTime(undo.createdAt)}`}
            onPress={actions.confirmUndo}
          />
        )}
        {credentials && (
          <ActionRow
            icon="key-outline"
            title="Show recovery code"
            subtitle="You need it on a new phone"
            onPress={() => actions.showCode(credentials)}
          />
        )}
        {credentials && mode !== 'codeFound' && (
          <ActionRow
            icon="time-outline"
            title="Restore a backup"
            subtitle="The latest or an earlier one"
            onPress={() => actions.restoreFromServer(credentials)}
          />
        )}
        {!isFreshInstall && (
          <ActionRow
            icon="cloud-download-outline"
            title={credentials ? 'Restore with another code' : 'Restore with a code'}
            subtitle="A backup made on another phone"
            onPress={actions.restoreWithCode}
          />
        )}
        {(isFreshInstall || mode === 'codeFound') && (
          <ActionRow
            icon="cloud-upload-outline"
            title={isFreshInstall ? 'Turn on backup' : 'Start a new backup'}
            subtitle="With a new recovery code"
            onPress={actions.setUp}
          />
        )}
      </RowGroup>
    </>
  );
}

export function FilesSection({ actions }: Pick<Props, 'actions'>): ReactElement {
  const exportPurchases = useExportPurchases();
  return (
    <>
      <SectionHeader title="Files" detail="No server needed" />
      <RowGroup>
        <ActionRow
          icon="share-outline"
          title="Export everything"
          subtitle="One file, not encrypted"
          onPress={actions.exportFile}
        />
        <ActionRow
          icon="document-outline"
          title="Import a file"
          subtitle={`A Tillcast export of up to ${MAX_EXPORT_MEGABYTES} MB`}
          onPress={actions.importFile}
        />
        <ActionRow
          icon="grid-outline"
          title="Export purchases"
          subtitle="CSV, for a spreadsheet"
          onPress={exportPurchases}
        />
      </RowGroup>
    </>
  );
}

export function ServerSection({ status, actions }: Props): ReactElement {
  const { mode, credentials, serverUrl } = status;
  return (
    <>
      <SectionHeader title="Server" />
      <RowGroup>
        <ActionRow
          icon="server-outline"
          title="Server address"
          subtitle={serverUrl ?? 'Not set'}
          onPress={actions.changeServer}
        />
        {(mode === 'enabled' || mode === 'codeMissing') && (
          <ActionRow
            icon="pause-circle-outline"
            title="Turn off backup"
            subtitle="Earlier backups stay on the server"
            onPress={actions.turnOff}
          />
        )}
        {credentials && (
          <ActionRow
            icon="trash-outline"
            title="Delete from the server"
            subtitle="Everything on this phone stays"
            isDestructive
            onPress={() => actions.confirmDelete(credentials)}
          />
        )}
      </RowGroup>
    </>
  );
}
