import { Platform } from 'react-native';
import { create } from 'zustand';
import { afterPaint } from './afterPaint';

interface Destination {
  /** A route's name, or `back`. */
  screen: string;
  id?: string;
}

/** Where the last tap leads, until the router has got there. `routed` once it has been told. */
export const useDestination = create<{ to?: Destination; routed: boolean }>(() => ({
  routed: false,
}));

/** A browser shows the screen first and tells the router after, since the router is the slow part. */
export function headFor(to: Destination, route: () => void): void {
  if (Platform.OS !== 'web') return route();
  useDestination.setState({ to, routed: false });
  void afterPaint()
    .then(route)
    .finally(() => useDestination.setState((now) => ({ routed: now.routed || now.to === to })));
}

export function clearDestination(): void {
  useDestination.setState({ to: undefined, routed: false });
}
