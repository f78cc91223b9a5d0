import { useCallback, useState, type ReactElement } from 'react';
import { View, type TextInput } from 'react-native';

import { RowGroup } from '@/components/ui/row-group';
import { findInference, type DraftItem } from '@/lib/closing-draft';
import { PackageInput } from '@/screens/closing/package-input';
import { PriceInputRow } from '@/screens/closing/price-input-row';
import type { ClosingForm } from '@/screens/closing/use-closing-form';

export type PriceFocus = {
  registerInput: (itemId: string, input: TextInput | null) => void;
  focusInput: (itemId: string) => void;
};

export function usePriceFocus(): PriceFocus {
  const [inputs] = useState(() => new Map<string, TextInput | null>());
  return {
    registerInput: useCallback((itemId, input) => void inputs.set(itemId, input), [inputs]),
    focusInput: useCallback((itemId) => inputs.get(itemId)?.focus(), [inputs]),
  };
}

type Props = {
  rows: { item: DraftItem; reason?: string }[];
  form: ClosingForm;
  focus: PriceFocus;
};

export function PriceInputs({ rows, form, focus }: Props): ReactElement | null {
  if (rows.length === 0) return null;
  const inference = form.draft.isInferenceAccepted ? findInference(form.draft) : null;
  const offersPackage = ({ id, isRecipeAmount }: DraftItem): boolean =>
    Boolean(isRecipeAmount) &&
    (id in form.priceTexts || id in form.packageTexts || id === inference?.item.id);
  return (
    <RowGroup>
      {rows.map(({ item, reason }, index) => (
        <View key={item.id}>
          <PriceInputRow
            item={form.packedItems[item.id] ?? item}
            reason={reason}
            text={form.priceTexts[item.id]}
            error={form.priceErrors[item.id]}
            inferredCents={inference?.item.id === item.id ? inference.cents : undefined}
            nextItemId={rows[index + 1]?.item.id}
            onChangeText={form.setPriceText}
            onInputMount={focus.registerInput}
            onFocusRequest={focus.focusInput}
          />
          {offersPackage(item) && <PackageInput item={item} form={form} />}
        </View>
      ))}
    </RowGroup>
  );
}
