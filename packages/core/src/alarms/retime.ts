import { workBack, type Timing } from '../plan/planTrip';
import type { Trip } from '../store/inputs';
import type { AlarmRecord, Travel } from '../store/records';
import { MINUTE, floorToMinute } from '../time/clock';
import { journeyKey } from '../travel/journey';
import { lastRingAt, wakeRingAt } from './lifecycle';

/** Time for the write and the phone's calls. A reminder due sooner could pass before it is set. */
const TIME_TO_SET = 5000;

export function newAlarm(id: string, trip: Trip, travel: Travel, arrivalAt: number): AlarmRecord {
  return { id, trip, travel, ...workBack(arrivalAt, travel, trip), ticked: [] };
}

function catchUpFor(alarm: AlarmRecord, moved: Timing, now: number): AlarmRecord['catchUp'] {
  const setBy = now + TIME_TO_SET;
  if (moved.wakeAt > setBy) return undefined;
  const fireAt = floorToMinute(setBy) + MINUTE;
  if (wakeRingAt(alarm) > now) return { index: 1, fireAt };
  if (moved.departAt > setBy) return alarm.catchUp?.index === 1 ? alarm.catchUp : undefined;
  return lastRingAt(alarm) > now ? { index: 5, fireAt } : alarm.catchUp;
}

/** Moves an alarm while its user may be asleep, so it must still wake them and send them off. */
export function moveUnattended(alarm: AlarmRecord, moved: Timing, now: number): AlarmRecord {
  return { ...alarm, ...moved, catchUp: catchUpFor(alarm, moved, now) };
}

/** Takes in a recomputed route. It never moves an active alarm later. */
export function applyTravel(alarm: AlarmRecord, travel: Travel, now: number): AlarmRecord {
  const held = alarm.travel;
  if (
    travel.travelMinutes === held.travelMinutes &&
    travel.transfers === held.transfers &&
    travel.distanceKm === held.distanceKm
  ) {
    return { ...alarm, travel };
  }
  const moved = workBack(alarm.arrivalAt, travel, alarm.trip);
  if (wakeRingAt(alarm) <= now && moved.departAt > alarm.departAt) {
    return { ...alarm, travel: { ...held, lastComputedAt: travel.lastComputedAt, stale: false } };
  }
  return moveUnattended({ ...alarm, travel }, moved, now);
}

/** Ticks follow their item's text through a reordering. */
function carryTicks({ ticked, trip }: AlarmRecord, checklist: string[]): number[] {
  const done = ticked.map((position) => trip.checklist[position]);
  return checklist.flatMap((text, position) => {
    const match = done.indexOf(text);
    if (match < 0) return [];
    done.splice(match, 1);
    return [position];
  });
}

/** Takes in the user's edit. One that touches no time leaves every reminder where it is. */
export function applyEdit(
  alarm: AlarmRecord,
  trip: Trip,
  travel: Travel,
  arrivalAt: number,
): AlarmRecord {
  const edited = { ...alarm, trip, ticked: carryTicks(alarm, trip.checklist) };
  const sameTimes =
    arrivalAt === alarm.arrivalAt &&
    trip.prepMinutes === alarm.trip.prepMinutes &&
    trip.slowMode === alarm.trip.slowMode &&
    journeyKey(trip) === journeyKey(alarm.trip);
  if (sameTimes) return edited;
  return { ...edited, travel, ...workBack(arrivalAt, travel, trip), catchUp: undefined };
}
