import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { useBackupState } from '@/hooks/use-backup';
import { FAILURE_MESSAGES } from '@/screens/backup/failure-text';
import type { FailureKind } from '@/services/backup/backup-error';

/** These often pass by themselves, as in a shop with no signal. */
const TRANSIENT_FAILURES: FailureKind[] = ['network', 'serverUnavailable', 'rateLimited'];
const MIN_TRANSIENT_FAILURE_COUNT = 3;

/** Renders nothing unless backup is on and keeps failing or needs the shopper. */
export function BackupFailureBanner(): ReactElement | null {
  const state = useBackupState().data;
  if (!state?.isEnabled || !state.failure) return null;
  const isTransient = TRANSIENT_FAILURES.includes(state.failure);
  if (isTransient && state.failureCount < MIN_TRANSIENT_FAILURE_COUNT) return null;

  return (
    <Banner
      isWarning
      icon="cloud-offline-outline"
      title="Backup needs attention"
      subtitle={FAILURE_MESSAGES[state.failure]}
      onPress={() => router.push('/settings/backup')}
    />
  );
}
