import uniqBy from 'lodash/uniqBy';

import { estimateItems, formatEstimate, formatSubtotal } from '@/lib/estimate';
import { formatMoney } from '@/lib/money';
import { formatPriceChange } from '@/lib/percent';
import { getPriceChangePct } from '@/lib/price';
import { formatQuantity } from '@/lib/quantity';
import { formatCount, joinDetails } from '@/lib/text';
import { getLikelyRange, type Trust } from '@/lib/trust';
import type { ListSummary, MoneyFormat, TripItem, TripItemSource } from '@/types/domain';

/** Gives `Weekly shop + 1 recipe`, `2 lists + 3 recipes` or `Pancakes`. */
export function formatTripOrigin(items: TripItem[]): string {
  const sources = uniqBy(
    items.flatMap((item) => item.sources).filter((source) => source.kind !== 'adhoc'),
    (source) => source.refId,
  );
  const lists = sources.filter((source) => source.kind === 'list');
  const recipeCount = sources.length - lists.length;
  if (sources.length <= 1) return sources[0]?.name ?? 'At the shop';
  const listLabel = lists.length === 1 ? lists[0]?.name : formatCount(lists.length, 'list');
  return [lists.length > 0 && listLabel, recipeCount > 0 && formatCount(recipeCount, 'recipe')]
    .filter(Boolean)
    .join(' + ');
}

/** Gives `1 of 3 · $8.07`; the subtotal is omitted while no item has a price. */
export function formatAisleProgress(items: TripItem[], format: MoneyFormat): string {
  return joinDetails(
    `${items.filter((item) => item.checked).length} of ${items.length}`,
    formatSubtotal(items, format),
  );
}

/** How the typed price compares with the known one, or null if either is missing or they match. */
export function getTypedPriceChange(
  { typedPrice, estimatedPrice }: Pick<TripItem, 'typedPrice' | 'estimatedPrice'>,
  locale: string,
): { label: string; color: 'warning' | 'success' } | null {
  if (typedPrice?.cents === 0) return { label: 'free', color: 'success' };
  if (!typedPrice || !estimatedPrice) return null;
  const changePct = getPriceChangePct(estimatedPrice, typedPrice);
  const label = formatPriceChange(changePct, locale);
  return label ? { label, color: changePct > 0 ? 'warning' : 'success' } : null;
}

function formatSourceOrigin({ kind, name }: TripItemSource): string {
  if (kind === 'adhoc') return 'added by you';
  return kind === 'recipe' ? `for ${name}` : `from ${name}`;
}

/** Gives `250 g from Weekly shop · 200 g for Pancakes · 50 g added by you`. */
export function formatItemSources({ sources, unit }: TripItem, locale: string): string {
  return joinDetails(
    ...sources.map(
      (source) => `${formatQuantity(source.quantity, unit, locale)} ${formatSourceOrigin(source)}`,
    ),
  );
}

/** The lines under the estimate that say how far to trust it. */
export function formatTrustLines(
  items: TripItem[],
  trust: Trust | undefined,
  format: MoneyFormat,
): string[] {
  const { marginPct = null, newItemCents = null, recordsAdjustments = false } = trust ?? {};
  const { unpricedCount } = estimateItems(items);
  const range = getLikelyRange(items, marginPct);
  const rangeLabel =
    range &&
    range.lowCents < range.highCents &&
    `${formatMoney(range.lowCents, format)} – ${formatMoney(range.highCents, format)}`;

  if (unpricedCount === 0) {
    return rangeLabel ? [`Likely ${rangeLabel}${recordsAdjustments ? '' : ' at the till'}`] : [];
  }
  const unpricedLine = joinDetails(
    `${unpricedCount} without a price`,
    newItemCents !== null && `new items lately averaged ${formatMoney(newItemCents, format)}`,
  );
  return rangeLabel ? [`Priced items likely ${rangeLabel}`, unpricedLine] : [unpricedLine];
}

/** Gives `14 items · $52.40`. */
export function formatListSummary(list: ListSummary, format: MoneyFormat): string {
  return joinDetails(formatCount(list.itemCount, 'item'), formatEstimate(list.estimate, format));
}
