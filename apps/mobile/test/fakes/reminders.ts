export const NOW = Date.UTC(2027, 0, 6, 7);
export const MINUTE = 60_000;

/** Reminder `index` of an alarm, due some minutes after `NOW`. */
export function reminderAt(minutes, alarmId = 'work', index = 1, more = {}) {
  return {
    notificationId: `${alarmId}:${index}`,
    alarmId,
    index,
    fireAt: NOW + minutes * MINUTE,
    tone: 'gentle',
    title: `${alarmId} ${index}`,
    body: 'King’s Cross 🚆',
    ...more,
  };
}
