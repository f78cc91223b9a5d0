import type { ReactElement } from 'react';

import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';
import { useOpenTrip } from '@/hooks/use-open-trip';
import { OpenTripView } from '@/screens/trip/open-trip-view';
import { StartTripView } from '@/screens/trip/start-trip-view';

export function TripScreen(): ReactElement {
  const tripQuery = useOpenTrip();
  const hasOpenTrip = tripQuery.isSuccess && tripQuery.data !== null;
  return (
    <Screen isTab>
      {!hasOpenTrip && <TabHeader title="Trip" eyebrow="At the shop" />}
      <QueryView query={tripQuery}>
        {(trip) => (trip ? <OpenTripView key={trip.id} trip={trip} /> : <StartTripView />)}
      </QueryView>
    </Screen>
  );
}
