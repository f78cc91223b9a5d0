import { getButton, openTab } from './support/actions';
import { findAxeViolations } from './support/axe';
import { expect, test } from './support/test';

for (const colorScheme of ['dark', 'light'] as const) {
  test(`the main screens have no serious axe violation in the ${colorScheme} theme`, async ({
    page,
  }) => {
    async function checkScreen(visibleText: string): Promise<void> {
      await expect(page.getByText(visibleText).filter({ visible: true }).first()).toBeVisible();
      expect.soft(await findAxeViolations(page), visibleText).toEqual([]);
    }
    await page.emulateMedia({ colorScheme });
    await page.goto('/?data=demo', { waitUntil: 'networkidle' });

    await checkScreen('Saturday barbecue');
    await getButton(page, /^Weekly shop/).click();
    await checkScreen('Bananas');
    await getButton(page, 'Back').click();
    await getButton(page, 'Price book').click();
    await checkScreen('Apples');
    await getButton(page, 'Back').click();
    await getButton(page, 'Settings').click();
    await checkScreen('Currency');
    await getButton(page, 'Back').click();
    await openTab(page, 'Recipes');
    await checkScreen('Pancakes');
    await openTab(page, 'History');
    await checkScreen('Accuracy');
    await openTab(page, 'Trip');
    await checkScreen('Avocados');
    await getButton(page, 'Close trip').click();
    await getButton(page, 'Keep as bought').click();
    await checkScreen('Paste receipt');
  });
}
