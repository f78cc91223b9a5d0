import { createList, getButton, getField, openTab } from './support/actions';
import { expect, test } from './support/test';

test('a closed trip teaches its prices to the next list', async ({ page }) => {
  await page.goto('/');
  await createList(page, 'Weekly shop', ['Milk x2', 'Bread']);
  await getButton(page, 'Add to trip').click();
  await expect(page.getByTestId('estimate-panel')).toContainText('from $0.00');

  await getButton(page, 'Price of Bread: unknown').click();
  await getField(page, 'Shelf price').fill('2');
  await getButton(page, 'Save').click();
  await expect(page.getByTestId('estimate-panel')).toContainText('from $2.00');
  await page.getByRole('checkbox', { name: 'Bread' }).tap();
  await page.getByRole('checkbox', { name: 'Milk' }).tap();

  await getButton(page, 'Close trip').click();
  await getField(page, 'Receipt total').fill('5');
  await expect(page.getByText('1 price inferred')).toBeVisible();
  await getButton(page, 'Close trip').click();
  await expect(page).toHaveURL(/\/trips\//);

  await page.reload();
  await getButton(page, 'Back').click();
  await openTab(page, 'Lists');
  await createList(page, 'Next week', ['Milk x3', 'Bread']);

  await expect(getButton(page, /^Milk/)).toContainText('$1.50 each');
  await expect(getButton(page, /^Bread/)).toContainText('$2.00 each');
  await expect(page.getByText('$6.50').filter({ visible: true })).toBeVisible();
});
