import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useCloseOverlay } from '@/contexts/overlay-context';
import { useField } from '@/hooks/use-field';
import { parseName } from '@/lib/names';

type Props = {
  title: string;
  initialName: string;
  submitLabel: string;
  /** Calls `onSaved` once `name` is stored; until then the sheet keeps it. */
  onSubmit: (name: string, onSaved: () => void) => void;
};

export function NameSheet({ title, initialName, submitLabel, onSubmit }: Props): ReactElement {
  const closeOverlay = useCloseOverlay();
  const nameField = useField(initialName, parseName);

  function submit(): void {
    const result = nameField.validate();
    if (result) onSubmit(result.name, closeOverlay);
  }

  return (
    <Sheet
      title={title}
      hasUnsavedChanges={nameField.isDirty}
      footer={<Button label={submitLabel} onPress={submit} />}
    >
      <TextField
        label="Name"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={submit}
        {...nameField.inputProps}
      />
    </Sheet>
  );
}
