import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SIZES, SPACING } from '@/constants/theme';
import { useColors } from '@/contexts/theme-context';

type Props = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Makes the chip one of a set of choices, announced as a radio button. */
  isSelected?: boolean;
  accessibilityLabel?: string;
};

export function Chip({
  label,
  onPress,
  icon,
  isSelected,
  accessibilityLabel,
}: Props): ReactElement {
  const colors = useColors();
  const contentColor = isSelected ? 'onAccent' : 'accent';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel ?? label}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.pill,
          { borderColor: isSelected ? colors.accent : colors.borderAccent },
          isSelected && { backgroundColor: colors.accent },
        ]}
      >
        {icon && <Icon name={icon} color={contentColor} size={16} />}
        <Text variant="captionStrong" color={contentColor} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Lays chips out in wrapping rows. */
export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  target: {
    minHeight: SIZES.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: 3,
  },
  pill: {
    minHeight: 38,
    minWidth: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: 22,
  },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
