import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { CardSegment } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { NotFoundState } from '@/components/ui/not-found-state';
import { QueryView } from '@/components/ui/query-view';
import { Screen, SCREEN_CONTENT_STYLE } from '@/components/ui/screen';
import { BackBar } from '@/components/ui/screen-header';
import { SectionHeader } from '@/components/ui/section-header';
import { VirtualList } from '@/components/ui/virtual-list';
import { useProductDetail, usePurchases } from '@/hooks/use-products';
import { formatBasisLabel } from '@/screens/products/basis-label';
import { ProductOverview } from '@/screens/products/product-overview';
import {
  PurchaseRow,
  PurchaseTableHeader,
  useIsTableStacked,
} from '@/screens/products/purchase-table';
import { useProductMenu } from '@/screens/products/use-product-menu';
import type { ProductDetail } from '@/services/database/repositories/product-detail';

const PAGE_SIZE = 50;

function ProductContent({ product }: { product: ProductDetail }): ReactElement {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const purchasesQuery = usePurchases(product.id, limit);
  const purchases = purchasesQuery.data ?? [];
  const isStacked = useIsTableStacked(purchases);
  const [latestPurchase] = purchases;
  const hasMixedUnits = purchases.some((purchase) => purchase.unit !== latestPurchase?.unit);

  return (
    <VirtualList
      data={purchases}
      keyExtractor={(purchase) => purchase.id}
      renderItem={({ item: purchase, index }) => (
        <CardSegment isFirst={isStacked && index === 0} isLast={index === purchases.length - 1}>
          <PurchaseRow purchase={purchase} isStacked={isStacked} showsUnit={hasMixedUnits} />
        </CardSegment>
      )}
      ListHeaderComponent={
        <>
          <ProductOverview product={product} />
          {latestPurchase && (
            <SectionHeader
              title="Purchases"
              detail={hasMixedUnits ? undefined : `Price ${formatBasisLabel(latestPurchase.unit)}`}
            />
          )}
          {latestPurchase && !isStacked && <PurchaseTableHeader />}
        </>
      }
      ListFooterComponent={<QueryView query={purchasesQuery}>{() => null}</QueryView>}
      onEndReached={() => setLimit(Math.max(limit, purchases.length + PAGE_SIZE))}
      contentContainerStyle={SCREEN_CONTENT_STYLE}
    />
  );
}

export function ProductScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const productQuery = useProductDetail(id);
  const openMenu = useProductMenu();
  const product = productQuery.data;

  return (
    <Screen>
      <BackBar>
        {product && (
          <IconButton
            icon="ellipsis-horizontal"
            label="Product options"
            onPress={() => openMenu(product)}
          />
        )}
      </BackBar>
      <QueryView query={productQuery}>
        {(data) =>
          data ? (
            <ProductContent key={data.id} product={data} />
          ) : (
            <NotFoundState title="Product not found" />
          )
        }
      </QueryView>
    </Screen>
  );
}
