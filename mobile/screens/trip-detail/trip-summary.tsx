import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EstimateText } from '@/components/estimate-text';
import { OUTCOME_LABELS, OutcomeIcon } from '@/components/outcome-icon';
import { MetricStrip } from '@/components/ui/metric-strip';
import { Panel } from '@/components/ui/panel';
import { ScreenTitle } from '@/components/ui/screen-header';
import { StatusNote } from '@/components/ui/status-note';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/contexts/services-context';
import { useMoneyFormat } from '@/contexts/settings-context';
import { formatDay } from '@/lib/dates';
import { formatEstimate } from '@/lib/estimate';
import { formatMoney, UNKNOWN_PRICE_LABEL } from '@/lib/money';
import { formatSignedPercent } from '@/lib/percent';
import { formatCount } from '@/lib/text';
import type { ClosedTrip } from '@/services/database/repositories/closed-trip';
import type { MoneyFormat } from '@/types/domain';

function describeTrip(
  { items, outcome, differenceCents }: ClosedTrip,
  format: MoneyFormat,
): string {
  const savedCount = items.filter(({ paidPrice }) => paidPrice?.cents).length;
  const saved = `${savedCount === 0 ? 'No prices' : formatCount(savedCount, 'price')} saved for next time.`;
  if (outcome !== 'partial' || differenceCents === 0) return saved;
  const amount = formatMoney(Math.abs(differenceCents), format);
  return `${differenceCents > 0 ? `${amount} is unexplained` : `You paid ${amount} less than the items add up to`}. ${saved}`;
}

function getMetrics(trip: ClosedTrip, format: MoneyFormat): { label: string; value: string }[] {
  const errorPct = trip.errorPct ?? trip.pricedErrorPct;
  const hasEstimate = trip.items.some((item) => item.estimatedPrice);
  return [
    trip.isPastReceipt
      ? { label: 'Items', value: String(trip.items.length) }
      : {
          label: 'Estimate',
          value: hasEstimate ? formatEstimate(trip.estimate, format) : UNKNOWN_PRICE_LABEL,
        },
    errorPct !== null && {
      label: trip.errorPct === null ? 'On priced items' : 'Error',
      value: formatSignedPercent(errorPct, format.locale),
    },
    { label: 'Unexplained', value: formatMoney(trip.differenceCents, format) },
  ].filter((metric) => metric !== false);
}

export function TripSummary({ trip }: { trip: ClosedTrip }): ReactElement {
  const format = useMoneyFormat();
  const [now] = useState(useServices().getTime);
  return (
    <View style={styles.summary}>
      <ScreenTitle
        eyebrow={trip.isPastReceipt ? 'Past receipt' : 'Trip'}
        title={formatDay(trip.closedAt, now)}
      />
      <Panel hasRings style={styles.panel}>
        <View accessible>
          <Text variant="eyebrow" color="accent">
            You paid
          </Text>
          <EstimateText
            estimate={{ cents: trip.receiptCents, isComplete: true }}
            variant="display"
          />
        </View>
        <StatusNote
          icon={<OutcomeIcon outcome={trip.outcome} />}
          title={OUTCOME_LABELS[trip.outcome]}
          message={describeTrip(trip, format)}
        />
      </Panel>
      <MetricStrip metrics={getMetrics(trip, format)} />
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: 10 }, panel: { gap: SPACING.sm } });
