import type { ScannedLine } from '@/lib/receipt/types';

/** A shorter line would have had room for another word. */
const MIN_WRAPPED_LENGTH = 16;
const CONTINUATION_START = /^(?:\p{Ll}|\d+(?:[.,]\d+)? ?(?:k?g|[mc]?l|oz|lb|pk|pack|ct)\b)/u;

/** Marks a line as a reference, such as a card number, and not a part of a name. */
const REFERENCE_TEXT = /[:#]|\d{4}(?!\d* ?[gGmM])/;

const getIndentation = ({ text }: ScannedLine): number => text.length - text.trimStart().length;

function hasLeadingCode({ text, itemCode }: ScannedLine): boolean {
  return itemCode !== null && text.trimStart().startsWith(itemCode);
}

function isItemLine(line: ScannedLine | undefined): line is ScannedLine {
  return line?.kind === 'text' && line.cents !== null && line.cents > 0;
}

function isFragment(line: ScannedLine | undefined): line is ScannedLine {
  return line?.kind === 'text' && line.cents === null && line.label !== '';
}

function isNameEnd(fragment: ScannedLine, item: ScannedLine): boolean {
  if (item.label.length < MIN_WRAPPED_LENGTH || fragment.itemCode !== null) return false;
  if (/\d[.,]\d\d/.test(fragment.label)) return false;
  return CONTINUATION_START.test(fragment.label) || getIndentation(fragment) > getIndentation(item);
}

function isNameStart(fragment: ScannedLine, item: ScannedLine, isAmongItems: boolean): boolean {
  if (fragment.label.length < MIN_WRAPPED_LENGTH || hasLeadingCode(item)) return false;
  if (REFERENCE_TEXT.test(fragment.label) || fragment.text.trimEnd().endsWith(':')) return false;
  if (CONTINUATION_START.test(item.label) && !CONTINUATION_START.test(fragment.label)) return true;
  if (getIndentation(item) > getIndentation(fragment)) return true;
  return isAmongItems && fragment.label.length >= item.label.length;
}

/** Joins names that were wrapped onto two lines. */
export function joinWrappedNames(bodyLines: ScannedLine[]): ScannedLine[] {
  const lines: ScannedLine[] = [];
  let isAmongItems = false;
  for (const line of bodyLines) {
    const previous = lines.at(-1);
    if (isItemLine(previous) && isFragment(line) && isNameEnd(line, previous)) {
      lines[lines.length - 1] = { ...previous, label: `${previous.label} ${line.label}` };
    } else if (
      isFragment(previous) &&
      isItemLine(line) &&
      isNameStart(previous, line, isAmongItems || lines.at(-2)?.kind === 'heading')
    ) {
      lines[lines.length - 1] = {
        ...line,
        lineNumber: previous.lineNumber,
        label: `${previous.label} ${line.label}`,
        printedQuantity: line.printedQuantity ?? previous.printedQuantity,
      };
    } else lines.push(line);
    isAmongItems ||= line.cents !== null;
  }
  return lines;
}
