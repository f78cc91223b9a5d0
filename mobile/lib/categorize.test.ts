import { CATEGORY_KEYWORDS } from '@/constants/category-keywords';
import { categorizeProduct } from '@/lib/categorize';

const NAMES_BY_CATEGORY = {
  produce: ['Tomatoes', 'ÄPFEL', 'red peppers', 'gooseberries', 'pommes de terre', 'baby spinach'],
  bakery: ['hot dog buns', 'banana bread', 'Vollkornbrot', 'pain au chocolat'],
  dairy: ['2% milk', 'Crème fraîche', 'chocolate milk', 'Œufs', 'yogurt, strawberry'],
  meat: ['chicken breasts', 'hot dogs', 'ground beef', 'Hackfleisch'],
  fish: ['salmon fillets', 'tuna steaks'],
  pantry: ['peanut butter', 'black pepper', 'chicken stock', 'tinned peaches', 'tuna in water'],
  snacks: ['milk chocolate', 'salt and vinegar crisps', 'chocolate chip cookies'],
  drinks: ['orange juice', 'Orangensaft', 'jus d’orange', 'zumo de naranja', 'tea bags'],
  frozen: ['frozen peas', 'peas (frozen)', 'vanilla ice cream', 'fish fingers'],
  household: ['toilet roll', 'paper towels', 'washing-up liquid', 'AA batteries'],
  personalCare: ['shaving cream', 'vitamin B12', 'Zahnpasta'],
  baby: ['nappies size 4', 'baby wipes'],
  pets: ['dog food', 'dog biscuits', 'cat food with salmon', 'Katzenfutter'],
  other: ['', 'birthday card', 'constructor', '🙂'],
};

describe.each(Object.entries(NAMES_BY_CATEGORY))('%s', (category, names) => {
  test.each(names)('holds %j', (name) => {
    expect(categorizeProduct(name)).toBe(category);
  });
});

test('no keyword is shadowed by another category', () => {
  const shadowedKeywords = Object.entries(CATEGORY_KEYWORDS).flatMap(([category, keywords]) =>
    keywords.split(/,\s+/).filter((keyword) => categorizeProduct(keyword) !== category),
  );
  expect(shadowedKeywords).toEqual([]);
});
