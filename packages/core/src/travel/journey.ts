import { Refusal, accept } from '../errors';
import { hasPoint, kmBetween } from './geo';
import type { Origin, Place } from './place';
import { routeSchema, type Route, type RouteService, type TravelMode } from './route';

/** Everything that a route depends on. */
export interface Journey {
  place: Place;
  origin: Origin;
  mode: TravelMode;
  ownTravelMinutes?: number;
}

export function journeyKey({ origin, place, mode, ownTravelMinutes }: Journey): string {
  return [origin.lat, origin.lng, place.lat, place.lng, mode, ownTravelMinutes].join();
}

/** An end that is known only by its town, or not at all, gives no estimate worth waking by. */
export function needsOwnMinutes({ origin, place }: Journey): boolean {
  return [origin, place].some((end) => !hasPoint(end) || end.approximate === 'town');
}

export async function measureJourney(routes: RouteService, journey: Journey): Promise<Route> {
  const { origin, place, mode, ownTravelMinutes } = journey;
  if (ownTravelMinutes === undefined && needsOwnMinutes(journey)) {
    throw new Refusal(
      'needs-own-minutes',
      'That address can’t be placed closely enough for an estimate. Enter your own travel minutes.',
    );
  }
  if (!hasPoint(origin) || !hasPoint(place)) {
    return { travelMinutes: ownTravelMinutes ?? 0, transfers: 0, distanceKm: 0 };
  }
  try {
    const route = accept(routeSchema, await routes.route(origin, place, mode));
    return { ...route, travelMinutes: ownTravelMinutes ?? route.travelMinutes };
  } catch (cause) {
    if (ownTravelMinutes === undefined) {
      throw new Refusal('no-route', `No ${mode} route found.`, { cause });
    }
    return { travelMinutes: ownTravelMinutes, transfers: 0, distanceKm: kmBetween(origin, place) };
  }
}
