import { formatPriceBasis } from '@/lib/price';
import type { Unit } from '@/types/domain';

/** Gives `each`, `per kg` or `per 100 g`, for a label with no amount before it. */
export function formatBasisLabel(unit: Unit): string {
  return formatPriceBasis(unit).replace('/', 'per');
}
