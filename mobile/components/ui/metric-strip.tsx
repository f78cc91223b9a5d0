import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useColors } from '@/contexts/theme-context';

type Metric = { label: string; value: string };

/** Figures side by side. Those that do not fit wrap onto another line. */
export function MetricStrip({ metrics }: { metrics: Metric[] }): ReactElement {
  const colors = useColors();
  return (
    <Card style={styles.card}>
      <View style={styles.strip}>
        {metrics.map(({ label, value }) => (
          <View key={label} accessible style={[styles.metric, { borderColor: colors.border }]}>
            <Text variant="card">{value}</Text>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  // The card clips the outer cells' borders.
  strip: { flexDirection: 'row', flexWrap: 'wrap', marginTop: -1, marginLeft: -1 },
  metric: {
    flexGrow: 1,
    minWidth: '33%',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderLeftWidth: 1,
  },
});
