import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { SPACING } from '@/constants/theme';
import { useRecentProducts } from '@/hooks/use-products';

type Props = { excludedProductIds: string[]; onSelect: (name: string) => void };

const CHIP_LIMIT = 12;
/** Fills a phone's width. The others are mounted after the first paint. */
const INITIAL_CHIP_COUNT = 4;

export function RecentProducts({ excludedProductIds, onSelect }: Props): ReactElement | null {
  const excludedIds = new Set(excludedProductIds);
  const products = (useRecentProducts().data ?? [])
    .filter((product) => !excludedIds.has(product.id))
    .slice(0, CHIP_LIMIT);
  if (products.length === 0) return null;

  return (
    <FlatList
      horizontal
      data={products}
      keyExtractor={(product) => product.id}
      renderItem={({ item: { name } }) => (
        <Chip
          icon="add"
          label={name}
          accessibilityLabel={`Add ${name}`}
          onPress={() => onSelect(name)}
        />
      )}
      initialNumToRender={INITIAL_CHIP_COUNT}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    />
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.page, marginVertical: -3 },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.page },
});
