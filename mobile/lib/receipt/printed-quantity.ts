import memoize from 'lodash/memoize';

import { isValidQuantity } from '@/lib/quantity';
import { convertToCents, type AmountSyntax } from '@/lib/receipt/amounts';
import type { PrintedQuantity } from '@/lib/receipt/types';
import { UNIT_SIZES } from '@/lib/units';
import type { Unit } from '@/types/domain';

export type QuantityMatch = { printedQuantity: PrintedQuantity; remainingText: string };

type QuantityFields = Partial<Record<string, string>>;

/** Includes the usual OCR misreadings. */
const UNITS_BY_SPELLING: Record<string, Unit> = {
  kg: 'kg',
  k9: 'kg',
  kq: 'kg',
  kilo: 'kg',
  g: 'g',
  gr: 'g',
  lb: 'lb',
  lbs: 'lb',
  ib: 'lb',
  '1b': 'lb',
  oz: 'oz',
  l: 'l',
  ltr: 'l',
  ml: 'ml',
};
/** Some scales round a price to 5 cents. */
const WEIGHT_TOLERANCE_CENTS = 3;

/** A till that prints in capitals writes the size of a multipack as "CRISPS X6". */
const MULTIPACK_SIZE = /^ X\d+$/;

const WORD_END = '(?![a-wyzäöü])\\.?';
const MEASURE = `(?:${Object.keys(UNITS_BY_SPELLING).join('|')})`;
const PIECE = `(?:stk|stck|stück|st|szt|pcs?|pce|pz|uds?|un|each|ea|kpl|ks|db|vnt|gab|tk|buc|kom)${WORD_END}`;
const QUANTITY = '(?<![\\d.,])(?<quantity>\\d{1,5}(?:[.,]\\d{1,3})?)(?![.,]?\\d)';
const COUNT = '(?<![\\d.,/])(?<quantity>\\d{1,3})(?![.,]?\\d)';
const UNIT = `\\s*(?<unit>${MEASURE})${WORD_END}`;
const TIMES = '\\s*(?:[x×*@àá]|at?(?= ))\\s*';
const PER_UNIT = `\\s*(?:/|per )\\s*(?<basis>\\d{1,4})? ?(?<priceUnit>${MEASURE})${WORD_END}`;
const PER_PIECE = `(?:\\s*/?\\s*${PIECE})?`;
const FOR = '\\s*(?:/|for|für|pour|voor|för|por)\\s*';
const QUANTITY_WORD = '(?:qty|quantity|menge|anzahl|qt[eé]|cantidad|aantal|antal)';

const getQuantityPatterns = memoize(({ source }: AmountSyntax): RegExp[] => {
  const price = `(?<![\\d.,])(?<price>${source})(?![.,]?\\d| ?%|c?l\\b)`;
  return [
    // 2.21 lb @ 1 lb / 0.54
    `${QUANTITY}${UNIT}${TIMES}(?<basis>\\d{1,2}) ?(?<priceUnit>${MEASURE})${FOR}${price}`,
    // 0.792 kg x 2.49/kg
    `${QUANTITY}(?:${UNIT}(?: [a-z]{3,9}(?= [x×*@]))?)?(?:${TIMES}|\\s+)${price}${PER_UNIT}`,
    // 2.49/kg x 0.792 kg
    `${price}${PER_UNIT}(?:${TIMES}|\\s+)${QUANTITY}${UNIT}`,
    `${price}${PER_UNIT}${TIMES}${QUANTITY}`,
    // 0.792 kg x 2.49
    `${QUANTITY}${UNIT}(?: net)?${TIMES}${price}`,
    // 2.49 x 0.792 kg
    `${price}${TIMES}${QUANTITY}${UNIT}`,
    // 4 @ 2/5.00
    `${COUNT}${TIMES}(?<basis>\\d{1,2})${FOR}${price}`,
    // 4 Stk x 0.79
    `(?:${QUANTITY_WORD}[.:]?\\s*)?${QUANTITY}\\s*(?:${PIECE})?${TIMES}${price}${PER_PIECE}`,
    // 2 kpl  5.99/kpl
    `${QUANTITY}\\s*${PIECE}\\s+${price}\\s*/\\s*${PIECE}`,
    // 0.79 x 4
    `${price}${PER_PIECE}${TIMES}${QUANTITY}${PER_PIECE}`,
    // 2 for 5.00
    `${COUNT}${FOR}(?<lotPrice>${source})(?!\\d)`,
    // 0.792 kg  2.49  1.97
    `${QUANTITY}(?:${UNIT}|\\s*${PIECE})?\\s+${price}(?=\\s+-?${source})`,
    // 2.49  0.792 kg  1.97
    `${price}\\s+${QUANTITY}(?:${UNIT}|\\s*${PIECE})?(?=\\s+-?${source})`,
    // 2 NAME 1.20 2.40
    `^${COUNT} +(?<name>\\S.*?) ${price}(?=\\s+${source})`,
    // 0.652kg NAME 1.99 1.30
    `^${QUANTITY}${UNIT} +(?<name>\\S.*?) ${price}(?=\\s+${source})`,
    // Qty: 2
    `${QUANTITY_WORD}[.:]?\\s*${QUANTITY}(?:${UNIT})?`,
    // 0.792 kg, as a cell of its own
    `(?:^| {2})(?<quantity>\\d{1,2}[.,]\\d{3}|\\d{1,2}[.,]\\d\\d(?= ?lb))${UNIT}(?= {2}|$)`,
    // NAME 0.412 kg 1.64
    ` (?<quantity>0[.,]\\d{3}) (?<unit>kg)(?= ${source})`,
    // 0.62kg NAME
    `^(?<quantity>0[.,]\\d{2,3}) ?(?<unit>kg)(?= )`,
    // 2 x, before or after the name
    `^${COUNT} ?(?:[x×]|qty|${PIECE})(?=\\s+\\D|$)`,
    `(?:^| )[x×] ?${COUNT}(?=$|[ :-]+${source})`,
  ].map((pattern) => new RegExp(pattern, 'i'));
});

function parseUnit(spelling: string | undefined): Unit | undefined {
  return UNITS_BY_SPELLING[spelling?.toLowerCase() ?? ''];
}

function parseFields(fields: QuantityFields, syntax: AmountSyntax): PrintedQuantity {
  const quantity = Number(fields.quantity?.replace(',', '.'));
  const priceUnit = parseUnit(fields.priceUnit);
  const unit = parseUnit(fields.unit) ?? priceUnit ?? (Number.isInteger(quantity) ? 'unit' : 'kg');
  const priceText = fields.price ?? fields.lotPrice;
  if (priceText === undefined) return { quantity, unit, unitCents: null };

  const basis = fields.lotPrice === undefined ? Number(fields.basis) || 1 : quantity;
  const unitRatio = UNIT_SIZES[unit] / UNIT_SIZES[priceUnit ?? unit];
  return { quantity, unit, unitCents: (convertToCents(priceText, syntax) * unitRatio) / basis };
}

/** Gives every reading of a quantity in `text`, the most specific first. */
export function findQuantities(text: string, syntax: AmountSyntax): QuantityMatch[] {
  return getQuantityPatterns(syntax).flatMap((pattern) => {
    const match = pattern.exec(text);
    if (!match?.groups || MULTIPACK_SIZE.test(match[0])) return [];

    const printedQuantity = parseFields(match.groups, syntax);
    if (!isValidQuantity(printedQuantity.quantity)) return [];
    const name = match.groups.name ?? '';
    return { printedQuantity, remainingText: text.replace(match[0], () => `${name}  `) };
  });
}

/** Gives quantity × unit price, or null if no unit price was printed. */
export function getExtendedCents({ quantity, unitCents }: PrintedQuantity): number | null {
  return unitCents === null ? null : Math.round(quantity * unitCents);
}

/** Tests whether quantity × unit price gives `cents`, allowing for a till's rounding. */
export function explainsAmount(printedQuantity: PrintedQuantity, cents: number): boolean {
  const extendedCents = getExtendedCents(printedQuantity);
  const toleranceCents = printedQuantity.unit === 'unit' ? 1 : WEIGHT_TOLERANCE_CENTS;
  return extendedCents !== null && Math.abs(extendedCents - Math.abs(cents)) <= toleranceCents;
}
