import sumBy from 'lodash/sumBy';
import moment from 'moment';
import Papa from 'papaparse';

import { CATEGORY_LABELS } from '@/constants/categories';
import { getSeparators } from '@/lib/decimal';
import { formatMoneyInput } from '@/lib/money';
import { findLineTotal, toPrice } from '@/lib/price';
import { formatQuantityInput } from '@/lib/quantity';
import { getPriceBasis, UNIT_LABELS } from '@/lib/units';
import type { Connection } from '@/services/database/database';
import {
  getExportedTripPage,
  type ExportedPurchase,
  type ExportedTrip,
} from '@/services/database/repositories/purchase-export';
import type { MoneyFormat } from '@/types/domain';

const COLUMNS = [
  'Date',
  'Product',
  'Category',
  'Quantity',
  'Unit',
  'Amount',
  'Unit price',
  'Per',
  'Price source',
  'Currency',
] as const;

type CsvRow = Partial<Record<(typeof COLUMNS)[number], string>>;

const SOURCE_LABELS = {
  typed: 'Typed',
  confirmed: 'Confirmed',
  inferred: 'Inferred',
  estimated: 'Estimated',
};

/** Without it, Excel reads the file in a legacy code page. */
const BYTE_ORDER_MARK = '\ufeff';
const NEWLINE = '\r\n';
/** Text that a spreadsheet would evaluate. A negative amount must stay a number. */
const FORMULA_PATTERN = /^(?!-\d+([.,]\d+)?$)[=+\-@\t\r]/;

/** Spreadsheets expect a semicolon where the decimal separator is a comma, and in Switzerland. */
function getDelimiter(locale: string): string {
  const { decimal, group } = getSeparators(locale);
  return decimal === ',' || group === "'" ? ';' : ',';
}

function getCost({ cents, perQuantity }: ExportedPurchase, quantity: number): number | null {
  return findLineTotal(toPrice(cents, perQuantity), quantity);
}

function toPurchaseRow(purchase: ExportedPurchase, format: MoneyFormat): CsvRow {
  const { quantity, unit, source } = purchase;
  const basis = getPriceBasis(unit);
  const formatCost = (cents: number | null): string =>
    cents === null ? '' : formatMoneyInput(cents, format);
  return {
    Product: purchase.name,
    Category: CATEGORY_LABELS[purchase.category],
    Quantity: formatQuantityInput(quantity, format.locale),
    Unit: UNIT_LABELS[unit],
    Amount: formatCost(getCost(purchase, quantity)),
    'Unit price': formatCost(getCost(purchase, basis)),
    Per: basis === 1 ? UNIT_LABELS[unit] : `${basis} ${UNIT_LABELS[unit]}`,
    'Price source': source ? SOURCE_LABELS[source] : '',
  };
}

/** The rows' amounts add up to the receipt total. */
function toTripRows(trip: ExportedTrip, format: MoneyFormat): CsvRow[] {
  const purchaseCents = sumBy(trip.purchases, (item) => getCost(item, item.quantity) ?? 0);
  const otherLines = [
    { name: 'Tax & extras', cents: trip.adjustmentCents },
    { name: 'Rest of receipt', cents: trip.receiptCents - trip.adjustmentCents - purchaseCents },
  ];
  const date = moment(trip.closedAt).format('YYYY-MM-DD HH:mm');
  return [
    ...trip.purchases.map((purchase) => toPurchaseRow(purchase, format)),
    ...otherLines
      .filter(({ cents }) => cents !== 0)
      .map(({ name, cents }) => ({ Product: name, Amount: formatMoneyInput(cents, format) })),
  ].map((row) => ({ ...row, Date: date, Currency: format.currencyCode }));
}

/** Every closed trip's purchases as CSV text, in chunks, or null if no trip is closed. */
export async function readPurchasesCsv(
  connection: Connection,
  format: MoneyFormat,
): Promise<string[] | null> {
  const config = {
    delimiter: getDelimiter(format.locale),
    newline: NEWLINE,
    escapeFormulae: FORMULA_PATTERN,
  };
  const formatLines = (lines: string[][]): string => Papa.unparse(lines, config) + NEWLINE;

  let trips = await getExportedTripPage(connection, undefined);
  if (trips.length === 0) return null;

  const textChunks = [BYTE_ORDER_MARK + formatLines([[...COLUMNS]])];
  while (trips.length > 0) {
    const rows = trips.flatMap((trip) => toTripRows(trip, format));
    textChunks.push(formatLines(rows.map((row) => COLUMNS.map((column) => row[column] ?? ''))));
    trips = await getExportedTripPage(connection, trips.at(-1));
  }
  return textChunks;
}
