import { test } from './fixtures';
import { pressButton, scrollPages } from './page-actions';
import { createList, getField, openTab } from '../support/actions';

test('history, empty and failing', async ({ page, openApp, capture, setDatabaseFault }) => {
  await openApp('empty', { route: '/history' });
  await capture('history-empty');
  await setDatabaseFault('read');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await page.getByText("Couldn't load this").waitFor();
  await capture('history-error');
});

test('history, full', async ({ page, openApp, capture }) => {
  await openApp('demo', { route: '/history' });
  await pressButton(page, 'Previous month');
  await capture('history-full');
  await pressButton(page, /^Accuracy/);
  await capture('history-accuracy');
  await pressButton(page, 'Dismiss');
  await scrollPages(page, 1);
  await capture('history-trips');
  await scrollPages(page, 10);
  await capture('history-aisles');
});

test('history, extreme', async ({ page, openApp, capture }) => {
  await openApp('extreme', { route: '/history' });
  await pressButton(page, 'Previous month');
  await capture('history-extreme');
  await scrollPages(page, 10);
  await capture('history-extreme-aisles');
});

test('history, after a first trip', async ({ page, openApp, capture, formatAmount }) => {
  await openApp('empty');
  await createList(page, 'Weekly shop', ['Milk', '6 Eggs']);
  await pressButton(page, 'Add to trip');
  for (const name of ['Milk', 'Eggs']) await page.getByRole('checkbox', { name }).tap();
  await pressButton(page, 'Close trip');
  await getField(page, 'Receipt total').fill(formatAmount(540));
  await pressButton(page, 'Close trip');
  await page.getByText('You paid').waitFor();
  await capture('trip-detail-unpriced');
  await pressButton(page, 'Back');
  await openTab(page, 'History');
  await capture('history-first-trip');
  await pressButton(page, /^Accuracy/);
  await capture('history-accuracy-empty');
  await pressButton(page, 'Dismiss');

  await page.clock.setSystemTime(Date.now() + 32 * 24 * 60 * 60 * 1000);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await page.getByText(/^No trips in/).scrollIntoViewIfNeeded();
  await capture('history-empty-month');
});
