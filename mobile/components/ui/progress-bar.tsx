import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADII } from '@/constants/theme';
import { useColors } from '@/contexts/theme-context';

type Props = { label: string; ratio: number; style?: StyleProp<ViewStyle> };

/** A `ratio` above 1 fills the bar in the warning colour. */
export function ProgressBar({ label, ratio, style }: Props): ReactElement {
  const colors = useColors();
  const percent = Math.round(Math.min(ratio, 1) * 100);
  const backgroundColor = ratio > 1 ? colors.warning : colors.accent;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.border }, style]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: RADII.pill, overflow: 'hidden' },
  fill: { flex: 1, borderRadius: RADII.pill },
});
