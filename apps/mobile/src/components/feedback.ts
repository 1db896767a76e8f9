import { Refusal, type Undo } from '@route-alarm/core';
import { useRef, useState } from 'react';
import { create } from 'zustand';
import { logError, logEvent } from '@/services/usageLog';
import { afterPaint } from './afterPaint';

interface Message {
  text: string;
  undo?: Undo;
  failed?: boolean;
}

export const useMessage = create<{ message?: Message }>(() => ({}));

export function say(text: string, undo?: Undo): void {
  useMessage.setState({ message: { text, undo } });
}

export function clearMessage(): void {
  useMessage.setState({ message: undefined });
}

export function explain(error: unknown): string {
  return error instanceof Refusal ? error.message : 'Something went wrong. Please try again.';
}

export function reportFailure(error: unknown): void {
  logError(error);
  useMessage.setState({ message: { text: explain(error), failed: true } });
}

/** Runs what the user asked for, logs it under `event`, and tells them if it failed. */
export async function attempt(event: string, work: () => Promise<unknown>): Promise<void> {
  try {
    await afterPaint();
    await work();
    logEvent(event);
  } catch (error) {
    reportFailure(error);
  }
}

/** `attempt` for a button that must not run twice at once. */
export function useAttempt(): [busy: boolean, run: (...args: Parameters<typeof attempt>) => void] {
  const [busy, setBusy] = useState(false);
  // State alone would let through a second tap that comes before the next render.
  const running = useRef(false);
  return [
    busy,
    (event, work) => {
      if (running.current) return;
      running.current = true;
      setBusy(true);
      void attempt(event, work).then(() => {
        running.current = false;
        setBusy(false);
      });
    },
  ];
}

export type Reading<T> = { value: T; error?: undefined } | { value?: undefined; error: string };

/** A field's value, or the message to show beside it. */
export function readInput<T>(read: () => T): Reading<T> {
  try {
    return { value: read() };
  } catch (error) {
    return { error: explain(error) };
  }
}
