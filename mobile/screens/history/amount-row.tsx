import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';

import { ROW_STYLE } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import { useMoneyFormat } from '@/contexts/settings-context';
import { formatMoney } from '@/lib/money';

type Props = Pick<PressableProps, 'onPress' | 'aria-label'> & {
  leading: ReactNode;
  title: string;
  cents: number;
  subtitle?: string;
  /** Shown below the title. */
  children?: ReactNode;
};

/** A row whose amount wraps below its title when large text or a long total leaves no room. */
export function AmountRow({
  leading,
  title,
  cents,
  subtitle,
  children,
  ...pressableProps
}: Props): ReactElement {
  const format = useMoneyFormat();
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <Text variant="label">{title}</Text>
          <Text variant="figure">{formatMoney(cents, format)}</Text>
        </View>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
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
  text: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
