import type { AmountSyntax } from '@/lib/receipt/amounts';
import { hasKeyword, SUM_KINDS } from '@/lib/receipt/classify-label';
import { scanLine } from '@/lib/receipt/scan-line';
import type { ScannedLine } from '@/lib/receipt/types';

const MAX_CELL_COUNT = 8;

export function isBareAmount(line: ScannedLine): boolean {
  return line.kind === 'unlabeled' && line.cents !== null;
}

/** Tests whether `line` is a label of a kind that has an amount, printed without one. */
export function lacksAmount({ kind, cents, label }: ScannedLine): boolean {
  return cents === null && label !== '' && !['unlabeled', 'heading', 'note'].includes(kind);
}

function groupCells(lines: ScannedLine[], startsWithNumber: boolean): ScannedLine[][] {
  const rows: ScannedLine[][] = [];
  lines.forEach((line, index) => {
    const row = rows.at(-1) ?? [];
    const isRowStart = (cell: ScannedLine | undefined, next: ScannedLine | undefined): boolean =>
      startsWithNumber && /^\d+$/.test(cell?.text.trim() ?? '') && next?.kind === 'text';
    const continuesRow =
      line.kind === 'unlabeled' && !hasKeyword(line.words, 'amountLabel')
        ? !isRowStart(line, lines[index + 1]) && row[0]?.cents === null && row[0].kind !== 'heading'
        : isRowStart(lines[index - 1], line);
    if (continuesRow && row.length < MAX_CELL_COUNT) row.push(line);
    else rows.push([line]);
  });
  return rows;
}

/** Rebuilds the rows of a table that was copied with one cell per line. */
export function joinCells(lines: ScannedLine[], syntax: AmountSyntax): ScannedLine[] {
  const firstAmountIndex = lines.findIndex(isBareAmount);
  const firstNameIndex = lines.slice(0, firstAmountIndex).findLastIndex(lacksAmount);
  const startsWithNumber = /^\d+$/.test(lines[firstNameIndex - 1]?.text.trim() ?? '');

  return groupCells(lines, startsWithNumber).flatMap((cells) => {
    const [firstCell] = cells;
    if (!firstCell || cells.length === 1) return cells;
    return scanLine(cells.map(({ text }) => text.trim()).join('  '), firstCell.lineNumber, syntax);
  });
}

/** Gives the index of the first of `amounts` that is the sum of those before it, or -1. */
function findSumIndex(amounts: ScannedLine[]): number {
  let sum = 0;
  return amounts.findIndex(({ cents }, index) => {
    const isSum = index > 1 && cents === sum;
    sum += cents ?? 0;
    return isSum;
  });
}

/** Gives the labels of `amounts`, aligned at the sum if both blocks show it, else at their ends. */
function alignLabels(labels: ScannedLine[], amounts: ScannedLine[]): ScannedLine[] {
  const sumLabelIndex = labels.findIndex(({ kind }) => SUM_KINDS.includes(kind));
  const sumIndex = findSumIndex(amounts);
  const lastKeywordIndex = labels.findLastIndex(({ kind }) => kind !== 'text');
  const endIndex = sumLabelIndex < 0 ? labels.length : lastKeywordIndex + 1;
  const startIndex =
    sumLabelIndex >= 0 && sumIndex >= 0 ? sumLabelIndex - sumIndex : endIndex - amounts.length;
  return startIndex < 0 ? [] : labels.slice(startIndex, startIndex + amounts.length);
}

/** Pairs each block of amounts with the block of labels before it. */
export function zipBlocks(lines: ScannedLine[]): ScannedLine[] {
  const replacements = new Map<ScannedLine, ScannedLine | null>();
  let labels: ScannedLine[] = [];
  let amounts: ScannedLine[] = [];

  const pairBlocks = (): void => {
    const isPairingUncertain = amounts.length > 1 && labels.length !== amounts.length;
    alignLabels(labels, amounts).forEach((label, index) => {
      const amount = amounts[index];
      if (!amount) return;
      replacements.set(label, { ...label, cents: amount.cents, isPairingUncertain });
      replacements.set(amount, null);
    });
    labels = [];
    amounts = [];
  };

  for (const line of lines) {
    if (isBareAmount(line) && !line.printedQuantity) amounts.push(line);
    else if (line.cents !== null) pairBlocks();
    else if (lacksAmount(line)) {
      if (amounts.length > 0) pairBlocks();
      labels.push(line);
    }
  }
  pairBlocks();
  return lines.flatMap((line) => (replacements.has(line) ? (replacements.get(line) ?? []) : line));
}
