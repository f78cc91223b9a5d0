import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AisleList } from '@/components/aisle-list';
import { EmptyState } from '@/components/ui/empty-state';
import { IconIllustration } from '@/components/ui/illustration';
import { RADII, SPACING } from '@/constants/theme';
import { useMoneyFormat, useSettings } from '@/contexts/settings-context';
import { useColors } from '@/contexts/theme-context';
import { groupByAisle, type AisleEntry } from '@/lib/aisles';
import { EstimateBar, EstimatePanel } from '@/screens/trip/estimate-panel';
import { formatAisleProgress } from '@/screens/trip/trip-labels';
import { TripRow } from '@/screens/trip/trip-row';
import { useTripItemActions } from '@/screens/trip/use-trip-item-actions';
import type { OpenTrip, TripItem } from '@/types/domain';

type Props = {
  trip: OpenTrip;
  /** Shows only the one-line estimate, which leaves the space above the keyboard to the rows. */
  isCompact: boolean;
};

/** The scroll offset at which the panel's figure reaches the top edge. */
const COLLAPSE_OFFSET = 40;

/** The index of the first row that is new or has grown since `previousItems`, or -1. */
function findAddedIndex(entries: AisleEntry<TripItem>[], previousItems: TripItem[]): number {
  const quantitiesById = new Map(previousItems.map((item) => [item.id, item.quantity]));
  return entries.findIndex(
    (entry) => entry.kind === 'item' && entry.item.quantity > (quantitiesById.get(entry.key) ?? 0),
  );
}

/**
 * The panel scrolls with the rows and the one-line bar then overlays them. The list's size never
 * depends on its scroll offset, so the switch cannot feed back into the scrolling.
 */
export function TripList({ trip, isCompact }: Props): ReactElement {
  const colors = useColors();
  const format = useMoneyFormat();
  const { aisleOrder } = useSettings();
  const actions = useTripItemActions();
  const [isScrolled, setIsScrolled] = useState(false);
  const entries = groupByAisle(trip.items, aisleOrder);
  const listRef = useRef<FlashListRef<AisleEntry<TripItem>>>(null);
  const previousItemsRef = useRef(trip.items);
  const animated = !useReducedMotion();

  // An item typed into the add field may land in an aisle that is out of view.
  useEffect(() => {
    const index = isCompact ? findAddedIndex(entries, previousItemsRef.current) : -1;
    previousItemsRef.current = trip.items;
    if (index >= 0) void listRef.current?.scrollToIndex({ index, animated, viewPosition: 0.5 });
  }, [animated, entries, isCompact, trip.items]);

  return (
    <View style={styles.container}>
      {(isCompact || isScrolled) && (
        <View style={[styles.bar, !isCompact && styles.overlay]}>
          <View style={[styles.cornerMask, { backgroundColor: colors.background }]} />
          <EstimateBar trip={trip} />
        </View>
      )}
      <AisleList
        testID="trip-list"
        ref={listRef}
        data={entries}
        formatAisleDetail={(items) => formatAisleProgress(items, format)}
        renderRow={(item, edges) => <TripRow item={item} {...edges} actions={actions} />}
        ListHeaderComponent={<View>{!isCompact && <EstimatePanel trip={trip} />}</View>}
        ListEmptyComponent={
          <EmptyState
            illustration={<IconIllustration icon="cart-outline" />}
            title="Nothing to buy yet"
            message="Add items as you go, or add a list from the menu above."
          />
        }
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > COLLAPSE_OFFSET)}
        scrollEventThrottle={16}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  bar: { paddingHorizontal: SPACING.page },
  cornerMask: { position: 'absolute', top: 0, left: 0, right: 0, height: RADII.card },
  overlay: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
});
