import type { ReactElement } from 'react';

import { Dialog } from '@/components/ui/dialog';
import { useMoneyFormat } from '@/contexts/settings-context';
import { formatMoney } from '@/lib/money';
import { formatQuantity } from '@/lib/quantity';
import type { ReceiptPurchase } from '@/lib/receipt/purchases';

type Props = { purchases: ReceiptPurchase[]; onConfirm: () => void };

/** Names the prices that would rest on a quantity that neither the receipt nor the shopper gave. */
export function UnansweredAmountsDialog({ purchases, onConfirm }: Props): ReactElement {
  const format = useMoneyFormat();
  const descriptions = purchases.map(
    ({ product, amount, totalCents }) =>
      `${product.name}: ${formatMoney(totalCents, format)} for ${formatQuantity(amount.quantity, amount.unit, format.locale)}`,
  );
  return (
    <Dialog
      title={purchases.length === 1 ? 'Is this quantity right?' : 'Are these quantities right?'}
      message={descriptions.join('\n')}
      actions={[{ label: 'Yes, continue', onPress: onConfirm }]}
      cancelLabel="Correct it"
    />
  );
}
