import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EstimateText } from '@/components/estimate-text';
import { Text } from '@/components/ui/text';
import { useMoneyFormat } from '@/contexts/settings-context';
import { formatEstimate } from '@/lib/estimate';
import { getCostPerServing } from '@/lib/recipe-scaling';
import type { Estimate } from '@/types/domain';

/** `$2.40 a serving`, and `$4.80 in all` at the far end. */
export function RecipeCost({ cost, servings }: { cost: Estimate; servings: number }): ReactElement {
  const format = useMoneyFormat();
  return (
    <View style={styles.line}>
      <EstimateText estimate={getCostPerServing(cost, servings)} variant="section" />
      <Text variant="caption" color="textSecondary" style={styles.unit}>
        a serving
      </Text>
      <Text variant="caption" color="textSecondary">
        {formatEstimate(cost, format)} in all
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  unit: { flexGrow: 1 },
});
