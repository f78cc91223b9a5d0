import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RemainderRow } from '@/components/remainder-row';
import { Button } from '@/components/ui/button';
import { CardSegment } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { NotFoundState } from '@/components/ui/not-found-state';
import { QueryView } from '@/components/ui/query-view';
import { Screen, SCREEN_CONTENT_STYLE, ScreenFooter } from '@/components/ui/screen';
import { BackBar } from '@/components/ui/screen-header';
import { SectionHeader } from '@/components/ui/section-header';
import { VirtualList } from '@/components/ui/virtual-list';
import { useOpenOverlay } from '@/contexts/overlay-context';
import { useClosedTrip } from '@/hooks/use-closed-trip';
import { getGroupEdges } from '@/lib/aisles';
import { formatCount } from '@/lib/text';
import { EditTripSheet } from '@/screens/trip-detail/edit-trip-sheet';
import { PaidItemRow } from '@/screens/trip-detail/paid-item-row';
import { TripSummary } from '@/screens/trip-detail/trip-summary';
import { useClosedTripMenu } from '@/screens/trip-detail/use-closed-trip-menu';
import type { ClosedTrip } from '@/services/database/repositories/closed-trip';

function TripContent({ trip }: { trip: ClosedTrip }): ReactElement {
  const openOverlay = useOpenOverlay();
  const hasAdjustment = trip.adjustmentCents !== 0;
  const rowCount = trip.items.length + Number(hasAdjustment);
  return (
    <>
      <VirtualList
        data={trip.items}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => (
          <CardSegment {...getGroupEdges(index, rowCount)}>
            <PaidItemRow item={item} />
          </CardSegment>
        )}
        ListHeaderComponent={
          <>
            <TripSummary trip={trip} />
            <SectionHeader title={formatCount(trip.items.length, 'item')} detail="Paid" />
          </>
        }
        ListFooterComponent={
          hasAdjustment ? (
            <CardSegment isFirst={false} isLast>
              <RemainderRow
                icon="calculator-outline"
                title="Tax & extras"
                subtitle="Not part of the estimate"
                cents={trip.adjustmentCents}
              />
            </CardSegment>
          ) : null
        }
        contentContainerStyle={SCREEN_CONTENT_STYLE}
      />
      <ScreenFooter>
        <Button
          icon="pencil-outline"
          label={trip.outcome === 'confirmed' ? 'Edit trip' : 'Edit or add prices'}
          variant="secondary"
          onPress={() => openOverlay(<EditTripSheet trip={trip} />)}
        />
      </ScreenFooter>
    </>
  );
}

export function TripDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const tripQuery = useClosedTrip(id);
  const openMenu = useClosedTripMenu();
  const trip = tripQuery.data;
  return (
    <Screen>
      <BackBar>
        {trip && (
          <IconButton
            icon="ellipsis-horizontal"
            label="Trip options"
            onPress={() => openMenu(trip)}
          />
        )}
      </BackBar>
      <QueryView query={tripQuery}>
        {(data) => (data ? <TripContent trip={data} /> : <NotFoundState title="Trip not found" />)}
      </QueryView>
    </Screen>
  );
}
