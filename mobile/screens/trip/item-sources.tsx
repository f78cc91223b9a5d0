import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useMoneyFormat } from '@/contexts/settings-context';
import { formatItemSources } from '@/screens/trip/trip-labels';
import type { TripItem } from '@/types/domain';

/** The lists and recipes that `item` came from, with the quantity of each. */
export function ItemSources({ item }: { item: TripItem }): ReactElement | null {
  const { locale } = useMoneyFormat();
  if (item.sources.length === 0) return null;
  return (
    <View style={styles.sources}>
      <Icon name="layers-outline" color="textSecondary" size={16} />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {formatItemSources(item, locale)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  sources: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
});
