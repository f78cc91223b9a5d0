import { router } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';
import { useHistory } from '@/hooks/use-history';
import { useOpenTrip } from '@/hooks/use-open-trip';
import type { MonthIndex } from '@/lib/dates';
import { useExportPurchases } from '@/screens/backup/use-export-purchases';
import { MonthHistory } from '@/screens/history/month-history';
import { ReceiptIllustration } from '@/screens/history/receipt-illustration';

const PAST_RECEIPT_LABEL = 'Add a past receipt';

const openPastReceipt = (): void => router.push('/past-receipt');

function EmptyHistory(): ReactElement {
  const { data: openTrip } = useOpenTrip();
  return (
    <EmptyState
      illustration={<ReceiptIllustration />}
      title={'Every trip\nteaches a price'}
      message="Close a trip to see your spending here. Have an old receipt? Add it, and your prices are known from day one."
    >
      <Button
        label={openTrip ? 'Continue your trip' : 'Start a trip'}
        icon="cart-outline"
        onPress={() => router.navigate('/trip')}
        style={styles.button}
      />
      <Button
        label={PAST_RECEIPT_LABEL}
        icon="receipt-outline"
        variant="secondary"
        onPress={openPastReceipt}
      />
    </EmptyState>
  );
}

export function HistoryScreen(): ReactElement {
  // Null follows the calendar, so that the tab moves on when a new month starts.
  const [selectedMonthIndex, setSelectedMonthIndex] = useState<MonthIndex | null>(null);
  const historyQuery = useHistory(selectedMonthIndex);
  const exportPurchases = useExportPurchases();

  const currentMonthIndex = historyQuery.data?.currentMonthIndex;
  const selectMonth = useCallback(
    (monthIndex: MonthIndex) =>
      setSelectedMonthIndex(monthIndex === currentMonthIndex ? null : monthIndex),
    [currentMonthIndex],
  );

  return (
    <Screen isTab>
      <TabHeader eyebrow="Your spending" title="History">
        {historyQuery.data && (
          <>
            <IconButton icon="add" label={PAST_RECEIPT_LABEL} onPress={openPastReceipt} />
            <IconButton icon="share-outline" label="Export purchases" onPress={exportPurchases} />
          </>
        )}
      </TabHeader>
      <QueryView query={historyQuery}>
        {(history) =>
          history ? (
            <MonthHistory history={history} onSelectMonth={selectMonth} />
          ) : (
            <EmptyHistory />
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'stretch' } });
