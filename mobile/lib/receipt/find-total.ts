import sumBy from 'lodash/sumBy';
import takeWhile from 'lodash/takeWhile';

import type { ScannedLine } from '@/lib/receipt/types';

export type ReceiptBody = {
  /** The lines before the total, with every earlier sum marked as a subtotal. */
  lines: ScannedLine[];
  totalCents: number | null;
};

const isTotalLine = ({ kind }: ScannedLine): boolean => kind === 'total' || kind === 'amountDue';
const isTenderLine = ({ kind, cents }: ScannedLine): boolean => kind === 'tender' && cents !== null;
const isItemLine = ({ kind, cents }: ScannedLine): boolean =>
  cents !== null && (kind === 'text' || kind === 'unlabeled' || kind === 'possibleTotal');
const isChargeLine = (line: ScannedLine): boolean =>
  isItemLine(line) || line.kind === 'deposit' || line.kind === 'discount';

/** The adjacent lines like "Total food" and "Total non-food" that together sum all the lines above. */
function findSplitTotals(lines: ScannedLine[]): ScannedLine[] {
  const startIndex = lines.findIndex(
    ({ kind }, index) => kind === 'possibleTotal' && lines[index + 1]?.kind === kind,
  );
  if (startIndex < 0) return [];
  const totals = takeWhile(lines.slice(startIndex), ({ kind }) => kind === 'possibleTotal');
  const charges = lines.slice(0, startIndex).filter(isChargeLine);
  return sumBy(totals, 'cents') === sumBy(charges, 'cents') ? totals : [];
}

/** Decides by arithmetic whether a label like "Total Greek 0%" is a sum or a product. */
function resolvePossibleTotals(lines: ScannedLine[]): ScannedLine[] {
  const hasPlainTotal = lines.some((line) => isTotalLine(line) && line.cents !== null);
  const lastItemLine = lines.findLast(isItemLine);
  const splitTotals = findSplitTotals(lines);
  let runningCents = 0;
  let sectionCents = 0;
  let largestCents = 0;
  return lines.map((line) => {
    const { kind, cents } = line;
    if (cents === null) return line;
    if (splitTotals.includes(line)) return { ...line, kind: 'note' };

    if (kind === 'possibleTotal') {
      const exceedsItems = largestCents > 0 && cents > largestCents;
      const isLastSum = cents === runningCents || (line === lastItemLine && exceedsItems);
      if (!hasPlainTotal && isLastSum) return { ...line, kind: 'total' };
      if (cents === runningCents || cents === sectionCents) {
        sectionCents = 0;
        return { ...line, kind: 'note' };
      }
    }
    if (isChargeLine(line)) {
      runningCents += cents;
      sectionCents += cents;
      largestCents = Math.max(largestCents, cents);
    }
    return kind === 'possibleTotal' ? { ...line, kind: 'text' } : line;
  });
}

/** Before the total, a tender's name is a product ("GIFT CARD") or a credit. */
function resolveEarlyTenders(lines: ScannedLine[]): ScannedLine[] {
  const lastItemIndex = lines.findLastIndex(isItemLine);
  return lines.map((line, index) => {
    if (!isTenderLine(line)) return line;
    if ((line.cents ?? 0) < 0) return { ...line, kind: 'discount' };
    return index < lastItemIndex ? { ...line, kind: 'text' } : line;
  });
}

/** Gives the index of the amount to pay: the first total, unless later charges lead to another. */
function findTotalIndex(lines: ScannedLine[], startIndex: number): number {
  let totalIndex = -1;
  let expectedCents = 0;
  let isReduced = false;
  for (const [index, line] of lines.entries()) {
    if (index < startIndex || line.cents === null) continue;
    if (isTenderLine(line) && totalIndex >= 0) break;

    if (isTotalLine(line)) {
      const total = lines[totalIndex];
      const isRevised = line.kind === 'amountDue' || isReduced || line.cents === expectedCents;
      if (total && (!isRevised || line.cents === 0 || line.cents === total.cents)) continue;
      totalIndex = index;
      expectedCents = line.cents;
      isReduced = false;
    } else if (line.kind === 'discount' || (line.kind === 'text' && line.cents < 0)) {
      isReduced = true;
    } else if (!['note', 'saving', 'subtotal'].includes(line.kind)) expectedCents += line.cents;
  }
  return totalIndex;
}

/** Finds the printed total and the lines that should add up to it. */
export function findBody(pairedLines: ScannedLine[]): ReceiptBody {
  const lines = resolvePossibleTotals(pairedLines);
  const firstItemIndex = Math.max(0, lines.findIndex(isItemLine));
  const totalIndex = findTotalIndex(lines, firstItemIndex);
  const findIndexAfterItem = (predicate: (line: ScannedLine) => boolean): number =>
    lines.findIndex((line, index) => index > firstItemIndex && predicate(line));

  // An e-receipt may state its total only above the items.
  const total = lines[totalIndex] ?? lines.slice(0, firstItemIndex).findLast(isTotalLine);
  const endIndex =
    totalIndex >= 0
      ? totalIndex
      : findIndexAfterItem((line) => isTotalLine(line) || isTenderLine(line));
  const bodyLines = lines.slice(0, endIndex < 0 ? undefined : endIndex).map((line, index) => {
    if (!isTotalLine(line)) return line;
    return { ...line, kind: index < firstItemIndex ? 'note' : 'subtotal' } as const;
  });
  return { lines: resolveEarlyTenders(bodyLines), totalCents: total?.cents ?? null };
}
