import type { Locator, Page } from '@playwright/test';

/** What shows that a tap has been answered: a visible element, and text in it. */
export type Sign = [selector: string, text?: string];

/** Runs in the page. `untilShown` resolves once the first frame with a sign has been drawn. */
export function installStopwatch() {
  window.untilShown = ([selector, text = '']: Sign) =>
    new Promise((resolve) => {
      const look = () => {
        const shown = [...document.querySelectorAll(selector)].some(
          (element) =>
            element.textContent.includes(text) &&
            !element.closest('[aria-hidden="true"] main') &&
            element.checkVisibility(),
        );
        if (!shown) return requestAnimationFrame(look);
        // A message posted from a frame callback arrives once that frame is drawn.
        const { port1, port2 } = new MessageChannel();
        port1.onmessage = () => resolve(performance.now());
        port2.postMessage(0);
      };
      requestAnimationFrame(look);
    });
  window.launched = window.untilShown(['[data-testid="alarm-row"]']);
}

export async function timeTap(page: Page, target: Locator, signs: Sign[]): Promise<number[]> {
  await target.hover();
  // About as long as a person takes to find the next control.
  await page.waitForTimeout(1200);
  await page.evaluate((awaited) => {
    window.answered = new Promise((resolve) => {
      const start = ({ timeStamp }) =>
        resolve(
          Promise.all(awaited.map(async (sign) => (await window.untilShown(sign)) - timeStamp)),
        );
      addEventListener('pointerup', start, { once: true, capture: true });
    });
  }, signs);
  await page.mouse.down();
  await page.waitForTimeout(80);
  await page.mouse.up();
  return page.evaluate(() => window.answered);
}
