import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useCloseOverlay } from '@/contexts/overlay-context';
import { useMoneyFormat } from '@/contexts/settings-context';
import { parsePastedItems, type PastedItemsResult } from '@/lib/pasted-items';

export type PastedItems = Extract<PastedItemsResult, { ok: true }>;

type Props = {
  initialText: string;
  initialError: string | null;
  onReview: (pastedItems: PastedItems) => void;
};

/** Takes the lines by hand when the clipboard is empty, refused or not a list. */
export function PasteTextSheet({ initialText, initialError, onReview }: Props): ReactElement {
  const format = useMoneyFormat();
  const closeOverlay = useCloseOverlay();
  // Not `useField`, which would parse up to 500 lines on every keystroke.
  const [text, setText] = useState(initialText);
  const [error, setError] = useState(initialError);

  function submit(): void {
    const result = parsePastedItems(text, format);
    if (!result.ok) {
      setError(result.reason);
      return;
    }
    closeOverlay();
    onReview(result);
  }

  return (
    <Sheet
      title="Paste items"
      subtitle="A message, a note or a recipe's ingredients"
      hasUnsavedChanges={text !== initialText}
      footer={<Button label="Review" onPress={submit} />}
    >
      <TextField
        label="Items, one per line"
        placeholder={'2 kg potatoes\nmilk x2\n500g flour'}
        multiline
        autoFocus
        autoCorrect={false}
        value={text}
        error={error}
        onChangeText={(newText) => {
          setText(newText);
          setError(null);
        }}
      />
    </Sheet>
  );
}
