import { wordSet } from './words';

/** Within a group, any word stands for any other. */
export const SHORT_FORMS: readonly string[][] = `
  st saint sankt sint, st street, ste sainte, sq square, av ave avenue, rd road, blvd boulevard,
  pkwy pky parkway, hwy highway, ln lane, dr drive, pl place, pl platz, pk park, ctr center centre,
  hts heights, jct jn junction, mt mount, ft fort, pt point, pt port, x cross, univ university,
  intl international, n north, s south, e east, w west, hbf hb hauptbahnhof, bf bhf bahnhof,
  str strasse, stn sta station, gt great, 1 first, 2 second, 3 third, 4 fourth, 5 fifth, 6 sixth,
  7 seventh, 8 eighth, 9 ninth, 10 tenth`
  .split(',')
  .map((group) => group.trim().split(' '));

/** English for what the list holds in the local language. These work one way only. */
export const TRANSLATIONS: ReadonlyMap<string, string[]> = new Map([
  ['central', ['hbf', 'hb', 'hauptbahnhof', 'centraal', 'centrale', 'hl']],
  ['main', ['hbf', 'hb', 'hauptbahnhof', 'hl']],
  ['airport', ['flughafen', 'aeroport']],
]);

export const STATION_WORDS = wordSet(`station stn sta rail railway train subway metro tube
  underground tram stop gare bahnhof bhf bf bahn stazione estacion`);

export const AIRPORT_WORDS = wordSet('airport flughafen aeroport aeropuerto aeroporto');

export const LINKING_WORDS = wordSet(`the of and at in on upon near de du des d l la le les di del
  della da do am an im der den bei`);

const QUALIFIERS = wordSet('international intl terminal');

/** Words that people add to a name or leave out of it freely. */
export function isFiller(word: string): boolean {
  return (
    STATION_WORDS.has(word) ||
    AIRPORT_WORDS.has(word) ||
    LINKING_WORDS.has(word) ||
    QUALIFIERS.has(word)
  );
}
