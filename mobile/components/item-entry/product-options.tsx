import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { CategoryIcon } from '@/components/category-icon';
import { LineTotal } from '@/components/line-total';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { useMoneyFormat } from '@/contexts/settings-context';
import { useProducts } from '@/hooks/use-products';
import { getItemTotal } from '@/lib/estimate';
import { formatItemDetails } from '@/lib/item-details';
import { previewItem } from '@/lib/item-preview';
import { findHighlightRange, isSameProduct, searchProducts } from '@/lib/product-search';
import { formatQuantity } from '@/lib/quantity';
import { resolveAmount } from '@/lib/unit-rewrite';
import type { CatalogProduct } from '@/services/database/repositories/product-catalog';
import type { ItemInput, PricedProduct } from '@/types/domain';

type OptionProps = { entry: ItemInput; onSelect: (entry: ItemInput) => void };

const OPTION_LIMIT = 3;

function ProductOption({
  product,
  entry,
  onSelect,
}: OptionProps & { product: PricedProduct }): ReactElement {
  const format = useMoneyFormat();
  const { name } = product;
  const item = previewItem(entry, product);
  const { start, end } = findHighlightRange(name, entry.name) ?? { start: 0, end: 0 };
  return (
    <Row
      aria-label={`Add ${name}`}
      title={
        <>
          {name.slice(0, start)}
          <Text variant="strong" color="accent">
            {name.slice(start, end)}
          </Text>
          {name.slice(end)}
        </>
      }
      subtitle={formatItemDetails(item, format)}
      leading={<CategoryIcon category={product.category} size={32} />}
      trailing={<LineTotal cents={getItemTotal(item)} />}
      onPress={() => onSelect({ ...entry, name })}
    />
  );
}

function NewProductOption({ entry, onSelect }: OptionProps): ReactElement {
  const { locale } = useMoneyFormat();
  const { quantity, unit } = resolveAmount(entry, null);
  const title = `Add “${entry.name}” as a new product`;
  return (
    <Row
      aria-label={title}
      title={title}
      subtitle={formatQuantity(quantity, unit, locale)}
      leading={
        <View style={styles.newIcon}>
          <Icon name="add" color="textSecondary" />
        </View>
      }
      trailing={<LineTotal cents={null} />}
      onPress={() => onSelect(entry)}
    />
  );
}

/** Previews what `entry` would add, and at what price, for each product that it may mean. */
export function ProductOptions({
  catalog,
  ...optionProps
}: OptionProps & { catalog: CatalogProduct[] }): ReactElement {
  const { name } = optionProps.entry;
  const matches = searchProducts(catalog, name, OPTION_LIMIT);
  const products = useProducts(matches.map((match) => match.id)).data ?? [];
  const isKnownProduct = matches.some((match) => isSameProduct(match, name));
  return (
    <ScrollView keyboardShouldPersistTaps="always" style={styles.options}>
      <RowGroup>
        {products.map((product) => (
          <ProductOption key={product.id} product={product} {...optionProps} />
        ))}
        {!isKnownProduct && <NewProductOption {...optionProps} />}
      </RowGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  options: { flexGrow: 0 },
  newIcon: { width: 32, alignItems: 'center' },
});
