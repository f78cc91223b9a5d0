import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EstimateText } from '@/components/estimate-text';
import { Card } from '@/components/ui/card';
import { Panel } from '@/components/ui/panel';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SIZES, SPACING } from '@/constants/theme';
import { useOpenOverlay } from '@/contexts/overlay-context';
import { useMoneyFormat } from '@/contexts/settings-context';
import { useColors } from '@/contexts/theme-context';
import { useTrust } from '@/hooks/use-trust';
import { estimateItems, formatEstimate } from '@/lib/estimate';
import { formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { BudgetBadge } from '@/screens/trip/budget-badge';
import { BudgetSheet } from '@/screens/trip/budget-sheet';
import { formatTrustLines } from '@/screens/trip/trip-labels';
import type { OpenTrip } from '@/types/domain';

type Props = { trip: OpenTrip };

function BudgetButton({ trip: { budgetCents, items } }: Props): ReactElement {
  const colors = useColors();
  const format = useMoneyFormat();
  const openOverlay = useOpenOverlay();
  const amount = budgetCents === null ? null : formatMoney(budgetCents, format);
  return (
    <Touchable
      aria-label={amount ? `Budget: ${amount}` : 'Set a budget'}
      style={styles.budgetButton}
      onPress={() =>
        openOverlay(<BudgetSheet budgetCents={budgetCents} estimate={estimateItems(items)} />)
      }
    >
      {amount ? (
        <Text variant="caption" color="textSecondary">
          Budget
        </Text>
      ) : null}
      <Text
        variant="captionStrong"
        color={amount ? 'text' : 'accent'}
        style={[styles.editable, { textDecorationColor: colors.accent }]}
      >
        {amount ?? 'Set a budget'}
      </Text>
    </Touchable>
  );
}

export function EstimatePanel({ trip }: Props): ReactElement {
  const format = useMoneyFormat();
  const trust = useTrust().data;
  const { items, budgetCents } = trip;
  const estimate = estimateItems(items);
  const checkedItems = items.filter((item) => item.checked);

  return (
    <Panel hasRings testID="estimate-panel" style={styles.panel}>
      <Text variant="eyebrow" color="accent">
        {joinDetails('Estimate', trust?.recordsAdjustments && 'before tax & extras')}
      </Text>
      <View style={[styles.line, styles.figure]}>
        <EstimateText estimate={estimate} variant="display" />
        <BudgetBadge budgetCents={budgetCents} estimate={estimate} />
      </View>
      {formatTrustLines(items, trust, format).map((line) => (
        <Text key={line} variant="caption" color="textSecondary">
          {line}
        </Text>
      ))}
      {budgetCents === null ? (
        <ProgressBar
          style={styles.progress}
          label="Items in the cart"
          ratio={checkedItems.length / (items.length || 1)}
        />
      ) : (
        <ProgressBar
          style={styles.progress}
          label="Share of the budget"
          ratio={estimate.cents / budgetCents}
        />
      )}
      <View style={styles.footer}>
        <Text variant="caption" color="textSecondary" style={styles.cart}>
          In the cart{' '}
          <Text variant="captionStrong">{formatEstimate(estimateItems(checkedItems), format)}</Text>
        </Text>
        <BudgetButton trip={trip} />
      </View>
    </Panel>
  );
}

/** The one-line form of `EstimatePanel`. */
export function EstimateBar({ trip: { items, budgetCents } }: Props): ReactElement {
  const estimate = estimateItems(items);
  return (
    <Card isHighlighted testID="estimate-bar" style={[styles.line, styles.bar]}>
      <EstimateText estimate={estimate} variant="card" />
      {budgetCents === null ? (
        <Text variant="caption" color="textSecondary">
          {items.filter((item) => item.checked).length} of {items.length} in the cart
        </Text>
      ) : (
        <BudgetBadge budgetCents={budgetCents} estimate={estimate} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { paddingBottom: SPACING.xxs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: SPACING.xxs,
  },
  figure: { marginBottom: SPACING.xxs },
  bar: { paddingVertical: 10, paddingHorizontal: 14 },
  progress: { marginTop: 10 },
  // Two lines of the subtotal fit beside the button, so that checking an item moves no row.
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  cart: { flex: 1 },
  budgetButton: {
    minHeight: SIZES.touchTarget,
    maxWidth: '55%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.xs,
  },
  editable: { textDecorationLine: 'underline', textDecorationStyle: 'dashed' },
});
