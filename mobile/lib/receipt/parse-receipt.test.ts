import { parseReceipt } from '@/lib/receipt/parse-receipt';

const parse = (text: string, currencyCode = 'USD') =>
  parseReceipt(text, { locale: 'en-US', currencyCode });

const listItems = (text: string, currencyCode?: string) =>
  parse(text, currencyCode).items.map(
    ({ name, quantity, unit, totalCents }) => `${name}: ${quantity} ${unit} ${totalCents}`,
  );

describe('quantities', () => {
  it.each([
    ['TEA  5.00\n2 for 5.00', 'TEA: 2 unit 500'],
    ['TEA  2.50\n2 for 5.00', 'TEA: 1 unit 250'],
    ['TEA 2 x 2.50', 'TEA: 2 unit 500'],
    ['2x TEA  5.00', 'TEA: 2 unit 500'],
    ['TEA  2.50\n2 @ 2.50  5.00', 'TEA: 2 unit 500'],
    ['2 TEA 2.50 5.00', 'TEA: 2 unit 500'],
    ['TEA x2 - $5.00', 'TEA: 2 unit 500'],
    ['0.62kg LEEKS  1.24', 'LEEKS: 0.62 kg 124'],
    ['LEEKS 0.845 2.80 2.35', 'LEEKS: 0.845 kg 235'],
    ['TEA\n2 x $2.50\nItem price: $5.00', 'TEA: 2 unit 500'],
    ['6 EGGS  2.10', '6 EGGS: 1 unit 210'],
    ['COLA 6x0,33  4,99', 'COLA 6x0,33: 1 unit 499'],
    ['HAM\n250 g x 1.80/100g  4.50', 'HAM: 250 g 450'],
    ['HAM\n18.00/kg x 0.250 kg  4.50', 'HAM: 0.25 kg 450'],
    ['0.250 kg @ 18.00/kg\nHAM  4.50', 'HAM: 0.25 kg 450'],
  ])('reads %j', (text, expected) => {
    expect(listItems(text)).toEqual([expected]);
  });

  it('tells a default quantity from a printed one', () => {
    const { items } = parse('EGGS  3.00\n1 x TEA  2.50');
    expect(items.map((item) => item.isQuantityPrinted)).toEqual([false, true]);
  });
});

describe('discounts', () => {
  it.each([
    ['a "you saved" line', 'YOU SAVED 1.00', 400],
    ['a loyalty price', 'Member price 3.25', 325],
    ['an amount in parentheses', 'Promo  (1.00)', 300],
    ['an unsigned discount', 'DISCOUNT 1.00', 300],
  ])('reads %s', (_title, line, expectedCents) => {
    expect(parse(`TEA  4.00\n${line}\nJAM  2.00`).items[0]?.totalCents).toBe(expectedCents);
  });

  it('gives a discount to the item whose code it names', () => {
    const text = '481516 TEA  4.00\n234200 JAM  2.00\n900001 / 481516  1.00-';
    expect(listItems(text)).toEqual(['TEA: 1 unit 300', 'JAM: 1 unit 200']);
  });

  it('counts once a discount that is restated after the subtotal', () => {
    const text = 'TEA  4.00\nDiscount  -1.00\nSubtotal  3.00\nDiscount  1.00\nTotal  3.00';
    expect(parse(text)).toMatchObject({ items: [{ totalCents: 300 }], isReconciled: true });
  });

  it('takes a voided piece off a count', () => {
    expect(listItems('TEA  3 x 2.00  6.00\nTEA  -2.00')).toEqual(['TEA: 2 unit 400']);
  });
});

describe('lines that do not add up', () => {
  it('reports the unexplained amount and the unread line', () => {
    expect(parse('TEA  4.00\nJAM  2.#0\nTOTAL  6.50')).toMatchObject({
      isReconciled: false,
      unexplainedCents: 250,
      unreadLines: [{ text: 'JAM  2.#0', lineNumber: 2 }],
    });
  });

  it.each([
    ['a subset of the items gives the total', 'TEA  4.00\nJAM  2.00\nOIL  3.00\nTOTAL  7.00'],
    ['a lost item equals a discount', 'TEA  4.00\nDISCOUNT  -1.00\nJAM\nTOTAL  4.00'],
    ['a lost item equals the included VAT', 'TEA  4.00\nJAM\nVAT 20%  0.80\nTOTAL  4.80'],
    ['a later total is lower', 'TEA  4.00\nTOTAL  4.00\nCOUPON  -1.60\nTOTAL  3.00'],
    ['only the tender equals the items', 'TEA  4.00\nJAM  2.00\nCASH  6.00'],
  ])('is not reconciled when %s', (_title, text) => {
    expect(parse(text).isReconciled).toBe(false);
  });

  it('takes no total from a tax table', () => {
    expect(parse('TEE  4,00\nzu zahlen\nKarte\nA 7% 0,26 3,74').totalCents).toBeNull();
  });
});

it('flags names that were paired across a skewed column', () => {
  const { items } = parse('OIL  3.00\nTEA\nJAM  4.00\n2.00\nTOTAL  9.00');
  expect(items.map((item) => [item.name, item.totalCents, item.isPairingUncertain])).toEqual([
    ['OIL', 300, false],
    ['TEA', 400, true],
    ['JAM', 200, true],
  ]);
});

it.each([
  ['JPY', '牛乳  ¥238\n米  ¥1,980\n合計  ¥2,218', 2218],
  ['HUF', 'TEJ  399 Ft\nSAJT  1 299 Ft\nÖSSZESEN: 1 698 Ft', 169800],
  ['KWD', 'MILK  0.450\nRICE  2.125\nTOTAL  2.575', 2575],
])('reads amounts in %s', (currencyCode, text, totalCents) => {
  expect(parse(text, currencyCode)).toMatchObject({ isReconciled: true, totalCents });
});

it.each(['TEA 1 .50', 'TEA 1, 50', 'TEA l.5O', 'TEA\t1.50\u0000'])(
  'repairs the amount in %j',
  (text) => {
    expect(listItems(text)).toEqual(['TEA: 1 unit 150']);
  },
);

it('reads a letter-spaced total', () => {
  expect(parse('TEE 1,50\nS U M M E 1,50').totalCents).toBe(150);
});

it('removes a column of tax rates from the names', () => {
  const { items } = parse('MELK 15% 21,90\nOST 15% 89,00\nSÅPE 25% 30,00');
  expect(items.map(({ name }) => name)).toEqual(['MELK', 'OST', 'SÅPE']);
});
