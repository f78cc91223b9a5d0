import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { useColors } from '@/contexts/theme-context';
import { useBackupState } from '@/hooks/use-backup';
import { FAILURE_MESSAGES } from '@/screens/backup/failure-text';
import type { FailureKind } from '@/services/backup/backup-error';

/** These often pass by themselves, as in a shop with no signal. */
const TRANSIENT_FAILURES: FailureKind[] = ['network', 'serverUnavailable', 'rateLimited'];
const MIN_TRANSIENT_FAILURE_COUNT = 3;

/** Renders nothing unless backup is on and keeps failing or needs the shopper. */
export function BackupFailureBanner(): ReactElement | null {
  const colors = useColors();
  const state = useBackupState().data;
  if (!state?.isEnabled || !state.failure) return null;
  const isTransient = TRANSIENT_FAILURES.includes(state.failure);
  if (isTransient && state.failureCount < MIN_TRANSIENT_FAILURE_COUNT) return null;

  return (
    <Card style={[styles.banner, { borderColor: colors.warning }]}>
      <Row
        title="Backup needs attention"
        subtitle={FAILURE_MESSAGES[state.failure]}
        leading={<Icon name="cloud-offline-outline" color="warning" size={24} />}
        trailing={<Icon name="chevron-forward" color="textSecondary" />}
        onPress={() => router.push('/settings/backup')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ banner: { padding: 2, marginBottom: 10 } });
