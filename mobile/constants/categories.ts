import type { Category } from '@/types/domain';

export const CATEGORY_LABELS: Record<Category, string> = {
  produce: 'Fruit & veg',
  bakery: 'Bakery',
  dairy: 'Dairy & eggs',
  meat: 'Meat & deli',
  fish: 'Fish',
  pantry: 'Cupboard',
  snacks: 'Snacks & sweets',
  drinks: 'Drinks',
  frozen: 'Frozen',
  household: 'Household',
  personalCare: 'Health & beauty',
  baby: 'Baby',
  pets: 'Pets',
  other: 'Other',
};
