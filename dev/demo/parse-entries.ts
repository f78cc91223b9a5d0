import { parseItemEntry } from '@/lib/item-entry';
import type { ItemInput } from '@/types/domain';

/** `text` holds items as a shopper types them, separated by commas. */
export function parseEntries(text: string): ItemInput[] {
  return text.split(', ').map((entry) => parseItemEntry(entry, { locale: 'en-US' }));
}
