import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type PressableProps } from 'react-native';

import { Caption } from '@/components/ui/caption';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SIZES, SPACING, type ColorName } from '@/constants/theme';

type RowTextProps = {
  title: ReactNode;
  subtitle?: ReactNode;
  titleColor?: ColorName;
  isStruckThrough?: boolean;
};

type RowProps = RowTextProps &
  Pick<PressableProps, 'onPress' | 'role' | 'aria-label' | 'aria-checked'> & {
    leading?: ReactNode;
    /** Must not hold a control if the row has `onPress`. */
    trailing?: ReactNode;
  };

/**
 * The width below which a row wraps its amount under its text. A long `title` needs more, or it
 * becomes a column of single words.
 */
export function useMinRowTextWidth(title: ReactNode): number {
  const isLong = typeof title === 'string' && title.length > 30;
  return (isLong ? 170 : 108) * useWindowDimensions().fontScale;
}

export function RowText({
  title,
  subtitle,
  titleColor = 'text',
  isStruckThrough = false,
}: RowTextProps): ReactElement {
  return (
    <View style={styles.text}>
      <Text
        variant="label"
        color={isStruckThrough ? 'textSecondary' : titleColor}
        style={isStruckThrough && styles.struckThrough}
      >
        {title}
      </Text>
      <Caption>{subtitle}</Caption>
    </View>
  );
}

export function Row({
  title,
  subtitle,
  titleColor,
  isStruckThrough,
  leading,
  trailing,
  ...pressableProps
}: RowProps): ReactElement {
  const content = (
    <>
      {leading}
      <RowText {...{ title, subtitle, titleColor, isStruckThrough }} />
      {trailing}
    </>
  );
  return pressableProps.onPress ? (
    <Touchable style={ROW_STYLE} {...pressableProps}>
      {content}
    </Touchable>
  ) : (
    <View style={ROW_STYLE}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
  struckThrough: { textDecorationLine: 'line-through' },
});

export const ROW_STYLE = styles.row;
