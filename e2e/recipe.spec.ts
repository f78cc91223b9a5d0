import { addEntries, getButton, getField, openTab } from './support/actions';
import { expect, test } from './support/test';

test('a recipe goes through a trip into history, and learns its cost', async ({ page }) => {
  await page.goto('/recipes');
  await getButton(page, 'New recipe').click();
  await getField(page, 'Name').fill('Omelette');
  await addEntries(page, ['3 Eggs', '20 g Butter'], 'Add ingredient');
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^Omelette/)).toContainText('from $0.00 in all');

  await getButton(page, 'Activate: Omelette').click();
  await getButton(page, 'More servings').click();
  await getButton(page, 'More servings').click();
  await page.getByRole('checkbox', { name: 'Butter' }).tap();
  await getButton(page, 'Add to next trip').click();
  await expect(getButton(page, /^Omelette/)).toContainText('Active');

  await openTab(page, 'Trip');
  await expect(page.getByRole('checkbox', { name: 'Omelette' })).toBeChecked();
  await getButton(page, 'Start trip').click();
  await expect(page.getByRole('checkbox')).toHaveText(['Eggs6 · no price']);
  await page.getByRole('checkbox', { name: 'Eggs' }).tap();
  await getButton(page, 'Close trip').click();
  await getField(page, 'Receipt total').fill('1.80');
  await getButton(page, 'Close trip').click();
  await expect(page).toHaveURL(/\/trips\//);

  await getButton(page, 'Back').click();
  await openTab(page, 'Recipes');
  await expect(getButton(page, /^Omelette/)).toContainText('from $0.90 in all');
  await expect(getButton(page, /^Omelette/)).not.toContainText('Active');

  await openTab(page, 'History');
  await getButton(page, /\$1\.80 · No estimate/).click();
  await getButton(page, /^Eggs/).click();
  await expect(page).toHaveURL(/\/products\//);
  await getButton(page, 'Open recipe Omelette').click();
  await expect(getButton(page, /^Eggs/)).toContainText('$0.30 each');
});

test('the editor asks before it drops unsaved changes', async ({ page }) => {
  await page.goto('/recipes');
  await getButton(page, 'New recipe').click();
  await getField(page, 'Name').fill('Omelette');

  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expect(getField(page, 'Name')).toHaveValue('Omelette');

  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();
  await expect(page.getByText('dinner costs')).toBeVisible();
});
