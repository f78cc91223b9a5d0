import { extractAmount, normalizeAmounts, type AmountSyntax } from '@/lib/receipt/amounts';
import { classifyLabel, splitWords, SUM_KINDS } from '@/lib/receipt/classify-label';
import { containsDate } from '@/lib/receipt/printed-date';
import { explainsAmount, findQuantities } from '@/lib/receipt/printed-quantity';
import type { LineKind, PrintedQuantity, ScannedLine } from '@/lib/receipt/types';

type LineFields = {
  remainingText: string;
  cents: number | null;
  printedQuantity: PrintedQuantity | null;
};

/** Longer lines are not searched, which bounds the cost of every pattern. */
const MAX_LINE_LENGTH = 200;
const LEADING_CODE =
  /^(?:\(\d{1,2}\) ?)?(\d{5,14}|\d{3,4}(?= +(?!(?:G|GR|ML|g|gr|ml) )\p{L}{2}| {2}|$))(?: +|$)/u;
const EMBEDDED_CODE = /(?:^| )(\d[\dO]{6,13})[A-Z]{0,2}(?: {1,2}[A-Z]{1,2}$|(?= |$))/;
/** A tax letter, a weighing mark or a tax rate in a column before the name. */
const LEADING_MARK =
  /^(?:[A-Z](?= +\d{4})|[A-Z](?= {2})|WT|\d\d?[.,]\d\d? ?%|\d\d? ?%(?= {2})) +(?=\S)/;
/** Unit price and discount columns that are left at the end of a name. */
const PRICE_COLUMNS = /(?: \d{1,4}[.,]\d\d){2,4}$/;
const TIME_RANGE = /(?<!\d)[012]?\d[.:][0-5]\d ?- ?[012]\d[.:][0-5]\d/;
const SEPARATOR = /^[-=*_#.~ ]{3,}$/;
const NAME_WORD = /\p{L}{3}/u;
const SUMMARY_KINDS: LineKind[] = [...SUM_KINDS, 'tender'];

/** Accepts a quantity beside a name only if it explains the amount: "6 x 0.33" may be a size. */
function extractFields(text: string, syntax: AmountSyntax): LineFields {
  const plainFields = { ...extractAmount(text, syntax), printedQuantity: null };
  const mayHoldQuantity = plainFields.cents === null || /\d/.test(plainFields.remainingText);
  if (!mayHoldQuantity) return plainFields;

  const readings = findQuantities(text, syntax).map(({ printedQuantity, remainingText }) => ({
    ...extractAmount(remainingText.trimEnd(), syntax),
    printedQuantity,
  }));
  return (
    readings.find(
      ({ cents, printedQuantity }) => cents !== null && explainsAmount(printedQuantity, cents),
    ) ??
    readings.find(
      ({ cents, printedQuantity, remainingText }) =>
        cents === null || printedQuantity.unitCents === null || !NAME_WORD.test(remainingText),
    ) ??
    plainFields
  );
}

/** Removes the cells after a name: tax letters, tax rates and other amounts. */
function removeTrailingCells(text: string): string {
  const [firstCell = '', ...cells] = text.split(/ {2,}/);
  const isNameCell = (cell: string): boolean =>
    !/^(?:[A-Z]{1,2}|\d{5,}|[*#=:|-]+|-?\d+[.,]\d\d ?(?:%|each|ea|\/ ?\w{1,4})?|\d\d? ?%)$/.test(
      cell,
    );
  const hasName = NAME_WORD.test(firstCell);
  return [firstCell, ...(hasName ? cells.filter(isNameCell) : cells)].join('  ');
}

function removeLeadingMark(text: string): string {
  return NAME_WORD.test(text) ? text.replace(LEADING_MARK, '') : text;
}

function extractItemCode(text: string): { label: string; itemCode: string | null } {
  const match = LEADING_CODE.exec(text) ?? EMBEDDED_CODE.exec(text);
  if (!match) return { label: text, itemCode: null };
  return { label: text.replace(match[0], '  ').trim(), itemCode: match[1] ?? null };
}

function scanText(text: string, syntax: AmountSyntax): Omit<ScannedLine, 'text' | 'lineNumber'> {
  const { remainingText, cents, printedQuantity } = extractFields(text, syntax);
  const { label: rawLabel, itemCode } = extractItemCode(removeLeadingMark(remainingText.trim()));
  const label = removeTrailingCells(rawLabel)
    .replace(PRICE_COLUMNS, '')
    .replace(cents === null ? /[\s:=@]+$/ : /[\s:=@*-]+$|\.{2,}$/, '');
  const words = splitWords(label);
  const kind = classifyLabel(label, words, cents);
  return { kind, label, words, itemCode, cents, printedQuantity, isPairingUncertain: false };
}

/** Splits one printed line into its label, item code, quantity and amount. */
export function scanLine(text: string, lineNumber: number, syntax: AmountSyntax): ScannedLine {
  const createLine = (kind: LineKind): ScannedLine => ({
    ...scanText('', syntax),
    text,
    lineNumber,
    kind,
  });
  const compactText = text.trim().replace(/ {3,}/g, '  ');
  if (compactText.length > MAX_LINE_LENGTH) return createLine('text');
  if (SEPARATOR.test(compactText)) return createLine('heading');
  if (containsDate(compactText) || TIME_RANGE.test(compactText)) {
    const hasAmountCell = / {2}-?\p{Sc}?\d+[.,]\d\d\D{0,4}$/u.test(compactText);
    if (!hasAmountCell || !NAME_WORD.test(compactText)) return createLine('note');
  }

  const normalizedText = normalizeAmounts(compactText).trim();
  const fields = scanText(normalizedText, syntax);

  const ungroupedText = normalizedText.replace(/ (\d{1,3}) (?=\d{3}(?:[.,]\d\d)?\D*$)/, ' $1');
  if (ungroupedText === normalizedText) return { ...fields, text, lineNumber };

  // "1 234,50" may be a count and an amount, unless the line is a sum or its arithmetic agrees.
  const ungroupedFields = scanText(ungroupedText, syntax);
  const { kind, cents, printedQuantity } = ungroupedFields;
  const isOneAmount =
    SUMMARY_KINDS.includes(kind) ||
    (cents !== null && printedQuantity !== null && explainsAmount(printedQuantity, cents));
  return { ...(isOneAmount ? ungroupedFields : fields), text, lineNumber };
}
