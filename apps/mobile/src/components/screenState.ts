import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { createContext, startTransition, use, useEffect, useState } from 'react';

interface Showing {
  shown: boolean;
  id?: string;
}

/** A browser changes what is on show ahead of its router. A phone sets none of this. */
export const ShowingContext = createContext<Showing | undefined>(undefined);

function useInFront(): boolean {
  const focused = useIsFocused();
  return use(ShowingContext)?.shown ?? focused;
}

/** False while a screen that was built ahead is still unseen, and must not ask for anything. */
export function useOpened(): boolean {
  const inFront = useInFront();
  const [opened, setOpened] = useState(inFront);
  if (inFront && !opened) setOpened(true);
  return opened || inFront;
}

/** The record that the screen was opened for. */
export function useScreenId(): string | undefined {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return use(ShowingContext)?.id ?? id;
}

/** A screen that is out of sight catches up after the one in front has answered its tap. */
export function useFrontFirst<T>(value: T): T {
  const inFront = useInFront();
  // Not `useDeferredValue`, which can lag in front too, and would step back as the screen leaves.
  const [drawn, setDrawn] = useState(value);
  if (inFront && drawn !== value) setDrawn(value);
  useEffect(() => {
    if (drawn !== value) startTransition(() => setDrawn(value));
  }, [drawn, value]);
  return inFront ? value : drawn;
}
