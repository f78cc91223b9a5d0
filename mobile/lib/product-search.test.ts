import fc from 'fast-check';

import { getSearchKey } from '@/lib/names';
import {
  findHighlightRange,
  findSameProduct,
  isSameProduct,
  searchProducts,
} from '@/lib/product-search';

const createCandidate = (name, purchaseCount = 0) => ({
  name,
  searchKey: getSearchKey(name),
  purchaseCount,
});
const searchNames = (names, query) =>
  searchProducts(
    names.map((name) => createCandidate(name)),
    query,
  ).map(({ name }) => name);

describe('searchProducts', () => {
  test('orders by match quality before purchase count', () => {
    const expected = ['Milk', 'Milks', 'Milk chocolate', 'Oat milk', 'Buttermilk', 'Mild cheddar'];
    const candidates = [...expected, 'Bread'].map(createCandidate).reverse();
    expect(searchProducts(candidates, 'milk').map(({ name }) => name)).toEqual(expected);
  });

  test('orders equal matches by purchase count', () => {
    const candidates = [createCandidate('Bread', 1), createCandidate('Broccoli', 9)];
    expect(searchProducts(candidates, 'br')).toEqual([candidates[1], candidates[0]]);
  });

  test('returns at most the limit', () => {
    expect(
      searchProducts(['Tea', 'Teabags', 'Teacakes'].map(createCandidate), 'te', 2),
    ).toHaveLength(2);
  });

  test.each([
    ['creme', 'Crème fraîche'],
    ['tomatoes', 'Tomato paste'],
    ['strawberry', 'Frozen strawberries'],
    ['oil olive', 'Olive oil'],
    ['mlik', 'Whole milk'],
    ['brocol', 'Broccoli'],
    ['otmat', 'Tomatoes'],
    ['bannana', 'Bananas'],
  ])('%j finds %j', (query, name) => {
    expect(searchNames([name, 'Rice'], query)).toEqual([name]);
  });

  test.each(['', ' ', 'mlk', 'mxlx'])('%j finds nothing', (query) => {
    expect(searchNames(['Milk'], query)).toEqual([]);
  });

  test('tolerates any one edit of a prefix', () => {
    const name = fc.stringMatching(/^[a-z]{6,12}$/);
    fc.assert(
      fc.property(name, fc.nat(3), (text, index) => {
        const [before, after] = [text.slice(0, index), text.slice(index + 2, 5)];
        const [first, second] = [text[index], text[index + 1]];
        for (const edit of [second, `q${second}`, `q${first}${second}`, second + first]) {
          expect(searchNames([text], before + edit + after)).toEqual([text]);
        }
      }),
    );
  });
});

describe('isSameProduct', () => {
  test.each([
    ['tomato', 'Tomatoes'],
    ['berry', 'Berries'],
    ['cookie', 'Cookies'],
    ['chilli', 'Chillies'],
    ['peach', 'Peaches'],
    ['quiche', 'Quiches'],
    ['bay leaf', 'Bay leaves'],
    ['olive', 'Olives'],
    ['pie', 'Pies'],
    ['Zwiebel', 'Zwiebeln'],
  ])('%j is %j, in both directions', (singular, plural) => {
    expect(isSameProduct(createCandidate(plural), singular)).toBe(true);
    expect(isSameProduct(createCandidate(singular), plural)).toBe(true);
  });

  test.each([
    ['tomato', 'Tomato paste'],
    ['pea', 'Pear'],
    ['beer', 'Beef'],
    ['past', 'Paste'],
  ])('%j is not %j', (query, name) => {
    expect(isSameProduct(createCandidate(name), query)).toBe(false);
  });
});

describe('findSameProduct', () => {
  const candidates = [createCandidate('Tomato paste', 9), createCandidate('Tomatoes')];

  test('finds the plural', () => {
    expect(findSameProduct(candidates, 'tomato')).toBe(candidates[1]);
  });

  test('ignores a prefix match', () => {
    expect(findSameProduct(candidates, 'toma')).toBeNull();
  });
});

describe('findHighlightRange', () => {
  test.each([
    ['Whole milk', 'MIL', 'mil'],
    ['Crème fraîche', 'fraic', 'fraîc'],
    ['Weißbrot', 'brot', 'brot'],
    ['🍎 Apples', 'app', 'App'],
    ['Whole milk', 'mlik', 'milk'],
    ['Tomato paste', 'tomatoes', 'Tomato'],
  ])('in %j, %j highlights %j', (name, query, expected) => {
    const { start, end } = findHighlightRange(name, query);
    expect(name.slice(start, end)).toBe(expected);
  });

  test('is null without a match', () => {
    expect(findHighlightRange('Milk', 'bread')).toBeNull();
  });
});
