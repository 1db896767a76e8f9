import { router } from 'expo-router';
import { headFor } from './destination';
import { say } from './feedback';

export const TAB_NAMES = ['index', 'routines', 'favorites', 'settings'] as const;
export type TabName = (typeof TAB_NAMES)[number];
/** A file under `app/`. */
export type ScreenName =
  TabName | `new/${'index' | 'arrival' | 'review'}` | 'alarm' | 'routine' | 'get-ready';

export function pathOf(screen: ScreenName): string {
  return `/${screen.replace(/\/?index$/, '')}`;
}

export function openScreen(screen: ScreenName, id?: string): void {
  const params = id === undefined ? {} : { id };
  headFor({ screen, id }, () => router.navigate({ pathname: pathOf(screen), params }));
}

function returnTo(screen: TabName): void {
  headFor({ screen }, () => router.dismissTo(pathOf(screen)));
}

/** Back, or to the list when this screen was opened directly. */
export function goBack(): void {
  headFor({ screen: 'back' }, () => (router.canGoBack() ? router.back() : router.replace('/')));
}

export function showAlarms(): void {
  returnTo('index');
}

export function showConverted(): void {
  returnTo('routines');
  say('It now repeats Monday to Friday.');
}
