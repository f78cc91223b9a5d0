import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { QueryView } from '@/components/ui/query-view';
import { Screen, SCREEN_CONTENT_STYLE, ScreenFooter } from '@/components/ui/screen';
import { BackBar, ScreenTitle } from '@/components/ui/screen-header';
import { useBackupStatus } from '@/hooks/use-backup';
import { FilesSection, RecoverySection, ServerSection } from '@/screens/backup/backup-sections';
import { MainActionButton } from '@/screens/backup/main-action-button';
import { StatusPanel } from '@/screens/backup/status-panel';
import { useBackupActions } from '@/screens/backup/use-backup-actions';
import type { BackupStatus } from '@/services/backup/status';

function BackupContent({ status }: { status: BackupStatus }): ReactElement {
  const actions = useBackupActions(status);
  return (
    <>
      <ScrollView style={styles.scrollView} contentContainerStyle={SCREEN_CONTENT_STYLE}>
        <ScreenTitle eyebrow="Your data" title="Backup" />
        <StatusPanel status={status} />
        <RecoverySection status={status} actions={actions} />
        <FilesSection actions={actions} />
        <ServerSection status={status} actions={actions} />
      </ScrollView>
      <ScreenFooter>
        <MainActionButton status={status} actions={actions} />
      </ScreenFooter>
    </>
  );
}

export function BackupScreen(): ReactElement {
  const statusQuery = useBackupStatus();
  return (
    <Screen>
      <BackBar />
      <QueryView query={statusQuery}>{(status) => <BackupContent status={status} />}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ scrollView: { flex: 1 } });
