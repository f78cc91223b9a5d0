import { useLocalSearchParams } from 'expo-router';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AisleList } from '@/components/aisle-list';
import { EstimateText } from '@/components/estimate-text';
import { ItemEntryBar } from '@/components/item-entry/item-entry-bar';
import { ItemRow } from '@/components/item-row';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { IconIllustration } from '@/components/ui/illustration';
import { NotFoundState } from '@/components/ui/not-found-state';
import { QueryView } from '@/components/ui/query-view';
import { Screen, ScreenFooter } from '@/components/ui/screen';
import { BackBar, goBack, ScreenTitle } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useOpenOverlay } from '@/contexts/overlay-context';
import { useMoneyFormat, useSettings } from '@/contexts/settings-context';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useList } from '@/hooks/use-lists';
import { groupByAisle } from '@/lib/aisles';
import { estimateItems, formatSubtotal } from '@/lib/estimate';
import { formatListCounts } from '@/screens/lists/list-counts';
import { SuggestionsSheet } from '@/screens/lists/suggestions-sheet';
import { useListActions } from '@/screens/lists/use-list-actions';
import { useListItemActions } from '@/screens/lists/use-list-item-actions';
import { useRowHighlight } from '@/screens/lists/use-row-highlight';
import type { ListDetail } from '@/services/database/repositories/lists';
import type { List } from '@/types/domain';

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

const ListContent = memo(function ListContent({ list }: { list: ListDetail }): ReactElement {
  const format = useMoneyFormat();
  const { aisleOrder, suggestionsEnabled } = useSettings();
  const openOverlay = useOpenOverlay();
  const entries = useMemo(() => groupByAisle(list.items, aisleOrder), [aisleOrder, list.items]);
  const heading = useMemo(() => <ListHeading list={list} />, [list]);
  const { listRef, highlightedKeys, highlightRows } = useRowHighlight(entries);
  const { addItems, editItem, deleteItem, rewriteItem } = useListItemActions(
    list.id,
    highlightRows,
  );

  return (
    <>
      <AisleList
        ref={listRef}
        data={entries}
        formatAisleDetail={(items) => formatSubtotal(items, format)}
        renderRow={(item, edges) => (
          <ItemRow
            item={item}
            {...edges}
            isHighlighted={highlightedKeys.includes(item.id)}
            rewrite={list.rewritesByItemId[item.id]}
            onRewrite={rewriteItem}
            onPress={editItem}
            onDelete={deleteItem}
          />
        )}
        ListHeaderComponent={heading}
        ListEmptyComponent={
          <EmptyState
            illustration={<IconIllustration icon="basket-outline" />}
            title="What do you need?"
            message="Type “milk x2” or “500g flour” below, or paste a whole list."
          />
        }
      />
      <ScreenFooter>
        <ItemEntryBar
          label="Add item"
          presentProductIds={list.items.map((item) => item.productId)}
          onAdd={addItems}
        >
          {suggestionsEnabled && (
            <IconButton
              icon="sparkles-outline"
              label="Suggestions"
              onPress={() => openOverlay(<SuggestionsSheet listId={list.id} />)}
            />
          )}
        </ItemEntryBar>
      </ScreenFooter>
    </>
  );
});

function AddToTripButton({ onPress }: { onPress: () => void }): ReactElement {
  const props = { icon: 'cart-outline', label: 'Add to trip', onPress } as const;
  return useIsLargeText() ? (
    <IconButton {...props} />
  ) : (
    <Button {...props} variant="secondary" style={styles.tripAction} />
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
        {list && list.items.length > 0 && <AddToTripButton onPress={() => addToTrip(list)} />}
        {list && (
          <IconButton
            icon="ellipsis-horizontal"
            label="List options"
            onPress={() => openMenu({ ...list, itemCount: list.items.length })}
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
  tripAction: { minHeight: SIZES.touchTarget, borderRadius: RADII.pill },
  title: { flexGrow: 1, flexShrink: 1 },
});
