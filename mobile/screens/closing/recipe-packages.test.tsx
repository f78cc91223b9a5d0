import { screen } from '@testing-library/react-native';

import { openCloseSheet, readReceiptText, renderOpenTrip } from '@/test/closing-actions';
import { printReceipt } from '@/test/receipts';
import { getField, press, typeText } from '@/test/render-app';
import { readProduct, seedOpenTrip } from '@/test/seed';
import { seedActivation, seedRecipe } from '@/test/seed-recipe';
import { createTestDatabase } from '@/test/test-database';

const PACKAGE_LABEL = 'Flour is sold in packs of';
const BAG_OF_FLOUR = {
  prices: { g: { cents: 130, perQuantity: 1000 } },
  packageQuantities: { g: 1000 },
};

/** Opens the Close trip sheet of a trip whose only row is a recipe's 200 g of flour. */
async function renderCloseSheet() {
  const storage = await createTestDatabase();
  await seedOpenTrip(storage.database, []);
  await seedActivation(storage.database, await seedRecipe(storage.database, ['200 g Flour']), 2);
  await renderOpenTrip([], undefined, { storage });
  await openCloseSheet();
  return () => readProduct(storage.database, 'Flour');
}

async function typePackageQuantity(text) {
  await typeText('Receipt total', '1.30');
  await press('Bought a bigger pack of Flour?');
  await typeText(PACKAGE_LABEL, text);
}

async function reviewReceipt(line) {
  await press('Paste receipt');
  await readReceiptText(printReceipt([line], '1.30'));
}

test('infers the price of the whole pack', async () => {
  const readFlour = await renderCloseSheet();
  await typePackageQuantity('1000');

  await press('Close trip');

  expect(await readFlour()).toMatchObject(BAG_OF_FLOUR);
});

test('takes a typed price as that of the whole pack', async () => {
  const readFlour = await renderCloseSheet();
  await typePackageQuantity('1000');
  await typeText('Paid for Flour', '1.30');

  await press('Close trip');

  expect(await readFlour()).toMatchObject(BAG_OF_FLOUR);
});

test('shows an invalid pack size beside its field', async () => {
  await renderCloseSheet();
  await typePackageQuantity('0');

  await press('Close trip');

  expect(screen.getByText('This must be more than 0')).toBeOnTheScreen();
  expect(getField(PACKAGE_LABEL)).toHaveDisplayValue('0');
});

test('learns the pack size that a receipt prints', async () => {
  const readFlour = await renderCloseSheet();
  await reviewReceipt('FLOUR 1KG  1.30');

  await press('Flour: 1,000 g', 'radio');
  await press('Use these prices');
  await press('Close trip');

  expect(await readFlour()).toMatchObject(BAG_OF_FLOUR);
});

test("does not take a receipt's pack of unknown size for the recipe's amount", async () => {
  const readFlour = await renderCloseSheet();
  await reviewReceipt('FLOUR  1.30');

  await press('Use these prices');
  expect(screen.getByText('Flour: $1.30 for 1')).toBeOnTheScreen();
  await press('Yes, continue');
  await press('Close trip');

  expect(Object.keys((await readFlour()).prices)).toEqual(['unit']);
});
