import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AmountRow } from '@/components/amount-row';
import { CategoryIcon } from '@/components/category-icon';
import { Text } from '@/components/ui/text';
import { useMoneyFormat } from '@/contexts/settings-context';
import { getPaidItemLabels } from '@/screens/trip-detail/paid-item-labels';
import type { ClosedTripItem } from '@/services/database/repositories/closed-trip';

export function PaidItemRow({ item }: { item: ClosedTripItem }): ReactElement {
  const { details, cents, note, noteColor } = getPaidItemLabels(item, useMoneyFormat());
  return (
    <AmountRow
      title={item.name}
      subtitle={details}
      leading={<CategoryIcon category={item.category} />}
      cents={cents}
      amountColor={item.paidPrice ? 'text' : 'textSecondary'}
      note={
        note && (
          <Text variant="caption" color={noteColor}>
            {note}
          </Text>
        )
      }
      onPress={() => router.push(`/products/${item.productId}`)}
    />
  );
}
