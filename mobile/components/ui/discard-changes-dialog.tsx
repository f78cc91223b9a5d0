import type { ReactElement } from 'react';

import { Dialog } from '@/components/ui/dialog';

export function DiscardChangesDialog({ onDiscard }: { onDiscard: () => void }): ReactElement {
  return (
    <Dialog
      title="Discard your changes?"
      message="What you entered here has not been saved."
      actions={[{ label: 'Discard', variant: 'danger', onPress: onDiscard }]}
      cancelLabel="Keep editing"
    />
  );
}
