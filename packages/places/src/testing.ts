import type { Place, PlaceSearch } from '@route-alarm/core';
import { NoPlaceFound } from './errors';

/** A stand-in that answers from a table keyed by the exact query. */
export function fixedPlaceSearch(table: Record<string, Place[]>): PlaceSearch {
  const answers = new Map(Object.entries(table));
  return {
    async search(query: string): Promise<Place[]> {
      const places = answers.get(query);
      if (!places?.length) throw new NoPlaceFound(query);
      return places;
    },
  };
}
