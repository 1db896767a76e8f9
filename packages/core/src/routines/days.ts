import type { RoutineRecord } from '../store/records';
import { addDays, weekdayOf } from '../time/calendar';

export const INSTANCE_DAYS = 7;
export const BACKUP_DAYS = 8 * 7;
export const WORKING_DAYS = [1, 2, 3, 4, 5];

/** The date is that of the arrival: Tuesday 00:30 is a Tuesday, though it wakes on Monday. */
export function runsOn(routine: RoutineRecord, date: string): boolean {
  return (
    routine.enabled &&
    routine.days.includes(weekdayOf(date)) &&
    date >= (routine.pausedUntil ?? '') &&
    !routine.skipped.includes(date)
  );
}

export function instanceId(routineId: string, date: string): string {
  return `${routineId}@${date}`;
}

/** The dates from `first` to `last` days after `start`, both included. */
export function* datesAhead(start: string, first: number, last: number): Generator<string> {
  for (let days = first; days <= last; days++) yield addDays(start, days);
}
