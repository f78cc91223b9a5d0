import type { ColorName } from '@/constants/theme';
import { formatMoney } from '@/lib/money';
import { formatUnitPrice, getLineTotal } from '@/lib/price';
import { formatQuantity } from '@/lib/quantity';
import { joinDetails } from '@/lib/text';
import type { ClosedTripItem } from '@/services/database/repositories/closed-trip';
import type { MoneyFormat } from '@/types/domain';

type Item = Pick<ClosedTripItem, 'quantity' | 'unit' | 'paidPrice' | 'estimatedPrice'>;
type Comparison = { note: string | null; noteColor: ColorName };

/** `cents` is the line total paid, or else the estimated one, which `note` then says. */
type PaidItemLabels = Comparison & { details: string; cents: number | null };

function compareWithEstimate(item: Item, format: MoneyFormat): Comparison {
  const { paidPrice, estimatedPrice, quantity } = item;
  if (!estimatedPrice) return { note: null, noteColor: 'textSecondary' };
  if (!paidPrice) return { note: 'estimate', noteColor: 'textSecondary' };

  const estimatedCents = getLineTotal(estimatedPrice, quantity);
  const excessCents = getLineTotal(paidPrice, quantity) - estimatedCents;
  if (excessCents === 0) {
    const note = paidPrice.source === 'confirmed' ? 'confirmed' : 'as estimated';
    return { note, noteColor: 'textSecondary' };
  }
  const estimate = `est. ${formatMoney(estimatedCents, format)}`;
  return excessCents > 0
    ? { note: `↑ ${estimate}`, noteColor: 'warning' }
    : { note: `↓ ${estimate}`, noteColor: 'success' };
}

export function getPaidItemLabels(item: Item, format: MoneyFormat): PaidItemLabels {
  const { paidPrice, estimatedPrice, quantity, unit } = item;
  const price = paidPrice ?? estimatedPrice;
  const isInferred = paidPrice ? paidPrice.source === 'inferred' : estimatedPrice?.isInferred;
  return {
    details: joinDetails(
      formatQuantity(quantity, unit, format.locale),
      price ? formatUnitPrice(price, unit, format) : 'no price',
      isInferred && 'inferred',
    ),
    cents: price && getLineTotal(price, quantity),
    ...compareWithEstimate(item, format),
  };
}
