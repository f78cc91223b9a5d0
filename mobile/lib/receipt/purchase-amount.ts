import minBy from 'lodash/minBy';
import uniq from 'lodash/uniq';

import { MAX_QUANTITY } from '@/constants/limits';
import { getUnitRate } from '@/lib/price';
import { roundQuantity } from '@/lib/quantity';
import { UNIT_SIZES } from '@/lib/receipt/printed-quantity';
import { findPricedRewrite, type Amount } from '@/lib/unit-rewrite';
import { UNITS, type Price, type PricedProduct, type Unit } from '@/types/domain';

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
const isValidQuantity = (quantity: number): boolean => quantity > 0 && quantity <= MAX_QUANTITY;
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

function getPriceDistance(totalCents: number, quantity: number, price: Price): number {
  return Math.abs(Math.log(totalCents / quantity / getUnitRate(price)));
}

function proposeCountedAmount(evidence: AmountEvidence): AmountProposal {
  const { printedAmount, listedAmount, product, totalCents } = evidence;
  const count = printedAmount.quantity;
  const unit = listedAmount?.unit ?? UNITS.find((candidate) => product.prices[candidate]) ?? 'unit';
  const price = product.prices[unit];
  const isLoose = unit === 'unit' && !product.packageQuantities.unit;
  if (isLoose && count > 1 && count >= (listedAmount?.quantity ?? Infinity)) {
    return settleAmount(printedAmount);
  }

  const isPartOfPackage = evidence.isRecipeAmount && unit !== 'unit';
  // The earlier answer left a price per piece.
  if (isPartOfPackage && evidence.isRemembered && !price && product.prices.unit) {
    return settleAmount(printedAmount);
  }

  const statedQuantities = listStatedQuantities(evidence, unit);
  const earlierQuantity = roundQuantity(count * (price?.perQuantity ?? 0));
  const quantities = uniq([...statedQuantities, earlierQuantity].filter(isValidQuantity));
  const isListedAsContents =
    unit === 'unit' && (listedAmount?.quantity ?? 0) >= count * MIN_PACKAGE_COUNT;
  // The size last paid for is assumed only for a printed name that was reviewed before.
  const likelyQuantities = (evidence.isRemembered ? quantities : statedQuantities).filter(
    (value) => !isListedAsContents || value !== count,
  );
  const getDistance = (value: number): number =>
    price && totalCents > 0 ? getPriceDistance(totalCents, value, price) : Infinity;
  const quantity = minBy(likelyQuantities, getDistance);
  if (quantity !== undefined && getDistance(quantity) <= Math.log(PRICE_MATCH_FACTOR)) {
    return settleAmount({ quantity, unit });
  }

  const isSizeUnknown =
    quantity === undefined ||
    (isPartOfPackage && quantity === listedAmount?.quantity && statedQuantities.length === 1);
  const amount = isSizeUnknown ? printedAmount : { quantity, unit };
  const options = quantities.map((value) => ({ quantity: value, unit }));
  if (unit !== 'unit' && (!listedAmount || isSizeUnknown)) options.unshift(printedAmount);
  return options.length > 1 ? { amount, options } : settleAmount(amount);
}

/** Decides how much of a product its receipt lines paid for, or which amounts to ask about. */
export function proposeAmount(evidence: AmountEvidence): AmountProposal {
  return evidence.printedAmount.unit === 'unit'
    ? proposeCountedAmount(evidence)
    : proposeWeighedAmount(evidence);
}
