import { FlashList } from '@shopify/flash-list';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EstimateText } from '@/components/estimate-text';
import { ItemEntryBar } from '@/components/item-entry/item-entry-bar';
import { ItemRow } from '@/components/item-row';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { IconIllustration } from '@/components/ui/illustration';
import { NotFoundState } from '@/components/ui/not-found-state';
import { QueryView } from '@/components/ui/query-view';
import { Screen, SCREEN_CONTENT_STYLE, ScreenFooter } from '@/components/ui/screen';
import { BackBar, goBack, ScreenTitle } from '@/components/ui/screen-header';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { CATEGORY_LABELS } from '@/constants/categories';
import { SPACING } from '@/constants/theme';
import { useMoneyFormat, useSettings } from '@/contexts/settings-context';
import { useList } from '@/hooks/use-lists';
import { groupByAisle } from '@/lib/aisles';
import { estimateItems, formatEstimate } from '@/lib/estimate';
import { formatListCounts } from '@/screens/lists/list-counts';
import { useListActions } from '@/screens/lists/use-list-actions';
import { useListItemActions } from '@/screens/lists/use-list-item-actions';
import type { Item, List, MoneyFormat } from '@/types/domain';

function formatSubtotal(items: Item[], format: MoneyFormat): string | undefined {
  const estimate = estimateItems(items);
  return estimate.unpricedCount < items.length ? formatEstimate(estimate, format) : undefined;
}

function ListHeading({ list }: { list: List }): ReactElement {
  const estimate = estimateItems(list.items);
  return (
    <View style={styles.heading}>
      <View style={styles.title}>
        <ScreenTitle title={list.name} />
        <Text variant="caption" color="textSecondary">
          {formatListCounts(list.items.length, estimate)}
        </Text>
      </View>
      {list.items.length > 0 && <EstimateText estimate={estimate} variant="section" />}
    </View>
  );
}

function ListContent({ list }: { list: List }): ReactElement {
  const format = useMoneyFormat();
  const { aisleOrder } = useSettings();
  const { addItems, editItem, deleteItem } = useListItemActions(list.id);

  return (
    <>
      <FlashList
        data={groupByAisle(list.items, aisleOrder)}
        keyExtractor={(entry) => entry.key}
        getItemType={(entry) => entry.kind}
        renderItem={({ item: entry }) =>
          entry.kind === 'header' ? (
            <SectionHeader
              title={CATEGORY_LABELS[entry.category]}
              detail={formatSubtotal(entry.items, format)}
            />
          ) : (
            <ItemRow
              item={entry.item}
              isFirst={entry.isFirst}
              isLast={entry.isLast}
              onPress={editItem}
              onDelete={deleteItem}
            />
          )
        }
        ListHeaderComponent={<ListHeading list={list} />}
        ListEmptyComponent={
          <EmptyState
            illustration={<IconIllustration icon="basket-outline" />}
            title="What do you need?"
            message="Type an item below. Quantities work too: “milk x2” or “500g flour”."
          />
        }
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
      />
      <ScreenFooter>
        <ItemEntryBar
          label="Add item"
          presentProductIds={list.items.map((item) => item.productId)}
          onAdd={addItems}
        />
      </ScreenFooter>
    </>
  );
}

export function ListScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const listQuery = useList(id);
  const { addToTrip, openMenu } = useListActions({ onDeleted: goBack });
  const list = listQuery.data;

  return (
    <Screen>
      <BackBar>
        {list && list.items.length > 0 && (
          <IconButton icon="cart-outline" label="Add to trip" onPress={() => addToTrip(list)} />
        )}
        {list && (
          <IconButton
            icon="ellipsis-horizontal"
            label="List options"
            onPress={() => openMenu(list)}
          />
        )}
      </BackBar>
      <QueryView query={listQuery}>
        {(data) => (data ? <ListContent list={data} /> : <NotFoundState title="List not found" />)}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  title: { flexGrow: 1, flexBasis: 200 },
});
