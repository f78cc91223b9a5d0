import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconIllustration } from '@/components/ui/illustration';

type Props = { title?: string; message?: string; onRetry: () => void };

export function ErrorState({
  title = "Couldn't load this",
  message = 'Your lists and prices are safe.',
  onRetry,
}: Props): ReactElement {
  return (
    <EmptyState
      illustration={<IconIllustration icon="alert" color="error" />}
      title={title}
      message={message}
    >
      <Button label="Retry" icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
