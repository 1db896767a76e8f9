import * as v from 'valibot';

const whereabouts = {
  lat: v.optional(v.pipe(v.number(), v.minValue(-90), v.maxValue(90))),
  lng: v.optional(v.pipe(v.number(), v.minValue(-180), v.maxValue(180))),
  /** Set on typed text: placed `near` a ZIP code or station in it, or only in its `town`. */
  approximate: v.optional(v.picklist(['near', 'town'])),
};

/** A destination. Text that could not be placed has no coordinates. */
export const placeSchema = v.object({
  id: v.string(),
  name: v.string(),
  address: v.optional(v.string(), ''),
  providerPlaceId: v.optional(v.string(), ''),
  kind: v.optional(v.picklist(['station', 'address', 'poi']), 'poi'),
  ...whereabouts,
});

export const originSchema = v.object({ text: v.optional(v.string()), ...whereabouts });

export type Place = v.InferOutput<typeof placeSchema>;
export type Origin = v.InferOutput<typeof originSchema>;

export interface PlaceSearch {
  /** Best first. Rejects when nothing is found. */
  search(query: string): Promise<Place[]>;
}
