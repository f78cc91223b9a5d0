import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { AmountRow } from '@/components/amount-row';
import { OUTCOME_LABELS, OutcomeIcon } from '@/components/outcome-icon';
import { Icon } from '@/components/ui/icon';
import { useMoneyFormat } from '@/contexts/settings-context';
import { formatDay } from '@/lib/dates';
import { formatEstimate } from '@/lib/estimate';
import { formatMoney } from '@/lib/money';
import { formatSignedPercent } from '@/lib/percent';
import { joinDetails } from '@/lib/text';
import type { TripSummary } from '@/services/database/repositories/history';
import type { MoneyFormat } from '@/types/domain';

/** Below this window width, in points at unscaled text, the error does not fit beside the estimate. */
const MIN_INLINE_ERROR_WIDTH = 360;

function describeEstimate(trip: TripSummary, format: MoneyFormat): string {
  if (trip.isPastReceipt) return 'Past receipt';
  if (trip.estimateCents === 0) return 'No estimate';
  const estimate = { cents: trip.estimateCents, isComplete: trip.isEstimateComplete };
  return `Estimate ${formatEstimate(estimate, format)}`;
}

export function TripSummaryRow({ trip, now }: { trip: TripSummary; now: number }): ReactElement {
  const format = useMoneyFormat();
  const day = formatDay(trip.closedAt, now);
  const receipt = formatMoney(trip.receiptCents, format);
  const { width, fontScale } = useWindowDimensions();
  const isErrorInline = width / fontScale >= MIN_INLINE_ERROR_WIDTH;
  const estimate = describeEstimate(trip, format);
  const error = trip.errorPct !== null && formatSignedPercent(trip.errorPct, format.locale);
  const outcome = !trip.isPastReceipt && OUTCOME_LABELS[trip.outcome];
  return (
    <AmountRow
      aria-label={joinDetails(day, receipt, estimate, error, outcome)}
      title={day}
      subtitle={joinDetails(estimate, isErrorInline && error)}
      note={!isErrorInline && error}
      leading={
        trip.isPastReceipt ? (
          <Icon name="receipt-outline" color="textSecondary" size={22} />
        ) : (
          <OutcomeIcon outcome={trip.outcome} />
        )
      }
      cents={trip.receiptCents}
      onPress={() => router.push(`/trips/${trip.id}`)}
    />
  );
}
