import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line } from 'react-native-svg';

import { useColors } from '@/contexts/theme-context';
import { isZeroPercent } from '@/lib/percent';
import { ACCURACY_WINDOW_SIZE } from '@/lib/trust';

const WIDTH = 110;
const HEIGHT = 56;
const DOT_RADIUS = 3.5;
const BASELINE_Y = HEIGHT / 2;
const POINT_SPACING = WIDTH / ACCURACY_WINDOW_SIZE;
/** The smallest full-scale error, so that small errors look small. */
const MIN_SCALE_PCT = 3;

/**
 * One stem per trip, the newest on the right; a stem above the baseline is a receipt above its
 * estimate. `errorPcts` is newest first. Decorative: the card that holds it gives the values.
 */
export function AccuracyTrend({ errorPcts }: { errorPcts: number[] }): ReactElement {
  const colors = useColors();
  const scalePct = Math.max(MIN_SCALE_PCT, ...errorPcts.map(Math.abs));
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Line x1={0} x2={WIDTH} y1={BASELINE_Y} y2={BASELINE_Y} stroke={colors.border} />
        {errorPcts.map((errorPct, index) => {
          const x = WIDTH - (index + 0.5) * POINT_SPACING;
          const y = BASELINE_Y - (errorPct / scalePct) * (BASELINE_Y - DOT_RADIUS);
          const color = isZeroPercent(errorPct) ? colors.success : colors.accent;
          return (
            <G key={x}>
              <Line x1={x} x2={x} y1={BASELINE_Y} y2={y} stroke={color} strokeOpacity={0.6} />
              <Circle cx={x} cy={y} r={DOT_RADIUS} fill={color} />
            </G>
          );
        })}
      </Svg>
    </View>
  );
}
