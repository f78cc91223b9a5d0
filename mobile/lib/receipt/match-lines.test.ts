import { matchReceiptLines } from '@/lib/receipt/match-lines';
import { getPrintedNameKey } from '@/lib/receipt/name-words';

const createProducts = (names: string[]) => names.map((name) => ({ id: name, name }));

const matchLines = (lines: string[], trip: string[], others: string[] = [], stored = {}) =>
  matchReceiptLines(lines, {
    tripProducts: createProducts(trip),
    otherProducts: createProducts(others),
    productIdsByPrintedKey: new Map(
      Object.entries<string>(stored).map(([name, id]) => [getPrintedNameKey(name), id]),
    ),
  });

const TRIP =
  `Milk, Chocolate milk, Eggs, Chicken breast, Green onions, Strawberries, Apples, Butter,
  Peanut butter, Küchentücher, Käse, Milch, Corn flakes, Tomatoes, Crème fraîche, Greek yogurt, Ham,
  Pears, Rice, Toilet paper, Cheddar, Bread, Äpfel, Watermelon`.split(/,\s+/);

it.each([
  ['STRAWBERR', 'Strawberries'],
  ['STRWBRY 1LB', 'Strawberries'],
  ['BNLS CHKN BRST', 'Chicken breast'],
  ['Hillside 2% Milk 4L', 'Milk'],
  ['Milk Choc 1%', 'Chocolate milk'],
  ['Onions Green', 'Green onions'],
  ['KUECHENTUECHER', 'Küchentücher'],
  ['BIO VOLLMILCH', 'Milch'],
  ['APFEL BOSKOOP', 'Äpfel'],
  ['0412345678 LG EGG 12CT', 'Eggs'],
  ['CORNFLAKES', 'Corn flakes'],
  ['WATER MELON', 'Watermelon'],
  ['T0MATO ROMA', 'Tomatoes'],
  ['CREME FRAICH', 'Crème fraîche'],
  ['GRK YGRT PLN', 'Greek yogurt'],
  ['PNT BUTTR', 'Peanut butter'],
  ['CHEDDAR CHEESE', 'Cheddar'],
  ['WHT BRD', 'Bread'],
])('matches %s to %s', (line, expected) => {
  expect(matchLines([line], TRIP)[0]?.productId).toBe(expected);
});

it.each([
  'APPLE JUICE',
  'TOMATO SOUP',
  'SHAMPOO',
  'PEAS',
  'MILCHREIS',
  'PAPER TOWELS',
  'PINEAPPLE',
  'HAM EGG',
  'OAT MILK',
  'BUTTERNUT',
  'LICORICE',
  'BUTTERMILK',
  '',
])('leaves %j unmatched', (line) => {
  expect(matchLines([line], TRIP)).toEqual([null]);
});

it('leaves a line that fits two trip items unmatched', () => {
  expect(matchLines(['CHICKEN'], ['Chicken breast', 'Chicken thighs'])).toEqual([null]);
});

it('prefers a stored name to a fuzzy match', () => {
  expect(matchLines(['Milk  2%'], TRIP, [], { 'MILK 2%': 'Chocolate milk' })).toEqual([
    { productId: 'Chocolate milk', isOnTrip: true, source: 'stored' },
  ]);
});

it('ignores a stored name whose product is gone', () => {
  expect(matchLines(['MILK'], TRIP, [], { MILK: 'deleted' })[0]?.productId).toBe('Milk');
});

it('prefers a trip item to another product that fits as well', () => {
  expect(matchLines(['ORG WHL MILK'], ['Whole milk'], ['Organic milk'])[0]?.productId).toBe(
    'Whole milk',
  );
});

it('leaves a line unmatched that fits another product better than the trip item', () => {
  expect(matchLines(['SWEET POTATO'], ['Potatoes'], ['Sweet potatoes'])).toEqual([null]);
});

it('matches a product that is not on the trip', () => {
  expect(matchLines(['APPLE JCE'], TRIP, ['Apple juice'])).toEqual([
    { productId: 'Apple juice', isOnTrip: false, source: 'fuzzy' },
  ]);
});

it('matches repeated lines to one item', () => {
  const matches = matchLines(['EGGS LARGE', 'EGGS LARGE'], TRIP);
  expect(matches.map((match) => match?.productId)).toEqual(['Eggs', 'Eggs']);
});

it('gives one key to OCR variants of a name', () => {
  expect(getPrintedNameKey('T0MATO  PU REE 0123456')).toBe(getPrintedNameKey('Tomato purée'));
});

it('gives different keys to different sizes', () => {
  expect(getPrintedNameKey('MILK 1L')).not.toBe(getPrintedNameKey('MILK 2L'));
});
