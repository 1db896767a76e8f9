import fc from 'fast-check';
import { Life } from './life';
import { story } from './stories';

// Shrinking a long story can take hours, so it stops in time and shows the smallest so far.
const BATCH = { numRuns: 10, unbiased: true, interruptAfterTimeLimit: 20_000 };

/** Lives until `years` have passed, and gives the totals. A fault throws its smallest story. */
export async function simulate({ years, seed, setZone }) {
  const totals = { days: 0 };
  const count = (name, amount = 1) => {
    totals[name] = (totals[name] ?? 0) + amount;
  };
  const property = fc.asyncProperty(story, async (one) => {
    await new Life(one, setZone, count).play();
    count('lives');
    count(`lives begun in ${one.zone}`);
  });
  for (let batch = 0; totals.days < years * 365.25; batch++) {
    await fc.assert(property, { ...BATCH, seed: seed + batch });
  }
  return totals;
}
