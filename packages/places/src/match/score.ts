import { costOf, type Term } from '../text/terms';
import { isFiller } from '../text/vocabulary';

export interface Fit {
  /** Ranking points, around 0 for a name typed in full. */
  points: number;
  /** No word of the name was left out, fillers and its town's name aside. */
  complete: boolean;
  /** Some typed word says where the place lies. */
  located: boolean;
}

const AREA_COST = 1.5;
const INCOMPLETE_COST = 3.5;
const LEFT_OUT_COST = 0.7;
const FILLER_BONUS = 2;
const SAME_START_BONUS = 1;

function cheapest(term: Term, words: string[], taken?: boolean[]): { at: number; cost: number } {
  let at = -1;
  let cost = Infinity;
  for (let index = 0; index < words.length; index++) {
    const candidate = taken?.[index] ? Infinity : costOf(term, words[index]!);
    if (candidate < cost) {
      at = index;
      cost = candidate;
    }
  }
  return { at, cost };
}

/** How well the terms, in any order, describe a name that lies in an area. Unset if they don't. */
export function fitOf(terms: Term[], name: string[], area: string[]): Fit | undefined {
  const taken: boolean[] = [];
  let points = 0;
  let named = false;
  let located = false;

  for (const term of terms) {
    const inName = cheapest(term, name, taken);
    const areaCost = inName.cost > AREA_COST ? cheapest(term, area).cost + AREA_COST : Infinity;
    // One word must be the name's own, or "bay" would fit nothing in Bayern but by its area.
    const own: boolean = inName.at >= 0 && (!named || inName.cost <= areaCost);
    const cost = own ? inName.cost : areaCost;
    if (own) {
      taken[inName.at] = true;
      if (inName.at === 0 && term === terms[0]) points += SAME_START_BONUS;
    }
    if (term.optional) {
      points += Math.max(0, FILLER_BONUS - cost);
      continue;
    }
    if (cost === Infinity) return undefined;
    points -= cost;
    named ||= own;
    located ||= !own;
  }
  if (!named) return undefined;

  let leftOut = 0;
  let implied = 0;
  name.forEach((word, index) => {
    if (taken[index]) return;
    if (isFiller(word) || area.includes(word)) implied++;
    else leftOut++;
  });
  points -= (leftOut ? INCOMPLETE_COST : 0) + LEFT_OUT_COST * Math.min(3, leftOut + implied / 2);
  return { points, complete: leftOut === 0, located };
}

/** Ranking points for being close: 20 next door, 12 at 50 km, 5 at 500 km, none past 2,700 km. */
export function nearnessPoints(km: number): number {
  return Math.max(0, 20 - 2.2 * Math.log2(1 + km / 5));
}
