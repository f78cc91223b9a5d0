import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Icon, type IconName } from '@/components/ui/icon';
import { Panel } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';
import { SPACING, type ColorName } from '@/constants/theme';
import { FAILURE_MESSAGES } from '@/screens/backup/failure-text';
import { useFormatTime } from '@/screens/backup/use-format-time';
import type { BackupStatus } from '@/services/backup/status';

type Appearance = { badge: string; color: ColorName; icon: IconName };
type Content = Appearance & { title: string; message: string };

const OFF: Appearance = { badge: 'Backup is off', color: 'textSecondary', icon: 'cloud-outline' };
const ON: Appearance = { badge: 'Backup is on', color: 'success', icon: 'cloud-done-outline' };
const FAILING: Appearance = {
  badge: 'Needs attention',
  color: 'warning',
  icon: 'cloud-offline-outline',
};

function describeEnabledStatus({ failure, hasData, hasChanges }: BackupStatus): Content {
  if (failure) return { ...FAILING, title: "Couldn't back up", message: FAILURE_MESSAGES[failure] };
  if (!hasData) {
    return {
      ...ON,
      title: 'Nothing to back up yet',
      message: 'Backups start with your first list.',
    };
  }
  if (hasChanges) {
    return {
      ...ON,
      icon: 'cloud-upload-outline',
      title: 'Changes waiting',
      message: 'They are backed up within 15 minutes while Tillcast is open.',
    };
  }
  return {
    ...ON,
    title: 'All backed up',
    message: 'Tillcast backs up after each trip, and soon after other changes.',
  };
}

function describeStatus(status: BackupStatus): Content {
  switch (status.mode) {
    case 'enabled':
      return describeEnabledStatus(status);
    case 'codeMissing':
      return { ...FAILING, title: 'Enter your code', message: FAILURE_MESSAGES.codeMissing };
    case 'codeFound':
      return {
        ...OFF,
        icon: 'key-outline',
        title: 'Welcome back',
        message:
          'This phone still has a recovery code from before. Restore its backup to get your prices back.',
      };
    case 'disabled':
      return {
        ...OFF,
        title: 'Nothing is being sent',
        message: 'Your earlier backups stay on the server until you delete them.',
      };
    case 'unenrolled':
      if (!status.hasData) {
        return {
          ...OFF,
          title: 'Get your prices back',
          message:
            'Enter the recovery code from your old phone, or import a file that you exported.',
        };
      }
      return {
        ...OFF,
        title: 'Keep your prices safe',
        message:
          "Your data is locked on this phone before it is sent, so the server can't read it. There is no account, just a recovery code.",
      };
  }
}

export function StatusPanel({ status }: { status: BackupStatus }): ReactElement {
  const formatTime = useFormatTime();
  const { badge, color, icon, title, message } = describeStatus(status);
  const { mode, succeededAt, failure, nextAttemptAt } = status;
  const isEnrolled = mode !== 'unenrolled' && mode !== 'codeFound';

  return (
    <Panel hasRings style={styles.panel}>
      <View style={styles.header}>
        <Badge label={badge} color={color} />
        <Icon name={icon} size={28} color={color === 'textSecondary' ? 'accent' : color} />
      </View>
      <Text aria-live="polite" variant="section">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
      {isEnrolled && succeededAt !== null && (
        <Text variant="captionStrong">{`Last backup: ${formatTime(succeededAt)}`}</Text>
      )}
      {mode === 'enabled' && failure === 'rateLimited' && (
        <Text variant="captionStrong">{`Next try: ${formatTime(nextAttemptAt)}`}</Text>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm, marginTop: SPACING.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingRight: SPACING.xs,
  },
});
