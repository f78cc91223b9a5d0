import type { Page } from '@playwright/test';

const QUIET_PERIOD_MS = 200;
const SETTLE_TIMEOUT_MS = 3000;

/** Waits until the DOM, which every animation changes, is quiet. A spinner never is. */
export async function waitUntilSettled(page: Page): Promise<void> {
  await page.evaluate(
    async ({ quietPeriodMs, timeoutMs }) => {
      await document.fonts.ready;
      let changedAt = performance.now();
      const deadline = changedAt + timeoutMs;
      const observer = new MutationObserver(() => (changedAt = performance.now()));
      observer.observe(document.body, { attributes: true, childList: true, subtree: true });
      while (performance.now() < Math.min(changedAt + quietPeriodMs, deadline)) {
        await new Promise(requestAnimationFrame);
        await new Promise(requestAnimationFrame);
      }
      observer.disconnect();
    },
    { quietPeriodMs: QUIET_PERIOD_MS, timeoutMs: SETTLE_TIMEOUT_MS },
  );
}

/** The texts and fields that cross a side of the viewport, outside horizontal scroll views. */
export function findHorizontalOverflow(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const isInHorizontalScrollView = (element: Element | null): boolean =>
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' ||
        isInHorizontalScrollView(element.parentElement));
    const crossesEdge = (element: Element): boolean => {
      const { left, right } = element.getBoundingClientRect();
      return [0, window.innerWidth].some((edge) => left < edge - 1 && right > edge + 1);
    };
    return [...document.querySelectorAll('[dir="auto"], input, textarea')]
      .filter((element) => crossesEdge(element) && !isInHorizontalScrollView(element))
      .map((element) => element.ariaLabel ?? element.textContent);
  });
}
