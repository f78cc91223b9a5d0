import type { ReactElement } from 'react';

import { useCloseOverlay } from '@/contexts/overlay-context';
import { CodeEntrySheet } from '@/screens/backup/code-entry-sheet';
import type { Credentials } from '@/services/backup/recovery-code';

type Props<Result> = {
  /** Rejects if the code cannot be used. */
  checkCode: (credentials: Credentials) => Promise<Result>;
  onAccepted: (credentials: Credentials, result: Result) => void;
};

export function AskForCodeSheet<Result>({ checkCode, onAccepted }: Props<Result>): ReactElement {
  const closeOverlay = useCloseOverlay();

  async function submitCode(credentials: Credentials): Promise<void> {
    const result = await checkCode(credentials);
    closeOverlay();
    onAccepted(credentials, result);
  }

  return (
    <CodeEntrySheet
      title="Enter your code"
      subtitle="The one you saved when you turned backup on"
      submitLabel="Continue"
      onSubmit={submitCode}
    />
  );
}
