import {
  router,
  unstable_useIsNavigating as useIsNavigating,
  usePathname,
  useRootNavigationState,
  type NavigationState,
} from 'expo-router';
import { useEffect } from 'react';
import { clearDestination, useDestination } from '@/components/destination';
import { TAB_NAMES, pathOf, type ScreenName } from '@/components/links';

/** What a tap on each screen is likely to open, the likeliest first. */
const NEXT: Record<string, ScreenName[]> = {
  '/': ['new/index', 'get-ready', 'alarm', ...TAB_NAMES],
  '/routines': ['routine', ...TAB_NAMES],
  '/favorites': ['new/arrival', ...TAB_NAMES],
  '/settings': [...TAB_NAMES],
  '/new': ['new/arrival'],
  '/new/arrival': ['new/review'],
  '/alarm': ['get-ready', 'new/arrival', 'routine'],
};

function builtScreens(state?: NavigationState['routes'][number]['state']): string[] {
  return state?.routes.flatMap((route) => [route.name, ...builtScreens(route.state)]) ?? [];
}

/** Ends each navigation, and then builds the likely next screens out of sight, one at a time. */
export function ScreenBuilder(): null {
  const navigating = useIsNavigating();
  const { to, routed } = useDestination();
  const built = builtScreens(useRootNavigationState());
  const next = NEXT[usePathname()];
  // Not in mid-navigation: a tab asked for from another screen would get a second set of tabs.
  const missing = to || navigating ? undefined : next?.find((screen) => !built.includes(screen));

  // The router's renders then give way to the user's taps.
  useEffect(() => router.setTransitionMode('always'), []);
  useEffect(() => {
    if (routed && !navigating) clearDestination();
  }, [routed, navigating]);
  useEffect(() => {
    if (missing) router.prefetch(pathOf(missing));
  }, [missing]);
  return null;
}
