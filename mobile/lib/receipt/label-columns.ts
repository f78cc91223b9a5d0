import { splitWords, SUM_KINDS } from '@/lib/receipt/classify-label';
import type { ScannedLine } from '@/lib/receipt/types';

const COUNT_COLUMN_PATTERNS = [/^(\d{1,2}) +(?=\S)/, / +(\d{1,2})$/];
const TAX_COLUMN_PATTERNS = [/ +\d\d? ?%$/, /^\([A-Z]\) +/, / +(?:\*[a-z]|N?F|[A-E]|T|FT|TF)$/];
const MIN_TAX_COLUMN_LENGTH = 3;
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

function listItemLines(lines: ScannedLine[]): ScannedLine[] {
  const sumIndex = lines.findIndex(({ kind, cents }) => cents !== null && SUM_KINDS.includes(kind));
  return lines
    .slice(0, sumIndex > 0 ? sumIndex : undefined)
    .filter((line) => isNameLine(line) && (line.cents ?? 0) > 0);
}

/** Removes a tax rate or class beside the name, if most item lines have one: "MILK 2%" is a name. */
export function removeTaxColumn(lines: ScannedLine[]): ScannedLine[] {
  const itemLines = listItemLines(lines);
  const pattern = TAX_COLUMN_PATTERNS.find((candidate) => {
    const matchCount = itemLines.filter(({ label }) => candidate.test(label)).length;
    return matchCount >= Math.max(MIN_TAX_COLUMN_LENGTH, itemLines.length * MIN_COLUMN_SHARE);
  });
  if (!pattern) return lines;
  return lines.map((line) =>
    isNameLine(line) ? { ...line, label: line.label.replace(pattern, '') } : line,
  );
}

function isCountColumn(pattern: RegExp, itemLines: ScannedLine[]): boolean {
  const uncountedLines = itemLines.filter(({ printedQuantity }) => !printedQuantity);
  const counts = uncountedLines.flatMap(({ label }) => pattern.exec(label)?.[1] ?? []);
  return counts.includes('1') && counts.length >= uncountedLines.length * MIN_COLUMN_SHARE;
}

/** Reads a number beside the name as a count, if most item lines have one: "6 EGGS" is a name. */
export function readCountColumn(lines: ScannedLine[]): ScannedLine[] {
  const itemLines = listItemLines(lines);
  const pattern = COUNT_COLUMN_PATTERNS.find((candidate) => isCountColumn(candidate, itemLines));
  if (!pattern) return lines;

  return lines.map((line) => {
    const quantity = Number(pattern.exec(line.label)?.[1]);
    const isCount = line.printedQuantity ? quantity === 1 : quantity > 0;
    if (!isNameLine(line) || !isCount) return line;
    return {
      ...line,
      label: line.label.replace(pattern, ''),
      printedQuantity: line.printedQuantity ?? { quantity, unit: 'unit', unitCents: null },
    };
  });
}
