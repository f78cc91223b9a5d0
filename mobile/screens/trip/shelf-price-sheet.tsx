import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ButtonRow } from '@/components/ui/button-row';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { MoneyField } from '@/components/ui/money-field';
import { QuantityField } from '@/components/ui/quantity-field';
import { Sheet } from '@/components/ui/sheet';
import { useDiscardGuard } from '@/components/ui/use-discard-guard';
import { usePriceCheck } from '@/components/use-price-check';
import { useCloseOverlay } from '@/contexts/overlay-context';
import { useMoneyFormat } from '@/contexts/settings-context';
import { useDatabaseMutation } from '@/hooks/use-database-mutation';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { formatMoney } from '@/lib/money';
import { formatPriceBasis, formatUnitPrice, getLineTotal } from '@/lib/price';
import { formatQuantity } from '@/lib/quantity';
import type { PriceScope } from '@/lib/shelf-price';
import { joinDetails } from '@/lib/text';
import { ItemSources } from '@/screens/trip/item-sources';
import { getTypedPriceChange } from '@/screens/trip/trip-labels';
import { useShelfPriceForm } from '@/screens/trip/use-shelf-price-form';
import { setShelfPrice, type ShelfPrice } from '@/services/database/repositories/trip-item-edits';
import type { MoneyFormat, TripItem, Unit } from '@/types/domain';

type Props = { item: TripItem; onEdit: () => void; onDelete: () => void };

function formatKnownPrice({ estimatedPrice, unit }: TripItem, format: MoneyFormat): string {
  if (!estimatedPrice) return 'No price yet';
  const label = `Usually ${formatUnitPrice(estimatedPrice, unit, format)}`;
  return joinDetails(label, estimatedPrice.isInferred && 'inferred');
}

/** Gives `$4.35 for 3 · $1.45 each · up 12%`. */
function formatPreview(item: TripItem, value: ShelfPrice | null, format: MoneyFormat): string {
  if (!value?.typedPrice) return "Optional. Enter 0 if it's free.";
  const { typedPrice, purchaseQuantity } = value;
  const total = formatMoney(getLineTotal(typedPrice, purchaseQuantity), format);
  return joinDetails(
    `${total} for ${formatQuantity(purchaseQuantity, item.unit, format.locale)}`,
    formatUnitPrice(typedPrice, item.unit, format),
    getTypedPriceChange({ ...item, typedPrice }, format.locale)?.label,
  );
}

function getScopeOptions(unit: Unit, hasPackage: boolean): { scope: PriceScope; label: string }[] {
  const unitLabel = unit === 'unit' ? 'Each' : formatPriceBasis(unit).replace('/', 'Per');
  return [
    { scope: 'line', label: 'In total' },
    { scope: 'unit', label: unitLabel },
    ...(hasPackage ? [{ scope: 'package' as const, label: 'Per pack' }] : []),
  ];
}

export function ShelfPriceSheet({ item, onEdit, onDelete }: Props): ReactElement {
  const format = useMoneyFormat();
  const closeOverlay = useCloseOverlay();
  const checkPrices = usePriceCheck();
  const runSetShelfPrice = useDatabaseMutation(setShelfPrice);
  const form = useShelfPriceForm(item);
  const confirmDiscard = useDiscardGuard(form.isDirty);
  const fieldStyle = [styles.field, useIsLargeText() && styles.fullWidth];
  const scopeOptions = getScopeOptions(item.unit, Boolean(form.packageField.value?.quantity));

  function save(value: ShelfPrice): void {
    runSetShelfPrice({ itemId: item.id, ...value }, { onSuccess: closeOverlay });
  }

  function submit(): void {
    const value = form.validate();
    if (!value) return;
    if (!form.isDirty) closeOverlay();
    else checkPrices([{ ...item, typedPrice: value.typedPrice }], () => save(value));
  }

  function clearPrice(): void {
    form.priceField.setText('');
    const quantity = form.quantityField.validate();
    const pack = form.packageField.validate();
    if (!quantity || !pack) return;
    save({ typedPrice: null, purchaseQuantity: quantity.quantity, packageQuantity: pack.quantity });
  }

  function closeAndRun(action: () => void): void {
    confirmDiscard(() => {
      closeOverlay();
      action();
    });
  }

  return (
    <Sheet
      title={item.name}
      subtitle={formatKnownPrice(item, format)}
      hasUnsavedChanges={form.isDirty}
      footer={
        <ButtonRow
          buttons={[
            item.typedPrice !== null && {
              label: 'Clear price',
              variant: 'secondary',
              onPress: clearPrice,
            },
            { label: 'Save', onPress: submit },
          ]}
        />
      }
    >
      <View style={styles.price}>
        <MoneyField
          label="Shelf price"
          variant="title"
          autoFocus
          hint={formatPreview(item, form.value, format)}
          onSubmitEditing={submit}
          {...form.priceField.inputProps}
        />
        <ChipGroup>
          {scopeOptions.map(({ scope, label }) => (
            <Chip
              key={scope}
              label={label}
              isSelected={scope === form.scope}
              onPress={() => form.setScope(scope)}
            />
          ))}
        </ChipGroup>
      </View>
      <View style={styles.fields}>
        <QuantityField
          label="Quantity taken"
          unit={item.unit}
          style={fieldStyle}
          onSubmitEditing={submit}
          {...form.quantityField.inputProps}
        />
        <QuantityField
          label="Sold in packs of"
          placeholder="Optional"
          unit={item.unit}
          style={fieldStyle}
          onSubmitEditing={submit}
          {...form.packageField.inputProps}
        />
      </View>
      <ItemSources item={item} />
      <ChipGroup>
        <Chip label="Edit" onPress={() => closeAndRun(onEdit)} />
        <Chip
          label="Price history"
          onPress={() => closeAndRun(() => router.push(`/products/${item.productId}`))}
        />
        <Chip label="Remove" onPress={() => closeAndRun(onDelete)} />
      </ChipGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  price: { gap: 6 },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  fullWidth: { flexBasis: '100%' },
  field: { flexGrow: 1, flexBasis: 136 },
});
