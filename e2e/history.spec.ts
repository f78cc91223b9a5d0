import type { Locator, Page } from '@playwright/test';

import { createList, getButton, getField, openTab } from './support/actions';
import { expect, test } from './support/test';

const TOKYO_CLOSE_TIME = '2027-04-01T00:10:00+09:00';

const getMonthHeading = (page: Page): Locator => page.getByRole('heading', { name: /2027/ });

/** Closes a one-item trip for `receiptTotal` on a fresh install, and ends on the History tab. */
async function closeTripAt(
  page: Page,
  time: string,
  receiptTotal: string,
  url = '/',
): Promise<void> {
  await page.clock.setSystemTime(new Date(time));
  await page.goto(url);
  await createList(page, 'Weekly shop', ['Milk']);
  await getButton(page, 'Add to trip').click();
  await page.getByRole('checkbox', { name: 'Milk' }).tap();
  await getButton(page, 'Close trip').click();
  await getField(page, 'Receipt total').fill(receiptTotal);
  await getButton(page, 'Close trip').click();
  await expect(getField(page, 'Receipt total')).toBeHidden();
  await page.goto('/');
  await openTab(page, 'History');
}

test.describe('in Tokyo', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('a trip closed on 1 April at 00:10 counts in April, in whole yen', async ({ page }) => {
    await closeTripAt(page, TOKYO_CLOSE_TIME, '1280', '/?currency=JPY');

    await expect(getMonthHeading(page)).toHaveText('April 2027¥1,280');
    await expect(getButton(page, /^Thu 1 Apr/)).toContainText('¥1,280');
    await expect(page.getByRole('radio', { name: 'March 2027, ¥0' })).toBeVisible();
  });
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a trip closed on 31 March at 23:50 counts in March', async ({ page }) => {
    await closeTripAt(page, '2027-03-31T23:50:00-07:00', '20');

    await expect(getMonthHeading(page)).toHaveText('March 2027$20.00');
    await expect(getButton(page, /^Wed 31 Mar/)).toContainText('$20.00');
  });
});

test('History follows a time zone that changed in the background', async ({ page }) => {
  // Playwright's timezoneId cannot change while a page is open.
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Tokyo' });
  await closeTripAt(page, TOKYO_CLOSE_TIME, '20');
  await expect(getMonthHeading(page)).toHaveText('April 2027$20.00');

  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'America/Los_Angeles' });
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

  await expect(getMonthHeading(page)).toHaveText('March 2027$20.00');
  await expect(getButton(page, /^Wed 31 Mar/)).toBeVisible();
});
