import { useState } from 'react';

import { useMoneyFormat } from '@/contexts/settings-context';
import { useField, type Field } from '@/hooks/use-field';
import { getPurchaseQuantity } from '@/lib/estimate';
import { formatOptionalMoneyInput, parseOptionalMoney } from '@/lib/money';
import {
  formatQuantityInput,
  parseOptionalQuantity,
  parseQuantity,
  roundUpToPackages,
} from '@/lib/quantity';
import { getScopeQuantity, getTypedCents, getTypedScope, type PriceScope } from '@/lib/shelf-price';
import type { ShelfPrice } from '@/services/database/repositories/trip-item-edits';
import type { TripItem } from '@/types/domain';

type ShelfPriceForm = {
  priceField: Field<{ cents: number | null }>;
  quantityField: Field<{ quantity: number }>;
  packageField: Field<{ quantity: number | null }>;
  scope: PriceScope;
  setScope: (scope: PriceScope) => void;
  /** Null while any field is invalid. */
  value: ShelfPrice | null;
  isDirty: boolean;
  /** Returns `value`, showing each invalid field's reason. */
  validate: () => ShelfPrice | null;
};

export function useShelfPriceForm(item: TripItem): ShelfPriceForm {
  const format = useMoneyFormat();
  const { locale } = format;
  const [selectedScope, setScope] = useState(getTypedScope(item));
  const typedCents = getTypedCents(item);
  const priceField = useField(formatOptionalMoneyInput(typedCents, format), (text) =>
    parseOptionalMoney(text, { ...format, range: 'nonNegative' }),
  );
  const packageField = useField(
    item.packageQuantity === null ? '' : formatQuantityInput(item.packageQuantity, locale),
    (text) => parseOptionalQuantity(text, format),
  );
  const packageQuantity = packageField.value?.quantity ?? null;

  // `useField` shows its initial text until it is edited, so the quantity follows the pack size.
  // A new pack size also rounds a quantity edited earlier: the price typed is that of whole packs.
  const defaultQuantity = packageField.isDirty
    ? roundUpToPackages(item.quantity, packageQuantity)
    : getPurchaseQuantity(item);
  const quantityField = useField(formatQuantityInput(defaultQuantity, locale), (text) =>
    parseQuantity(text, format),
  );

  const scope = selectedScope === 'package' && packageQuantity === null ? 'line' : selectedScope;
  const fields = [priceField, quantityField, packageField];

  function getValue(): ShelfPrice | null {
    if (!priceField.value || !quantityField.value || !packageField.value) return null;
    const { cents } = priceField.value;
    const purchaseQuantity = quantityField.value.quantity;
    const perQuantity = getScopeQuantity(scope, {
      unit: item.unit,
      purchaseQuantity,
      packageQuantity,
    });
    const typedPrice = cents === null ? null : { cents, perQuantity };
    return { typedPrice, purchaseQuantity, packageQuantity };
  }

  return {
    priceField,
    quantityField,
    packageField,
    scope,
    setScope,
    value: getValue(),
    isDirty:
      fields.some((field) => field.isDirty) ||
      (typedCents !== null && scope !== getTypedScope(item)),
    validate() {
      fields.forEach((field) => field.validate());
      return getValue();
    },
  };
}
