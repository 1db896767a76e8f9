import type { Reminder } from '@route-alarm/core';
import * as v from 'valibot';

const StoredReminder = v.pipe(
  v.string(),
  v.parseJson(),
  v.looseObject({
    notificationId: v.string(),
    alarmId: v.string(),
    index: v.picklist([1, 2, 3, 4, 5]),
    fireAt: v.number(),
    tone: v.picklist(['gentle', 'firm', 'urgent']),
    title: v.string(),
    body: v.string(),
    backup: v.optional(v.literal(true)),
  }),
);

/** The reminders among some stored JSON texts, soonest first. Anything else is passed over. */
export function parseReminders(texts: unknown[]): Reminder[] {
  return texts
    .map((text) => v.safeParse(StoredReminder, text))
    .flatMap((result) => (result.success ? [result.output] : []))
    .sort((a, b) => a.fireAt - b.fireAt);
}
