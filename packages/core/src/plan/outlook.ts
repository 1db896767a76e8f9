import { Refusal } from '../errors';
import type { Tone } from '../schedule/scheduler';
import { LIMITS } from '../store/limits';
import { MINUTE, floorToMinute } from '../time/clock';
import type { Timing } from './planTrip';
import { toneAt } from './reminders';

/** Where a trip stands at one moment. */
export interface Outlook {
  tone: Tone;
  pastWake: boolean;
  pastDeparture: boolean;
  minutesToWake: number;
  /** Negative once late. */
  minutesToLeave: number;
  /** When the user would arrive on leaving now. The buffer is theirs to spend, so it is left out. */
  arrivalIfLeavingNow: number;
}

export function outlookAt(timing: Timing, travelMinutes: number, now: number): Outlook {
  const minute = floorToMinute(now);
  return {
    tone: toneAt(minute, timing.departAt),
    pastWake: timing.wakeAt <= now,
    pastDeparture: timing.departAt <= now,
    minutesToWake: (timing.wakeAt - minute) / MINUTE,
    minutesToLeave: (timing.departAt - minute) / MINUTE,
    arrivalIfLeavingNow: minute + travelMinutes * MINUTE,
  };
}

export function arrivalRefusal(arrivalAt: number, now: number): Refusal | undefined {
  if (arrivalAt - now >= LIMITS.leadMinutes * MINUTE) return undefined;
  const cause = arrivalAt <= now ? 'has passed, so it is' : 'is';
  return new Refusal(
    'too-soon',
    `That arrival ${cause} less than ${LIMITS.leadMinutes} minutes ahead. Pick a later time or another day.`,
  );
}
