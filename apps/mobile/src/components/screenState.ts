import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { createContext, use, useDeferredValue, useState } from 'react';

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
  const deferred = useDeferredValue(value);
  return useInFront() ? value : deferred;
}
