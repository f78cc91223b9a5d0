import { getPurchaseQuantity, type CostedItem } from '@/lib/estimate';
import { formatUnitPrice } from '@/lib/price';
import { formatQuantity } from '@/lib/quantity';
import { joinDetails } from '@/lib/text';
import type { Item, MoneyFormat } from '@/types/domain';

type DetailedItem = CostedItem & Pick<Item, 'unit' | 'estimatedPrice'>;

/** A row's caption: `1.2 kg · $1.60 / kg`, or `1,000 g (need 500 g) · $0.13 / 100 g · inferred`. */
export function formatItemDetails(item: DetailedItem, format: MoneyFormat): string {
  const purchaseQuantity = getPurchaseQuantity(item);
  const purchaseLabel = formatQuantity(purchaseQuantity, item.unit, format.locale);
  const price = item.typedPrice ?? item.estimatedPrice;
  return joinDetails(
    purchaseQuantity === item.quantity
      ? purchaseLabel
      : `${purchaseLabel} (need ${formatQuantity(item.quantity, item.unit, format.locale)})`,
    price ? formatUnitPrice(price, item.unit, format) : 'no price',
    !item.typedPrice && item.estimatedPrice?.isInferred && 'inferred',
  );
}
