import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { ProductOptions } from '@/components/item-entry/product-options';
import { RecentProducts } from '@/components/item-entry/recent-products';
import { IconButton } from '@/components/ui/icon-button';
import { TextField } from '@/components/ui/text-field';
import { SIZES, SPACING } from '@/constants/theme';
import { useMoneyFormat } from '@/contexts/settings-context';
import { useField } from '@/hooks/use-field';
import { useProductCatalog } from '@/hooks/use-products';
import { validateItemEntry } from '@/lib/item-entry';
import { findSameProduct } from '@/lib/product-search';
import type { ItemInput } from '@/types/domain';

type Props = {
  label: string;
  /** Calls `onFailure` if `items` could not be stored, which puts the typed text back. */
  onAdd: (items: ItemInput[], onFailure?: () => void) => void;
  /** Left out of the recent products. */
  presentProductIds: string[];
  autoFocus?: boolean;
  /** Icon buttons, shown while the field is empty. */
  children?: ReactNode;
};

/** The one-line add field of lists, recipes and trips. Place it in a `ScreenFooter`. */
export function ItemEntryBar({
  label,
  onAdd,
  presentProductIds,
  autoFocus,
  children,
}: Props): ReactElement {
  const format = useMoneyFormat();
  const inputRef = useRef<TextInput>(null);
  const catalog = useProductCatalog().data ?? [];
  const field = useField('', (text) => validateItemEntry(text, format));
  const isEmpty = field.text.trim() === '';

  function addEntry(entry: ItemInput): void {
    const typedText = field.text;
    // Cleared at once, so that the next item can be typed while this one is saved.
    field.setText('');
    onAdd([entry], () => field.setText(typedText));
    inputRef.current?.focus();
  }

  function submit(): void {
    if (isEmpty) {
      inputRef.current?.blur();
      return;
    }
    const entry = field.validate()?.entry;
    if (entry)
      addEntry({ ...entry, name: findSameProduct(catalog, entry.name)?.name ?? entry.name });
  }

  return (
    <>
      {field.value && (
        <ProductOptions entry={field.value.entry} catalog={catalog} onSelect={addEntry} />
      )}
      {isEmpty && (
        <RecentProducts
          excludedProductIds={presentProductIds}
          onSelect={(name) => onAdd([{ name, quantity: null, unit: null }])}
        />
      )}
      <View style={styles.bar}>
        <TextField
          ref={inputRef}
          label={label}
          isLabelHidden
          placeholder="Add 2 kg potatoes…"
          autoFocus={autoFocus}
          autoCorrect={false}
          submitBehavior="submit"
          onSubmitEditing={submit}
          style={styles.field}
          {...field.inputProps}
        />
        <View style={styles.actions}>
          {isEmpty ? (
            children
          ) : (
            <IconButton icon="arrow-up" label="Add" variant="filled" onPress={submit} />
          )}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  field: { flex: 1 },
  actions: { height: SIZES.control, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
