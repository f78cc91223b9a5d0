import { resolveAmount } from '@/lib/unit-rewrite';
import type { Item, ItemInput, PricedProduct } from '@/types/domain';

export type ItemPreview = Pick<Item, 'quantity' | 'unit' | 'packageQuantity' | 'estimatedPrice'>;

/** The row that adding `entry` would give. A null `product` is a new one. */
export function previewItem(entry: ItemInput, product: PricedProduct | null): ItemPreview {
  const amount = resolveAmount(entry, product);
  return {
    ...amount,
    packageQuantity: product?.packageQuantities[amount.unit] ?? null,
    estimatedPrice: product?.prices[amount.unit] ?? null,
  };
}
