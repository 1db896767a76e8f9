import { simulate } from './simulate';

test('over years of random use, what rings and what the screens claim follow the model', async () => {
  const totals = await simulate({ years: 5, seed: 1, setZone });
  // A generator that stopped reaching these would pass without proving anything.
  for (const name of [
    'backups rung',
    'comparisons with 64 pending',
    'comparisons with a catch-up',
  ]) {
    expect(totals[name]).toBeGreaterThan(0);
  }
});
