import type { Point } from '@route-alarm/core';
import type { Gazetteer } from '../list/gazetteer';
import { termsOf, type Term } from '../text/terms';
import { AIRPORT_WORDS, STATION_WORDS } from '../text/vocabulary';
import { capitalize } from '../text/words';
import { MOST_WORDS, rankEntries } from './rank';
import { forgivingSlips, isOneSlip } from './slips';

const KIND_WORDS = [...AIRPORT_WORDS, ...STATION_WORDS, 'international'];
const SHORTEST_PART = 2;

function placeRows(list: Gazetteer, terms: Term[], near: Point | undefined): number[] {
  return rankEntries(list, terms, near)
    .map((match) => match.row)
    .filter((row) => list.kind(row) !== 'area');
}

/** The rows that the words name as they stand, the last perhaps unfinished. */
export function findAsTyped(list: Gazetteer, words: string[], near: Point | undefined): number[] {
  const rows = placeRows(list, termsOf(words, true), near);
  const last = words[words.length - 1] ?? '';
  if (rows.length > 0 || words.length < 2 || KIND_WORDS.includes(last)) return rows;
  // "kings cross sta" must not come up empty on the way to "station".
  const meant = KIND_WORDS.find((word) => word.startsWith(last) || isOneSlip(last, word));
  return meant ? placeRows(list, termsOf([...words.slice(0, -1), meant], false), near) : [];
}

/** The words with one space taken out or put in, where the list has that spelling. */
function respacings(list: Gazetteer, words: string[]): string[][] {
  const readings: string[][] = [];
  const offer = (index: number, replaced: number, parts: string[], needle: string): void => {
    if (!list.packed.names.includes(needle)) return;
    readings.push([...words.slice(0, index), ...parts, ...words.slice(index + replaced)]);
  };
  words.forEach((word, index) => {
    const next = words[index + 1];
    if (next) offer(index, 2, [word + next], capitalize(word + next.slice(0, 3)));
    for (let cut = SHORTEST_PART; cut <= word.length - SHORTEST_PART; cut++) {
      const head = word.slice(0, cut);
      if (!list.packed.names.includes(capitalize(head))) break;
      const parts = [head, word.slice(cut)];
      offer(index, 1, parts, `${capitalize(head)} ${capitalize(word.slice(cut, cut + 2))}`);
    }
  });
  return readings;
}

/** The rows that the words name once a slip of a letter or a space is put right. */
export function findCorrected(list: Gazetteer, words: string[], near: Point | undefined): number[] {
  if (words.length > MOST_WORDS) return [];
  return [
    ...respacings(list, words).flatMap((reading) => placeRows(list, termsOf(reading, true), near)),
    ...placeRows(list, forgivingSlips(list, termsOf(words, true)), near),
  ];
}
