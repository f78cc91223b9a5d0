import { router } from 'expo-router';
import type { ReactElement } from 'react';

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

function formatDetails(trip: TripSummary, format: MoneyFormat): string {
  if (trip.isPastReceipt) return 'Past receipt';
  if (trip.estimateCents === 0) return 'No estimate';
  const estimate = { cents: trip.estimateCents, isComplete: trip.isEstimateComplete };
  return joinDetails(
    `Estimate ${formatEstimate(estimate, format)}`,
    trip.errorPct !== null && formatSignedPercent(trip.errorPct, format.locale),
  );
}

export function TripSummaryRow({ trip, now }: { trip: TripSummary; now: number }): ReactElement {
  const format = useMoneyFormat();
  const day = formatDay(trip.closedAt, now);
  const receipt = formatMoney(trip.receiptCents, format);
  const details = formatDetails(trip, format);
  const outcome = !trip.isPastReceipt && OUTCOME_LABELS[trip.outcome];
  return (
    <AmountRow
      aria-label={joinDetails(day, receipt, details, outcome)}
      title={day}
      subtitle={details}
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
