import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useMoneyFormat } from '@/contexts/settings-context';
import { formatDay } from '@/lib/dates';
import { formatSignedPercent, isZeroPercent } from '@/lib/percent';
import type { TripError } from '@/services/database/repositories/trust';

type Props = { title: string; explanation: string; errors: TripError[]; now: number };

function describeError(errorPct: number): string {
  if (isZeroPercent(errorPct)) return 'As estimated';
  return `Paid ${errorPct > 0 ? 'more' : 'less'} than estimated`;
}

/** Explains an accuracy figure and lists the trips behind it. */
export function AccuracySheet({ title, explanation, errors, now }: Props): ReactElement {
  const { locale } = useMoneyFormat();
  return (
    <Sheet title={title}>
      <Text color="textSecondary">{explanation}</Text>
      <RowGroup>
        {errors.map(({ tripId, closedAt, errorPct }) => (
          <Row
            key={tripId}
            title={formatDay(closedAt, now)}
            subtitle={describeError(errorPct)}
            trailing={<Text variant="figure">{formatSignedPercent(errorPct, locale)}</Text>}
            onPress={() => router.push(`/trips/${tripId}`)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
