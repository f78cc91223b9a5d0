import maxBy from 'lodash/maxBy';
import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MonthBarChart } from '@/components/charts/month-bar-chart';
import { IconButton } from '@/components/ui/icon-button';
import { Panel } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';
import { SPACING, type TextVariant } from '@/constants/theme';
import { useMoneyFormat } from '@/contexts/settings-context';
import { formatMonth, type MonthIndex } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import type { MonthTotal } from '@/lib/spending';
import type { History } from '@/services/database/repositories/history';
import type { MoneyFormat } from '@/types/domain';

type Props = { history: History; onSelectMonth: (monthIndex: MonthIndex) => void };

/** The largest variant in which `text` fits between the arrows of a 320 pt screen. */
function getTotalVariant(text: string): TextVariant {
  if (text.length <= 8) return 'display';
  return text.length <= 10 ? 'title' : 'section';
}

function formatChartSummary(monthTotals: MonthTotal[], format: MoneyFormat): string {
  const highestMonth = maxBy(monthTotals, 'cents');
  if (!highestMonth?.cents) return 'No trips in these 12 months';
  const total = formatMoney(sumBy(monthTotals, 'cents'), format);
  return `${total} in 12 months · most in ${formatMonth(highestMonth.monthIndex, 'MMM')}`;
}

export function MonthPanel({ history, onSelectMonth }: Props): ReactElement {
  const format = useMoneyFormat();
  const { monthIndex, monthTotals } = history;
  const totalText = formatMoney(history.totalCents, format);
  return (
    <Panel style={styles.panel}>
      <View style={styles.selector}>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          variant="plain"
          disabled={monthIndex <= history.firstTripMonthIndex}
          onPress={() => onSelectMonth(monthIndex - 1)}
        />
        <View accessible role="heading" aria-live="polite" style={styles.month}>
          <Text variant="eyebrow" color="accent" style={styles.centered}>
            {formatMonth(monthIndex)}
          </Text>
          <Text variant={getTotalVariant(totalText)} numberOfLines={1} adjustsFontSizeToFit>
            {totalText}
          </Text>
        </View>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          variant="plain"
          disabled={monthIndex >= history.lastMonthIndex}
          onPress={() => onSelectMonth(monthIndex + 1)}
        />
      </View>
      <MonthBarChart
        monthTotals={monthTotals}
        selectedMonthIndex={monthIndex}
        onSelect={onSelectMonth}
      />
      <Text variant="caption" color="textSecondary" style={styles.centered}>
        {formatChartSummary(monthTotals, format)}
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 6, paddingBottom: 14 },
  selector: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -SPACING.md,
  },
  month: { flex: 1, alignItems: 'center' },
  centered: { textAlign: 'center' },
});
