import type { Page } from '@playwright/test';

import { test } from './fixtures';
import { pressButtons, scrollDown } from './scene-actions';
import { getButton, getField } from '../support/actions';

/** Starts on History. The previous month has trips on any day that this runs. */
async function openClosedTrip(page: Page): Promise<void> {
  await pressButtons(page, 'Previous month');
  await getButton(page, /Estimate.*All prices confirmed/)
    .first()
    .click();
  await page.getByText('You paid').waitFor();
}

test('trip detail and its menu', async ({ page, openApp, capture }) => {
  await openApp('demo', { route: '/history' });
  await openClosedTrip(page);
  await capture('trip-detail-full');
  await pressButtons(page, 'Trip options');
  await capture('trip-detail-menu');
  await pressButtons(page, 'Make a list from this trip');
  await capture('trip-detail-new-list');
  await pressButtons(page, 'Dismiss', 'Trip options', 'Delete trip');
  await capture('trip-detail-delete');
});

test('trip editing', async ({ page, openApp, capture, formatAmount, setDatabaseFault }) => {
  await openApp('demo', { route: '/history' });
  await openClosedTrip(page);
  await pressButtons(page, 'Edit trip');
  await capture('trip-edit');
  await getField(page, 'Receipt total').fill('0');
  await pressButtons(page, 'Save changes');
  await capture('trip-edit-invalid');
  await getField(page, 'Receipt total').fill(formatAmount(3000));
  await pressButtons(page, 'Tax & extras');
  await getField(page, 'Tax & extras').fill(formatAmount(120));
  await setDatabaseFault('write');
  await pressButtons(page, 'Save changes');
  await capture('trip-edit-error');
  await pressButtons(page, 'Save changes');
  await getField(page, 'Receipt total').waitFor({ state: 'hidden' });
  await capture('trip-detail-difference');
  await scrollDown(page, 10_000);
  await capture('trip-detail-difference-items');
});

test('trip detail, extreme', async ({ page, openApp, capture }) => {
  await openApp('extreme', { route: '/history' });
  await openClosedTrip(page);
  await capture('trip-detail-extreme');
  await scrollDown(page, 10_000);
  await capture('trip-detail-extreme-items');
  await pressButtons(page, 'Edit trip');
  await capture('trip-edit-extreme');
});

test('trip detail, not found', async ({ page, openApp, capture }) => {
  await openApp('empty', { route: '/trips/deleted' });
  await page.getByText('Trip not found').waitFor();
  await capture('trip-detail-not-found');
});
