import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';

type Props = {
  illustration: ReactNode;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
};

export function EmptyState({ illustration, title, message, children }: Props): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.container}>
      {!isLargeText && illustration}
      <Text role="heading" variant="section" style={styles.text}>
        {title}
      </Text>
      <Text color="textSecondary" style={styles.text}>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
  text: { maxWidth: 310, textAlign: 'center' },
  actions: { maxWidth: '100%', gap: SPACING.sm, marginTop: SPACING.sm },
});
