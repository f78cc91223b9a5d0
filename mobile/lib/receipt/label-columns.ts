import { splitWords } from '@/lib/receipt/classify-label';
import type { ScannedLine } from '@/lib/receipt/types';

const COUNT_COLUMN_PATTERNS = [/^(\d{1,2}) +(?=\S)/, / +(\d{1,2})$/];
const MIN_COLUMN_SHARE = 0.7;
const TAX_CODE = /(?:^| )([B-DF-HJ-NP-TV-XZ]{2,4}|[A-Z])$/;

const isNameLine = ({ kind }: ScannedLine): boolean => kind === 'text' || kind === 'possibleTotal';

function replaceLabel(line: ScannedLine, label: string): ScannedLine {
  const words = splitWords(label);
  return { ...line, label, words, kind: words.length === 0 ? 'unlabeled' : line.kind };
}

/** A tax code ends several different lines and has a cell of its own on at least one. */
function findTaxCodes(lines: ScannedLine[]): Set<string> {
  const firstLineKeys = new Map<string, string>();
  const repeatedCodes = new Set<string>();
  const cellCodes = new Set<string>();
  for (const { label, itemCode, text } of lines) {
    const code = TAX_CODE.exec(label)?.[1];
    if (!code) continue;

    const lineKey = `${itemCode} ${label}`;
    if (!firstLineKeys.has(code)) firstLineKeys.set(code, lineKey);
    if (firstLineKeys.get(code) !== lineKey) repeatedCodes.add(code);
    if (text.trimStart().includes(`  ${code} `)) cellCodes.add(code);
  }
  return new Set([...repeatedCodes].filter((code) => cellCodes.has(code)));
}

/** Removes the tax codes that stand between the names and the amounts. */
export function removeTaxCodes(lines: ScannedLine[]): ScannedLine[] {
  const taxCodes = findTaxCodes(lines);
  return lines.map((line) => {
    const code = TAX_CODE.exec(line.label)?.[1];
    if (line.kind !== 'text' || !code || !taxCodes.has(code)) return line;
    return replaceLabel(line, line.label.slice(0, -code.length).trim());
  });
}

function isCountColumn(pattern: RegExp, itemLines: ScannedLine[]): boolean {
  const counts = itemLines.flatMap(({ label }) => pattern.exec(label)?.[1] ?? []);
  return counts.includes('1') && counts.length >= itemLines.length * MIN_COLUMN_SHARE;
}

/** Reads a number beside the name as a count, if most item lines have one: "6 EGGS" alone is a name. */
export function readCountColumn(lines: ScannedLine[]): ScannedLine[] {
  const summaryIndex = lines.findIndex(
    ({ kind, cents }) => cents !== null && ['subtotal', 'total', 'amountDue'].includes(kind),
  );
  const itemLines = lines
    .slice(0, summaryIndex > 0 ? summaryIndex : undefined)
    .filter((line) => isNameLine(line) && (line.cents ?? 0) > 0 && !line.printedQuantity);
  const pattern = COUNT_COLUMN_PATTERNS.find((candidate) => isCountColumn(candidate, itemLines));
  if (!pattern) return lines;

  return lines.map((line) => {
    const quantity = Number(pattern.exec(line.label)?.[1]);
    if (!isNameLine(line) || !(quantity > 0) || (line.printedQuantity && quantity > 1)) {
      return line;
    }
    return {
      ...line,
      label: line.label.replace(pattern, '').replace(/ +\d+[.,]\d\d$/, ''),
      printedQuantity: line.printedQuantity ?? { quantity, unit: 'unit', unitCents: null },
    };
  });
}
