import { kmBetween, type Point } from '@route-alarm/core';
import type { Gazetteer } from '../list/gazetteer';
import { rankEntries, type Match } from '../match/rank';
import { kindAskedFor, termsOf, type Term } from '../text/terms';
import type { Locality } from './parts';

const MOST_LOCALITIES = 4;
const HOME_RANGE_KM = 150;
const SAME_TOWN_KM = 25;
const CITY_RANK = 11;
/** Countries where a number before a name is a house number, never a postcode. */
const POSTCODE_LAST = ['United States', 'United Kingdom', 'Canada'];

/** Whole words only: a clipped word is no ground to place an alarm on. */
function strictTerms(words: string[]): Term[] {
  return termsOf(words, false).map((term) => ({
    ...term,
    forms: term.forms.map(({ word, cost }) => ({ word, cost })),
  }));
}

/** Finds the towns and stations that an address names. */
export class AnchorFinder {
  private readonly list: Gazetteer;
  private readonly near: Point | undefined;
  private readonly found = new Map<string, Match[]>();

  constructor(list: Gazetteer, near: Point | undefined) {
    this.list = list;
    this.near = near;
  }

  /** The rows for the first locality that can be placed, best first. */
  find(localities: Locality[]): number[] {
    const kept = localities.slice(-MOST_LOCALITIES);
    for (const [index, locality] of kept.entries()) {
      // In "Woodstock, New York" the second name is the state's.
      if (index > 0 && this.namesState(locality.words)) break;
      const later = kept.slice(index + 1);
      const unsure = locality.guessed || index > 0;
      let rows = this.rowsFor(locality, later, unsure);
      // A guess stands only if all that follows bears it out.
      if (locality.guessed) return rows;
      if (rows.length === 0) {
        // The list knows no counties, so drop what isn't a state or country.
        const areas = later.filter(({ words }) => this.areasNamed(words).length > 0);
        if (areas.length < later.length) rows = this.rowsFor(locality, areas, true);
      }
      if (rows.length > 0) return rows;
    }
    return [];
  }

  private named(words: string[]): Match[] {
    const key = words.join(' ');
    const matches =
      this.found.get(key) ??
      rankEntries(this.list, strictTerms(words), this.near).filter((match) => match.complete);
    this.found.set(key, matches);
    return matches;
  }

  private areasNamed(words: string[]): number[] {
    return this.named(words)
      .map(({ row }) => row)
      .filter((row) => this.list.kind(row) === 'area');
  }

  private namesState(words: string[]): boolean {
    return this.areasNamed(words).some((row) => this.postcodeComesLast(row));
  }

  private postcodeComesLast(row: number): boolean {
    return POSTCODE_LAST.includes(this.list.name(this.list.ancestors(row).pop() ?? row));
  }

  /** Whether the row's own name is in these words, and not just in those that follow. */
  private isNamedBy(row: number, words: string[]): boolean {
    const forms = strictTerms(words).flatMap((term) => (term.optional ? [] : term.forms));
    const own = this.list.wordings(row).flat();
    return forms.some((form) => own.includes(form.word));
  }

  private rowsFor(locality: Locality, context: Locality[], unsure: boolean): number[] {
    const { list, near } = this;
    const askedKind = kindAskedFor(locality.words);
    const matches = this.named([locality, ...context].flatMap(({ words }) => words)).filter(
      ({ row }) =>
        this.isNamedBy(row, locality.words) &&
        !(locality.afterPostcode && this.postcodeComesLast(row)),
    );
    const towns = askedKind ? [] : matches.filter(({ row }) => list.kind(row) === 'town');

    return matches
      .filter(({ row, located }) => {
        const kind = list.kind(row);
        const point = list.point(row);
        const borneOut =
          located || context.length > 0 || (near && kmBetween(near, point) < HOME_RANGE_KM);
        if (kind === askedKind) return true;
        if (kind === 'town') return borneOut || !unsure || list.rank(row) >= CITY_RANK;
        // A station that only shares its town's name says no more than the town does.
        const isTownName = towns.some(
          (town) => kmBetween(list.point(town.row), point) < SAME_TOWN_KM,
        );
        return kind === 'station' && borneOut && !isTownName && !locality.guessed;
      })
      .map(({ row }) => row);
  }
}
