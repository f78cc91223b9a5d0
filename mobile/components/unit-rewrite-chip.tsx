import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { SPACING } from '@/constants/theme';
import { useMoneyFormat } from '@/contexts/settings-context';
import { formatQuantity } from '@/lib/quantity';
import type { Amount } from '@/lib/unit-rewrite';

type Props = { rewrite: Amount; onPress: () => void };

/** Offers `rewrite`, a row's amount in a unit that has a price. Place it below the row. */
export function UnitRewriteChip({ rewrite, onPress }: Props): ReactElement {
  const { locale } = useMoneyFormat();
  return (
    <View style={styles.container}>
      <Chip
        icon="swap-horizontal"
        label={`Price as ${formatQuantity(rewrite.quantity, rewrite.unit, locale)}`}
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Aligned with the row's text.
  container: {
    alignItems: 'flex-start',
    paddingLeft: 62,
    paddingRight: 14,
    paddingBottom: SPACING.sm,
  },
});
