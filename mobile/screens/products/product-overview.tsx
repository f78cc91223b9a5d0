import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CategoryIcon } from '@/components/category-icon';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ScreenTitle } from '@/components/ui/screen-header';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { CATEGORY_LABELS } from '@/constants/categories';
import { SPACING } from '@/constants/theme';
import { useDatabaseMutation } from '@/hooks/use-database-mutation';
import { joinDetails } from '@/lib/text';
import { PricePanel } from '@/screens/products/price-panel';
import { UsageLinks } from '@/screens/products/usage-links';
import type { ProductDetail } from '@/services/database/repositories/product-detail';
import { unarchiveProducts } from '@/services/database/repositories/products';

function ArchivedNotice({ productId }: { productId: string }): ReactElement {
  const runUnarchiveProducts = useDatabaseMutation(unarchiveProducts);
  return (
    <Card style={styles.stack}>
      <View>
        <Text variant="strong">Archived</Text>
        <Text variant="caption" color="textSecondary">
          It shows only in your past trips.
        </Text>
      </View>
      <Button
        label="Bring it back"
        variant="secondary"
        icon="arrow-undo-outline"
        onPress={() => runUnarchiveProducts([{ productId }])}
      />
    </Card>
  );
}

/** Everything above the purchase table. */
export const ProductOverview = memo(function ProductOverview({
  product,
}: {
  product: ProductDetail;
}): ReactElement {
  return (
    <>
      <View style={styles.stack}>
        <View style={styles.heading}>
          <ScreenTitle
            eyebrow={joinDetails(CATEGORY_LABELS[product.category], product.atHome && 'At home')}
            title={product.name}
          />
          <CategoryIcon category={product.category} size={52} />
        </View>
        {product.isArchived && <ArchivedNotice productId={product.id} />}
        <PricePanel product={product} />
      </View>
      <SectionHeader title="Used in" />
      {product.usages.length > 0 ? (
        <UsageLinks usages={product.usages} />
      ) : (
        <Text color="textSecondary" style={styles.note}>
          Not on any list or recipe.
        </Text>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  heading: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  note: { paddingHorizontal: SPACING.xs },
});
