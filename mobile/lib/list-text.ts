import { parsePastedItems } from '@/lib/pasted-items';
import { formatQuantityInput } from '@/lib/quantity';
import { UNIT_LABELS } from '@/lib/units';
import type { Item } from '@/types/domain';

type SharedItem = Pick<Item, 'name' | 'quantity' | 'unit'>;

/** `1.234` is a grouped integer in some locales; `1.2340` is a decimal in all. */
const AMBIGUOUS_DECIMAL = /^[1-9]\d{0,2}[.,]\d{3}$/;

function formatAmount({ quantity, unit }: SharedItem, locale: string): string {
  const numberText = formatQuantityInput(quantity, locale).replace(AMBIGUOUS_DECIMAL, '$&0');
  return `${numberText} ${unit === 'unit' ? '×' : UNIT_LABELS[unit]}`;
}

/** Quotes the name only where the unquoted line would be read as another item. */
function formatItemLine(item: SharedItem, locale: string): string {
  const prefix = `- ${formatAmount(item, locale)} `;
  const result = parsePastedItems(prefix + item.name, { locale });
  const line = result.ok ? result.lines[0] : undefined;
  const isReadBack = line?.status === 'ready' && line.entry.name === item.name;
  return isReadBack ? prefix + item.name : `${prefix}"${item.name}"`;
}

/**
 * Formats `list` as plain text without prices. In any locale, `parsePastedItems` reads back the
 * same items, with the list's name as the only heading.
 */
export function formatListText(
  list: { name: string; items: readonly SharedItem[] },
  { locale }: { locale: string },
): string {
  return [`# ${list.name}`, ...list.items.map((item) => formatItemLine(item, locale))].join('\n');
}
