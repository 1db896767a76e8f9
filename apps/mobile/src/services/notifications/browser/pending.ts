import type { Reminder } from '@route-alarm/core';
import { parseReminders } from '../storedReminder';

/** One key per reminder, so that two tabs never overwrite each other's list. */
const KEY_PREFIX = 'route-alarm/pending/';

/** The list is read every second and seldom changes. */
let lastRead: { texts: string; reminders: Reminder[] } = { texts: '', reminders: [] };

/** Soonest first. */
export function readPending(): Reminder[] {
  const keys = Object.keys(localStorage).filter((key) => key.startsWith(KEY_PREFIX));
  const stored = keys.map((key) => localStorage.getItem(key));
  const texts = stored.join('\n');
  if (texts !== lastRead.texts) lastRead = { texts, reminders: parseReminders(stored) };
  return lastRead.reminders;
}

export function addPending(reminder: Reminder): void {
  localStorage.setItem(KEY_PREFIX + reminder.notificationId, JSON.stringify(reminder));
}

export function removePending(notificationId: string): void {
  localStorage.removeItem(KEY_PREFIX + notificationId);
}
