import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '@/components/ui/floating-button';
import { IconButton } from '@/components/ui/icon-button';
import { QueryView } from '@/components/ui/query-view';
import { Screen, SCREEN_CONTENT_STYLE } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';
import { VirtualList } from '@/components/ui/virtual-list';
import { SPACING } from '@/constants/theme';
import { useOpenOverlay } from '@/contexts/overlay-context';
import { useListSummaries } from '@/hooks/use-lists';
import { BackupFailureBanner } from '@/screens/backup/backup-failure-banner';
import { RestoreOffer } from '@/screens/backup/restore-offer';
import { BasketIllustration } from '@/screens/lists/basket-illustration';
import { ListCard } from '@/screens/lists/list-card';
import { NewListSheet } from '@/screens/lists/new-list-sheet';
import { OpenTripBanner } from '@/screens/lists/open-trip-banner';
import type { ListSummary } from '@/types/domain';

function Banners(): ReactElement {
  return (
    <>
      <BackupFailureBanner />
      <OpenTripBanner />
    </>
  );
}

const ListsContent = memo(function ListsContent({ lists }: { lists: ListSummary[] }): ReactElement {
  const openOverlay = useOpenOverlay();
  const openNewListSheet = (): void => openOverlay(<NewListSheet lists={lists} />);

  if (lists.length === 0) {
    return (
      <>
        <View style={styles.banners}>
          <Banners />
        </View>
        <EmptyState
          illustration={<BasketIllustration />}
          title={'Know the total\nbefore the till'}
          message="Start with a list. Tillcast learns what you pay each time you shop. No account, and it works offline."
        >
          <Button label="New list" icon="add" onPress={openNewListSheet} />
          <RestoreOffer />
        </EmptyState>
      </>
    );
  }
  return (
    <>
      <VirtualList
        data={lists}
        keyExtractor={(list) => list.id}
        renderItem={({ item }) => <ListCard list={item} />}
        ListHeaderComponent={Banners}
        contentContainerStyle={styles.content}
      />
      <FloatingButton label="New list" onPress={openNewListSheet} />
    </>
  );
});

export function ListsScreen(): ReactElement {
  const listsQuery = useListSummaries();
  return (
    <Screen isTab>
      <TabHeader eyebrow="Tillcast" title="Lists">
        <IconButton
          icon="pricetags-outline"
          label="Price book"
          onPress={() => router.push('/products')}
        />
        <IconButton
          icon="settings-outline"
          label="Settings"
          onPress={() => router.push('/settings')}
        />
      </TabHeader>
      <QueryView query={listsQuery}>{(lists) => <ListsContent lists={lists} />}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banners: { paddingHorizontal: SPACING.page },
  content: { ...SCREEN_CONTENT_STYLE, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
