import type { ReactElement } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';

import { Illustration } from '@/components/ui/illustration';
import { useColors } from '@/contexts/theme-context';

export function PotIllustration(): ReactElement {
  const colors = useColors();
  return (
    <Illustration>
      <Path
        d="M99 84c-10-11 10-17 0-28M115 78c-10-13 10-21 0-36"
        stroke={colors.textSecondary}
        strokeWidth={1.8}
      />
      <G stroke={colors.warning} fill={colors.surface} transform="rotate(24 132 104)">
        <Path d="M132 120V72" />
        <Ellipse cx={132} cy={55} rx={11} ry={17} />
      </G>
      <G stroke={colors.success} fill={colors.surface} transform="rotate(-22 78 104)">
        <Path d="M78 120V66" />
        <Path d="M78 68c-8-7-8-16 0-24 8 8 8 17 0 24zM78 92c-11 0-17-7-17-17 11 0 17 7 17 17zM78 86c0-9 6-15 15-15 0 9-6 15-15 15z" />
      </G>
      <Path d="M54 107h102v42q0 20-20 20H74q-20 0-20-20z" fill={colors.surface} strokeWidth={3} />
      <Path d="M46 107h118M54 120H42a6 6 0 000 12h12M156 120h12a6 6 0 010 12h-12" strokeWidth={3} />
      <Path d="M69 124v22q0 9 9 9h8" strokeWidth={3} />
    </Illustration>
  );
}
