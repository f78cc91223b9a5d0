import { useCallback, useRef } from 'react';

import { useDatabase } from '@/contexts/database-context';
import { useShowToast } from '@/contexts/toast-context';
import { RuleError } from '@/lib/rule-error';
import type { Transaction } from '@/services/database/database';

export const SAVE_FAILED_MESSAGE = "Couldn't save, try again";

type MutationCallbacks<Result> = {
  onSuccess?: (result: Result) => void;
  /** Shows a `RuleError` beside its field, in place of the toast. */
  onRuleError?: (message: string) => void;
  /** Called after any failure, once the transaction is rolled back. */
  onFailure?: () => void;
};

export type Mutation<Input, Result = void> = (
  input: Input,
  callbacks?: MutationCallbacks<Result>,
) => void;

/**
 * Returns a stable function that runs the repository function `write` in one transaction and
 * reports a failure to the shopper. A call made while one is running is ignored, so that a double
 * tap saves once; `isRepeatable` queues it instead.
 */
export function useDatabaseMutation<Input, Result>(
  write: (transaction: Transaction, input: Input) => Promise<Result>,
  { isRepeatable = false } = {},
): Mutation<Input, Result> {
  const database = useDatabase();
  const showToast = useShowToast();
  const isRunningRef = useRef(false);
  const hasFailedRef = useRef(false);

  return useCallback(
    (input, { onSuccess, onRuleError, onFailure } = {}) => {
      if (isRunningRef.current && !isRepeatable) return;
      isRunningRef.current = true;
      // The last attempt's message would otherwise outlast a successful retry.
      if (hasFailedRef.current) showToast(null);
      hasFailedRef.current = false;

      function reportFailure(error: unknown): void {
        hasFailedRef.current = true;
        onFailure?.();
        if (!(error instanceof RuleError)) {
          showToast({ message: SAVE_FAILED_MESSAGE, isError: true });
        } else if (onRuleError) {
          onRuleError(error.message);
        } else {
          showToast({ message: error.message, isError: true });
        }
      }

      void database
        .write((transaction) => write(transaction, input))
        .then(onSuccess, reportFailure)
        .finally(() => {
          isRunningRef.current = false;
        });
    },
    [database, isRepeatable, showToast, write],
  );
}
