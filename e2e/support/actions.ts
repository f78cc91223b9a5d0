import { expect, type Locator, type Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string | RegExp): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Types each of `entries` into the add field labelled `label`. */
export async function addEntries(page: Page, entries: string[], label = 'Add item'): Promise<void> {
  const field = getField(page, label);
  for (const entry of entries) {
    await field.fill(entry);
    await field.press('Enter');
    await expect(field).toHaveValue('');
  }
}

/** Starts on the Lists tab and ends on the new list's screen. */
export async function createList(page: Page, name: string, entries: string[]): Promise<void> {
  await getButton(page, 'New list').click();
  await getField(page, 'Name').fill(name);
  await getButton(page, 'Create list').click();
  await addEntries(page, entries);
}
