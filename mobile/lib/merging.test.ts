import fc from 'fast-check';

import { mergeTripItems } from '@/lib/merging';
import { addQuantities } from '@/lib/quantity';
import { smallQuantityArbitrary } from '@/test/arbitraries';

const createItem = (quantity, refId = 'weekly') => ({
  quantity,
  sources: [{ kind: 'list', refId, name: refId, quantity }],
  checked: false,
  isQuantityEdited: false,
});
const mergeItems = (items) => items.reduce((merged, item) => mergeTripItems(merged, item));

const itemsArbitrary = fc.array(
  fc
    .tuple(smallQuantityArbitrary, fc.constantFrom('a', 'b', 'c'))
    .map((args) => createItem(...args)),
  { minLength: 1 },
);

test('2, 3 and 6 from three sources give one row of 11', () => {
  const items = [createItem(2, 'a'), createItem(3, 'b'), createItem(6, 'c')];
  expect(mergeItems(items)).toMatchObject({
    quantity: 11,
    sources: items.flatMap((item) => item.sources),
  });
});

test('0.1 and 0.2 from one source give 0.3', () => {
  expect(mergeItems([createItem(0.1), createItem(0.2)])).toEqual(createItem(0.3));
});

test('adding more unchecks the row', () => {
  expect(mergeTripItems({ ...createItem(1), checked: true }, createItem(1)).checked).toBe(false);
});

test('the quantity does not depend on the order of merging', () => {
  fc.assert(
    fc.property(itemsArbitrary, (items) => {
      expect(mergeItems([...items].reverse()).quantity).toBe(mergeItems(items).quantity);
    }),
  );
});

test('the sources add up to the quantity', () => {
  fc.assert(
    fc.property(itemsArbitrary.map(mergeItems), ({ quantity, sources }) => {
      expect(sources.reduce((sum, source) => addQuantities(sum, source.quantity), 0)).toBe(
        quantity,
      );
    }),
  );
});
