import { sumLineTotals } from '@/lib/estimate';
import { findLineTotal } from '@/lib/price';
import type { Estimate, Price, PriceSource, TripOutcome } from '@/types/domain';

/** A bought item; `quantity` is the quantity paid for. */
type ClosingItem = {
  id: string;
  quantity: number;
  estimatedPrice: Price | null;
  typedPrice: Price | null;
};

export type ClosingInput = {
  items: ClosingItem[];
  receiptCents: number;
  /** Tax, deposits and coupons; signed. */
  adjustmentCents: number;
  toleranceCents: number;
  /** False when the shopper chose to leave out the inferred price. */
  isInferenceAccepted: boolean;
};

type ClosingObservation = { itemId: string; price: Price; source: PriceSource };

export type ClosingResult = {
  outcome: TripOutcome;
  observations: ClosingObservation[];
  /** Line totals (typed, else estimated) plus the adjustment. */
  expectedCents: number;
  /** The part of the receipt that no line explains; 0 once an inferred price has absorbed it. */
  differenceCents: number;
  /** From estimated prices only, so that typed prices never improve the recorded accuracy. */
  estimate: Estimate;
  errorPct: number | null;
  /** The error over the estimated lines, known whenever all other lines were typed. */
  pricedErrorPct: number | null;
};

/** The signed error as a share of `paidCents`, or null if nothing was paid. */
export function getErrorPct(paidCents: number, estimateCents: number): number | null {
  return paidCents > 0 ? ((paidCents - estimateCents) / paidCents) * 100 : null;
}

function getPricedErrorPct(input: ClosingInput, estimate: Estimate): number | null {
  const newItems = input.items.filter((item) => !item.estimatedPrice);
  const newItemSum = sumLineTotals(
    newItems.map((item) => findLineTotal(item.typedPrice, item.quantity)),
  );
  if (!newItemSum.isComplete || newItems.length === input.items.length) return null;
  return getErrorPct(input.receiptCents - input.adjustmentCents - newItemSum.cents, estimate.cents);
}

function getTypedObservations(items: ClosingItem[]): ClosingObservation[] {
  return items.flatMap(({ id, typedPrice }) =>
    typedPrice && typedPrice.cents > 0 ? [{ itemId: id, price: typedPrice, source: 'typed' }] : [],
  );
}

function getConfirmedObservations(items: ClosingItem[]): ClosingObservation[] {
  return items.flatMap(({ id, typedPrice, estimatedPrice }) => {
    if (typedPrice || !estimatedPrice) return [];
    const { cents, perQuantity } = estimatedPrice;
    return [{ itemId: id, price: { cents, perQuantity }, source: 'confirmed' }];
  });
}

/** Decides what a receipt total teaches about the prices of `input.items`. */
export function evaluateClosing(input: ClosingInput): ClosingResult {
  const { items, receiptCents, adjustmentCents } = input;
  const estimate = sumLineTotals(
    items.map((item) => findLineTotal(item.estimatedPrice, item.quantity)),
  );
  const lineSum = sumLineTotals(
    items.map((item) => findLineTotal(item.typedPrice ?? item.estimatedPrice, item.quantity)),
  );
  const expectedCents = lineSum.cents + adjustmentCents;
  const differenceCents = receiptCents - expectedCents;
  const partialResult: ClosingResult = {
    outcome: 'partial',
    observations: getTypedObservations(items),
    expectedCents,
    differenceCents,
    estimate,
    errorPct: estimate.isComplete
      ? getErrorPct(receiptCents - adjustmentCents, estimate.cents)
      : null,
    pricedErrorPct: getPricedErrorPct(input, estimate),
  };

  if (lineSum.isComplete && Math.abs(differenceCents) <= input.toleranceCents) {
    const observations = [...partialResult.observations, ...getConfirmedObservations(items)];
    return { ...partialResult, outcome: 'confirmed', observations };
  }

  const unpricedItem = items.find((item) => !item.typedPrice && !item.estimatedPrice);
  const isInferable = lineSum.unpricedCount === 1 && differenceCents > 0;
  if (unpricedItem && isInferable && input.isInferenceAccepted) {
    const inferredObservation: ClosingObservation = {
      itemId: unpricedItem.id,
      price: { cents: differenceCents, perQuantity: unpricedItem.quantity },
      source: 'inferred',
    };
    const observations = [...partialResult.observations, inferredObservation];
    return { ...partialResult, outcome: 'inferred', observations, differenceCents: 0 };
  }

  return partialResult;
}
