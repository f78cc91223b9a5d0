import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';

import { LineTotal } from '@/components/line-total';
import { Caption } from '@/components/ui/caption';
import { ROW_STYLE, useMinRowTextWidth } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACING, type ColorName } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';

type Props = Pick<PressableProps, 'onPress' | 'aria-label'> & {
  leading: ReactNode;
  title: ReactNode;
  subtitle?: ReactNode;
  /** Null for an unknown price. */
  cents: number | null;
  amountColor?: ColorName;
  /** Qualifies the amount. */
  note?: ReactNode;
  /** Shown below the title and the amount, at their full width. */
  children?: ReactNode;
};

/** A row whose amount wraps below its title when large text or a long total leaves no room. */
export function AmountRow({
  leading,
  title,
  subtitle,
  cents,
  amountColor,
  note,
  children,
  ...pressableProps
}: Props): ReactElement {
  const isStacked = useIsLargeText();
  const minTextWidth = useMinRowTextWidth(title);
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={!isStacked && styles.columns}>
          <View style={!isStacked && [styles.title, { flexBasis: minTextWidth }]}>
            <Text variant="label">{title}</Text>
            <Caption>{subtitle}</Caption>
          </View>
          <View style={isStacked ? styles.stackedAmount : styles.amount}>
            <LineTotal cents={cents} color={amountColor} />
            <Caption>{note}</Caption>
          </View>
        </View>
        {children}
      </View>
    </>
  );
  return pressableProps.onPress ? (
    <Touchable style={ROW_STYLE} {...pressableProps}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={ROW_STYLE}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  amount: { maxWidth: '100%', alignItems: 'flex-end' },
  stackedAmount: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
});
