import { useDeferredValue, type ReactNode } from 'react';

/** Draws what lies below the fold after the first paint, so that a screen opens at once. */
export function Later({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
