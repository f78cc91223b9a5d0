import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';
import type { ColorName } from '@/constants/theme';
import { useMoneyFormat } from '@/contexts/settings-context';
import { formatMoney, UNKNOWN_PRICE_LABEL } from '@/lib/money';

type Props = { cents: number | null; color?: ColorName };

/** A row's amount, or a dash for an unknown price. */
export function LineTotal({ cents, color }: Props): ReactElement {
  const format = useMoneyFormat();
  return (
    <Text variant="figure" color={color}>
      {cents === null ? UNKNOWN_PRICE_LABEL : formatMoney(cents, format)}
    </Text>
  );
}
