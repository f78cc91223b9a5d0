import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useField } from '@/hooks/use-field';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { describeFailure } from '@/screens/backup/failure-text';
import { useAsyncAction } from '@/screens/backup/use-async-action';
import {
  deriveCredentials,
  parseRecoveryCode,
  type Credentials,
} from '@/services/backup/recovery-code';

type Props = {
  title: string;
  subtitle: string;
  submitLabel: string;
  /** If given, no other code is accepted. */
  expectedCode?: string;
  /** A rejection is shown beside the field. */
  onSubmit: (credentials: Credentials) => Promise<void>;
  /** Shown below the field. */
  children?: ReactNode;
};

export function CodeEntrySheet({
  submitLabel,
  expectedCode,
  onSubmit,
  children,
  ...sheetProps
}: Props): ReactElement {
  const isLargeText = useIsLargeText();
  const codeField = useField('', parseRecoveryCode);
  const { isRunning, runAction } = useAsyncAction();

  function submit(): void {
    const code = codeField.validate()?.code;
    if (!code) return;
    if (expectedCode && code !== expectedCode) {
      return codeField.setError("That isn't the code you were just shown");
    }
    runAction(
      () => onSubmit(deriveCredentials(code)),
      (error) => codeField.setError(describeFailure(error)),
    );
  }

  return (
    <Sheet
      {...sheetProps}
      hasUnsavedChanges={codeField.isDirty || Boolean(expectedCode)}
      footer={
        <Button
          label={isRunning ? 'Checking…' : submitLabel}
          disabled={isRunning}
          onPress={submit}
        />
      }
    >
      <TextField
        label="Recovery code"
        hint="Capitals and spaces don't matter."
        multiline
        numberOfLines={isLargeText ? 4 : 2}
        returnKeyType="done"
        submitBehavior="submit"
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        onSubmitEditing={submit}
        {...codeField.inputProps}
      />
      {children}
    </Sheet>
  );
}
