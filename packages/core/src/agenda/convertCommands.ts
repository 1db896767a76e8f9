import { WORKING_DAYS, instanceId } from '../routines/days';
import { instancesByDay } from '../routines/instances';
import { put, without, type AlarmRecord, type RoutineRecord } from '../store/records';
import { dateOf, weekdayOf } from '../time/calendar';
import { formatClock } from '../time/clock';
import { saveAlarm, type AlarmInput } from './alarmCommands';
import { mustFind, type Command } from './command';
import { routineFor } from './routineCommands';

export function convertToRoutine(alarmId: string): Command<RoutineRecord> {
  return (context) => {
    const { alarms, routines } = context.records;
    const alarm = mustFind(alarms, alarmId, 'alarm');
    const owner = routines.find(({ id }) => id === alarm.instance?.routineId);
    if (owner) return { result: owner };

    const { trip, travel, arrivalAt } = alarm;
    const date = dateOf(arrivalAt);
    const arrivalTime = formatClock(arrivalAt);
    const made = routineFor(context, { trip, travel, arrivalTime, days: WORKING_DAYS });
    const routine = { ...made, skipped: made.skipped.filter((skipped) => skipped !== date) };
    const change = { routines: put(routines, routine), result: routine };
    if (!routine.days.includes(weekdayOf(date))) return change;

    // It keeps its id, so its pending and delivered notifications stay good.
    const adopted: AlarmRecord = { ...alarm, instance: { routineId: routine.id, date } };
    const rival = instancesByDay(alarms).get(instanceId(routine.id, date));
    return { ...change, alarms: put(rival ? without(alarms, rival.id) : alarms, adopted) };
  };
}

/** "Make it a routine" on Review: saves and converts in one write. */
export function saveAlarmAsRoutine(input: AlarmInput): Command<RoutineRecord> {
  return async (context) => {
    const { alarms = context.records.alarms, result } = await saveAlarm(input)(context);
    const records = { ...context.records, alarms };
    return { alarms, ...(await convertToRoutine(result.id)({ ...context, records })) };
  };
}
