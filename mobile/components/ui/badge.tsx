import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { getTint, RADII, SPACING, type ColorName } from '@/constants/theme';
import { useColors } from '@/contexts/theme-context';

type Props = { label: string; color: ColorName };

/** A status in words, on a tint of its colour. */
export function Badge({ label, color }: Props): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: getTint(colors[color]) }]}>
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
});
