import { validateItemEntry } from '@/lib/item-entry';
import { removePreparation, splitItemPhrases } from '@/lib/item-phrases';
import { cleanName } from '@/lib/names';
import { formatQuantity } from '@/lib/quantity';
import type { ItemInput, ParseFailure } from '@/types/domain';

/** `text` is the pasted text without its list marker; `isChecked` is true for a ticked checkbox. */
export type PastedLine = { text: string; isChecked: boolean } & (
  { status: 'ready'; entry: ItemInput } | { status: 'flagged'; reason: string }
);

/** `headings` are the lines that name a list or a section instead of an item. */
export type PastedItemsResult =
  { ok: true; lines: PastedLine[]; headings: string[] } | ParseFailure;

type SourceLine = { text: string; heading: string | null; hasMarker: boolean; isChecked: boolean };

export const MAX_PASTE_LENGTH = 50_000;
export const MAX_PASTE_ITEM_COUNT = 500;

const LINE_BREAK = /[\r\n\v\f\u0085\u2028\u2029]+/;
const LIST_MARKER =
  /^(?:(?:[-–—*+>•◦‣⁃·▪▫■□▢●○◯☐☑☒✓✔✅⬜]\ufe0f?|\[[ xX✓]?\]|\(?\d{1,3}\)|\d{1,3}\.(?!\d)|[\u{1f300}-\u{1faff}]\ufe0f? ) ?)+/u;
const CHECKED_MARKER = /\[[xX✓]\]|[☑☒✓✔✅]/;
const RULER = /^[-–—_=*~.]+$/;
const MARKED_HEADING = /^(?:#{1,6} (.+)|\*\*([^*]+?):?\*\*:?)$/;
const PLAIN_HEADING =
  /^(?:ingredients|(?:shopping|grocery) list|groceries|(?:serves|makes) \d+|for the [^,:]+|.+:)$/i;
/** The `Dairy:` of `Dairy: milk, eggs`. In `milk: 2` the text before the colon is a name. */
const INLINE_HEADING = /^([^:,;\d]+): (?=[^:,]*,[^:]*$)(?=[^,]*\p{L}{3})/u;
const LINK = /\bhttps?:\/\/|\bwww\./i;

function readSourceLines(line: string): SourceLine[] {
  const plainLine: SourceLine = { text: line, heading: null, hasMarker: false, isChecked: false };
  const markedHeading = MARKED_HEADING.exec(line);
  if (markedHeading)
    return [{ ...plainLine, heading: markedHeading[1] ?? markedHeading[2] ?? line }];

  const [marker] = LIST_MARKER.exec(line) ?? [];
  if (marker !== undefined) {
    const text = line.slice(marker.length);
    if (/^[^,]+:$/.test(text)) return [{ ...plainLine, heading: text.slice(0, -1) }];
    const isChecked = CHECKED_MARKER.test(marker);
    return text === '' ? [] : [{ ...plainLine, text, hasMarker: true, isChecked }];
  }
  if (PLAIN_HEADING.test(line)) return [{ ...plainLine, heading: line.replace(/ ?:$/, '') }];

  const [prefix, heading] = INLINE_HEADING.exec(line) ?? [];
  if (prefix === undefined || heading === undefined) return [plainLine];
  return [
    { ...plainLine, heading },
    { ...plainLine, text: line.slice(prefix.length) },
  ];
}

/** Reviews the text of one item, also after the shopper has corrected a flagged line. */
export function reviewItemText(text: string, { locale }: { locale: string }): PastedLine {
  const line = { text, isChecked: false };
  if (LINK.test(text) && !text.includes('"')) {
    return { ...line, status: 'flagged', reason: 'This looks like a link, not an item' };
  }
  const result = validateItemEntry(text.endsWith('"') ? text : removePreparation(text), { locale });
  return result.ok
    ? { ...line, status: 'ready', entry: result.entry }
    : { ...line, status: 'flagged', reason: result.reason };
}

/** True if the first line is the only one without a list marker, and so is probably a title. */
function hasUnmarkedTitle([firstLine, ...otherLines]: SourceLine[]): boolean {
  if (!firstLine || firstLine.hasMarker || firstLine.heading !== null) return false;
  return (
    otherLines.length > 1 && otherLines.every((line) => line.hasMarker || line.heading !== null)
  );
}

/**
 * Parses a message, a note or a recipe's ingredients into lines to review. A line with a list
 * marker is one item; any other line is split at its commas.
 */
export function parsePastedItems(text: string, { locale }: { locale: string }): PastedItemsResult {
  if (text.length > MAX_PASTE_LENGTH) {
    const limit = formatQuantity(MAX_PASTE_LENGTH, 'unit', locale);
    return {
      ok: false,
      reason: `That's too much text. Paste at most ${limit} characters at a time`,
    };
  }

  const sourceLines = text
    .split(LINE_BREAK)
    .map(cleanName)
    .filter((line) => line !== '' && !RULER.test(line))
    .flatMap(readSourceLines);
  const titleLine = hasUnmarkedTitle(sourceLines) ? sourceLines[0] : undefined;
  const itemLines = sourceLines.flatMap((line) => {
    if (line.heading !== null) return [];
    if (line.hasMarker || line === titleLine) return [line];
    return splitItemPhrases(line.text).map((phrase) => ({ ...line, text: phrase }));
  });
  if (itemLines.length === 0) return { ok: false, reason: 'There are no items in this text' };
  if (itemLines.length > MAX_PASTE_ITEM_COUNT) {
    return { ok: false, reason: `Paste at most ${MAX_PASTE_ITEM_COUNT} items at a time` };
  }

  const lines = itemLines.map((line): PastedLine => {
    const { text: itemText, isChecked } = line;
    return line === titleLine
      ? {
          text: itemText,
          isChecked,
          status: 'flagged',
          reason: 'This looks like a title, not an item',
        }
      : { ...reviewItemText(itemText, { locale }), isChecked };
  });
  return { ok: true, lines, headings: sourceLines.flatMap((line) => line.heading ?? []) };
}
