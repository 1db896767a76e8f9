import type { RingListener } from '../listeners';
import { readPending, removePending } from './pending';
import { addRingListener, ring } from './ring';
import { isRingingTab, standForRingingTab } from './ringingTab';

/** A reminder this late is noise: the page was closed, or the computer asleep. */
const STALE_MS = 15 * 60_000;
/** A longer delay overflows, and `setTimeout` fires at once. */
const LONGEST_DELAY_MS = 2 ** 31 - 1;

let timer: ReturnType<typeof setTimeout> | undefined;
let watching = false;

function ringWhatIsDue(): void {
  if (!isRingingTab()) return;
  const now = Date.now();
  const pending = readPending();
  const due = pending.filter(({ fireAt }) => fireAt <= now);
  for (const { notificationId } of due) removePending(notificationId);

  // An alarm's later reminder makes its earlier ones untrue.
  const latestOfEachAlarm = new Map(due.map((reminder) => [reminder.alarmId, reminder]));
  for (const reminder of latestOfEachAlarm.values()) {
    if (now - reminder.fireAt <= STALE_MS) ring(reminder);
  }

  clearTimeout(timer);
  const next = pending[due.length];
  if (next) timer = setTimeout(ringWhatIsDue, Math.min(next.fireAt - now, LONGEST_DELAY_MS));
}

/**
 * The page's timer stands still in sleep, misses a clock change and is held for up to a minute in
 * a hidden tab. A worker's is not held, so it has the page look at the clock every second.
 */
function startHeartbeat(): void {
  const script = new Blob(['setInterval(() => postMessage(0), 1000)'], { type: 'text/javascript' });
  new Worker(URL.createObjectURL(script)).onmessage = ringWhatIsDue;
}

export function watchPending(): void {
  // An insecure page has no locks, and no permission to set a reminder either.
  if (!watching && isSecureContext) {
    watching = true;
    startHeartbeat();
    standForRingingTab(ringWhatIsDue);
  }
  ringWhatIsDue();
}

/** One look at the list after a whole run of changes. */
export function watchPendingSoon(): void {
  clearTimeout(timer);
  timer = setTimeout(watchPending);
}

export function onReminderRing(listener: RingListener): () => void {
  watchPending();
  return addRingListener(listener);
}
