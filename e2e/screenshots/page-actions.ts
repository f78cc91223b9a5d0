import type { Page } from '@playwright/test';

import { waitUntilSettled } from './page-checks';
import { getButton } from '../support/actions';

/** Presses the button named `name` on the uppermost screen, sheet or dialog. */
export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await waitUntilSettled(page);
  await getButton(page, name).last().click();
}

/** Scrolls whatever lies at the center of the viewport, by `pageCount` viewport heights. */
export async function scrollPages(page: Page, pageCount: number): Promise<void> {
  await waitUntilSettled(page);
  await page.evaluate((count) => {
    let element = document.elementFromPoint(innerWidth / 2, innerHeight / 2);
    while (element && getComputedStyle(element).overflowY !== 'auto') {
      element = element.parentElement;
    }
    element?.scrollBy(0, count * element.clientHeight);
  }, pageCount);
}
