import { isFinished, missedAt } from '../alarms/lifecycle';
import { applyEdit, moveUnattended, newAlarm } from '../alarms/retime';
import { workBack } from '../plan/planTrip';
import {
  isInstance,
  type AlarmRecord,
  type InstanceRecord,
  type Records,
  type RoutineRecord,
} from '../store/records';
import { dateOf, daysLater, instantAt } from '../time/calendar';
import { INSTANCE_DAYS, datesAhead, instanceId, runsOn } from './days';

export function instanceOf(routine: RoutineRecord, date: string): InstanceRecord {
  const { id, trip, travel, arrivalTime } = routine;
  return {
    ...newAlarm(instanceId(id, date), trip, travel, instantAt(date, arrivalTime)),
    instance: { routineId: id, date },
  };
}

/** By routine and date, not by id: a converted alarm is an instance under its old id. */
export function instancesByDay(alarms: AlarmRecord[]): Map<string, InstanceRecord> {
  return new Map(
    alarms
      .filter(isInstance)
      .map((alarm) => [instanceId(alarm.instance.routineId, alarm.instance.date), alarm]),
  );
}

/** Follows the present zone and the routine's days off. Empty if the instance has lapsed. */
function keepInStep(alarm: InstanceRecord, routine: RoutineRecord, now: number): AlarmRecord[] {
  const { instance } = alarm;
  if (now >= missedAt(alarm) && instance.off) return [];

  let kept: AlarmRecord = alarm;
  const arrivalAt = instantAt(instance.date, instance.ownTime ?? routine.arrivalTime);
  if (arrivalAt !== alarm.arrivalAt) {
    if (arrivalAt <= now) return [];
    kept = moveUnattended(alarm, workBack(arrivalAt, alarm.travel, alarm.trip), now);
  }
  const off = runsOn(routine, instance.date) ? undefined : true;
  return [off === instance.off ? kept : { ...kept, instance: { ...instance, off } }];
}

/** Brings the existing instances up to date, and adds those of the next seven days. */
export function rollInstances({ alarms, routines }: Records, now: number): AlarmRecord[] {
  const routinesById = new Map(routines.map((routine) => [routine.id, routine]));
  const rolled = alarms.flatMap((alarm) => {
    if (!isInstance(alarm) || isFinished(alarm, now)) return alarm;
    const routine = routinesById.get(alarm.instance.routineId);
    return routine ? keepInStep(alarm, routine, now) : [];
  });

  const existing = instancesByDay(rolled);
  const horizon = daysLater(now, INSTANCE_DAYS);
  for (const date of datesAhead(dateOf(now), 0, INSTANCE_DAYS)) {
    for (const routine of routines) {
      if (existing.has(instanceId(routine.id, date)) || !runsOn(routine, date)) continue;
      const instance = instanceOf(routine, date);
      if (instance.departAt > now && instance.arrivalAt <= horizon) rolled.push(instance);
    }
  }
  return rolled;
}

/** Passes an edit on to the routine's unfinished days, but not to days changed on their own. */
export function followEdit(
  alarms: AlarmRecord[],
  routine: RoutineRecord,
  now: number,
): AlarmRecord[] {
  return alarms.flatMap((alarm) => {
    const { instance } = alarm;
    if (instance?.routineId !== routine.id || instance.ownTime || isFinished(alarm, now)) {
      return alarm;
    }
    const arrivalAt = instantAt(instance.date, routine.arrivalTime);
    const edited = applyEdit(alarm, routine.trip, routine.travel, arrivalAt);
    // Dropped, not missed, so that correcting a mistyped time brings the day back.
    return edited.departAt <= now && alarm.departAt > now ? [] : edited;
  });
}
