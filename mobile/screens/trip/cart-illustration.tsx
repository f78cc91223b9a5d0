import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { Illustration } from '@/components/ui/illustration';
import { useColors } from '@/contexts/theme-context';

export function CartIllustration(): ReactElement {
  const colors = useColors();
  return (
    <Illustration>
      <G stroke={colors.textSecondary} strokeWidth={2} transform="rotate(-8 92 80)">
        <Path d="M77 104V62l7-12v-8h18v8l7 12v42z" fill={colors.surface} />
        <Path d="M77 62h32M84 50h18" />
      </G>
      <G stroke={colors.warning} transform="rotate(14 128 80)">
        <Rect x={114} y={56} width={30} height={52} rx={6} fill={colors.surface} />
        <Path d="M122 69h14" />
      </G>
      <Path d="M56 86h116l-11 44q-2 8-10 8H68z" fill={colors.surface} strokeWidth={3} />
      <Path d="M30 66h16q5 0 6 5l18 76q2 7 9 7h76" strokeWidth={3} />
      <Path d="M99 112l10 10 20-21" stroke={colors.success} strokeWidth={3.5} />
      <Circle cx={86} cy={170} r={8} fill={colors.surface} strokeWidth={3} />
      <Circle cx={144} cy={170} r={8} fill={colors.surface} strokeWidth={3} />
    </Illustration>
  );
}
