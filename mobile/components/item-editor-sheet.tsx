import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';

import { CategoryPicker } from '@/components/category-picker';
import { AmountFields } from '@/components/ui/amount-fields';
import { ButtonRow } from '@/components/ui/button-row';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { useCloseOverlay } from '@/contexts/overlay-context';
import { useMoneyFormat } from '@/contexts/settings-context';
import { useField } from '@/hooks/use-field';
import { useProductByName } from '@/hooks/use-products';
import { formatUnitPrice } from '@/lib/price';
import { formatQuantity, formatQuantityInput, parseQuantity } from '@/lib/quantity';
import { findPricedRewrite, type Amount } from '@/lib/unit-rewrite';
import {
  UNITS,
  type Category,
  type Item,
  type MoneyFormat,
  type PricesByUnit,
  type Unit,
} from '@/types/domain';

type ItemChanges = Amount & { category: Category };

type Props = {
  item: Pick<Item, 'name' | 'quantity' | 'unit' | 'category'>;
  /** Calls `onSaved` once `changes` are stored; until then the sheet keeps them. */
  onSave: (changes: ItemChanges, onSaved: () => void) => void;
  onDelete: () => void;
  children?: ReactNode;
};

/** The price in `unit`; without one, the prices that other units have. */
function formatPriceSummary(prices: PricesByUnit, unit: Unit, format: MoneyFormat): string {
  const price = prices[unit];
  if (price) return formatUnitPrice(price, unit, format);
  const otherPrices = UNITS.flatMap((otherUnit) => {
    const otherPrice = prices[otherUnit];
    return otherPrice ? formatUnitPrice(otherPrice, otherUnit, format) : [];
  });
  return otherPrices.length > 0
    ? `No price in this unit yet. You pay ${otherPrices.join(' or ')}`
    : 'No price in this unit yet';
}

/** The row editor of lists, recipes and trips. */
export function ItemEditorSheet({ item, onSave, onDelete, children }: Props): ReactElement {
  const format = useMoneyFormat();
  const closeOverlay = useCloseOverlay();
  const product = useProductByName(item.name).data;
  const quantityField = useField(formatQuantityInput(item.quantity, format.locale), (text) =>
    parseQuantity(text, format),
  );
  const [unit, setUnit] = useState(item.unit);
  const [category, setCategory] = useState(item.category);

  const prices = product?.prices ?? {};
  const quantity = quantityField.value?.quantity;
  const rewrite = quantity ? findPricedRewrite({ quantity, unit }, prices) : null;
  const hasUnsavedChanges =
    quantityField.isDirty || unit !== item.unit || category !== item.category;

  function save(changes: Amount): void {
    onSave({ ...changes, category }, closeOverlay);
  }

  function submit(): void {
    const result = quantityField.validate();
    if (result) save({ quantity: result.quantity, unit });
  }

  function deleteItem(): void {
    closeOverlay();
    onDelete();
  }

  return (
    <Sheet
      title={item.name}
      subtitle={formatPriceSummary(prices, unit, format)}
      hasUnsavedChanges={hasUnsavedChanges}
      footer={
        <ButtonRow
          buttons={[
            { label: 'Remove', variant: 'danger', onPress: deleteItem },
            { label: 'Save', onPress: submit },
          ]}
        />
      }
    >
      <AmountFields
        unit={unit}
        onUnitChange={setUnit}
        onSubmitEditing={submit}
        {...quantityField.inputProps}
      />
      {rewrite && (
        <ChipGroup>
          <Chip
            icon="swap-horizontal"
            label={`Use ${formatQuantity(rewrite.quantity, rewrite.unit, format.locale)}, which has a price`}
            onPress={() => save(rewrite)}
          />
        </ChipGroup>
      )}
      {children}
      <RowGroup>
        <CategoryPicker category={category} onChange={setCategory} />
      </RowGroup>
      {product && !hasUnsavedChanges && (
        <ChipGroup>
          <Chip
            icon="analytics-outline"
            label="Price history"
            onPress={() => router.push(`/products/${product.id}`)}
          />
        </ChipGroup>
      )}
    </Sheet>
  );
}
