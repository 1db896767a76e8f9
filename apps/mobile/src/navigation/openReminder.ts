import { SOUND_CHECK_ID, canMarkLeft, type Alarm } from '@route-alarm/core';

import { reportFailure, say } from '@/components/feedback';
import { openScreen, showAlarms } from '@/components/links';
import { confirmLeaving } from '@/components/ring/confirmLeaving';
import { agenda } from '@/services/agenda';
import { logEvent } from '@/services/usageLog';

function openAlarm(alarmId: string): Alarm | undefined {
  return agenda
    .listAlarms()
    .find((alarm) => alarm.id === alarmId && canMarkLeft(alarm, Date.now()));
}

/** Where a tap on a reminder leads. */
export async function openReminder({
  alarmId,
  left,
}: {
  alarmId: string;
  left: boolean;
}): Promise<void> {
  logEvent('reminder-tap');
  const refreshed = agenda.refresh().catch(reportFailure);
  if (alarmId === SOUND_CHECK_ID) return;
  // A backup's alarm does not exist until the refresh has made it.
  if (!openAlarm(alarmId)) await refreshed;
  if (!openAlarm(alarmId)) {
    showAlarms();
    say('That alarm is over, or was deleted.');
    return;
  }
  openScreen('get-ready', alarmId);
  if (left) await confirmLeaving(alarmId);
}
