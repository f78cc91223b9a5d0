import { router } from 'expo-router';
import { memo, useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { IconIllustration } from '@/components/ui/illustration';
import { PageTitle } from '@/components/ui/page-title';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { BackBar } from '@/components/ui/screen-header';
import { usePriceBook } from '@/hooks/use-products';
import { PRICE_BOOK_ORDERS, type PriceBookEntry, type PriceBookOrder } from '@/lib/price-book';
import { ProductBrowser } from '@/screens/products/product-browser';

const ORDER_LABELS: Record<PriceBookOrder, string> = {
  name: 'A–Z',
  rise: 'Biggest rise',
  fall: 'Biggest fall',
};

const PriceBookContent = memo(function PriceBookContent({
  entries,
}: {
  entries: PriceBookEntry[];
}): ReactElement {
  const [order, setOrder] = useState<PriceBookOrder>('name');
  if (entries.length === 0) {
    return (
      <EmptyState
        illustration={<IconIllustration icon="pricetags-outline" />}
        title="No products yet"
        message="Everything you put on a list, a recipe or a trip appears here, with the price you pay for it."
      >
        <Button label="Go to Lists" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    );
  }
  return (
    <ProductBrowser
      entries={entries}
      order={order}
      header={
        <ChipGroup>
          {PRICE_BOOK_ORDERS.map((option) => (
            <Chip
              key={option}
              label={ORDER_LABELS[option]}
              isSelected={option === order}
              onPress={() => setOrder(option)}
            />
          ))}
        </ChipGroup>
      }
      onSelect={(entry) => router.push(`/products/${entry.id}`)}
    />
  );
});

export function PriceBookScreen(): ReactElement {
  const priceBookQuery = usePriceBook();
  return (
    <Screen>
      <BackBar />
      <PageTitle eyebrow="What you pay" title="Price book" />
      <QueryView query={priceBookQuery}>
        {(entries) => <PriceBookContent entries={entries} />}
      </QueryView>
    </Screen>
  );
}
