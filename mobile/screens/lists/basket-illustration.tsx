import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { Illustration } from '@/components/ui/illustration';
import { useColors } from '@/contexts/theme-context';

export function BasketIllustration(): ReactElement {
  const colors = useColors();
  return (
    <Illustration>
      <G stroke={colors.textSecondary} strokeWidth={1.8} transform="rotate(10 140 70)">
        <Rect x={114} y={30} width={52} height={90} fill={colors.surface} />
        <Path d="M124 46h32M124 58h22M124 70h30" />
      </G>
      <G stroke={colors.warning} transform="rotate(-16 66 80)">
        <Rect x={55} y={42} width={22} height={84} rx={11} fill={colors.surface} />
        <Path d="M62 60l8-4M62 74l8-4M62 88l8-4" />
      </G>
      <G stroke={colors.success} fill={colors.surface}>
        <Circle cx={101} cy={97} r={19} />
        <Path d="M101 78c0-8 4-12 13-12 0 8-4 12-13 12z" />
      </G>
      <Path d="M43 107h124l-12 56q-2 8-10 8H65q-8 0-10-8z" fill={colors.surface} strokeWidth={3} />
      <Path d="M35 107h140M81 125l2 28M105 125v28M129 125l-2 28" strokeWidth={3} />
    </Illustration>
  );
}
