import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useBackupClient } from '@/contexts/backup-context';
import { useCloseOverlay } from '@/contexts/overlay-context';
import { useServices } from '@/contexts/services-context';
import { useShowToast } from '@/contexts/toast-context';
import { SAVE_FAILED_MESSAGE } from '@/hooks/use-database-mutation';
import { useField } from '@/hooks/use-field';
import { useAsyncAction } from '@/screens/backup/use-async-action';
import { changeServerUrl } from '@/services/backup/enrollment';
import { parseServerUrl } from '@/services/backup/server-url';

type Props = {
  initialUrl: string | null;
  /** Continues an action that needs a server, so the address cannot be left blank. */
  onSaved?: () => void;
};

export function ServerAddressSheet({ initialUrl, onSaved }: Props): ReactElement {
  const { defaultUrl, isHttpAllowed } = useServices().backupServer;
  const closeOverlay = useCloseOverlay();
  const client = useBackupClient();
  const showToast = useShowToast();
  const { isRunning, runAction } = useAsyncAction();
  const urlField = useField(initialUrl ?? '', (text) => parseServerUrl(text, isHttpAllowed));

  function submit(): void {
    const result = urlField.validate();
    if (!result) return;
    if (result.url === null && onSaved) return urlField.setError('Enter an address');
    if (result.url === initialUrl) return closeOverlay();
    runAction(
      async () => {
        await changeServerUrl(client, result.url);
        closeOverlay();
        onSaved?.();
      },
      () => showToast({ message: SAVE_FAILED_MESSAGE, isError: true }),
    );
  }

  return (
    <Sheet
      title="Backup server"
      subtitle={
        initialUrl ? 'Earlier backups stay on the old server' : 'Where your backups are kept'
      }
      hasUnsavedChanges={urlField.isDirty}
      footer={
        <Button label={isRunning ? 'Saving…' : 'Save'} disabled={isRunning} onPress={submit} />
      }
    >
      <TextField
        label="Server address"
        placeholder={defaultUrl ?? 'https://backup.example.com'}
        hint={
          defaultUrl
            ? 'Leave it blank for the default server.'
            : 'The address of a Tillcast server.'
        }
        inputMode="url"
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
        {...urlField.inputProps}
      />
    </Sheet>
  );
}
