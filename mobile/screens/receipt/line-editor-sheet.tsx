import uniq from 'lodash/uniq';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AmountFields } from '@/components/ui/amount-fields';
import { ButtonRow } from '@/components/ui/button-row';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { MoneyField } from '@/components/ui/money-field';
import { Sheet } from '@/components/ui/sheet';
import { SignedMoneyField } from '@/components/ui/signed-money-field';
import { TextField } from '@/components/ui/text-field';
import { SPACING } from '@/constants/theme';
import { useCloseOverlay } from '@/contexts/overlay-context';
import { useMoneyFormat } from '@/contexts/settings-context';
import { useField } from '@/hooks/use-field';
import { useProductByName, useProductCatalog } from '@/hooks/use-products';
import { formatOptionalMoneyInput, parseMoney } from '@/lib/money';
import { parseName } from '@/lib/names';
import { searchProducts } from '@/lib/product-search';
import { formatQuantityInput, parseQuantity } from '@/lib/quantity';
import { createLineProduct, type ReviewLine } from '@/lib/receipt/review-lines';
import type { ReceiptReviewState } from '@/screens/receipt/use-receipt-review';
import type { Unit } from '@/types/domain';

type Props = { line: ReviewLine; review: ReceiptReviewState };

const SEARCH_RESULT_LIMIT = 4;
const MISSING_ITEM_LIMIT = 12;

/** Rematches and corrects one line. A name that no product has makes a new item. */
export function LineEditorSheet({ line, review }: Props): ReactElement {
  const format = useMoneyFormat();
  const closeOverlay = useCloseOverlay();
  const catalog = useProductCatalog().data ?? [];
  const nameField = useField(
    (line.product ?? line.match?.product ?? line.proposedProduct)?.name ?? '',
    parseName,
  );
  const paidField = useField(formatOptionalMoneyInput(line.totalCents, format), (text) =>
    parseMoney(text, { ...format, range: 'signed' }),
  );
  const storedProduct = useProductByName(nameField.text).data;
  const product = storedProduct ?? (nameField.value && createLineProduct(nameField.value.name));
  const editedLine = { ...line, product, totalCents: paidField.value?.cents ?? 0 };
  const purchase = review.previewPurchase(editedLine);
  const amount = purchase?.amount ?? line.printedAmount;
  const quantityField = useField(formatQuantityInput(amount.quantity, format.locale), (text) =>
    parseQuantity(text, format),
  );
  const [editedUnit, setEditedUnit] = useState<Unit | null>(null);
  const unit = editedUnit ?? amount.unit;

  const lineCount = purchase?.lineIds.length ?? 1;
  const PaidField =
    line.kind === 'item' && (line.totalCents ?? 0) >= 0 ? MoneyField : SignedMoneyField;
  const missingNames = review.missingItems
    .slice(0, MISSING_ITEM_LIMIT)
    .map(({ item }) => item.name);
  const foundNames = searchProducts(catalog, nameField.text, SEARCH_RESULT_LIMIT).map(
    ({ name }) => name,
  );
  const suggestedNames = uniq(nameField.isDirty ? foundNames : [...missingNames, ...foundNames]);

  function saveAsItem(): void {
    const [name, paid, quantity] = [
      nameField.validate(),
      paidField.validate(),
      quantityField.validate(),
    ];
    if (paid && paid.cents < 0) return paidField.setError("An item can't cost less than 0");
    if (!name || !paid || !quantity) return;
    review.saveLine(editedLine, { quantity: quantity.quantity, unit });
    closeOverlay();
  }

  function saveAsExtra(): void {
    if (!paidField.validate()) return;
    review.saveLine({ ...editedLine, product: null });
    closeOverlay();
  }

  return (
    <Sheet
      title={line.printedName || 'Receipt line'}
      subtitle="Tillcast remembers your answer for your next receipt"
      hasUnsavedChanges={
        nameField.isDirty || paidField.isDirty || quantityField.isDirty || editedUnit !== null
      }
      footer={
        <ButtonRow
          buttons={[
            { label: 'Leave as extra', variant: 'secondary', onPress: saveAsExtra },
            { label: 'Use item', onPress: saveAsItem },
          ]}
        />
      }
    >
      <View style={styles.item}>
        <TextField
          label="Item"
          placeholder="Search, or name a new item"
          selectTextOnFocus
          hint={product && storedProduct === null ? 'This will be a new item' : undefined}
          {...nameField.inputProps}
        />
        <ChipGroup>
          {suggestedNames.map((name) => (
            <Chip
              key={name}
              label={name}
              isSelected={name === product?.name}
              onPress={() => nameField.setText(name)}
            />
          ))}
        </ChipGroup>
      </View>
      <PaidField label="Paid" {...paidField.inputProps} />
      <AmountFields
        unit={unit}
        onUnitChange={setEditedUnit}
        hint={lineCount > 1 ? `For all ${lineCount} lines` : undefined}
        {...quantityField.inputProps}
      />
      <ChipGroup>
        <Chip
          icon="trash-outline"
          label="Ignore this line"
          onPress={() => {
            review.ignoreLine(line);
            closeOverlay();
          }}
        />
      </ChipGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({ item: { gap: SPACING.xs } });
