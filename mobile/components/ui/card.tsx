import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { useColors } from '@/contexts/theme-context';

type CardProps = ViewProps & { isHighlighted?: boolean };

export function Card({ isHighlighted = false, style, ...props }: CardProps): ReactElement {
  const colors = useColors();
  const borderColor = isHighlighted ? colors.borderAccent : colors.border;
  return (
    <View
      style={[styles.card, { backgroundColor: colors.surface, borderColor }, style]}
      {...props}
    />
  );
}

type CardSegmentProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row's slice of a card, so that a virtualised list can draw its rows as one card. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        styles.segment,
        { backgroundColor: colors.surface, borderColor: colors.border },
        isFirst && styles.firstSegment,
        isLast && styles.lastSegment,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, borderWidth: 1, borderRadius: RADII.card, overflow: 'hidden' },
  segment: { borderWidth: 1, borderBottomWidth: 0, overflow: 'hidden' },
  firstSegment: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastSegment: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
});
