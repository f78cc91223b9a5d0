import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CategoryIcon } from '@/components/category-icon';
import { Icon, type IconName } from '@/components/ui/icon';
import { Row, ROW_STYLE } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { CATEGORY_LABELS } from '@/constants/categories';
import { CATEGORY_COLORS, getTint, RADII, SPACING } from '@/constants/theme';
import { useMoneyFormat } from '@/contexts/settings-context';
import { useAppColorScheme, useColors } from '@/contexts/theme-context';
import { formatMoney } from '@/lib/money';
import type { SpendingBreakdown } from '@/lib/spending';
import type { Category } from '@/types/domain';

type AisleRowProps = { category: Category; cents: number; maxCents: number };
type RemainderRowProps = { icon: IconName; title: string; subtitle?: string; cents: number };

function AisleRow({ category, cents, maxCents }: AisleRowProps): ReactElement {
  const format = useMoneyFormat();
  const color = CATEGORY_COLORS[category][useAppColorScheme()];
  return (
    <View accessible style={ROW_STYLE}>
      <CategoryIcon category={category} />
      <View style={styles.aisle}>
        <View style={styles.aisleText}>
          <Text variant="label">{CATEGORY_LABELS[category]}</Text>
          <Text variant="figure">{formatMoney(cents, format)}</Text>
        </View>
        <View style={[styles.bar, { backgroundColor: getTint(color) }]}>
          <View
            style={[styles.bar, { width: `${(cents / maxCents) * 100}%`, backgroundColor: color }]}
          />
        </View>
      </View>
    </View>
  );
}

function RemainderRow({ icon, cents, ...textProps }: RemainderRowProps): ReactElement {
  const colors = useColors();
  const format = useMoneyFormat();
  return (
    <Row
      {...textProps}
      leading={
        <View style={[styles.tile, { borderColor: colors.border }]}>
          <Icon name={icon} color="textSecondary" />
        </View>
      }
      trailing={<Text variant="figure">{formatMoney(cents, format)}</Text>}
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
  aisle: { flex: 1, gap: 6 },
  aisleText: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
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
