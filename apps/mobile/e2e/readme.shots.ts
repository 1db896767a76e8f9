// The README's strip of screens.
import { test } from './support/app';
import { settle } from './support/layout';
import { TOURS } from './support/tour';

const SHOWN = ['search', 'review', 'alarms', 'get-ready', 'routines'];

test('the README’s strip', async ({ app, page, context }) => {
  const pictures = new Map<string, string>();
  await TOURS['a first alarm'](app, async (name) => {
    await settle(page);
    pictures.set(name, (await page.screenshot()).toString('base64'));
  });
  const strip = await context.newPage();
  await strip.setViewportSize({ width: 1000, height: 421 });
  await strip.setContent(`<body style="margin:0;display:flex;gap:8px">
    <style>img { min-width: 0; border: 1px solid #E2E8F0; border-radius: 14px }</style>
    ${SHOWN.map((name) => `<img style="flex:1;width:0" src="data:image/png;base64,${pictures.get(name)}">`).join('')}`);
  await strip.screenshot({ path: '../../docs/screens.png', omitBackground: true });
});
