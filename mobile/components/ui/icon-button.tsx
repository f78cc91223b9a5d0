import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { RADII, SIZES } from '@/constants/theme';
import { useColors } from '@/contexts/theme-context';

type Props = {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: 'outlined' | 'filled' | 'plain';
  disabled?: boolean;
};

export function IconButton({ icon, label, variant = 'outlined', ...props }: Props): ReactElement {
  const colors = useColors();
  const variantStyles = {
    outlined: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 },
    filled: { backgroundColor: colors.accent },
    plain: null,
  };
  return (
    <Touchable aria-label={label} style={[styles.button, variantStyles[variant]]} {...props}>
      <Icon name={icon} color={variant === 'filled' ? 'onAccent' : 'accent'} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
