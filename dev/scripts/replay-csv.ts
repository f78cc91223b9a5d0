import moment from 'moment';
import Papa from 'papaparse';

import { MAX_AMOUNT_CENTS, MAX_NAME_LENGTH, MAX_QUANTITY } from '@/constants/limits';
import { getNameKey, parseName } from '@/lib/names';
import { roundQuantity } from '@/lib/quantity';
import { UNITS } from '@/types/domain';

import type { PaidLine } from '../demo/record-trip';

/** `lines` are distinct by product and unit, as the rows of a trip are. */
export type RecordedTrip = { id: string; date: string; receiptCents: number; lines: PaidLine[] };

const COLUMNS = [
  'trip_date',
  'trip_id',
  'product',
  'quantity',
  'unit',
  'line_total_cents',
] as const;

type Column = (typeof COLUMNS)[number];
type CsvRow = { lineNumber: number; cells: string[] };
type Purchase = { lineNumber: number; tripId: string; date: string; line: PaidLine };

const createLineError = (lineNumber: number, cause: string): Error =>
  new Error(`line ${lineNumber}: ${cause}`);

/** The non-blank rows of `text`, each with the line on which it starts. */
function parseRows(text: string): CsvRow[] {
  const { data, errors } = Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'));
  let nextLineNumber = 1;
  const rows = data.map((cells) => {
    const lineNumber = nextLineNumber;
    nextLineNumber += cells.join('').split('\n').length;
    return { lineNumber, cells: cells.map((cell) => cell.trim()) };
  });
  const quoteError = errors.find((error) => error.type === 'Quotes');
  if (quoteError) {
    throw createLineError(rows[quoteError.row ?? 0]?.lineNumber ?? 1, quoteError.message);
  }
  return rows.filter((row) => row.cells.some((cell) => cell !== ''));
}

function parseHeader({ lineNumber, cells }: CsvRow): string[] {
  const header = cells.map((cell) => cell.toLowerCase());
  for (const column of COLUMNS) {
    const columnCount = header.filter((name) => name === column).length;
    if (columnCount !== 1) {
      const cause = `the header has ${columnCount} ${column} columns; expected ${COLUMNS.join(',')}`;
      throw createLineError(lineNumber, cause);
    }
  }
  return header;
}

function parsePurchase({ lineNumber, cells }: CsvRow, header: string[]): Purchase {
  if (cells.length !== header.length) {
    throw createLineError(lineNumber, `found ${cells.length} fields; expected ${header.length}`);
  }
  const getCell = (column: Column): string => cells[header.indexOf(column)] ?? '';
  const createCellError = (column: Column, expected: string): Error =>
    createLineError(lineNumber, `${column} is "${getCell(column)}"; expected ${expected}`);

  const date = getCell('trip_date');
  if (!moment(date, 'YYYY-MM-DD', true).isValid()) {
    throw createCellError('trip_date', 'a date as YYYY-MM-DD');
  }
  const tripId = getCell('trip_id');
  if (tripId === '') throw createCellError('trip_id', 'an identifier');
  const product = parseName(getCell('product'));
  if (!product.ok) throw createCellError('product', `1 to ${MAX_NAME_LENGTH} characters`);
  const quantity = Number(getCell('quantity'));
  if (!/^\d*\.?\d{1,3}$/.test(getCell('quantity')) || quantity === 0 || quantity > MAX_QUANTITY) {
    throw createCellError('quantity', `0.001 to ${MAX_QUANTITY}, with a decimal point`);
  }
  const unit = UNITS.find((candidate) => candidate === getCell('unit').toLowerCase());
  if (!unit) throw createCellError('unit', `one of ${UNITS.join(', ')}`);
  if (!/^\d+$/.test(getCell('line_total_cents'))) {
    throw createCellError('line_total_cents', 'a non-negative integer without separators');
  }
  const cents = Number(getCell('line_total_cents'));
  return { lineNumber, tripId, date, line: { name: product.name, quantity, unit, cents } };
}

function addPurchase(trip: RecordedTrip, { lineNumber, date, line }: Purchase): void {
  if (date !== trip.date) {
    throw createLineError(lineNumber, `trip_id ${trip.id} has dates ${trip.date} and ${date}`);
  }
  trip.receiptCents += line.cents;
  if (trip.receiptCents > MAX_AMOUNT_CENTS) {
    throw createLineError(lineNumber, `trip_id ${trip.id} exceeds ${MAX_AMOUNT_CENTS} cents`);
  }
  const nameKey = getNameKey(line.name);
  const existingLine = trip.lines.find(
    ({ name, unit }) => unit === line.unit && getNameKey(name) === nameKey,
  );
  if (!existingLine) {
    trip.lines.push(line);
    return;
  }
  existingLine.cents += line.cents;
  existingLine.quantity = roundQuantity(existingLine.quantity + line.quantity);
  if (existingLine.quantity > MAX_QUANTITY) {
    throw createLineError(lineNumber, `the quantity of ${line.name} exceeds ${MAX_QUANTITY}`);
  }
}

/** One household's trips, by date and then `trip_id`. Throws an error naming the first bad line. */
export function parseHousehold(text: string): RecordedTrip[] {
  const [headerRow, ...rows] = parseRows(text);
  if (!headerRow) throw createLineError(1, `the file is empty; expected ${COLUMNS.join(',')}`);
  const header = parseHeader(headerRow);
  if (rows.length === 0) throw createLineError(headerRow.lineNumber, 'no row follows the header');

  const purchases = rows.map((row) => parsePurchase(row, header));
  const tripsById = new Map<string, RecordedTrip>();
  for (const purchase of purchases) {
    const { tripId: id, date } = purchase;
    const trip = tripsById.get(id) ?? { id, date, receiptCents: 0, lines: [] };
    tripsById.set(id, trip);
    addPurchase(trip, purchase);
  }
  const freePurchase = purchases.find(({ tripId }) => tripsById.get(tripId)?.receiptCents === 0);
  if (freePurchase) {
    const cause = `trip_id ${freePurchase.tripId} totals 0 cents; expected a positive receipt total`;
    throw createLineError(freePurchase.lineNumber, cause);
  }
  return [...tripsById.values()].sort(
    (first, second) =>
      first.date.localeCompare(second.date) ||
      first.id.localeCompare(second.id, 'en', { numeric: true }),
  );
}
