import { formatMoney } from '@/lib/money';
import { getLineTotal } from '@/lib/price';
import { roundUpToPackages } from '@/lib/quantity';
import type { Estimate, Item, MoneyFormat, Price, TripItem } from '@/types/domain';

/** The fields that decide a row's cost. List rows lack the two trip fields. */
export type CostedItem = Pick<Item, 'quantity' | 'packageQuantity'> & {
  estimatedPrice: Price | null;
} & Partial<Pick<TripItem, 'typedPrice' | 'isQuantityEdited'>>;

export type BudgetStatus = { direction: 'over' | 'under'; cents: number; isExact: boolean };

/** The quantity that reaches the till: whole packs, unless the shopper set it. */
export function getPurchaseQuantity(item: CostedItem): number {
  return item.isQuantityEdited
    ? item.quantity
    : roundUpToPackages(item.quantity, item.packageQuantity);
}

/** The row's cost at the till: typed price, else estimated price, else null. */
export function getItemTotal(item: CostedItem): number | null {
  const price = item.typedPrice ?? item.estimatedPrice;
  return price ? getLineTotal(price, getPurchaseQuantity(item)) : null;
}

/** Sums `lineTotals`, in which null is an unknown price. */
export function sumLineTotals(lineTotals: (number | null)[]): Estimate {
  let cents = 0;
  let unpricedCount = 0;
  for (const lineTotal of lineTotals) {
    if (lineTotal === null) unpricedCount += 1;
    else cents += lineTotal;
  }
  return { cents, isComplete: unpricedCount === 0, unpricedCount };
}

export function estimateItems(items: CostedItem[]): Estimate {
  return sumLineTotals(items.map(getItemTotal));
}

/** Gives `$5.00`, or `from $5.00` while a price is unknown. */
export function formatEstimate(
  { cents, isComplete }: Pick<Estimate, 'cents' | 'isComplete'>,
  format: MoneyFormat,
): string {
  return isComplete ? formatMoney(cents, format) : `from ${formatMoney(cents, format)}`;
}

export function getBudgetStatus(budgetCents: number, estimate: Estimate): BudgetStatus {
  const remainingCents = budgetCents - estimate.cents;
  return {
    direction: remainingCents < 0 ? 'over' : 'under',
    cents: Math.abs(remainingCents),
    isExact: estimate.isComplete,
  };
}

export function formatBudgetStatus(status: BudgetStatus, format: MoneyFormat): string {
  const label = `${formatMoney(status.cents, format)} ${status.direction}`;
  if (status.isExact) return status.cents === 0 ? 'On budget' : label;
  return status.direction === 'over' ? `at least ${label}` : `up to ${label}`;
}

/** The estimate of `items`, or undefined while none of them has a price. */
export function formatSubtotal(items: Item[], format: MoneyFormat): string | undefined {
  const estimate = estimateItems(items);
  return estimate.unpricedCount < items.length ? formatEstimate(estimate, format) : undefined;
}
