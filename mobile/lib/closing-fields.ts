import { applyPackageQuantity, setTypedTotal, type DraftItem } from '@/lib/closing-draft';
import { parseOptionalMoney } from '@/lib/money';
import { parseOptionalQuantity } from '@/lib/quantity';
import type { MoneyFormat } from '@/types/domain';

type TextsByItemId = Record<string, string>;

type ItemFieldResults = {
  /** Every item, with its valid pack size and line total applied. */
  items: DraftItem[];
  /** The items that have a valid pack size, rounded up to it, by item id. */
  packedItems: Record<string, DraftItem>;
  priceFailures: TextsByItemId;
  packageFailures: TextsByItemId;
};

/** Applies the typed pack sizes, then the typed line totals. An invalid total counts as blank. */
export function parseItemFields(
  baseItems: DraftItem[],
  { priceTexts, packageTexts }: { priceTexts: TextsByItemId; packageTexts: TextsByItemId },
  format: MoneyFormat,
): ItemFieldResults {
  const packageFailures: TextsByItemId = {};
  const packedItems: Record<string, DraftItem> = {};
  for (const item of baseItems) {
    const result = parseOptionalQuantity(packageTexts[item.id] ?? '', format);
    if (!result.ok) packageFailures[item.id] = result.reason;
    else if (result.quantity) packedItems[item.id] = applyPackageQuantity(item, result.quantity);
  }

  const priceFailures: TextsByItemId = {};
  const items = baseItems.map((baseItem) => {
    const item = packedItems[baseItem.id] ?? baseItem;
    const text = priceTexts[item.id];
    if (text === undefined) return item;
    const result = parseOptionalMoney(text, { ...format, range: 'nonNegative' });
    if (!result.ok) priceFailures[item.id] = result.reason;
    return setTypedTotal(item, result.ok ? result.cents : null);
  });
  return { items, packedItems, priceFailures, packageFailures };
}
