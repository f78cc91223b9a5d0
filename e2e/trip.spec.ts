import type { Locator, Page } from '@playwright/test';

import { addEntries, getButton } from './support/actions';
import { expect, test } from './support/test';

const ENTRIES = [
  ...['Apples', '3 Pears', 'Plums', 'Carrots', 'Onions', 'Bread', 'Milk', 'Eggs', 'Butter'],
  ...['Ham', 'Rice', 'Pasta', 'Coffee', 'Soap'],
];
const DRAG_STEP_COUNT = 20;
/** A release in motion starts a fling, after which Chromium suppresses the next tap. */
const RELEASE_DELAY_MS = 150;

const getRow = (page: Page, name: string): Locator => page.getByRole('checkbox', { name });

const getScrollOffset = (page: Page): Promise<number> =>
  page.getByTestId('trip-list').evaluate((list) => list.scrollTop);

async function getBox(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${String(locator)} has no bounding box`);
  return box;
}

/** Drags one finger from the centre of `locator` through the browser's own touch input. */
async function dragTouch(locator: Locator, { deltaX = 0, deltaY = 0 }): Promise<void> {
  const page = locator.page();
  const session = await page.context().newCDPSession(page);
  const { x, y, width, height } = await getBox(locator);
  for (let step = 0; step <= DRAG_STEP_COUNT; step += 1) {
    const progress = step / DRAG_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { x: x + width / 2 + deltaX * progress, y: y + height / 2 + deltaY * progress },
      ],
    });
  }
  await page.waitForTimeout(RELEASE_DELAY_MS);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

async function scrollList(page: Page, top: number): Promise<void> {
  await page.getByTestId('trip-list').evaluate((list, offset) => {
    list.scrollTop = offset;
  }, top);
}

test.beforeEach(async ({ page }) => {
  await page.goto('/trip');
  await getButton(page, 'Start trip').click();
  await getButton(page, 'Add item').click();
  await addEntries(page, ENTRIES);
  await expect(getRow(page, 'Soap')).toBeInViewport();
  await getButton(page, 'Done adding').click();
  await expect(async () => {
    await scrollList(page, 0);
    await expect(getButton(page, 'Set a budget')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

for (const deltaX of [-30, 30]) {
  test(`a drag of 200 px down and ${deltaX} px sideways only scrolls`, async ({ page }) => {
    await scrollList(page, 300);
    await expect(page.getByTestId('estimate-bar')).toBeVisible();

    await dragTouch(getRow(page, 'Onions'), { deltaX, deltaY: 200 });

    await expect.poll(() => getScrollOffset(page)).toBeLessThan(150);
    await page.reload();
    await expect(getRow(page, 'Onions')).not.toBeChecked();
    await expect(page.getByText('0 of 5')).toBeVisible();
  });
}

test('a swipe deletes a row without checking it, and Undo restores it', async ({ page }) => {
  const row = getRow(page, 'Pears');
  const expectedBox = await getBox(row);

  await dragTouch(row, { deltaX: -150 });
  await expect(row).toBeHidden();
  await getButton(page, 'Undo').tap();

  await expect(row).not.toBeChecked();
  await expect(row).toContainText('3');
  await expect.poll(() => getBox(row)).toEqual(expectedBox);
});

test('checking moves no row at 320 px and survives a reload', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 700 });
  await expect.poll(async () => (await getBox(getRow(page, 'Plums'))).width).toBeLessThan(220);
  const expectedBox = await getBox(getRow(page, 'Plums'));

  for (const name of ['Apples', 'Pears', 'Plums']) await getRow(page, name).tap();

  await expect(page.getByText('3 of 5')).toBeVisible();
  expect(await getBox(getRow(page, 'Plums'))).toEqual(expectedBox);
  await page.reload();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(3);
});

test('the estimate shrinks to one line without shifting the rows', async ({ page }) => {
  const { y: initialY } = await getBox(getRow(page, 'Carrots'));

  await scrollList(page, 200);

  await expect(page.getByTestId('estimate-bar')).toContainText('from $0.00');
  expect((await getBox(getRow(page, 'Carrots'))).y).toBeCloseTo(initialY - 200, 0);
});
