import sumBy from 'lodash/sumBy';
import takeWhile from 'lodash/takeWhile';

import {
  findDiscountedPurchase,
  findVoidedPurchase,
  isAlreadyDeducted,
  voidPieces,
  type Purchase,
} from '@/lib/receipt/discounts';
import type { AdjustmentKind, ReceiptAdjustment, ScannedLine } from '@/lib/receipt/types';

export type Ledger = {
  purchases: Purchase[];
  adjustments: ReceiptAdjustment[];
  taxLines: ScannedLine[];
  /** The last printed subtotal. */
  subtotalCents: number | null;
};

type LedgerState = Ledger & {
  discountCents: number;
  discountCount: number;
  regularPriceCents: number | null;
  isAfterSubtotal: boolean;
  trailingDiscounts: ScannedLine[];
};

export function sumLedger({ purchases, adjustments }: Ledger): number {
  return sumBy(purchases, 'totalCents') + sumBy(adjustments, 'cents');
}

export function createAdjustment(
  kind: AdjustmentKind,
  { label, lineNumber }: ScannedLine,
  cents: number,
): ReceiptAdjustment {
  return { kind, label: label.replace(/ +/g, ' '), cents, lineNumber };
}

function findTrailingDiscounts(lines: ScannedLine[]): ScannedLine[] {
  const lastItemIndex = lines.findLastIndex(
    ({ kind, cents }) => kind === 'text' && (cents ?? 0) > 0,
  );
  return takeWhile(lines.slice(lastItemIndex + 1), ({ kind }) => kind !== 'subtotal')
    .filter(({ kind, cents }) => kind === 'discount' || (kind !== 'deposit' && (cents ?? 0) < 0))
    .filter(({ kind }) => kind !== 'discountTotal');
}

/** Tests whether a discount of `cents` only restates what earlier lines already took off. */
function isRestatedDiscount(state: LedgerState, line: ScannedLine, cents: number): boolean {
  const { regularPriceCents, purchases, discountCents, discountCount, subtotalCents } = state;
  if (regularPriceCents !== null && regularPriceCents - cents === purchases.at(-1)?.totalCents) {
    return true;
  }
  if (!state.isAfterSubtotal && isAlreadyDeducted(purchases.at(-1), cents)) return true;
  if (!state.isAfterSubtotal || cents !== discountCents) return false;
  const isUnsigned = line.cents === cents;
  return isUnsigned || discountCount > 1 || subtotalCents === sumLedger(state) + cents;
}

function applyDiscount(state: LedgerState, line: ScannedLine, cents: number): void {
  if (cents === 0 || isRestatedDiscount(state, line, cents)) return;

  const isTrailing = line.lineNumber >= (state.trailingDiscounts[0]?.lineNumber ?? Infinity);
  const purchase = findDiscountedPurchase(line, cents, {
    purchases: line.kind === 'discountTotal' ? [] : state.purchases,
    isAfterSubtotal: state.isAfterSubtotal,
    trailingDiscounts: isTrailing ? state.trailingDiscounts : [],
  });
  if (purchase) purchase.totalCents -= cents;
  else state.adjustments.push(createAdjustment('discount', line, -cents));
  state.discountCents += cents;
  state.discountCount += 1;
}

function applyReversal(state: LedgerState, line: ScannedLine, cents: number): void {
  const purchase = findVoidedPurchase(line, state.purchases);
  if (!purchase) {
    if (!voidPieces(line, state.purchases)) applyDiscount(state, line, cents);
    return;
  }

  state.purchases.splice(state.purchases.lastIndexOf(purchase), 1);
  const remainingCents = purchase.totalCents - cents;
  if (remainingCents < 0)
    state.adjustments.push(createAdjustment('discount', line, remainingCents));
}

function applyItem(state: LedgerState, line: ScannedLine, cents: number): void {
  if (cents < 0) applyReversal(state, line, -cents);
  else if (state.isAfterSubtotal && line.text.includes('%') && cents < sumLedger(state) / 4) {
    state.taxLines.push({ ...line, kind: 'salesTax' });
  } else if (cents > 0 || (line.kind === 'text' && !state.isAfterSubtotal)) {
    state.purchases.push({ line, totalCents: cents });
    state.regularPriceCents = null;
    state.isAfterSubtotal = false;
  }
}

function applyLine(state: LedgerState, line: ScannedLine, deductsSavings: boolean): void {
  const { kind, cents } = line;
  if (cents === null) return;

  const lastPurchase = state.purchases.at(-1);
  switch (kind) {
    case 'text':
    case 'unlabeled':
      return applyItem(state, line, cents);
    case 'void':
      return applyReversal(state, line, Math.abs(cents));
    case 'discount':
      return applyDiscount(state, line, Math.abs(cents));
    case 'saving':
      if (deductsSavings) applyDiscount(state, line, Math.abs(cents));
      return;
    case 'discountTotal':
      if (deductsSavings && state.discountCount === 0) applyDiscount(state, line, Math.abs(cents));
      return;
    case 'loyaltyPrice':
      if (cents < 0) applyDiscount(state, line, -cents);
      else if (lastPurchase) lastPurchase.totalCents = Math.min(lastPurchase.totalCents, cents);
      return;
    case 'regularPrice':
      state.regularPriceCents = cents;
      return;
    case 'deposit':
    case 'fee':
    case 'rounding':
      if (cents !== 0) state.adjustments.push(createAdjustment(kind, line, cents));
      return;
    case 'salesTax':
    case 'vat':
      state.taxLines.push(line);
      return;
    case 'subtotal':
      state.subtotalCents = cents;
      state.isAfterSubtotal = true;
  }
}

/**
 * Books every amount of `lines` as a purchase, a discount on one, or an adjustment.
 * `deductsSavings` says whether "you saved" lines are still to be taken off the prices.
 */
export function buildLedger(lines: ScannedLine[], deductsSavings: boolean): Ledger {
  const state: LedgerState = {
    purchases: [],
    adjustments: [],
    taxLines: [],
    subtotalCents: null,
    discountCents: 0,
    discountCount: 0,
    regularPriceCents: null,
    isAfterSubtotal: false,
    trailingDiscounts: findTrailingDiscounts(lines),
  };
  for (const line of lines) applyLine(state, line, deductsSavings);
  return state;
}
