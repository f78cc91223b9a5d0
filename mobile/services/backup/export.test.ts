import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

import fc from 'fast-check';
import noop from 'lodash/noop';

import { EXPORT_TABLES } from '@/services/backup/export-format';
import { summarizeExport } from '@/services/backup/export-summary';
import { deriveCredentials } from '@/services/backup/recovery-code';
import { importExport, validateExport } from '@/services/backup/restore';
import { decryptSnapshot } from '@/services/backup/snapshot';
import { createList } from '@/services/database/repositories/lists';
import { createPhone, createUsedPhone, INSTALLATION_TABLES, TEST_CODE } from '@/test/backup-phone';
import { nodeCipher } from '@/test/node-secrets';
import { readProduct, seedClosedTrip, seedList } from '@/test/seed';

// The fixtures are what version 1 wrote. They are never regenerated.
const readFixture = (name) => readFileSync(`${__dirname}/../../test/fixtures/${name}`);
const EXPORT_V1 = readFixture('export-v1.json').toString();

const DERIVED_TABLES = ['current_prices'];
const DERIVED_COLUMNS = ['name_key', 'search_key'];

async function importContent(phone, content) {
  await importExport(
    phone.client,
    await validateExport(phone.client, Buffer.from(content), noop),
    noop,
  );
}

async function createImportedPhone(content = EXPORT_V1) {
  const phone = await createPhone();
  await importContent(phone, content);
  return phone;
}

function editExport(edit) {
  const json = JSON.parse(EXPORT_V1);
  edit(json.tables, json);
  return JSON.stringify(json);
}

describe('the schema', () => {
  test('has no table or column that the export omits', async () => {
    const phone = await createPhone();
    const columns = await phone.driver.getAll(
      `SELECT entry.name AS tableName, info.name FROM sqlite_schema AS entry, pragma_table_info(entry.name) AS info
       WHERE entry.type = 'table'`,
    );
    const expectedColumns = columns
      .filter(({ tableName }) => ![...DERIVED_TABLES, ...INSTALLATION_TABLES].includes(tableName))
      .filter(({ name }) => !DERIVED_COLUMNS.includes(name))
      .map(({ tableName, name }) => `${tableName}.${name}`);

    const exportedColumns = Object.entries(JSON.parse(await phone.exportJson()).tables).flatMap(
      ([tableName, table]) => table.columns.map((name) => `${tableName}.${name}`),
    );

    expect(exportedColumns.sort()).toEqual(expectedColumns.sort());
  });

  test.each(EXPORT_TABLES)('counts every kind of change to $name', async ({ name }) => {
    const { driver } = await createPhone();

    const triggers = await driver.getAll(
      `SELECT name FROM sqlite_schema WHERE type = 'trigger' AND tbl_name = ? AND name GLOB 'count_*'`,
      [name],
    );

    expect(triggers).toHaveLength(3);
  });
});

describe('version 1', () => {
  test('imports the stored export into every table', async () => {
    const phone = await createImportedPhone();

    expect(Object.values(phone.dumpData()).map((rows) => rows.length)).not.toContain(0);
    expect(JSON.parse(await phone.exportJson()).tables).toEqual(JSON.parse(EXPORT_V1).tables);
  });

  test('restores the stored snapshot with its code', async () => {
    const { encryptionKey } = deriveCredentials(TEST_CODE);

    const content = await decryptSnapshot(
      nodeCipher,
      encryptionKey,
      readFixture('snapshot-v1.bin'),
    );

    expect((await createImportedPhone(content)).dumpData()).toEqual(
      (await createImportedPhone()).dumpData(),
    );
  });

  test('summarizes the stored export', async () => {
    const data = await validateExport((await createPhone()).client, Buffer.from(EXPORT_V1), noop);

    expect(summarizeExport(data)).toEqual({
      tripCount: 2,
      productCount: 5,
      listCount: 1,
      recipeCount: 1,
      lastTripAt: 1799488800002,
    });
  });
});

describe('exporting', () => {
  test('round-trips tables of several pages, with multi-byte names across decoding steps', async () => {
    const phone = await createUsedPhone();
    const entries = Array.from({ length: 450 }, (_, index) => [
      `${'豆🥦'.repeat(25)}${index}x`,
      100 + index,
    ]);
    await seedClosedTrip(phone.database, Object.fromEntries(entries));

    const copy = await createImportedPhone(gzipSync(await phone.exportJson()));

    expect(copy.dumpData()).toEqual(phone.dumpData());
  });

  test('round-trips any name that the app accepts', async () => {
    const phone = await createPhone();
    for (const text of fc.sample(fc.string({ unit: 'binary', maxLength: 40 }), 200)) {
      const items = [{ name: `a${text}`, quantity: null, unit: null }];
      await phone.database.write((transaction) =>
        createList(transaction, { name: `a${text}`, items }),
      );
    }

    expect((await createImportedPhone(await phone.exportJson())).dumpData()).toEqual(
      phone.dumpData(),
    );
  });

  test('restarts when a write lands between two reads', async () => {
    const phone = await createUsedPhone();
    const { getAll } = phone.driver;
    let write;
    jest.spyOn(phone.driver, 'getAll').mockImplementation((sql, parameters) => {
      if (sql.includes('FROM lists')) write ??= seedList(phone.database, 'Party', ['Crisps']);
      return getAll(sql, parameters);
    });

    const copy = await createImportedPhone(await phone.exportJson());

    expect(copy.dumpData().lists).toHaveLength(2);
    expect(copy.dumpData()).toEqual(phone.dumpData());
  });
});

describe('importing', () => {
  test.each([
    ['a byte order mark', `\ufeff${EXPORT_V1}`],
    ['CRLF line ends', EXPORT_V1.replaceAll('\n', '\r\n')],
    ['indentation', JSON.stringify(JSON.parse(EXPORT_V1), null, 4)],
    ['a space in its timestamp', EXPORT_V1.replace('09T10', '09 10')],
    ['gzip compression', gzipSync(EXPORT_V1)],
    [
      'a table named in SQL',
      editExport((tables) => (tables['x; DROP TABLE lists'] = tables.lists)),
    ],
    [
      'forged current prices',
      editExport((tables) => (tables.current_prices = { columns: ['cents'], rows: [[1]] })),
    ],
  ])('reads a file with %s as the original', async (_, content) => {
    expect((await createImportedPhone(content)).dumpData()).toEqual(
      (await createImportedPhone()).dumpData(),
    );
  });

  test('recomputes name keys and current prices', async () => {
    const { database } = await createImportedPhone(EXPORT_V1.replace('"Milk"', '"Lait écrémé"'));

    const product = await readProduct(database, 'LAIT ÉCRÉMÉ');

    expect(product.prices.l).toEqual({ cents: 254, perQuantity: 2, isInferred: false });
  });

  test.each([
    ['an empty file', 'notAnExport', ''],
    ['other JSON', 'notAnExport', '{"lists":[]}'],
    ['a truncated file', 'notAnExport', EXPORT_V1.slice(0, -40)],
    ['a truncated gzip file', 'notAnExport', gzipSync(EXPORT_V1).subarray(0, 500)],
    ['Latin-1 text', 'notAnExport', Buffer.from(EXPORT_V1.replace('豆腐', 'Tofu'), 'latin1')],
    ['a newer format', 'newerFormat', editExport((_, json) => (json.formatVersion = 2))],
    ['an invalid export time', 'damaged', editExport((_, json) => (json.exportedAt = 'soon'))],
    ['a missing table', 'damaged', editExport((tables) => delete tables.list_items)],
    ['no settings', 'damaged', editExport((tables) => (tables.settings.rows = []))],
    [
      'a column named in SQL',
      'damaged',
      editExport((tables) => (tables.lists.columns[1] = 'name) --')),
    ],
    ['a short row', 'damaged', editExport((tables) => tables.lists.rows[0].pop())],
    ['an unknown category', 'damaged', EXPORT_V1.replace('"Milk","dairy"', '"Milk","cows"')],
    [
      'an unsafe integer',
      'damaged',
      editExport((tables) => (tables.list_items.rows[0][5] = 2 ** 60)),
    ],
    [
      'an infinite error',
      'damaged',
      editExport((tables) => (tables.trips.rows[0][11] = 'INFINITE')).replace(
        '"INFINITE"',
        '1e999',
      ),
    ],
    ['fractional cents', 'damaged', EXPORT_V1.replace('"l",249,2', '"l",2.49,2')],
    [
      'malformed sources',
      'damaged',
      editExport((tables) => (tables.trip_items.rows[0][6] = '[1]')),
    ],
    ['two products of one name', 'damaged', EXPORT_V1.replace('"Spinach"', '"MILK"')],
    ['a missing product', 'damaged', editExport((tables) => tables.products.rows.shift())],
    ['a closed trip with no total', 'damaged', EXPORT_V1.replace(',937,', ',null,')],
  ])('refuses %s as %s during validation, changing nothing', async (_, kind, content) => {
    const phone = await createUsedPhone();
    const expectedTables = phone.driver.dumpTables();

    await expect(validateExport(phone.client, Buffer.from(content), noop)).rejects.toMatchObject({
      kind,
    });

    expect(phone.driver.dumpTables()).toEqual(expectedTables);
  });
});

describe('the size limit', () => {
  const oversizedContent = Buffer.alloc(50_000_001, ' ');
  const oversizedGzip = gzipSync(oversizedContent);

  test.each([
    ['plain', () => oversizedContent],
    ['compressed', () => oversizedGzip],
  ])('refuses a %s file before reading any of it', async (_, getContent) => {
    const onProgress = jest.fn();

    const result = validateExport((await createPhone()).client, getContent(), onProgress);

    await expect(result).rejects.toMatchObject({ kind: 'dataTooLarge' });
    expect(onProgress).not.toHaveBeenCalled();
  });

  test('stops a compressed file as soon as it exceeds its declared size', async () => {
    const content = Buffer.from(oversizedGzip);
    content.writeUInt32LE(1000, content.length - 4);
    const onProgress = jest.fn();

    const result = validateExport((await createPhone()).client, content, onProgress);

    await expect(result).rejects.toMatchObject({ kind: 'notAnExport' });
    expect(onProgress).not.toHaveBeenCalled();
  });
});
