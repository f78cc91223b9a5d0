import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { MoneyField } from '@/components/ui/money-field';
import { Sheet } from '@/components/ui/sheet';
import { useMoneyFormat } from '@/contexts/settings-context';
import { useDatabaseMutation } from '@/hooks/use-database-mutation';
import { useField } from '@/hooks/use-field';
import { getPurchaseQuantity } from '@/lib/estimate';
import { parseMoney } from '@/lib/money';
import { closeTrip } from '@/services/database/repositories/closing';
import type { OpenTrip } from '@/types/domain';

type Props = { trip: OpenTrip; removesUnbought: boolean };

export function CloseTripSheet({ trip, removesUnbought }: Props): ReactElement {
  const format = useMoneyFormat();
  const totalField = useField('', (text) => parseMoney(text, format));
  const runCloseTrip = useDatabaseMutation(closeTrip);

  function submit(): void {
    const total = totalField.validate();
    if (!total) return;
    const items = trip.items
      .filter((item) => item.checked || !removesUnbought)
      .map((item) => ({ ...item, quantity: getPurchaseQuantity(item) }));
    runCloseTrip(
      {
        tripId: trip.id,
        receiptCents: total.cents,
        adjustmentCents: 0,
        isInferenceAccepted: true,
        items,
      },
      { onSuccess: () => router.navigate('/history') },
    );
  }

  return (
    <Sheet title="Close trip" footer={<Button label="Close trip" onPress={submit} />}>
      <MoneyField label="Receipt total" variant="title" autoFocus {...totalField.inputProps} />
    </Sheet>
  );
}
