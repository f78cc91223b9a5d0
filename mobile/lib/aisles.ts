import groupBy from 'lodash/groupBy';

import type { Category } from '@/types/domain';

export type GroupEdges = { isFirst: boolean; isLast: boolean };

export type AisleEntry<T> =
  | { kind: 'header'; key: string; category: Category; items: T[] }
  | ({ kind: 'item'; key: string; item: T } & GroupEdges);

export function getGroupEdges(index: number, count: number): GroupEdges {
  return { isFirst: index === 0, isLast: index === count - 1 };
}

/** Flattens `items` for a virtualised list: each aisle's header, then its items in their order. */
export function groupByAisle<T extends { id: string; category: Category }>(
  items: T[],
  aisleOrder: Category[],
): AisleEntry<T>[] {
  const itemsByCategory = groupBy(items, (item) => item.category);
  return aisleOrder.flatMap((category): AisleEntry<T>[] => {
    const aisleItems = itemsByCategory[category];
    if (!aisleItems) return [];
    return [
      { kind: 'header', key: category, category, items: aisleItems },
      ...aisleItems.map((item, index) => ({
        kind: 'item' as const,
        key: item.id,
        item,
        ...getGroupEdges(index, aisleItems.length),
      })),
    ];
  });
}
