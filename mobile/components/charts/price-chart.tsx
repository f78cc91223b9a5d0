import clamp from 'lodash/clamp';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { PLOT_HEIGHT, PLOT_INSET, PricePlot } from '@/components/charts/price-plot';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/contexts/services-context';
import { useMoneyFormat } from '@/contexts/settings-context';
import { formatMoneyTicks } from '@/lib/chart-scale';
import { formatDay } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import {
  findNearestIndex,
  formatSeriesSummary,
  formatTimeTicks,
  type PriceSeries,
} from '@/lib/price-history';
import { joinDetails } from '@/lib/text';

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function AxisLabel({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2} style={styles.tick}>
      {text}
    </Text>
  );
}

/** A price over time. A touch, or a screen reader's swipe, selects a point and shows its value. */
export function PriceChart({ series }: { series: PriceSeries }): ReactElement {
  const format = useMoneyFormat();
  const now = useServices().getTime();
  const [width, setWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const { points, scale } = series;
  const lastIndex = points.length - 1;
  const selectedPoint = selectedIndex === null ? undefined : points[selectedIndex];
  const timeLabels = formatTimeTicks(series, now);
  const caption = selectedPoint
    ? joinDetails(
        formatDay(selectedPoint.observedAt, now),
        formatMoney(selectedPoint.cents, format),
        selectedPoint.source,
      )
    : formatSeriesSummary(series, format, now);

  function selectTouchedPoint({ nativeEvent }: GestureResponderEvent): void {
    const x = (nativeEvent.locationX - PLOT_INSET) / (width - 2 * PLOT_INSET);
    setSelectedIndex(findNearestIndex(points, x));
  }

  function stepSelection(offset: number): void {
    setSelectedIndex(
      selectedIndex === null ? lastIndex : clamp(selectedIndex + offset, 0, lastIndex),
    );
  }

  return (
    <View style={styles.container}>
      <View style={styles.chart}>
        <View aria-hidden style={styles.priceAxis}>
          {formatMoneyTicks(scale.ticks, format).map((label) => (
            <AxisLabel key={label} text={label} />
          ))}
        </View>
        <View
          accessible
          role="slider"
          aria-label="Price over time"
          aria-valuemin={0}
          aria-valuemax={lastIndex}
          aria-valuenow={selectedIndex ?? lastIndex}
          aria-valuetext={caption}
          accessibilityActions={STEP_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            stepSelection(nativeEvent.actionName === 'increment' ? 1 : -1)
          }
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderGrant={selectTouchedPoint}
          onResponderMove={selectTouchedPoint}
          style={styles.plot}
        >
          <View style={styles.drawing}>
            <PricePlot series={series} width={width} selectedPoint={selectedPoint} />
            <View style={[styles.timeAxis, timeLabels.length === 1 && styles.centered]}>
              {timeLabels.map((label) => (
                <AxisLabel key={label} text={label} />
              ))}
            </View>
          </View>
        </View>
      </View>
      <View style={styles.footer}>
        <Text variant="caption" color={selectedPoint ? 'text' : 'textSecondary'}>
          {caption}
        </Text>
        {points.some((point) => point.source === 'inferred') && (
          <Text aria-hidden variant="caption" color="warning">
            ◇ Inferred
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  chart: { flexDirection: 'row', gap: SPACING.sm },
  priceAxis: {
    height: PLOT_HEIGHT,
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  plot: { flex: 1 },
  // A touch's `locationX` is relative to the view that it hits.
  drawing: { pointerEvents: 'none' },
  timeAxis: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.xs },
  centered: { justifyContent: 'center' },
  tick: { flexShrink: 1, fontSize: 12, lineHeight: 2 * PLOT_INSET },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
