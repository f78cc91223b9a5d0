import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AmountRow } from '@/components/amount-row';
import { CategoryIcon } from '@/components/category-icon';
import { RemainderRow } from '@/components/remainder-row';
import { RowGroup } from '@/components/ui/row-group';
import { SectionHeader } from '@/components/ui/section-header';
import { CATEGORY_LABELS } from '@/constants/categories';
import { CATEGORY_COLORS, getTint, RADII } from '@/constants/theme';
import { useAppColorScheme } from '@/contexts/theme-context';
import type { SpendingBreakdown } from '@/lib/spending';
import type { Category } from '@/types/domain';

type AisleRowProps = { category: Category; cents: number; maxCents: number };

function AisleRow({ category, cents, maxCents }: AisleRowProps): ReactElement {
  const color = CATEGORY_COLORS[category][useAppColorScheme()];
  return (
    <AmountRow
      leading={<CategoryIcon category={category} />}
      title={CATEGORY_LABELS[category]}
      cents={cents}
    >
      <View style={[styles.track, { backgroundColor: getTint(color) }]}>
        <View
          style={[styles.bar, { width: `${(cents / maxCents) * 100}%`, backgroundColor: color }]}
        />
      </View>
    </AmountRow>
  );
}

export function AisleBreakdown({ breakdown }: { breakdown: SpendingBreakdown }): ReactElement {
  const { aisles, adjustmentCents, unexplainedCents } = breakdown;
  const maxCents = Math.max(...aisles.map((aisle) => aisle.cents));
  return (
    <>
      <SectionHeader title="By aisle" />
      <RowGroup>
        {aisles.map((aisle) => (
          <AisleRow key={aisle.category} {...aisle} maxCents={maxCents} />
        ))}
        {adjustmentCents !== 0 && (
          <RemainderRow icon="calculator-outline" title="Tax & extras" cents={adjustmentCents} />
        )}
        {unexplainedCents !== 0 && (
          <RemainderRow
            icon="help"
            title="Unexplained"
            subtitle={
              unexplainedCents > 0 ? 'Paid, but not tied to an item' : 'Paid less than estimated'
            }
            cents={unexplainedCents}
          />
        )}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  track: { marginTop: 6, borderRadius: RADII.pill },
  bar: { height: 4, borderRadius: RADII.pill },
});
