import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { normalizeNumberText } from '@/lib/decimal';
import { findAddedTaxes } from '@/lib/receipt/added-tax';
import { getAmountSyntax, type AmountSyntax } from '@/lib/receipt/amounts';
import { attachQuantities } from '@/lib/receipt/attach-quantities';
import type { Purchase } from '@/lib/receipt/discounts';
import { findBody, type ReceiptBody } from '@/lib/receipt/find-total';
import { readCountColumn, removeTaxCodes, removeTaxColumn } from '@/lib/receipt/label-columns';
import { isBareAmount, joinCells, zipBlocks } from '@/lib/receipt/layouts';
import { buildLedger } from '@/lib/receipt/ledger';
import { pairAmounts } from '@/lib/receipt/pair-amounts';
import { findPrintedDate } from '@/lib/receipt/printed-date';
import { isOversized } from '@/lib/receipt/refusal';
import { scanLine } from '@/lib/receipt/scan-line';
import type { ParsedReceipt, ReceiptItem, ScannedLine, UnreadLine } from '@/lib/receipt/types';
import { joinWrappedNames } from '@/lib/receipt/wrapped-names';
import type { MoneyFormat } from '@/types/domain';

type Reading = Omit<ParsedReceipt, 'date'>;

const LINE_STEPS = [
  removeTaxCodes,
  pairAmounts,
  removeTaxColumn,
  readCountColumn,
  attachQuantities,
];

function splitLines(text: string): string[] {
  return text.split(/\r\n|[\n\r\v\f\u0085\u2028\u2029]/).map((line) => {
    const spacedLine = line.replace(/[\p{Cc}|]/gu, '  ');
    const indentation = ' '.repeat(spacedLine.length - spacedLine.trimStart().length);
    return indentation + normalizeNumberText(spacedLine);
  });
}

function createItem({ line, totalCents }: Purchase): ReceiptItem {
  return {
    name: line.kind === 'text' ? line.label.replace(/ +/g, ' ') : (line.itemCode ?? ''),
    quantity: line.printedQuantity?.quantity ?? 1,
    unit: line.printedQuantity?.unit ?? 'unit',
    totalCents,
    discountCents: (line.cents ?? totalCents) - totalCents,
    isQuantityPrinted: line.printedQuantity !== null,
    isPairingUncertain: line.isPairingUncertain || line.kind !== 'text',
    lineNumber: line.lineNumber,
  };
}

/** Text above the first amount is the shop's header, unless an item is missing. */
function findUnreadLines(lines: ScannedLine[], isReconciled: boolean): UnreadLine[] {
  const firstAmountIndex = lines.findIndex(({ cents }) => cents !== null);
  return lines
    .slice(isReconciled ? firstAmountIndex : 0)
    .filter(({ kind, cents, text }) => {
      if (kind === 'note') return !isReconciled && Boolean(cents);
      if (cents !== null || kind === 'heading') return false;
      if (kind === 'unlabeled') return /\d[.,]\d/.test(text);
      return kind === 'text' || !isReconciled;
    })
    .map(({ text, lineNumber }) => ({ text: text.trim(), lineNumber }));
}

function readBody({ lines, totalCents }: ReceiptBody, deductsSavings: boolean): Reading {
  const ledger = buildLedger(lines, deductsSavings);
  const items = ledger.purchases.map(createItem);
  const taxes = findAddedTaxes(ledger, totalCents);
  const adjustments = sortBy([...ledger.adjustments, ...taxes], 'lineNumber');
  const adjustmentCents = sumBy(adjustments, 'cents');
  const unexplainedCents =
    totalCents === null ? null : totalCents - sumBy(items, 'totalCents') - adjustmentCents;
  const isReconciled = items.length > 0 && unexplainedCents === 0;
  const unreadLines = findUnreadLines(lines, isReconciled);
  return {
    items,
    adjustments,
    adjustmentCents,
    totalCents,
    isReconciled,
    unexplainedCents,
    unreadLines,
  };
}

function readLayout(lines: ScannedLine[]): Reading {
  const body = findBody(LINE_STEPS.reduce((result, applyStep) => applyStep(result), lines));
  const readings = [false, true].map((deductsSavings) => readBody(body, deductsSavings));
  const reconciledIndex = readings.findIndex(({ isReconciled }) => isReconciled);
  // A line without an amount is part of a name only once no amount can be missing.
  if (reconciledIndex < 0) return readBody(body, false);
  return readBody({ ...body, lines: joinWrappedNames(body.lines) }, reconciledIndex === 1);
}

function listLayouts(lines: ScannedLine[], syntax: AmountSyntax): ScannedLine[][] {
  return lines.some(isBareAmount) ? [joinCells(lines, syntax), lines, zipBlocks(lines)] : [lines];
}

function compareReadings(first: Reading, second: Reading): number {
  const countUnnamed = ({ items }: Reading): number => items.filter(({ name }) => !name).length;
  return (
    Number(second.isReconciled) - Number(first.isReconciled) ||
    Number(second.totalCents !== null) - Number(first.totalCents !== null) ||
    countUnnamed(first) - countUnnamed(second) ||
    second.items.length - first.items.length
  );
}

/**
 * Parses the text of a receipt. Text that is oversized or no receipt gives a result without items.
 * Each alternative reading applies to the whole receipt: no line is ever dropped to fit the total.
 */
export function parseReceipt(text: string, { locale, currencyCode }: MoneyFormat): ParsedReceipt {
  const syntax = getAmountSyntax(currencyCode);
  const textLines = isOversized(text) || !/\p{Nd}/u.test(text) ? [] : splitLines(text);
  const lines = textLines.flatMap((line, index) =>
    line.trim() === '' ? [] : scanLine(line, index + 1, syntax),
  );
  const reading = listLayouts(lines, syntax)
    .map(readLayout)
    .reduce((best, candidate) => (compareReadings(candidate, best) < 0 ? candidate : best));
  return { ...reading, date: findPrintedDate(textLines, locale) };
}
