import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowText } from '@/components/ui/row';
import { SPACING } from '@/constants/theme';

type Props = { icon: ReactNode; title: string; message: string };

/** A result in words, which screen readers announce when it changes. */
export function StatusNote({ icon, title, message }: Props): ReactElement {
  return (
    <View accessible aria-live="polite" style={styles.note}>
      {icon}
      <RowText title={title} subtitle={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
});
