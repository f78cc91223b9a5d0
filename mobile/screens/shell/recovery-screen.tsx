import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { ErrorState } from '@/components/ui/error-state';
import { Screen } from '@/components/ui/screen';
import { ThemedRoot } from '@/screens/shell/themed-root';
import { NewerDatabaseError } from '@/services/database/migrate';

type Props = { title: string; message: string; onRetry: () => void };

/** Needs neither the database nor the settings. */
function RecoveryScreen(props: Props): ReactElement {
  return (
    <ThemedRoot theme="system">
      <Screen>
        <ErrorState {...props} />
      </Screen>
    </ThemedRoot>
  );
}

export function DatabaseErrorScreen({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  const message =
    error instanceof NewerDatabaseError
      ? 'It was saved by a newer Tillcast. Update the app to open it. Nothing has been changed.'
      : 'Nothing has been deleted. Check that the phone has free space, then try again.';
  return <RecoveryScreen title="Couldn't open your data" message={message} onRetry={onRetry} />;
}

export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <RecoveryScreen
      title="Something went wrong"
      message="Your lists and prices are still on this phone."
      onRetry={() => void retry()}
    />
  );
}
