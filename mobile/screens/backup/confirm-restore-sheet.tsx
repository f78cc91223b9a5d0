import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { MetricStrip } from '@/components/ui/metric-strip';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useCloseOverlay } from '@/contexts/overlay-context';
import { useServices } from '@/contexts/services-context';
import { useMoneyFormat } from '@/contexts/settings-context';
import { formatDay } from '@/lib/dates';
import { formatCount, joinDetails } from '@/lib/text';
import { useFormatTime } from '@/screens/backup/use-format-time';
import { summarizeExport } from '@/services/backup/export-summary';
import type { ParsedExport } from '@/services/backup/parse-export';

type Props = {
  title: string;
  data: ParsedExport;
  /** What confirming does to this phone. */
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
};

/** Shows what a validated copy holds, before it replaces the phone's data. */
export function ConfirmRestoreSheet({
  title,
  data,
  message,
  confirmLabel,
  onConfirm,
}: Props): ReactElement {
  const { getTime } = useServices();
  const { locale } = useMoneyFormat();
  const closeOverlay = useCloseOverlay();
  const formatTime = useFormatTime();
  const { tripCount, productCount, listCount, recipeCount, lastTripAt } = summarizeExport(data);
  const toMetric = (count: number, label: string): { label: string; value: string } => ({
    label: count === 1 ? label : `${label}s`,
    value: count.toLocaleString(locale),
  });

  function confirm(): void {
    closeOverlay();
    onConfirm();
  }

  return (
    <Sheet
      title={title}
      subtitle={formatTime(data.exportedAt)}
      footer={<Button label={confirmLabel} onPress={confirm} />}
    >
      <MetricStrip
        metrics={[
          toMetric(tripCount, 'Trip'),
          toMetric(listCount, 'List'),
          toMetric(recipeCount, 'Recipe'),
        ]}
      />
      <Text variant="caption" color="textSecondary" style={styles.details}>
        {joinDetails(
          formatCount(productCount, 'product'),
          lastTripAt !== null && `Last trip ${formatDay(lastTripAt, getTime())}`,
        )}
      </Text>
      <Text>{message}</Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({ details: { textAlign: 'center' } });
