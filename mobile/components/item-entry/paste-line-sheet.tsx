import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useCloseOverlay } from '@/contexts/overlay-context';
import { useMoneyFormat } from '@/contexts/settings-context';
import { useField } from '@/hooks/use-field';
import { findEntryWithoutAmount, parseLineText, type PasteReviewLine } from '@/lib/paste-review';
import type { ItemInput } from '@/types/domain';

type Props = { line: PasteReviewLine; onChange: (line: PasteReviewLine) => void };

/** Corrects one pasted line, or leaves it out. */
export function PasteLineSheet({ line, onChange }: Props): ReactElement {
  const { locale } = useMoneyFormat();
  const closeOverlay = useCloseOverlay();
  const field = useField(line.text, (text) => parseLineText(text, locale));
  const isFlagged = line.status === 'flagged';
  const entryWithoutAmount = isFlagged ? findEntryWithoutAmount(line.text, locale) : null;

  function save(entry: ItemInput, text: string): void {
    closeOverlay();
    onChange({ ...line, text, status: 'ready', entry, isIncluded: true });
  }

  function submit(): void {
    const result = field.validate();
    if (result) save(result.entry, field.text);
  }

  function exclude(): void {
    closeOverlay();
    onChange({ ...line, isIncluded: false });
  }

  return (
    <Sheet
      title="Edit this line"
      subtitle={isFlagged ? line.reason : undefined}
      hasUnsavedChanges={field.isDirty}
      footer={<Button label="Save" onPress={submit} />}
    >
      <TextField
        label="Item and quantity"
        hint="For example “250 g flour” or “milk x2”"
        autoCorrect={false}
        onSubmitEditing={submit}
        {...field.inputProps}
      />
      <ChipGroup>
        {entryWithoutAmount && (
          <Chip
            icon="add"
            label={`Just add “${entryWithoutAmount.name}”`}
            onPress={() => save(entryWithoutAmount, entryWithoutAmount.name)}
          />
        )}
        <Chip icon="close" label="Leave out" onPress={exclude} />
      </ChipGroup>
    </Sheet>
  );
}
