import { getPaidItemLabels } from '@/screens/trip-detail/paid-item-labels';

const FORMAT = { locale: 'en-US', currencyCode: 'USD' };
const ESTIMATED_PRICE = { cents: 200, perQuantity: 1, isInferred: false };

const getLabels = (estimatedPrice, cents, source) =>
  getPaidItemLabels(
    {
      quantity: 2,
      unit: 'unit',
      estimatedPrice,
      paidPrice: source ? { cents, perQuantity: 1, source } : null,
    },
    FORMAT,
  );

test.each([
  [220, 'typed', { cents: 440, note: '↑ est. $4.00', noteColor: 'warning' }],
  [180, 'typed', { cents: 360, note: '↓ est. $4.00', noteColor: 'success' }],
  [200, 'typed', { cents: 400, note: 'as estimated' }],
  [200, 'confirmed', { cents: 400, note: 'confirmed' }],
])('compares %d cents, %s, with the estimate', (cents, source, expected) => {
  expect(getLabels(ESTIMATED_PRICE, cents, source)).toMatchObject(expected);
});

test('shows the estimate, marked as one, where no price was learned', () => {
  expect(getLabels(ESTIMATED_PRICE)).toMatchObject({ cents: 400, note: 'estimate' });
});

test('marks an inferred price', () => {
  expect(getLabels(null, 150, 'inferred').details).toBe('2 · $1.50 each · inferred');
});

test('has no amount for an item without any price', () => {
  expect(getLabels(null)).toMatchObject({ details: '2 · no price', cents: null, note: null });
});
