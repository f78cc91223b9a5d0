import { screen } from '@testing-library/react-native';

import { addPastReceipt } from '@/services/database/repositories/closing';
import { closeWithTotal, renderOpenTrip } from '@/test/closing-actions';
import { getField, press } from '@/test/render-app';
import { createTestDatabase } from '@/test/test-database';

describe('a total that was already recorded', () => {
  async function closeAfterPastReceipt(total: string) {
    const storage = await createTestDatabase();
    await storage.database.write((transaction) =>
      addPastReceipt(transaction, {
        closedAt: transaction.now,
        receiptCents: 200,
        adjustmentCents: 0,
        isInferenceAccepted: true,
        items: [
          { id: 'bread', name: 'Bread', quantity: 1, typedPrice: { cents: 200, perQuantity: 1 } },
        ],
      }),
    );
    const app = await renderOpenTrip(['Bread'], undefined, { storage });
    await closeWithTotal(total);
    return app;
  }

  test('on a past receipt closes only once confirmed', async () => {
    const { readTrip } = await closeAfterPastReceipt('2');
    expect(screen.getByText(/You have a past receipt of \$2\.00/)).toBeOnTheScreen();
    expect(await readTrip()).toBeNull();

    await press('Close anyway');

    expect(await readTrip()).toMatchObject({ receiptCents: 200 });
  });

  test('on a past receipt keeps the trip and its total when cancelled', async () => {
    const { readTrip } = await closeAfterPastReceipt('2');

    await press('Cancel');

    expect(getField('Receipt total')).toHaveDisplayValue('2');
    expect(await readTrip()).toBeNull();
  });

  test('does not hold up a trip with another total', async () => {
    const { readTrip } = await closeAfterPastReceipt('2.10');

    expect(await readTrip()).toMatchObject({ receiptCents: 210 });
  });

  test('on a shopped trip closes without a question', async () => {
    const { readTrip } = await renderOpenTrip(['Bread'], { Bread: 200 });

    await closeWithTotal('2');

    expect(await readTrip()).toMatchObject({ receiptCents: 200 });
  });
});
