import fc from 'fast-check';
import sum from 'lodash/sum';

import { MAX_QUANTITY } from '@/constants/limits';
import { EMPTY_DRAFT, getBoughtItems } from '@/lib/closing-draft';
import { estimateItems } from '@/lib/estimate';
import { applyReview } from '@/lib/receipt/apply-review';
import { getPurchases } from '@/lib/receipt/purchases';
import { createLine, createLineProduct } from '@/lib/receipt/review-lines';
import { UNITS } from '@/types/domain';

const createItem = (name, quantity, unit = 'unit') => ({
  id: `${name} ${unit}`,
  productId: name,
  name,
  category: 'other',
  quantity,
  unit,
  packageQuantity: null,
  estimatedPrice: null,
  typedPrice: null,
  isBought: true,
});

function apply(items, lineFields) {
  const lines = lineFields.map(({ name, ...fields }, index) =>
    createLine({
      id: String(index),
      kind: 'item',
      printedName: name ?? '',
      product: name ? createLineProduct(name) : null,
      ...fields,
    }),
  );
  return applyReview(
    { ...EMPTY_DRAFT, items },
    {
      lines,
      purchases: getPurchases(lines, items, {}),
      receiptCents: 1,
      keptItemIds: [],
      usesCurrentPrices: true,
    },
  );
}

test('sums repeated lines into one item, priced per printed piece', () => {
  const line = { name: 'Eggs', totalCents: 360 };

  const draft = apply([createItem('Eggs', 24)], [line, line]);

  expect(draft.items).toMatchObject([
    { quantity: 24, typedPrice: { cents: 360, perQuantity: 12 } },
  ]);
});

test('gives a weight to the row in its unit', () => {
  const items = [createItem('Apples', 3), createItem('Apples', 1, 'kg')];

  const draft = apply(items, [
    { name: 'Apples', totalCents: 200, printedAmount: { quantity: 0.8, unit: 'kg' } },
  ]);

  expect(getBoughtItems(draft)).toMatchObject([{ id: 'Apples kg', quantity: 0.8 }]);
});

test('remembers neither an empty printed name nor one given to two products', () => {
  const draft = apply(
    [],
    [
      { name: 'Tea', printedName: '', totalCents: 100 },
      { name: 'Jam', printedName: 'GROCERY', totalCents: 100 },
      { name: 'Rice', printedName: 'GROCERY', totalCents: 100 },
      { name: 'Milk', printedName: 'MLK', totalCents: 100 },
    ],
  );

  expect(draft.printedNames).toEqual([{ key: 'mlk', answer: 'product', productName: 'Milk' }]);
});

test('items and adjustment always sum to the lines, with valid quantities', () => {
  const name = fc.constantFrom('Tea', 'Jam', 'Rice');
  const unit = fc.constantFrom(...UNITS);
  const quantity = fc.integer({ min: 1, max: MAX_QUANTITY * 1000 }).map((value) => value / 1000);
  const items = fc.uniqueArray(
    fc
      .tuple(name, fc.oneof(quantity, fc.integer({ min: 1, max: 24 })), unit)
      .map((fields) => createItem(...fields)),
    { selector: (item) => item.id },
  );
  const lines = fc.array(
    fc.record({
      name: fc.option(name),
      totalCents: fc.nat(100_000),
      printedAmount: fc.oneof(
        fc.record({ quantity, unit }),
        fc.record({ quantity: fc.integer({ min: 1, max: 6 }), unit: fc.constant('unit') }),
      ),
    }),
  );
  fc.assert(
    fc.property(items, lines, (tripItems, lineFields) => {
      const draft = apply(tripItems, lineFields);
      const boughtItems = getBoughtItems(draft);

      expect(estimateItems(boughtItems).cents + draft.adjustmentCents).toBe(
        sum(lineFields.map((line) => line.totalCents)),
      );
      expect(
        boughtItems.filter((item) => !(item.quantity >= 0.001 && item.quantity <= MAX_QUANTITY)),
      ).toEqual([]);
    }),
  );
});

test('sums the rows of a product that a closed trip holds twice, with their estimates', () => {
  const createRow = (id, cents) => ({
    ...createItem('Rice', 500, 'g'),
    id,
    estimatedPrice: { cents, perQuantity: 500, isInferred: false },
  });
  const line = { name: 'Rice', totalCents: 160 };

  const draft = apply([createRow('first', 100), createRow('second', 200)], [line, line]);

  expect(getBoughtItems(draft)).toMatchObject([
    {
      quantity: 1000,
      estimatedPrice: { cents: 300, perQuantity: 1000 },
      typedPrice: { cents: 160, perQuantity: 500 },
    },
  ]);
});
