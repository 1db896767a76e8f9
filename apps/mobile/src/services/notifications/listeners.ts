import type { Reminder } from '@route-alarm/core';

export type RingListener = (reminder: Reminder) => void;

/** `left` is true for the "I've left" button. */
export type TapListener = (tap: { alarmId: string; left: boolean }) => void;
