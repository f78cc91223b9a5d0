import fc from 'fast-check';

import { MAX_PASTE_ITEM_COUNT, MAX_PASTE_LENGTH, parsePastedItems } from '@/lib/pasted-items';

const parseText = (text) => parsePastedItems(text, { locale: 'en-GB' });
const parseNames = (text) => parseText(text).lines.map((line) => line.entry?.name);

test.each([
  'milk\neggs\nbread',
  '\ufeffmilk\r\n\r\neggs\rbread\r\n',
  'milk, eggs, bread',
  'milk;eggs;bread;',
  'milk, eggs, and bread.',
  'Can you get milk, eggs and bread please?',
  'Hi! Can you get milk, eggs, bread? Thanks',
  '🥛 milk\n🥚 eggs\n🍞 bread',
  '- Dairy:\n  - milk\n  - eggs\n- bread',
  'milk, eggs\nbread',
  '- milk\n* eggs\n\t•\tbread\n-',
  '1. milk\n2) eggs\n(3) bread',
  '- [ ] milk\n☐ eggs\n[] bread',
  'Shopping list\n---\nDairy:\nmilk\neggs\n## Bakery\nbread',
  'Dairy: milk, eggs\n**Bakery**\nbread',
])('reads three items from %j', (text) => {
  expect(parseNames(text)).toEqual(['milk', 'eggs', 'bread']);
});

test.each([
  ['salt, coarse', ['salt, coarse']],
  ['- milk, lactose-free', ['milk, lactose-free']],
  ['peppers (red, green), rice', ['peppers (red, green)', 'rice']],
  ['milk, salt and vinegar crisps', ['milk', 'salt and vinegar crisps']],
  ['milk, 2', ['milk']],
  ['milk: 2, eggs: 6', ['milk', 'eggs']],
  ['flour: 2 kg, eggs: 6', ['flour', 'eggs']],
  ['rice, chopped tomatoes', ['rice', 'chopped tomatoes']],
])('reads %j as %j', (text, expected) => {
  expect(parseNames(text)).toEqual(expected);
});

test('tells decimal separators from commas and numbering', () => {
  expect(parseText('1,5 l juice, 2 eggs\n1.5 kg rice').lines.map((line) => line.entry)).toEqual([
    { name: 'juice', quantity: 1.5, unit: 'l' },
    { name: 'eggs', quantity: 2, unit: null },
    { name: 'rice', quantity: 1.5, unit: 'kg' },
  ]);
});

test('flags the unsupported measures of a recipe and keeps their text', () => {
  const recipe = 'Ingredients\n2 onions, finely chopped\n2 tbsp oil, for frying\n½ kg beef';
  expect(parseText(recipe)).toMatchObject({
    headings: ['Ingredients'],
    lines: [
      { status: 'ready', entry: { name: 'onions', quantity: 2 }, text: '2 onions, finely chopped' },
      {
        status: 'flagged',
        text: '2 tbsp oil, for frying',
        reason: expect.stringContaining('tbsp'),
      },
      { status: 'ready', entry: { name: 'beef', quantity: 0.5, unit: 'kg' } },
    ],
  });
});

test('reports ticked checkboxes', () => {
  const { lines } = parseText('- [x] milk\n- [ ] eggs\n✅ bread');
  expect(lines.map((line) => line.isChecked)).toEqual([true, false, true]);
});

test.each([
  ['Saturday\n- milk\n- eggs', 'title'],
  ['https://example.com/soup\nmilk', 'link'],
])('flags the first line of %j as a %s', (text, reason) => {
  expect(parseText(text).lines[0]).toMatchObject({
    status: 'flagged',
    reason: expect.stringContaining(reason),
  });
});

test.each([
  [' \n', 'no items'],
  ['a'.repeat(MAX_PASTE_LENGTH + 1), '50,000 characters'],
  ['milk\n'.repeat(MAX_PASTE_ITEM_COUNT + 1), '500 items'],
])('refuses empty or oversized text (%#)', (text, reason) => {
  expect(parseText(text)).toEqual({ ok: false, reason: expect.stringContaining(reason) });
});

test('keeps every word, in a line or a heading', () => {
  const token = fc.constantFrom(...'milk|milk|0|2|cups| |\n|,|:|- |# |(|)|"|[x]'.split('|'));
  const countWords = (text) => text.split('milk').length - 1;
  fc.assert(
    fc.property(fc.string({ unit: token, maxLength: 30, size: 'max' }), (text) => {
      const { lines, headings } = parseText(`rice\n${text}`);
      const keptText = [...headings, ...lines.map((line) => line.text)].join(' ');
      expect(countWords(keptText)).toBe(countWords(text));
    }),
  );
});
