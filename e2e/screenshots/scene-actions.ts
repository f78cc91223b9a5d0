import type { Page } from '@playwright/test';

import { getButton } from '../support/actions';

/** Presses each of the buttons in `names`, in order. */
export async function pressButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await getButton(page, name).first().click();
}

export async function copyText(page: Page, text: string): Promise<void> {
  await page.evaluate((value) => navigator.clipboard.writeText(value), text);
}

/** Scrolls the view under the middle of the screen by `distance` points. */
export async function scrollDown(page: Page, distance: number): Promise<void> {
  const { width = 0, height = 0 } = page.viewportSize() ?? {};
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.wheel(0, distance);
}
