import { useCallback, useState } from 'react';

import { useMoneyFormat } from '@/contexts/settings-context';
import { useField, type Field } from '@/hooks/use-field';
import {
  completeDraft,
  type ClosingDraft,
  type CompleteDraft,
  type DraftItem,
} from '@/lib/closing-draft';
import { parseItemFields } from '@/lib/closing-fields';
import { formatMoneyInput, parseMoney, parseOptionalMoney } from '@/lib/money';

export type ClosingForm = {
  /** The draft before any typing: the initial one, or that of the receipt last accepted. */
  baseDraft: ClosingDraft;
  /** `baseDraft` with every valid field applied. */
  draft: ClosingDraft;
  totalField: Field<{ ok: true; cents: number }>;
  adjustmentField: Field<{ ok: true; cents: number | null }>;
  /** The line totals that the shopper edited, by item id. */
  priceTexts: Record<string, string>;
  priceErrors: Record<string, string>;
  /** The pack sizes that the shopper typed, by item id. */
  packageTexts: Record<string, string>;
  packageErrors: Record<string, string>;
  /** The items of `baseDraft` that have a valid pack size, rounded up to it, by item id. */
  packedItems: Record<string, DraftItem>;
  hasErrors: boolean;
  isDirty: boolean;
  setPriceText: (itemId: string, text: string) => void;
  setPackageText: (itemId: string, text: string) => void;
  setInferenceAccepted: (isAccepted: boolean) => void;
  replaceDraft: (draft: ClosingDraft) => void;
  /** Returns the draft to save; if a field is invalid, shows its reason and returns null. */
  validate: () => CompleteDraft | null;
};

export function useClosingForm(initialDraft: ClosingDraft): ClosingForm {
  const format = useMoneyFormat();
  const formatText = (cents: number | null): string =>
    cents ? formatMoneyInput(cents, format) : '';
  const [baseDraft, setBaseDraft] = useState(initialDraft);
  const [isInferenceAccepted, setInferenceAccepted] = useState(initialDraft.isInferenceAccepted);
  const [priceTexts, setPriceTexts] = useState<Record<string, string>>({});
  const [priceErrors, setPriceErrors] = useState<Record<string, string>>({});
  const [packageTexts, setPackageTexts] = useState<Record<string, string>>({});
  const [packageErrors, setPackageErrors] = useState<Record<string, string>>({});
  const totalField = useField(formatText(initialDraft.receiptCents), (text) =>
    parseMoney(text, format),
  );
  const adjustmentField = useField(formatText(initialDraft.adjustmentCents), (text) =>
    parseOptionalMoney(text === '-' ? '' : text, { ...format, range: 'signed' }),
  );

  const { items, packedItems, priceFailures, packageFailures } = parseItemFields(
    baseDraft.items,
    { priceTexts, packageTexts },
    format,
  );
  const draft = {
    ...baseDraft,
    items,
    isInferenceAccepted,
    receiptCents: totalField.value?.cents ?? null,
    adjustmentCents: adjustmentField.value?.cents ?? 0,
  };

  const setPriceText = useCallback((itemId: string, text: string) => {
    setPriceTexts((texts) => ({ ...texts, [itemId]: text }));
    setPriceErrors(({ [itemId]: _clearedError, ...errors }) => errors);
  }, []);

  function setPackageText(itemId: string, text: string): void {
    setPackageTexts((texts) => ({ ...texts, [itemId]: text }));
    setPackageErrors(({ [itemId]: _clearedError, ...errors }) => errors);
  }

  function replaceDraft(newDraft: ClosingDraft): void {
    setBaseDraft(newDraft);
    setPriceTexts({});
    setPriceErrors({});
    setPackageTexts({});
    setPackageErrors({});
    totalField.setText(formatText(newDraft.receiptCents));
    adjustmentField.setText(formatText(newDraft.adjustmentCents));
  }

  function validate(): CompleteDraft | null {
    setPriceErrors(priceFailures);
    setPackageErrors(packageFailures);
    const results = [totalField.validate(), adjustmentField.validate()];
    const isValid =
      results.every(Boolean) && Object.keys({ ...priceFailures, ...packageFailures }).length === 0;
    return isValid ? completeDraft(draft) : null;
  }

  return {
    baseDraft,
    draft,
    totalField,
    adjustmentField,
    priceTexts,
    priceErrors,
    packageTexts,
    packageErrors,
    packedItems,
    hasErrors:
      Object.keys({ ...priceErrors, ...packageErrors }).length > 0 ||
      [totalField, adjustmentField].some(({ inputProps }) => inputProps.error),
    isDirty:
      totalField.isDirty ||
      adjustmentField.isDirty ||
      baseDraft !== initialDraft ||
      isInferenceAccepted !== initialDraft.isInferenceAccepted ||
      Object.keys({ ...priceTexts, ...packageTexts }).length > 0,
    setPriceText,
    setPackageText,
    setInferenceAccepted,
    replaceDraft,
    validate,
  };
}
