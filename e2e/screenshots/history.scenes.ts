import { test } from './fixtures';
import { pressButtons, scrollDown } from './scene-actions';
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
  await pressButtons(page, 'Previous month');
  await capture('history-full');
  await pressButtons(page, /^Accuracy/);
  await capture('history-accuracy');
  await pressButtons(page, 'Dismiss');
  await scrollDown(page, 600);
  await capture('history-trips');
  await scrollDown(page, 10_000);
  await capture('history-aisles');
});

test('history, extreme', async ({ page, openApp, capture }) => {
  await openApp('extreme', { route: '/history' });
  await pressButtons(page, 'Previous month');
  await capture('history-extreme');
  await scrollDown(page, 10_000);
  await capture('history-extreme-aisles');
});

test('history, after a first trip', async ({ page, openApp, capture, formatAmount }) => {
  await openApp('empty');
  await createList(page, 'Weekly shop', ['Milk', '6 Eggs']);
  await pressButtons(page, 'Add to trip');
  for (const name of ['Milk', 'Eggs']) await page.getByRole('checkbox', { name }).tap();
  await pressButtons(page, 'Close trip');
  await getField(page, 'Receipt total').fill(formatAmount(540));
  await pressButtons(page, 'Close trip');
  await page.getByText('You paid').waitFor();
  await capture('trip-detail-unpriced');
  await pressButtons(page, 'Back');
  await openTab(page, 'History');
  await capture('history-first-trip');
  await pressButtons(page, /^Accuracy/);
  await capture('history-accuracy-empty');
  await pressButtons(page, 'Dismiss');

  await page.clock.setSystemTime(Date.now() + 32 * 24 * 60 * 60 * 1000);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await page.getByText(/^No trips in/).scrollIntoViewIfNeeded();
  await capture('history-empty-month');
});
