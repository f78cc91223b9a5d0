import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';

import { SIZES, type ColorName } from '@/constants/theme';
import { useColors } from '@/contexts/theme-context';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; color?: ColorName; size?: number };

/** Decorative: the control that holds it carries the label. */
export const Icon = memo(function Icon({
  name,
  color = 'accent',
  size = SIZES.icon,
}: Props): ReactElement {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
});
