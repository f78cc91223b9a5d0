import { formatTripOrigin, formatTrustLines } from '@/screens/trip/trip-labels';

const FORMAT = { locale: 'en-US', currencyCode: 'USD' };
const TRUST = { marginPct: 10, newItemCents: 310, recordsAdjustments: false };

const createItem = (estimatedCents, typedCents = null) => ({
  quantity: 1,
  packageQuantity: null,
  estimatedPrice: estimatedCents && { cents: estimatedCents, perQuantity: 1 },
  typedPrice: typedCents && { cents: typedCents, perQuantity: 1 },
});

test.each([
  ['a fully priced trip', [createItem(990)], TRUST, ['Likely $9.00 – $11.00 at the till']],
  [
    'a shopper who pays extras at the till',
    [createItem(990)],
    { ...TRUST, recordsAdjustments: true },
    ['Likely $9.00 – $11.00'],
  ],
  [
    'a trip with an unknown price',
    [createItem(990), createItem(null)],
    TRUST,
    ['Priced items likely $9.00 – $11.00', '1 without a price · new items lately averaged $3.10'],
  ],
  ['a trip with only typed prices', [createItem(990, 1000)], TRUST, []],
  [
    'a shopper without history',
    [createItem(990), createItem(null)],
    undefined,
    ['1 without a price'],
  ],
])('formats the trust lines of %s', (_case, items, trust, expectedLines) => {
  expect(formatTrustLines(items, trust, FORMAT)).toEqual(expectedLines);
});

const createSource = (kind, name) => ({ kind, name, refId: name, quantity: 1 });
const WEEKLY = createSource('list', 'Weekly shop');
const PANCAKES = createSource('recipe', 'Pancakes');

test.each([
  ['At the shop', [createSource('adhoc', null)]],
  ['Weekly shop', [WEEKLY, WEEKLY]],
  ['Pancakes', [PANCAKES]],
  ['Weekly shop + 1 recipe', [WEEKLY, PANCAKES]],
  ['2 lists', [WEEKLY, createSource('list', 'Party')]],
])('formats the origin %s', (expectedLabel, sources) => {
  expect(formatTripOrigin(sources.map((source) => ({ sources: [source] })))).toBe(expectedLabel);
});
