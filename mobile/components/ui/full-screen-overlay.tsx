import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';
import { useDiscardGuard } from '@/components/ui/use-discard-guard';
import { useCloseOverlay } from '@/contexts/overlay-context';
import { useBackButton } from '@/hooks/use-back-button';

type Props = {
  title: string;
  eyebrow: string;
  /** Asks before the overlay is dismissed. */
  hasUnsavedChanges?: boolean;
  children: ReactNode;
};

/** An overlay for a virtualised list, which a `Sheet` cannot hold. Show it with `useOpenOverlay`. */
export function FullScreenOverlay({
  title,
  eyebrow,
  hasUnsavedChanges = false,
  children,
}: Props): ReactElement {
  const closeOverlay = useCloseOverlay();
  const confirmDiscard = useDiscardGuard(hasUnsavedChanges);
  const requestClose = (): void => confirmDiscard(closeOverlay);
  useBackButton(requestClose);

  return (
    <View
      collapsable={false}
      role="dialog"
      aria-label={title}
      onAccessibilityEscape={requestClose}
      style={styles.overlay}
    >
      <Screen>
        <TabHeader eyebrow={eyebrow} title={title}>
          <IconButton icon="close" label="Dismiss" onPress={requestClose} />
        </TabHeader>
        {children}
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { flex: 1 } });
