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

/** Grams or millilitres per unit. */
export const UNIT_SIZES: Record<Unit, number> = {
  unit: 1,
  g: 1,
  kg: 1000,
  oz: 28.349523125,
  lb: 453.59237,
  ml: 1,
  l: 1000,
};

export function isSmallUnit(unit: Unit): boolean {
  return unit === 'g' || unit === 'ml';
}

/** The quantity for which a unit price is shown and typed: per 100 g, per 100 ml, otherwise per 1. */
export function getPriceBasis(unit: Unit): number {
  return isSmallUnit(unit) ? 100 : 1;
}
