// Pictures of every screen and state, in dist/shots/, to hold against the look.
import { test } from './support/app';
import { doubleText, settle } from './support/layout';
import { TOURS } from './support/tour';

// The cramped views have the 12-hour clock, whose times are wider.
const VIEWS = [
  { name: 'regular', width: 390, height: 844, locale: 'en-GB' },
  { name: 'small', width: 320, height: 568, locale: 'en-US' },
  { name: 'large-text', width: 390, height: 844, locale: 'en-US' },
];

for (const { name: view, locale, ...viewport } of VIEWS) {
  test.describe(view, () => {
    test.use({ viewport, locale });
    for (const [title, tour] of Object.entries(TOURS)) {
      test(title, async ({ app, page }) => {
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
  });
}
