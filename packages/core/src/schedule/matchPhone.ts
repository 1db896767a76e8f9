import { phaseOf } from '../alarms/lifecycle';
import type { Records } from '../store/records';
import { PhoneQueue } from './phoneQueue';
import { SOUND_CHECK_ID, type Hindrance, type Reminder, type ReminderScheduler } from './scheduler';
import { MOST_PENDING, wantedReminders } from './wanted';

/** What the phone was last seen to hold. Every claim on screen comes from this. */
export interface PhoneState {
  held: ReadonlyMap<string, Reminder>;
  hindrances: Hindrance[];
  /** The phone would not take a reminder, or failed to list or cancel one. */
  fault?: 'refused' | 'failed';
  /** Android lists alarms that it has lost, so only those set since launch are trusted. */
  armed: boolean;
}

export const UNSEEN_PHONE: PhoneState = { held: new Map(), hindrances: [], armed: false };

export interface Phone {
  scheduler: ReminderScheduler;
  now: () => number;
  hour12: () => boolean;
}

export function lacksPermission(hindrances: Hindrance[]): boolean {
  return hindrances.includes('permission') || hindrances.includes('unasked');
}

/** Reminders of a running alarm that the phone is late with. Cancelling them would lose them. */
function overdue(pending: Reminder[], records: Records, now: number): Reminder[] {
  return pending.filter(({ fireAt, alarmId }) => {
    if (fireAt > now) return false;
    if (alarmId === SOUND_CHECK_ID) return records.soundCheckAt === fireAt;
    return records.alarms.some((alarm) => alarm.id === alarmId && phaseOf(alarm, now) === 'active');
  });
}

async function match(
  phone: Phone,
  records: Records,
  last: PhoneState,
  silenced: string[],
): Promise<PhoneState> {
  const { scheduler } = phone;
  // Only the tray depends on these: what they leave pending is cancelled below.
  await Promise.allSettled(silenced.map((alarmId) => scheduler.cancelForAlarm(alarmId)));
  // Settings that cannot be read are no reason to leave the alarms unset.
  let hindrances = (await scheduler.hindrances?.().catch(() => undefined)) ?? [];
  const pending = await scheduler.listPending();
  // Read after the list, so that a reminder which has just rung is not taken for a missing one.
  const now = phone.now();

  const late = overdue(pending, records, now);
  const groups = wantedReminders(records, now, phone.hour12(), MOST_PENDING - late.length);
  const keep = new Map(
    [...late, ...groups.flat()].map(({ notificationId, fireAt }) => [notificationId, fireAt]),
  );
  const queue = new PhoneQueue(scheduler, pending, phone.now);
  await queue.cancel(pending.filter((held) => keep.get(held.notificationId) !== held.fireAt));

  const permissionReturned = last.hindrances.some((hindrance) => !hindrances.includes(hindrance));
  const outcome = lacksPermission(hindrances)
    ? undefined
    : await queue.arm(groups, !last.armed || permissionReturned);
  if (outcome === 'denied') hindrances = ['permission', ...hindrances];

  const held = queue.touched ? await scheduler.listPending() : pending;
  const refused = outcome === 'refused' ? 'refused' : undefined;
  return {
    held: new Map(held.map((reminder) => [reminder.notificationId, reminder])),
    hindrances,
    fault: queue.cancelFailed ? 'failed' : refused,
    armed: outcome === 'set' || (outcome === 'refused' && last.armed && !permissionReturned),
  };
}

/**
 * Makes the phone hold what the records want. Nothing else schedules or cancels, so whatever a
 * crash or a failure leaves behind, the next run mends. `silenced` alarms leave the tray too.
 */
export function matchPhone(
  phone: Phone,
  records: Records,
  last: PhoneState,
  silenced: string[],
): Promise<PhoneState> {
  return match(phone, records, last, silenced).catch(() => ({
    hindrances: last.hindrances,
    held: UNSEEN_PHONE.held,
    fault: 'failed',
    armed: false,
  }));
}
