import type { Locator, Page } from '@playwright/test';

/** What shows a tap's result: a visible element, and text in it. */
export type Sign = [selector: string, text?: string];

/** Runs in the page. Its promises resolve to the time at which a frame has been drawn. */
export function installStopwatch() {
  window.firstFrameWith = (holds: () => boolean) =>
    new Promise((resolve) => {
      const look = () => {
        if (!holds()) return requestAnimationFrame(look);
        // A message posted from a frame callback arrives once that frame is drawn.
        const { port1, port2 } = new MessageChannel();
        port1.onmessage = () => resolve(performance.now());
        port2.postMessage(0);
      };
      requestAnimationFrame(look);
    });
  window.shows = ([selector, text = '']: Sign) =>
    [...document.querySelectorAll(selector)].some(
      (element) =>
        element.textContent.includes(text) &&
        !element.closest('[aria-hidden="true"] main') &&
        element.checkVisibility({ visibilityProperty: true }),
    );
  window.untilShown = (sign: Sign) => window.firstFrameWith(() => window.shows(sign));
  window.launched = window.untilShown(['[data-testid="alarm-row"]']);
}

/** From touching to the pressed look, which sliders and wheels lack, and from lifting to each sign. */
export async function timeTap(page: Page, target: Locator, signs: Sign[]) {
  await target.hover();
  // About as long as a person takes to find the next control.
  await page.waitForTimeout(1200);
  await target.evaluate((element, awaited) => {
    if (awaited.some(window.shows)) throw new Error(`${awaited} was on show before the tap`);
    const timed = (type: string, until: () => Promise<number>) =>
      new Promise((resolve) => {
        const start = async ({ timeStamp }) => resolve((await until()) - timeStamp);
        addEventListener(type, start, { once: true, capture: true });
      });
    const dimmed = () => Number(getComputedStyle(element).opacity) < 1;
    const slides = element.role === 'slider' || element.role === null;
    window.pressed = slides ? NaN : timed('pointerdown', () => window.firstFrameWith(dimmed));
    window.results = Promise.all(
      awaited.map((sign) => timed('pointerup', () => window.untilShown(sign))),
    );
  }, signs);
  await page.mouse.down();
  const pressed = await page.evaluate(() => window.pressed);
  await page.waitForTimeout(50);
  await page.mouse.up();
  return [pressed, ...(await page.evaluate(() => window.results))];
}
