import { Refusal, type Route, type Trip } from '@route-alarm/core';
import { useEffect } from 'react';
import { locate } from '@/services/location';
import { useJourneyRoute } from '@/services/queries';
import { explain } from '../feedback';
import { useOpened } from '../screenState';
import { readDraft, type DraftProps, type TripDraft } from './tripDraft';

export interface TripPreview {
  trip?: Trip;
  route?: Route;
  /** Why the draft cannot be saved yet. */
  obstacle?: string;
  routeTrouble?: Refusal;
}

export function useTripPreview(draft: TripDraft): TripPreview {
  const { value: trip, error: obstacle } = readDraft(draft);
  const { data, error } = useJourneyRoute(trip);
  if (!trip) return { obstacle };
  if (!error) return { trip, route: data };
  return {
    trip,
    obstacle: explain(error),
    routeTrouble: error instanceof Refusal ? error : undefined,
  };
}

/** The trip to save, or a refusal that says what is in the way. */
export function savableTrip({ trip, obstacle }: TripPreview): Trip {
  if (!trip || obstacle) throw new Refusal('invalid', obstacle ?? '');
  return trip;
}

/** Fills in a new trip's start from the phone's position, unless the user picks one first. */
export function useStartFromPosition({ draft, onChange }: DraftProps): void {
  const locating = useOpened() && draft.position === 'locating';
  useEffect(() => {
    if (!locating) return;
    let wanted = true;
    void locate().then((origin) => {
      if (wanted) onChange({ origin, position: origin ? 'found' : 'unavailable' });
    });
    return () => void (wanted = false);
  }, [locating, onChange]);
}
