import sumBy from 'lodash/sumBy';
import Papa from 'papaparse';

import { readPurchasesCsv } from '@/services/backup/purchases-csv';
import { seedClosedTrip, seedOpenTrip } from '@/test/seed';
import { createTestDatabase } from '@/test/test-database';

let storage;
beforeEach(async () => {
  storage = await createTestDatabase();
});

async function readCsv(locale = 'en-US', currencyCode = 'USD') {
  const chunks = await storage.database.read((connection) =>
    readPurchasesCsv(connection, { locale, currencyCode }),
  );
  return chunks && chunks.join('');
}

const parseRows = (csv) => Papa.parse(csv, { header: true, skipEmptyLines: true }).data;

test('writes a byte order mark, a header and CRLF lines', async () => {
  await seedClosedTrip(storage.database, { '250 g Spinach': 189 });

  expect(await readCsv()).toBe(
    '\ufeffDate,Product,Category,Quantity,Unit,Amount,Unit price,Per,Price source,Currency\r\n' +
      '2027-01-11 12:00,Spinach,Fruit & veg,250,g,1.89,0.76,100 g,Typed,USD\r\n',
  );
});

test.each([
  ['de-DE', 'EUR', ';1,5;kg;1234,56;'],
  ['fr-FR', 'EUR', ';1,5;kg;1234,56;'],
  ['de-CH', 'CHF', ';1.5;kg;1234.56;'],
  ['ja-JP', 'JPY', ',1.5,kg,123456,'],
])('uses the separators of %s', async (locale, currencyCode, expectedText) => {
  await seedClosedTrip(storage.database, { '1.5 kg Apples': 123456 });

  expect(await readCsv(locale, currencyCode)).toContain(expectedText);
});

test.each([
  ['=1+1', "'=1+1"],
  ['+SUM(A1)', "'+SUM(A1)"],
  ['-2+3', "'-2+3"],
  ['@home', "'@home"],
  ['Crème, "fraîche"; 豆腐', 'Crème, "fraîche"; 豆腐'],
])('keeps the product %s as text', async (name, expectedCell) => {
  await seedClosedTrip(storage.database, { Milk: 100 });
  await storage.driver.run('UPDATE products SET name = ?', [name]);

  expect(parseRows(await readCsv())[0].Product).toBe(expectedCell);
});

test('adds rows that bring the amounts to the receipt total, with negatives as numbers', async () => {
  await seedClosedTrip(storage.database, { Milk: 100, Bread: null, Eggs: null }, 500);
  await storage.driver.run('UPDATE trips SET adjustment_cents = -50');

  expect(parseRows(await readCsv()).map((row) => [row.Product, row.Amount])).toEqual([
    ['Milk', '1.00'],
    ['Bread', ''],
    ['Eggs', ''],
    ['Tax & extras', '-0.50'],
    ['Rest of receipt', '4.50'],
  ]);
});

test('names the source of each price', async () => {
  await seedClosedTrip(storage.database, { Milk: 100, Bread: null }, 300);
  await seedClosedTrip(storage.database, { Milk: null }, 100);
  await seedClosedTrip(storage.database, { Milk: null }, 120);

  const sources = parseRows(await readCsv()).map((row) => row['Price source']);

  expect(sources).toEqual(['Typed', 'Inferred', 'Confirmed', 'Estimated', '']);
});

test('exports each of many trips closed at the same instant once', async () => {
  for (let index = 0; index < 11; index += 1) await seedClosedTrip(storage.database, { Milk: 100 });
  await storage.driver.run('UPDATE trips SET closed_at = 1800000000000');

  expect(sumBy(parseRows(await readCsv()), (row) => Number(row.Amount))).toBe(11);
});

test('gives null while no trip is closed', async () => {
  await seedOpenTrip(storage.database, ['Milk']);

  expect(await readCsv()).toBeNull();
});
