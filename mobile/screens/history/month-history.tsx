import { memo, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card, CardSegment } from '@/components/ui/card';
import { SCREEN_CONTENT_STYLE } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { VirtualList } from '@/components/ui/virtual-list';
import { SPACING } from '@/constants/theme';
import { getGroupEdges } from '@/lib/aisles';
import { formatMonth, type MonthIndex } from '@/lib/dates';
import { AccuracyCard } from '@/screens/history/accuracy-card';
import { AisleBreakdown } from '@/screens/history/aisle-breakdown';
import { MonthPanel } from '@/screens/history/month-panel';
import { TripSummaryRow } from '@/screens/history/trip-summary-row';
import type { History } from '@/services/database/repositories/history';

type Props = { history: History; onSelectMonth: (monthIndex: MonthIndex) => void };

function EmptyMonthCard({ history, onSelectMonth }: Props): ReactElement {
  return (
    <Card style={styles.emptyMonth}>
      <Text color="textSecondary" style={styles.centered}>
        No trips in {formatMonth(history.monthIndex, 'MMMM')}
      </Text>
      <Button
        label={`Show ${formatMonth(history.lastTripMonthIndex)}`}
        variant="secondary"
        onPress={() => onSelectMonth(history.lastTripMonthIndex)}
      />
    </Card>
  );
}

export const MonthHistory = memo(function MonthHistory({
  history,
  onSelectMonth,
}: Props): ReactElement {
  const { trips } = history;
  // The breakdown is below the fold, so it renders after the first paint.
  const isBreakdownShown = useDeferredValue(true, false);
  return (
    <VirtualList
      data={trips}
      keyExtractor={(trip) => trip.id}
      renderItem={({ item, index }) => (
        <CardSegment {...getGroupEdges(index, trips.length)}>
          <TripSummaryRow trip={item} now={history.now} />
        </CardSegment>
      )}
      ListHeaderComponent={
        <>
          <View style={styles.cards}>
            <MonthPanel history={history} onSelectMonth={onSelectMonth} />
            <AccuracyCard history={history} />
          </View>
          <SectionHeader title="Trips" detail={String(trips.length)} />
        </>
      }
      ListFooterComponent={
        trips.length > 0 ? (
          <>{isBreakdownShown && <AisleBreakdown breakdown={history.breakdown} />}</>
        ) : (
          <EmptyMonthCard history={history} onSelectMonth={onSelectMonth} />
        )
      }
      contentContainerStyle={SCREEN_CONTENT_STYLE}
    />
  );
});

const styles = StyleSheet.create({
  cards: { gap: 10 },
  emptyMonth: { alignItems: 'center', gap: SPACING.md },
  centered: { textAlign: 'center' },
});
