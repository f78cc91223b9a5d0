import type { Unit } from '@/types/domain';

export const UNIT_LABELS: Record<Unit, string> = {
  unit: 'each',
  kg: 'kg',
  g: 'g',
  l: 'L',
  ml: 'ml',
  lb: 'lb',
  oz: 'oz',
};

export const UNIT_NAMES: Record<Unit, string> = {
  unit: 'Each',
  kg: 'Kilograms',
  g: 'Grams',
  l: 'Litres',
  ml: 'Millilitres',
  lb: 'Pounds',
  oz: 'Ounces',
};

/** The quantity for which a unit price is shown and typed: per 100 g, per 100 ml, otherwise per 1. */
export function getPriceBasis(unit: Unit): number {
  return unit === 'g' || unit === 'ml' ? 100 : 1;
}
