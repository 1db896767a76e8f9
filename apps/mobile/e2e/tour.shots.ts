// Pictures of every screen and state, in dist/shots/, to hold against the look.
import { test } from './support/app';
import { doubleText, settle } from './support/layout';
import { TOURS } from './support/tour';

const VIEWS = [
  { name: 'regular', width: 390, height: 844 },
  { name: 'small', width: 320, height: 568 },
  { name: 'large-text', width: 390, height: 844 },
];

for (const { name: view, ...viewport } of VIEWS) {
  for (const [title, tour] of Object.entries(TOURS)) {
    test(`${view}: ${title}`, async ({ app, page }) => {
      await page.setViewportSize(viewport);
      if (view === 'large-text') await doubleText(page);
      await tour(app, async (name) => {
        for (const end of [false, true]) {
          const scrolls = await settle(page, end);
          await page.screenshot({ path: `dist/shots/${view}/${name}${end ? '-end' : ''}.png` });
          if (!scrolls) break;
        }
        await settle(page);
      });
    });
  }
}
