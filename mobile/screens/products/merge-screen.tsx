import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { EmptyState } from '@/components/ui/empty-state';
import { IconIllustration } from '@/components/ui/illustration';
import { NotFoundState } from '@/components/ui/not-found-state';
import { PageTitle } from '@/components/ui/page-title';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { BackBar, goBack } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { useOpenOverlay } from '@/contexts/overlay-context';
import { usePriceBook, useProductDetail } from '@/hooks/use-products';
import type { PriceBookEntry } from '@/lib/price-book';
import { ProductBrowser } from '@/screens/products/product-browser';
import {
  MERGE_EFFECT_MESSAGE,
  useMergeProducts,
  type NamedProduct,
} from '@/screens/products/use-merge-products';

type Props = { product: NamedProduct; entries: PriceBookEntry[] };

function MergeContent({ product, entries }: Props): ReactElement {
  const openOverlay = useOpenOverlay();
  const mergeProducts = useMergeProducts();
  const candidates = useMemo(
    () => entries.filter((entry) => entry.id !== product.id),
    [entries, product.id],
  );

  function confirmMerge(duplicate: NamedProduct): void {
    openOverlay(
      <Dialog
        title="Which name stays?"
        message={MERGE_EFFECT_MESSAGE}
        actions={[
          { label: `Merge as “${product.name}”`, onPress: () => mergeProducts(duplicate, product) },
          {
            label: `Merge as “${duplicate.name}”`,
            onPress: () => mergeProducts(product, duplicate),
          },
        ]}
      />,
    );
  }

  if (candidates.length === 0) {
    return (
      <EmptyState
        illustration={<IconIllustration icon="git-merge-outline" />}
        title="Nothing to merge with"
        message="Your price book has no other product."
      >
        <Button label="Go back" onPress={goBack} />
      </EmptyState>
    );
  }
  return (
    <ProductBrowser
      entries={candidates}
      header={
        <Text color="textSecondary">{`Pick the product that is the same as “${product.name}”.`}</Text>
      }
      onSelect={confirmMerge}
    />
  );
}

export function MergeScreen(): ReactElement {
  const { productId = '' } = useLocalSearchParams<{ productId?: string }>();
  const productQuery = useProductDetail(productId);
  const priceBookQuery = usePriceBook();
  return (
    <Screen>
      <BackBar />
      <PageTitle eyebrow="Price book" title="Merge products" />
      <QueryView query={productQuery}>
        {(product) =>
          product ? (
            <QueryView query={priceBookQuery}>
              {(entries) => <MergeContent product={product} entries={entries} />}
            </QueryView>
          ) : (
            <NotFoundState title="Product not found" />
          )
        }
      </QueryView>
    </Screen>
  );
}
