import type { Place, Point } from '@route-alarm/core';
import { locateAddress, looksLikeAddress } from './address/locate';
import { splitAddress } from './address/parts';
import { placeOfRow, placeOfZip } from './list/entries';
import type { Gazetteer } from './list/gazetteer';
import { zipsStartingWith } from './list/zips';
import { findAsTyped, findCorrected } from './match/readings';
import { hasDigit } from './text/words';

export const MOST_RESULTS = 20;
/** With fewer matches than this, the word may be a slip that happens to spell some far village. */
const FEW_MATCHES = 3;
const EMOJI = /[\u2190-\u2bff]|[\ud83c-\ud83e][\udc00-\udfff]/g;
const ZIP_ALONE = /^(\d{3,5})(?:-\d{0,4})?$/;

/** What the list has for a text, best first: names, ZIP codes, or the text placed as an address. */
export function lookUp(list: Gazetteer, text: string, near: Point | undefined): Place[] {
  const parts = splitAddress(text.replace(EMOJI, ' '));
  const { words } = parts;
  if (words.length === 0) return [];
  const placesOf = (rows: number[]): Place[] =>
    [...new Set(rows)].slice(0, MOST_RESULTS).map((row) => placeOfRow(list, row));
  const rows = findAsTyped(list, words, near);

  const digits = ZIP_ALONE.exec(text)?.[1];
  if (digits) {
    const zips = zipsStartingWith(list, digits).slice(0, MOST_RESULTS);
    return [...placesOf(rows), ...zips.map((zip) => placeOfZip(list, zip))];
  }
  if (looksLikeAddress(parts)) {
    // "125 St, New York" is a station, but "23 Broadway, New York" could be either.
    const mayBeAddress = rows.length === 0 || (rows.length < FEW_MATCHES && words.some(hasDigit));
    const places = [
      ...placesOf(rows),
      ...(mayBeAddress ? locateAddress(list, text, parts, near) : []),
    ];
    return places.length > 0 ? places : placesOf(findCorrected(list, words, near));
  }
  const doubtful = rows.length < (words.length === 1 ? FEW_MATCHES : 1);
  const places = placesOf(doubtful ? [...rows, ...findCorrected(list, words, near)] : rows);
  return places.length > 0 ? places : locateAddress(list, text, parts, near);
}
