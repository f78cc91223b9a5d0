import sumBy from 'lodash/sumBy';

import { addQuantities, roundQuantity } from '@/lib/quantity';
import type { TripItem, TripItemSource } from '@/types/domain';

export type MergeableItem = Pick<TripItem, 'quantity' | 'sources' | 'checked' | 'isQuantityEdited'>;

/** The quantity that the lists, recipes and additions behind `item` asked for. */
export function sumSourceQuantities(item: Pick<TripItem, 'sources'>): number {
  return roundQuantity(sumBy(item.sources, 'quantity'));
}

/** Joins `sources`, summing the quantities of those with the same kind and `refId`. */
function mergeSources(sources: TripItemSource[]): TripItemSource[] {
  const sourcesByKey = new Map<string, TripItemSource>();
  for (const source of sources) {
    const key = `${source.kind} ${source.refId}`;
    const quantity = addQuantities(sourcesByKey.get(key)?.quantity ?? 0, source.quantity);
    sourcesByKey.set(key, { ...source, quantity });
  }
  return [...sourcesByKey.values()];
}

/** Adds `addition` to a row of the same product and unit. The row stays checked only if both were. */
export function mergeTripItems<T extends MergeableItem>(item: T, addition: MergeableItem): T {
  return {
    ...item,
    quantity: addQuantities(item.quantity, addition.quantity),
    sources: mergeSources([...item.sources, ...addition.sources]),
    checked: item.checked && addition.checked,
    isQuantityEdited: item.isQuantityEdited && addition.isQuantityEdited,
  };
}
