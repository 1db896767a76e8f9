import { startTransition, useEffect, useState, type ReactNode } from 'react';

/**
 * Draws its children after the first paint, so that a screen opens at once. Not `useDeferredValue`,
 * which would draw one `Later` inside another together with it.
 */
export function Later({ children }: { children: ReactNode }): ReactNode {
  const [due, setDue] = useState(false);
  useEffect(() => startTransition(() => setDue(true)), []);
  return due && children;
}
