import * as v from 'valibot';
import { settingsSchema, tripSchema, type Trip } from './inputs';
import { alarmSchema, favoriteSchema, routineSchema, type Records } from './records';

const FORMAT_VERSION = 1;

// A routine and its instances share one trip, so each trip is stored once and named by position.
const storedSchema = v.object({
  version: v.literal(FORMAT_VERSION),
  trips: v.array(tripSchema),
  alarms: v.array(v.object({ ...alarmSchema.entries, trip: v.number() })),
  routines: v.array(v.object({ ...routineSchema.entries, trip: v.number() })),
  favorites: v.array(favoriteSchema),
  settings: settingsSchema,
  soundCheckAt: v.optional(v.number()),
});
const newerSchema = v.object({ version: v.pipe(v.number(), v.gtValue(FORMAT_VERSION)) });

export class NewerFormat extends Error {}

export function encodeRecords({ alarms, routines, ...rest }: Records): string {
  const positions = new Map<Trip, number>();
  const pack = <T extends { trip: Trip }>(record: T): Omit<T, 'trip'> & { trip: number } => {
    const position = positions.get(record.trip) ?? positions.size;
    positions.set(record.trip, position);
    return { ...record, trip: position };
  };
  const packed = { routines: routines.map(pack), alarms: alarms.map(pack) };
  return JSON.stringify({
    version: FORMAT_VERSION,
    trips: [...positions.keys()],
    ...packed,
    ...rest,
  });
}

/** Throws unless the whole value is sound. */
export function decodeRecords(text: string): Records {
  const json: unknown = JSON.parse(text);
  if (v.is(newerSchema, json)) throw new NewerFormat();
  const { trips, alarms, routines, favorites, settings, soundCheckAt } = v.parse(
    storedSchema,
    json,
  );
  const unpack = <T extends { trip: number }>(record: T): Omit<T, 'trip'> & { trip: Trip } => {
    const trip = trips[record.trip];
    if (!trip) throw new Error(`Trip ${record.trip} is missing.`);
    return { ...record, trip };
  };
  return {
    alarms: alarms.map(unpack),
    routines: routines.map(unpack),
    favorites,
    settings,
    soundCheckAt,
  };
}
