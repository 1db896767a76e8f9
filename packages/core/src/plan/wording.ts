import dayjs from 'dayjs';
import { MINUTE, formatClock, formatMinutes } from '../time/clock';
import type { Timing } from './planTrip';
import type { PlannedReminder } from './reminders';

interface Words {
  title: string;
  body: string;
}

/** From noon on, the first reminder is not a wake-up. */
export function startsAsleep(wakeAt: number): boolean {
  return dayjs(wakeAt).hour() < 12;
}

/** Words for the reminders of one trip. They say what there is to lose, and never blame. */
export function wordsFor(
  destination: string,
  timing: Timing,
  hour12: boolean,
): (reminder: PlannedReminder) => Words {
  const leave = formatClock(timing.departAt, hour12);
  const arrive = formatClock(timing.arrivalAt, hour12);
  const stake = `Leave at ${leave} to keep your ${arrive} arrival at ${destination}.`;

  return ({ index, fireAt }) => {
    switch (index) {
      case 1:
        return {
          title: startsAsleep(fireAt) ? 'Time to wake up' : 'Time to start getting ready',
          body:
            fireAt > timing.departAt ? `The trip to ${destination} can’t wait. Leave now.` : stake,
        };
      case 2:
        return {
          title: `Half your time is gone: ${formatMinutes((timing.departAt - fireAt) / MINUTE)} left`,
          body: stake,
        };
      case 3:
        return { title: '15 minutes before you lose your on-time arrival', body: stake };
      case 4:
        return { title: '5 minutes before your on-time arrival slips away', body: stake };
      case 5:
        return {
          title: 'Leave now or arrive late',
          body: `You are due at ${destination} at ${arrive}.`,
        };
    }
  };
}

export function backupWords({ title, body }: Words, last: boolean): Words {
  const ask = last
    ? 'This is the last wake-up that is set. Tap it to set the next ones.'
    : 'Tap to set the rest of your reminders.';
  return { title, body: `${body} ${ask}` };
}
