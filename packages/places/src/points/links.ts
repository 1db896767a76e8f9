import { Refusal, type Point } from '@route-alarm/core';
import { readCoordinates } from './coordinates';

const LINK =
  /(?:\bgeo:|\b(?:https?|maps|comgooglemaps):\/\/|\b(?:[a-z]+\.)+[a-z]{2,5}[/?][\w?#@])\S*/i;
const MAP_HOST = /^geo:|:\/\/|goo\.gl|google\.|\.apple|openstreetmap\.|osm\.org/i;
const SHORT_LINK = /goo\.gl\/|g\.co\/|share\.google\/|maps\.apple(?:\.com)?\/p\/|\.org\/go\//i;
const DIRECTIONS = /\/dir\/|\/directions|[?&](?:daddr|destination)=/i;

const N = String.raw`-?\d+(?:\.\d+)?`;
const PAIR = String.raw`(${N}), *(${N})`;

type Reader = (link: string) => string | undefined;

/** Reads the last match, since a link lists earlier stops and searches before the one it shows. */
function reader(pattern: string, order: 'lat-lng' | 'lng-lat' = 'lat-lng'): Reader {
  return (link) => {
    const match = [...link.matchAll(new RegExp(pattern, 'gi'))].pop();
    const parts = match?.slice(1);
    return (order === 'lng-lat' ? parts?.reverse() : parts)?.join(' ').replace(/\+/g, ' ');
  };
}

const ROUTE_ENDS = [
  reader(`[?&](?:daddr|destination)=${PAIR}`),
  reader(`[?&]route=[^&#]*;${PAIR}`),
  reader(`/dir/[^@]*/${PAIR}/?(?:@|data=|\\?|$)`),
  reader(`!1d(${N})!2d(${N})`, 'lng-lat'),
];

/** Pins, then the middle of the map. */
const SPOTS = [
  reader(`!3d(${N})!4d(${N})`),
  reader(`[?&]mlat=(${N}).*&mlon=(${N})`),
  reader(`[?&]mlon=(${N}).*&mlat=(${N})`, 'lng-lat'),
  reader(`[?&](?:q|query|coordinate|marker)=(?:loc: *)?${PAIR}`),
  reader('/maps/(?:place|search)/([^/?]+)'),
  reader(`^geo:(?!0,0\\?)${PAIR}`),
  reader(`[?&]ll=${PAIR}`),
  reader(`[?&]lat=(${N}).*&lon=(${N})`),
  reader(`/@${PAIR}`),
  reader(`[#&]map=[\\d.]+/(${N})/(${N})`),
  reader(`[?&]center=${PAIR}`),
];

/** `decodeURIComponent` would throw on a link that was cut off inside an escape. */
function unescaped(link: string): string {
  return link
    .replace(/\+/g, ' ')
    .replace(/%C2%B0/gi, '°')
    .replace(/%([2-7][0-9a-f])/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));
}

/** The point in a pasted map link. A link without one is refused: following it needs a network. */
export function readLink(text: string): Point | undefined {
  const found = LINK.exec(text);
  if (!found || !MAP_HOST.test(found[0])) return undefined;
  const link = unescaped(text.slice(found.index).trim());
  // The middle of a route's map is not where the route ends.
  for (const read of DIRECTIONS.test(link) ? ROUTE_ENDS : SPOTS) {
    const point = readCoordinates(read(link) ?? '');
    if (point) return point;
  }
  throw new Refusal(
    'invalid',
    SHORT_LINK.test(link)
      ? 'This short link holds no coordinates. Open it, then copy the full link or the coordinates.'
      : 'This link holds no coordinates. Paste the coordinates, or type the name of the place.',
  );
}
