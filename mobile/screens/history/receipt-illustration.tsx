import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { Illustration } from '@/components/ui/illustration';
import { useColors } from '@/contexts/theme-context';

export function ReceiptIllustration(): ReactElement {
  const colors = useColors();
  return (
    <Illustration>
      <G transform="rotate(-8 84 98)" stroke={colors.textSecondary} strokeWidth={1.8}>
        <Path d="M46 38h72v118l-9-7-9 7-9-7-9 7-9-7-9 7-9-7-9 7z" fill={colors.surface} />
        <Path d="M58 56h28M98 56h8M58 70h20M98 70h8M58 84h26M98 84h8" />
        <Path d="M58 99h48" strokeDasharray="1 5" />
        <Path d="M58 114h16" stroke={colors.accent} strokeWidth={3} />
      </G>
      <G fill={colors.surface} strokeWidth={3}>
        <Rect x={92} y={132} width={19} height={38} rx={5} />
        <Rect x={119} y={112} width={19} height={58} rx={5} />
        <Rect x={146} y={92} width={19} height={78} rx={5} fill={colors.accent} />
      </G>
      <G stroke={colors.success}>
        <Circle cx={150} cy={60} r={17} fill={colors.surface} />
        <Path d="M142 60l6 6 10-12" />
      </G>
    </Illustration>
  );
}
