import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import { useMoneyFormat } from '@/contexts/settings-context';
import { useColors } from '@/contexts/theme-context';
import { formatMoneyTicks, getAxisFraction, getAxisScale } from '@/lib/chart-scale';
import { formatMonth, type MonthIndex } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import type { MonthTotal } from '@/lib/spending';

type Props = {
  monthTotals: MonthTotal[];
  selectedMonthIndex: MonthIndex;
  onSelect: (monthIndex: MonthIndex) => void;
};

type BarProps = MonthTotal & { fraction: number; isSelected: boolean; onPress: () => void };

const PLOT_HEIGHT = 96;
const TICK_LABEL_HEIGHT = 22;
/** Keeps a small month visible beside a large one. */
const MIN_BAR_HEIGHT = 4;
/** The axis of a year without spending. */
const EMPTY_AXIS_MAX_CENTS = 10_000;
/** Twelve labels share the plot's width. */
const MAX_LABEL_FONT_SCALE = 1.2;

function Bar({ monthIndex, cents, fraction, isSelected, onPress }: BarProps): ReactElement {
  const colors = useColors();
  const format = useMoneyFormat();
  const height = cents === 0 ? 0 : Math.max(MIN_BAR_HEIGHT, fraction * PLOT_HEIGHT);
  return (
    <Touchable
      role="radio"
      aria-label={`${formatMonth(monthIndex)}, ${formatMoney(cents, format)}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.bar}
    >
      <Svg width="100%" height={PLOT_HEIGHT}>
        <Rect
          x="16%"
          y={PLOT_HEIGHT - height}
          width="68%"
          height={height}
          rx={4}
          fill={colors.accent}
          fillOpacity={isSelected ? 1 : 0.36}
        />
      </Svg>
      <Text
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={isSelected ? 'accent' : 'textSecondary'}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={styles.monthLabel}
      >
        {formatMonth(monthIndex, 'MMM').charAt(0)}
      </Text>
    </Touchable>
  );
}

/** Each bar is a radio button that names its month and total. */
export function MonthBarChart({ monthTotals, selectedMonthIndex, onSelect }: Props): ReactElement {
  const colors = useColors();
  const format = useMoneyFormat();
  const maxCents = Math.max(...monthTotals.map((month) => month.cents));
  const scale = getAxisScale(0, maxCents || EMPTY_AXIS_MAX_CENTS);
  const tickYs = scale.ticks.map((tick) => 0.5 + (PLOT_HEIGHT - 1) * getAxisFraction(scale, tick));

  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.axis}>
        {formatMoneyTicks(scale.ticks, format).map((label) => (
          <View key={label} style={styles.tick}>
            <Text
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {label}
            </Text>
          </View>
        ))}
      </View>
      <View role="radiogroup" aria-label="Spending by month" style={styles.plot}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width="100%" height={PLOT_HEIGHT}>
            {tickYs.map((y) => (
              <Line
                key={y}
                x1={0}
                x2="100%"
                y1={y}
                y2={y}
                stroke={colors.border}
                strokeDasharray="2 4"
              />
            ))}
          </Svg>
        </View>
        {monthTotals.map((month) => (
          <Bar
            key={month.monthIndex}
            {...month}
            fraction={getAxisFraction(scale, month.cents)}
            isSelected={month.monthIndex === selectedMonthIndex}
            onPress={() => onSelect(month.monthIndex)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: SPACING.xs, paddingTop: TICK_LABEL_HEIGHT / 2 },
  axis: {
    height: PLOT_HEIGHT + TICK_LABEL_HEIGHT,
    marginTop: -TICK_LABEL_HEIGHT / 2,
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  tick: { height: TICK_LABEL_HEIGHT, justifyContent: 'center' },
  plot: { flex: 1, flexDirection: 'row' },
  bar: { flex: 1, gap: SPACING.xs },
  monthLabel: { textAlign: 'center' },
});
