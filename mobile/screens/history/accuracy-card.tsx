import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccuracyTrend } from '@/components/charts/accuracy-trend';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import { useOpenOverlay } from '@/contexts/overlay-context';
import { useMoneyFormat } from '@/contexts/settings-context';
import { formatPercent } from '@/lib/percent';
import { formatCount } from '@/lib/text';
import { getAccuracyPct, MIN_ACCURACY_TRIP_COUNT } from '@/lib/trust';
import { AccuracySheet } from '@/screens/history/accuracy-sheet';
import type { History } from '@/services/database/repositories/history';

const ACCURACY_EXPLANATION =
  'The average gap between receipt and estimate, before tax & extras, on trips where every item had a price.';
const PRICED_EXPLANATION =
  'The average gap for just the items that had a price. A trip with new items counts once you enter what those cost.';

function formatAccuracy(errorPcts: number[], locale: string): string | null {
  const accuracyPct = getAccuracyPct(errorPcts);
  return accuracyPct === null ? null : `±${formatPercent(accuracyPct, locale)}`;
}

function formatBasis(tripCount: number): string {
  const missingCount = MIN_ACCURACY_TRIP_COUNT - tripCount;
  return missingCount > 0
    ? `Needs ${formatCount(missingCount, 'more fully priced trip')}`
    : `over your last ${tripCount} trips`;
}

export function AccuracyCard({ history }: { history: History }): ReactElement {
  const { errors, pricedErrors, now } = history;
  const { locale } = useMoneyFormat();
  const openOverlay = useOpenOverlay();
  const errorPcts = errors.map((error) => error.errorPct);
  const accuracyText = formatAccuracy(errorPcts, locale);
  const pricedAccuracyText = formatAccuracy(
    pricedErrors.map((error) => error.errorPct),
    locale,
  );

  const openAccuracySheet = (): void =>
    openOverlay(
      <AccuracySheet
        title="Accuracy"
        explanation={ACCURACY_EXPLANATION}
        errors={errors}
        now={now}
      />,
    );
  const openPricedSheet = (): void =>
    openOverlay(
      <AccuracySheet
        title="On priced items"
        explanation={PRICED_EXPLANATION}
        errors={pricedErrors}
        now={now}
      />,
    );

  return (
    <RowGroup>
      <Touchable onPress={openAccuracySheet} style={styles.summary}>
        <View style={styles.figure}>
          <Text variant="eyebrow" color="accent">
            Accuracy
          </Text>
          <Text variant={accuracyText ? 'section' : 'card'}>
            {accuracyText ?? 'Not enough trips yet'}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatBasis(errors.length)}
          </Text>
        </View>
        {accuracyText ? (
          <AccuracyTrend errorPcts={errorPcts} />
        ) : (
          <Icon name="information-circle-outline" color="textSecondary" />
        )}
      </Touchable>
      {pricedAccuracyText && pricedAccuracyText !== accuracyText && (
        <Row
          title="On priced items"
          subtitle={formatBasis(pricedErrors.length)}
          trailing={<Text variant="card">{pricedAccuracyText}</Text>}
          onPress={openPricedSheet}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: 14 },
  figure: { flex: 1, gap: SPACING.xxs },
});
