// A browser builds screens ahead and shows them before the router has moved.
import { EIGHT_KM_AWAY, expect, test, type App } from './support/app';

/** From now on, lists each change in the text of the matching elements on show. */
async function record(app: App, selector: string) {
  await app.page.evaluate((watched) => {
    const look = () => {
      const text = [...document.querySelectorAll(watched)]
        .filter((element) => !element.closest('[aria-hidden="true"]'))
        .map((element) => element.ariaLabel ?? element.textContent)
        .join(', ');
      if (text && text !== window.shown.at(-1)) window.shown.push(text);
    };
    window.shown = [];
    new MutationObserver(look).observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    look();
  }, selector);
  return () => app.page.evaluate(() => window.shown);
}

/** The router has caught up and has built this many screens in all. */
async function settled(app: App, path: RegExp, screens: number) {
  await expect(app.page).toHaveURL(path);
  await expect(app.page.locator('main')).toHaveCount(screens);
}

test('no other screen flashes by on the way through the steps and back', async ({ app }) => {
  await app.open();
  await settled(app, /\/$/, 7);
  const shown = await record(app, 'h1, [aria-label^="Step"]');
  await app.tap('New alarm');
  await expect(app.field('Where do you need to be?')).toBeFocused();
  await settled(app, /\/new$/, 8);
  await app.pick(EIGHT_KM_AWAY, /^Point/);
  await settled(app, /\/arrival$/, 9);
  await app.tap('Work out my wake-up');
  await settled(app, /\/review$/, 9);
  await app.tap('Back');
  await settled(app, /\/arrival$/, 9);
  await app.tap('Back');
  await settled(app, /\/new$/, 9);
  await app.tap('Back');
  await settled(app, /\/$/, 9);
  await app.tab('Settings');
  await settled(app, /\/settings$/, 9);
  const [one, two, three] = ['1 of 3: Destination', '2 of 3: Arrival', '3 of 3: Review'].map(
    (step) => `New alarm, Step ${step}`,
  );
  expect(await shown()).toEqual(['Alarms', one, two, three, two, one, 'Alarms', 'Settings']);
});

test('a row shows its own alarm from the first frame, and after a reload', async ({ app }) => {
  await app.open();
  for (const time of ['9:00', '13:00']) {
    await app.review({ time });
    await app.save();
  }
  await expect(app.page.getByTestId('arrive-time').filter({ hasText: '09:00' })).toBeAttached();
  const shown = await record(app, '[data-testid="arrive-time"]');
  await app.id('alarm-row').last().click();
  await expect(app.page).toHaveURL(/\/alarm\?id=/);
  expect(await shown()).toEqual(['13:00']);
  await app.page.reload();
  await expect(app.id('arrive-time')).toHaveText('13:00');
  await app.tap('Back');
  await expect(app.heading('Alarms')).toBeVisible();
});

test('unseen screens do not read the position', async ({ app, page }) => {
  await page.addInitScript(() => {
    const { getCurrentPosition } = Geolocation.prototype;
    window.fixes = 0;
    Geolocation.prototype.getCurrentPosition = function (...args) {
      window.fixes++;
      getCurrentPosition.apply(this, args);
    };
  });
  const fixes = () => page.evaluate(() => window.fixes);
  await app.open();
  await settled(app, /\/$/, 7);
  await app.tab('Routines');
  await settled(app, /\/routines$/, 8);
  await app.tab('Favorites');
  await settled(app, /\/favorites$/, 9);
  expect(await fixes()).toBe(0);
  await app.tab('Routines');
  await app.tap('New routine');
  await expect.poll(fixes).toBe(1);
});

test('the editor opens on the routine as it is now, whatever came before', async ({
  app,
  page,
}) => {
  const open = () => app.id('routine').getByRole('button').click();
  await app.open();
  await app.review();
  await app.save('Make it a routine');
  await app.toggle(/^Routine to/);
  await expect(app.text('Off')).toBeVisible();
  await open();
  await expect(page.getByRole('switch', { name: 'Enabled' })).not.toBeChecked();

  await app.setTime('11:00');
  await page.goBack();
  await app.tap('Discard');
  await expect(page).toHaveURL(/\/routines$/);
  await open();
  await expect(app.button(/^Arrive at/)).toContainText('09:00');
});

test('the browser’s Back and Forward follow the screens and keep no old text', async ({
  app,
  page,
}) => {
  await app.open();
  await settled(app, /\/$/, 7);
  await app.tap('New alarm');
  await app.field('Where do you need to be?').fill('luton');
  await expect(page).toHaveURL(/\/new$/);
  await page.goBack();
  await app.tap('New alarm');
  await expect(app.field('Where do you need to be?')).toHaveValue('');
  await expect(page).toHaveURL(/\/new$/);
  await page.goBack();
  await app.tab('Settings');
  await expect(page).toHaveURL(/\/settings$/);
  await page.goBack();
  await expect(app.heading('Alarms')).toBeVisible();
  await page.goForward();
  await expect(app.heading('Settings')).toBeVisible();
});

test('a screen shows before the router has moved, and takes no tap until it has', async ({
  app,
  page,
}) => {
  await app.open();
  await settled(app, /\/$/, 7);
  // With no next frame, the router is not told.
  await page.clock.pauseAt('2027-01-05T20:05Z');
  await app.tap('New alarm');
  await expect(app.heading('New alarm')).toBeVisible();
  await app.button('Back').click({ force: true });
  await expect(page).toHaveURL(/\/$/);
  await page.clock.resume();
  await settled(app, /\/new$/, 8);
  await expect(app.heading('New alarm')).toBeVisible();
});

test('a later step opened with no draft leads to the first', async ({ app, page }) => {
  await page.goto('/new/review');
  await expect(app.field('Where do you need to be?')).toBeVisible();
});
