import { matchAmount } from '@/lib/amount-text';
import type { ItemEntryResult } from '@/lib/item-entry';
import { reviewItemText, type PastedLine } from '@/lib/pasted-items';
import type { ItemInput } from '@/types/domain';

/** `index` is the line's position in the paste. */
export type PasteReviewLine = PastedLine & { index: number; isIncluded: boolean };

export type PasteReview = { lines: PasteReviewLine[]; headings: string[] };

/** A line that was ticked in the pasted text is already bought, so it starts left out. */
export function createPasteReviewLines(lines: PastedLine[]): PasteReviewLine[] {
  return lines.map((line, index) => ({ ...line, index, isIncluded: !line.isChecked }));
}

/** True for a flagged line that the shopper has neither corrected nor left out. */
export function isUnsettled(line: PasteReviewLine): boolean {
  return line.status === 'flagged' && line.isIncluded;
}

/** The entry of the flagged `text` without its amount (`flour` of `2 cups flour`), if it has one. */
export function findEntryWithoutAmount(text: string, locale: string): ItemInput | null {
  const rest = matchAmount(text, locale)?.rest;
  const line = rest ? reviewItemText(rest, { locale }) : null;
  return line?.status === 'ready' && line.entry.quantity === null ? line.entry : null;
}

/** Parses the corrected `text` of one pasted line. */
export function parseLineText(text: string, locale: string): ItemEntryResult {
  const line = reviewItemText(text.trim(), { locale });
  return line.status === 'ready'
    ? { ok: true, entry: line.entry }
    : { ok: false, reason: line.reason };
}
