import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PriceSourceBadge } from '@/components/price-source-badge';
import { Caption } from '@/components/ui/caption';
import { CardSegment } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACING, type ColorName } from '@/constants/theme';
import { useServices } from '@/contexts/services-context';
import { useMoneyFormat } from '@/contexts/settings-context';
import { formatMoney, UNKNOWN_PRICE_LABEL } from '@/lib/money';
import { formatPriceBasis, getBasisCents } from '@/lib/price';
import { formatPurchaseDay } from '@/lib/price-history';
import { joinDetails } from '@/lib/text';
import type { Purchase } from '@/services/database/repositories/product-history';
import type { Price } from '@/types/domain';

/** In points at unscaled text: the margins and the source column, and one character of an amount. */
const RESERVED_WIDTH = 158;
const CHARACTER_WIDTH = 8.5;
const TEXT_COLUMN_COUNT = 3;
/** The date and the headings are about this many characters wide. */
const MIN_COLUMN_LENGTH = 6;

/** True if the rows must be stacked: the text is enlarged, or an amount is too wide for a column. */
export function useIsTableStacked(purchases: Purchase[]): boolean {
  const { width, fontScale } = useWindowDimensions();
  const format = useMoneyFormat();
  const amounts = purchases.flatMap(({ paidPrice, estimatedPrice, unit }) =>
    [paidPrice, estimatedPrice].map((price) => (price ? getBasisCents(price, unit) : 0)),
  );
  const widestAmount = formatMoney(Math.max(0, ...amounts), format);
  const columnWidth = (width / fontScale - RESERVED_WIDTH) / TEXT_COLUMN_COUNT;
  return columnWidth < Math.max(widestAmount.length, MIN_COLUMN_LENGTH) * CHARACTER_WIDTH;
}

export function PurchaseTableHeader(): ReactElement {
  return (
    <CardSegment isFirst isLast={false}>
      <View aria-hidden style={styles.row}>
        {['Date', 'Paid', 'Estimate', 'Source'].map((label) => (
          <Text
            key={label}
            variant="caption"
            color="textSecondary"
            style={label === 'Source' ? styles.sourceCell : styles.cell}
          >
            {label}
          </Text>
        ))}
      </View>
    </CardSegment>
  );
}

type Props = { purchase: Purchase; isStacked: boolean; showsUnit: boolean };

export function PurchaseRow({ purchase, isStacked, showsUnit }: Props): ReactElement {
  const format = useMoneyFormat();
  const now = useServices().getTime();
  const { unit, paidPrice, estimatedPrice, source } = purchase;
  const formatAmount = (price: Price | null): string =>
    price ? formatMoney(getBasisCents(price, unit), format) : UNKNOWN_PRICE_LABEL;
  const day = formatPurchaseDay(purchase.closedAt, now);
  const paid = formatAmount(paidPrice);
  const estimate = formatAmount(estimatedPrice);
  const basis = showsUnit && formatPriceBasis(unit);
  const paidNote = joinDetails(paidPrice && basis);
  const estimateNote = joinDetails(
    estimatedPrice && basis,
    estimatedPrice?.isInferred && 'inferred',
  );
  const description = [
    day,
    paidPrice ? `paid ${paid} ${formatPriceBasis(unit)}` : 'no price',
    estimatedPrice ? `estimate ${estimate} ${estimateNote}`.trim() : 'no estimate',
    ...(source ? [source] : []),
  ].join(', ');

  const sourceLabel = source ? (
    <PriceSourceBadge source={source} />
  ) : (
    <Text variant="caption" color="textSecondary">
      No price
    </Text>
  );

  return (
    <Touchable
      aria-label={description}
      onPress={() => router.push(`/trips/${purchase.tripId}`)}
      style={[styles.row, styles.target]}
    >
      {isStacked ? (
        <View style={styles.cell}>
          <View style={styles.stackedHeading}>
            <Text variant="label">{day}</Text>
            {sourceLabel}
          </View>
          <Text>{`Paid ${paid} ${paidNote}`}</Text>
          <Text
            variant="caption"
            color="textSecondary"
          >{`Estimate ${estimate} ${estimateNote}`}</Text>
        </View>
      ) : (
        <>
          <Cell text={day} color="textSecondary" />
          <Cell text={paid} note={paidNote} />
          <Cell text={estimate} note={estimateNote} color="textSecondary" />
          <View style={styles.sourceCell}>{sourceLabel}</View>
        </>
      )}
    </Touchable>
  );
}

type CellProps = { text: string; note?: string; color?: ColorName };

function Cell({ text, note, color }: CellProps): ReactElement {
  return (
    <View style={styles.cell}>
      <Text color={color} style={styles.cellText}>
        {text}
      </Text>
      <Caption>{note}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  target: { minHeight: 48 },
  stackedHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  cell: { flex: 1 },
  sourceCell: { width: '31%', minWidth: 92, alignItems: 'flex-end', textAlign: 'right' },
  cellText: { fontSize: 14, lineHeight: 19, fontVariant: ['tabular-nums'] },
});
