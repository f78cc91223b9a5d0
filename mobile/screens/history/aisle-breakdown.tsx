import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CategoryIcon } from '@/components/category-icon';
import { Icon, type IconName } from '@/components/ui/icon';
import { RowGroup } from '@/components/ui/row-group';
import { SectionHeader } from '@/components/ui/section-header';
import { CATEGORY_LABELS } from '@/constants/categories';
import { CATEGORY_COLORS, getTint, RADII } from '@/constants/theme';
import { useAppColorScheme, useColors } from '@/contexts/theme-context';
import type { SpendingBreakdown } from '@/lib/spending';
import { AmountRow } from '@/screens/history/amount-row';
import type { Category } from '@/types/domain';

type AisleRowProps = { category: Category; cents: number; maxCents: number };
type RemainderRowProps = { icon: IconName; title: string; subtitle?: string; cents: number };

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

function RemainderRow({ icon, ...rowProps }: RemainderRowProps): ReactElement {
  const colors = useColors();
  return (
    <AmountRow
      {...rowProps}
      leading={
        <View style={[styles.tile, { borderColor: colors.border }]}>
          <Icon name={icon} color="textSecondary" />
        </View>
      }
    />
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
  tile: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: 11,
  },
});
