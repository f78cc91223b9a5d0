import type { Page } from '@playwright/test';

import { createList, getButton, getField, openTab } from './support/actions';
import { expect, test } from './support/test';

const FIRST_RECEIPT = `CORNER MARKET
WHL MLK  1.50
FR RANGE EGGS  3.60
BANANAS  1.57
1.035 kg @ 1.52/kg
LAVAZZA ORO  7.00
KIWI GOLD  0.80
SUBTOTAL  14.47
TAX  0.56
TOTAL  15.03`;

const SECOND_RECEIPT = `CORNER MARKET
LAVAZZA ORO  7.50
BANANAS  1.82
1.200 kg @ 1.52/kg
FR RANGE EGGS  3.80
KIWI GOLD  0.80
WHL MLK  1.55
SUBTOTAL  15.47
TAX  0.60
TOTAL  16.07`;

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

async function pasteReceipt(page: Page, text: string): Promise<void> {
  await page.evaluate((receipt) => navigator.clipboard.writeText(receipt), text);
  await getButton(page, 'Close trip').click();
  await getButton(page, 'Keep as bought').click();
  await getButton(page, 'Paste receipt').click();
  await getButton(page, 'Paste what I copied').click();
  await expect(page.getByText('Everything adds up')).toBeVisible();
}

async function acceptAndClose(page: Page): Promise<void> {
  await getButton(page, 'Use these prices').click();
  await getButton(page, 'Close trip').click();
  await expect(page).toHaveURL(/\/trips\//);
}

async function shopListAgain(page: Page): Promise<void> {
  await getButton(page, 'Back').click();
  await expect(page).toHaveURL(/\/history/);
  await openTab(page, 'Lists');
  await getButton(page, 'Add to trip: Weekly shop').click();
}

test("the same shop's second receipt needs no correction and no typed digit", async ({ page }) => {
  await page.goto('/');
  await createList(page, 'Weekly shop', ['Milk', '12 Eggs', '5 Bananas', 'Coffee']);
  await getButton(page, 'Add to trip').click();
  await pasteReceipt(page, FIRST_RECEIPT);
  await page.getByRole('radio', { name: 'Bananas: 1.035 kg' }).click();
  await page.getByRole('radio', { name: 'Eggs: 12' }).click();
  await getButton(page, 'Choose item for LAVAZZA ORO').click();
  await page.getByRole('radio', { name: 'Coffee' }).click();
  await getButton(page, 'Use item').click();
  await getButton(page, 'New item: Kiwi gold').click();
  await acceptAndClose(page);

  await shopListAgain(page);
  await pasteReceipt(page, SECOND_RECEIPT);
  await expect(page.getByText(/No item yet|Best guess|Check the quantity/)).toHaveCount(0);
  await acceptAndClose(page);

  await expect(page.getByText('5 prices saved for next time.')).toBeVisible();
  await expect(getButton(page, /Eggs/)).toContainText('12 · $0.32 each');
  await expect(getButton(page, /Bananas/)).toContainText('1.2 kg · $1.52 / kg');
  await expect(getButton(page, /Coffee/)).toContainText('$7.50');
});

test('a ticked trip whose total matches closes with the total and two taps', async ({ page }) => {
  await page.goto('/');
  await createList(page, 'Weekly shop', ['Milk']);
  await getButton(page, 'Add to trip').click();
  await pasteReceipt(page, 'MILK  1.50\nTOTAL  1.50');
  await acceptAndClose(page);
  await shopListAgain(page);
  await page.getByRole('checkbox', { name: 'Milk' }).click();

  await getButton(page, 'Close trip').click();
  await expect(getField(page, 'Receipt total')).toBeFocused();
  await page.keyboard.type('1.50');
  await getButton(page, 'Close trip').click();

  await expect(page).toHaveURL(/\/trips\//);
  await expect(getButton(page, /Milk/)).toContainText('confirmed');
});
