import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { useBackupClient } from '@/contexts/backup-context';
import { useCloseOverlay, useOpenOverlay } from '@/contexts/overlay-context';
import { useServices } from '@/contexts/services-context';
import { CodeEntrySheet } from '@/screens/backup/code-entry-sheet';
import { RecoveryCodeSheet } from '@/screens/backup/recovery-code-sheet';
import { createBackup } from '@/services/backup/enrollment';
import { generateRecoveryCode, type Credentials } from '@/services/backup/recovery-code';

/** Shows a new code, and turns backup on once the shopper has entered it back. */
export function SetUpSheet({ onEnabled }: { onEnabled: () => void }): ReactElement {
  const services = useServices();
  const client = useBackupClient();
  const openOverlay = useOpenOverlay();
  const closeOverlay = useCloseOverlay();
  const [code] = useState(() => generateRecoveryCode(services.getRandomBytes));
  const [isConfirming, setIsConfirming] = useState(false);

  async function enableBackup(credentials: Credentials): Promise<void> {
    await createBackup(client, credentials);
    services.playHaptic('success');
    closeOverlay();
    onEnabled();
  }

  if (!isConfirming) {
    return (
      <RecoveryCodeSheet
        code={code}
        subtitle="Step 1 of 2"
        footer={<Button label="I've saved it" onPress={() => setIsConfirming(true)} />}
      />
    );
  }
  return (
    <CodeEntrySheet
      title="Confirm your code"
      subtitle="Step 2 of 2 · Enter it from your copy"
      submitLabel="Confirm and turn on"
      expectedCode={code}
      onSubmit={enableBackup}
    >
      <Button
        label="Show it again"
        variant="secondary"
        onPress={() => openOverlay(<RecoveryCodeSheet code={code} />)}
      />
    </CodeEntrySheet>
  );
}
