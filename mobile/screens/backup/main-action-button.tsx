import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import type { BackupActions } from '@/screens/backup/use-backup-actions';
import type { BackupStatus } from '@/services/backup/status';

type Props = { status: BackupStatus; actions: BackupActions };
type MainAction = { label: string; icon: IconName; onPress: () => void };

const UPLOAD_ICON = 'cloud-upload-outline';
const DOWNLOAD_ICON = 'cloud-download-outline';

function getMainAction({ status, actions }: Props): MainAction {
  switch (status.mode) {
    case 'unenrolled':
      return status.hasData
        ? { label: 'Turn on backup', icon: UPLOAD_ICON, onPress: actions.setUp }
        : { label: 'Restore with a code', icon: DOWNLOAD_ICON, onPress: actions.restoreWithCode };
    case 'codeMissing':
      return {
        label: 'Enter recovery code',
        icon: 'key-outline',
        onPress: actions.enterMissingCode,
      };
    case 'codeFound': {
      const onPress = (): void => actions.restoreFromServer(status.credentials);
      return { label: 'Restore my backup', icon: DOWNLOAD_ICON, onPress };
    }
    case 'disabled':
      return { label: 'Turn on backup', icon: UPLOAD_ICON, onPress: actions.turnOn };
    case 'enabled':
      if (status.failure === 'conflict') {
        const onPress = (): void => actions.resolveConflict(status.credentials);
        return { label: 'Choose which to keep', icon: 'git-compare-outline', onPress };
      }
      if (status.failure === 'backupMissing') {
        const onPress = (): void => actions.recreateBackup(status.credentials);
        return { label: 'Back up again', icon: UPLOAD_ICON, onPress };
      }
      return { label: 'Back up now', icon: UPLOAD_ICON, onPress: actions.backUpNow };
  }
}

/** The one thing to do next in the current `status`. */
export function MainActionButton(props: Props): ReactElement {
  const { label, ...buttonProps } = getMainAction(props);
  const { isBackingUp } = props.actions;
  return (
    <Button label={isBackingUp ? 'Backing up…' : label} disabled={isBackingUp} {...buttonProps} />
  );
}
