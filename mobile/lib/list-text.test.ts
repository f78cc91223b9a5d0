import fc from 'fast-check';

import { formatListText } from '@/lib/list-text';
import { parseName } from '@/lib/names';
import { parsePastedItems } from '@/lib/pasted-items';
import { resolveAmount } from '@/lib/unit-rewrite';
import { localeArbitrary, quantityArbitrary } from '@/test/arbitraries';
import { UNITS } from '@/types/domain';

const SYNTAX_TOKENS =
  '7 up|eggs 12|salt, coarse|, chopped|2|500|1.234|1/2|½|x|×|kg|cups|of|cans|a|dozen|"|“|”|(|)|[x]|-|#|**|:|,|www.| | | '.split(
    '|',
  );

const nameArbitrary = fc
  .oneof(
    fc.string({ unit: fc.constantFrom(...SYNTAX_TOKENS), maxLength: 6 }),
    fc.string({ unit: 'binary', maxLength: 60, size: 'max' }),
    fc.string(),
  )
  .map(parseName)
  .filter((result) => result.ok)
  .map((result) => result.name);

const itemArbitrary = fc.record({
  name: nameArbitrary,
  quantity: quantityArbitrary,
  unit: fc.constantFrom(...UNITS),
});

test('writes one readable line per item and quotes only a name that needs it', () => {
  const items = [
    { name: 'Potatoes', quantity: 1.5, unit: 'kg' },
    { name: '7 up', quantity: 1, unit: 'unit' },
    { name: 'salt, coarse', quantity: 1000, unit: 'g' },
    { name: '4 oz steak', quantity: 2, unit: 'unit' },
  ];
  expect(formatListText({ name: 'Weekly shop', items }, { locale: 'de-DE' }).split('\n')).toEqual([
    '# Weekly shop',
    '- 1,5 kg Potatoes',
    '- 1 × 7 up',
    '- 1000 g salt, coarse',
    '- 2 × "4 oz steak"',
  ]);
});

test('a list pastes back unchanged between any two locales', () => {
  const listArbitrary = fc.record({
    name: nameArbitrary,
    items: fc.array(itemArbitrary, { minLength: 1 }),
  });
  fc.assert(
    fc.property(
      listArbitrary,
      localeArbitrary,
      localeArbitrary,
      (list, senderLocale, receiverLocale) => {
        const text = formatListText(list, { locale: senderLocale });
        const { lines, headings } = parsePastedItems(text, { locale: receiverLocale });
        const items = lines.map(
          ({ entry }) => entry && { name: entry.name, ...resolveAmount(entry, null) },
        );
        expect({ headings, items }).toEqual({ headings: [list.name], items: list.items });
      },
    ),
    { numRuns: 1000 },
  );
});
