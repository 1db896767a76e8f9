import { DAY, RECORDS_KEY, localRoutes, openAgenda } from '@route-alarm/core';
import { MemoryScheduler, MemoryStorage } from '@route-alarm/core/testing';
import { randomUUID } from 'node:crypto';

/** Browser storage for a user with this many routines and alarms, the first of them under way. */
export async function seededStorage(routines: number, alarms: number, now = Date.now()) {
  const storage = new MemoryStorage();
  const scheduler = new MemoryScheduler(now);
  const agenda = await openAgenda({
    storage,
    scheduler,
    routes: localRoutes,
    now: () => now,
    newId: randomUUID,
  });
  const trip = (number: number) => ({
    place: {
      id: `place-${number}`,
      name: `Place ${number}`,
      lat: 51.7 - number / 2000,
      lng: -0.33,
    },
    origin: { lat: 51.75, lng: -0.33 },
    mode: 'transit',
    prepMinutes: 40,
    slowMode: false,
    checklist: ['Keys', 'Lunch', 'Medication', 'Charger', 'Umbrella'],
  });
  for (let number = 0; number < alarms; number++) {
    await agenda.saveAlarm({
      ...trip(number),
      arrivalAt: now + 80 * 60_000 + (number * DAY) / 2,
    });
  }
  for (let number = 0; number < routines; number++) {
    const hour = (new Date(now).getUTCHours() + 6 + (number % 12)) % 24;
    await agenda.saveRoutine({ ...trip(number), arrivalTime: `${hour}:15`, days: [1, 2, 3, 4, 5] });
  }
  const pending = await scheduler.listPending();
  return [
    [RECORDS_KEY, await storage.getItem(RECORDS_KEY)],
    ...pending.map((reminder) => [
      `route-alarm/pending/${reminder.notificationId}`,
      JSON.stringify(reminder),
    ]),
  ];
}

/** Runs in the page. */
export function installRecords(entries: string[][]) {
  localStorage.clear();
  for (const [key, value] of entries) localStorage.setItem(key, value);
}
