import { router } from 'expo-router';
import { say } from './feedback';

/** Back, or to the list when this screen was opened directly. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function showAlarms(): void {
  router.dismissTo('/');
}

export function showConverted(): void {
  router.dismissTo('/routines');
  say('It now repeats Monday to Friday.');
}

export function openGetReady(id: string): void {
  router.navigate({ pathname: '/get-ready/[id]', params: { id } });
}

export function openRoutine(id = 'new'): void {
  router.navigate({ pathname: '/routine/[id]', params: { id } });
}
