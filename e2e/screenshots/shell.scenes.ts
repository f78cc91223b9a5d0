import { test } from './fixtures';
import { openTab } from '../support/actions';

test('database error', async ({ openApp, capture }) => {
  await openApp('empty', { fault: 'open' });
  await capture('shell-database-error');
});

test('render error', async ({ page, openApp, capture }) => {
  await openApp('demo');
  await page.evaluate(() => {
    // React logs each error that a boundary catches.
    console.error = () => undefined;
    Object.defineProperty(Intl.NumberFormat.prototype, 'format', { value: null });
  });
  await openTab(page, 'History');
  await page.getByText('Something went wrong').waitFor();
  await capture('shell-render-error');
});

test('not found', async ({ openApp, capture }) => {
  await openApp('empty', { route: '/no/such/page' });
  await capture('shell-not-found');
});
