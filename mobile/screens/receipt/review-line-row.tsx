import isEqual from 'lodash/isEqual';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AmountRow } from '@/components/amount-row';
import { CategoryIcon } from '@/components/category-icon';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useMoneyFormat } from '@/contexts/settings-context';
import { formatUnitPrice } from '@/lib/price';
import { formatQuantity } from '@/lib/quantity';
import { asksAmount, type LineDoubt } from '@/lib/receipt/line-doubt';
import type { ReceiptPurchase } from '@/lib/receipt/purchases';
import type { ReviewLine } from '@/lib/receipt/review-lines';
import { joinDetails } from '@/lib/text';
import type { Amount } from '@/lib/unit-rewrite';
import type { MoneyFormat } from '@/types/domain';

type Props = {
  line: ReviewLine;
  purchase: ReceiptPurchase | undefined;
  doubts: LineDoubt[];
  onEdit: (line: ReviewLine) => void;
  onSave: (line: ReviewLine, amount?: Amount) => void;
};

const DOUBT_LABELS: Record<LineDoubt, string> = {
  unread: "Couldn't read this line",
  unmatched: 'No item yet',
  amount: 'Check the quantity',
  pairing: "The price may be another line's",
  fuzzy: 'Best guess',
};

function describePurchase(purchase: ReceiptPurchase, format: MoneyFormat): string {
  const { amount, totalCents, lineIds, product } = purchase;
  const quantity = formatQuantity(amount.quantity, amount.unit, format.locale);
  const isSinglePiece = amount.unit === 'unit' && amount.quantity === 1 && lineIds.length === 1;
  return joinDetails(
    !isSinglePiece && (lineIds.length > 1 ? `${quantity} over ${lineIds.length} lines` : quantity),
    !isSinglePiece &&
      formatUnitPrice({ cents: totalCents, perQuantity: amount.quantity }, amount.unit, format),
    product.id === null && 'New item',
  );
}

function AmountQuestion({
  purchase,
  onAnswer,
  onEdit,
}: {
  purchase: ReceiptPurchase;
  onAnswer: (amount: Amount) => void;
  onEdit: () => void;
}): ReactElement {
  const { locale } = useMoneyFormat();
  const formatAmount = ({ quantity, unit }: Amount): string =>
    formatQuantity(quantity, unit, locale);
  const { item, printedAmount, product } = purchase;
  const listed = item ? `, your trip has ${formatAmount(item)}` : '';
  return (
    <View style={styles.question}>
      <Text variant="caption" color="textSecondary">
        {`The receipt shows ${formatAmount(printedAmount)}${listed}. Save the price for:`}
      </Text>
      <ChipGroup>
        {purchase.options.map((option) => (
          <Chip
            key={formatAmount(option)}
            label={formatAmount(option)}
            accessibilityLabel={`${product.name}: ${formatAmount(option)}`}
            isSelected={isEqual(option, purchase.amount)}
            onPress={() => onAnswer(option)}
          />
        ))}
        <Chip
          label="Other…"
          accessibilityLabel={`Other quantity of ${product.name}`}
          onPress={onEdit}
        />
      </ChipGroup>
    </View>
  );
}

export function ReviewLineRow({ line, purchase, doubts, onEdit, onSave }: Props): ReactElement {
  const format = useMoneyFormat();
  const { product, proposedProduct, printedName } = line;
  const details = purchase
    ? [printedName, describePurchase(purchase, format)]
    : [doubts.length === 0 && (line.isIgnored ? 'Not counted' : 'Tax & extras')];
  const detailText = details.filter(Boolean).join('\n');
  const isGuessOnly = doubts.every((doubt) => doubt === 'fuzzy');

  return (
    <>
      <AmountRow
        title={product?.name ?? (printedName || 'No name')}
        subtitle={
          <>
            {detailText}
            {doubts.length > 0 && (
              <Text variant="captionStrong" color={isGuessOnly ? 'accent' : 'warning'}>
                {(detailText ? '\n' : '') +
                  joinDetails(...doubts.map((doubt) => DOUBT_LABELS[doubt]))}
              </Text>
            )}
          </>
        }
        leading={
          product ? (
            <CategoryIcon category={product.category} />
          ) : (
            <View style={styles.icon}>
              <Icon
                name={doubts.length > 0 ? 'help-circle-outline' : 'receipt-outline'}
                color={doubts.length > 0 ? 'warning' : 'textSecondary'}
                size={24}
              />
            </View>
          )
        }
        cents={line.totalCents}
        onPress={() => onEdit(line)}
      />
      {purchase && asksAmount(line, purchase) && (
        <AmountQuestion
          purchase={purchase}
          onAnswer={(amount) => onSave(line, amount)}
          onEdit={() => onEdit(line)}
        />
      )}
      {doubts.includes('unmatched') && (
        <View style={styles.question}>
          <ChipGroup>
            <Chip
              label="Choose item"
              accessibilityLabel={`Choose item for ${printedName}`}
              onPress={() => onEdit(line)}
            />
            {proposedProduct && (
              <Chip
                label="New item"
                accessibilityLabel={`New item: ${proposedProduct.name}`}
                onPress={() => onSave({ ...line, product: proposedProduct })}
              />
            )}
          </ChipGroup>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  icon: { width: 36, alignItems: 'center' },
  // Lines up with the row's text.
  question: { paddingLeft: 62, paddingRight: SPACING.sm, paddingBottom: SPACING.sm },
});
