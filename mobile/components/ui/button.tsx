import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADII, SIZES, SPACING, type ColorName } from '@/constants/theme';
import { useColors } from '@/contexts/theme-context';
import { useIsLargeText } from '@/hooks/use-is-large-text';

export type ButtonVariant = 'primary' | 'secondary' | 'danger';

type Props = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

const VARIANT_COLORS: Record<ButtonVariant, Record<'fill' | 'border' | 'content', ColorName>> = {
  primary: { fill: 'accent', border: 'accent', content: 'onAccent' },
  secondary: { fill: 'surface', border: 'border', content: 'accent' },
  danger: { fill: 'surface', border: 'error', content: 'error' },
};

export function Button({ label, variant = 'primary', icon, style, ...props }: Props): ReactElement {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { fill, border, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { backgroundColor: colors[fill], borderColor: colors[border] }, style]}
      {...props}
    >
      {icon && !isLargeText && <Icon name={icon} color={content} />}
      <Text variant="strong" color={content} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADII.control,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
