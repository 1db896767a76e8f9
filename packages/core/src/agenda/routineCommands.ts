import { isFinished } from '../alarms/lifecycle';
import { accept } from '../errors';
import { followEdit } from '../routines/instances';
import { dateSchema, daysSchema, enabledSchema, isSameTrip, type TripInput } from '../store/inputs';
import { put, without, type RoutineRecord } from '../store/records';
import { parseTime } from '../time/parseTime';
import { mustFind, readTrip, type Command, type Context } from './command';

export type RoutineInput = TripInput & {
  /** Edits this routine. */
  id?: string;
  arrivalTime: string;
  days: number[];
  enabled?: boolean;
};

type Definition = Pick<RoutineRecord, 'trip' | 'travel' | 'arrivalTime' | 'days'>;

/** Asking for a routine that exists gives that one, switched on, so that no day rings twice. */
export function routineFor({ records, newId }: Context, definition: Definition): RoutineRecord {
  const twin = records.routines.find(
    ({ arrivalTime, days, trip }) =>
      arrivalTime === definition.arrivalTime &&
      days.join() === definition.days.join() &&
      isSameTrip(trip, definition.trip),
  );
  return twin
    ? { ...twin, enabled: true, pausedUntil: undefined }
    : { id: newId(), ...definition, enabled: true, skipped: [] };
}

export function saveRoutine(input: RoutineInput): Command<RoutineRecord> {
  return async (context) => {
    const { alarms, routines } = context.records;
    const old = input.id === undefined ? undefined : mustFind(routines, input.id, 'routine');
    const definition = {
      days: accept(daysSchema, input.days),
      arrivalTime: parseTime(input.arrivalTime),
      ...(await readTrip(context, input, old)),
    };
    const saved = old ? { ...old, ...definition } : routineFor(context, definition);
    const routine = { ...saved, enabled: accept(enabledSchema, input.enabled ?? saved.enabled) };
    return {
      routines: put(routines, routine),
      alarms: followEdit(alarms, routine, context.now),
      result: routine,
    };
  };
}

function updateRoutine(
  routineId: string,
  update: (routine: RoutineRecord) => Partial<RoutineRecord>,
): Command {
  return ({ records }) => {
    const routine = mustFind(records.routines, routineId, 'routine');
    const routines = put(records.routines, { ...routine, ...update(routine) });
    return { routines, result: undefined };
  };
}

export function setRoutineEnabled(routineId: string, enabled: boolean): Command {
  return updateRoutine(routineId, () => ({ enabled: accept(enabledSchema, enabled) }));
}

export function setSkipped(routineId: string, date: string, skipped: boolean): Command {
  return updateRoutine(routineId, (routine) => {
    const others = routine.skipped.filter((other) => other !== date);
    return { skipped: skipped ? [...others, accept(dateSchema, date)].sort() : others };
  });
}

/** The routine runs again on `date`. Without one, the pause is taken back. */
export function pauseUntil(routineId: string, date: string | undefined): Command {
  return updateRoutine(routineId, () => ({
    pausedUntil: date === undefined ? undefined : accept(dateSchema, date),
  }));
}

/** Its result is the command that undoes it. Its finished days stay as history. */
export function deleteRoutine(routineId: string): Command<Command> {
  return ({ records, now }) => {
    const routine = mustFind(records.routines, routineId, 'routine');
    const unfinished = records.alarms.filter(
      (alarm) => alarm.instance?.routineId === routineId && !isFinished(alarm, now),
    );
    return {
      routines: without(records.routines, routineId),
      alarms: records.alarms.filter((alarm) => !unfinished.includes(alarm)),
      result: (later) => ({
        routines: put(later.records.routines, routine),
        alarms: unfinished.reduce(put, later.records.alarms),
        result: undefined,
      }),
    };
  };
}
