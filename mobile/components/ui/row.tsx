import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type PressableProps } from 'react-native';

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

/** In points at unscaled text. */
const MIN_TEXT_WIDTH = 108;

/** The width below which a row wraps its amount under its text, where words would otherwise break. */
export function useMinRowTextWidth(): number {
  return MIN_TEXT_WIDTH * useWindowDimensions().fontScale;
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
      {subtitle ? (
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      ) : null}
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
