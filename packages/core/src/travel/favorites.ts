import { LIMITS, textLength } from '../store/limits';
import type { Favorite } from '../store/records';
import type { Place } from './place';

/** Spaces, and whatever an emoji can be made of: symbols, joiners and astral characters. */
const UNSAFE_ENDING = /(?:[\s\u2190-\u2bff\u{10000}-\u{10ffff}]|\u200d|\ufe0f)+$/u;

/** The place's name, shortened if need be, but never inside an emoji. */
export function defaultLabel({ name }: Place): string {
  if (textLength(name) <= LIMITS.favoriteLabel) return name;
  const start = Array.from(name).slice(0, LIMITS.favoriteLabel - 1);
  return `${start.join('').replace(UNSAFE_ENDING, '')}…`;
}

/** The favorite as a destination, under the name that its user gave it. */
export function favoritePlace({ place, label }: Favorite): Place {
  return label === defaultLabel(place) ? place : { ...place, name: label, address: place.name };
}
