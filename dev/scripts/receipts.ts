import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { formatMoneyInput } from '@/lib/money';
import { formatQuantity } from '@/lib/quantity';
import { parseReceipt } from '@/lib/receipt/parse-receipt';
import { getReceiptRefusal } from '@/lib/receipt/refusal';
import type { ParsedReceipt } from '@/lib/receipt/types';
import type { MoneyFormat } from '@/types/domain';

type FileResult = ParsedReceipt & { file: string; refusal: string | null };

const USAGE = 'Usage: npm run receipts -- [--locale L] [--currency C] [--json] FILE...';

function parseFile(file: string, format: MoneyFormat): FileResult {
  const text = readFileSync(file, 'utf8');
  const receipt = parseReceipt(text, format);
  return { file, refusal: getReceiptRefusal(text, receipt), ...receipt };
}

function formatStatus(result: FileResult, format: MoneyFormat): string {
  if (result.refusal !== null) return `refused: ${result.refusal}`;
  if (result.isReconciled) return 'reconciled';
  if (result.unexplainedCents === null) return 'not reconciled: no total found';
  return `not reconciled: ${formatMoneyInput(result.unexplainedCents, format)} unexplained`;
}

function formatResult(result: FileResult, format: MoneyFormat): string {
  const formatRow = (cents: number, label: string): string =>
    `${formatMoneyInput(cents, format).padStart(10)}  ${label}`;
  const itemRows = result.items.map((item) => {
    const details = [
      item.isQuantityPrinted && formatQuantity(item.quantity, item.unit, format.locale),
      item.discountCents > 0 && `${formatMoneyInput(item.discountCents, format)} off`,
      item.isPairingUncertain && 'uncertain pairing',
    ].filter(Boolean);
    return formatRow(item.totalCents, [item.name, ...details.map((text) => `[${text}]`)].join(' '));
  });
  return [
    `${result.file}: ${formatStatus(result, format)}`,
    ...itemRows,
    ...result.adjustments.map(({ cents, kind, label }) => formatRow(cents, `(${kind}) ${label}`)),
    ...(result.totalCents === null ? [] : [formatRow(result.totalCents, '(total)')]),
    ...result.unreadLines.map(({ lineNumber, text }) => `    unread  line ${lineNumber}: ${text}`),
  ].join('\n');
}

function runCommand(): void {
  const { values, positionals: files } = parseArgs({
    allowPositionals: true,
    options: {
      locale: { type: 'string', default: 'en-US' },
      currency: { type: 'string', default: 'USD' },
      json: { type: 'boolean', default: false },
    },
  });
  if (files.length === 0) throw new Error(USAGE);

  const format = { locale: values.locale, currencyCode: values.currency.toUpperCase() };
  const results = files.map((file) => parseFile(file, format));
  if (values.json) return console.log(JSON.stringify(results, null, 2));

  for (const result of results) console.log(`${formatResult(result, format)}\n`);
  const reconciledCount = results.filter(({ isReconciled }) => isReconciled).length;
  console.log(`${reconciledCount} of ${results.length} reconciled`);
}

try {
  runCommand();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
