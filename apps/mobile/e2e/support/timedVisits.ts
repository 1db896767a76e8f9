import type { Locator } from '@playwright/test';
import type { App } from './app';
import type { Sign } from './stopwatch';

/** The first sign is the tap's answer, and a second is what follows it. */
type Time = (name: string, target: Locator, ...signs: Sign[]) => Promise<void>;

const DIMMING: Sign = ['[aria-modal]'];
const NO_SHEET: Sign = ['body:not(:has([aria-modal]))'];
const sheet = (text: string): Sign => ['[aria-modal]', text];
const title = (text: string): Sign => ['h1', text];
const button = (text: string): Sign => ['button', text];
const busy = (text: string): Sign => ['button:disabled', text];
const checked = (text: string): Sign => ['[aria-checked="true"]', text];
const message = (text: string): Sign => ['[role="status"]', text];
const byId = (testId: string): Sign => [`[data-testid="${testId}"]`];

const tab = ({ page }: App, name: string) => page.getByRole('tab', { name });
const radio = ({ page }: App, name: string) => page.getByRole('radio', { name });

export const TIMED_VISITS: Record<string, (app: App, time: Time) => Promise<void>> = {
  async 'setting an alarm and leaving'(app, time) {
    const { page } = app;
    const firstSwitch = page.getByRole('switch').first();
    await time('New alarm', app.button('New alarm'), ['input']);
    await app.field('Where do you need to be?').fill('luton');
    await time('A search result', app.button(/^Station.*Luton/).first(), button('Arrive at'));
    await time('The time wheel', app.button(/^Arrive at/), DIMMING, sheet('Arrival time'));
    await time('An hour', app.id('hours').getByText('10'), button('Use 10:00'));
    await time('Use the time', app.button('Use 10:00'), NO_SHEET);
    await time('The calendar', app.button(/^Date/), DIMMING, sheet('Arrival date'));
    await time('A date', app.button(/^Tomorrow/), NO_SHEET);
    await time('A travel mode', radio(app, 'Drive'), checked('Drive'));
    await time('On to Review', app.button('Work out my wake-up'), byId('wake-time'));
    await time('The start address', app.button(/^From/), sheet('set off from'));
    await time('Close', app.button('Close'), NO_SHEET);
    await time('The slider', page.getByRole('slider'), ['main', '1 h 30 min']);
    await time('1.5x', firstSwitch, ['main', '2 h 15 min']);
    await time('Set alarm', app.button('Set alarm'), busy('Setting…'), title('Alarms'));
    // Not the first row, whose screens may have been built ahead.
    await time('An alarm’s row', app.id('alarm-row').nth(1), byId('wake-time'));
    await time('Back', app.button('Back'), title('Alarms'));
    await time('Get ready', app.button('Get ready'), ['[role="timer"]']);
    await time('A tick', page.getByRole('checkbox').first(), checked('Keys'));
    await time('I’ve left', app.button('I’ve left'), ['[role="timer"]', 'On your way']);
    await time('See my alarms', app.button('See my alarms'), title('Alarms'));
    await time('The Routines tab', tab(app, 'Routines'), byId('routine'));
    await time('A routine’s switch', firstSwitch, ['[role="switch"][aria-checked="false"]']);
  },

  async 'changing things'(app, time) {
    const saturday = app.page.getByRole('checkbox', { name: 'Saturday' });
    await app.id('alarm-row').first().click();
    await time('Edit', app.button('Edit'), title('Edit alarm'));
    await app.tap('Back');
    await time('Recalculate', app.button('Recalculate'), busy('Recalc'), message('up to date'));
    await app.tap('Close message');
    await time('Delete', app.button('Delete'), title('Alarms'), message('deleted'));
    await time(
      'Undo',
      app.button('Undo'),
      ['main:not(:has([role="status"]))'],
      button('Get ready'),
    );
    await app.id('alarm-row').first().click();
    await time('Convert', app.button('Convert to routine'), busy('Convert'), title('Routines'));
    await app.tap('Close message');
    await time('A routine', app.button(/^Place 1 /), button('DestinationPlace'));
    await time('A day chip', saturday, checked('Sat'));
    await time('Add item', app.button('Add item'), DIMMING, sheet('New item'));
    await app.field('Checklist item').fill('Badge');
    await time('Save the item', app.button('Save'), NO_SHEET);
    await time('Save routine', app.button('Save routine'), busy('Saving…'), title('Routines'));
    await time('New routine', app.button('New routine'), title('New routine'));
    await app.tap('Back');
    await time('The Settings tab', tab(app, 'Settings'), ['h2', 'Permissions']);
    await time('The default mode', radio(app, 'Walk'), checked('Walk'));
    await time('The Favorites tab', tab(app, 'Favorites'), title('Favorites'));
    await time('Add favorite', app.button('Add favorite'), sheet('Which place?'));
    await app.pick('luton', /^Station.*Luton/);
    await time('A favorite', app.button(/^Luton/), button('DestinationLuton'));
  },
};
