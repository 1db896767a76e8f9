import { Refusal, type Route, type Trip } from '@route-alarm/core';
import { useEffect } from 'react';
import { locate } from '@/services/location';
import { useJourneyRoute } from '@/services/queries';
import { useOpened } from '../screenState';
import { readDraft, type DraftProps, type TripDraft } from './tripDraft';

export interface TripPreview {
  trip?: Trip;
  route?: Route;
  routeTrouble?: Refusal;
}

export function useTripPreview(draft: TripDraft): TripPreview {
  const trip = readDraft(draft).value;
  const { data, error } = useJourneyRoute(trip);
  if (!trip) return {};
  if (!error) return { trip, route: data };
  return { trip, routeTrouble: error instanceof Refusal ? error : undefined };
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
