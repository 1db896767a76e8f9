import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

export function watchNetwork(): void {
  // The probe would call a Google host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // Not `setEventListener`, which would drop react-query's own listeners for a browser's online
  // and offline events. In Chromium netinfo hears only the connection's `change` event.
  NetInfo.addEventListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false));
}

const subscribe = (onChange: () => void): (() => void) => onlineManager.subscribe(onChange);

export function useOffline(): boolean {
  return useSyncExternalStore(subscribe, () => !onlineManager.isOnline());
}
