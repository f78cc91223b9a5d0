import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { ConfirmationNotice, FailureNotice } from '@/components/item-entry/entry-notices';
import { ProductOptions } from '@/components/item-entry/product-options';
import { RecentProducts } from '@/components/item-entry/recent-products';
import { useEntrySubmission } from '@/components/item-entry/use-entry-submission';
import { usePasteItems } from '@/components/item-entry/use-paste-items';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { TextField } from '@/components/ui/text-field';
import { SIZES, SPACING } from '@/constants/theme';
import { useMoneyFormat } from '@/contexts/settings-context';
import { useField } from '@/hooks/use-field';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { validateItemEntry } from '@/lib/item-entry';
import { splitItemPhrases } from '@/lib/item-phrases';
import type { ItemInput } from '@/types/domain';

type Props = {
  label: string;
  /** Calls `onFailure` if `items` could not be stored, which gives them back to the shopper. */
  onAdd: (items: ItemInput[], onFailure?: () => void) => void;
  /** Left out of the recent products. */
  presentProductIds: string[];
  autoFocus?: boolean;
  /** Reports whether the bar holds text or failed entries that are not added yet. */
  onDirtyChange?: (isDirty: boolean) => void;
  /** Icon buttons, shown while the field is empty. */
  children?: ReactNode;
};

const LINE_BREAK = /[\r\n\u2028\u2029]/g;

/** The add field of lists, recipes and trips, for one line or many. Place it in a `ScreenFooter`. */
export function ItemEntryBar({
  label,
  onAdd,
  presentProductIds,
  autoFocus,
  onDirtyChange,
  children,
}: Props): ReactElement {
  const format = useMoneyFormat();
  const isLargeText = useIsLargeText();
  const inputRef = useRef<TextInput>(null);
  const field = useField('', (text) => validateItemEntry(text, format));
  // A write that fails reads the text of that moment, not of the render that started it.
  const latestTextRef = useRef('');
  const [failedEntries, setFailedEntries] = useState<ItemInput[]>([]);
  const { submitEntries, confirmation } = useEntrySubmission(onAdd);
  const { pasteClipboard, reviewText } = usePasteItems(submitEntries);
  const isEmpty = field.text.trim() === '';
  const phraseCount = splitItemPhrases(field.text).length;
  const isDirty = !isEmpty || failedEntries.length > 0;

  useEffect(() => onDirtyChange?.(isDirty), [isDirty, onDirtyChange]);

  function setText(text: string): void {
    latestTextRef.current = text;
    field.setText(text);
  }

  function moveTextToReview(text: string): void {
    setText('');
    reviewText(text, { hasUnsavedChanges: true });
  }

  function changeText(text: string): void {
    if (text.trim().search(LINE_BREAK) < 0) setText(text.replace(LINE_BREAK, ''));
    else moveTextToReview(text);
  }

  function keepFailedEntries(entries: ItemInput[]): void {
    setFailedEntries((oldEntries) => [...oldEntries, ...entries]);
  }

  function addEntries(entries: ItemInput[]): void {
    submitEntries(entries, () => keepFailedEntries(entries));
  }

  function addTypedEntry(entry: ItemInput): void {
    const typedText = latestTextRef.current;
    // A double tap arrives before the options are removed.
    if (typedText === '') return;
    // Cleared at once, so that the next item can be typed while this one is saved.
    setText('');
    submitEntries([entry], () => {
      if (latestTextRef.current === '') setText(typedText);
      else keepFailedEntries([entry]);
    });
    inputRef.current?.focus();
  }

  function submit(): void {
    if (isEmpty) {
      inputRef.current?.blur();
      return;
    }
    const entry = field.validate()?.entry;
    if (entry) addTypedEntry(entry);
  }

  return (
    <>
      {failedEntries.length > 0 && (
        <FailureNotice
          entries={failedEntries}
          onRetry={() => {
            setFailedEntries([]);
            addEntries(failedEntries);
          }}
          onDismiss={() => setFailedEntries([])}
        />
      )}
      {isEmpty && confirmation !== null && <ConfirmationNotice message={confirmation} />}
      {phraseCount > 1 && (
        <ChipGroup>
          <Chip
            icon="list-outline"
            label={`Add as ${phraseCount} separate items`}
            onPress={() => moveTextToReview(field.text)}
          />
        </ChipGroup>
      )}
      {field.value && <ProductOptions entry={field.value.entry} onSelect={addTypedEntry} />}
      {isEmpty && (
        <RecentProducts
          excludedProductIds={presentProductIds}
          onSelect={(name) => addEntries([{ name, quantity: null, unit: null }])}
        />
      )}
      <View style={styles.bar}>
        <TextField
          ref={inputRef}
          label={label}
          isLabelHidden
          placeholder={isLargeText ? 'Add…' : 'Add 2 kg rice…'}
          autoFocus={autoFocus}
          autoCorrect={false}
          // A single-line input on iOS turns pasted line breaks into spaces. With `submitBehavior`,
          // a multiline one keeps them and its return key still submits, on both platforms.
          multiline
          submitBehavior="submit"
          onSubmitEditing={submit}
          style={styles.field}
          {...field.inputProps}
          onChangeText={changeText}
        />
        <View style={styles.actions}>
          {isEmpty ? (
            <>
              <IconButton icon="clipboard-outline" label="Paste items" onPress={pasteClipboard} />
              {children}
            </>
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
  actions: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
});
