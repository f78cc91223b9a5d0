import minBy from 'lodash/minBy';
import uniq from 'lodash/uniq';

import { getUnitRate } from '@/lib/price';
import { isValidQuantity, roundQuantity } from '@/lib/quantity';
import { findPricedRewrite, type Amount } from '@/lib/unit-rewrite';
import { UNIT_SIZES } from '@/lib/units';
import { UNITS, type PricedProduct, type Unit } from '@/types/domain';

export type AmountEvidence = {
  printedName: string;
  /** The sum of the printed weights, or of the printed counts with 1 for a line without any. */
  printedAmount: Amount;
  totalCents: number;
  /** The amount of the trip's row, or null for a product that is not on the trip. */
  listedAmount: Amount | null;
  /** True if `listedAmount` is only what recipes need, and so no evidence of the size bought. */
  isRecipeAmount: boolean;
  product: Pick<PricedProduct, 'prices' | 'packageQuantities'>;
  /** True if the shopper reviewed this printed name on an earlier receipt. */
  isRemembered: boolean;
};

/** `options` is empty if the evidence settles `amount`; otherwise it includes `amount`. */
export type AmountProposal = { amount: Amount; options: Amount[] };

/** A quantity at which the line is within this factor of the known price needs no question. */
const PRICE_MATCH_FACTOR = 1.3;
/** A row that lists this many per printed piece counts the contents of a pack, as "12 eggs" does. */
const MIN_PACKAGE_COUNT = 4;
const PRINTED_SIZE = /(?<![\d.,]|[x×] ?)(\d{1,4}(?:[.,]\d{1,2})?) ?(kg|g|ml|l|lb|oz)\b/i;

const isVolume = (unit: Unit): boolean => unit === 'l' || unit === 'ml';
const settleAmount = (amount: Amount): AmountProposal => ({ amount, options: [] });

/** The measure `amount` in `unit`, or null if they are not both weights or both volumes. */
function convertMeasure(amount: Amount, unit: Unit): Amount | null {
  if (unit === 'unit' || isVolume(unit) !== isVolume(amount.unit)) return null;
  const quantity = roundQuantity((amount.quantity * UNIT_SIZES[amount.unit]) / UNIT_SIZES[unit]);
  return isValidQuantity(quantity) ? { quantity, unit } : null;
}

/** The size in a name such as "FLOUR 1KG", in `unit`. */
function findPrintedSize(printedName: string, unit: Unit): number | undefined {
  const [, quantityText, unitText] = PRINTED_SIZE.exec(printedName) ?? [];
  if (!quantityText || !unitText) return undefined;
  const quantity = Number(quantityText.replace(',', '.'));
  return convertMeasure({ quantity, unit: unitText.toLowerCase() as Unit }, unit)?.quantity;
}

function proposeWeighedAmount(evidence: AmountEvidence): AmountProposal {
  const { printedAmount, listedAmount, product } = evidence;
  if (!listedAmount) {
    return settleAmount(findPricedRewrite(printedAmount, product.prices) ?? printedAmount);
  }
  if (listedAmount.unit === printedAmount.unit) return settleAmount(printedAmount);

  const convertedAmount = convertMeasure(printedAmount, listedAmount.unit);
  const keptAmount = convertedAmount ?? listedAmount;
  if (!evidence.isRemembered) return { amount: keptAmount, options: [keptAmount, printedAmount] };
  // The earlier answer left a price in the unit that it chose.
  const keepsListedUnit =
    !product.prices[printedAmount.unit] || (convertedAmount && product.prices[listedAmount.unit]);
  return settleAmount(keepsListedUnit ? keptAmount : printedAmount);
}

/** The quantities in `unit` that a pack size, the row or the receipt states, likeliest first. */
function listStatedQuantities(evidence: AmountEvidence, unit: Unit): number[] {
  const { printedAmount, listedAmount, product } = evidence;
  const count = printedAmount.quantity;
  const packageSizes = [
    product.packageQuantities[unit],
    findPrintedSize(evidence.printedName, unit),
  ];
  const listedQuantity = listedAmount?.quantity ?? 0;
  const isListedPossible = unit !== 'unit' || listedQuantity % count === 0;
  const quantities = [
    ...packageSizes.map((size) => count * (size ?? 0)),
    isListedPossible ? listedQuantity : 0,
    unit === 'unit' ? count : 0,
    listedQuantity,
  ];
  return uniq(quantities.map(roundQuantity).filter(isValidQuantity));
}

/** The stated quantities, then the printed count of the size last paid for. */
function listPossibleQuantities(evidence: AmountEvidence, unit: Unit): number[] {
  const previousSize = evidence.product.prices[unit]?.perQuantity ?? 0;
  const previousQuantity = roundQuantity(evidence.printedAmount.quantity * previousSize);
  return uniq([...listStatedQuantities(evidence, unit), previousQuantity].filter(isValidQuantity));
}

/** The quantities in `unit` that may be proposed. The other possible ones are only offered. */
function listLikelyQuantities(evidence: AmountEvidence, unit: Unit): number[] {
  // The size last paid for is assumed only for a printed name that was reviewed before.
  const quantities = evidence.isRemembered
    ? listPossibleQuantities(evidence, unit)
    : listStatedQuantities(evidence, unit);
  const count = evidence.printedAmount.quantity;
  const listedQuantity = evidence.listedAmount?.quantity ?? 0;
  const isListedAsContents = unit === 'unit' && listedQuantity >= count * MIN_PACKAGE_COUNT;
  return isListedAsContents ? quantities.filter((quantity) => quantity !== count) : quantities;
}

/** The log ratio between the line's price at `amount` and the known price; infinite without both. */
function getPriceDistance({ product, totalCents }: AmountEvidence, amount: Amount): number {
  const price = product.prices[amount.unit];
  if (!price || totalCents <= 0) return Infinity;
  return Math.abs(Math.log(totalCents / amount.quantity / getUnitRate(price)));
}

/** True if the receipt counts several loose pieces, and at least as many as the row lists. */
function isLooseCount({ printedAmount, listedAmount, product }: AmountEvidence): boolean {
  if (listedAmount?.unit !== 'unit' || product.packageQuantities.unit) return false;
  return printedAmount.quantity > 1 && printedAmount.quantity >= listedAmount.quantity;
}

/** True if an earlier answer for a recipe's measure left a price per piece, and none in `unit`. */
function isRememberedAsPieces(evidence: AmountEvidence, unit: Unit): boolean {
  const { isRecipeAmount, isRemembered, product } = evidence;
  return isRecipeAmount && isRemembered && !product.prices[unit] && Boolean(product.prices.unit);
}

/** True if the only evidence for `amount` is the measure that recipes need. */
function isOnlyRecipeMeasure(evidence: AmountEvidence, { quantity, unit }: Amount): boolean {
  return (
    evidence.isRecipeAmount &&
    unit !== 'unit' &&
    quantity === evidence.listedAmount?.quantity &&
    listStatedQuantities(evidence, unit).length === 1
  );
}

/** Offers every possible amount in `unit`. A null `likelyAmount` proposes the printed count. */
function proposeOptions(
  evidence: AmountEvidence,
  unit: Unit,
  likelyAmount: Amount | null,
): AmountProposal {
  const { printedAmount, listedAmount } = evidence;
  const amount = likelyAmount ?? printedAmount;
  const options = listPossibleQuantities(evidence, unit).map((quantity) => ({ quantity, unit }));
  if (unit !== 'unit' && (!listedAmount || !likelyAmount)) options.unshift(printedAmount);
  return options.length > 1 ? { amount, options } : settleAmount(amount);
}

function proposeCountedAmount(evidence: AmountEvidence): AmountProposal {
  const { printedAmount, listedAmount, product } = evidence;
  const unit = listedAmount?.unit ?? UNITS.find((candidate) => product.prices[candidate]) ?? 'unit';
  if (isLooseCount(evidence) || isRememberedAsPieces(evidence, unit)) {
    return settleAmount(printedAmount);
  }

  const likelyAmounts = listLikelyQuantities(evidence, unit).map((quantity) => ({
    quantity,
    unit,
  }));
  const amount = minBy(likelyAmounts, (candidate) => getPriceDistance(evidence, candidate));
  if (!amount) return proposeOptions(evidence, unit, null);
  if (getPriceDistance(evidence, amount) <= Math.log(PRICE_MATCH_FACTOR))
    return settleAmount(amount);
  return proposeOptions(evidence, unit, isOnlyRecipeMeasure(evidence, amount) ? null : amount);
}

/** Decides how much of a product its receipt lines paid for, or which amounts to ask about. */
export function proposeAmount(evidence: AmountEvidence): AmountProposal {
  return evidence.printedAmount.unit === 'unit'
    ? proposeCountedAmount(evidence)
    : proposeWeighedAmount(evidence);
}
