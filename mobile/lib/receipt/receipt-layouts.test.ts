import { parseReceipt } from '@/lib/receipt/parse-receipt';
import { LAYOUT_RECEIPTS } from '@/test/layout-receipts';
import { REGIONAL_RECEIPTS } from '@/test/regional-receipts';

const parse = (text: string, currencyCode = 'USD') =>
  parseReceipt(text, { locale: 'en-US', currencyCode });

const listItems = (text: string, currencyCode?: string) =>
  parse(text, currencyCode).items.map(
    ({ name, quantity, unit, totalCents }) => `${name}: ${quantity} ${unit} ${totalCents}`,
  );

describe.each([...REGIONAL_RECEIPTS, ...LAYOUT_RECEIPTS])(
  '$title',
  ({ text, items, adjustmentCents }) => {
    it('gives each item', () => {
      expect(listItems(text)).toEqual(items);
    });

    it('reconciles with its adjustment', () => {
      expect(parse(text)).toMatchObject({ isReconciled: true, adjustmentCents });
    });

    it('reads the same with CRLF line ends and blank lines', () => {
      expect(listItems(text.replaceAll('\n', '\r\n\r\n'))).toEqual(items);
    });
  },
);
