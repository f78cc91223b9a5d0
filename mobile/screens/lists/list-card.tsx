import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CategoryIcon } from '@/components/category-icon';
import { EstimateText } from '@/components/estimate-text';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import { useSettings } from '@/contexts/settings-context';
import { formatListCounts } from '@/screens/lists/list-counts';
import { showList, useListActions } from '@/screens/lists/use-list-actions';
import type { ListSummary } from '@/types/domain';

const CATEGORY_ICON_LIMIT = 4;
/** In points at unscaled text. With less room, the total wraps below the name. */
const MIN_HEADING_WIDTH = 150;

export function ListCard({ list }: { list: ListSummary }): ReactElement {
  const { aisleOrder } = useSettings();
  const { addToTrip, openMenu } = useListActions();
  const { fontScale } = useWindowDimensions();
  const categories = aisleOrder.filter((category) => list.categories.includes(category));

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => showList(list.id)} style={styles.summary}>
        <View style={[styles.heading, { flexBasis: MIN_HEADING_WIDTH * fontScale }]}>
          <Text variant="card">{list.name}</Text>
          <Text variant="caption" color="textSecondary">
            {formatListCounts(list.itemCount, list.estimate)}
          </Text>
        </View>
        {list.itemCount > 0 && <EstimateText estimate={list.estimate} variant="section" />}
      </Touchable>
      <View style={styles.footer}>
        <View style={styles.categories}>
          {categories.slice(0, CATEGORY_ICON_LIMIT).map((category) => (
            <CategoryIcon key={category} category={category} size={30} />
          ))}
        </View>
        {list.itemCount > 0 && (
          <Chip
            icon="cart-outline"
            label="Add to trip"
            accessibilityLabel={`Add to trip: ${list.name}`}
            onPress={() => addToTrip(list)}
          />
        )}
        <IconButton
          icon="ellipsis-vertical"
          variant="plain"
          label={`Options for ${list.name}`}
          onPress={() => openMenu(list)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, marginBottom: 10 },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    padding: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  heading: { flexGrow: 1, flexShrink: 1, gap: SPACING.xxs },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  // Icons that do not fit wrap out of view.
  categories: {
    flex: 1,
    height: 30,
    marginRight: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    overflow: 'hidden',
  },
});
