import type { Reminder } from '@route-alarm/core';
import { parseReminders } from '../storedReminder';

/** One key per reminder, so that two tabs never overwrite each other's list. */
const KEY_PREFIX = 'route-alarm/pending/';

/** Soonest first. */
export function readPending(): Reminder[] {
  const keys = Object.keys(localStorage).filter((key) => key.startsWith(KEY_PREFIX));
  return parseReminders(keys.map((key) => localStorage.getItem(key)));
}

export function addPending(reminder: Reminder): void {
  localStorage.setItem(KEY_PREFIX + reminder.notificationId, JSON.stringify(reminder));
}

export function removePending(notificationId: string): void {
  localStorage.removeItem(KEY_PREFIX + notificationId);
}
