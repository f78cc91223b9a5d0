import { useState } from 'react';

import type { ParseFailure } from '@/types/domain';

export type Field<Success> = {
  text: string;
  /** The parsed `text`, or null while it is invalid. */
  value: Success | null;
  isDirty: boolean;
  setText: (text: string) => void;
  setError: (message: string) => void;
  /** Returns to `initialText`, with no error. */
  reset: () => void;
  /** Returns `value`; if that is null, shows the reason beside the field. */
  validate: () => Success | null;
  /** Spread into a `TextField`, `MoneyField` or `QuantityField`. */
  inputProps: { value: string; onChangeText: (text: string) => void; error: string | null };
};

/** The state of one text input, checked by one of the `parse…` functions in `lib/`. */
export function useField<Success extends { ok: true }>(
  initialText: string,
  parse: (text: string) => Success | ParseFailure,
): Field<Success> {
  const [editedText, setEditedText] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);
  const text = editedText ?? initialText;
  const result = parse(text);
  const value = result.ok ? result : null;

  function setText(newText: string): void {
    setEditedText(newText);
    setError(null);
  }

  function reset(): void {
    setEditedText(null);
    setError(null);
  }

  function validate(): Success | null {
    setError(result.ok ? null : result.reason);
    return value;
  }

  return {
    text,
    value,
    isDirty: text !== initialText,
    setText,
    setError,
    reset,
    validate,
    inputProps: { value: text, onChangeText: setText, error },
  };
}
