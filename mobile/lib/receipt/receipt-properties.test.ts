import fc from 'fast-check';
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';

import { parseName } from '@/lib/names';
import { matchReceiptLines } from '@/lib/receipt/match-lines';
import { parseReceipt } from '@/lib/receipt/parse-receipt';
import { proposeProductName } from '@/lib/receipt/propose-name';
import { MAX_RECEIPT_BYTES } from '@/lib/receipt/refusal';

const FORMAT = { locale: 'en-US', currencyCode: 'USD' };
const TOKENS =
  `TEA JAM TOTAL SUBTOTAL TAX VAT VOID PFAND DISCOUNT SAVED CASH Qty kg lb x @ / for % $ -
  * ( ) 0 1 2 12 0.00 1.50 3.00 -1.50 1.50- 0,500 999999.99 12/03/26 4011 constructor`.split(/\s+/);

const receiptLikeText = fc
  .array(fc.tuple(fc.constantFrom(...TOKENS), fc.constantFrom('', ' ', '  ', '\n')), {
    size: 'large',
  })
  .map((tokens) => tokens.flat().join(''));
const anyText = fc.oneof(fc.string({ unit: 'binary', size: 'large' }), receiptLikeText);
const prices = fc.array(fc.integer({ min: 1, max: 9999 }), { minLength: 2, maxLength: 30 });

const formatCents = (cents: number) => (cents / 100).toFixed(2);
const printReceipt = (itemCents: number[], totalCents: number) =>
  [
    ...itemCents.map((cents) => `TEA  ${formatCents(cents)}`),
    `TOTAL  ${formatCents(totalCents)}`,
  ].join('\n');

it('gives valid items for any text', () => {
  fc.assert(
    fc.property(anyText, fc.constantFrom('USD', 'JPY', 'KWD'), (text, currencyCode) => {
      for (const item of parseReceipt(text, { ...FORMAT, currencyCode }).items) {
        expect(Number.isSafeInteger(item.totalCents)).toBe(true);
        expect(item.totalCents).toBeGreaterThanOrEqual(0);
        expect(item.quantity).toBeGreaterThan(0);
      }
    }),
  );
});

it('reconciles only when the items and the adjustment give the total', () => {
  fc.assert(
    fc.property(anyText, (text) => {
      const { items, adjustmentCents, totalCents, isReconciled } = parseReceipt(text, FORMAT);
      const isSumEqual = sumBy(items, 'totalCents') + adjustmentCents === totalCents;
      expect(isReconciled).toBe(isSumEqual && items.length > 0);
    }),
  );
});

it('reports a lost line as unexplained', () => {
  fc.assert(
    fc.property(prices, (itemCents) => {
      const receipt = parseReceipt(printReceipt(itemCents.slice(1), sum(itemCents)), FORMAT);
      expect(receipt.unexplainedCents).toBe(itemCents[0]);
    }),
  );
});

it('never drops a line to fit the total', () => {
  fc.assert(
    fc.property(prices, (itemCents) => {
      const receipt = parseReceipt(printReceipt(itemCents, sum(itemCents.slice(1))), FORMAT);
      expect(receipt.unexplainedCents).toBe(-itemCents[0]);
    }),
  );
});

it.each(['1', ' ', '1.', '1,00 ', '1 x ', '-', 'a ', '\n', '1.00\n', 'TEA\n', 'TEA -1.00\n'])(
  'finishes on 100 KB of %j',
  (unit) => {
    const text = unit.repeat(Math.floor(MAX_RECEIPT_BYTES / unit.length));
    expect(parseReceipt(text, FORMAT).isReconciled).toBe(false);
  },
);

it('proposes a valid name or none for any text', () => {
  fc.assert(
    fc.property(anyText, (text) => {
      const name = proposeProductName(text);
      expect(parseName(name).ok).toBe(name !== '');
    }),
  );
});

it('matches any text to a candidate or to nothing', () => {
  fc.assert(
    fc.property(anyText, anyText, (printedName, name) => {
      const [match] = matchReceiptLines([printedName], {
        tripProducts: [{ id: 'product', name }],
        otherProducts: [],
        productIdsByPrintedKey: new Map(),
      });
      expect([undefined, 'product']).toContain(match?.productId);
    }),
  );
});
