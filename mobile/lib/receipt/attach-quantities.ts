import { MAX_AMOUNT_CENTS } from '@/constants/limits';
import { explainsAmount, getExtendedCents } from '@/lib/receipt/printed-quantity';
import type { PrintedQuantity, ScannedLine } from '@/lib/receipt/types';

type QuantityLine = {
  line: ScannedLine;
  printedQuantity: PrintedQuantity;
  above: ScannedLine | undefined;
  below: ScannedLine | undefined;
};

const MAX_LINE_DISTANCE = 3;

function findNeighbor(lines: ScannedLine[], index: number, step: 1 | -1): ScannedLine | undefined {
  for (let distance = 1; distance <= MAX_LINE_DISTANCE; distance++) {
    const line = lines[index + step * distance];
    if (!line || line.kind === 'text' || line.kind === 'deposit') return line;
  }
  return undefined;
}

function acceptsQuantity(line: ScannedLine | undefined, printedQuantity: PrintedQuantity): boolean {
  if (!line || line.cents === null) return false;

  const isWeighedSingle = line.printedQuantity?.quantity === 1 && printedQuantity.unit !== 'unit';
  if (line.printedQuantity?.unitCents && !isWeighedSingle) return false;
  return printedQuantity.unitCents === null || explainsAmount(printedQuantity, line.cents);
}

function findQuantityLines(lines: ScannedLine[]): QuantityLine[] {
  return lines.flatMap((line, index) => {
    const { kind, cents, printedQuantity } = line;
    if (kind !== 'unlabeled' || cents !== null || !printedQuantity) return [];
    const above = findNeighbor(lines, index, -1);
    return { line, printedQuantity, above, below: findNeighbor(lines, index, 1) };
  });
}

/** Gives an item with a quantity and a unit price, but no amount, their product. */
function extendAmount(line: ScannedLine): ScannedLine {
  const isPriceable = ['text', 'deposit'].includes(line.kind) && line.cents === null;
  const cents = isPriceable && line.printedQuantity ? getExtendedCents(line.printedQuantity) : null;
  return cents === null || cents > MAX_AMOUNT_CENTS ? line : { ...line, cents };
}

/**
 * Moves each quantity printed on a line of its own to the neighbouring item whose amount it
 * explains. Where both neighbours fit, the receipt's other quantity lines decide.
 */
export function attachQuantities(scannedLines: ScannedLine[]): ScannedLine[] {
  const lines = scannedLines.map((line) => ({ ...line }));
  const quantityLines = findQuantityLines(lines);
  const countFits = (side: 'above' | 'below'): number =>
    quantityLines.filter((entry) => acceptsQuantity(entry[side], entry.printedQuantity)).length;
  const prefersBelow = countFits('below') > countFits('above');

  const attachedLines = new Set<ScannedLine>();
  for (const { line, printedQuantity, above, below } of quantityLines) {
    const neighbors = prefersBelow ? [below, above] : [above, below];
    const item =
      neighbors.find((neighbor) => acceptsQuantity(neighbor, printedQuantity)) ??
      neighbors.find((neighbor) => neighbor?.cents === null && !neighbor.printedQuantity);
    if (!item) continue;
    item.printedQuantity = printedQuantity;
    attachedLines.add(line);
  }
  return lines.filter((line) => !attachedLines.has(line)).map(extendAmount);
}
