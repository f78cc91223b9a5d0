import { test } from './fixtures';
import { copyText, pressButtons, scrollDown } from './scene-actions';
import { getField } from '../support/actions';

const RECEIPT_LINES: [string, number][] = [
  ['WHL MLK', 305],
  ['LAVAZZA ORO', 700],
  ['SOURDOUGH BREAD', 449],
  ['FR RANGE EGGS', 360],
  ['BANANAS', 192],
  ['TAX', 56],
];

function createReceipt(formatAmount: (cents: number) => string, totalCents: number): string {
  const lines = [...RECEIPT_LINES, ['TOTAL', totalCents] as const];
  return lines.map(([label, cents]) => `${label}  ${formatAmount(cents)}`).join('\n');
}

test('receipt of a trip', async ({ page, openApp, capture, formatAmount }) => {
  await openApp('demo', { route: '/trip' });
  await pressButtons(page, 'Close trip', 'Keep as bought', 'Paste receipt');
  await capture('receipt-paste');
  await getField(page, 'Receipt text').fill('See you at six');
  await pressButtons(page, 'Read receipt');
  await capture('receipt-paste-invalid');
  await getField(page, 'Receipt text').fill(createReceipt(formatAmount, 2262));
  await pressButtons(page, 'Read receipt');
  await capture('receipt-review');
  await scrollDown(page, 500);
  await capture('receipt-review-scrolled');
  await pressButtons(page, 'Choose item for LAVAZZA ORO');
  await capture('receipt-line');
});

test('past receipt', async ({ page, variant, openApp, capture, formatAmount }) => {
  await openApp('empty', { route: '/past-receipt' });
  await capture('past-receipt-empty');
  await copyText(page, createReceipt(formatAmount, 2062));
  await pressButtons(page, 'Paste what I copied');
  await capture('past-receipt-review');
  await pressButtons(page, 'Save receipt');
  await page.waitForURL(/\/trips\//);

  await page.goto(`/past-receipt?fontScale=${variant.fontScale}`);
  await pressButtons(page, 'Paste what I copied', 'Save receipt');
  await capture('past-receipt-duplicate-dialog');
  await pressButtons(page, 'Cancel');
  await getField(page, 'Receipt total').fill('');
  await pressButtons(page, 'Save receipt');
  await capture('past-receipt-invalid');
});
