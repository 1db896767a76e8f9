import type { Reminder } from '@route-alarm/core';

export const SOUNDS = ['wake', 'gentle', 'firm', 'urgent'] as const;
export type Sound = (typeof SOUNDS)[number];

export function soundFor({ index, tone }: Reminder): Sound {
  return index === 1 ? 'wake' : tone;
}

/** Android's resource names take underscores only. */
export function soundFile(sound: Sound): string {
  return `reminder_${sound}.wav`;
}
