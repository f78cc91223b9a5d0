import type { Unit } from '@/types/domain';

export type DemoProduct = {
  name: string;
  quantity: number;
  unit: Unit;
  /** The line total a year ago. */
  cents: number;
  /** The share of trips that include the product. */
  frequency: number;
};

const ROWS: [string, number, Unit, number, number][] = [
  ['Bananas', 1.2, 'kg', 180, 0.9],
  ['Spinach', 250, 'g', 215, 0.7],
  ['Avocados', 3, 'unit', 370, 0.6],
  ['Potatoes', 2, 'kg', 230, 0.5],
  ['Tomatoes', 0.5, 'kg', 219, 0.7],
  ['Onions', 1, 'kg', 149, 0.4],
  ['Apples', 1, 'kg', 289, 0.6],
  ['Sourdough bread', 1, 'unit', 399, 0.9],
  ['Milk', 2, 'l', 270, 1],
  ['Eggs', 12, 'unit', 329, 0.8],
  ['Butter', 250, 'g', 239, 0.4],
  ['Greek yogurt', 500, 'g', 279, 0.7],
  ['Cheddar', 400, 'g', 449, 0.4],
  ['Chicken thighs', 0.8, 'kg', 780, 0.7],
  ['Sausages', 6, 'unit', 499, 0.25],
  ['Salmon', 300, 'g', 749, 0.3],
  ['Flour', 1000, 'g', 125, 0.2],
  ['Spaghetti', 500, 'g', 139, 0.4],
  ['Olive oil', 1, 'unit', 749, 0.2],
  ['Coffee', 1, 'unit', 689, 0.35],
  ['Orange juice', 1, 'l', 289, 0.5],
  ['Dark chocolate', 2, 'unit', 398, 0.35],
  ['Frozen peas', 1, 'unit', 189, 0.25],
  ['Dish soap', 1, 'unit', 279, 0.15],
  ['Toilet paper', 1, 'unit', 649, 0.25],
  ['Laundry detergent', 1, 'unit', 869, 0.15],
];

export const DEMO_PRODUCTS: DemoProduct[] = ROWS.map(
  ([name, quantity, unit, cents, frequency]) => ({
    name,
    quantity,
    unit,
    cents,
    frequency,
  }),
);
