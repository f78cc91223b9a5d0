import type { Item } from '@/types/domain';

/** The columns of an `ItemRow`, for a table aliased `item` and followed by `ITEM_JOINS`. */
export const ITEM_COLUMNS = `
  item.id, item.product_id AS productId, product.name, product.category, item.quantity, item.unit,
  item.position, package.quantity AS packageQuantity, price.cents AS priceCents,
  price.per_quantity AS pricePerQuantity, price.is_inferred AS isPriceInferred`;

export const ITEM_JOINS = `
  JOIN products AS product ON product.id = item.product_id
  LEFT JOIN product_packages AS package
    ON package.product_id = item.product_id AND package.unit = item.unit
  LEFT JOIN current_prices AS price
    ON price.product_id = item.product_id AND price.unit = item.unit`;

export type ItemRow = Omit<Item, 'estimatedPrice'> & {
  priceCents: number | null;
  pricePerQuantity: number | null;
  isPriceInferred: number | null;
};

export function toItem(row: ItemRow): Item {
  const { priceCents: cents, pricePerQuantity: perQuantity } = row;
  return {
    id: row.id,
    productId: row.productId,
    name: row.name,
    category: row.category,
    quantity: row.quantity,
    unit: row.unit,
    position: row.position,
    packageQuantity: row.packageQuantity,
    estimatedPrice:
      cents === null || perQuantity === null
        ? null
        : { cents, perQuantity, isInferred: row.isPriceInferred === 1 },
  };
}

export function getNextPosition(items: { position: number }[]): number {
  return items.reduce((maximum, item) => Math.max(maximum, item.position + 1), 0);
}
