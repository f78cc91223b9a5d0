import { getPurchaseQuantity } from '@/lib/estimate';
import { mergeTripItems } from '@/lib/merging';
import { getLineTotal } from '@/lib/price';
import { addQuantities } from '@/lib/quantity';
import { RuleError } from '@/lib/rule-error';
import type { Transaction } from '@/services/database/database';
import { deleteRows } from '@/services/database/delete-rows';
import { getOpenTrip } from '@/services/database/repositories/open-trip';
import { recomputeCurrentPrices } from '@/services/database/repositories/prices';
import { getProducts } from '@/services/database/repositories/products';
import { saveOpenTripItems } from '@/services/database/repositories/trip-item-rows';
import { UNITS, type Price, type TripItem } from '@/types/domain';

/** The product `sourceId` is deleted; `targetId` receives its records. */
export type ProductMerge = { sourceId: string; targetId: string };

type Collision = {
  sourceRowId: string;
  targetRowId: string;
  sourceQuantity: number;
  targetQuantity: number;
};

const PARENT_COLUMNS = { list_items: 'list_id', recipe_ingredients: 'recipe_id' };

const REFERENCING_TABLES = [
  'list_items',
  'recipe_ingredients',
  'trip_items',
  'price_observations',
  'receipt_names',
];

/** Sums each source row of `table` into the target row with the same parent and unit, if any. */
async function sumCollidingRows(
  transaction: Transaction,
  table: keyof typeof PARENT_COLUMNS,
  { sourceId, targetId }: ProductMerge,
): Promise<void> {
  const collisions = await transaction.getAll<Collision>(
    `SELECT source.id AS sourceRowId, target.id AS targetRowId,
            source.quantity AS sourceQuantity, target.quantity AS targetQuantity
     FROM ${table} AS source JOIN ${table} AS target USING (${PARENT_COLUMNS[table]}, unit)
     WHERE source.product_id = ? AND target.product_id = ?`,
    [sourceId, targetId],
  );
  const sums = collisions.map((collision) => [
    collision.targetRowId,
    addQuantities(collision.sourceQuantity, collision.targetQuantity),
  ]);
  await transaction.run(
    `UPDATE ${table} SET quantity = entry.value ->> 1
     FROM json_each(?) AS entry WHERE ${table}.id = entry.value ->> 0`,
    [JSON.stringify(sums)],
  );
  await deleteRows(
    transaction,
    table,
    collisions.map((collision) => collision.sourceRowId),
  );
}

/** A summed ingredient is at home only if both rows were, so that none drops off a trip. */
async function mergeAtHomeFlags(
  transaction: Transaction,
  { sourceId, targetId }: ProductMerge,
): Promise<void> {
  await transaction.run(
    `UPDATE recipe_ingredients SET at_home = 0
     WHERE product_id = ? AND (recipe_id, unit) IN (
       SELECT recipe_id, unit FROM recipe_ingredients WHERE product_id = ? AND at_home = 0)`,
    [targetId, sourceId],
  );
}

/** Two typed prices become their combined total per their combined quantity. */
function mergeTypedPrices(first: TripItem, second: TripItem): Price | null {
  if (!first.typedPrice || !second.typedPrice) return first.typedPrice ?? second.typedPrice;
  const firstQuantity = getPurchaseQuantity(first);
  const secondQuantity = getPurchaseQuantity(second);
  return {
    cents:
      getLineTotal(first.typedPrice, firstQuantity) +
      getLineTotal(second.typedPrice, secondQuantity),
    perQuantity: addQuantities(firstQuantity, secondQuantity),
  };
}

async function sumCollidingOpenTripItems(
  transaction: Transaction,
  { sourceId, targetId }: ProductMerge,
): Promise<void> {
  const trip = await getOpenTrip(transaction);
  if (!trip) return;
  const collisions = trip.items
    .filter((item) => item.productId === sourceId)
    .flatMap((source) => {
      const target = trip.items.find(
        (item) => item.productId === targetId && item.unit === source.unit,
      );
      return target ? { source, target } : [];
    });
  const mergedItems = collisions.map(({ source, target }) => ({
    ...mergeTripItems(target, source),
    typedPrice: mergeTypedPrices(target, source),
  }));
  await saveOpenTripItems(transaction, trip.id, mergedItems);
  await deleteRows(
    transaction,
    'trip_items',
    collisions.map(({ source }) => source.id),
  );
}

/**
 * The target keeps its name, aisle, default unit and pack sizes, and stays archived only if both
 * were. Rows of closed trips are reassigned and never summed, so their figures do not change.
 */
export async function mergeProducts(transaction: Transaction, merge: ProductMerge): Promise<void> {
  const { sourceId, targetId } = merge;
  if (sourceId === targetId) throw new Error(`sourceId and targetId are both ${sourceId}`);
  const products = await getProducts(transaction, [sourceId, targetId]);
  if (products.length < 2) throw new RuleError('One of these products no longer exists');

  await mergeAtHomeFlags(transaction, merge);
  await sumCollidingRows(transaction, 'recipe_ingredients', merge);
  await sumCollidingRows(transaction, 'list_items', merge);
  await sumCollidingOpenTripItems(transaction, merge);
  for (const table of REFERENCING_TABLES) {
    await transaction.run(`UPDATE ${table} SET product_id = ? WHERE product_id = ?`, [
      targetId,
      sourceId,
    ]);
  }
  await transaction.run(
    'UPDATE OR IGNORE product_packages SET product_id = ? WHERE product_id = ?',
    [targetId, sourceId],
  );
  await transaction.run(
    'UPDATE products SET is_archived = (SELECT min(is_archived) FROM products WHERE id IN (?, ?)) WHERE id = ?',
    [sourceId, targetId, targetId],
  );
  await transaction.run('DELETE FROM products WHERE id = ?', [sourceId]);
  await recomputeCurrentPrices(
    transaction,
    UNITS.map((unit) => ({ productId: targetId, unit })),
  );
}
