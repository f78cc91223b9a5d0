import type { ReactElement } from 'react';

import { Dialog } from '@/components/ui/dialog';
import { useMoneyFormat } from '@/contexts/settings-context';
import { formatMoney } from '@/lib/money';
import { sumExtras } from '@/lib/receipt/apply-review';
import type { ReviewLine } from '@/lib/receipt/review-lines';
import { formatCount } from '@/lib/text';

type Props = { lines: ReviewLine[]; onAddItems: () => void; onLeaveAsExtras: () => void };

/** Asks before unanswered `lines` enter the adjustment, where they teach no price. */
export function UnmatchedLinesDialog({ lines, onAddItems, onLeaveAsExtras }: Props): ReactElement {
  const amount = formatMoney(sumExtras(lines), useMoneyFormat());
  const canAddItems = lines.some((line) => line.proposedProduct);
  return (
    <Dialog
      title={`${formatCount(lines.length, 'line')} without an item`}
      message={`Tillcast only learns the prices of items. Left as extras, this ${amount} counts with tax and deposits.`}
      actions={[
        ...(canAddItems ? [{ label: 'Add as new items', onPress: onAddItems }] : []),
        { label: 'Leave as extras', variant: 'secondary', onPress: onLeaveAsExtras },
      ]}
      cancelLabel="Back to the receipt"
    />
  );
}
