import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Backdrop } from '@/components/ui/backdrop';
import { Button, type ButtonVariant } from '@/components/ui/button';
import { Heading } from '@/components/ui/heading';
import { Text } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/theme';
import { useCloseOverlay } from '@/contexts/overlay-context';
import { useColors } from '@/contexts/theme-context';
import { useBackButton } from '@/hooks/use-back-button';

type DialogAction = { label: string; onPress: () => void; variant?: ButtonVariant };

type Props = { title: string; message: string; actions: DialogAction[]; cancelLabel?: string };

/** A question. It closes itself before an action runs. Show it with `useOpenOverlay`. */
export function Dialog({ title, message, actions, cancelLabel = 'Cancel' }: Props): ReactElement {
  const colors = useColors();
  const closeOverlay = useCloseOverlay();
  useBackButton(closeOverlay);

  return (
    <SafeAreaView style={styles.container}>
      <Backdrop onPress={closeOverlay} />
      <View
        collapsable={false}
        role="alertdialog"
        aria-label={title}
        onAccessibilityEscape={closeOverlay}
        style={[
          styles.dialog,
          { backgroundColor: colors.surfaceElevated, borderColor: colors.border },
        ]}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <Heading variant="section">{title}</Heading>
          <Text color="textSecondary">{message}</Text>
        </ScrollView>
        <View style={styles.actions}>
          {actions.map(({ label, variant, onPress }) => (
            <Button
              key={label}
              label={label}
              variant={variant}
              onPress={() => {
                closeOverlay();
                onPress();
              }}
            />
          ))}
          <Button label={cancelLabel} variant="secondary" onPress={closeOverlay} />
        </View>
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dialog: {
    width: '88%',
    maxWidth: 400,
    maxHeight: '92%',
    borderWidth: 1,
    borderRadius: RADII.panel,
  },
  content: { gap: SPACING.sm, padding: SPACING.xl, paddingBottom: SPACING.sm },
  actions: { gap: SPACING.sm, padding: SPACING.xl, paddingTop: SPACING.md },
});
