import { createList, getButton, getField } from './support/actions';
import { expect, test } from './support/test';

test('searches the price book without accents', async ({ page }) => {
  await page.goto('/');
  await createList(page, 'Weekly shop', ['Crème fraîche', 'Bread']);
  await getButton(page, 'Back').click();
  await getButton(page, 'Price book').click();

  await getField(page, 'Search products').fill('creme');

  await expect(getButton(page, /^Bread/)).toBeHidden();
  await getButton(page, /^Crème fraîche/).click();
  await expect(getButton(page, 'Open list Weekly shop')).toBeVisible();
});

test('merges two products and sums their list rows', async ({ page }) => {
  await page.goto('/');
  await createList(page, 'Weekly shop', ['2 Courgette', '3 Zucchini']);
  await getButton(page, 'Back').click();
  await getButton(page, 'Price book').click();
  await getButton(page, /^Courgette/).click();

  await getButton(page, 'Product options').click();
  await getButton(page, 'Merge with another product').click();
  await getButton(page, /^Zucchini/).click();
  await getButton(page, 'Merge as “Zucchini”').click();

  await expect(page.getByRole('heading', { name: 'Zucchini' })).toBeVisible();
  await getButton(page, 'Open list Weekly shop').click();
  await expect(getButton(page, /^Zucchini/)).toContainText('5');
  await expect(getButton(page, /^Courgette/)).toBeHidden();
});

test('shows the value of a tapped point of the price graph', async ({ page }) => {
  await page.goto('/products?data=demo');
  await getField(page, 'Search products').fill('milk');
  await getButton(page, /^Milk/).first().click();
  const graph = page.getByRole('slider', { name: 'Price over time' });

  await graph.click({ position: { x: 2, y: 60 } });

  await expect(graph).toHaveAttribute('aria-valuenow', '0');
  await expect(page.getByText(/ · \$\d\.\d\d · (typed|confirmed|inferred)$/)).toBeVisible();
});

test('keeps changed settings after a reload', async ({ page }) => {
  await page.goto('/settings');
  await getButton(page, /^Currency/).click();
  await getField(page, 'Search currencies').fill('japan');
  await page.getByRole('radio', { name: /^Yen/ }).click();
  await getButton(page, 'Use JPY').click();
  await getButton(page, /^Match tolerance/).click();
  await getField(page, 'Allowed difference').fill('10');
  await getButton(page, 'Save').click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();

  await page.reload();

  await expect(getButton(page, /^Match tolerance/)).toContainText('Within ¥10');
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
});
