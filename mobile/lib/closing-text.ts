import type { ClosingResult } from '@/lib/closing';
import { findInference, getBoughtItems, type ClosingDraft } from '@/lib/closing-draft';
import { estimateItems } from '@/lib/estimate';
import { formatMoney } from '@/lib/money';
import { formatUnitPrice } from '@/lib/price';
import { formatCount, joinDetails } from '@/lib/text';
import type { Estimate, MoneyFormat } from '@/types/domain';

function sumBoughtItems(draft: ClosingDraft): Estimate {
  return estimateItems(getBoughtItems(draft));
}

/** Gives `12 items · we expect $46.80`. */
export function describeExpectation(draft: ClosingDraft, format: MoneyFormat): string {
  const itemCount = getBoughtItems(draft).length;
  const { cents, isComplete, unpricedCount } = sumBoughtItems(draft);
  const amount = formatMoney(cents + draft.adjustmentCents, format);
  const expectation = isComplete ? `we expect ${amount}` : `we expect at least ${amount}`;
  return joinDetails(
    formatCount(itemCount, 'item'),
    unpricedCount < itemCount ? expectation : 'no prices yet',
  );
}

/** Explains `result`, which is that of `draft`, before it is saved. */
export function describeOutcome(
  draft: ClosingDraft,
  result: ClosingResult,
  format: MoneyFormat,
): string {
  const { outcome, differenceCents } = result;
  const difference = formatMoney(Math.abs(differenceCents), format);
  if (outcome === 'confirmed') {
    return differenceCents === 0
      ? 'The total matches what we expect.'
      : `The total is within ${difference} of what we expect.`;
  }

  const inference = findInference(draft);
  if (inference) {
    const { item, cents } = inference;
    const unitPrice = formatUnitPrice({ cents, perQuantity: item.quantity }, item.unit, format);
    return outcome === 'inferred'
      ? `That leaves ${formatMoney(cents, format)} for ${item.name} (${unitPrice}), if no other price changed.`
      : `${item.name} stays without a price, and ${difference} stays unexplained.`;
  }

  const { unpricedCount } = sumBoughtItems(draft);
  if (unpricedCount > 0 && differenceCents >= 0) {
    return `${difference} is left for ${formatCount(unpricedCount, 'item')} without a price. Add any you know, or leave it at that.`;
  }
  return `${difference} ${differenceCents > 0 ? 'more' : 'less'} than expected. Check the prices, or leave it at that.`;
}
