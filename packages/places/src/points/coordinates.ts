import { Refusal, type Point } from '@route-alarm/core';

const NUMBER = String.raw`\d+(?:\.\d+)?`;
const ANGLE = String.raw`([-+]?${NUMBER})(?: ?°(?: ?(${NUMBER}) ?'(?: ?(${NUMBER}) ?")?)?)?`;
const BETWEEN = '(?: ?[,;/] ?| )';
// A hemisphere letter may stand before or after each angle; the empty group keeps the shapes alike.
const PAIRS = [`()${ANGLE} ?([NSEW]?)`, `([NSEW]) ?${ANGLE}()`].map(
  (half) => new RegExp(`^${half}${BETWEEN}${half}$`),
);
const DECIMAL_COMMAS = /^([^,.]*\d),(\d[^,.]*(?:, [^,.]*)?\d),(\d[^,.]*)$/;

function tidy(text: string): string {
  return text
    .toUpperCase()
    .replace(/[()[\]]|\b(?:LAT(?:ITUDE)?|LO?NG(?:ITUDE)?|LON)\b[:=]?/g, ' ')
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’]/g, "'")
    .replace(/[″”]|''/g, '"')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(DECIMAL_COMMAS, '$1.$2.$3');
}

function angleOf(groups: (string | undefined)[]): { degrees: number; eastWest: boolean } {
  const [before, whole = '', minutes = 0, seconds = 0, after] = groups;
  const hemisphere = before || after || '';
  const size = Math.abs(Number(whole)) + Number(minutes) / 60 + Number(seconds) / 3600;
  const negative = whole.startsWith('-') || /[SW]/.test(hemisphere);
  return { degrees: negative && size ? -size : size, eastWest: /[EW]/.test(hemisphere) };
}

/** Reads a latitude and longitude, in decimals or in degrees, minutes and seconds. */
export function readCoordinates(text: string): Point | undefined {
  const tidied = tidy(text);
  const groups = PAIRS.map((pair) => pair.exec(tidied)).find(Boolean);
  if (!groups) return undefined;
  const first = angleOf(groups.slice(1, 6));
  const second = angleOf(groups.slice(6));
  const [lat, lng] = first.eastWest
    ? [second.degrees, first.degrees]
    : [first.degrees, second.degrees];
  if (Math.abs(lat) > 90) {
    throw new Refusal(
      'invalid',
      `Latitude comes first and runs from -90 to 90, but this is ${lat}.`,
    );
  }
  if (Math.abs(lng) > 180) {
    throw new Refusal('invalid', `Longitude runs from -180 to 180, but this is ${lng}.`);
  }
  return { lat, lng };
}

/** Whole numbers alone, as in "12 W 34", are more likely the start of an address. */
export function readTypedCoordinates(text: string): Point | undefined {
  return /\d\.\d|°/.test(tidy(text)) ? readCoordinates(text) : undefined;
}
