import { test } from './fixtures';
import { pressButtons, scrollDown } from './scene-actions';
import { getField } from '../support/actions';

test('settings', async ({ page, openApp, capture, formatAmount, setDatabaseFault }) => {
  await openApp('empty', { route: '/settings' });
  await capture('settings');
  await page.getByRole('switch', { name: 'Suggestions' }).click();
  await capture('settings-suggestions-off');
  await scrollDown(page, 10_000);
  await capture('settings-storage');
  await pressButtons(page, /Match tolerance/);
  await capture('settings-tolerance');
  await getField(page, 'Allowed difference').fill(formatAmount(900_000_000));
  await pressButtons(page, 'Save');
  await capture('settings-tolerance-invalid');
  await getField(page, 'Allowed difference').fill(formatAmount(5));
  await setDatabaseFault('write');
  await pressButtons(page, 'Save');
  await capture('settings-tolerance-error');
});

test('aisle order', async ({ page, openApp, capture }) => {
  await openApp('empty', { route: '/settings/aisles' });
  await capture('settings-aisles');
  await pressButtons(page, 'Move Bakery up');
  await scrollDown(page, 10_000);
  await capture('settings-aisles-changed');
});

test('currency', async ({ page, openApp, capture, variant }) => {
  await openApp('demo', { route: '/settings/currency' });
  const searchField = page.getByLabel('Search currencies');
  await capture('settings-currency');
  await searchField.fill('Doubloon');
  await capture('settings-currency-no-match');
  // A switch needs a currency with as many decimals as the stored amounts have.
  await searchField.fill(variant.currencyCode === 'JPY' ? 'KRW' : 'CHF');
  await page.getByRole('radio').first().click();
  await capture('settings-currency-confirm');
  await pressButtons(page, 'Cancel');
  await searchField.fill('KWD');
  await page.getByRole('radio').first().click();
  await capture('settings-currency-refused');
});
