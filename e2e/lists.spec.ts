import { addEntries, createList, getButton, getField } from './support/actions';
import { expect, test } from './support/test';

const PRODUCT_NAMES =
  'Apples Bananas Bread Butter Carrots Cheese Coffee Eggs Flour Honey Jam Lemons Milk Oats Onions Pasta Rice Salt Sugar Tea'.split(
    ' ',
  );

const readClipboard = (page) => page.evaluate(() => navigator.clipboard.readText());
const writeClipboard = (page, text) =>
  page.evaluate((value) => navigator.clipboard.writeText(value), text);

async function shareList(page) {
  await writeClipboard(page, '');
  await getButton(page, 'List options').click();
  await getButton(page, 'Share').click();
  await expect.poll(() => readClipboard(page)).not.toBe('');
  return readClipboard(page);
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
});

test('adds ten known products at one tap each', async ({ page }) => {
  const names = PRODUCT_NAMES.slice(0, 10);
  await createList(page, 'Last week', names);
  await getButton(page, 'Back').click();
  await createList(page, 'This week', []);

  for (const name of names) await getButton(page, `Add ${name}`).tap();

  await expect(page.getByText(/^10 items/).filter({ visible: true })).toHaveCount(1);
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^This week/)).toContainText('10 items');
});

test('adds a 20-line paste in three taps from the Lists tab', async ({ page }) => {
  await createList(page, 'Weekly shop', []);
  await getButton(page, 'Back').click();
  await writeClipboard(page, PRODUCT_NAMES.map((name) => `- ${name} x2`).join('\n'));

  await getButton(page, /^Weekly shop/).tap();
  await getButton(page, 'Paste items').tap();
  await getButton(page, 'Add 20 items').tap();

  await expect(page.getByText('20 items · 20 without a price')).toBeVisible();
});

test('reviews lines pasted into the add field itself', async ({ page }) => {
  await createList(page, 'Weekly shop', []);
  await writeClipboard(page, 'Milk x2\n500g Flour');

  await getField(page, 'Add item').press('ControlOrMeta+V');
  await getButton(page, 'Add 2 items').tap();

  await expect(getButton(page, /^Flour/)).toContainText('500 g');
});

test('pastes a shared list back unchanged', async ({ page }) => {
  await createList(page, 'Party', ['1.25 kg Potatoes', '2% milk', '7up x6', '"3 bean mix"']);
  const expectedText = await shareList(page);
  await getButton(page, 'Back').click();
  await createList(page, 'Party', []);

  await getButton(page, 'Paste items').tap();
  await getButton(page, 'Add 4 items').tap();
  await expect(getButton(page, /^Potatoes/)).toContainText('1.25 kg');

  expect(await shareList(page)).toBe(expectedText);
});

test('scrolls to an added row and keeps the focus in the add field', async ({ page }) => {
  await createList(page, 'Weekly shop', []);
  await getField(page, 'Add item').fill(PRODUCT_NAMES.join('\n'));
  await getButton(page, 'Add 20 items').tap();

  await addEntries(page, ['Shampoo']);

  await expect(getButton(page, /^Shampoo/)).toBeInViewport();
  await expect(getField(page, 'Add item')).toBeFocused();
});
