import { test as base, expect } from '@playwright/test';

/** Playwright's `test`, failing on any uncaught error or console warning of the page. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      // The browser logs each expected HTTP refusal, such as a 412, as a failed resource.
      const isHttpStatus = message.text().startsWith('Failed to load resource');
      // A development bundle reports the `reducedMotion` of PHONE_OPTIONS as a warning.
      const isMotionNotice = message
        .text()
        .startsWith('[Reanimated] Reduced motion setting is enabled');
      if (['warning', 'error'].includes(message.type()) && !isHttpStatus && !isMotionNotice) {
        problems.push(message.text());
      }
    });
    // A development bundle would otherwise reload when a source file is saved.
    await page.routeWebSocket(/\/(hot|message)/, () => undefined);
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

export { expect };
