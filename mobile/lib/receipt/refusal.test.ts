import { parseReceipt } from '@/lib/receipt/parse-receipt';
import { getReceiptRefusal, MAX_RECEIPT_BYTES } from '@/lib/receipt/refusal';

const getRefusal = (text: string) =>
  getReceiptRefusal(text, parseReceipt(text, { locale: 'en-US', currencyCode: 'USD' }));

it.each([
  ['blank text', ' \n', /nothing to read/],
  ['a message', 'See you at 7.30\nBring milk', /doesn't look like a receipt/],
  ['a card slip', 'VISA\nTOTAL 12.00', /no items/],
  ['too many characters', 'TEA 1.00\n'.repeat(MAX_RECEIPT_BYTES / 8), /too much text/],
  ['too many bytes', '€'.repeat(MAX_RECEIPT_BYTES / 2), /too much text/],
])('refuses %s', (_title, text, expected) => {
  expect(getRefusal(text)).toMatch(expected);
});

it.each(['TEA 1.00\nTOTAL 9.00', 'TEA 1.00\nJAM 2.00'])(
  'accepts the partial receipt %j',
  (text) => {
    expect(getRefusal(text)).toBeNull();
  },
);
