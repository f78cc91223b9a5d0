import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { CategoryIcon } from '@/components/category-icon';
import { MoneyField } from '@/components/ui/money-field';
import { ROW_STYLE, RowText, useMinRowTextWidth } from '@/components/ui/row';
import { FieldError } from '@/components/ui/text-field';
import { SPACING } from '@/constants/theme';
import { useMoneyFormat } from '@/contexts/settings-context';
import type { DraftItem } from '@/lib/closing-draft';
import { getItemTotal } from '@/lib/estimate';
import { formatOptionalMoneyInput, UNKNOWN_PRICE_LABEL } from '@/lib/money';
import { getLineTotal } from '@/lib/price';
import { formatQuantity } from '@/lib/quantity';
import { joinDetails } from '@/lib/text';

type Props = {
  item: DraftItem;
  reason?: string;
  /** Undefined until the shopper edits the field. */
  text?: string;
  error?: string;
  inferredCents?: number;
  nextItemId?: string;
  onChangeText: (itemId: string, text: string) => void;
  onInputMount: (itemId: string, input: TextInput | null) => void;
  onFocusRequest: (itemId: string) => void;
};

const ICON_SIZE = 32;

/** An item with a field for its line total. The placeholder is what an empty field stands for. */
export const PriceInputRow = memo(function PriceInputRow({
  item,
  reason,
  text,
  error,
  inferredCents,
  nextItemId,
  onChangeText,
  onInputMount,
  onFocusRequest,
}: Props): ReactElement {
  const format = useMoneyFormat();
  const flexBasis = ICON_SIZE + SPACING.md + useMinRowTextWidth(item.name);
  const formatText = (cents: number | null): string => formatOptionalMoneyInput(cents, format);
  const value = text ?? formatText(item.typedPrice && getItemTotal(item));
  const estimatedCents = item.estimatedPrice && getLineTotal(item.estimatedPrice, item.quantity);
  const placeholder = formatText(inferredCents ?? estimatedCents) || UNKNOWN_PRICE_LABEL;
  const quantity = formatQuantity(item.quantity, item.unit, format.locale);
  const quantityLabel = item.unit === 'unit' ? item.quantity !== 1 && `× ${quantity}` : quantity;

  return (
    <View style={[ROW_STYLE, styles.row]}>
      <View style={[styles.item, { flexBasis }]}>
        <CategoryIcon category={item.category} size={ICON_SIZE} />
        <RowText title={item.name} subtitle={joinDetails(quantityLabel, reason)} />
      </View>
      <MoneyField
        ref={(input) => onInputMount(item.id, input)}
        label={`Paid for ${item.name}`}
        isLabelHidden
        variant="figure"
        value={value}
        placeholder={placeholder}
        returnKeyType={nextItemId ? 'next' : 'done'}
        submitBehavior={nextItemId ? 'submit' : 'blurAndSubmit'}
        onChangeText={(newText) => onChangeText(item.id, newText)}
        onSubmitEditing={() => nextItemId && onFocusRequest(nextItemId)}
        isCompact
        style={styles.field}
      />
      {error ? (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      ) : null}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    rowGap: SPACING.xs,
    paddingVertical: 7,
  },
  item: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  field: { maxWidth: '100%' },
  error: { width: '100%', alignItems: 'flex-end' },
});
