import { isBareAmount, lacksAmount } from '@/lib/receipt/layouts';
import { explainsAmount } from '@/lib/receipt/printed-quantity';
import type { ScannedLine } from '@/lib/receipt/types';

/** How far from its label OCR of a skewed photo may put an amount. */
const MAX_LINE_DISTANCE = 4;

function isReduction(line: ScannedLine | undefined): boolean {
  return line !== undefined && line.cents !== null && (line.cents < 0 || line.kind === 'discount');
}

/** Tests whether the amount at `index` restates the item above it, after its discount. */
function isNetAmount(lines: ScannedLine[], index: number): boolean {
  const discount = lines[index - 1];
  const grossCents = lines[index - 2]?.cents ?? lines[index - 3]?.cents ?? 0;
  return (
    isReduction(discount) && grossCents - Math.abs(discount?.cents ?? 0) === lines[index]?.cents
  );
}

/** Tests whether `line` is the quantity line of `item`, which shows the total or the unit price. */
function extendsItem(line: ScannedLine, item: ScannedLine | undefined): boolean {
  if (!line.printedQuantity || item?.kind !== 'text' || item.cents === null) return false;
  if (item.printedQuantity?.unitCents) return false;
  return item.cents === line.cents || item.cents === line.printedQuantity.unitCents;
}

/**
 * Gives the labelled lines from the bare amount at `index` to the nearest label without an amount,
 * in the direction of `step`, or null if there is none.
 */
function findShiftChain(lines: ScannedLine[], index: number, step: 1 | -1): ScannedLine[] | null {
  const chain: ScannedLine[] = [];
  for (let distance = 1; distance <= MAX_LINE_DISTANCE; distance++) {
    const lineIndex = index + step * distance;
    const line = lines[lineIndex];
    if (!line || line.kind === 'heading' || isBareAmount(line)) return null;
    if (line.kind === 'unlabeled' || line.kind === 'note') continue;

    if (lacksAmount(line)) {
      const nextLine = lines[lineIndex + 1];
      const hasOwnAmount = step === 1 && nextLine?.kind === 'unlabeled' && nextLine.printedQuantity;
      const isFollowedByAmount = step === 1 && nextLine !== undefined && isBareAmount(nextLine);
      if (hasOwnAmount || (isFollowedByAmount && line.kind !== 'text')) return null;
      if (chain.length === 0) return [line];

      const isHeader = lineIndex < lines.findIndex(({ cents }) => cents !== null);
      return line.kind === 'text' && !isHeader ? [...chain, line] : null;
    }
    const isPlainItem = line.kind === 'text' && !isReduction(line) && !line.printedQuantity;
    if (!isPlainItem || lines[index]?.printedQuantity || isReduction(lines[index])) return null;
    chain.push(line);
  }
  return null;
}

function moveAmount(source: ScannedLine, target: ScannedLine): void {
  target.cents = source.cents;
  target.printedQuantity = source.printedQuantity ?? target.printedQuantity;
  target.itemCode ??= source.itemCode;
}

function shiftAmounts(source: ScannedLine, chain: ScannedLine[]): void {
  for (let index = chain.length - 1; index >= 0; index--) {
    const target = chain[index];
    if (!target) continue;
    moveAmount(chain[index - 1] ?? source, target);
    target.isPairingUncertain ||= chain.length > 1;
  }
}

function pairAmount(lines: ScannedLine[], index: number, line: ScannedLine): boolean {
  const previousLine = lines[index - 1];
  if (previousLine?.kind === 'note' && previousLine.cents === null && previousLine.label !== '') {
    if (!line.printedQuantity && !findShiftChain(lines, index, -1)) return true;
  }
  if (previousLine && extendsItem(line, previousLine)) {
    const { printedQuantity, cents } = line;
    if (printedQuantity && cents !== null && explainsAmount(printedQuantity, cents)) {
      moveAmount(line, previousLine);
      return true;
    }
  }

  const upward = findShiftChain(lines, index, -1);
  const downward = isReduction(line) ? null : findShiftChain(lines, index, 1);
  const chain = upward && (!downward || upward.length <= downward.length) ? upward : downward;
  if (chain) shiftAmounts(line, chain);
  return chain !== null;
}

/** Moves each amount printed on a line of its own to its label. Unpaired amounts stay in place. */
export function pairAmounts(scannedLines: ScannedLine[]): ScannedLine[] {
  const lines = scannedLines.map((line) => ({ ...line }));
  const pairedLines = new Set<ScannedLine>();
  const isNet = lines.map((line, index) => isBareAmount(line) && isNetAmount(lines, index));
  lines.forEach((line, index) => {
    if (!isBareAmount(line) || !(isNet[index] || pairAmount(lines, index, line))) return;
    pairedLines.add(line);
    // As a heading, the line ends any later shift chain and is not paired again.
    line.kind = 'heading';
  });
  return lines.filter((line) => !pairedLines.has(line));
}
