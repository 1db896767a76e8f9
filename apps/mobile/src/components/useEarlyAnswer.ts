import { useRef, useState } from 'react';

/**
 * Shows a tap's result while its command waits its turn, and the stored value once that is done.
 * React's `useOptimistic` would hold up navigation meanwhile, since both are transitions.
 */
export function useEarlyAnswer<T>(
  stored: T,
  change: (value: T) => void | Promise<void>,
): [shown: T, set: (value: T) => void] {
  const [early, setEarly] = useState<T>();
  const latest = useRef(0);
  const set = (value: T): void => {
    const tap = ++latest.current;
    setEarly(value);
    void Promise.resolve(change(value)).then(() => {
      if (tap === latest.current) setEarly(undefined);
    });
  };
  return [early ?? stored, set];
}
