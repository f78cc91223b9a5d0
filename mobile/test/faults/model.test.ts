import fc from 'fast-check';
import noop from 'lodash/noop';
import pick from 'lodash/pick';

import { RuleError } from '@/lib/rule-error';
import { parseExport } from '@/services/backup/parse-export';
import { replaceData } from '@/services/backup/replace-data';
import { importExport, validateExport } from '@/services/backup/restore';
import { createPhone, type TestPhone } from '@/test/backup-phone';
import { ROW_SOURCES, type Action, type Model } from '@/test/faults/action-context';
import { INPUT_FIELDS } from '@/test/faults/action-inputs';
import { getExpectedPrices } from '@/test/faults/expected-prices';
import { PLANNING_ACTIONS } from '@/test/faults/planning-actions';
import { TRIP_ACTIONS } from '@/test/faults/trip-actions';

/** For a long search: MODEL_RUN_COUNT=2000 npx jest faults/model --testTimeout 3600000 */
const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 12);

type Phones = { phone: TestPhone; otherPhone: TestPhone };

const ACTIONS: Record<string, Action> = {
  ...PLANNING_ACTIONS,
  ...TRIP_ACTIONS,
  undoDeletion: {
    weight: 2,
    async run({ model }) {
      const { undoDeletion } = model;
      model.undoDeletion = null;
      await undoDeletion?.();
    },
  },
  exportFile: {
    async run({ phone, model }) {
      model.exportedFile = { json: await phone.exportJson(), tables: phone.dumpData() };
    },
  },
  importFile: {
    async run({ phone, model: { exportedFile } }) {
      if (!exportedFile) return;
      const data = await validateExport(phone.client, Buffer.from(exportedFile.json), noop);
      await importExport(phone.client, data, noop);
      expect(phone.dumpData()).toEqual(exportedFile.tables);
    },
  },
};

async function checkInvariants({ phone, otherPhone }: Phones) {
  const tables = phone.dumpData();
  const prices = tables.current_prices.map((row) => [
    `${row.product_id} ${row.unit}`,
    { cents: row.cents, perQuantity: row.per_quantity },
  ]);
  expect(Object.fromEntries(prices)).toEqual(getExpectedPrices(tables));
  expect(await phone.driver.getAll('PRAGMA foreign_key_check')).toEqual([]);

  const usedRows = [
    ...tables.list_items,
    ...tables.recipe_ingredients,
    ...ROW_SOURCES.openTripItem(tables),
  ];
  const usedProducts = tables.products.filter(({ id }) =>
    usedRows.some((row) => row.product_id === id),
  );
  expect(usedProducts.filter((product) => product.is_archived)).toEqual([]);

  const data = await parseExport(Buffer.from(await phone.exportJson()), noop);
  await otherPhone.database.write((transaction) => replaceData(transaction, data, noop));
  expect(otherPhone.dumpData()).toEqual(tables);
}

function createCommand(name: string, { index, ...input }): fc.AsyncCommand<Model, Phones> {
  const { source, run } = ACTIONS[name];
  return {
    check: () => true,
    toString: () => `${name}(${JSON.stringify({ index, ...input })})`,
    async run(model, phones) {
      const { phone } = phones;
      const initialTables = phone.dumpData();
      const rows = source ? ROW_SOURCES[source](initialTables) : [null];
      if (rows.length === 0) return;
      const write = (mutate, mutationInput) =>
        phone.database.write((transaction) => mutate(transaction, mutationInput));
      try {
        await run({ phone, model, write, row: rows[index % rows.length] }, input);
      } catch (error) {
        if (!(error instanceof RuleError)) throw error;
        expect(phone.dumpData()).toEqual(initialTables);
      }
      await checkInvariants(phones);
    },
  };
}

const commandArbitraries = Object.entries(ACTIONS).flatMap(([name, { fields = [], weight = 1 }]) =>
  Array(weight).fill(
    fc.record(pick(INPUT_FIELDS, 'index', ...fields)).map((input) => createCommand(name, input)),
  ),
);

test('any sequence of actions keeps prices, references and the export consistent', async () => {
  const otherPhone = await createPhone();
  const sequences = fc.commands(commandArbitraries, { maxCommands: 80, size: 'max' });

  await fc.assert(
    fc.asyncProperty(sequences, async (commands) => {
      const phone = await createPhone();
      const model = { exportedFile: null, undoDeletion: null };
      await fc
        .asyncModelRun(() => ({ model, real: { phone, otherPhone } }), commands)
        .finally(phone.driver.close);
    }),
    { numRuns: RUN_COUNT },
  );
});
