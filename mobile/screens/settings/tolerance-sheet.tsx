import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { MoneyField } from '@/components/ui/money-field';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useCloseOverlay } from '@/contexts/overlay-context';
import { useMoneyFormat, useSettings } from '@/contexts/settings-context';
import { useDatabaseMutation } from '@/hooks/use-database-mutation';
import { useField } from '@/hooks/use-field';
import { formatMoneyInput, parseOptionalMoney } from '@/lib/money';
import { updateSettings } from '@/services/database/repositories/settings';

export function ToleranceSheet(): ReactElement {
  const format = useMoneyFormat();
  const { matchToleranceCents } = useSettings();
  const closeOverlay = useCloseOverlay();
  const runUpdateSettings = useDatabaseMutation(updateSettings);
  const toleranceField = useField(formatMoneyInput(matchToleranceCents, format), (text) =>
    parseOptionalMoney(text, { ...format, range: 'nonNegative' }),
  );

  function submit(): void {
    const result = toleranceField.validate();
    if (!result) return;
    runUpdateSettings({ matchToleranceCents: result.cents ?? 0 }, { onSuccess: closeOverlay });
  }

  return (
    <Sheet
      title="Match tolerance"
      hasUnsavedChanges={toleranceField.isDirty}
      footer={<Button label="Save" onPress={submit} />}
    >
      <Text color="textSecondary">
        When a receipt is this close to the estimate, every price in the trip is confirmed. Keep it
        small, or real price changes go unnoticed.
      </Text>
      <MoneyField
        label="Allowed difference"
        hint="0 asks for an exact match. Past trips don't change."
        autoFocus
        onSubmitEditing={submit}
        {...toleranceField.inputProps}
      />
    </Sheet>
  );
}
