import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CategoryIcon } from '@/components/category-icon';
import { LineTotal } from '@/components/line-total';
import { PriceSourceBadge } from '@/components/price-source-badge';
import { Row } from '@/components/ui/row';
import { SPACING } from '@/constants/theme';
import { useMoneyFormat } from '@/contexts/settings-context';
import { formatMoney } from '@/lib/money';
import { formatUnitPrice, getLineTotal } from '@/lib/price';
import { formatQuantity } from '@/lib/quantity';
import { joinDetails } from '@/lib/text';
import type { ClosedTripItem } from '@/services/database/repositories/closed-trip';

export function PaidItemRow({ item }: { item: ClosedTripItem }): ReactElement {
  const format = useMoneyFormat();
  const { paidPrice, estimatedPrice, quantity, unit } = item;
  const details = joinDetails(
    formatQuantity(quantity, unit, format.locale),
    paidPrice && formatUnitPrice(paidPrice, unit, format),
  );
  const estimate =
    estimatedPrice &&
    joinDetails(
      `Estimated ${formatMoney(getLineTotal(estimatedPrice, quantity), format)}`,
      estimatedPrice.isInferred && 'inferred',
    );
  return (
    <Row
      title={item.name}
      subtitle={estimate ? `${details}\n${estimate}` : details}
      leading={<CategoryIcon category={item.category} />}
      trailing={
        <View style={styles.paid}>
          <LineTotal cents={paidPrice && getLineTotal(paidPrice, quantity)} />
          {paidPrice && <PriceSourceBadge source={paidPrice.source} />}
        </View>
      }
      onPress={() => router.push(`/products/${item.productId}`)}
    />
  );
}

const styles = StyleSheet.create({
  paid: { maxWidth: '45%', alignItems: 'flex-end', gap: SPACING.xxs },
});
