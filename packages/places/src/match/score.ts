import { costOf, type Term } from '../text/terms';
import { STATION_WORDS, isFiller } from '../text/vocabulary';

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
/** "Gare du Nord" is a name, not a request for any station called Nord. */
const TITLE_BONUS = 11;
/** "Edinburgh" means the city before its airport. */
const ONLY_AREA_COST = 2.5;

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
    // The area may stand in for any word but the first that the name holds.
    const own: boolean = inName.at >= 0 && (!named || inName.cost <= areaCost);
    const cost = own ? inName.cost : areaCost;
    if (own) {
      taken[inName.at] = true;
      if (inName.at === 0 && term === terms[0]) {
        points += STATION_WORDS.has(term.typed) ? TITLE_BONUS : SAME_START_BONUS;
      }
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

  const onlyArea = name.every((word, index) => !taken[index] || area.includes(word));
  const untaken = name.filter((_, index) => !taken[index]);
  // "London" goes without saying in London Euston, but "Rochelle" doesn't in New Rochelle.
  const leftOut = untaken.filter(
    (word) => !isFiller(word) && (onlyArea || !area.includes(word)),
  ).length;
  points -= LEFT_OUT_COST * Math.min(3, (leftOut + untaken.length) / 2);
  if (leftOut > 0) points -= INCOMPLETE_COST;
  if (onlyArea && untaken.length > 0) points -= ONLY_AREA_COST;
  return { points, complete: leftOut === 0, located };
}

/** Ranking points for being close: 20 next door, 12 at 50 km, 5 at 500 km, none past 2,700 km. */
export function nearnessPoints(km: number): number {
  return Math.max(0, 20 - 2.2 * Math.log2(1 + km / 5));
}
