import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useCloseOverlay } from '@/contexts/overlay-context';
import { useServices } from '@/contexts/services-context';
import { useDatabaseMutation } from '@/hooks/use-database-mutation';
import { useField } from '@/hooks/use-field';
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
  const runChangeServerUrl = useDatabaseMutation(changeServerUrl);
  const urlField = useField(initialUrl ?? '', (text) => parseServerUrl(text, isHttpAllowed));

  function submit(): void {
    const result = urlField.validate();
    if (!result) return;
    if (result.url === null && onSaved) return urlField.setError('Enter an address');
    if (result.url === initialUrl) return closeOverlay();
    runChangeServerUrl(result.url, {
      onSuccess: () => {
        closeOverlay();
        onSaved?.();
      },
    });
  }

  return (
    <Sheet
      title="Backup server"
      subtitle={
        initialUrl ? 'Earlier backups stay on the old server' : 'Where your backups are kept'
      }
      hasUnsavedChanges={urlField.isDirty}
      footer={<Button label="Save" onPress={submit} />}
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
