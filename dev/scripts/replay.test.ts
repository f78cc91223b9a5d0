import { parseHousehold } from './replay-csv';
import { replayHousehold, summarizeReplay, WARM_UP_TRIP_COUNT } from './replay-household';

const HEADER = 'trip_date,trip_id,product,quantity,unit,line_total_cents';
const toCsv = (rows) => [HEADER, ...rows].join('\n');

/** After a stable warm-up, Milk rises from 1.00 to 1.50 and Tea is bought for the first time. */
const HOUSEHOLD = toCsv([
  ...Array.from({ length: WARM_UP_TRIP_COUNT }, (_, index) => [
    `2026-01-05,${index},Milk,2,l,200`,
    `2026-01-05,${index},Bread,1,unit,200`,
  ]).flat(),
  '2026-02-02,20,Milk,2,l,300',
  '2026-02-02,20,Bread,1,unit,200',
  '2026-02-09,21,Bread,1,unit,200',
  '2026-02-09,21,Tea,1,unit,350',
]);

const replay = async (mode) =>
  summarizeReplay(await replayHousehold(parseHousehold(HOUSEHOLD), mode));

describe('replayHousehold', () => {
  test('learns nothing from totals when the trips hold two new items', async () => {
    expect(await replay('total')).toMatchObject({
      tripCount: 2,
      pricedLinePct: 0,
      pricedLineErrorPct: null,
      typedPriceCountPerTrip: 0,
      rangeCoveragePct: null,
    });
  });

  test.each([
    ['unknown', 0.5],
    ['review', 1],
    ['all', 2],
  ])('in %s mode types %d prices per trip', async (mode, typedPriceCountPerTrip) => {
    expect(await replay(mode)).toMatchObject({
      pricedLinePct: 75,
      pricedLineErrorPct: 10,
      typedPriceCountPerTrip,
      rangeCoveragePct: 50,
    });
  });
});

describe('parseHousehold', () => {
  test('merges the lines of one product and unit', () => {
    const [trip] = parseHousehold(
      toCsv(['2026-01-05,1,Äpfel,0.1,kg,30', '2026-01-05,1,äpfel,0.2,kg,60']),
    );

    expect(trip.lines).toEqual([{ name: 'Äpfel', quantity: 0.3, unit: 'kg', cents: 90 }]);
  });

  test('orders trips by date, then by trip_id', () => {
    const rows = [
      '2026-02-01,1,Tea,1,unit,5',
      '2026-01-01,10,Tea,1,unit,5',
      '2026-01-01,9,Tea,1,unit,5',
    ];

    expect(parseHousehold(toCsv(rows)).map((trip) => trip.id)).toEqual(['9', '10', '1']);
  });

  test('reads semicolons, CRLF and blank lines', () => {
    const text = `\r\n${HOUSEHOLD.replaceAll(',', ';').replaceAll('\n', '\r\n\r\n')}`;

    expect(parseHousehold(text)).toEqual(parseHousehold(HOUSEHOLD));
  });

  test.each([
    ['01/02/2026,2,Tea,1,unit,100', 'trip_date is "01/02/2026"'],
    ['2026-02-30,2,Tea,1,unit,100', 'trip_date is "2026-02-30"'],
    ['2026-01-06,1,Tea,1,unit,100', 'trip_id 1 has dates 2026-01-05 and 2026-01-06'],
    ['2026-01-06,2,,1,unit,100', 'product is ""'],
    ['2026-01-06,2,Tea,"1,5",unit,100', 'quantity is "1,5"'],
    ['2026-01-06,2,Tea,0,unit,100', 'quantity is "0"'],
    ['2026-01-06,2,Tea,1,cup,100', 'unit is "cup"'],
    ['2026-01-06,2,Tea,1,unit,1.00', 'line_total_cents is "1.00"'],
    ['2026-01-06,2,Tea,1,unit,0', 'trip_id 2 totals 0 cents'],
    ['2026-01-06,2,Tea,1,unit,1,200', 'found 7 fields; expected 6'],
    ['2026-01-06,2,"Tea,1,unit,100', 'Quoted field unterminated'],
  ])('rejects the row %s', (row, cause) => {
    const text = toCsv(['2026-01-05,1,"Whole\nmilk",1,l,100', '', row]);

    expect(() => parseHousehold(text)).toThrow(`line 5: ${cause}`);
  });

  test('rejects a header that lacks a column', () => {
    expect(() => parseHousehold(HOUSEHOLD.replace('quantity', 'qty'))).toThrow(
      'line 1: the header has 0 quantity columns',
    );
  });
});
