import { test } from './fixtures';
import { pressButtons, scrollDown } from './scene-actions';
import { addEntries, getField, openTab } from '../support/actions';

test('first trip', async ({ page, openApp, capture, setDatabaseFault, formatAmount }) => {
  await openApp('empty');
  await setDatabaseFault('read');
  await openTab(page, 'Trip');
  await capture('trip-error');
  await openApp('empty', { route: '/trip' });
  await capture('trip-none');
  await pressButtons(page, 'Start trip');
  await capture('trip-empty');
  await pressButtons(page, 'Trip options', 'Add a list');
  await capture('trip-add-list-empty');
  await pressButtons(page, 'Dismiss', 'Add item');
  await addEntries(page, ['3 Lemons']);
  await capture('trip-adding');
  await pressButtons(page, 'Done adding');
  await page.getByRole('checkbox', { name: 'Lemons' }).click();
  await pressButtons(page, 'Close trip');
  await getField(page, 'Receipt total').fill(formatAmount(180));
  await capture('close-inferred');
});

test('trip', async ({ page, openApp, capture, formatAmount }) => {
  await openApp('demo', { route: '/trip' });
  await page.getByRole('checkbox', { name: 'Bananas' }).click();
  await pressButtons(page, /^Price of Spinach/);
  await getField(page, 'Shelf price').fill('1..2');
  await pressButtons(page, 'Save');
  await capture('trip-price-invalid');
  await getField(page, 'Shelf price').fill(formatAmount(9900));
  await pressButtons(page, 'Save');
  await capture('trip-price-dialog');
  await pressButtons(page, 'Correct it');
  await getField(page, 'Shelf price').fill(formatAmount(435));
  await capture('trip-price');
  await pressButtons(page, 'Save');
  await scrollDown(page, -2000);
  await capture('trip-full');
  await pressButtons(page, /^Budget:/);
  await capture('trip-budget');
  await pressButtons(page, 'Dismiss');
  await scrollDown(page, 500);
  await capture('trip-scrolled');
  await pressButtons(page, 'Trip options');
  await capture('trip-menu');
  await pressButtons(page, 'Add a list');
  await capture('trip-add-list');
  await pressButtons(page, 'Dismiss', 'Trip options', 'Discard trip');
  await capture('trip-discard-dialog');
  await pressButtons(page, 'Discard');
  await capture('trip-start');
});

test('closing', async ({ page, openApp, capture, setDatabaseFault, formatAmount }) => {
  await openApp('demo', { route: '/trip' });
  await page.getByRole('checkbox', { name: 'Bananas' }).click();
  await pressButtons(page, 'Close trip');
  await capture('close-unbought-dialog');
  await pressButtons(page, 'Remove', 'Close trip');
  await capture('close-invalid');
  await pressButtons(page, 'Dismiss', 'Close trip', 'Keep as bought');
  await capture('close-empty');
  await getField(page, 'Receipt total').fill(formatAmount(6260));
  await capture('close-difference');
  await pressButtons(page, 'Tax & extras', 'All prices');
  await capture('close-all-prices');
  await setDatabaseFault('write');
  await pressButtons(page, 'Close trip');
  await capture('close-save-error');
});

test('extreme trip', async ({ page, openApp, capture, formatAmount }) => {
  await openApp('extreme', { route: '/trip' });
  await capture('trip-extreme');
  await scrollDown(page, 400);
  await capture('trip-scrolled-extreme');
  await pressButtons(page, /^Price of Cave-aged/);
  await capture('trip-price-extreme');
  await pressButtons(page, 'Dismiss', 'Close trip');
  await capture('close-unbought-extreme');
  await pressButtons(page, 'Keep as bought');
  await getField(page, 'Receipt total').fill(formatAmount(100_000_000));
  await capture('close-extreme');
  await scrollDown(page, 400);
  await capture('close-scrolled-extreme');
});
