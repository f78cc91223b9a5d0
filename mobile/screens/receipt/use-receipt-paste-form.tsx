import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/button';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { StatusNote } from '@/components/ui/status-note';
import { TextField } from '@/components/ui/text-field';
import { useServices } from '@/contexts/services-context';
import { useMoneyFormat } from '@/contexts/settings-context';
import { parseReceipt } from '@/lib/receipt/parse-receipt';
import { getReceiptRefusal, isOversized } from '@/lib/receipt/refusal';
import type { ParsedReceipt } from '@/lib/receipt/types';

type ReceiptPasteForm = { fields: ReactNode; button: ReactNode; hasText: boolean };

const PHOTO_HELP =
  Platform.OS === 'ios'
    ? 'Take a photo of it. In Photos, touch and hold the text, then choose Select All and Copy.'
    : 'Take a photo of it. In Google Photos, tap Lens or Copy text, then select all and copy.';

/** Returns the parts of the form, which the caller lays out in a sheet or on a screen. */
export function useReceiptPasteForm(onRead: (receipt: ParsedReceipt) => void): ReceiptPasteForm {
  const format = useMoneyFormat();
  const { readClipboard } = useServices();
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);
  const hasText = text.trim() !== '';

  function readReceipt(receiptText: string): void {
    const receipt = parseReceipt(receiptText, format);
    const refusal = getReceiptRefusal(receiptText, receipt);
    setError(refusal);
    if (refusal === null) onRead(receipt);
  }

  function changeText(newText: string): void {
    // Oversized text is refused before it enters the field, whose layout would stall on it.
    if (isOversized(newText)) return readReceipt(newText);
    setText(newText);
    setError(null);
  }

  function pasteClipboard(): void {
    readClipboard().then(
      (clipboardText) => {
        changeText(clipboardText);
        readReceipt(clipboardText);
      },
      () => setError("Couldn't read what you copied. Touch and hold the box, then choose Paste."),
    );
  }

  const fields = (
    <>
      <TextField
        label="Receipt text"
        placeholder="From an email, a PDF, an app or a photo"
        multiline
        autoCorrect={false}
        autoCapitalize="none"
        value={text}
        error={error}
        onChangeText={changeText}
      />
      {hasText ? (
        <ChipGroup>
          <Chip icon="close" label="Clear" onPress={() => changeText('')} />
        </ChipGroup>
      ) : (
        <StatusNote
          icon={<Icon name="camera-outline" size={22} />}
          title="Have a paper receipt?"
          message={PHOTO_HELP}
        />
      )}
    </>
  );
  const button = hasText ? (
    <Button label="Read receipt" onPress={() => readReceipt(text)} />
  ) : (
    <Button icon="clipboard-outline" label="Paste what I copied" onPress={pasteClipboard} />
  );
  return { fields, button, hasText };
}
