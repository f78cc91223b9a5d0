import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AmountRow } from '@/components/amount-row';
import { CategoryIcon } from '@/components/category-icon';
import { CardSegment } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { getTint } from '@/constants/theme';
import { useMoneyFormat } from '@/contexts/settings-context';
import { useColors } from '@/contexts/theme-context';
import { useProductCatalog, useProducts } from '@/hooks/use-products';
import { getItemTotal } from '@/lib/estimate';
import { formatItemDetails } from '@/lib/item-details';
import { previewItem } from '@/lib/item-preview';
import { findPricedAmount } from '@/lib/priced-amount';
import { findNamedProduct } from '@/lib/product-matching';
import { findHighlightRange, searchProducts } from '@/lib/product-search';
import { formatQuantity } from '@/lib/quantity';
import type { ItemInput, PricedProduct } from '@/types/domain';

type OptionProps = { entry: ItemInput; onSelect: (entry: ItemInput) => void };

const OPTION_LIMIT = 3;

/** Tints the option that the return key selects. */
function OptionBackground({
  isDefault,
  children,
}: {
  isDefault: boolean;
  children: ReactNode;
}): ReactElement {
  const colors = useColors();
  return <View style={isDefault && { backgroundColor: getTint(colors.accent) }}>{children}</View>;
}

function ReturnKeyIcon(): ReactElement {
  return <Icon name="return-down-back" size={18} />;
}

function ProductOption({
  product,
  label,
  isDefault,
  entry,
  onSelect,
}: OptionProps & { product: PricedProduct; label: string; isDefault: boolean }): ReactElement {
  const format = useMoneyFormat();
  const { name } = product;
  const item = previewItem(entry, product);
  const { start, end } = findHighlightRange(name, entry.name) ?? { start: 0, end: 0 };
  return (
    <OptionBackground isDefault={isDefault}>
      <AmountRow
        aria-label={label}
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
        cents={getItemTotal(item)}
        note={isDefault && <ReturnKeyIcon />}
        onPress={() => onSelect({ ...entry, name })}
      />
    </OptionBackground>
  );
}

function NewProductOption({ entry, onSelect }: OptionProps): ReactElement {
  const format = useMoneyFormat();
  const title = `Add “${entry.name}” as a new product`;
  return (
    <OptionBackground isDefault>
      <Row
        aria-label={title}
        title={title}
        subtitle={formatItemDetails(previewItem(entry, null), format)}
        leading={
          <View style={styles.icon}>
            <Icon name="add" color="textSecondary" />
          </View>
        }
        trailing={<ReturnKeyIcon />}
        onPress={() => onSelect(entry)}
      />
    </OptionBackground>
  );
}

/**
 * Previews what `entry` would add, and at what price, for each product that it may mean. It is
 * mounted only while text is typed, so that no other write reloads the catalog.
 */
export function ProductOptions({ entry, onSelect }: OptionProps): ReactElement | null {
  const { locale } = useMoneyFormat();
  const catalog = useProductCatalog().data;
  const matches = searchProducts(catalog ?? [], entry.name, OPTION_LIMIT);
  const products = useProducts(matches.map((match) => match.id)).data ?? [];
  const defaultProductId = findNamedProduct(matches, entry.name)?.id;
  if (!catalog) return null;

  const options = products.flatMap((product, index) => {
    const label = `Add ${product.name}`;
    const option = { product, entry, label, isDefault: product.id === defaultProductId };
    const amount = index === 0 && findPricedAmount(entry, product);
    if (!amount) return [option];
    const amountLabel = `${label}, ${formatQuantity(amount.quantity, amount.unit, locale)}`;
    return [
      option,
      { product, entry: { ...entry, ...amount }, label: amountLabel, isDefault: false },
    ];
  });

  return (
    <View style={styles.container}>
      <ScrollView keyboardShouldPersistTaps="always" style={styles.options}>
        {options.map((option, index) => (
          <CardSegment
            // By index, so that a keystroke updates the rows and does not remount them.
            key={index}
            isFirst={index === 0}
            isLast={defaultProductId !== undefined && index === options.length - 1}
          >
            <ProductOption {...option} onSelect={onSelect} />
          </CardSegment>
        ))}
      </ScrollView>
      {defaultProductId === undefined && (
        <CardSegment isFirst={options.length === 0} isLast>
          <NewProductOption entry={entry} onSelect={onSelect} />
        </CardSegment>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1 },
  options: { flexGrow: 0 },
  icon: { width: 32, alignItems: 'center' },
});
