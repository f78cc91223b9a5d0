import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { SPACING } from '@/constants/theme';
import { useRecentProducts } from '@/hooks/use-products';

type Props = { excludedProductIds: string[]; onSelect: (name: string) => void };

const CHIP_LIMIT = 12;

export function RecentProducts({ excludedProductIds, onSelect }: Props): ReactElement | null {
  const excludedIds = new Set(excludedProductIds);
  const products = (useRecentProducts().data ?? [])
    .filter((product) => !excludedIds.has(product.id))
    .slice(0, CHIP_LIMIT);
  if (products.length === 0) return null;

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {products.map(({ id, name }) => (
        <Chip
          key={id}
          icon="add"
          label={name}
          accessibilityLabel={`Add ${name}`}
          onPress={() => onSelect(name)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.page, marginVertical: -3 },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.page },
});
