import { proposeAmount } from '@/lib/receipt/purchase-amount';

const count = (quantity) => ({ quantity, unit: 'unit' });
const measure = (quantity, unit) => ({ quantity, unit });
const price = (cents, perQuantity) => ({ cents, perQuantity, isInferred: false });

function propose({ prices = {}, packageQuantities = {}, ...evidence }) {
  return proposeAmount({
    printedName: 'ITEM',
    printedAmount: count(1),
    totalCents: 360,
    listedAmount: null,
    isRemembered: false,
    isRecipeAmount: false,
    product: { prices, packageQuantities },
    ...evidence,
  });
}

test.each([
  [
    "a weight in the row's unit",
    { printedAmount: measure(0.792, 'kg'), listedAmount: measure(1, 'kg') },
    measure(0.792, 'kg'),
  ],
  [
    "a weight in the product's priced unit",
    { printedAmount: measure(0.2, 'kg'), prices: { g: price(100, 100) } },
    measure(200, 'g'),
  ],
  [
    'a weight answered before',
    {
      printedAmount: measure(1.1, 'kg'),
      listedAmount: count(3),
      isRemembered: true,
      prices: { kg: price(150, 1) },
    },
    measure(1.1, 'kg'),
  ],
  [
    'a count kept before',
    {
      printedAmount: measure(1.1, 'kg'),
      listedAmount: count(3),
      isRemembered: true,
      prices: { unit: price(150, 3) },
    },
    count(3),
  ],
  [
    'more pieces than listed',
    { printedAmount: count(3), listedAmount: count(2), prices: { unit: price(180, 1) } },
    count(3),
  ],
  [
    'a carton at the known price of 12',
    { listedAmount: count(12), prices: { unit: price(350, 12) } },
    count(12),
  ],
  [
    'a carton of 12 for a row of 6',
    { listedAmount: count(6), isRemembered: true, prices: { unit: price(350, 12) } },
    count(12),
  ],
  [
    'two known cartons off the list',
    {
      printedAmount: count(2),
      totalCents: 720,
      isRemembered: true,
      prices: { unit: price(350, 12) },
    },
    count(24),
  ],
  [
    'one of two listed, at the known price',
    { listedAmount: count(2), prices: { unit: price(350, 1) } },
    count(1),
  ],
  ['a pack for a measured row', { listedAmount: measure(250, 'g') }, measure(250, 'g')],
  [
    "a recipe's measure that was priced by the piece before",
    {
      listedAmount: measure(200, 'g'),
      isRecipeAmount: true,
      isRemembered: true,
      prices: { unit: price(350, 1) },
    },
    count(1),
  ],
  ['a new product', { printedAmount: count(2) }, count(2)],
])('settles %s', (_name, evidence, expectedAmount) => {
  expect(propose(evidence)).toEqual({ amount: expectedAmount, options: [] });
});

test.each([
  ['one carton for 12 eggs', { listedAmount: count(12) }, [count(12), count(1)]],
  [
    'one carton for 12 eggs priced by the carton',
    { listedAmount: count(12), prices: { unit: price(360, 1) } },
    [count(12), count(1)],
  ],
  [
    'two pieces for three listed',
    { printedAmount: count(2), listedAmount: count(3) },
    [count(2), count(3)],
  ],
  [
    'a weight for a counted row',
    { printedAmount: measure(1.035, 'kg'), listedAmount: count(3) },
    [count(3), measure(1.035, 'kg')],
  ],
  [
    'pounds for a row in kg',
    { printedAmount: measure(2.21, 'lb'), listedAmount: measure(2, 'kg') },
    [measure(1.002, 'kg'), measure(2.21, 'lb')],
  ],
  [
    'new tins of a product priced by weight',
    { printedAmount: count(2), prices: { kg: price(180, 0.5) } },
    [count(2), measure(1, 'kg')],
  ],
  [
    "a pack of unknown size for a recipe's measure",
    { listedAmount: measure(200, 'g'), isRecipeAmount: true },
    [count(1), measure(200, 'g')],
  ],
  [
    'a printed size beyond the row',
    { printedName: 'FLOUR 1KG', listedAmount: measure(200, 'g') },
    [measure(1000, 'g'), measure(200, 'g')],
  ],
])('asks about %s, with the first option chosen', (_name, evidence, expectedOptions) => {
  expect(propose(evidence)).toEqual({ amount: expectedOptions[0], options: expectedOptions });
});
