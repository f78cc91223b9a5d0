import { useFocusEffect } from 'expo-router';
import { memo, useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ItemEntryBar } from '@/components/item-entry/item-entry-bar';
import { ButtonRow } from '@/components/ui/button-row';
import { IconButton } from '@/components/ui/icon-button';
import { ScreenFooter } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/contexts/services-context';
import { useDatabaseMutation } from '@/hooks/use-database-mutation';
import { useKeyboardHeight } from '@/hooks/use-keyboard-height';
import { useCloseTrip } from '@/screens/closing/use-close-trip';
import { formatTripOrigin } from '@/screens/trip/trip-labels';
import { TripList } from '@/screens/trip/trip-list';
import { useTripMenu } from '@/screens/trip/use-trip-menu';
import { addAdHocItems } from '@/services/database/repositories/trip-items';
import type { OpenTrip } from '@/types/domain';

export const OpenTripView = memo(function OpenTripView({ trip }: { trip: OpenTrip }): ReactElement {
  const services = useServices();
  const openMenu = useTripMenu();
  const closeTrip = useCloseTrip();
  const runAddItems = useDatabaseMutation(addAdHocItems, { isRepeatable: true });
  const [isAdding, setIsAdding] = useState(false);
  const isKeyboardShown = useKeyboardHeight() > 0;
  useFocusEffect(useCallback(() => services.keepScreenAwake(), [services]));

  return (
    <>
      {isAdding && isKeyboardShown ? (
        <View style={styles.topMargin} />
      ) : (
        <TabHeader title="Trip" eyebrow={formatTripOrigin(trip.items)}>
          <IconButton
            icon="ellipsis-horizontal"
            label="Trip options"
            onPress={() => openMenu(trip)}
          />
        </TabHeader>
      )}
      <TripList trip={trip} isCompact={isAdding} />
      <ScreenFooter>
        {isAdding ? (
          <ItemEntryBar
            label="Add item"
            autoFocus
            presentProductIds={trip.items.map((item) => item.productId)}
            onAdd={(items, onFailure) => runAddItems(items, { onFailure })}
          >
            <IconButton icon="checkmark" label="Done adding" onPress={() => setIsAdding(false)} />
          </ItemEntryBar>
        ) : (
          <ButtonRow
            buttons={[
              {
                label: 'Add item',
                icon: 'add',
                variant: 'secondary',
                onPress: () => setIsAdding(true),
              },
              {
                label: 'Close trip',
                icon: 'receipt-outline',
                disabled: trip.items.length === 0,
                onPress: () => closeTrip(trip),
              },
            ]}
          />
        )}
      </ScreenFooter>
    </>
  );
});

const styles = StyleSheet.create({ topMargin: { height: SPACING.xs } });
