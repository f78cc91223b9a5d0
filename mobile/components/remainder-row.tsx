import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AmountRow } from '@/components/amount-row';
import { Icon, type IconName } from '@/components/ui/icon';
import { useColors } from '@/contexts/theme-context';

type Props = { icon: IconName; title: string; subtitle?: string; cents: number };

/** An amount that belongs to no item or aisle. */
export function RemainderRow({ icon, ...rowProps }: Props): ReactElement {
  const colors = useColors();
  return (
    <AmountRow
      {...rowProps}
      leading={
        <View style={[styles.tile, { borderColor: colors.border }]}>
          <Icon name={icon} color="textSecondary" />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: 11,
  },
});
