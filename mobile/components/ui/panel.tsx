import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Card } from '@/components/ui/card';
import { RADII } from '@/constants/theme';
import { useColors } from '@/contexts/theme-context';

const RINGS = [
  { radius: 54, opacity: 0.3 },
  { radius: 86, opacity: 0.16 },
  { radius: 120, opacity: 0.08 },
];

const Rings = memo(function Rings(): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.rings}>
      <Svg width={160} height={145}>
        {RINGS.map(({ radius, opacity }) => (
          <Circle
            key={radius}
            cx={124}
            cy={20}
            r={radius}
            fill="none"
            stroke={colors.accent}
            strokeOpacity={opacity}
          />
        ))}
      </Svg>
    </View>
  );
});

/** The card that holds a screen's one large figure. */
export function Panel({
  hasRings = false,
  style,
  children,
  ...props
}: ViewProps & { hasRings?: boolean }): ReactElement {
  return (
    <Card isHighlighted style={[styles.panel, style]} {...props}>
      {hasRings && <Rings />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: RADII.panel },
  rings: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
