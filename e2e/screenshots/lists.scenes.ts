import { test } from './fixtures';
import { copyText, pressButtons } from './scene-actions';
import { addEntries, getField, openTab } from '../support/actions';

const PASTED_TEXT = 'For the weekend:\n2 kg potatoes\nmilk x2\n0 eggs\n3 lemons\n[x] coffee';

test('first list', async ({ page, openApp, capture, setDatabaseFault }) => {
  await openApp('empty');
  await capture('lists-empty');
  await pressButtons(page, 'New list', 'Create list');
  await capture('lists-new-invalid');
  await getField(page, 'Name').fill('Weekly shop');
  await pressButtons(page, 'Dismiss');
  await capture('lists-discard-dialog');
  await pressButtons(page, 'Keep editing');
  await setDatabaseFault('write');
  await pressButtons(page, 'Create list');
  await capture('lists-new-save-error');
  await pressButtons(page, 'Create list');
  await page.getByText("Couldn't save").waitFor({ state: 'hidden' });
  await capture('list-empty');
  await pressButtons(page, 'Suggestions');
  await capture('list-suggestions-empty');
  await pressButtons(page, 'Dismiss');
  await addEntries(page, ['Milk', '3 Lemons', '500 g Flour']);
  await capture('list-unpriced');
  await getField(page, 'Add item').fill('0 eggs');
  await pressButtons(page, 'Add');
  await capture('list-entry-invalid');
});

test('lists', async ({ page, openApp, capture }) => {
  await openApp('demo');
  await capture('lists-full');
  await pressButtons(page, 'New list');
  await page.getByRole('radio', { name: 'Duplicate…' }).click();
  await capture('lists-new-duplicate');
  await page.getByRole('radio', { name: 'From suggestions' }).click();
  await capture('lists-new-suggestions');
  await pressButtons(page, 'Dismiss', 'Add to trip: Weekly shop');
  await capture('lists-add-again-dialog');
  await pressButtons(page, 'Cancel', 'Options for Weekly shop');
  await capture('lists-menu');
  await pressButtons(page, 'Rename');
  await capture('lists-rename');
  await pressButtons(page, 'Dismiss', 'Options for Weekly shop', 'Delete list');
  await capture('lists-delete-dialog');

  await pressButtons(page, 'Cancel', /^Weekly shop/);
  await capture('list-full');
  await pressButtons(page, 'Suggestions');
  await capture('list-suggestions');
  await pressButtons(page, 'Dismiss', /Bananas/);
  await capture('list-item-editor');
  await pressButtons(page, /^Unit:/);
  await capture('list-item-units');
  await pressButtons(page, /^Unit:/, /^Aisle:/);
  await capture('list-item-aisle');
  await pressButtons(page, 'Dismiss');
  await getField(page, 'Quantity').fill('0');
  await pressButtons(page, 'Save');
  await capture('list-item-invalid');
  await pressButtons(page, 'Remove');
  await capture('list-undo');
  await pressButtons(page, 'Undo');
  await getField(page, 'Add item').fill('2 kg pot');
  await capture('list-entry-options');
});

test('pasted items', async ({ page, openApp, capture }) => {
  await openApp('demo');
  await pressButtons(page, /^Weekly shop/);
  await copyText(page, '');
  await pressButtons(page, 'Paste items');
  await capture('paste-empty');
  await pressButtons(page, 'Review');
  await capture('paste-invalid');
  await getField(page, 'Items, one per line').fill(PASTED_TEXT);
  await pressButtons(page, 'Review');
  await capture('paste-review');
  await pressButtons(page, /0 eggs/);
  await capture('paste-line');
  await pressButtons(page, 'Dismiss', /^Add \d items/);
  await capture('paste-leave-out-dialog');
});

test('extreme lists', async ({ page, openApp, capture }) => {
  await openApp('extreme');
  await capture('lists-extreme');
  await pressButtons(page, /^Everything for/);
  await capture('list-extreme');
  await getField(page, 'Add item').fill('900 kg acorn');
  await capture('list-entry-extreme');
  await getField(page, 'Add item').fill('');
  await pressButtons(page, /Cave-aged/);
  await capture('list-item-extreme');
});

test('list errors', async ({ page, openApp, capture, setDatabaseFault }) => {
  await openApp('empty', { route: '/lists/missing' });
  await capture('list-not-found');
  await openApp('extreme', { route: '/recipes' });
  await setDatabaseFault('read');
  await openTab(page, 'Lists');
  await capture('lists-error');
  await setDatabaseFault(null);
  await pressButtons(page, 'Retry');
  await setDatabaseFault('read');
  await pressButtons(page, /^Everything for/);
  await capture('list-error');
});
