import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import { useMoneyFormat } from '@/contexts/settings-context';
import { formatBudgetStatus, getBudgetStatus } from '@/lib/estimate';
import type { Estimate } from '@/types/domain';

type Props = { budgetCents: number | null; estimate: Estimate };

export function BudgetBadge({ budgetCents, estimate }: Props): ReactElement | null {
  const format = useMoneyFormat();
  if (budgetCents === null) return null;
  const status = getBudgetStatus(budgetCents, estimate);
  return (
    <Badge
      label={formatBudgetStatus(status, format)}
      color={status.direction === 'over' ? 'warning' : 'success'}
    />
  );
}
