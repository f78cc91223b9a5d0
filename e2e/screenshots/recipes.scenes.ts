import { test } from './fixtures';
import { pressButtons } from './scene-actions';
import { getField, openTab } from '../support/actions';

test('first recipe', async ({ page, openApp, capture, setDatabaseFault }) => {
  await openApp('empty');
  await setDatabaseFault('read');
  await openTab(page, 'Recipes');
  await capture('recipes-error');
  await setDatabaseFault(null);
  await pressButtons(page, 'Retry');
  await capture('recipes-empty');
  await pressButtons(page, 'New recipe');
  await capture('recipe-empty');
  await getField(page, 'Base servings').fill('0');
  await pressButtons(page, 'Save');
  await capture('recipe-invalid');
  await openApp('empty', { route: '/recipes/missing' });
  await capture('recipe-not-found');
});

test('recipes', async ({ page, openApp, capture }) => {
  await openApp('demo', { route: '/recipes' });
  await capture('recipes-full');
  await pressButtons(page, 'Activate: Pancakes', 'More servings');
  await page.getByRole('checkbox', { name: 'Eggs' }).click();
  await capture('recipes-activate');
  await pressButtons(page, 'Dismiss', 'Change: Spinach frittata');
  await capture('recipes-change');
  await pressButtons(page, 'Dismiss', /^Spaghetti al pomodoro/);
  await capture('recipe-full');
  await pressButtons(page, 'Delete recipe');
  await capture('recipe-delete-dialog');
});

test('extreme recipes', async ({ page, openApp, capture }) => {
  await openApp('extreme', { route: '/recipes' });
  await capture('recipes-extreme');
  await pressButtons(page, /^Activate: Slow-roasted/);
  await capture('recipes-activate-extreme');
  await pressButtons(page, 'Dismiss', /^Slow-roasted/);
  await capture('recipe-extreme');
});
