import noop from 'lodash/noop';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Backdrop } from '@/components/ui/backdrop';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Heading } from '@/components/ui/heading';
import { Panel } from '@/components/ui/panel';
import { ProgressBar } from '@/components/ui/progress-bar';
import { SPACING } from '@/constants/theme';
import { useCloseOverlay } from '@/contexts/overlay-context';
import { useColors } from '@/contexts/theme-context';
import { useBackButton } from '@/hooks/use-back-button';
import { describeFailure } from '@/screens/backup/failure-text';
import type { ProgressListener } from '@/services/backup/time-slicing';

type Props<Result> = {
  title: string;
  failureTitle: string;
  /** Only for a task that changes nothing, since cancelling merely discards its result. */
  isCancellable?: boolean;
  task: (onProgress: ProgressListener) => Promise<Result>;
  onSuccess?: (result: Result) => void;
};

/** Runs `task` when opened, and shows its progress and then any failure. */
export function TaskDialog<Result>({
  title,
  failureTitle,
  isCancellable = false,
  task,
  onSuccess,
}: Props<Result>): ReactElement {
  const colors = useColors();
  const closeOverlay = useCloseOverlay();
  const [percent, setPercent] = useState<number | null>(null);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  useBackButton(isCancellable || failureMessage ? closeOverlay : noop);

  const startTask = useEffectEvent(() =>
    task((fraction) => setPercent(Math.round(fraction * 100))),
  );
  const finishTask = useEffectEvent((result: Result) => {
    closeOverlay();
    onSuccess?.(result);
  });
  useEffect(() => {
    let isOpen = true;
    startTask().then(
      (result) => isOpen && finishTask(result),
      (error: unknown) => setFailureMessage(describeFailure(error)),
    );
    return () => {
      isOpen = false;
    };
  }, []);

  if (failureMessage) {
    const message = `${failureMessage}\n\nYour lists and prices haven't changed.`;
    return <Dialog title={failureTitle} message={message} actions={[]} cancelLabel="OK" />;
  }
  return (
    <View style={styles.container}>
      <Backdrop onPress={noop} />
      <Panel role="alertdialog" aria-label={title} style={styles.panel}>
        <Heading variant="section" style={styles.title}>
          {title}
        </Heading>
        <View style={styles.indicator}>
          {percent === null ? (
            <ActivityIndicator aria-label={title} color={colors.accent} />
          ) : (
            <ProgressBar label={title} ratio={percent / 100} />
          )}
        </View>
        {isCancellable && <Button label="Cancel" variant="secondary" onPress={closeOverlay} />}
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  panel: { width: '88%', maxWidth: 400, gap: SPACING.lg, padding: SPACING.xl },
  title: { textAlign: 'center' },
  indicator: { height: 24, justifyContent: 'center' },
});
