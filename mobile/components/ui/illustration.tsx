import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';

import { Icon, type IconName } from '@/components/ui/icon';
import { RADII, type ColorName } from '@/constants/theme';
import { useColors } from '@/contexts/theme-context';

/** Two rings around a line drawing. `children` are SVG shapes on a 210 × 210 canvas. */
export function Illustration({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  const size = Math.min(210, useWindowDimensions().height / 4);
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 210 210" fill="none">
        <Circle cx={105} cy={105} r={104} stroke={colors.accent} strokeOpacity={0.14} />
        <Circle cx={105} cy={105} r={80} stroke={colors.accent} strokeOpacity={0.28} />
        <G stroke={colors.accent} strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round">
          {children}
        </G>
      </Svg>
    </View>
  );
}

/** A ringed icon, for states that have no drawing of their own. */
export function IconIllustration({
  icon,
  color = 'accent',
}: {
  icon: IconName;
  color?: ColorName;
}): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.ring, { borderColor: colors.border }]}>
      <View style={[styles.ring, { borderColor: colors.borderAccent }]}>
        <Icon name={icon} color={color} size={36} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { padding: 16, borderWidth: 1, borderRadius: RADII.pill },
});
