import { addEntries, createList, getButton } from './support/actions';
import { expect, test } from './support/test';

test('a reload keeps the commits of the browser tab that wrote last', async ({ page, context }) => {
  await page.goto('/');
  await createList(page, 'Weekly shop', ['Milk']);
  await expect(getButton(page, /^Milk/)).toBeVisible();
  const otherPage = await context.newPage();
  await otherPage.goto(page.url());
  await expect(getButton(otherPage, /^Milk/)).toBeVisible();
  await otherPage.close();

  await addEntries(page, ['Bread', 'Eggs']);
  await expect(getButton(page, /^Eggs/)).toBeVisible();
  await page.reload();

  for (const name of [/^Milk/, /^Bread/, /^Eggs/])
    await expect(getButton(page, name)).toBeVisible();
});
