import { formatCount, joinDetails } from '@/lib/text';
import type { Estimate } from '@/types/domain';

/** Gives `9 items · 2 without a price`. */
export function formatListCounts(itemCount: number, { unpricedCount }: Estimate): string {
  return joinDetails(
    formatCount(itemCount, 'item'),
    unpricedCount > 0 && `${unpricedCount} without a price`,
  );
}
