import { expect, type App } from './app';
import { installRecords, seededStorage } from './seed';

type Visit = (name: string) => Promise<void>;

const LONG_NAME =
  'The clinic above the old bakery on Llanfairpwllgwyngyll High Street, second floor';

/** Each walks through screens and states, and calls `visit` on every one. */
export const TOURS: Record<string, (app: App, visit: Visit) => Promise<void>> = {
  async 'a first alarm'(app, visit) {
    await app.open();
    await visit('alarms-empty');
    await app.tap('New alarm');
    await app.field('Where do you need to be?').fill('kings cross');
    await expect(app.button(/London Kings Cross/)).toBeVisible();
    await visit('search');
    await app.tap(/London Kings Cross/);
    await visit('arrival');
    await app.tap(/^Arrive at/);
    await visit('time-sheet');
    await app.tap('Close', /^Date/);
    await visit('date-sheet');
    await app.tap('Close', 'Work out my wake-up');
    await app.field('Own travel minutes').fill('40');
    await app.addItems('Take medication', 'Pack lunch', 'Keys and wallet');
    await visit('review');
    await app.save();
    await app.tap('Close message');
    await visit('alarms');
    await app.id('alarm-row').click();
    await visit('detail');
    await app.tap('Convert to routine', 'Close message');
    await visit('routines');
    await app.tap(/^London Kings Cross/, 'Skip a day', /^Fri 8 Jan/, 'Pause until');
    await visit('pause-sheet');
    await app.tap('Close');
    await visit('routine-editor');
    await app.tap('Back');
    await app.jumpTo('2027-01-06T07:47Z');
    await expect(app.button('Open Get ready')).toBeVisible();
    await visit('ring');
    await app.tap('Open Get ready');
    await app.page.getByRole('checkbox', { name: 'Take medication' }).click();
    await visit('get-ready');
    await app.jumpTo('2027-01-06T08:07Z');
    await app.tap('Dismiss');
    await visit('get-ready-late');
    await app.tap('I’ve left');
    await visit('get-ready-left');
  },

  async 'the other tabs, offline and long names'(app, visit) {
    await app.open();
    await app.tab('Routines');
    await visit('routines-empty');
    await app.tab('Favorites');
    await visit('favorites-empty');
    await app.addFavorite('heathrow', /London Heathrow Airport/);
    await app.tap('Add favorite');
    await app.field('Which place?').fill(LONG_NAME);
    await expect(app.button(/as typed/)).toBeVisible();
    await visit('no-match');
    await app.tap(/as typed/);
    await visit('favorites');
    await app.tap(/^Rename London/);
    await expect(app.field('Name')).toBeFocused();
    await app.field('Name').fill(LONG_NAME);
    await app.tap('Save');
    await visit('rename-error');
    await app.tap('Close', /^The clinic/, 'Work out my wake-up');
    await visit('review-needs-minutes');
    await app.field('Own travel minutes').fill('25');
    await app.save();
    await visit('alarms-long-name');
    await app.tap('Close message');
    await app.tab('Settings');
    await visit('settings');
    await app.tab('Alarms');
    await app.page.context().setOffline(true);
    await app.tap('New alarm');
    await visit('offline');
  },

  async 'full lists'(app, visit) {
    const now = '2027-01-06T10:40Z';
    await app.page.addInitScript(installRecords, await seededStorage(4, 8, Date.parse(now)));
    await app.open(now);
    await visit('alarms-full');
    await app.id('alarm-row').filter({ hasText: 'Routine' }).first().click();
    await app.tap('Edit');
    await visit('edit-choice');
    await app.tap('The routine');
    await app.page.getByRole('checkbox', { name: 'Saturday' }).click();
    await app.tap('Back');
    await visit('discard');
    await app.tap('Discard', 'Delete this day');
    await expect(app.button('Undo')).toBeVisible();
    await visit('undo');
    await app.tap('Undo');
    await app.tab('Routines');
    await visit('routines-full');
  },

  async 'refusals and damage'(app, visit) {
    await app.page.context().clearPermissions();
    await app.page.context().grantPermissions([]);
    await app.open('2027-01-06T08:55Z');
    await app.tap('New alarm');
    await app.pick('edinburgh', /Edinburgh/);
    await visit('too-soon');
    await app.setTime('10:00');
    await app.tap('Work out my wake-up');
    await expect(app.text('A start address is required')).toBeVisible();
    await visit('review-denied');
    await app.tap(/^From/);
    await visit('start-dialog');
    await app.pick('brighton', /Brighton/);
    await expect(app.text('No transit route found.')).toBeVisible();
    await visit('no-route');
    await app.field('Own travel minutes').fill('30');
    await app.save();
    await visit('alarms-draft');
    await app.page.goto('/nowhere');
    await expect(app.heading('Nothing here')).toBeVisible();
    await visit('not-found');
    await app.page.evaluate(() => localStorage.setItem('route-alarm/records', '{"version":1,"tri'));
    await app.page.goto('/');
    await expect(app.button('Start afresh')).toBeVisible();
    await visit('unreadable');
  },
};
